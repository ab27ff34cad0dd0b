import Papa from 'papaparse';

import type { LatLon } from '@/lib/domain/geo';

import { readGtfs } from '../feeds/gtfs/read-gtfs';
import type { Schedule } from '../model/schedule';

export interface TextOptions {
  /** Stops that are not listed lie in a row across the Borders, about 6 km apart. */
  places?: Record<string, LatLon & { station?: string }>;
  timeZone?: string;
  /** Takes every transfer as a walk, however far apart its stops are. */
  allRouteTypes?: boolean;
  /** Further GTFS files, or replacements. A stop's id and zone are its name, and a route's id is its line. */
  files?: Record<string, string>;
}

const ROUTE_TYPES: Record<string, number> = { bus: 3, coach: 200, rail: 2, tram: 0, metro: 1, ferry: 4 };
const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const SERVICES = ['daily', 'weekdays', ...WEEKDAYS];

const HEADING = /^(?<line>[^[]+?)(?: \[(?<tags>.*)\])?$/;
const CALL =
  /^(?<stop>.+?) (?:(?<arrive>[\d:]+)(?:-(?<depart>[\d:]+))?|-)(?: \((?<rule>no pickup|no drop-off|phone|request)\))?$/;

/** Its `pickup_type` and `drop_off_type`. */
const RULES: Record<string, number[]> = { 'no pickup': [1, 0], 'no drop-off': [0, 1], phone: [2, 2], request: [3, 3] };

type Row = Record<string, string | number | undefined>;

function parse(pattern: RegExp, text: string): Record<string, string | undefined> {
  const groups = pattern.exec(text)?.groups;
  if (!groups) throw new SyntaxError(`Can't read "${text}" in a timetable`);
  return groups;
}

function withSeconds(time: string | undefined): string | undefined {
  return time?.split(':').length === 2 ? `${time}:00` : time;
}

function calendarRow(service: string): Row {
  const runsOn = (day: string, index: number): boolean =>
    service === 'daily' || service === day || (service === 'weekdays' && index < 5);
  const days = Object.fromEntries(WEEKDAYS.map((day, index) => [day, Number(runsOn(day, index))]));
  return { service_id: service, ...days, start_date: 20260101, end_date: 20301231 };
}

function stopRows(names: readonly string[], places: NonNullable<TextOptions['places']>): Row[] {
  const stations = new Map<string, Row>();
  const stops = names.map((name, index): Row => {
    const { lat, lon, station } = places[name] ?? { lat: 55.6, lon: -3.3 + index / 10 };
    const row = { stop_id: name, stop_name: name, stop_lat: lat, stop_lon: lon, zone_id: name, location_type: 0 };
    if (station) stations.set(station, { ...row, stop_id: station, stop_name: station, location_type: 1 });
    return { ...row, parent_station: station };
  });
  return [...stops, ...stations.values()];
}

/**
 * GTFS files from a timetable with a trip to a line, its parts two or more spaces apart:
 *
 *     X62  Peebles 10:00  Cardrona -  Innerleithen 10:15-10:17  Galashiels 10:50 (no pickup)
 *     Borders [rail saturday bikes block=7 direction=1 id=late]  Galashiels 24:30  Tweedbank 24:35
 *
 * Unless tagged, a trip is a bus that runs daily from 2026 to 2030, with an id such as `X62-1`, counted along its line.
 */
export function gtfsOf(
  text: string,
  { places = {}, timeZone = 'Europe/London', files }: TextOptions = {},
): Record<string, string> {
  const routes = new Map<string, Row>();
  const trips: Row[] = [];
  const calls: Row[] = [];

  for (const row of text.split('\n').filter((each) => each.trim())) {
    const [heading, ...cells] = row.trim().split(/\s{2,}/);
    const { line = '', tags: tagText = '' } = parse(HEADING, heading);
    const tags = tagText.split(' ');
    const valueOf = (name: string): string | undefined => tags.find((tag) => tag.startsWith(`${name}=`))?.split('=')[1];
    const tripId = valueOf('id') ?? `${line}-${trips.filter((trip) => trip.route_id === line).length + 1}`;
    const routeType = ROUTE_TYPES[tags.find((tag) => tag in ROUTE_TYPES) ?? 'bus'];

    if (!routes.has(line))
      routes.set(line, { route_id: line, agency_id: 'test', route_short_name: line, route_type: routeType });
    trips.push({
      trip_id: tripId,
      route_id: line,
      service_id: tags.find((tag) => SERVICES.includes(tag)) ?? 'daily',
      block_id: valueOf('block'),
      direction_id: valueOf('direction'),
      wheelchair_accessible: 2 * Number(tags.includes('no_wheelchairs')),
      bikes_allowed: Number(tags.includes('bikes')),
    });
    for (const [index, cell] of cells.entries()) {
      const { stop, arrive, depart = arrive, rule = '' } = parse(CALL, cell);
      calls.push({
        trip_id: tripId,
        stop_sequence: index + 1,
        stop_id: stop,
        arrival_time: withSeconds(arrive),
        departure_time: withSeconds(depart),
        pickup_type: RULES[rule]?.[0] ?? 0,
        drop_off_type: RULES[rule]?.[1] ?? 0,
      });
    }
  }

  const agency = {
    agency_id: 'test',
    agency_name: 'Test Transport',
    agency_url: 'https://example.org',
    agency_timezone: timeZone,
  };
  return {
    'agency.txt': Papa.unparse([agency]),
    'calendar.txt': Papa.unparse(SERVICES.map(calendarRow)),
    'stops.txt': Papa.unparse(stopRows([...new Set(calls.map((call) => String(call.stop_id)))], places)),
    'routes.txt': Papa.unparse([...routes.values()]),
    'trips.txt': Papa.unparse(trips),
    'stop_times.txt': Papa.unparse(calls),
    ...files,
  };
}

/** Reads such a timetable with the real reader, as the feed `test`. */
export async function scheduleOf(text: string, options?: TextOptions): Promise<Schedule> {
  return (await readGtfs([{ id: 'test', files: gtfsOf(text, options) }], options)).schedule;
}
