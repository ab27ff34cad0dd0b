import { type FareNetwork, fareRideOf, travelDay, type TripRide } from './rides/fare-ride';

/** Journeys with one key take the same tickets, but for those that last a set time from when they are first used. */
export function fareKeyOf(network: FareNetwork, rides: readonly TripRide[]): string {
  return rides
    .map((ride) => {
      const { routeClass, from, to, met, through, staysAboard, departAt } = fareRideOf(network, ride);
      const day = travelDay(network.fares, departAt);
      return [routeClass, from.place, from.met, to.place, to.met, met, through, staysAboard, day].join(' ');
    })
    .join('/');
}
