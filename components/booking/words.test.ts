import { journeyOf } from '@/testing/journeys';

import { unbrokenRides } from './words';

test('one firm’s taxis on either side of a bus are two rides, and two trains in a row are one', () => {
  const taxis = journeyOf('taxi 09:00-09:20 | bus X62 09:30-10:00 | taxi 10:05-10:20');
  const [first, , last] = taxis.legs;
  expect(unbrokenRides(taxis, [last, first])).toEqual([[first], [last]]);

  const trains = journeyOf('rail 09:00-09:20 | rail 09:30-10:00');
  expect(unbrokenRides(trains, trains.legs)).toEqual([trains.legs]);
});
