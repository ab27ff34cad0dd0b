import { hasAdult, type Traveller } from '@/lib/domain/journey/travellers';
import type { NamedPoint } from '@/lib/domain/places/place';

import { kilometres } from '../../fares/price-lines';
import { NONE } from '../../model/schedule';
import type { CarPark } from '../../model/services';
import type { SiteTrip } from '../../routing/streets/site-trips';
import { COST } from '../cost';
import type { PlanRequest } from '../request';
import type { Fan, LeastRates } from '../streets/fan';
import type { Service, StreetLeg, StreetPath } from '../streets/street-path';
import type { StreetSearch } from '../streets/street-search';
import { MINUTE_SEC } from '../time';
import type { StreetModeRules } from './mode';
import { leastRatesOf, type Meter, reachAt } from './meter';
import { ownVehiclePaths } from './own-vehicle';

/** The party has a seat each, and someone old enough to drive. */
export function canDrive(seats: number, travellers: readonly Traveller[]): boolean {
  return travellers.length <= seats && hasAdult(travellers);
}

/** A car's service, for a drive that ends in a car park: what it cost anyway, and the parking. */
function parkedIn(service: Service, carPark: CarPark, { network, staySec, time }: PlanRequest): Service {
  const charge: Service['charge'] = (bill, leg, departAt = time) => {
    service.charge?.(bill, leg, departAt);
    const from = departAt + leg.seconds;
    const stay = leg.kept?.staySec ?? staySec;
    const pence = network.parking.penceAt(carPark, stay === null ? null : { from, until: from + stay });
    if (pence === null) bill.isWhole = false;
    else bill.add('parking', 1, pence, carPark.name);
  };
  return { ...service, charge, unknownPence: COST.unknownPence.parking };
}

/** Drives from one place to the search's targets, where the car is left. A club's price is for the hire alone. */
export function drivesToPark(
  search: StreetSearch,
  service: Service,
  start: NamedPoint,
  walk: StreetLeg | null,
  rates: LeastRates,
): Fan {
  const { request } = search;
  const { parking, stops } = request.network;
  const byCarPark = new Map<CarPark | null, Service[]>();
  const pathBy = (trip: SiteTrip): StreetPath => {
    const point = search.pointOf(trip.site);
    const carPark = service.mode === 'car' ? parking.carParkAt(point) : null;
    let services = byCarPark.get(carPark);
    if (!services) {
      const parked = carPark ? parkedIn(service, carPark, request) : service;
      byCarPark.set(carPark, (services = [parked, { ...parked, botherSec: COST.kerbsideSec }]));
    }
    const site = trip.site === NONE ? null : parking.siteAt(point);
    const isKerbside = trip.site !== NONE && !site && !stops.isStation[trip.site];
    const end = site ? { ...point, name: site.name } : point;
    return search.path(trip.site, walk, search.leg(services[Number(isKerbside)], start, end, trip));
  };
  return search.fan(service, walk, search.drivesFrom(start), rates, (trip) => [pathBy(trip)]);
}

function meterOf({ network }: PlanRequest): Meter {
  return { basePence: 0, perKmPence: network.data.services.car.runningCostPerKmPence, perMinutePence: 0 };
}

/** It comes last only from where it is known to be parked, and is then home, where parking costs nothing. */
export const car: StreetModeRules = {
  tier: 'own',
  streets: 'drive',
  paths(search) {
    const { network, travellers } = search.request;
    const { seats, runningCostPerKmPence } = network.data.services.car;
    if (!canDrive(seats, travellers)) return [];
    const service: Service = {
      mode: 'car',
      facts: { stepFree: 'yes' },
      handlingSec: 3 * MINUTE_SEC,
      isDriven: false,
      charge: (bill, { distanceM }) => bill.add('per_km', kilometres(distanceM), runningCostPerKmPence),
    };
    const rates = leastRatesOf(meterOf(search.request));
    return ownVehiclePaths(search, 'car', {
      limit: { maxSeconds: Infinity },
      fromDoor: () => (search.end === 'access' ? [drivesToPark(search, service, search.door, null, rates)] : []),
      serviceTo: () => service,
    });
  },
  reachM: (request, pence) => reachAt(meterOf(request), pence),
};
