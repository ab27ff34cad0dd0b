import type { Age } from '@/lib/domain/journey/travellers';

import { ANY_AREA, areaPair, type Product, type TimeClause } from '../../model/fares';
import { NONE } from '../../model/schedule';
import type { FaresReading } from '../fares/source-files';
import { accessRules, type BusNetwork, type Served } from './bus-network';
import { childOf, type Document, type Element, findAll, lineageOf, PRODUCT, textOf } from './document';
import { type Cell, type PriceList, PRODUCT_REF } from './fare-tables';
import { ageOf, datesOf, type Described, hoursOf, soldOf, Unusable, type Use, useOf } from './terms';

const ONE_DIRECTION = /(in|out)bound|clockwise/i;

/** One thing that is sold, matched to the timetable. */
export interface BusTicket extends Served {
  name: string;
  age: Age;
  isEstimate: boolean;
  use: Use;
  sold: Product['sold'];
  when: TimeClause[] | null;
  whenNot: TimeClause[];
  firstDay: number;
  lastDay: number;
  /** By `areaPair`. */
  prices: Map<number, number>;
  /** Null for a flat price. */
  stages: Set<number> | null;
}

/** Thrown where another file may have what this one refers to. */
export class Incomplete extends Unusable {}

function describe(document: Document, list: PriceList): Described {
  const salesPackage = document.resolve(list.salesPackage);
  const reference = list.product ?? findAll([salesPackage], PRODUCT_REF)[0];
  const products = findAll([document.root], PRODUCT);
  const product = reference ? document.resolve(reference) : products.length === 1 ? products[0] : undefined;
  if (!product) throw new Incomplete('fare tables whose product is in no file');

  const named = document.resolveAll([product], 'FareStructureElement');
  const journey = document.resolve(list.cells[0].journey);
  const tariff =
    document.resolve(list.tariff) ?? [journey, ...named].flatMap(lineageOf).find(({ name }) => name === 'Tariff');
  // A product that has a tariff to itself does not always name every part of it.
  const parts = products.length === 1 ? findAll([tariff], /^FareStructureElement$/) : [];
  const rules = [...new Set([product, ...(salesPackage ? [salesPackage] : []), ...named, ...parts])];
  const profiles = list.profile
    ? [document.resolve(list.profile) ?? list.profile]
    : document.resolveAll(rules, 'UserProfile');
  const groups = document.resolveAll(list.profile ? [list.profile] : rules, 'GroupTicket');
  const intervals = document.resolveAll(list.interval ? [list.interval] : rules, 'TimeInterval');
  if (intervals.length > 1) throw new Unusable('prices that do not say which duration they are for');
  // A copy, since a slice would keep its whole file in memory.
  const name = Buffer.from(textOf(product, 'Name').slice(0, 100) || product.key).toString();
  return {
    document,
    name,
    product,
    salesPackage,
    profiles: [...profiles, ...groups],
    interval: intervals[0],
    tariff,
    rules,
  };
}

/** Fare stages, in the direction given, and in the other where the file lets that be assumed. */
function stagePrices(
  reading: FaresReading,
  network: BusNetwork,
  { document }: Described,
  served: Served,
  cells: Cell[],
): Pick<BusTicket, 'prices' | 'stages'> {
  const prices = new Map<number, number>();
  const inverses = new Map<number, number>();
  const zones = new Set<Element>();
  const isOneWay = served.lineIds.some((id) => ONE_DIRECTION.test(id));
  for (const cell of cells) {
    const journey = document.resolve(cell.journey);
    const ends = ['Start', 'End'].map(
      (end) => childOf(journey, `${end}StopPointRef`) ?? document.resolve(childOf(journey, `${end}TariffZoneRef`)),
    );
    if (!ends[0] || !ends[1]) throw new Incomplete('fare tables whose stages are in no file');
    zones.add(ends[0]).add(ends[1]);
    const [from, to] = [network.areaOf(ends[0]), network.areaOf(ends[1])];
    if (from === NONE || to === NONE) continue;
    prices.set(areaPair(from, to), Math.min(cell.pence, prices.get(areaPair(from, to)) ?? Infinity));
    const inverseAllowed = textOf(journey, 'InverseAllowed');
    if (inverseAllowed === '' ? !isOneWay : inverseAllowed === 'true') inverses.set(areaPair(to, from), cell.pence);
  }
  for (const [pair, pence] of inverses) if (!prices.has(pair)) prices.set(pair, pence);

  // The stop for the way back is over the road, and may be only in the other direction's file, in a stage of the same name.
  const stages = new Set<number>();
  for (const zone of zones) {
    const stage = reading.builder.area(reading.label, served.lineKey, textOf(zone, 'Name') || zone.key);
    for (const stop of network.stopsIn(zone)) reading.builder.putInArea(stop, stage);
    stages.add(stage);
    if (zone.name.endsWith('Zone') && network.areaOf(zone) === NONE)
      network.lacks('fare stages', textOf(zone, 'Name') || zone.key);
  }
  return { prices, stages };
}

/** The areas within which a flat price holds. Each is a ticket of its own. */
function flatAreas(network: BusNetwork, described: Described, list: PriceList): number[] {
  const { document } = described;
  if (findAll(accessRules(described, false), /(Zone|StopPoint)Ref$/).length > 0)
    throw new Unusable('tickets that leave out some stops');
  const granted = accessRules(described, true);
  const references = findAll(granted, /^(Fare|Tariff)ZoneRef$/);
  const own = document.resolve(list.zone);
  const zones = own ? [own] : document.resolveAll(references, 'FareZone|TariffZone');
  if (zones.length === 0 && references.length > 0) throw new Incomplete('tickets whose zones are in no file');
  if (zones.length === 0) return [ANY_AREA];
  const isOneOf = granted.some((each) => textOf(each?.parent, 'ValidityParameterGroupingType') === 'XOR');
  const areas = isOneOf
    ? zones.map((zone) => network.areaOf(zone))
    : [network.areaOfStops(zones.flatMap((zone) => network.stopsIn(zone)))];
  if (areas.includes(NONE)) network.lacks('zones', zones.map((zone) => textOf(zone, 'Name') || zone.key).join(', '));
  return areas.filter((area) => area !== NONE);
}

/** Throws `Unusable` for what cannot be offered. What the timetable lacks is reported, and gives no ticket. */
export function ticketsOf(
  reading: FaresReading,
  network: BusNetwork,
  document: Document,
  list: PriceList,
): BusTicket[] {
  if (!list.isInPounds) throw new Unusable('fares that are not in pounds');
  const described = describe(document, list);
  const use = useOf(described);
  const terms = {
    name: described.name,
    use,
    ...ageOf(described),
    sold: soldOf(described),
    ...hoursOf(described),
    ...datesOf(described),
  };
  const served = network.routesOf(described);
  if (served.routes.length === 0) return [];

  const hasEnds = ({ journey }: Cell): boolean =>
    journey !== undefined && document.resolve(journey)?.children.some(({ name }) => name.startsWith('Start')) !== false;
  if (list.cells.some(hasEnds)) {
    if (use.kind === 'day' || use.kind === 'hours') throw new Unusable('passes between two fare stages');
    return [{ ...terms, ...served, ...stagePrices(reading, network, described, served, list.cells.filter(hasEnds)) }];
  }
  const isByDistance = findAll([described.tariff], /^(TariffBasis|IntervalType)$/).some(({ text }) =>
    /distance|section/i.test(text),
  );
  const [{ pence }] = list.cells;
  if (isByDistance || list.cells.some((cell) => cell.pence !== pence))
    throw new Unusable('fares by distance or by a count of zones');
  return flatAreas(network, described, list).map((area) => {
    return { ...terms, ...served, prices: new Map([[areaPair(area, area), pence]]), stages: null };
  });
}
