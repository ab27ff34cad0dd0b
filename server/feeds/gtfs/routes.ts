import type { Vehicle } from '@/lib/domain/vehicle';

import { NONE } from '../../model/schedule';
import { tally } from '../import-report';
import type { FeedAgency, FeedRoute, Reading } from './feed';
import { optionalCell, readRequiredRows, webAddress } from './tables';

type Kind = NonNullable<FeedRoute['kind']>;

const bus = (vehicle: Vehicle | null = null): Kind => ({ mode: 'bus', vehicle });
const rail = (vehicle: Vehicle | null = null): Kind => ({ mode: 'rail', vehicle });

const DEMAND_RESPONSIVE_BUS = 715;

const KINDS: Partial<Record<number, Kind>> = {
  0: rail('tram'),
  1: rail('metro'),
  2: rail(),
  3: bus(),
  4: bus('ferry'),
  5: rail('tram'),
  6: rail('cable_car'),
  7: rail('funicular'),
  11: bus(),
  12: rail('metro'),
  110: bus('replacement_bus'),
  712: bus('school_bus'),
  714: bus('replacement_bus'),
};

/** The extended types. Air is 11, and taxis 15. */
const KINDS_BY_HUNDRED: Partial<Record<number, Kind>> = {
  1: rail(),
  2: bus('coach'),
  3: rail(),
  4: rail('metro'),
  5: rail('metro'),
  6: rail('metro'),
  7: bus(),
  8: bus(),
  9: rail('tram'),
  10: bus('ferry'),
  12: bus('ferry'),
  13: rail('cable_car'),
  14: rail('funicular'),
};

const LINE_NUMBER = /^[a-z]{1,2}\d{1,3}[a-z]?$/i;

export function kindOf(routeType: number): FeedRoute['kind'] {
  return KINDS[routeType] ?? KINDS_BY_HUNDRED[Math.floor(routeType / 100)] ?? null;
}

/** Some operators give every route their own name as its short one, and keep the number on the bus as its id. */
function lineName(id: string, shortName: string, longName: string, operator: string): string {
  if (shortName.toLowerCase() === operator.toLowerCase() && LINE_NUMBER.test(id)) return id;
  return shortName || longName || id;
}

export async function readRoutes(
  reading: Reading,
  agencies: ReadonlyMap<string, FeedAgency>,
): Promise<Map<string, FeedRoute>> {
  const { archive, options, report } = reading;
  const routes = new Map<string, FeedRoute>();
  const [firstAgency] = agencies.values();
  await readRequiredRows(reading, 'routes.txt', (table) => {
    const idColumn = table.column('route_id');
    const agencyId = table.optionalColumn('agency_id');
    const shortName = table.optionalColumn('route_short_name');
    const longName = table.optionalColumn('route_long_name');
    const type = table.column('route_type');
    const networkId = table.optionalColumn('network_id');
    const url = optionalCell<string | null>(reading, table, 'route_url', webAddress, null);
    return () => {
      const id = idColumn.newId(routes);
      const needsNoId = agencies.size === 1 && (agencyId.isBlank() || firstAgency.id === '');
      const agency = needsNoId ? firstAgency : agencyId.reference(agencies, 'agency.txt');
      routes.set(id, {
        id,
        name: lineName(id, shortName.label(), longName.label(), agency.name),
        agency,
        kind: kindOf(type.integer()) ?? (options.allRouteTypes ? bus() : null),
        mustBeBooked: type.integer() === DEMAND_RESPONSIVE_BUS,
        url: url(),
        networkId: networkId.text(),
        index: NONE,
      });
    };
  });
  tally(report.read, archive.nameOf('routes.txt'), 'routes', routes.size);
  return routes;
}
