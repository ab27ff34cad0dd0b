import type { LegPrice } from '@/lib/domain/journey';
import { type Party, partySize } from '@/lib/domain/party';

import { type MeteredTrip, estimatedPrice, kilometres, priceLine } from './metered-price';
import type { OwnCar } from './settings';

/** The party has a seat each, and someone old enough to drive. */
export function canDrive(car: Pick<OwnCar, 'seats'>, party: Party): boolean {
  return partySize(party) <= car.seats && party.children < partySize(party);
}

export function carPrice(car: OwnCar, trip: Pick<MeteredTrip, 'distanceM'>): LegPrice {
  return estimatedPrice([priceLine('per_km', kilometres(trip.distanceM), car.runningCostPerKmPence)]);
}
