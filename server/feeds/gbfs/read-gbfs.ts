import { MINUTE_MS } from '@/lib/domain/instant';

import {
  type HireFleet,
  type HireMode,
  type HireStation,
  type HireStock,
  type HireTariff,
  type TariffBand,
  configuredTariff,
} from '../../model/hire';
import type { HireScheme } from '../../model/services';
import { parseDocument } from '../json-document';
import {
  type Plan,
  type Station,
  type Status,
  type VehicleType,
  headerSchema,
  parseRecords,
  plansSchema,
  stationSchema,
  statusSchema,
  vehicleTypeSchema,
} from './documents';

/** Parsed JSON, by the feed's own names. */
export interface GbfsDocuments {
  station_information: unknown;
  station_status: unknown;
  vehicle_types?: unknown;
  system_pricing_plans?: unknown;
}

/** How long past their `ttl` the counts are still believed. */
const GRACE_MS = 5 * MINUTE_MS;
export const LONGEST_TTL_MS = 60 * MINUTE_MS;

const USUAL_MINIMUM_MINUTES: Record<HireMode, number> = { bike_hire: 0, car_club: 60 };
const FORM_FACTORS: Record<HireMode, string[]> = { bike_hire: ['bicycle', 'cargo_bicycle'], car_club: ['car'] };

/** All there is to go on when a feed counts by type but does not describe its types. */
const OTHER_VEHICLE_NAMES: Record<HireMode, RegExp> = {
  bike_hire: /scooter|moped|(?<![a-z])car(?![a-z])/i,
  car_club: /scooter|moped|bike|cycle/i,
};

function tariffOf(plan: Plan | null | undefined): HireTariff | null {
  if (plan?.currency !== 'GBP') return null;
  const pence = (pounds: number): number => Math.round(pounds * 10_000) / 100;
  const bands = (segments: Plan['per_km_pricing']): TariffBand[] =>
    (segments ?? []).map(({ start, end, interval, rate }) => ({
      start,
      end: end ?? null,
      interval,
      ratePence: pence(rate),
    }));
  return {
    name: plan.name || null,
    basePence: pence(plan.price),
    byTime: bands(plan.per_min_pricing),
    byDistance: bands(plan.per_km_pricing),
  };
}

/** What a scheme's vehicle types are. A null id stands for a count that names no type. */
class Vehicles {
  private readonly types: Map<string | null, VehicleType>;
  private readonly tariffs = new Map<string | null, HireTariff | null>();

  constructor(
    private readonly scheme: HireScheme,
    types: VehicleType[],
    private readonly plans: (Plan | null)[],
  ) {
    this.types = new Map(types.map((type) => [type.vehicle_type_id, type]));
    if (types.length === 1) this.types.set(null, types[0]);
  }

  suits(typeId: string | null): boolean {
    const { mode } = this.scheme;
    const type = this.types.get(typeId);
    return type ? FORM_FACTORS[mode].includes(type.form_factor) : !OTHER_VEHICLE_NAMES[mode].test(typeId ?? '');
  }

  stock(typeId: string | null, count: number): HireStock {
    if (!this.tariffs.has(typeId)) this.tariffs.set(typeId, this.findTariff(typeId));
    const seats = this.types.get(typeId)?.rider_capacity || this.scheme.seats;
    return { count, seats, tariff: this.tariffs.get(typeId) ?? null };
  }

  /** With several plans and nothing to choose between them, the price is unknown: one may be a yearly pass. */
  private findTariff(typeId: string | null): HireTariff | null {
    const { scheme, plans } = this;
    if (scheme.tariff) return configuredTariff(scheme.tariff);
    const planId = this.types.get(typeId)?.default_pricing_plan_id ?? scheme.pricingPlanId;
    if (planId !== null) return tariffOf(plans.find((plan) => plan?.plan_id === planId));
    return plans.length === 1 ? tariffOf(plans[0]) : null;
  }
}

function docksAt(station: Station, status: Status, vehicles: Vehicles): number | null {
  if (!status.is_installed || !status.is_returning) return 0;
  const hasNoDocks = station.is_virtual_station && !station.capacity && !status.num_docks_available;
  if (hasNoDocks || station.is_valet_station) return null;
  if (status.vehicle_docks_available?.length) {
    const fitting = status.vehicle_docks_available.filter((docks) =>
      docks.vehicle_type_ids.some((typeId) => vehicles.suits(typeId)),
    );
    return fitting.reduce((sum, docks) => sum + docks.count, 0);
  }
  return status.num_docks_available ?? null;
}

function stockAt(status: Status, vehicles: Vehicles): HireStock[] {
  if (!status.is_installed || !status.is_renting) return [];
  const counts = status.vehicle_types_available?.length
    ? status.vehicle_types_available
    : [{ vehicle_type_id: null, count: status.num_vehicles_available ?? status.num_bikes_available ?? 0 }];
  return counts
    .filter(({ vehicle_type_id: typeId }) => vehicles.suits(typeId))
    .map(({ vehicle_type_id: typeId, count }) => vehicles.stock(typeId, count));
}

/** A scheme's stations as of `now` (epoch milliseconds). Documents that can't be used throw a `FeedError`. */
export function readGbfs(scheme: HireScheme, documents: GbfsDocuments, now: number): HireFleet {
  const fileOf = (name: keyof GbfsDocuments): string => `${scheme.id}/${name}.json`;
  const { station_information: information, station_status: status } = documents;
  const { vehicle_types: typeList, system_pricing_plans: planList } = documents;
  const stations = parseRecords(fileOf('station_information'), 'stations', stationSchema, information);
  const statuses = parseRecords(fileOf('station_status'), 'stations', statusSchema, status);
  const header = parseDocument(fileOf('station_status'), headerSchema, status);
  const types = typeList ? parseRecords(fileOf('vehicle_types'), 'vehicle_types', vehicleTypeSchema, typeList) : [];
  const plans = plansSchema.parse(planList);
  const vehicles = new Vehicles(scheme, types, plans);

  const statusById = new Map(statuses.map((each) => [each.station_id, each]));
  const stationsById = new Map(stations.map((each) => [each.station_id, each]));
  return {
    operator: { id: scheme.id, name: scheme.name, phone: scheme.phone },
    mode: scheme.mode,
    minimumMinutes: scheme.minimumMinutes ?? USUAL_MINIMUM_MINUTES[scheme.mode],
    staleAt: Math.min(header.last_updated, now) + Math.min(header.ttl * 1000, LONGEST_TTL_MS) + GRACE_MS,
    stations: [...stationsById.values()].flatMap((station): HireStation[] => {
      const { station_id: id, name, lat, lon } = station;
      const current = statusById.get(id);
      if (!current || (lat === 0 && lon === 0)) return [];
      return [{ id, name, lat, lon, stock: stockAt(current, vehicles), docks: docksAt(station, current, vehicles) }];
    }),
  };
}
