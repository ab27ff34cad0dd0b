import { RADIANS_PER_DEGREE } from '@/lib/domain/geo';

import type { VehicleReport } from '../../feeds/live/message';
import { areTwins, type RunName, startOf } from '../../model/live';
import { NONE, type Schedule } from '../../model/schedule';
import { hasArrived, isSettingOff, type Placing, placingsOf } from './placing';

// A vehicle's fixes are matched to places on runs by a hidden Markov model, followed forwards as in Viterbi's algorithm.
// A cost is the negative logarithm of a likelihood, so a difference of 3 is odds of 20 to 1.

/** Each of these costs 1. */
const UNIT = { lateSec: 300, earlySec: 60, backwardsM: 25, gainedSec: 30 };
const COST = { facingAway: 5, atAnotherStop: 5, startingAfresh: 8 };
/** By how much the best place must beat another on the same run, and one on another run. */
const MARGIN = { place: 3, run: 7 };
/** A fix that costs this much at its best place is not of a bus working that run. */
const MISFIT = 3;
/** The most that a run may cost at first sight when the feed has not named it: 25 minutes late, or 5 early. */
const UNNAMED_LIMIT = 5;

/** Two delays that differ by no more than this are the same answer. */
export const SAME_DELAY_SEC = 90;
/** What the error of two fixes, and a timetable's rounding to minutes, can explain. */
const SLACK = { metres: 75, seconds: 90 };
/** A bus that seems earlier than this is signed on to a trip that it is not yet working. */
const MAX_EARLY = { seconds: 7 * 60, ofDriving: 0.15 };
const MAX_WAITING_SEC = 60 * 60;

interface Hypothesis extends Placing {
  cost: number;
  /** Of this fix alone. */
  misfit: number;
  /** The furthest that it has been, less any way back that it has already paid for. */
  furthestM: number;
}

/** What the fixes of one vehicle have shown so far. */
export interface Track {
  report: VehicleReport;
  hypotheses: Hypothesis[];
  /** The latest fix that was surely on a run, and the latest whose place on that run was sure too. */
  seen: (RunName & { report: VehicleReport }) | null;
  timed: { place: Placing; recordedAt: number } | null;
}

function isSameRun(a: RunName, b: RunName): boolean {
  return a.trip === b.trip && a.day === b.day;
}

function priorCost({ delaySec }: Placing): number {
  return delaySec >= 0 ? delaySec / UNIT.lateSec : -delaySec / UNIT.earlySec;
}

function facingCost(place: Placing, { bearing }: VehicleReport): number {
  if (bearing === null || isSettingOff(place)) return 0;
  return Math.cos((bearing - place.heading) * RADIANS_PER_DEGREE) < -0.5 ? COST.facingAway : 0;
}

/** A feed's current stop often lags by one or two. */
function stopCost({ trips, calls }: Schedule, { trip, position }: Placing, { stop }: VehicleReport): number {
  const called = calls.stop.subarray(trips.firstCall[trip], trips.firstCall[trip] + trips.callCount[trip]);
  const isElsewhere =
    stop !== NONE && called.includes(stop) && !called.subarray(Math.max(0, position - 1), position + 3).includes(stop);
  return isElsewhere ? COST.atAnotherStop : 0;
}

/** A bus may stand still, or go at twice its timetable's speed. It does not go backwards. */
function moveCost(from: Hypothesis, to: Placing, elapsedSec: number): number {
  const backwardsM = Math.max(0, from.furthestM - to.alongM - SLACK.metres);
  const gainedSec = Math.max(0, to.drivenSec - from.drivenSec - 2 * elapsedSec - SLACK.seconds);
  return backwardsM / UNIT.backwardsM + gainedSec / UNIT.gainedSec;
}

function hypothesesOf(schedule: Schedule, report: VehicleReport, before: Track | undefined): Hypothesis[] {
  const { recordedAt, runs } = report;
  const earlier = before?.hypotheses.filter((each) => runs.some((run) => isSameRun(run, each))) ?? [];
  const elapsedSec = recordedAt - (before?.report.recordedAt ?? recordedAt);
  const afresh = earlier.length > 0 ? COST.startingAfresh : 0;

  return placingsOf(schedule, runs, report, recordedAt).flatMap((place) => {
    const isTooEarly = -place.delaySec > MAX_EARLY.seconds + MAX_EARLY.ofDriving * place.drivenSec;
    if (isTooEarly || startOf(schedule, place) - recordedAt > MAX_WAITING_SEC) return [];
    const reachedM = isSettingOff(place) ? 0 : place.alongM;
    const isImplausible = !report.isNamed && priorCost(place) > UNNAMED_LIMIT;
    let best = { cost: afresh + priorCost(place), misfit: isImplausible ? Infinity : afresh, furthestM: reachedM };
    for (const from of earlier) {
      const move = isSameRun(from, place) ? moveCost(from, place, elapsedSec) : Infinity;
      if (from.cost + move >= best.cost) continue;
      const misfit = from.misfit === Infinity && isImplausible ? Infinity : move;
      const furthestM = Math.min(Math.max(from.furthestM, reachedM), reachedM + SLACK.metres);
      best = { cost: from.cost + move, misfit, furthestM };
    }
    const facing = facingCost(place, report);
    const cost = best.cost + facing + stopCost(schedule, place, report) + Math.max(0, place.scatters ** 2 / 2 - 2);
    return [{ ...place, ...best, cost, misfit: best.misfit + (place.standing === NONE ? facing : 0) }];
  });
}

/** The track with one more fix. A fix that leaves any doubt adds no delay, and the last sure one stands until it lapses. */
export function followed(schedule: Schedule, before: Track | undefined, report: VehicleReport): Track {
  const hypotheses = hypothesesOf(schedule, report, before).sort((a, b) => a.cost - b.cost);
  const [best] = hypotheses;
  const isCurrent = (run: RunName): boolean => report.runs.some((each) => isSameRun(each, run));
  const track: Track = {
    report,
    hypotheses: hypotheses.map((each) => ({ ...each, cost: each.cost - best.cost })),
    seen: before?.seen && isCurrent(before.seen) ? before.seen : null,
    timed: before?.timed && isCurrent(before.timed.place) ? before.timed : null,
  };
  if (!best) return track;

  const rivals = (margin: number): Hypothesis[] => track.hypotheses.filter(({ cost }) => cost < margin);
  // That a bus stands at a terminus doesn't show which trip it will work next, if any.
  const fits = best.misfit < MISFIT && (report.isNamed || !isSettingOff(best));
  if (rivals(MARGIN.run).some((rival) => !areTwins(schedule, rival, best)) || !(fits || report.isNamed)) return track;
  if (track.timed && !areTwins(schedule, track.timed.place, best)) track.timed = null;
  const { recordedAt, delaySec } = report;
  const isSure =
    fits && rivals(MARGIN.place).every((rival) => Math.abs(rival.delaySec - best.delaySec) <= SAME_DELAY_SEC);
  // A bus that stands at its terminus grows no later. Unless it was seen to come in, nobody knows when it did.
  if (hasArrived(schedule, best) && (!track.timed || hasArrived(schedule, track.timed.place))) return track;
  track.seen = { trip: best.trip, day: best.day, report };
  if (isSure) track.timed = { place: { ...best, delaySec: delaySec ?? best.delaySec }, recordedAt };
  return track;
}
