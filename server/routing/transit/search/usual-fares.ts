import { CallRule, NONE } from '../../../model/schedule';
import { NO_TICKETS, type Pricing } from '../pricing';
import type { Runs } from '../runs/runs';
import { fareAfter, stretchOf } from '../stretches';

/** What a ride on a pattern costs someone with no ticket in hand: from end to end, and for its shortest hop. */
interface UsualFare {
  shortestPence: number;
  wholePence: number;
  /** From end to end, at the least. */
  wholeSec: number;
}

export const NO_FARE: UsualFare = { shortestPence: 0, wholePence: 0, wholeSec: 0 };

const known = new WeakMap<Pricing, (UsualFare | undefined)[]>();

function findUsualFare(runs: Runs, pricing: Pricing, pattern: number): UsualFare {
  const { firstCall } = runs.timetable.patterns;
  const { leastHopSec, callRules } = runs.side;
  const [shortest, whole] = [0, 1].map(() => ({ from: NONE, to: NONE, seconds: Infinity }));
  let [boardAt, sinceBoardingSec, wholeSec] = [NONE, 0, 0];
  for (let call = firstCall[pattern]; call < firstCall[pattern + 1]; call++) {
    if (boardAt !== NONE) {
      sinceBoardingSec += leastHopSec[call];
      wholeSec += leastHopSec[call];
    }
    if (boardAt !== NONE && !(callRules[call] & CallRule.noDropOff)) {
      if (sinceBoardingSec < shortest.seconds)
        Object.assign(shortest, { from: boardAt, to: call, seconds: sinceBoardingSec });
      Object.assign(whole, { to: call, seconds: wholeSec });
    }
    if (callRules[call] & CallRule.noPickup) continue;
    [boardAt, sinceBoardingSec] = [call, 0];
    if (whole.from === NONE) whole.from = call;
  }
  if (whole.to === NONE) return NO_FARE;

  const lane = runs.firstLane[pattern];
  const run = (runs.firstRun[lane] + runs.firstRun[lane + 1]) >> 1;
  const [shortestPence, wholePence] = [shortest, whole].map(
    ({ from, to }) => fareAfter(runs, pricing, NO_TICKETS, stretchOf(runs, run, from, to)).pence,
  );
  return { shortestPence, wholePence, wholeSec: whole.seconds };
}

/** By pattern. Each is worked out once for a party, on one of its runs. */
export function usualFares(runs: Runs, pricing: Pricing): (pattern: number) => UsualFare {
  const fares = known.get(pricing) ?? [];
  known.set(pricing, fares);
  return (pattern) => (fares[pattern] ??= findUsualFare(runs, pricing, pattern));
}
