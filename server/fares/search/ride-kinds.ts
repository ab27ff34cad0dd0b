import { ANYWHERE, type RouteClass } from '../../model/fares';
import { NONE } from '../../model/schedule';
import { Joins } from '../../routing/transit/pricing';
import { areEqual } from '../rides/ascending';
import { NOTHING_MET } from '../rides/conditions';
import { type FareNetwork, type FareRide, fareRideOf, type RideEnd, type TripRide } from '../rides/fare-ride';
import { mayCover, withHeldTickets } from '../rides/held-tickets';
import { conditionsOfTariff } from '../rides/tariff-conditions';
import type { FareBook } from '../tickets/fare-book';
import { legFrom } from '../tickets/leg';
import type { Riders } from '../tickets/riders';
import { mirroredRide } from './mirror';

const NOWHERE: RideEnd = { stop: NONE, place: 0, met: NOTHING_MET };

/** Rides that cost one party alike. */
export interface RideKind {
  /** As each kind of rider sees it. */
  rides: FareRide[];
  /** The same stops on another run might cost less. */
  mayFall: boolean;
}

/** What one party's fare on a class of routes depends on. */
interface Basis {
  /** Every ride is priced alike. */
  isAlike: boolean;
  isFlat: boolean;
  /** A ticket has a time limit, so the very times count. */
  isTimed: boolean;
  /** A rail season may cover some of a ride, so the calls on the way and their times count. */
  takesSeason: boolean;
  /** It depends on more than the route and the two stops. */
  isParticular: boolean;
  /** Those that can change the party's price. */
  conditions: Set<number>;
  /** Of those, the ones about time that it is better not to meet, and better to. */
  timeBars: Set<number>;
  timeNeeds: number[];
}

/** Gives rides that cost alike the same `RideKind`, so that what one adds to a fare state is worked out once. */
export class RideKinds {
  count = 0;
  private readonly bases: (Basis | undefined)[] = [];
  private readonly plain = new Map<number, RideKind>();
  private readonly particular = new Map<number | string, { ride: FareRide; kind: RideKind }[]>();
  private readonly alike = new Map<string, RideKind>();

  constructor(
    private readonly network: FareNetwork,
    private readonly party: readonly Riders[],
    private readonly books: readonly FareBook[],
  ) {}

  basisOf(routeClass: number): Basis {
    return (this.bases[routeClass] ??= this.findBasis(this.network.fares.routeClasses[routeClass]));
  }

  /** `joins` are the `Joins` bits, in the order in which the search meets rides. */
  kindOf(
    trip: number,
    fromPosition: number,
    toPosition: number,
    departAt: number,
    arriveAt: number,
    joins: number,
  ): RideKind {
    const { fares, schedule } = this.network;
    const routeClass = fares.classOfRoute[schedule.trips.route[trip]];
    const basis = this.basisOf(routeClass);
    let key = routeClass * 4 + joins;
    if (!basis.isFlat) {
      const first = schedule.trips.firstCall[trip];
      const from = fares.placeOfStop[schedule.calls.stop[first + fromPosition]];
      const to = fares.placeOfStop[schedule.calls.stop[first + toPosition]];
      key += (from * fares.places.length + to) * fares.routeClasses.length * 4;
    }
    const known = basis.isParticular ? undefined : this.plain.get(key);
    if (known) return known;

    const tripRide = { trip, fromPosition, toPosition, departAt, arriveAt };
    const ride = fareRideOf(this.network, tripRide);
    if (basis.isParticular) return this.particularKind(key, basis, tripRide, ride, joins);
    const kind = this.newKind(basis, tripRide, ride, joins);
    this.plain.set(key, kind);
    return kind;
  }

  private particularKind(stopsKey: number, basis: Basis, tripRide: TripRide, ride: FareRide, joins: number): RideKind {
    const { trip, fromPosition, toPosition, departAt } = tripRide;
    const key =
      basis.isTimed || basis.takesSeason ? `${trip} ${fromPosition} ${toPosition} ${departAt} ${joins}` : stopsKey;
    let variants = this.particular.get(key);
    if (!variants) this.particular.set(key, (variants = []));
    for (const { ride: other, kind } of variants) {
      const isAlike = areEqual(ride.met, other.met) && areEqual(ride.through, other.through);
      if (isAlike && areEqual(ride.from.met, other.from.met) && areEqual(ride.to.met, other.to.met)) return kind;
    }
    const kind = this.newKind(basis, tripRide, ride, joins);
    variants.push({ ride, kind });
    return kind;
  }

  private newKind(basis: Basis, tripRide: TripRide, ride: FareRide, joins: number): RideKind {
    this.count++;
    const rides = this.party.map(({ tickets }) => {
      const own = withHeldTickets(this.network, tickets, tripRide, ride);
      return essentials(this.books[0].isMirrored ? mirroredRide(own) : own, basis, joins);
    });
    const met = [...ride.from.met, ...ride.met, ...ride.to.met];
    const mayFall =
      basis.isTimed ||
      met.some((condition) => basis.timeBars.has(condition)) ||
      basis.timeNeeds.some((condition) => !met.includes(condition));
    const likeness = JSON.stringify([mayFall, rides.map((own, rider) => this.likenessOf(own, this.books[rider]))]);
    const kind = this.alike.get(likeness) ?? { rides, mayFall };
    this.alike.set(likeness, kind);
    return kind;
  }

  /** Where no through ticket can carry its ends forward, a ride is like any other with the same fares on offer. */
  private likenessOf(ride: FareRide, book: FareBook): unknown {
    const { fares } = book;
    const { tariffs, takesBusPass, takesRailcards } = fares.routeClasses[ride.routeClass];
    const standsAlone =
      !ride.staysAboard && !ride.goesOn && tariffs.every((each) => fares.tariffs[each].maxRides === 1);
    if (!standsAlone || ride.cover) return ride;
    const offers = book.offers(legFrom(fares, ride, 0), ride).map(({ pence, tariff }) => {
      const { group } = fares.tariffs[tariff];
      return [pence, book.hasTransfers(group) ? group : NONE];
    });
    return [takesBusPass, takesRailcards, ride.departAt, ride.arriveAt, offers];
  }

  private findBasis(routeClass: RouteClass): Basis {
    const { fares } = this.network;
    const { tariffs: seen, transfers } = this.books[0].fares;
    const tariffs = routeClass.tariffs.map((tariff) => seen[tariff]);
    const named = routeClass.tariffs.map((tariff) => conditionsOfTariff(fares, tariff));
    const cards = routeClass.takesRailcards ? [null, ...this.party.map(({ rider }) => rider.railcard)] : [];
    const needs = named.flatMap((each) => [...each.needs]);
    const bars = named.flatMap((each) =>
      [each.bars, ...cards.map((card) => each.discountBars.get(card) ?? [])].flatMap((set) => [...set]),
    );
    const conditions = new Set([...needs, ...bars, ...named.flatMap((each) => [...each.lapses])]);
    const isOfTime = (condition: number): boolean =>
      fares.conditions[condition].some(({ kind }) => kind === 'time' || kind === 'trip');

    const isLimited = (group: number): boolean =>
      transfers.some((rule) => rule.limit !== null && (rule.fromGroup === group || rule.toGroup === group));
    const isTimed = tariffs.some(({ limit, group }) => limit !== null || isLimited(group));
    const takesSeason = this.party.some(({ tickets }) =>
      tickets.some((ticket) => ticket.kind === 'rail_season' && mayCover(this.network, ticket, routeClass)),
    );
    const isFlat = tariffs.every(
      ({ firstRow, endRow, anyFromExcludes, anyToExcludes }) =>
        (endRow === firstRow || fares.prices.pair[endRow - 1] === ANYWHERE) &&
        anyFromExcludes.length + anyToExcludes.length === 0,
    );
    const [timeBars, timeNeeds] = [new Set(bars.filter(isOfTime)), [...new Set(needs.filter(isOfTime))]];
    const isParticular =
      isTimed || conditions.size > 0 || takesSeason || tariffs.some(({ through }) => through !== null);
    const isAlike = isFlat && !isParticular && tariffs.every(({ maxRides }) => maxRides === 1);
    return { isAlike, isFlat, isTimed, takesSeason, isParticular, conditions, timeBars, timeNeeds };
  }
}

/** A ride without what the fare does not depend on, so that more rides and fare states compare equal. */
function essentials(ride: FareRide, basis: Basis, joins: number): FareRide {
  const relevant = (met: readonly number[]): number[] => met.filter((condition) => basis.conditions.has(condition));
  const endOf = ({ place, met }: RideEnd): RideEnd => ({
    ...NOWHERE,
    place: basis.isFlat ? 0 : place,
    met: relevant(met),
  });
  return {
    ...ride,
    from: endOf(ride.from),
    to: endOf(ride.to),
    met: relevant(ride.met),
    departAt: basis.isTimed ? ride.departAt : 0,
    arriveAt: basis.isTimed ? ride.arriveAt : 0,
    staysAboard: (joins & Joins.before) !== 0,
    goesOn: (joins & Joins.after) !== 0,
    cover: ride.cover && { name: '', rest: ride.cover.rest && essentials(ride.cover.rest, basis, joins) },
  };
}
