import { ANY_AREA, areaPair, areasOfPair, RIDERS } from '../../../model/fares';
import { append } from '../../../model/groups';
import { NONE } from '../../../model/schedule';
import { DAY_SEC } from '../../../model/service-day';
import type { Column } from '../../csv/column';
import { note } from '../../import-report';
import type { Feed, Reading } from '../feed';
import type { ServiceDays } from '../service-days';
import { MAX_FARE_RULES } from './amounts';
import type { FaresBuilder, RouteTickets } from './builder';
import { readProducts } from './products';
import { readFareTransfers } from './transfers';

const LEG_RULES = 'fare_leg_rules.txt';

/** Reads `fare_leg_rules.txt` and the tables that it points at. */
export async function readFaresV2(
  reading: Reading,
  feed: Feed,
  builder: FaresBuilder,
  serviceDays: ServiceDays,
): Promise<RouteTickets> {
  const { archive, report } = reading;
  if (!archive.has(LEG_RULES)) return new Map();
  const file = archive.nameOf(LEG_RULES);
  const products = await readProducts(reading, builder);
  const timeframes = await readTimeframes(reading, builder, (id) => serviceDays.indexOfId(feed, id));
  const joinedNetworks = await readJoinedNetworks(reading);
  const groups = new Map<string, number>();
  const ticketsOfNetwork = new Map<string, number[]>();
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
    const areaIn = (column: Column): number => (column.isBlank() ? ANY_AREA : builder.area('area', column.text()));
    const timeframeIn = (column: Column): number =>
      column.isBlank() ? NONE : column.reference(timeframes, 'timeframes.txt');
    const tickets = new Map<string, number>();
    blankMatchesAll = table.has('rule_priority');
    return () => {
      if (table.line > MAX_FARE_RULES) throw table.error(`there are more than ${MAX_FARE_RULES} fare rules`);
      const product = products.get(productId.required());
      if (product === undefined)
        return note(report.skipped, file, 'rules for fares that the feed lacks', productId.text());
      const { pence } = builder.fares.products[product];
      if (RIDERS.some((rider) => (pence[rider] ?? 0) < 0)) throw productId.invalid('a fare of 0 or more');

      const group = groups.get(groupId.text()) ?? builder.addGroup();
      groups.set(groupId.text(), group);
      const network = networkId.text();
      const priority = priorityColumn.isBlank() ? 0 : priorityColumn.integer();
      const conditions = { group, priority, fromTimeframe: timeframeIn(fromTime), toTimeframe: timeframeIn(toTime) };
      const key = `${Object.values(conditions).join()} ${network}`;
      let ticket = tickets.get(key);
      if (ticket === undefined) {
        ticket = builder.addTicket({ ...conditions, maxRides: joinedNetworks.has(network) ? Infinity : 1 });
        tickets.set(key, ticket);
        append(ticketsOfNetwork, network, ticket);
      }
      append(builder.fares.tickets[ticket].prices, areaPair(areaIn(fromArea), areaIn(toArea)), product);
    };
  });
  if (!blankMatchesAll) for (const tickets of ticketsOfNetwork.values()) excludeNamedAreas(builder, tickets);
  await readFareTransfers(reading, builder, groups, products);
  await readStopAreas(reading, builder);

  const networks = await readRouteNetworks(reading);
  const routeTickets: RouteTickets = new Map();
  for (const route of feed.routes.values()) {
    const network = networks.get(route.id) ?? route.networkId;
    const own = network === '' ? [] : (ticketsOfNetwork.get(network) ?? []);
    const tickets = blankMatchesAll || own.length === 0 ? [...own, ...(ticketsOfNetwork.get('') ?? [])] : own;
    if (tickets.length > 0) routeTickets.set(route, tickets);
  }
  return routeTickets;
}

/** Without `rule_priority`, a blank area stands for only those that no other rule of the network names. */
function excludeNamedAreas({ fares }: FaresBuilder, indexes: readonly number[]): void {
  const tickets = indexes.map((index) => fares.tickets[index]);
  const endsOf = (of: typeof tickets, end: 0 | 1): Set<number> =>
    new Set(of.flatMap((ticket) => [...ticket.prices.keys()].map((pair) => areasOfPair(pair)[end])));
  const [namedFrom, namedTo] = ([0, 1] as const).map((end) => [...endsOf(tickets, end)].filter((a) => a !== ANY_AREA));
  for (const ticket of tickets) {
    if (endsOf([ticket], 0).has(ANY_AREA)) ticket.anyFromExcludes = namedFrom;
    if (endsOf([ticket], 1).has(ANY_AREA)) ticket.anyToExcludes = namedTo;
  }
}

async function readTimeframes(
  { archive }: Reading,
  { fares }: FaresBuilder,
  serviceIndex: (id: string) => number | undefined,
): Promise<Map<string, number>> {
  const timeframes = new Map<string, number>();
  await archive.read('timeframes.txt', (table) => {
    const id = table.column('timeframe_group_id');
    const start = table.optionalColumn('start_time');
    const end = table.optionalColumn('end_time');
    const serviceId = table.column('service_id');
    return () => {
      const service = serviceIndex(serviceId.required());
      if (service === undefined) throw serviceId.invalid("in the timetable's calendar");
      const timeframe = timeframes.get(id.required()) ?? fares.timeframes.push([]) - 1;
      timeframes.set(id.text(), timeframe);
      const startSec = start.isBlank() ? 0 : start.time();
      const endSec = end.isBlank() ? DAY_SEC : end.time();
      // The day on which the clocks go back has a 25th hour.
      fares.timeframes[timeframe].push({ service, startSec, endSec: endSec >= DAY_SEC ? Infinity : endSec });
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

async function readStopAreas({ archive }: Reading, builder: FaresBuilder): Promise<void> {
  await archive.read('stop_areas.txt', (table) => {
    const area = table.column('area_id');
    const stop = table.column('stop_id');
    return () => builder.putInArea(stop.required(), builder.area('area', area.required()));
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
