import { ANY_AREA, areaPair, type Tariff, type TimeClause } from '../../../model/fares';
import { append } from '../../../model/groups';
import { NONE } from '../../../model/schedule';
import { DAY_SEC } from '../../../model/service-day';
import type { Column } from '../../csv/column';
import { useNamed } from '../../fares/names';
import { starting } from '../../fares/times';
import { note } from '../../import-report';
import type { Reading } from '../feed';
import type { ServiceDays } from '../service-days';
import { MAX_FARE_RULES } from './amounts';
import type { FeedFares, Offering, RouteTariffs } from './feed-fares';
import { readProducts } from './products';
import { readFareTransfers } from './transfers';

const LEG_RULES = 'fare_leg_rules.txt';

interface NamedAreas {
  from: Set<number>;
  to: Set<number>;
}

/** Reads `fare_leg_rules.txt` and the tables that it points at. */
export async function readFaresV2(
  reading: Reading,
  feedFares: FeedFares,
  serviceDays: ServiceDays,
): Promise<RouteTariffs> {
  const { archive, report } = reading;
  const { feed, builder } = feedFares;
  if (!archive.has(LEG_RULES)) return new Map();
  const file = archive.nameOf(LEG_RULES);
  const products = await readProducts(reading);
  const timeframes = await readTimeframes(reading, (id) => serviceDays.indexOfId(feed, id));
  const joinedNetworks = await readJoinedNetworks(reading);
  const groups = new Map<string, number>();
  const tariffsOfNetwork = new Map<string, number[]>();
  const namedAreas = new Map<string, NamedAreas>();
  let blankMatchesAll = false;

  await archive.read(LEG_RULES, (table) => {
    const groupId = table.optionalColumn('leg_group_id');
    const networkId = table.optionalColumn('network_id');
    const fromArea = table.optionalColumn('from_area_id');
    const toArea = table.optionalColumn('to_area_id');
    const fromTime = table.optionalColumn('from_timeframe_group_id');
    const toTime = table.optionalColumn('to_timeframe_group_id');
    const productId = table.column('fare_product_id');
    const priorityColumn = table.optionalColumn('rule_priority');
    const areaIn = (column: Column): number => (column.isBlank() ? ANY_AREA : feedFares.area('area', column.text()));
    const timeframeIn = (column: Column, at: TimeClause['at']): number[] => {
      if (column.isBlank()) return [];
      return [
        builder.addCondition(column.reference(timeframes, 'timeframes.txt').map((clause) => ({ ...clause, at }))),
      ];
    };
    const tariffs = new Map<string, number>();
    const offerings = new Map<string, Offering>();
    blankMatchesAll = table.has('rule_priority');
    return () => {
      if (table.line > MAX_FARE_RULES) throw table.error(`there are more than ${MAX_FARE_RULES} fare rules`);
      const product = products.get(productId.required());
      if (product === undefined)
        return note(report.skipped, file, 'rules for fares that the feed lacks', productId.text());
      if (Object.values(product.pence).some((pence) => pence < 0)) throw productId.invalid('a fare of 0 or more');

      const group = groups.get(groupId.text()) ?? builder.addGroup();
      groups.set(groupId.text(), group);
      const network = networkId.text();
      const priority = priorityColumn.isBlank() ? 0 : priorityColumn.integer();
      const key = `${group} ${priority} ${network}`;
      let tariff = tariffs.get(key);
      if (tariff === undefined) {
        tariff = builder.addTariff({ group, priority, maxRides: joinedNetworks.has(network) ? Infinity : 1 });
        tariffs.set(key, tariff);
        append(tariffsOfNetwork, network, tariff);
      }

      const [from, to] = [areaIn(fromArea), areaIn(toArea)];
      // Products with no names on one rule are rivals, as nothing says whose each one is.
      const terms = [key, fromTime.text(), toTime.text(), from === ANY_AREA, to === ANY_AREA];
      const offeringKey = JSON.stringify([productId.text(), terms]);
      let offering = offerings.get(offeringKey);
      if (!offering) {
        const isNameless = product.name === null && useNamed(productId.text()) === null;
        const kind = isNameless ? builder.kind(feed.id, terms, Object.keys(product.pence)) : NONE;
        const needs = [...timeframeIn(fromTime, 'start'), ...timeframeIn(toTime, 'end')];
        offerings.set(offeringKey, (offering = feedFares.offering(product, { kind, needs })));
      }
      offering(tariff, areaPair(from, to));
      const named = namedAreas.get(network) ?? { from: new Set<number>(), to: new Set<number>() };
      namedAreas.set(network, { from: named.from.add(from), to: named.to.add(to) });
    };
  });
  for (const [network, named] of blankMatchesAll ? [] : namedAreas) {
    for (const tariff of tariffsOfNetwork.get(network) ?? []) excludeNamedAreas(builder.tariffs[tariff], named);
  }
  await readFareTransfers(reading, builder, groups, products);
  await readStopAreas(reading, feedFares);

  const networks = await readRouteNetworks(reading);
  const routeTariffs: RouteTariffs = new Map();
  for (const route of feed.routes.values()) {
    const network = networks.get(route.id) ?? route.networkId;
    const own = network === '' ? [] : (tariffsOfNetwork.get(network) ?? []);
    const tariffs = blankMatchesAll || own.length === 0 ? [...own, ...(tariffsOfNetwork.get('') ?? [])] : own;
    if (tariffs.length > 0) routeTariffs.set(route, tariffs);
  }
  return routeTariffs;
}

/** Without `rule_priority`, a blank area stands for only those that no other rule of the network names. */
function excludeNamedAreas(tariff: Tariff, { from, to }: NamedAreas): void {
  const unlessUnused = (areas: Set<number>): number[] =>
    areas.has(ANY_AREA) ? [...areas].filter((area) => area !== ANY_AREA) : [];
  tariff.anyFromExcludes = unlessUnused(from);
  tariff.anyToExcludes = unlessUnused(to);
}

async function readTimeframes(
  { archive }: Reading,
  serviceIndex: (id: string) => number | undefined,
): Promise<Map<string, TimeClause[]>> {
  const timeframes = new Map<string, TimeClause[]>();
  await archive.read('timeframes.txt', (table) => {
    const id = table.column('timeframe_group_id');
    const start = table.optionalColumn('start_time');
    const end = table.optionalColumn('end_time');
    const serviceId = table.column('service_id');
    return () => {
      const service = serviceIndex(serviceId.required());
      if (service === undefined) throw serviceId.invalid("in the timetable's calendar");
      const startSec = start.isBlank() ? 0 : start.time();
      const endSec = end.isBlank() ? DAY_SEC : end.time();
      // The day on which the clocks go back has a 25th hour.
      append(timeframes, id.required(), starting(service, { startSec, endSec: endSec >= DAY_SEC ? Infinity : endSec }));
    };
  });
  return timeframes;
}

/** The networks in which rides in a row count as one leg. */
async function readJoinedNetworks({ archive, report }: Reading): Promise<Set<string>> {
  const joined = new Set<string>();
  await archive.read('fare_leg_join_rules.txt', (table) => {
    const from = table.column('from_network_id');
    const to = table.column('to_network_id');
    const stop = table.optionalColumn('from_stop_id');
    return () => {
      if (from.required() === to.required() && stop.isBlank()) joined.add(from.text());
      else note(report.skipped, table.fileName, 'joins at named stops or across networks', `line ${table.line}`);
    };
  });
  return joined;
}

async function readStopAreas({ archive }: Reading, feedFares: FeedFares): Promise<void> {
  await archive.read('stop_areas.txt', (table) => {
    const area = table.column('area_id');
    const stop = table.column('stop_id');
    return () => feedFares.putInArea(stop.required(), feedFares.area('area', area.required()));
  });
}

async function readRouteNetworks({ archive }: Reading): Promise<Map<string, string>> {
  const networks = new Map<string, string>();
  await archive.read('route_networks.txt', (table) => {
    const network = table.column('network_id');
    const route = table.column('route_id');
    return () => networks.set(route.newId(networks), network.required());
  });
  return networks;
}
