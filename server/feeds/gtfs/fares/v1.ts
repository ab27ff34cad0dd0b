import { ANYWHERE } from '../../../model/fares';
import { append } from '../../../model/groups';
import { NONE } from '../../../model/schedule';
import { note } from '../../import-report';
import type { Feed, FeedRoute, Reading } from '../feed';
import type { FaresBuilder, RouteTickets } from './builder';
import { type Fare, readAttributes, readRules } from './v1-tables';

/** Reads `fare_attributes.txt` and `fare_rules.txt`. */
export async function readFaresV1(reading: Reading, feed: Feed, builder: FaresBuilder): Promise<RouteTickets> {
  const fares = await readAttributes(reading, feed, builder);
  if (fares.size === 0) return new Map();
  await readRules(reading, feed, builder, fares);
  placeFaresWithoutRules(reading, feed, fares);

  const routeTickets: RouteTickets = new Map();
  const tickets = new Map<string, number>();
  for (const [id, fare] of fares) {
    if (fare.product === NONE) continue;
    const { agencyId, maxTransfers, limit } = fare;
    const through = fare.through.size > 0 ? [...fare.through].sort((a, b) => a - b) : null;
    for (const [pair, named] of fare.routes) {
      const routes = named.every((route) => route !== null) ? [...new Set(named)] : null;
      // Without zones it is a pass, which is the fare's own. With them, like fares share one table of prices.
      const isPass = pair === ANYWHERE && through === null && maxTransfers > 0;
      const routeIds = routes?.map((route) => route.id).sort();
      const key = JSON.stringify([isPass && id, agencyId, routeIds, maxTransfers, limit?.seconds, through]);
      let ticket = tickets.get(key);
      if (ticket === undefined) {
        ticket = isPass
          ? builder.addTicket({ group: builder.addPassGroup({ maxTransfers, limit, sameDay: false }) })
          : builder.addTicket({ maxRides: maxTransfers + 1, limit, through });
        tickets.set(key, ticket);
        for (const route of routes ?? feed.routes.values()) {
          if (routes || agencyId === '' || route.agency.id === agencyId) append(routeTickets, route, ticket);
        }
      }
      append(builder.fares.tickets[ticket].prices, pair, fare.product);
    }
  }
  return routeTickets;
}

/**
 * GTFS makes a fare with no rules good everywhere. But a step of a fare table that no rule uses would then undercut
 * the rest, so it is kept to the routes that they do not reach, and several such steps leave no way to choose.
 */
function placeFaresWithoutRules({ archive, report }: Reading, feed: Feed, fares: ReadonlyMap<string, Fare>): void {
  const byTerms = new Map<string, [string, Fare][]>();
  for (const [id, fare] of fares) if (fare.product !== NONE) append(byTerms, fare.terms, [id, fare]);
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
