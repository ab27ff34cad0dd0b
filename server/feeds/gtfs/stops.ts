import { Allowed, NONE } from '../../model/schedule';
import { note, tally } from '../import-report';
import type { FeedStop, Reading } from './feed';
import { mendPositions } from './stop-positions';
import { optionalCell, readRequiredRows, readRows } from './tables';

const STATION = 1;

export async function readStops(reading: Reading, timeZone: string): Promise<Map<string, FeedStop>> {
  const { archive, options, report } = reading;
  const file = archive.nameOf('stops.txt');
  const stops = new Map<string, FeedStop>();
  const parentIds = new Map<FeedStop, string>();
  // A feed of on-demand zones alone has no stops.
  const read = archive.has('locations.geojson') ? readRows : readRequiredRows;
  await read(reading, 'stops.txt', (table) => {
    const idColumn = table.column('stop_id');
    const name = table.column('stop_name');
    const [latOfRow, lonOfRow] = ['stop_lat', 'stop_lon'].map((column) =>
      optionalCell(reading, table, table.column(column).name, (cell) => cell.number(), NaN),
    );
    const code = table.optionalColumn('stop_code');
    const platform = table.optionalColumn('platform_code');
    const parentId = table.optionalColumn('parent_station');
    const zoneId = table.optionalColumn('zone_id');
    const typeOfRow = optionalCell(reading, table, 'location_type', (cell) => cell.code(4), 0);
    const wheelchair = optionalCell(reading, table, 'wheelchair_boarding', (cell) => cell.code(Allowed.no), 0);
    return () => {
      const id = idColumn.required();
      const lat = latOfRow();
      const lon = lonOfRow();
      const type = typeOfRow();
      const earlier = stops.get(id);
      const isRepeat = earlier && earlier.name === name.label() && earlier.lat === lat && earlier.lon === lon;
      if (isRepeat) return note(report.skipped, file, 'rows that repeat a stop', earlier.id);
      if (earlier) idColumn.newId(stops);
      const stop: FeedStop = {
        id,
        name: name.label(),
        code: code.text(),
        platform: platform.label(),
        lat,
        lon,
        ordinal: stops.size,
        isStopOrStation: type <= STATION,
        located: true,
        covered: true,
        parent: null,
        zoneId: zoneId.text(),
        wheelchair: wheelchair(),
        index: NONE,
      };
      stops.set(id, stop);
      if (!parentId.isBlank() && type !== STATION) parentIds.set(stop, parentId.text());
    };
  });

  for (const [stop, parentId] of parentIds) {
    const parent = stops.get(parentId);
    if (!parent) note(report.mended, file, 'stops whose station is not in the file, by leaving it out', stop.id);
    else if (parent.isStopOrStation && !parentIds.has(parent)) joinStation(stop, parent);
  }
  const places = [...stops.values()].filter((stop) => stop.isStopOrStation);
  for (const stop of places) stop.name ||= stop.id;
  mendPositions(places, timeZone, reading);
  for (const stop of places) stop.covered = !options.covers || (stop.located && options.covers(stop.lat, stop.lon));
  tally(report.read, file, 'stops', places.length);
  return stops;
}

function joinStation(stop: FeedStop, station: FeedStop): void {
  stop.parent = station;
  // The platform is shown beside the name, and "Platform 2" alone says nothing of where.
  const namesPlatform =
    stop.platform !== '' && stop.name.toLowerCase().endsWith(`platform ${stop.platform}`.toLowerCase());
  if (stop.name === '' || namesPlatform) stop.name = station.name || stop.name;
  stop.zoneId ||= station.zoneId;
  stop.wheelchair ||= station.wheelchair;
}
