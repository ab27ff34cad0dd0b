import { NONE } from '../../../model/schedule';
import type { Standing, Standings } from './standings';

const FIRST_CAPACITY = 1 << 14;

/** In `next`: the label has been beaten, and taken from its bag. */
const BEATEN = -2;

/**
 * Every step of every journey in the making, in columns that outlive a search. Labels that compete lie in one bag,
 * a linked list whose head is in an array of the caller's.
 *
 * | Label   | `time`   | `place` | `parent`                    |
 * | ------- | -------- | ------- | --------------------------- |
 * | aboard  | the run  | call    | an arrival, or `~departure` |
 * | arrival | the time | call    | an aboard label             |
 * | ready   | the time | node   | an arrival                  |
 */
export class Labels {
  time = new Int32Array(FIRST_CAPACITY);
  place = new Int32Array(FIRST_CAPACITY);
  parent = new Int32Array(FIRST_CAPACITY);
  standing = new Int32Array(FIRST_CAPACITY);
  /** Of an aboard label: the last call that it reaches before a better one has covered the rest. */
  lastCall = new Int32Array(FIRST_CAPACITY);
  private next = new Int32Array(FIRST_CAPACITY);
  count = 0;

  isBeaten(label: number): boolean {
    return this.next[label] === BEATEN;
  }

  /** Whether a bag holds a label that is as good as being there at this time. */
  isCovered(standings: Standings, head: number, time: number, standing: Standing): boolean {
    for (let other = head; other !== NONE; other = this.next[other]) {
      if (this.time[other] <= time && standings.covers(standings.all[this.standing[other]], standing)) return true;
    }
    return false;
  }

  /** Adds a label for being somewhere at a time, unless one in the bag is as good. Those that it beats go. */
  offer(
    standings: Standings,
    heads: Int32Array,
    bag: number,
    time: number,
    standing: Standing,
    place: number,
    parent: number,
  ): void {
    const { next, time: times, standing: ids } = this;
    const { all } = standings;
    if (this.isCovered(standings, heads[bag], time, standing)) return;
    for (let other = heads[bag], before = NONE; other !== NONE;) {
      const after = next[other];
      if (time <= times[other] && standings.covers(standing, all[ids[other]])) this.remove(heads, bag, before, other);
      else before = other;
      other = after;
    }
    this.add(heads, bag, time, standing, place, parent);
  }

  /**
   * The same for being aboard, where each lane has a bag. Unless the fare is flat, it depends on where one boards,
   * so only labels that board at the same call compete.
   */
  offerAboard(
    standings: Standings,
    heads: Int32Array,
    lane: number,
    run: number,
    standing: Standing,
    call: number,
    lastCall: number,
    isFlat: boolean,
    parent: number,
  ): void {
    const { next, time: runs, place: calls, standing: ids } = this;
    const { all } = standings;
    for (let other = heads[lane]; other !== NONE; other = next[other]) {
      const competes = isFlat ? calls[other] < lastCall : calls[other] === call;
      if (!competes || runs[other] > run || !standings.covers(all[ids[other]], standing)) continue;
      if (calls[other] <= call) return;
      lastCall = calls[other];
    }
    for (let other = heads[lane], before = NONE; other !== NONE;) {
      const after = next[other];
      const competes = isFlat ? call <= calls[other] : call === calls[other];
      if (competes && run <= runs[other] && standings.covers(standing, all[ids[other]])) {
        // What it had still to ride is now this label's to ride.
        lastCall = Math.max(lastCall, this.lastCall[other]);
        this.remove(heads, lane, before, other);
      } else before = other;
      other = after;
    }
    const label = this.add(heads, lane, run, standing, call, parent);
    this.lastCall[label] = lastCall;
  }

  markRidden(label: number): void {
    this.lastCall[label] = NONE;
  }

  private remove(heads: Int32Array, bag: number, before: number, label: number): void {
    if (before === NONE) heads[bag] = this.next[label];
    else this.next[before] = this.next[label];
    this.next[label] = BEATEN;
  }

  private add(heads: Int32Array, bag: number, time: number, standing: Standing, place: number, parent: number): number {
    if (this.count === this.time.length) this.grow();
    const label = this.count++;
    this.time[label] = time;
    this.place[label] = place;
    this.parent[label] = parent;
    this.standing[label] = standing.id;
    this.next[label] = heads[bag];
    heads[bag] = label;
    return label;
  }

  private grow(): void {
    for (const column of ['time', 'place', 'parent', 'standing', 'lastCall', 'next'] as const) {
      const larger = new Int32Array(this.count * 2);
      larger.set(this[column]);
      this[column] = larger;
    }
  }
}
