import { membersOf } from '../../../model/groups';
import { NONE } from '../../../model/schedule';
import { MinHeap } from '../../min-heap';
import { NO_TICKETS, type Payer, type TicketRange, UNKNOWN_PENCE, type WithTickets } from '../pricing';
import { NO_WEIGHTS } from '../request';
import type { Timetable } from '../timetable/timetable';
import { NEVER } from '../timetable/timing';
import type { InTime, Problem } from './problem';
import { TicketGraph } from './ticket-graph';

export const BY_PRICE = { ...NO_WEIGHTS, penny: 1, unknownFarePence: UNKNOWN_PENCE };

/** One payer's bounds, in pence, with no ticket in hand. */
interface Bounds {
  payer: Payer;
  /** By transfer node: for someone just set down, and for someone ready to board. */
  arrived: Int32Array;
  ready: Int32Array;
  /** By end: for someone set down at the best of its nodes. */
  onward: Int32Array;
  /** By fare state. */
  withTickets: Map<number, WithTickets>;
}

/**
 * The least that the rest of a journey can cost. It is Dijkstra's search backwards from the exits, with no timetable,
 * in which a ticket goes from any stop where it is good to any other. Payers choose their own tickets, so each has one.
 */
export class PriceBounds {
  private graph!: TicketGraph;
  private bounds: Bounds[] = [];
  private readonly graphs = new WeakMap<readonly TicketRange[], TicketGraph>();
  private readonly queue = new MinHeap();

  constructor(private readonly timetable: Timetable) {}

  /** A bound of `maxPence` or more says only that. */
  measure(problem: Problem, maxPence: number, inTime?: InTime): void {
    const { ranges, payers } = problem.pricing;
    this.graph = this.graphs.get(ranges) ?? new TicketGraph(this.timetable, ranges);
    this.graphs.set(ranges, this.graph);
    const isUsable = new Uint8Array(ranges.length);
    for (const pattern of problem.patterns)
      for (const range of this.graph.rangesByPattern[pattern]) isUsable[range] = 1;
    this.bounds = payers.map((payer) => this.search(problem, isUsable, payer, maxPence, inTime));
  }

  /** For someone at a stop with no ticket. */
  leastFrom(stop: number): number {
    const { first, member } = this.timetable.nodes.byStop;
    let pence = Infinity;
    for (let at = first[stop]; at < first[stop + 1]; at++)
      pence = Math.min(pence, this.least(false, member[at], NO_TICKETS));
    return pence;
  }

  /** At a transfer node, or at `NONE` for someone aboard. */
  least(hasArrived: boolean, node: number, fareState: number): number {
    let pence = 0;
    for (const bounds of this.bounds) {
      const afresh = node === NONE ? 0 : (hasArrived ? bounds.arrived : bounds.ready)[node];
      const held = fareState === NO_TICKETS ? null : this.withTickets(bounds, fareState);
      pence += held?.isOpen ? held.pence : Math.min(afresh, held?.pence ?? afresh);
    }
    return pence;
  }

  /** Whether a through ticket could go on from a transfer node. */
  goesThrough(node: number): boolean {
    return this.graph.goesThrough[node] === 1;
  }

  private withTickets({ payer, onward, withTickets }: Bounds, fareState: number): WithTickets {
    let least = withTickets.get(fareState);
    if (least !== undefined) return least;
    const { firstEnd } = this.graph;
    least = payer.leastWithTickets(fareState, (range) => onward.subarray(firstEnd[range], firstEnd[range + 1]));
    withTickets.set(fareState, least);
    return least;
  }

  private search(problem: Problem, isUsable: Uint8Array, payer: Payer, maxPence: number, inTime?: InTime): Bounds {
    const { graph, queue } = this;
    const { nodes } = this.timetable;
    const { firstEnd, rangeOfEnd, nodesByEnd, endsByNode, joins } = graph;
    const { first, toNode } = problem.changesBack;
    const [arrived, ready, onward, fromEnd] = [nodes.count, nodes.count, rangeOfEnd.length, rangeOfEnd.length].map(
      (count) => new Int32Array(count).fill(maxPence),
    );

    const setDown = (node: number, pence: number): void => {
      if (inTime?.lastArrival[node] === -NEVER && !joins[node]) return;
      arrived[node] = pence;
      for (let link = endsByNode.first[node]; link < endsByNode.first[node + 1]; link++) {
        const end = endsByNode.member[link];
        const range = rangeOfEnd[end];
        if (pence >= onward[end] || !isUsable[range]) continue;
        onward[end] = pence;
        const fares = payer.leastPenceTo(range, end - firstEnd[range]);
        for (let zone = 0, start = firstEnd[range]; zone < fares.length; zone++, start++) {
          if (pence + fares[zone] < fromEnd[start]) queue.push((fromEnd[start] = pence + fares[zone]), start);
        }
      }
    };

    // The queue holds ends, and the exits' stops with their bits flipped.
    queue.clear();
    for (const exits of problem.exits) {
      exits.forEachStop(BY_PRICE, maxPence, (stop, pence) => queue.push(Math.floor(pence * payer.share), ~stop));
    }
    while (queue.size > 0) {
      const pence = queue.leastKey;
      const end = queue.pop();
      if (end < 0) for (const node of membersOf(nodes.byStop, ~end)) if (pence < arrived[node]) setDown(node, pence);
      if (end < 0 || pence > fromEnd[end]) continue;
      for (let link = nodesByEnd.first[end]; link < nodesByEnd.first[end + 1]; link++) {
        const node = nodesByEnd.member[link];
        if (pence >= ready[node] || (inTime?.canBoard[node] === 0 && !joins[node])) continue;
        ready[node] = pence;
        joins[node]?.forEach((joined) => pence < arrived[joined] && setDown(joined, pence));
        for (let change = first[node]; change < first[node + 1]; change++) {
          if (pence < arrived[toNode[change]]) setDown(toNode[change], pence);
        }
      }
    }
    return { payer, arrived, ready, onward, withTickets: new Map() };
  }
}
