import { formatClock } from '@/lib/format/time';
import { at } from '@/testing/journeys';

import { axisOf, placeOf, ticksOf } from './time-axis';

const ms = (clock: string) => Date.parse(at(clock));
const axis = (...spans: string[]) =>
  axisOf(spans.map((span) => span.split('-').map(ms)).map(([departMs, arriveMs]) => ({ departMs, arriveMs })));

test('the axis runs from the first departure to the last arrival', () => {
  const morning = axis('09:10-11:00', '09:00-10:00');
  expect(['09:00', '10:00', '11:00'].map((clock) => placeOf(morning, ms(clock)))).toEqual([0, 0.5, 1]);
  expect(ticksOf(morning, 6).map(formatClock)).toEqual(['09:00', '09:30', '10:00', '10:30', '11:00']);
});

test('the night is cut out, so tonight’s journey is drawn as long as tomorrow’s', () => {
  const overnight = axis('22:30-24:30', '31:00-33:00');
  expect(placeOf(overnight, ms('24:30'))).toBeCloseTo(0.46);
  expect(placeOf(overnight, ms('31:00'))).toBeCloseTo(0.54);
  expect(ticksOf(overnight, 6).map(formatClock)).toEqual(['23:00', '00:00', '07:00', '08:00', '09:00']);
});
