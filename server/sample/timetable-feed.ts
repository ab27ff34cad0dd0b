import type { GtfsSource } from '../feeds/gtfs/read-gtfs';
import { csvFiles, type Row } from './csv';
import { dayTicketFiles } from './day-tickets';
import { fareTables } from './fare-tables';
import { type Call, callsAlong, type Line, sampleLines } from './line';
import { OPERATORS, TRAIN } from './operators';
import { railFareFiles, STATION_CODES } from './rail-fares';

export const SAMPLE_FEED_ID = 'sample';
export const SAMPLE_TIME_ZONE = 'Europe/London';

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];

const EVENING_MIN = 19 * 60 + 30;
const SUNDAY_MORNING_MIN = 8 * 60;
const THINNEST_GAP_MIN = 60;

type DayType = 'mon-sat' | 'sun';

/** A row of `calendar.txt` that never runs out. */
export function calendarRow(serviceId: string, runsOn: (weekday: string) => boolean): Row {
  const days = Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, Number(runsOn(weekday))]));
  return { service_id: serviceId, ...days, start_date: '20000101', end_date: '29991231' };
}

export function agencyRow(id: string, { name, phone }: { name: string; phone: string }): Row {
  return {
    agency_id: id,
    agency_name: name,
    agency_timezone: SAMPLE_TIME_ZONE,
    agency_phone: phone,
  };
}

function clock(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Evenings and Sundays have every second departure, but never fewer than one an hour, and keep the last. */
function departures({ firstMin, lastMin, everyMin }: Line, dayType: DayType): number[] {
  const count = Math.floor((lastMin - firstMin) / everyMin) + 1;
  const isAirportOrNight = firstMin < 5 * 60 || firstMin >= 24 * 60;
  return Array.from({ length: count }, (_, i) => firstMin + i * everyMin).filter((minutes, i) => {
    if (dayType === 'sun' && minutes < SUNDAY_MORNING_MIN && !isAirportOrNight) return false;
    const thinned = (dayType === 'sun' || minutes >= EVENING_MIN) && everyMin * 2 <= THINNEST_GAP_MIN;
    return !thinned || (count - 1 - i) % 2 === 0;
  });
}

export interface SampleTrip {
  id: string;
  line: Line;
  direction: number;
  dayType: DayType;
  startMin: number;
  calls: Call[];
}

function routeOf(line: Line, direction: number): Line['route'] {
  return direction === 0 ? line.route : line.route.toReversed();
}

export function sampleTrips(lines: readonly Line[]): SampleTrip[] {
  return lines.flatMap((line) =>
    [0, 1].flatMap((direction) => {
      const calls = callsAlong(routeOf(line, direction), line.operator);
      return (['mon-sat', 'sun'] as const).flatMap((dayType) =>
        departures(line, dayType).map((startMin) => {
          const id = `${line.id}-${direction}-${dayType}-${clock(startMin).replace(':', '')}`;
          return { id, line, direction, dayType, startMin, calls };
        }),
      );
    }),
  );
}

const [YES, NO] = [1, 2];

/** The sample's buses, trams and trains as a GTFS feed. */
export function sampleTimetables(): GtfsSource {
  const lines = sampleLines();
  const trips = sampleTrips(lines);
  const stops = new Set(lines.flatMap((line) => line.route.filter(({ calls }) => calls).map(({ place }) => place)));
  const files = csvFiles({
    'agency.txt': Object.entries(OPERATORS).map(([key, operator]) => agencyRow(key, operator)),
    'calendar.txt': [calendarRow('mon-sat', (day) => day !== 'sunday'), calendarRow('sun', (day) => day === 'sunday')],
    'stops.txt': [...stops].map(({ id, name, lat, lon }) => ({
      stop_id: id,
      stop_code: STATION_CODES.get(id) ?? '',
      stop_name: name,
      stop_lat: lat,
      stop_lon: lon,
      wheelchair_boarding: YES,
    })),
    'routes.txt': lines.map(({ id, name, operatorKey, operator }) => ({
      route_id: id,
      agency_id: operatorKey,
      route_short_name: name,
      route_type: operator.routeType,
      network_id: operator.network ?? operatorKey,
    })),
    'trips.txt': trips.map(({ id, line, direction, dayType, calls }) => ({
      trip_id: id,
      route_id: line.id,
      service_id: dayType,
      shape_id: `${line.id}-${direction}`,
      trip_headsign: calls[calls.length - 1].place.name.replace(/ centre$/, ''),
      bikes_allowed: line.operator.routeType === TRAIN ? YES : NO,
      wheelchair_accessible: line.operatorKey === 'coach' ? 0 : YES,
    })),
    'stop_times.txt': trips.flatMap(({ id, startMin, calls }) =>
      calls.map(({ place, minutes }, i) => {
        const time = `${clock(startMin + minutes)}:00`;
        return { trip_id: id, stop_sequence: i + 1, stop_id: place.id, arrival_time: time, departure_time: time };
      }),
    ),
    'shapes.txt': lines.flatMap((line) =>
      [0, 1].flatMap((direction) =>
        routeOf(line, direction).map(({ place }, i) => ({
          shape_id: `${line.id}-${direction}`,
          shape_pt_sequence: i,
          shape_pt_lat: place.lat,
          shape_pt_lon: place.lon,
        })),
      ),
    ),
    ...fareTables(lines),
  });
  return {
    id: SAMPLE_FEED_ID,
    files,
    railFares: { files: railFareFiles(lines) },
    netexFares: { files: dayTicketFiles() },
  };
}
