import { NONE } from '../../model/schedule';
import { tally } from '../import-report';
import type { FeedAgency, FeedRoute, Reading } from './feed';

const BUS = { mode: 'bus', vehicle: null } as const;
const COACH = { mode: 'bus', vehicle: 'coach' } as const;
const TRAIN = { mode: 'rail', vehicle: null } as const;
const TRAM = { mode: 'rail', vehicle: 'tram' } as const;

/** Must be booked, so it is offered only through GTFS-Flex, which says how. */
const DEMAND_RESPONSIVE_BUS = 715;

const BASIC_TYPES: Partial<Record<number, FeedRoute['kind']>> = { 0: TRAM, 2: TRAIN, 3: BUS };
const EXTENDED_TYPES_BY_HUNDRED: Partial<Record<number, FeedRoute['kind']>> = { 1: TRAIN, 2: COACH, 7: BUS, 9: TRAM };

export function kindOf(routeType: number): FeedRoute['kind'] {
  if (routeType === DEMAND_RESPONSIVE_BUS) return null;
  return BASIC_TYPES[routeType] ?? EXTENDED_TYPES_BY_HUNDRED[Math.floor(routeType / 100)] ?? null;
}

export async function readRoutes(
  { archive, options, report }: Reading,
  agencies: ReadonlyMap<string, FeedAgency>,
): Promise<Map<string, FeedRoute>> {
  const routes = new Map<string, FeedRoute>();
  const [firstAgency] = agencies.values();
  await archive.readRequired('routes.txt', (table) => {
    const idColumn = table.column('route_id');
    const agencyId = table.optionalColumn('agency_id');
    const shortName = table.optionalColumn('route_short_name');
    const longName = table.optionalColumn('route_long_name');
    const type = table.column('route_type');
    const networkId = table.optionalColumn('network_id');
    return () => {
      const id = idColumn.newId(routes);
      const needsNoId = agencies.size === 1 && (agencyId.isBlank() || firstAgency.id === '');
      routes.set(id, {
        id,
        name: shortName.text() || longName.text() || id,
        agency: needsNoId ? firstAgency : agencyId.reference(agencies, 'agency.txt'),
        kind: kindOf(type.integer()) ?? (options.allRouteTypes ? BUS : null),
        networkId: networkId.text(),
        index: NONE,
      });
    };
  });
  tally(report.read, archive.nameOf('routes.txt'), 'routes', routes.size);
  return routes;
}
