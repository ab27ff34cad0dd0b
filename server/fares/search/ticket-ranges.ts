import type { Fares, FareTransfer } from '../../model/fares';
import { append } from '../../model/groups';
import type { TicketRange } from '../../routing/transit/pricing';
import { oncePer } from '../memo';
import type { FareNetwork } from '../rides/fare-ride';
import { FareTable } from './fare-table';

export interface TableRange extends TicketRange {
  table: FareTable;
  /** One of those that it is good on. */
  routeClass: number;
  /** A transfer may leave less to pay than any of its prices. */
  mayBeWaived: boolean;
}

interface TicketRanges {
  all: TableRange[];
  /** For the tickets that are good on more rides than one. */
  ofTariff: Map<number, number>;
  ofGroup: Map<number, number>;
}

/** By route: the places where it calls. */
function placesByRoute({ fares, schedule }: FareNetwork): Set<number>[] {
  const { routes, trips, calls } = schedule;
  const places = routes.map(() => new Set<number>());
  const seen = routes.map(() => new Set<number>());
  for (let trip = 0; trip < trips.count; trip++) {
    const [route, first] = [trips.route[trip], trips.firstCall[trip]];
    if (seen[route].has(first)) continue;
    seen[route].add(first);
    for (let call = first; call < first + trips.callCount[trip]; call++) {
      places[route].add(fares.placeOfStop[calls.stop[call]]);
    }
  }
  return places;
}

/** By group: the transfer rules that lead to or from it, directly or through other groups. Linked groups share one list. */
function linkedRules({ transfers }: Fares): Map<number, FareTransfer[]> {
  const byGroup = new Map<number, FareTransfer[]>();
  for (const rule of transfers) {
    const [own, other] = [byGroup.get(rule.fromGroup) ?? [], byGroup.get(rule.toGroup) ?? []];
    const added = other === own ? [rule] : [rule, ...other];
    own.push(...added);
    for (const { fromGroup, toGroup } of added) byGroup.set(fromGroup, own).set(toGroup, own);
  }
  return byGroup;
}

function waivesFare({ pays, fee }: FareTransfer): boolean {
  return pays === 'neither' || Object.values(fee?.pence ?? {}).some((pence) => pence < 0);
}

function findRanges(network: FareNetwork): TicketRanges {
  const { fares } = network;
  const places = placesByRoute(network);
  const rulesByGroup = linkedRules(fares);
  const [routesByClass, classesByTariff] = [new Map<number, number[]>(), new Map<number, number[]>()];
  fares.classOfRoute.forEach((routeClass, route) => append(routesByClass, routeClass, route));
  for (const routeClass of routesByClass.keys()) {
    for (const tariff of fares.routeClasses[routeClass].tariffs) append(classesByTariff, tariff, routeClass);
  }
  const routesTaking = (tariffs: readonly number[]): number[] =>
    [...new Set(tariffs.flatMap((tariff) => classesByTariff.get(tariff) ?? []))].flatMap(
      (routeClass) => routesByClass.get(routeClass) ?? [],
    );
  const placesOf = (routes: readonly number[]): Set<number> => new Set(routes.flatMap((route) => [...places[route]]));
  const rangeOf = (table: FareTable, routes: number[], isThrough = false, mayBeWaived = false): TableRange => ({
    ...{ table, routes, isThrough, mayBeWaived },
    routeClass: fares.classOfRoute[routes[0]],
    zoneCount: table.zoneCount,
    zoneOf: (stop) => table.zoneOf(fares.placeOfStop[stop]),
  });
  const isSingle = (tariff: number): boolean =>
    fares.tariffs[tariff].maxRides === 1 && !rulesByGroup.has(fares.tariffs[tariff].group);

  // A single can be ridden beyond its own route, by staying aboard onto another that takes it.
  const singles = [...routesByClass].flatMap(([routeClass, routes]) => {
    const tariffs = fares.routeClasses[routeClass].tariffs.filter(isSingle);
    const table = new FareTable(fares, tariffs, placesOf([...routes, ...routesTaking(tariffs)]));
    return routes.map((route) => rangeOf(table, [route]));
  });

  // Tariffs that transfers link are one range, with one zone. So are through tickets that are good on the same routes.
  const joined = new Map<FareTransfer[] | string, number[]>();
  for (const [tariff, classes] of classesByTariff) {
    if (!isSingle(tariff)) append(joined, rulesByGroup.get(fares.tariffs[tariff].group) ?? classes.join(), tariff);
  }
  const others = [...joined].map(([link, tariffs]) => {
    const routes = routesTaking(tariffs);
    const isThrough = tariffs.some((tariff) => fares.tariffs[tariff].maxRides > 1);
    return typeof link === 'string'
      ? rangeOf(new FareTable(fares, tariffs, placesOf(routes)), routes, isThrough)
      : rangeOf(new FareTable(fares, tariffs, []), routes, isThrough, link.some(waivesFare));
  });
  const ofTariff = new Map(
    [...joined.values()].flatMap((tariffs, at) => tariffs.map((each) => [each, singles.length + at])),
  );
  const ofGroup = new Map([...ofTariff].map(([tariff, range]) => [fares.tariffs[tariff].group, range]));
  return { all: [...singles, ...others], ofTariff, ofGroup };
}

const rangesBy = oncePer((_: Fares): { ranges?: TicketRanges } => ({}));

/** Each route's singles are a range, and so is each kind of ticket that is good on more rides than one. */
export function ticketRangesOf(network: FareNetwork): TicketRanges {
  return (rangesBy(network.fares).ranges ??= findRanges(network));
}
