import type { Fares, TimeLimit } from '../../model/fares';
import { NONE } from '../../model/schedule';
import { areEqual, isSubset, unionOf } from '../rides/ascending';
import type { FareRide, RideEnd } from '../rides/fare-ride';
import { conditionsOfTariff } from '../rides/tariff-conditions';

export interface Times {
  departAt: number;
  arriveAt: number;
}

/** Rides in a row that one ticket is to cover. Lists are ascending. */
export interface FareLeg extends Times {
  /** Those that every ride takes. */
  tariffs: readonly number[];
  from: RideEnd;
  /** The conditions met so far, which leaves out those of where it ends. */
  met: readonly number[];
  through: readonly number[];
  /** The places where it changes vehicle, if a tariff asks. */
  changes: readonly number[];
  rides: number;
  firstRide: number;
}

const EMPTY: readonly number[] = [];

export function isWithin(limit: TimeLimit | null, earlier: Times, later: Times): boolean {
  return limit === null || later[limit.to] - earlier[limit.from] <= limit.seconds;
}

function tariffsOf({ routeClasses }: Fares, { routeClass }: FareRide): readonly number[] {
  return routeClass === NONE ? EMPTY : routeClasses[routeClass].tariffs;
}

export function legFrom(fares: Fares, ride: FareRide, firstRide: number): FareLeg {
  const { from, through, departAt, arriveAt } = ride;
  const met = unionOf(from.met, ride.met);
  return {
    tariffs: tariffsOf(fares, ride),
    from,
    met,
    through,
    changes: EMPTY,
    rides: 1,
    firstRide,
    departAt,
    arriveAt,
  };
}

export function legOnTo(fares: Fares, leg: FareLeg, ride: FareRide): FareLeg {
  const taken = ride.isFirst ? EMPTY : tariffsOf(fares, ride);
  const isValid = (tariff: number): boolean =>
    taken.includes(tariff) && (ride.staysAboard || isWithin(fares.tariffs[tariff].limit, leg, ride));
  return {
    tariffs: leg.tariffs.filter(isValid),
    from: leg.from,
    met: unionOf(leg.met, ride.met),
    through: unionOf(leg.through, ride.through),
    changes: leg.changes.length > 0 && !ride.staysAboard ? unionOf(leg.changes, [ride.from.place]) : leg.changes,
    rides: leg.rides + (ride.staysAboard ? 0 : 1),
    firstRide: leg.firstRide,
    departAt: leg.departAt,
    arriveAt: leg.arriveAt,
  };
}

/** The leg as it waits for another ride, if it can. It forgets what no tariff asks, so that more legs compare equal. */
export function keptOpen({ tariffs: all }: Fares, leg: FareLeg, ride: FareRide): FareLeg | null {
  if (ride.isLast) return null;
  const tariffs = leg.tariffs.filter((tariff) => ride.goesOn || leg.rides < all[tariff].maxRides);
  if (tariffs.length === 0) return null;
  const isCounted = tariffs.some((tariff) => all[tariff].maxRides !== Infinity);
  const isTimed = tariffs.some((tariff) => all[tariff].limit || all[tariff].group !== NONE);
  const isChange = !ride.goesOn && tariffs.some((tariff) => all[tariff].isRailway);
  return {
    tariffs,
    from: leg.from,
    met: leg.met,
    through: leg.through,
    changes: isChange ? unionOf(leg.changes, [ride.to.place]) : leg.changes,
    rides: isCounted ? leg.rides : 1,
    firstRide: leg.firstRide,
    departAt: isTimed ? leg.departAt : 0,
    arriveAt: isTimed ? leg.arriveAt : 0,
  };
}

/** Among the railway's fares, meeting one more condition can only open tickets, or only close them. */
function meetsAsWell(fares: Fares, { met: own, tariffs: [tariff] }: FareLeg, { met: other }: FareLeg): boolean {
  if (areEqual(own, other)) return true;
  if (!fares.tariffs[tariff].isNational) return false;
  const { needs, lapses, closing } = conditionsOfTariff(fares, tariff);
  return (
    own.every((condition) => other.includes(condition) || !closing.has(condition)) &&
    other.every((condition) => own.includes(condition) || !(needs.has(condition) || lapses.has(condition)))
  );
}

/** Whether every ticket that could end leg `b` could end `a` too. */
export function isAsGood(fares: Fares, a: FareLeg | null, b: FareLeg | null): boolean {
  if (a === null || b === null) return a === b;
  return (
    a.from.place === b.from.place &&
    a.rides <= b.rides &&
    a.departAt >= b.departAt &&
    a.arriveAt >= b.arriveAt &&
    areEqual(a.tariffs, b.tariffs) &&
    areEqual(a.through, b.through) &&
    isSubset(a.changes, b.changes) &&
    meetsAsWell(fares, a, b)
  );
}
