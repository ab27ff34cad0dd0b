import { NONE } from '../../../model/schedule';
import { MinHeap } from '../../min-heap';
import { BARRED, type Streets, UNREACHED } from './street-graph';

/** A search for a way round a junction gives up after this many others. Giving up only costs a needless shortcut. */
const WITNESS_JUNCTIONS = 40;
/** Shortcuts can bring the arcs to this many times the streets' own. */
const ROOM = 3;
/** Junctions that would add more arcs than this stay in the core, so the work is in step with the graph's size. */
const MOST_ARCS_ADDED = 8;
/** A pass that takes out less than this share of what is left moves on to harder junctions. */
const SLOW_PASS = 0.1;

/** One-way arcs, each in a list at both of its junctions. */
export class Arcs {
  count = 0;
  readonly from: Int32Array;
  readonly to: Int32Array;
  readonly cost: Int32Array;
  readonly lengthM: Float32Array;
  /** Leaving a junction, and then arriving at it: the first arc of its list, and the one after each. */
  private readonly first: [Int32Array, Int32Array];
  private readonly next: [Int32Array, Int32Array];

  constructor(junctionCount: number, capacity: number) {
    const column = (length = capacity): Int32Array => new Int32Array(length).fill(NONE);
    [this.from, this.to, this.cost] = [column(), column(), column()];
    this.lengthM = new Float32Array(capacity);
    this.first = [column(junctionCount), column(junctionCount)];
    this.next = [column(), column()];
  }

  /** Of two between the same junctions, only the quicker is kept. */
  add(from: number, to: number, cost: number, lengthM: number): void {
    let arc = this.first[0][from];
    while (arc !== NONE && this.to[arc] !== to) arc = this.next[0][arc];
    if (arc === NONE) {
      arc = this.count++;
      [this.from[arc], this.next[0][arc], this.first[0][from]] = [from, this.first[0][from], arc];
      [this.to[arc], this.next[1][arc], this.first[1][to]] = [to, this.first[1][to], arc];
    } else if (this.cost[arc] <= cost) return;
    this.cost[arc] = cost;
    this.lengthM[arc] = lengthM;
  }

  firstAt(junction: number, isArriving: 0 | 1): number {
    return this.first[isArriving][junction];
  }

  after(arc: number, isArriving: 0 | 1): number {
    return this.next[isArriving][arc];
  }

  /** Takes a junction's arcs out of its neighbours' lists, and leaves its own as they are. */
  detach(junction: number): void {
    for (const side of [0, 1] as const) {
      const [first, next] = [this.first[1 - side], this.next[1 - side]];
      for (let arc = this.first[side][junction]; arc !== NONE; arc = this.next[side][arc]) {
        const neighbour = side === 0 ? this.to[arc] : this.from[arc];
        let before = first[neighbour];
        if (before === arc) first[neighbour] = next[arc];
        else {
          while (next[before] !== arc) before = next[before];
          next[before] = next[arc];
        }
      }
    }
  }
}

class Contraction {
  readonly arcs: Arcs;
  readonly isCore: Uint8Array;
  private readonly cost: Int32Array;
  private readonly reached: number[] = [];
  private readonly queue = new MinHeap();

  constructor({ edges, cost }: Streets) {
    const { junctionCount, tail, lengthM } = edges;
    this.arcs = new Arcs(junctionCount, ROOM * cost.length);
    this.isCore = new Uint8Array(junctionCount).fill(1);
    this.cost = new Int32Array(junctionCount).fill(UNREACHED);
    cost.forEach((each, step) => {
      if (each !== BARRED && tail[step] !== tail[step ^ 1])
        this.arcs.add(tail[step], tail[step ^ 1], each, lengthM[step >> 1]);
    });
  }

  /** Takes out those of some junctions that add few enough arcs, but no two neighbours. It returns the rest. */
  pass(junctions: Int32Array, mostAdded: number): Int32Array {
    const { arcs, isCore } = this;
    const isSpared = new Uint8Array(isCore.length);
    for (const junction of junctions) {
      const shortcuts = isSpared[junction] ? null : this.shortcutsPast(junction, mostAdded);
      if (!shortcuts || arcs.count + shortcuts.length > arcs.cost.length) continue;
      isCore[junction] = 0;
      arcs.detach(junction);
      for (let arc = arcs.firstAt(junction, 0); arc !== NONE; arc = arcs.after(arc, 0)) isSpared[arcs.to[arc]] = 1;
      for (let arc = arcs.firstAt(junction, 1); arc !== NONE; arc = arcs.after(arc, 1)) isSpared[arcs.from[arc]] = 1;
      for (const [into, onward] of shortcuts) {
        const [cost, lengthM] = [arcs.cost[into] + arcs.cost[onward], arcs.lengthM[into] + arcs.lengthM[onward]];
        arcs.add(arcs.from[into], arcs.to[onward], cost, lengthM);
      }
    }
    return junctions.filter((junction) => isCore[junction]);
  }

  /** The pairs of arcs through a junction that have no way round as quick. Null if they are too many. */
  private shortcutsPast(junction: number, mostAdded: number): [into: number, onward: number][] | null {
    const { arcs, cost } = this;
    let [most, longest] = [mostAdded, 0];
    for (let arc = arcs.firstAt(junction, 1); arc !== NONE; arc = arcs.after(arc, 1)) most++;
    for (let arc = arcs.firstAt(junction, 0); arc !== NONE; arc = arcs.after(arc, 0)) {
      most++;
      longest = Math.max(longest, arcs.cost[arc]);
    }
    const shortcuts: [number, number][] = [];
    for (let into = arcs.firstAt(junction, 1); into !== NONE; into = arcs.after(into, 1)) {
      this.searchRound(junction, arcs.from[into], arcs.cost[into] + longest);
      for (let onward = arcs.firstAt(junction, 0); onward !== NONE; onward = arcs.after(onward, 0)) {
        if (cost[arcs.to[onward]] > arcs.cost[into] + arcs.cost[onward] && shortcuts.push([into, onward]) > most)
          return null;
      }
    }
    return shortcuts;
  }

  private searchRound(avoided: number, start: number, maxCost: number): void {
    const { arcs, cost, reached, queue } = this;
    while (reached.length > 0) cost[reached.pop() as number] = UNREACHED;
    queue.clear();
    cost[start] = 0;
    reached.push(start);
    queue.push(0, start);
    while (queue.size > 0 && reached.length < WITNESS_JUNCTIONS) {
      const soFar = queue.leastKey;
      const junction = queue.pop();
      if (soFar > cost[junction]) continue;
      for (let arc = arcs.firstAt(junction, 0); arc !== NONE; arc = arcs.after(arc, 0)) {
        const next = arcs.to[arc];
        const total = soFar + arcs.cost[arc];
        if (next === avoided || total > maxCost || total >= cost[next]) continue;
        if (cost[next] === UNREACHED) reached.push(next);
        cost[next] = total;
        queue.push(total, next);
      }
    }
  }
}

/**
 * Contracts the junctions that are cheap to do without (Geisberger and others, 2008), the easiest first. Each is left
 * with its arcs to and from those that outlasted it, and shortcuts keep the quickest ways among the rest.
 */
export function contract(streets: Streets): { arcs: Arcs; isCore: Uint8Array } {
  const contraction = new Contraction(streets);
  let left: Int32Array = Int32Array.from(contraction.isCore.keys());
  for (let mostAdded = -2; mostAdded <= MOST_ARCS_ADDED;) {
    const before = left.length;
    left = contraction.pass(left, mostAdded);
    if (before - left.length <= SLOW_PASS * before) mostAdded += 2;
  }
  return contraction;
}
