import { groupIndexes, type Groups, offsetsOf } from '../../../model/groups';
import { NONE } from '../../../model/schedule';
import type { TicketRange } from '../pricing';
import type { Timetable } from '../timetable/timetable';
import { partsOf } from '../timetable/workings';

/** Where each range of tickets is good. An end is one zone of one range, and a link joins an end to a transfer node. */
export class TicketGraph {
  /** A range's ends are `firstEnd[r]` up to `firstEnd[r + 1]`, by zone. */
  readonly firstEnd: Int32Array;
  readonly rangeOfEnd: Int32Array;
  readonly nodesByEnd: Groups;
  readonly endsByNode: Groups;
  readonly rangesByPattern: number[][];
  /** By node: 1 where a through ticket may go on. */
  readonly goesThrough: Uint8Array;
  /** By node, where a vehicle becomes another trip: its nodes on both trips. One ticket can follow another there. */
  readonly joins: (Set<number> | undefined)[];

  constructor({ schedule, patterns, workings, nodes, forward }: Timetable, ranges: readonly TicketRange[]) {
    this.firstEnd = offsetsOf(ranges.map(({ zoneCount }) => zoneCount));
    this.rangeOfEnd = new Int32Array(this.firstEnd[ranges.length]);
    const rangesByRoute = schedule.routes.map((): number[] => []);
    ranges.forEach(({ routes }, range) => {
      this.rangeOfEnd.fill(range, this.firstEnd[range], this.firstEnd[range + 1]);
      for (const route of routes) rangesByRoute[route].push(range);
    });

    this.joins = Array.from(nodes.stop, () => undefined);
    const nodesByRange = ranges.map(() => new Set<number>());
    this.rangesByPattern = Array.from(patterns.kind, (_, pattern) => {
      const [first, end] = [pattern, pattern + 1].map((each) => workings.firstTrip[patterns.firstWorking[each]]);
      const routes = new Set(workings.trip.subarray(first, end).map((trip) => schedule.trips.route[trip]));
      const own = [...new Set([...routes].flatMap((route) => rangesByRoute[route]))];
      for (let call = patterns.firstCall[pattern]; call < patterns.firstCall[pattern + 1]; call++) {
        for (const range of own) nodesByRange[range].add(forward.callNode[call]);
      }
      let call = patterns.firstCall[pattern];
      for (const part of partsOf(workings, patterns.firstWorking[pattern]).slice(0, -1)) {
        call += part.toPosition - part.fromPosition + 1;
        const both = [...forward.callNode.subarray(call - 1, call + 1)];
        for (const node of both) this.joins[node] = new Set([...(this.joins[node] ?? []), ...both]);
      }
      return own;
    });

    const links = { end: [] as number[], node: [] as number[] };
    this.goesThrough = new Uint8Array(nodes.count);
    ranges.forEach(({ zoneOf, isThrough }, range) => {
      for (const node of nodesByRange[range]) {
        if (isThrough) this.goesThrough[node] = 1;
        const zone = zoneOf(nodes.stop[node]);
        if (zone === NONE) continue;
        links.end.push(this.firstEnd[range] + zone);
        links.node.push(node);
      }
    });
    const grouped = (by: number[], count: number, members: number[]): Groups => {
      const { first, member } = groupIndexes(by, count);
      return { first, member: member.map((link) => members[link]) };
    };
    this.nodesByEnd = grouped(links.end, this.rangeOfEnd.length, links.node);
    this.endsByNode = grouped(links.node, nodes.count, links.end);
  }
}
