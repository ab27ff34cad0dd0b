/** Stands for a delay that nobody has reported, which is not "on time". */
export const NO_DATA = -0x8000_0000;

/** What is known of one trip on one service day. The arrays hold an entry for each of its calls. */
export interface LiveRun {
  trip: number;
  day: number;
  cancelled: boolean;
  arriveDelaySec: Int32Array;
  departDelaySec: Int32Array;
  skipped: Uint8Array;
}

/** Plain data, keyed by `runKey`. It is replaced and never changed, so work done on it is kept by its identity. */
export type LiveRuns = ReadonlyMap<number, LiveRun>;

export const NO_LIVE_RUNS: LiveRuns = new Map();

export function runKey(trip: number, day: number): number {
  return day * 2 ** 31 + trip;
}

export function knownDelay(delaySec: number | undefined): number | null {
  return delaySec === undefined || delaySec === NO_DATA ? null : delaySec;
}
