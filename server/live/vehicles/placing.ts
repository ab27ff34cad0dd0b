import { haversineM, type LatLon } from '@/lib/domain/geo';

import { blankRun, type ReportedRun, type RunName, startOf } from '../../model/live';
import { NONE, type Schedule } from '../../model/schedule';
import { type Pass, passesBy } from './passes';

/** A bus this near to a stop may be standing at it. At a terminus it may be on a stand further off. */
const AT_STOP_M = 75;
const AT_TERMINUS_M = 200;

/** A driver who is early waits for time, and so takes about this much longer than the timetable. */
const EASING_SHARE = 0.25;

/** A vehicle at one place on one run, at one instant. */
export interface Placing extends RunName, Pass {
  /** From the run's first stop, in metres and in timetabled seconds of driving. */
  alongM: number;
  drivenSec: number;
  /** The call that it may be standing at, or `NONE`. */
  standing: number;
  delaySec: number;
}

function placing(schedule: Schedule, run: RunName, pass: Pass, instant: number): Placing {
  const { trips, calls } = schedule;
  const first = trips.firstCall[run.trip];
  const call = first + pass.position;
  const hopM = calls.distanceM[call + 1] - calls.distanceM[call];
  const alongM = calls.distanceM[call] + pass.share * hopM;
  const nearest = pass.position + Math.round(pass.share);
  const isAtStop = Math.min(pass.share, 1 - pass.share) * hopM <= AT_STOP_M;
  const elapsedSec = instant - startOf(schedule, run);
  const standing = alongM <= AT_TERMINUS_M && elapsedSec <= 0 ? 0 : isAtStop ? nearest : NONE;

  const dueSec = calls.departSec[call] + pass.share * (calls.arriveSec[call + 1] - calls.departSec[call]);
  let drivenSec = dueSec;
  for (let passed = first; passed <= call; passed++) drivenSec -= calls.departSec[passed] - calls.arriveSec[passed];
  // Through a timetabled wait, a bus at the stop is on time.
  const from =
    standing === 0 ? -Infinity : Math.min(dueSec, standing === NONE ? dueSec : calls.arriveSec[first + standing]);
  const until = Math.max(dueSec, standing === NONE ? dueSec : calls.departSec[first + standing]);
  const delaySec = Math.round(elapsedSec - Math.min(Math.max(elapsedSec, from), until));
  return { ...run, ...pass, alongM, drivenSec, standing, delaySec };
}

/** Every place on some runs at which a vehicle seen at a point could be. */
export function placingsOf(schedule: Schedule, runs: readonly RunName[], point: LatLon, instant: number): Placing[] {
  const { trips, calls, stops } = schedule;
  const known = new Map<number, Pass[]>();
  const passesOf = (trip: number): Pass[] => {
    const origin = calls.stop[trips.firstCall[trip]];
    const offM = haversineM(point.lat, point.lon, stops.lat[origin], stops.lon[origin]);
    const passes = passesBy(schedule, trip, point);
    const isNearStart = ({ position }: Pass): boolean =>
      calls.distanceM[trips.firstCall[trip] + position] <= AT_TERMINUS_M;
    const isOnStand = offM <= AT_TERMINUS_M && !passes.some(isNearStart);
    return isOnStand ? [{ position: 0, share: 0, scatters: 0, heading: 0 }, ...passes] : passes;
  };
  return runs.flatMap((run) => {
    const passes = known.get(trips.firstCall[run.trip]) ?? passesOf(run.trip);
    known.set(trips.firstCall[run.trip], passes);
    return passes.map((pass) => placing(schedule, run, pass, instant));
  });
}

/** Whether it has not yet left the neighbourhood of its first stop, where buses shunt about. */
export function isSettingOff({ alongM }: Placing): boolean {
  return alongM <= AT_TERMINUS_M;
}

export function hasArrived({ trips, calls }: Schedule, { trip, alongM }: Placing): boolean {
  return calls.distanceM[trips.firstCall[trip] + trips.callCount[trip] - 1] - alongM <= AT_TERMINUS_M;
}

/** Lateness holds at the calls ahead, less any timetabled wait. Earliness holds at the next, and then wears off. */
export function predictedRun(schedule: Schedule, place: Placing, recordedAt: number): ReportedRun {
  const { trips, calls } = schedule;
  const run = blankRun(schedule, place, recordedAt);
  const first = trips.firstCall[place.trip];
  const elapsedSec = recordedAt - startOf(schedule, place);
  const next = place.standing === NONE ? place.position + 1 : place.standing;
  let { delaySec } = place;
  for (let position = 0; position < run.skipped.length; position++) {
    // A call that it has passed has no data, unless the timetable would still offer it.
    if (position < next && calls.departSec[first + position] < elapsedSec) continue;
    const waitSec = position < next ? 0 : calls.departSec[first + position] - calls.arriveSec[first + position];
    if (position > next && delaySec < 0) {
      const hopSec = calls.arriveSec[first + position] - calls.departSec[first + position - 1];
      delaySec = Math.min(0, delaySec + Math.round(hopSec * EASING_SHARE));
    }
    run.arriveDelaySec[position] = delaySec;
    if (waitSec > 0) delaySec = Math.max(0, position === place.standing ? delaySec : delaySec - waitSec);
    run.departDelaySec[position] = delaySec;
  }
  return run;
}
