import { beforeAll, expect, it } from 'vitest';

import type { Traveller } from '@/lib/domain/journey/travellers';

import { priceJourneys } from '../fares/price-journeys';
import { type Gtfs, readGtfs } from '../feeds/gtfs/read-gtfs';
import { firstRide } from '../testing/priced-rides';
import { sampleOnDemand } from './on-demand-feed';
import { sampleTimetables } from './timetable-feed';

const [TUESDAY, WEDNESDAY, SATURDAY] = ['2027-06-01', '2027-06-02', '2027-06-05'];
const ADULT: Traveller = { age: 'adult' };
let sample: Gtfs;

beforeAll(async () => {
  sample = await readGtfs([sampleTimetables(), sampleOnDemand()]);
});

/** The day's first service each way, as the names and prices of the tickets that are bought. */
function dayOut(line: string, ends: string[], dates: string[], travellers = [ADULT]) {
  const { routes, stops } = sample.schedule;
  const journeys = dates.map((date, way) => {
    const [from, to] = (way === 0 ? ends : ends.toReversed()).map(
      (name) => (stop: number) => stops.name[stop].startsWith(name),
    );
    return [firstRide(sample.schedule, { from, to, route: (route) => routes[route].name === line }, date)];
  });
  const legs = priceJourneys(sample, journeys, travellers).flat();
  expect(legs.map((leg) => leg.priceKind)).not.toContain('estimate');
  return legs.flatMap((leg) =>
    leg.priceLines.filter((each) => each.pence > 0).map(({ name, pence }) => `${name} ${pence}`),
  );
}

it('sells rail returns for less than singles, and less again with a railcard', () => {
  const byTrain = (dates: string[], travellers?: Traveller[]) =>
    dayOut('Borders', ['Galashiels', 'Edinburgh'], dates, travellers);
  expect(byTrain([TUESDAY])).toEqual(['Anytime Day Single 1310']);
  expect(byTrain([TUESDAY, TUESDAY])).toEqual(['Anytime Day Return 2100']);
  expect(byTrain([SATURDAY, SATURDAY])).toEqual(['Off-Peak Day Return 1440']);
  expect(byTrain([SATURDAY, SATURDAY], [{ ...ADULT, railcard: 'YNG' }])).toEqual(['Off-Peak Day Return 955']);
  expect(byTrain([TUESDAY], [{ ...ADULT, railcard: 'YNG' }])).toEqual(['Anytime Day Single 1200']);
});

it('sells a day ticket on the X95, which ends with the day', () => {
  expect(dayOut('X95', ['Galashiels', 'Edinburgh'], [TUESDAY, TUESDAY])).toEqual(['Day ticket 1050']);
  expect(dayOut('X95', ['Galashiels', 'Edinburgh'], [TUESDAY, WEDNESDAY])).toHaveLength(2);
});

it('does not take a bus pass on demand', () => {
  const classes = [...sample.fares.classOfOnDemandRoute.values()].map((each) => sample.fares.routeClasses[each]);
  expect(new Set(classes.map(({ takesBusPass }) => takesBusPass))).toEqual(new Set([false]));
});
