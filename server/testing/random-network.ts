import { seededRandom } from '../../bench/row';
import { concatenated, offsetsOf } from '../model/groups';
import { type LiveRun, type LiveRuns, runKey } from '../model/live';
import type { Schedule } from '../model/schedule';
import type { Footpaths } from '../routing/transit/timetable/timetable';
import { scheduleOf } from './timetable-text';

const STOPS = ['A', 'B', 'C', 'D', 'E', 'F', 'G'];

export class Dice {
  private readonly next: () => number;

  constructor(seed: number) {
    this.next = seededRandom(seed);
  }

  /** Both ends included. */
  between(least: number, most: number): number {
    return least + Math.floor(this.next() * (most - least + 1));
  }

  chance(share: number): boolean {
    return this.next() < share;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.between(0, items.length - 1)];
  }

  some<Item>(least: number, most: number, make: (index: number) => Item): Item[] {
    return Array.from({ length: this.between(least, most) }, (_, index) => make(index));
  }
}

function clock(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

interface Trip {
  id: string;
  text: string;
  startMin: number;
  endMin: number;
}

function lineOf(dice: Dice, line: string): Trip[] {
  const kind = dice.pick(['bus', 'bus', 'rail', 'tram']);
  const stops = dice.some(3, 5, () => dice.pick(STOPS)).filter((stop, index, all) => stop !== all[index - 1]);
  if (stops.length < 2) return [];
  const rules = stops.map(() => (dice.chance(0.12) ? dice.pick([' (no pickup)', ' (no drop-off)']) : ''));
  return dice.some(1, 4, (index) => {
    // The hours around midnight, written on either service day.
    const startMin = dice.chance(0.7) ? dice.between(23 * 60, 26 * 60) : dice.between(0, 2 * 60);
    let minutes = startMin;
    const calls = stops.map((stop, position) => {
      const arrival = position === 0 ? minutes : (minutes += dice.between(0, 15));
      if (position > 0 && position < stops.length - 1) minutes += dice.pick([0, 0, 0, 3]);
      return `${stop} ${clock(arrival)}-${clock(minutes)}${rules[position]}`;
    });
    const id = `${line}-${index}`;
    const tags = [
      kind,
      dice.pick(['daily', 'daily', 'daily', 'saturday', 'sunday']),
      dice.pick(['bikes', 'bikes', 'plain']),
    ];
    return { id, startMin, endMin: minutes, text: `${line} [${tags.join(' ')} id=${id}]  ${calls.join('  ')}` };
  });
}

function transfersOf(dice: Dice, trips: readonly Trip[], lines: readonly string[]): string {
  const stops = STOPS.filter((stop) => trips.some(({ text }) => text.includes(`  ${stop} `)));
  const rows = new Map<string, string>();
  dice.some(0, 4, () => {
    const from = dice.pick(stops);
    const routes = dice.chance(0.5) ? `${dice.pick(lines)},${dice.pick(lines)}` : ',';
    const subject = `${from},${dice.chance(0.6) ? from : dice.pick(stops)},${routes}`;
    rows.set(subject, `${subject},,,${dice.chance(0.3) ? '3,' : `2,${60 * dice.between(0, 10)}`}`);
  });
  const free = new Set(trips);
  for (const trip of trips) {
    const next = [...free].find(
      (other) => other !== trip && other.startMin >= trip.endMin && other.startMin < trip.endMin + 20,
    );
    if (!next || !free.has(trip) || !dice.chance(0.4)) continue;
    for (const linked of [trip, next]) free.delete(linked);
    rows.set(trip.id, `,,,,${trip.id},${next.id},4,`);
  }
  const header =
    'from_stop_id,to_stop_id,from_route_id,to_route_id,from_trip_id,to_trip_id,transfer_type,min_transfer_time';
  return [header, ...rows.values()].join('\n');
}

/** A few lines that run around midnight, with loops, overtaking, pickup limits, transfer rules and through trips. */
export async function randomSchedule(dice: Dice): Promise<Schedule> {
  const trips = dice.some(5, 8, (index) => lineOf(dice, `L${index}`)).flat();
  const lines = [...new Set(trips.map(({ id }) => id.split('-')[0]))];
  return scheduleOf(trips.map(({ text }) => text).join('\n'), {
    files: { 'transfers.txt': transfersOf(dice, trips, lines) },
    allRouteTypes: true,
  });
}

export function randomFootpaths(dice: Dice, { stops }: Schedule): Footpaths {
  const all = stops.id.map((_, stop) => stop);
  const toStops = all.map((stop) => all.filter((other) => other !== stop && dice.chance(0.1)));
  const toStop = concatenated(toStops);
  return {
    first: offsetsOf(toStops.map(({ length }) => length)),
    toStop,
    seconds: toStop.map(() => 60 * dice.between(0, 8)),
  };
}

/** Delays that grow and are made up, skipped stops and cancellations. */
export function randomLiveRuns(dice: Dice, { trips, calls }: Schedule, days: readonly number[]): LiveRuns {
  const runs = dice.some(1, 12, (): LiveRun => {
    const trip = dice.between(0, trips.count - 1);
    const first = trips.firstCall[trip];
    let delaySec = 60 * dice.between(-3, 40);
    const delays = new Int32Array(trips.callCount[trip]).map((_, position) => {
      const hopSec = position === 0 ? 0 : calls.arriveSec[first + position] - calls.departSec[first + position - 1];
      return (delaySec += Math.max(-hopSec, 60 * dice.between(-8, 4)));
    });
    const skipped = Uint8Array.from(delays, () => Number(dice.chance(0.1)));
    return {
      trip,
      day: dice.pick(days),
      cancelled: dice.chance(0.15),
      arriveDelaySec: delays,
      departDelaySec: delays,
      skipped,
    };
  });
  return new Map(runs.map((run) => [runKey(run.trip, run.day), run]));
}
