import { NONE } from '../../model/schedule';
import type { Payer, WithTickets } from '../../routing/transit/pricing';
import type { FareNetwork } from '../rides/fare-ride';
import { mayCover, seasonPlaces } from '../rides/held-tickets';
import type { FareState } from '../tickets/fare-state';
import type { FareLeg } from '../tickets/leg';
import type { Riders } from '../tickets/riders';
import type { FareTable } from './fare-table';
import type { PriceFloors } from './price-floors';
import { type TableRange, ticketRangesOf } from './ticket-ranges';

type Onward = (range: number) => ArrayLike<number>;

/** The least that those of a party who pay alike can pay, whatever the hour or the route. */
export class RiderPayer implements Payer {
  readonly share: number;
  private readonly count: number;
  private readonly ranges: ReturnType<typeof ticketRangesOf>;
  private readonly seasonPlaces: ReadonlySet<number>;
  /** To each zone and from it, in turn. A class's routes share a table. */
  private readonly known = new Map<FareTable, (Float64Array | undefined)[]>();

  constructor(
    private readonly network: FareNetwork,
    private readonly riders: Riders,
    partySize: number,
    private readonly floors: PriceFloors,
    private readonly stateIn: (state: number) => FareState,
  ) {
    this.count = riders.places.length;
    this.share = this.count / partySize;
    this.ranges = ticketRangesOf(network);
    this.seasonPlaces = seasonPlaces(network, riders.tickets);
  }

  leastPenceTo(range: number, zone: number): Float64Array {
    return this.leastBetween(range, zone, false);
  }

  leastWithTickets(state: number, onward: Onward): WithTickets {
    const { count, ranges } = this;
    const own = this.stateIn(state);
    let pence = own.open ? this.leastToEnd(own.open, onward) : Infinity;
    for (const { group } of own.held) {
      pence = Math.min(pence, count * this.floors.ofState(own) + onward(ranges.ofGroup.get(group) ?? NONE)[0]);
    }
    return { pence, isOpen: own.open !== null };
  }

  /** A through ticket, to wherever it may reasonably go from here, and the rest from there. */
  private leastToEnd(leg: FareLeg, onward: Onward): number {
    const { ranges, floors } = this;
    let least = Infinity;
    for (const range of new Set(leg.tariffs.map((tariff) => ranges.ofTariff.get(tariff) ?? NONE))) {
      const { table } = ranges.all[range];
      const [fares, rest] = [this.leastBetween(range, table.zoneOf(leg.from.place), true), onward(range)];
      const isReasonable = (zone: number): boolean =>
        table.places.length === 0 ||
        leg.tariffs.some((each) => floors.book.isReasonable(each, leg.from.place, leg.changes, table.places[zone]));
      for (let zone = 0; zone < fares.length; zone++) {
        if (fares[zone] + rest[zone] < least && isReasonable(zone)) least = fares[zone] + rest[zone];
      }
    }
    return least;
  }

  /** `isOnward` is for tickets that the search meets this zone of first. */
  private leastBetween(range: number, zone: number, isOnward: boolean): Float64Array {
    const own = this.ranges.all[range];
    let byZone = this.known.get(own.table);
    if (!byZone) this.known.set(own.table, (byZone = []));
    return (byZone[2 * zone + Number(isOnward)] ??= this.findLeast(own, zone, isOnward));
  }

  private findLeast(range: TableRange, zone: number, isOnward: boolean): Float64Array {
    const { table, routeClass, mayBeWaived } = range;
    const { network, riders, count } = this;
    const { book } = this.floors;
    const own = network.fares.routeClasses[routeClass];
    const isShown =
      (book.rider.busPass && own.takesBusPass) ||
      (own.takesRailcards && book.rider.buysFor.length === 0) ||
      riders.tickets.some((held) => held.kind === 'operator' && mayCover(network, held, own));
    if (isShown || mayBeWaived) return new Float64Array(table.zoneCount);
    const penceOf = (row: number): number => count * book.leastPence(row, own.takesRailcards);
    const leastAt = (end: number): Float64Array => table.leastBetween(end, isOnward !== book.isMirrored, penceOf);
    return this.takesSeason(range) ? withSeason(table, zone, this.seasonPlaces, leastAt) : leastAt(zone);
  }

  /** A route whose tickets are all in other ranges is left to those. */
  private takesSeason({ table, routes }: TableRange): boolean {
    const { network, riders } = this;
    const { routeClasses, classOfRoute } = network.fares;
    return routes.some((route) => {
      const own = routeClasses[classOfRoute[route]];
      const isElsewhere = table.tariffs.length === 0 && own.tariffs.length > 0;
      return !isElsewhere && riders.tickets.some((held) => held.kind === 'rail_season' && mayCover(network, held, own));
    });
  }
}

/** A rail season makes its stations as one: it is free between them, and a fare may start or end at any of them. */
function withSeason(
  table: FareTable,
  zone: number,
  places: ReadonlySet<number>,
  leastAt: (zone: number) => Float64Array,
): Float64Array {
  if (table.places.length === 0) return new Float64Array(1);
  const zones = [...places].map((place) => table.zoneOf(place)).filter((each) => each !== NONE);
  const isWithin = zones.includes(zone);
  const least = (isWithin ? zones : [zone])
    .map(leastAt)
    .reduce((all, own) => all.map((pence, at) => Math.min(pence, own[at])));
  const toSeason = isWithin ? 0 : Math.min(...zones.map((each) => least[each]));
  for (const each of zones) least[each] = toSeason;
  return least;
}
