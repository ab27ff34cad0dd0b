import { Allowed, NONE } from '../../model/schedule';
import { note, tally } from '../import-report';
import type { FeedStop, Reading } from './feed';
import { mendPositions } from './stop-positions';

const STATION = 1;

export async function readStops(reading: Reading): Promise<Map<string, FeedStop>> {
  const { archive, options, report } = reading;
  const file = archive.nameOf('stops.txt');
  const stops = new Map<string, FeedStop>();
  const parentIds = new Map<FeedStop, string>();
  // A feed of on-demand zones alone has no stops.
  const read = archive.has('locations.geojson') ? 'read' : 'readRequired';
  await archive[read]('stops.txt', (table) => {
    const idColumn = table.column('stop_id');
    const name = table.column('stop_name');
    const lat = table.column('stop_lat');
    const lon = table.column('stop_lon');
    const type = table.optionalColumn('location_type');
    const parentId = table.optionalColumn('parent_station');
    const zoneId = table.optionalColumn('zone_id');
    const wheelchair = table.optionalColumn('wheelchair_boarding');
    return () => {
      const earlier = stops.get(idColumn.text());
      const isRepeat =
        earlier && earlier.name === name.text() && earlier.lat === lat.number() && earlier.lon === lon.number();
      if (isRepeat) return note(report.skipped, file, 'rows that repeat a stop', earlier.id);
      const id = idColumn.newId(stops);
      const stop: FeedStop = {
        id,
        name: name.text(),
        lat: lat.isBlank() ? NaN : lat.number(),
        lon: lon.isBlank() ? NaN : lon.number(),
        ordinal: stops.size,
        isStopOrStation: type.code(4) <= STATION,
        located: true,
        covered: true,
        parent: null,
        zoneId: zoneId.text(),
        wheelchair: wheelchair.code(Allowed.no),
        index: NONE,
      };
      stops.set(id, stop);
      if (!parentId.isBlank() && type.code(4) !== STATION) parentIds.set(stop, parentId.text());
    };
  });

  for (const [stop, parentId] of parentIds) {
    const parent = stops.get(parentId);
    if (!parent) note(report.mended, file, 'stops whose station is not in the file, by leaving it out', stop.id);
    else if (parent.isStopOrStation && !parentIds.has(parent)) joinStation(stop, parent);
  }
  const places = [...stops.values()].filter((stop) => stop.isStopOrStation);
  for (const stop of places) stop.name ||= stop.id;
  mendPositions(places, reading);
  for (const stop of places) stop.covered = !options.covers || (stop.located && options.covers(stop.lat, stop.lon));
  tally(report.read, file, 'stops', places.length);
  return stops;
}

function joinStation(stop: FeedStop, station: FeedStop): void {
  stop.parent = station;
  stop.name ||= station.name;
  stop.zoneId ||= station.zoneId;
  stop.wheelchair ||= station.wheelchair;
}
