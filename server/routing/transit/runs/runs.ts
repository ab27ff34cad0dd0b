import { runKey } from '../../../model/live';
import { NONE, runsOn } from '../../../model/schedule';
import { serviceDayStart } from '../../../model/service-day';
import type { Side, Timetable } from '../timetable/timetable';
import type { LiveSide } from './live-side';

/**
 * What runs on a few service days, as one side sees it. A run is a working on one day. Each pattern's runs are dealt
 * into lanes in which none overtakes another, so the first that can be caught in a lane is the best.
 *
 * Searches use their own clock: `time = sign * (instant - zero)`.
 */
export interface Runs {
  timetable: Timetable;
  side: Side;
  sign: 1 | -1;
  zero: number;
  driftSec: number;
  /** A pattern's lanes are `firstLane[p]` up to `firstLane[p + 1]`, and a lane's runs likewise. */
  firstLane: Int32Array;
  firstRun: Int32Array;
  /** A run leaves a call at `start[run] + side.departSec[timingShift[run] + call]`. */
  start: Int32Array;
  timingShift: Int32Array;
  working: Int32Array;
  day: Int32Array;
}

type RunColumns = Pick<Runs, 'start' | 'timingShift' | 'working' | 'day'>;

function runColumns(capacity: number): RunColumns {
  const column = (): Int32Array => new Int32Array(capacity);
  return { start: column(), timingShift: column(), working: column(), day: column() };
}

/** Gathers one pattern's runs at a time, and deals each into the first lane where it overtakes nothing. */
class Dealer {
  private readonly hand: RunColumns;
  private readonly lane: Int32Array;
  private readonly lastInLane: number[] = [];
  private count = 0;

  constructor(
    private readonly timetable: Timetable,
    private readonly side: Side,
    private readonly runs: RunColumns,
  ) {
    const capacity = runs.start.length;
    this.hand = runColumns(capacity);
    this.lane = new Int32Array(capacity);
  }

  add(pattern: number, working: number, day: number, start: number, timing: number): void {
    const { hand, lastInLane } = this;
    const run = this.count++;
    hand.start[run] = start;
    hand.timingShift[run] = timing - this.timetable.patterns.firstCall[pattern];
    hand.working[run] = working;
    hand.day[run] = day;

    let lane = 0;
    while (lane < lastInLane.length && !this.follows(pattern, run, lastInLane[lane])) lane++;
    lastInLane[lane] = run;
    this.lane[run] = lane;
  }

  private follows(pattern: number, run: number, leader: number): boolean {
    const { firstCall, spreadSec } = this.timetable.patterns;
    const { arriveSec, departSec } = this.side;
    const gapSec = this.hand.start[run] - this.hand.start[leader];
    const own = this.hand.timingShift[run];
    const ahead = this.hand.timingShift[leader];
    if (own === ahead) return gapSec >= 0;
    if (
      gapSec >= spreadSec[pattern] &&
      Math.max(own, ahead) + firstCall[pattern] < this.timetable.forward.arriveSec.length
    )
      return true;

    for (let call = firstCall[pattern]; call < firstCall[pattern + 1]; call++) {
      if (gapSec + arriveSec[own + call] < arriveSec[ahead + call]) return false;
      if (gapSec + departSec[own + call] < departSec[ahead + call]) return false;
    }
    return true;
  }

  /** Appends the lanes to the runs, and the end of each to `firstRun`. */
  lay(firstRun: number[]): void {
    const { hand, runs } = this;
    let next = firstRun[firstRun.length - 1];
    for (let lane = 0; lane < this.lastInLane.length; lane++) {
      for (let run = 0; run < this.count; run++) {
        if (this.lane[run] !== lane) continue;
        runs.start[next] = hand.start[run];
        runs.timingShift[next] = hand.timingShift[run];
        runs.working[next] = hand.working[run];
        runs.day[next++] = hand.day[run];
      }
      firstRun.push(next);
    }
    this.count = 0;
    this.lastInLane.length = 0;
  }
}

/** The workings that run on a day, in the timetable's order. */
function workingsOn({ schedule, workings }: Timetable, day: number): Int32Array {
  const { services, trips } = schedule;
  const running = new Uint8Array(services.count).map((_, service) => Number(runsOn(services, service, day)));
  const found = new Int32Array(workings.startSec.length);
  let count = 0;
  for (let working = 0; working < found.length; working++) {
    let runs = 1;
    for (let part = workings.firstTrip[working]; part < workings.firstTrip[working + 1]; part++) {
      runs &= running[trips.service[workings.trip[part]]];
    }
    if (runs) found[count++] = working;
  }
  return found.subarray(0, count);
}

export function runsOver(timetable: Timetable, live: LiveSide, sign: 1 | -1, firstDay: number, lastDay: number): Runs {
  const { schedule, patterns, workings } = timetable;
  const zero = serviceDayStart(schedule.timeZone, firstDay);
  const days = Array.from({ length: lastDay - firstDay + 1 }, (_, index) => {
    const day = sign > 0 ? firstDay + index : lastDay - index;
    const offsetSec = serviceDayStart(schedule.timeZone, day) - zero;
    return { day, offsetSec, isLive: live.days.has(day), running: workingsOn(timetable, day), next: 0 };
  });
  const capacity = days.reduce((sum, { running }) => sum + running.length, 0);
  const firstLane = new Int32Array(patterns.count + 1);
  const { side, driftSec } = live;
  const columns = runColumns(capacity);
  const dealer = new Dealer(timetable, side, columns);
  const firstRun = [0];

  for (let pattern = 0; pattern < patterns.count; pattern++) {
    for (const today of days) {
      const { day, offsetSec, isLive, running, next: first } = today;
      let end = first;
      while (end < running.length && running[end] < patterns.firstWorking[pattern + 1]) end++;
      today.next = end;
      for (let index = first; index < end; index++) {
        const working = running[sign > 0 ? index : first + end - 1 - index];
        const timing = (isLive ? live.timings.get(runKey(working, day)) : undefined) ?? workings.timing[working];
        if (timing !== NONE) dealer.add(pattern, working, day, sign * (offsetSec + workings.startSec[working]), timing);
      }
    }
    dealer.lay(firstRun);
    firstLane[pattern + 1] = firstRun.length - 1;
  }
  return { timetable, side, sign, zero, driftSec, firstLane, firstRun: Int32Array.from(firstRun), ...columns };
}

/** The first run from `low` up to `high` that leaves a call at or after `time`, or `high` if none does. */
export function firstLeaving(runs: Runs, low: number, high: number, call: number, time: number): number {
  const { start, timingShift } = runs;
  const { departSec } = runs.side;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (start[middle] + departSec[timingShift[middle] + call] < time) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function departureAt(runs: Runs, run: number, call: number): number {
  return runs.start[run] + runs.side.departSec[runs.timingShift[run] + call];
}

export function timeOf({ sign, zero }: Runs, instant: number): number {
  return (sign * (instant - zero)) | 0;
}

export function instantOf({ sign, zero }: Runs, time: number): number {
  return zero + sign * time;
}
