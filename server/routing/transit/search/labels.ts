import { NONE } from '../../../model/schedule';

/** Where a label stands in a journey. A label that is `beaten` has been displaced from its Pareto set. */
export const Stage = { atEntry: 0, aboard: 1, arrived: 2, ready: 3, beaten: 4 } as const;

/** By how much the cost of one in fare state `a` must undercut that of one in state `b`, to be sure to end no worse. */
type Handicap = (a: number, b: number) => number;

/**
 * Part-made journeys, in columns, each in a Pareto set of those at the same place: a list that starts in one of the
 * caller's arrays. A label's cost at a time is `base + weights.second * time`, so waiting leaves `base` alone.
 */
export class Labels {
  count = 0;
  handicap: Handicap = () => 0;
  stage = new Uint8Array(1024);
  vehicles = new Uint8Array(1024);
  /** On arriving: 1 if a through ticket must go on. */
  isOpen = new Uint8Array(1024);
  /** The call at which it boarded or alighted, or else its transfer node. */
  place = new Int32Array(1024);
  /** Aboard, it is the run: runs of one lane are numbered in order of time. */
  time = new Int32Array(1024);
  base = new Float64Array(1024);
  fareState = new Int32Array(1024);
  /** The label before. At an entry, it is the index of the path. */
  parent = new Int32Array(1024);
  /** Aboard: the last call that is worth riding to. */
  lastCall = new Int32Array(1024);
  private next = new Int32Array(1024);

  add(
    stage: number,
    place: number,
    time: number,
    base: number,
    fareState: number,
    parent: number,
    vehicles: number,
  ): number {
    if (this.count === this.stage.length) this.grow();
    const label = this.count++;
    this.stage[label] = stage;
    this.place[label] = place;
    this.time[label] = time;
    this.base[label] = base;
    this.fareState[label] = fareState;
    this.parent[label] = parent;
    this.vehicles[label] = vehicles;
    return label;
  }

  /** Whether a label of the set that starts at `first` is there as early, and will end no worse. */
  isCovered(first: number, time: number, base: number, fareState: number): boolean {
    for (let other = first; other !== NONE; other = this.next[other]) {
      if (this.covers(other, time, base, fareState)) return true;
    }
    return false;
  }

  /** Puts a label in the set at a transfer node, in place of those that it covers. */
  join(sets: Int32Array, node: number, label: number): void {
    const { stage, time, base, fareState, next } = this;
    let last = label;
    for (let other = sets[node]; other !== NONE; other = next[other]) {
      // One at an entry can still set off later, so it is never displaced.
      const isBeaten = stage[other] !== Stage.atEntry && this.covers(label, time[other], base[other], fareState[other]);
      if (isBeaten) stage[other] = Stage.beaten;
      else last = next[last] = other;
    }
    next[last] = NONE;
    sets[node] = label;
  }

  /**
   * How far a run is worth riding: up to the call at which a label that covers it boards the same lane, as in Witt's
   * Trip-Based routing (2015). From there on, that label does all that this one would.
   */
  worthRidingTo(first: number, lastCall: number, run: number, base: number, fareState: number): number {
    for (let other = first; other !== NONE; other = this.next[other]) {
      if (this.place[other] < lastCall && this.covers(other, run, base, fareState)) lastCall = this.place[other];
    }
    return lastCall;
  }

  /** Puts a label in the set of a lane, and cuts short the rides of those that it covers. */
  joinLane(sets: Int32Array, lane: number, label: number): void {
    const { time, base, fareState, lastCall, place, next } = this;
    for (let other = sets[lane]; other !== NONE; other = next[other]) {
      const ridesAsFar = place[label] < lastCall[other] && lastCall[other] <= lastCall[label];
      if (ridesAsFar && this.covers(label, time[other], base[other], fareState[other])) {
        lastCall[other] = place[label];
      }
    }
    next[label] = sets[lane];
    sets[lane] = label;
  }

  private covers(label: number, time: number, base: number, fareState: number): boolean {
    if (this.time[label] > time || this.base[label] > base) return false;
    const own = this.fareState[label];
    return own === fareState || this.base[label] + this.handicap(own, fareState) <= base;
  }

  private grow(): void {
    const doubled = <Column extends Uint8Array | Int32Array | Float64Array>(column: Column): Column => {
      const longer = new (column.constructor as new (length: number) => Column)(2 * column.length);
      longer.set(column);
      return longer;
    };
    this.stage = doubled(this.stage);
    this.vehicles = doubled(this.vehicles);
    this.isOpen = doubled(this.isOpen);
    this.place = doubled(this.place);
    this.time = doubled(this.time);
    this.base = doubled(this.base);
    this.fareState = doubled(this.fareState);
    this.parent = doubled(this.parent);
    this.lastCall = doubled(this.lastCall);
    this.next = doubled(this.next);
  }
}
