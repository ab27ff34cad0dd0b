import { haversineM } from '@/lib/domain/geo';

import { append } from '../../../model/groups';
import { NONE, SAME_STOP_M } from '../../../model/schedule';
import { type ImportReport, note } from '../../import-report';
import type { Feed } from '../feed';
import type { ServiceDays } from '../service-days';
import type { MergedFeeds } from './merge-feeds';

/** One feed may round to the minute what another gives to the second. */
const SAME_TIME_SEC = 59;

/**
 * An operator's own feed and a national one often hold the same trip, under other ids. On the days that they share,
 * only one copy runs: that of a feed with fares, or else of the feed named first.
 */
export function foldSameTrips(
  merged: MergedFeeds,
  feeds: readonly Feed[],
  serviceDays: ServiceDays,
  report: ImportReport,
): void {
  if (feeds.length < 2) return;
  const { trips, routes } = merged;
  const tripsOfFeed = new Map<Feed, number[]>();
  trips.route.forEach((route, trip) => append(tripsOfFeed, feeds[routes[route].feed], trip));

  const keyOf = (trip: number, minutes: number): number =>
    (Math.floor(trips.startSec[trip] / 60) + minutes) * 4096 + trips.callCount[trip];
  const preferred = new Map<number, number[]>();
  for (const feed of feeds.toSorted((a, b) => Number(b.hasFares) - Number(a.hasFares))) {
    const own = tripsOfFeed.get(feed) ?? [];
    for (const trip of own) {
      for (const copy of [-1, 0, 1].flatMap((minutes) => preferred.get(keyOf(trip, minutes)) ?? [])) {
        if (!haveSameCalls(merged, trip, copy) || !shareAName(merged, trip, copy)) continue;
        if (!serviceDays.overlap(trips.service[trip], trips.service[copy])) continue;
        trips.service[trip] = serviceDays.without(trips.service[trip], trips.service[copy]);
        if (trips.sameAs[trip] !== NONE) continue;
        trips.sameAs[trip] = copy;
        note(report.mended, `${feed.id}/trips.txt`, 'trips that another feed has too, by keeping one', trips.id[trip]);
      }
    }
    for (const trip of own) append(preferred, keyOf(trip, 0), trip);
  }
}

/** Rivals can run to the same times, so the trip, the route or the operator has to match as well. */
function shareAName({ trips, routes, agencies }: MergedFeeds, one: number, other: number): boolean {
  const [a, b] = [routes[trips.route[one]], routes[trips.route[other]]];
  const alike = (x: string, y: string): boolean => x.toLowerCase() === y.toLowerCase();
  return (
    a.mode === b.mode &&
    (trips.id[one] === trips.id[other] ||
      alike(a.name, b.name) ||
      alike(agencies[a.agency].name, agencies[b.agency].name))
  );
}

function haveSameCalls({ trips, calls, stops }: MergedFeeds, one: number, other: number): boolean {
  for (let position = 0; position < trips.callCount[one]; position++) {
    const [a, b] = [trips.firstCall[one] + position, trips.firstCall[other] + position];
    const apartSec = trips.startSec[one] + calls.departSec[a] - trips.startSec[other] - calls.departSec[b];
    if (Math.abs(apartSec) > SAME_TIME_SEC) return false;
    const [x, y] = [calls.stop[a], calls.stop[b]];
    if (haversineM(stops.lat[x], stops.lon[x], stops.lat[y], stops.lon[y]) > SAME_STOP_M) return false;
  }
  return true;
}
