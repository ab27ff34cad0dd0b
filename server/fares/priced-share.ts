import type { Traveller } from '@/lib/domain/journey/travellers';

import { runsOn } from '../model/schedule';
import { serviceDayStart } from '../model/service-day';
import { priceJourneys } from './price-journeys';
import type { FareNetwork } from './rides/fare-ride';

const SAMPLE_SIZE = 2000;
const ONE_ADULT: Traveller[] = [{ age: 'adult' }];
/** Steps by irrational numbers spread evenly, and never fall in with a timetable's own rhythms. */
const STEPS = [Math.SQRT2, Math.sqrt(3), Math.sqrt(5)];

/**
 * The share of one timetable's rides that have an adult's price, in the week from a day. A ride is between any two calls
 * of any run, and they are sampled. Null if nothing runs.
 */
export function pricedShare(network: FareNetwork, feed: number, fromDay: number): number | null {
  const { trips, routes, calls, services, feeds, timeZone } = network.schedule;
  const firstDay = Math.max(feeds[feed].firstDay, Math.min(fromDay, feeds[feed].lastDay - 6));
  const runs: number[] = [];
  for (let trip = 0; trip < trips.count; trip++) {
    if (routes[trips.route[trip]].feed !== feed) continue;
    for (let day = 0; day < 7; day++)
      if (runsOn(services, trips.service[trip], firstDay + day)) runs.push(trip * 7 + day);
  }
  if (runs.length === 0) return null;

  let priced = 0;
  for (let count = 1; count <= SAMPLE_SIZE; count++) {
    const pick = (step: number, choices: number): number => Math.floor(((count * STEPS[step]) % 1) * choices);
    const run = runs[pick(0, runs.length)];
    const trip = Math.floor(run / 7);
    const [one, other] = [pick(1, trips.callCount[trip]), pick(2, trips.callCount[trip] - 1)];
    const [fromPosition, toPosition] = other < one ? [other, one] : [one, other + 1];
    const startAt = serviceDayStart(timeZone, firstDay + (run % 7)) + trips.startSec[trip];
    const departAt = startAt + calls.departSec[trips.firstCall[trip] + fromPosition];
    const arriveAt = startAt + calls.arriveSec[trips.firstCall[trip] + toPosition];
    const [[{ pricePence }]] = priceJourneys(
      network,
      [[{ trip, fromPosition, toPosition, departAt, arriveAt }]],
      ONE_ADULT,
    );
    if (pricePence !== null) priced++;
  }
  return priced / SAMPLE_SIZE;
}
