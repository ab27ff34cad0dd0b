import type { Groups } from '../../../model/groups';
import type { Schedule } from '../../../model/schedule';

/** A schedule arranged for searching. It is plain data, so it can be cached on disk and shared between threads. */
export interface Timetable {
  schedule: Schedule;
  nodes: TransferNodes;
  patterns: Patterns;
  workings: Workings;
  forward: Side;
  /** The same timetable with time running backwards, in which an arrive-by search is a depart-at search. */
  mirrored: Side;
}

/** Walks between stops, with an entry for each direction. Those from a stop are `first[stop]` up to `first[stop + 1]`. */
export interface Footpaths {
  first: Int32Array;
  toStop: Int32Array;
  seconds: Int32Array;
}

/** The time to change, on top of any walk, where the feed states none. */
export interface ChangeTimes {
  changeSec: number;
  ontoTrainSec: number;
}

/**
 * A stop is split into transfer nodes, so that the time to change depends on the two nodes alone: trains are apart from
 * other vehicles, and so is any route or trip that a transfer rule names there. Most stops have one.
 */
export interface TransferNodes {
  count: number;
  stop: Int32Array;
  /** The usual time to change onto a vehicle here. */
  changeSec: Int32Array;
  byStop: Groups;
}

/** The bits of `Patterns.kind`. Bikes are refused unless the feed says otherwise, and wheelchairs only if it says so. */
export const PatternKind = { bus: 1, rail: 2, refusesBikes: 4, refusesWheelchairs: 8 } as const;

/** Workings of one route that call at the same nodes under the same rules. */
export interface Patterns {
  count: number;
  /** A pattern's calls are `firstCall[p]` up to `firstCall[p + 1]`, on either side. */
  firstCall: Int32Array;
  ofCall: Int32Array;
  /** Its workings are `firstWorking[p]` up to `firstWorking[p + 1]`, in order of starting. */
  firstWorking: Int32Array;
  /** The one route that it follows, or `NONE` where passengers stay aboard from trip to trip. */
  route: Int32Array;
  kind: Uint8Array;
  /** Workings that start this far apart can't overtake. */
  spreadSec: Int32Array;
  longestSec: Int32Array;
}

/** A working is one trip, or several that a passenger can sit through, boarding in the first and leaving in the last. */
export interface Workings {
  /** Its parts are `firstTrip[w]` up to `firstTrip[w + 1]` of the next three columns. `partsOf` reads them. */
  firstTrip: Int32Array;
  trip: Int32Array;
  fromPosition: Int32Array;
  toPosition: Int32Array;
  byTrip: Groups;
  pattern: Int32Array;
  startSec: Int32Array;
  /** Where its times begin in a side's `arriveSec` and `departSec`. Like workings share them. */
  timing: Int32Array;
  /** The latest that any working ends, from the start of its service day. */
  lastEndSec: number;
}

/** The ways to change from a node are `first[node]` up to `first[node + 1]`, the quickest first. */
export interface Changes {
  first: Int32Array;
  toNode: Int32Array;
  /** From arrival until a departure can be caught. */
  seconds: Int32Array;
  walkSec: Int32Array;
}

/** All that depends on the direction of time. */
export interface Side {
  callNode: Int32Array;
  /** `CallRule` bits. */
  callRules: Uint8Array;
  /** No working reaches a call from the one before it in less. */
  leastHopSec: Int32Array;
  /** The calls at which one can board, by node. */
  boardings: Groups;
  changes: Changes;
  /** Every distinct `Timing`, end to end. */
  arriveSec: Int32Array;
  departSec: Int32Array;
}
