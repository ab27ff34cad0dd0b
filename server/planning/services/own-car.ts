import type { LegPrice } from '@/lib/domain/journey/journey';
import { type Party, partySize } from '@/lib/domain/journey/party';

import { type MeteredTrip, estimatedPrice, kilometres, priceLine } from '../../fares/price-lines';
import type { OwnCar } from '../../model/services';

/** The party has a seat each, and someone old enough to drive. */
export function canDrive(car: Pick<OwnCar, 'seats'>, party: Party): boolean {
  return partySize(party) <= car.seats && party.children < partySize(party);
}

export function carPrice(car: OwnCar, trip: Pick<MeteredTrip, 'distanceM'>): LegPrice {
  return estimatedPrice([priceLine('per_km', kilometres(trip.distanceM), car.runningCostPerKmPence)]);
}
