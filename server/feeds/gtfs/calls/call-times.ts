import { CallRule } from '../../../model/schedule';
import { DAY_SEC } from '../../../model/service-day';
import { Call } from '../feed';

export const BLANK = -1;

/** Rounding and hand-editing put a time this far back. Any further, and there is no telling which one is wrong. */
const MAX_SLIP_SEC = 300;

type Settled = { startSec: number; mended: string[] } | { fault: string };

/** Makes a trip's times complete, ascending and relative to its first departure, in place. */
export function settleTimes(calls: Int32Array): Settled {
  // Nobody arrives at the first stop or leaves the last, and feeds put anything there.
  const last = calls.length - Call.size;
  if (calls[Call.departSec] !== BLANK) calls[Call.arriveSec] = calls[Call.departSec];
  if (calls[last + Call.arriveSec] !== BLANK) calls[last + Call.departSec] = calls[last + Call.arriveSec];

  const mended = isAscending(calls) ? [] : mendTimes(calls);
  if ('fault' in mended) return mended;
  const startSec = calls[Call.departSec];
  for (let at = 0; at <= last; at += Call.size) {
    calls[at + Call.arriveSec] -= startSec;
    calls[at + Call.departSec] -= startSec;
  }
  return { startSec, mended };
}

function isAscending(calls: Int32Array): boolean {
  for (let at = 0, latest = 0; at < calls.length; at += Call.size) {
    if (calls[at + Call.arriveSec] < latest || calls[at + Call.departSec] < calls[at + Call.arriveSec]) return false;
    latest = calls[at + Call.departSec];
  }
  return true;
}

function mendTimes(calls: Int32Array): string[] | { fault: string } {
  const last = calls.length - Call.size;
  let hasBlanks = false;
  let wrapped = false;
  let slipped = false;
  let latest = 0;

  for (let at = 0; at <= last; at += Call.size) {
    if (calls[at + Call.departSec] === BLANK) calls[at + Call.departSec] = calls[at + Call.arriveSec];
    if (calls[at + Call.arriveSec] === BLANK) calls[at + Call.arriveSec] = calls[at + Call.departSec];
    if (calls[at + Call.arriveSec] === BLANK) {
      if (at === 0 || at === last) return { fault: 'trips with no time at their first or last stop' };
      hasBlanks = true;
      continue;
    }
    for (let field = at + Call.arriveSec; field <= at + Call.departSec; field++) {
      let time = calls[field];
      if (latest - time > DAY_SEC / 2) {
        wrapped = true;
        time += DAY_SEC;
      }
      if (latest - time > MAX_SLIP_SEC) return { fault: 'trips whose times go backwards' };
      if (time < latest) slipped = true;
      else latest = time;
      calls[field] = latest;
    }
  }

  if (hasBlanks) spreadBlanks(calls);
  const mended: string[] = [];
  if (hasBlanks) mended.push('trips with blank times, by spreading them evenly');
  if (wrapped) mended.push('trips whose times start again at midnight, by counting on past 24:00');
  if (slipped) mended.push('trips with a time just before the one above it, by holding it back');
  return mended;
}

/** Evenly by stop count, rounded down. */
function spreadBlanks(calls: Int32Array): void {
  let before = 0;
  for (let after = Call.size; after < calls.length; after += Call.size) {
    if (calls[after + Call.arriveSec] === BLANK) continue;
    const fromSec = calls[before + Call.departSec];
    const takesSec = calls[after + Call.arriveSec] - fromSec;
    for (let at = before + Call.size; at < after; at += Call.size) {
      const time = fromSec + Math.floor((takesSec * (at - before)) / (after - before));
      calls[at + Call.arriveSec] = time;
      calls[at + Call.departSec] = time;
      calls[at + Call.rules] |= CallRule.approximate;
    }
    before = after;
  }
}
