// The oracle for boards. It reads a feed's tables as they stand, and imports nothing of the server.
import { readFileSync } from 'node:fs';

import { TZDate } from '@date-fns/tz';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';

type Row = Record<string, string | undefined>;

export interface PlainDeparture {
  tripId: string;
  headsign: string;
  platform: string | null;
  departMs: number;
}

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const DAY_MS = 86_400_000;

function secondsOf(time = ''): number {
  return time.split(':').reduce((sum, part) => 60 * sum + Number(part), 0);
}

function groupBy(rows: Row[], column: string): Map<string | undefined, Row[]> {
  const groups = new Map<string | undefined, Row[]>();
  for (const row of rows) {
    if (!groups.has(row[column])) groups.set(row[column], []);
    groups.get(row[column])?.push(row);
  }
  return groups;
}

export class PlainBoards {
  readonly stopTimes: Row[];
  private readonly files: Record<string, Uint8Array>;
  private readonly timeZone: string | undefined;
  private readonly by: Record<
    'stop' | 'trip' | 'stops' | 'trips' | 'calendar' | 'dates' | 'frequencies',
    ReturnType<typeof groupBy>
  >;

  constructor(zipPath: string) {
    this.files = unzipSync(readFileSync(zipPath), { filter: ({ name }) => name !== 'shapes.txt' });
    this.stopTimes = this.table('stop_times.txt');
    this.timeZone = this.table('agency.txt')[0].agency_timezone;
    this.by = {
      stop: groupBy(this.stopTimes, 'stop_id'),
      trip: groupBy(this.stopTimes, 'trip_id'),
      stops: groupBy(this.table('stops.txt'), 'stop_id'),
      trips: groupBy(this.table('trips.txt'), 'trip_id'),
      calendar: groupBy(this.table('calendar.txt'), 'service_id'),
      dates: groupBy(this.table('calendar_dates.txt'), 'service_id'),
      frequencies: groupBy(this.table('frequencies.txt'), 'trip_id'),
    };
    for (const calls of this.by.trip.values()) calls.sort((a, b) => Number(a.stop_sequence) - Number(b.stop_sequence));
  }

  /** The station of a platform, or else the stop itself. */
  stationOf(stopId = ''): string {
    const parent = this.by.stops.get(stopId)?.[0].parent_station;
    return parent && this.by.stops.has(parent) ? parent : stopId;
  }

  /** All that can be boarded at a stop or its platforms on the service days around a moment, in order. */
  departuresAround(stopId: string, aroundMs: number): PlainDeparture[] {
    const { by } = this;
    const days = [-3, -2, -1, 0, 1, 2, 3].map((offset) => {
      const date = new Date(aroundMs + offset * DAY_MS);
      const noon = new TZDate(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), 12, this.timeZone);
      const text = date.toISOString().slice(0, 10).replaceAll('-', '');
      return { text, weekday: WEEKDAYS[date.getUTCDay()], startMs: noon.getTime() - DAY_MS / 2 };
    });
    const stops = [...by.stops.values()]
      .flat()
      .filter((stop) => stop.stop_id === stopId || stop.parent_station === stopId);
    const found: PlainDeparture[] = [];
    for (const stop of stops) {
      for (const call of by.stop.get(stop.stop_id) ?? []) {
        const calls = by.trip.get(call.trip_id) as Row[];
        const last = calls[calls.length - 1];
        if (call === last || call.pickup_type === '1') continue;
        const [trip] = by.trips.get(call.trip_id) as Row[];
        const headsign = call.stop_headsign || trip.trip_headsign || by.stops.get(last.stop_id)?.[0].stop_name;
        const about = {
          tripId: String(call.trip_id),
          headsign: String(headsign).trim(),
          platform: stop.platform_code || null,
        };
        const times = this.timesOf(call, calls);
        for (const { startMs } of days.filter((day) => this.runs(trip.service_id, day))) {
          for (const seconds of times) found.push({ ...about, departMs: startMs + 1000 * seconds });
        }
      }
    }
    return found.sort((a, b) => a.departMs - b.departMs);
  }

  private timesOf(call: Row, calls: Row[]): number[] {
    const seconds = secondsOf(call.departure_time);
    const periods = this.by.frequencies.get(call.trip_id);
    if (!periods) return [seconds];
    const times = new Set<number>();
    for (const { start_time, end_time, headway_secs } of periods) {
      for (let start = secondsOf(start_time); start < secondsOf(end_time); start += Number(headway_secs)) {
        times.add(start + seconds - secondsOf(calls[0].departure_time));
      }
    }
    return [...times];
  }

  private runs(service: string | undefined, { text, weekday }: { text: string; weekday: string }): boolean {
    const exception = this.by.dates.get(service)?.find(({ date }) => date === text);
    if (exception) return exception.exception_type === '1';
    const rows = this.by.calendar.get(service) ?? [];
    return rows.some((row) => row[weekday] === '1' && String(row.start_date) <= text && text <= String(row.end_date));
  }

  private table(name: string): Row[] {
    if (!this.files[name]) return [];
    return Papa.parse<Row>(strFromU8(this.files[name]), { header: true, skipEmptyLines: true }).data;
  }
}
