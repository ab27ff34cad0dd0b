import type { LegPrice, PriceLine } from '@/lib/domain/journey/journey';
import type { Party } from '@/lib/domain/journey/party';

import { type Fares, onDemandKey, type Rider, RIDERS } from '../model/fares';
import type { Schedule } from '../model/schedule';
import { BestStates, settled } from './best-states';
import { FareBook, type Price } from './fare-book';
import { type FareRide, fareRideOf, timeframesAt, type TripRide } from './fare-ride';
import { unknownPrice } from './price-lines';

const LINE_KINDS = { adults: 'adult', children: 'child', busPass: 'bus_pass' } as const;

const keptByFares = new WeakMap<Fares, Partial<Record<Rider, BestStates>>>();

export interface OnDemandRide {
  feedId: string;
  routeId: string;
  /** A stop, a location or a location group. */
  fromId: string;
  toId: string;
  /** Epoch seconds. */
  departAt: number;
  arriveAt: number;
}

/** The cheapest valid tickets for a journey's rides, in order. Each ticket's price is on the first ride that it covers. */
export function priceRides(fares: Fares, schedule: Schedule, rides: readonly TripRide[], party: Party): LegPrice[] {
  const fareRides = rides.map((ride, index) => fareRideOf(fares, schedule, ride, rides[index + 1]?.staysAboard));
  return priceFareRides(fares, fareRides, party);
}

export function priceOnDemandRide(fares: Fares, { services }: Schedule, ride: OnDemandRide, party: Party): LegPrice {
  const { feedId, departAt, arriveAt } = ride;
  const routeClass = fares.classOfOnDemandRoute.get(onDemandKey(feedId, ride.routeId));
  if (routeClass === undefined) return unknownPrice();
  const placeOf = (id: string): number => fares.placeOfOnDemandStop.get(onDemandKey(feedId, id)) ?? 0;
  const from = { place: placeOf(ride.fromId), timeframes: timeframesAt(fares, services, departAt) };
  const to = { place: placeOf(ride.toId), timeframes: timeframesAt(fares, services, arriveAt) };
  const fareRide = { routeClass, from, to, through: [], departAt, arriveAt, staysAboard: false, goesOn: false };
  return priceFareRides(fares, [fareRide], party)[0];
}

function priceFareRides(fares: Fares, rides: readonly FareRide[], party: Party): LegPrice[] {
  const riders = RIDERS.filter((rider) => party[rider] > 0);
  const pricesByRider = riders.map((rider) => pricesFor(fares, rider, rides));
  return rides.map((_, index) => {
    const lines: PriceLine[] = [];
    let pricePence = 0;
    let isEstimate = false;
    let isCovered = false;
    for (const [at, rider] of riders.entries()) {
      const price = pricesByRider[at][index];
      if (price === null) return unknownPrice();
      isCovered ||= price === undefined;
      if (price === undefined) continue;
      const pence = price.pence * party[rider];
      lines.push({ kind: LINE_KINDS[rider], name: price.name, quantity: party[rider], unitPence: price.pence, pence });
      pricePence += pence;
      isEstimate ||= price.isEstimate;
    }
    if (isCovered && pricePence === 0) return { pricePence, fromPence: null, priceKind: 'included', priceLines: [] };
    return { pricePence, fromPence: null, priceKind: isEstimate ? 'estimate' : 'exact', priceLines: lines };
  });
}

/** By ride: null where no fare is known, and undefined where an earlier ticket covers it. */
function pricesFor(fares: Fares, rider: Rider, rides: readonly FareRide[]): (Price | null | undefined)[] {
  const kept = keptByFares.get(fares) ?? {};
  keptByFares.set(fares, kept);
  const best = (kept[rider] ??= new BestStates(new FareBook(fares, rider)));
  const states = rides.reduce((before, ride, index) => best.after(before, ride, index), BestStates.AT_START);
  const prices = new Array<Price | null | undefined>(rides.length);
  for (let payment = settled(states).paid; payment; payment = payment.before) prices[payment.ride] = payment.price;
  return prices;
}
