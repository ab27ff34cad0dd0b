import { deserialize, serialize } from 'node:v8';

import { BUNDLED_BOUNDARIES } from '@/lib/domain/region/bundled';
import { Region } from '@/lib/domain/region/region';

import { readBoundaries } from '../feeds/boundaries/read-boundaries';
import { buildGazetteer, type GazetteerData } from '../feeds/gazetteer/build-gazetteer';
import { csvAt } from '../feeds/gazetteer/csv-file';
import { readGtfs, type GtfsSource } from '../feeds/gtfs/read-gtfs';
import { emptyReport, mergeReports, type ImportReport } from '../feeds/import-report';
import { BUNDLED_GEOGRAPHY } from '../feeds/land/bundled-geography';
import type { OsmOptions } from '../feeds/osm/read-osm';
import type { Source } from '../feeds/source';
import { buildPlanningData, type PlanningData } from '../planning/planning-data';
import type { StreetGraph } from '../routing/streets/graph/street-graph';
import { buildStreetData } from '../routing/streets/street-data';
import { sampleOnDemand } from '../sample/on-demand-feed';
import { sampleTimetables } from '../sample/timetable-feed';
import { openSnapshot, type Snapshot } from '../snapshot';
import { buildTileIndex, type TileIndex } from '../tiles/tile-index';
import { connectedOperators, type NetworkFile } from './network-file';
import type { OnProgress } from './progress';
import { readStreets, type Streets } from './read-streets';
import { servicesOf } from './services';
import type { LocalFiles } from './sources';
import { stampOf } from './stamp';

export interface ImportJob {
  file: NetworkFile;
  files: LocalFiles;
  /** Identifies the files' contents. */
  stamp: string;
  /** An import of the same network file, whose streets are used again if their file has not changed. */
  previous?: Snapshot<NetworkData>;
}

/** Everything that is read at import, as plain data. */
export interface NetworkData {
  planning: PlanningData;
  gazetteer: GazetteerData;
  tiles: TileIndex;
  report: ImportReport;
  stamp: string;
  /** What was read beside the street graph. It is serialised, as every thread opens the rest and none needs this. */
  osm: { stamp: string; rest: Uint8Array } | null;
}

function timetablesOf({ file, files }: ImportJob): GtfsSource[] {
  const at = (source: Source): { path: string } => ({ path: files.get(source) as string });
  return [
    ...file.timetables.map(({ id, gtfs, fares, railFares, netexFares }) => ({
      id,
      ...at(gtfs),
      fares: fares && 'source' in fares ? at(fares.source) : fares,
      railFares: railFares && at(railFares),
      netexFares: netexFares && at(netexFares),
    })),
    ...(file.sample ? [sampleTimetables()] : []),
    ...(file.standIns ? [sampleOnDemand()] : []),
  ];
}

/** Streets are most of a large import, and change less often than timetables. */
async function streetsAt(
  path: string,
  options: OsmOptions,
  previous: ImportJob['previous'],
): Promise<Streets & { stamp: string }> {
  const stamp = await stampOf([path]);
  const earlier = previous && openSnapshot(previous);
  if (earlier?.osm?.stamp !== stamp) return { ...(await readStreets(path, options)), stamp };
  return { ...(deserialize(earlier.osm.rest) as Streets), graph: earlier.planning.streets.graph as StreetGraph, stamp };
}

export async function buildNetwork(job: ImportJob, onProgress: OnProgress): Promise<NetworkData> {
  const { file, files, stamp } = job;
  const pathOf = (source: Source | undefined): string | undefined => source && files.get(source);
  const box = file.coverage;
  const covers =
    box && ((lat: number, lon: number) => lat >= box.south && lat <= box.north && lon >= box.west && lon <= box.east);
  const reading = ({ file: name, ...bytes }: { file: string; bytesRead: number; totalBytes: number }): void =>
    onProgress({ step: `Reading ${name}`, ...bytes });

  const regionPath = pathOf(file.region);
  const regionReport = emptyReport();
  const boundaries = regionPath ? await readBoundaries(regionPath, regionReport) : BUNDLED_BOUNDARIES;
  const connected = connectedOperators(file);
  const isSoldAhead = (operatorId: string): boolean => connected === 'all' || connected.has(operatorId);
  const { report, ...gtfs } = await readGtfs(timetablesOf(job), { covers, isSoldAhead, onProgress: reading });
  const streetsPath = pathOf(file.streets);
  const osm = streetsPath ? await streetsAt(streetsPath, { clip: covers, onProgress: reading }, job.previous) : null;

  onProgress({ step: 'Joining stops and streets' });
  const streets = buildStreetData(BUNDLED_GEOGRAPHY, osm?.graph ?? null);
  const planning = buildPlanningData({ ...gtfs, streets, boundaries, services: servicesOf(file) });

  onProgress({ step: 'Indexing places' });
  const [naptan, postcodes] = [file.naptan, file.postcodes].map(pathOf).map((path) => (path ? csvAt(path) : undefined));
  const { stops } = gtfs.schedule;
  const places = await buildGazetteer({
    region: new Region(boundaries),
    stops,
    named: osm?.places,
    naptan,
    postcodes,
    covers,
  });

  const reports = [regionReport, report, ...(osm ? [osm.report] : []), places.report];
  return {
    planning,
    gazetteer: places.data,
    tiles: buildTileIndex(gtfs.schedule, streets.graph),
    report: mergeReports(reports),
    stamp,
    osm: osm && { stamp: osm.stamp, rest: serialize({ places: osm.places, report: osm.report }) },
  };
}
