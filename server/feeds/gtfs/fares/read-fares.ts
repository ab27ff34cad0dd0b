import { ANYWHERE, type Product } from '../../../model/fares';
import { NONE } from '../../../model/schedule';
import { FeedError } from '../../feed-error';
import { note } from '../../import-report';
import { type Archive, type ArchiveSource, withArchive } from '../../zip/archive';
import type { Feed, FeedRoute, Reading } from '../feed';
import type { ServiceDays } from '../service-days';
import type { FaresBuilder, RouteTickets } from './builder';
import type { InlineFares } from './inline';
import { readFaresV1 } from './v1';
import { readFaresV2 } from './v2';

/** GTFS fare files, which replace the timetable's own, or flat fares, which override them route by route. */
export type FaresSource = ArchiveSource | InlineFares;

export function hasFareFiles(archive: Archive): boolean {
  return archive.has('fare_attributes.txt') || archive.has('fare_leg_rules.txt');
}

export async function readFares(
  reading: Reading,
  feed: Feed,
  source: FaresSource | undefined,
  { builder, serviceDays }: { builder: FaresBuilder; serviceDays: ServiceDays },
): Promise<void> {
  const readFiles = async (archive: Archive): Promise<RouteTickets[]> => [
    await readFaresV2({ ...reading, archive }, feed, builder, serviceDays),
    await readFaresV1({ ...reading, archive }, feed, builder),
  ];
  const tickets =
    source === undefined || Array.isArray(source)
      ? [addInlineFares(reading, feed, builder, source ?? []), ...(await readFiles(reading.archive))]
      : await withArchive(source, { label: `${feed.id} fares` }, (archive) => {
          if (hasFareFiles(archive)) return readFiles(archive);
          throw new FeedError(archive.label, null, 'there is neither fare_attributes.txt nor fare_leg_rules.txt');
        });
  const file = reading.archive.nameOf('routes.txt');
  for (const route of builder.finishFeed(feed, tickets)) {
    note(reading.report.read, file, 'routes with no known fare', route.name);
  }
}

function addInlineFares({ report }: Reading, feed: Feed, builder: FaresBuilder, entries: InlineFares): RouteTickets {
  const addTicket = (product: Product, group: number): number => {
    const prices = new Map([[ANYWHERE, [builder.addProduct(product)]]]);
    return builder.addTicket({ prices, group });
  };
  const routeTickets: RouteTickets = new Map();
  entries.forEach((entry, index) => {
    const tickets = [addTicket({ name: null, pence: { adults: entry.adultPence, children: entry.childPence } }, NONE)];
    if (entry.dayPence !== undefined || entry.childDayPence !== undefined) {
      const group = builder.addPassGroup({ maxTransfers: Infinity, limit: null, sameDay: true });
      tickets.push(
        addTicket({ name: 'Day ticket', pence: { adults: entry.dayPence, children: entry.childDayPence } }, group),
      );
    }

    // Timetables change under a network file, so a name that has gone is reported, and does not stop the import.
    const missing = (what: string, name: string): void =>
      note(report.skipped, `${feed.id} fares`, `${what} that the timetable lacks`, `${name} in entry ${index + 1}`);
    const { agency, routes: names } = entry;
    const ofAgency = [...feed.routes.values()].filter((route) => !agency || isNamed(route.agency, agency));
    if (agency && ofAgency.length === 0) return missing('agencies', agency);
    const matching = (name: string): FeedRoute[] => {
      // One route's id can be another's number, and then the number on the bus is what was meant.
      const byName = ofAgency.filter((route) => route.name.toLowerCase() === name.toLowerCase());
      const routes = byName.length > 0 ? byName : ofAgency.filter((route) => route.id === name);
      if (routes.length === 0) missing('routes', name);
      return routes;
    };
    for (const route of names?.flatMap(matching) ?? ofAgency) {
      if (!routeTickets.has(route)) routeTickets.set(route, tickets);
    }
  });
  return routeTickets;
}

function isNamed({ id, name }: { id: string; name: string }, wanted: string): boolean {
  return id === wanted || name.toLowerCase() === wanted.toLowerCase();
}
