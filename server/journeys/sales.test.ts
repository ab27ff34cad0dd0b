import { expect, it } from 'vitest';

import { operatorsSchema } from '../operators/settings';
import { journeyOf } from '../testing/bookings/journeys';
import { salesOf, withSales } from './sales';

const sales = salesOf(
  operatorsSchema.parse([
    {
      id: 'site',
      bookingLink: 'https://site.example/{date}?from={from}&at={fromLat},{fromLon}&to={to}&t={time}&a={adults}',
    },
    { id: 'hosted', email: 'jobs@hosted.example', paidInVehicle: true },
  ]),
);

it('fills an operator’s link with its leg, by Scotland’s clocks, keeping text as text', () => {
  const journey = journeyOf('taxi 900 site, bus 240', new Date('2027-06-01T23:30:00Z'));
  journey.legs[0].toName = 'St Boswells & Newtown #2';
  const { legs } = withSales({ ...journey, party: { adults: 1, children: 1, busPass: 1 } }, sales);
  expect(legs[0]).toMatchObject({
    bookable: false,
    bookingUrl:
      'https://site.example/2027-06-02?from=&at=55.599,-2.721&to=St%20Boswells%20%26%20Newtown%20%232&t=00%3A30&a=2',
  });
  expect(legs[1]).toEqual(journey.legs[1]);
});

it('offers a hosted operator’s leg only at a price that it has published', () => {
  const journey = journeyOf('bus 240 hosted, bus ? hosted, bus 240 hosted, taxi 900 hosted, bus ?', new Date());
  for (const leg of journey.legs.slice(2, 4)) leg.priceKind = 'estimate';
  expect(withSales(journey, sales).legs.map(({ bookable }) => bookable)).toEqual([true, false, false, true, true]);
});
