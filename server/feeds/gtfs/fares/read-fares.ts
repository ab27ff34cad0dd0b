import type { FaresBuilder } from '../../fares/builder';
import type { FaresReading } from '../../fares/source-files';
import { FeedError } from '../../feed-error';
import { note } from '../../import-report';
import { readNetexFares } from '../../netex/read-netex-fares';
import { readRailFares } from '../../rdg-fares/read-rail-fares';
import { type Archive, type ArchiveSource, withArchive } from '../../zip/archive';
import type { Feed, Reading } from '../feed';
import type { ServiceDays } from '../service-days';
import { FeedFares, type RouteTariffs } from './feed-fares';
import { addInlineFares, type InlineFares } from './inline';
import { readFaresV1 } from './v1';
import { readFaresV2 } from './v2';

/** GTFS fare files, which replace the timetable's own, or flat fares, which override them route by route. */
export type FaresSource = ArchiveSource | InlineFares;

export interface FaresSources {
  fares?: FaresSource;
  /** The Rail Delivery Group's feed. */
  railFares?: ArchiveSource;
  netexFares?: ArchiveSource;
}

/** Reads the fares that are published apart from a timetable, once it is in the schedule. */
export async function readPublishedFares(
  { railFares, netexFares }: FaresSources,
  reading: Omit<FaresReading, 'label'>,
): Promise<void> {
  const feedId = reading.schedule.feedIds[reading.feed];
  if (railFares) await readRailFares(railFares, { ...reading, label: `${feedId} railFares` });
  if (netexFares) await readNetexFares(netexFares, { ...reading, label: `${feedId} netexFares` });
  for (const [route, { feed, name }] of reading.schedule.routes.entries()) {
    if (feed !== reading.feed || reading.builder.tariffsOfRoute.get(route)?.length) continue;
    note(reading.report.read, `${feedId}/routes.txt`, 'routes with no known fare', name);
  }
}

export function hasFareFiles(archive: Archive): boolean {
  return archive.has('fare_attributes.txt') || archive.has('fare_leg_rules.txt');
}

export async function readFares(
  reading: Reading,
  feed: Feed,
  source: FaresSource | undefined,
  { builder, serviceDays }: { builder: FaresBuilder; serviceDays: ServiceDays },
): Promise<void> {
  const feedFares = new FeedFares(builder, feed);
  const readFiles = async (archive: Archive): Promise<RouteTariffs[]> => [
    await readFaresV2({ ...reading, archive }, feedFares, serviceDays),
    await readFaresV1({ ...reading, archive }, feedFares),
  ];
  if (source === undefined || Array.isArray(source)) {
    return feedFares.finish(addInlineFares(reading, feedFares, source ?? []), await readFiles(reading.archive));
  }
  const published = await withArchive(source, { label: `${feed.id} fares` }, (archive) => {
    if (hasFareFiles(archive)) return readFiles(archive);
    throw new FeedError(archive.label, null, 'there is neither fare_attributes.txt nor fare_leg_rules.txt');
  });
  feedFares.finish(new Map(), published);
}
