import { ANYWHERE } from '../../../model/fares';
import { append } from '../../../model/groups';
import { note } from '../../import-report';
import type { Feed, FeedRoute, Reading } from '../feed';
import type { FeedFares, RouteTariffs } from './feed-fares';
import { type Fare, readAttributes, readRules } from './v1-tables';

/** Reads `fare_attributes.txt` and `fare_rules.txt`. */
export async function readFaresV1(reading: Reading, feedFares: FeedFares): Promise<RouteTariffs> {
  const { feed, builder } = feedFares;
  const fares = await readAttributes(reading, feedFares);
  if (fares.size === 0) return new Map();
  await readRules(reading, feedFares, fares);
  placeFaresWithoutRules(reading, feed, fares);

  const routeTariffs: RouteTariffs = new Map();
  const tariffs = new Map<string, number>();
  for (const [id, fare] of fares) {
    if (!fare.prices) continue;
    const { agencyId, maxTransfers, limit, prices, sold } = fare;
    const through = fare.through.size > 0 ? [...fare.through].sort((a, b) => a - b) : null;
    // A fare between named zones is meant to differ from a flat one, so it is of another kind.
    const [flat, zonal] = [true, false].map((isFlat) =>
      feedFares.offering(prices, { sold, kind: builder.kind(feed.id, fare.terms, through, isFlat) }),
    );
    for (const [pair, named] of fare.routes) {
      const routes = named.every((route) => route !== null) ? [...new Set(named)] : null;
      // Without zones it is a pass, which is the fare's own. With them, like fares share one table of prices.
      const isPass = pair === ANYWHERE && through === null && maxTransfers > 0;
      const routeIds = routes?.map((route) => route.id).sort();
      const key = JSON.stringify([isPass && id, agencyId, routeIds, maxTransfers, limit?.seconds, through]);
      let tariff = tariffs.get(key);
      if (tariff === undefined) {
        tariff = isPass
          ? builder.addTariff({ group: builder.addPassGroup({ maxTransfers, limit, sameDay: false }) })
          : builder.addTariff({ maxRides: maxTransfers + 1, limit, through });
        tariffs.set(key, tariff);
        for (const route of routes ?? feed.routes.values()) {
          if (routes || agencyId === '' || route.agency.id === agencyId) append(routeTariffs, route, tariff);
        }
      }
      (pair === ANYWHERE ? flat : zonal)(tariff, pair);
    }
  }
  return routeTariffs;
}

/**
 * GTFS makes a fare with no rules good everywhere. But a step of a fare table that no rule uses would then undercut
 * the rest, so it is kept to the routes that they do not reach, and several such steps leave no way to choose.
 */
function placeFaresWithoutRules({ archive, report }: Reading, feed: Feed, fares: ReadonlyMap<string, Fare>): void {
  const byTerms = new Map<string, [string, Fare][]>();
  for (const [id, fare] of fares) if (fare.prices) append(byTerms, `${fare.terms} ${fare.sold}`, [id, fare]);
  for (const steps of byTerms.values()) {
    const loose = steps.filter(([, fare]) => !fare.hasRules);
    const isAmbiguous = new Set(loose.map(([, fare]) => fare.pence)).size > 1;
    const reached = new Set(steps.flatMap(([, fare]) => [...fare.routes.values()].flat()));
    for (const [id, { agencyId, routes }] of loose) {
      const isLeft = (route: FeedRoute): boolean => !reached.has(route) && ['', route.agency.id].includes(agencyId);
      const left = isAmbiguous || reached.has(null) ? [] : [...feed.routes.values()].filter(isLeft);
      if (left.length > 0) routes.set(ANYWHERE, left);
      else
        note(report.skipped, archive.nameOf('fare_attributes.txt'), 'fares with no rule to say where they apply', id);
    }
  }
}
