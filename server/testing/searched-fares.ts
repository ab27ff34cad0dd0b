import { expect } from 'vitest';

import type { Traveller } from '@/lib/domain/journey/travellers';

import type { FareNetwork, TripRide } from '../fares/rides/fare-ride';
import { pricingFor } from '../fares/search/search-pricing';
import { NONE } from '../model/schedule';
import { type FareStep, NO_TICKETS, type Payer, type Pricing, UNKNOWN_PENCE } from '../routing/transit/pricing';
import { inTurn } from '../routing/transit/stretches';

/** A ride's route, and its stops in the order in which the search meets them. */
type Met = { route: number; stops: number[] };

export function stepBy(pricing: Pricing, state: number, rides: readonly TripRide[], joins: number[] = []): FareStep {
  return inTurn(state, rides.length, (before, at) => {
    const { trip, fromPosition, toPosition, departAt, arriveAt } = rides[at];
    return pricing.ride(before, trip, fromPosition, toPosition, departAt, arriveAt, joins[at] ?? 0);
  });
}

/** By zone: the least for the rides after any at which a ticket of a range ends there. */
function onwardBy(pricing: Pricing, payer: Payer, range: number, rides: readonly Met[]): number[] {
  const { routes, zoneCount, zoneOf } = pricing.ranges[range];
  const onward = new Array<number>(zoneCount).fill(Infinity);
  rides.forEach(({ route, stops }, at) => {
    const zone = routes.includes(route) ? zoneOf(stops[1]) : NONE;
    if (zone !== NONE) onward[zone] = Math.min(onward[zone], leastAfresh(pricing, payer, rides.slice(at + 1)));
  });
  return onward;
}

function leastAfresh(pricing: Pricing, payer: Payer, rides: readonly Met[]): number {
  if (rides.length === 0) return 0;
  const prices = pricing.ranges.flatMap(({ routes, zoneOf }, range) =>
    routes.includes(rides[0].route)
      ? onwardBy(pricing, payer, range, rides).map(
          (pence, zone) => pence + (payer.leastPenceTo(range, zone)[zoneOf(rides[0].stops[0])] ?? Infinity),
        )
      : [],
  );
  return Math.min(...prices);
}

/** What the search takes some rides to cost, departing and arriving. It checks that the bounds hold after each ride. */
export function searchedPence(network: FareNetwork, travellers: Traveller[], rides: readonly TripRide[]): number[] {
  const { trips, calls } = network.schedule;
  return (['first_to_last', 'last_to_first'] as const).map((order) => {
    const pricing = pricingFor(network, travellers, rides[0]?.departAt ?? 0)(order);
    const inOrder = <Item>(items: readonly Item[]): Item[] =>
      order === 'first_to_last' ? [...items] : items.toReversed();
    const all = inOrder(rides);
    const met = all.map(({ trip, fromPosition, toPosition }) => ({
      route: trips.route[trip],
      stops: inOrder([fromPosition, toPosition]).map((position) => calls.stop[trips.firstCall[trip] + position]),
    }));
    for (let done = 0; done < all.length; done++) {
      const [rest, states] = [met.slice(done), stepBy(pricing, NO_TICKETS, all.slice(0, done)).choices];
      const totals = states.map(({ state }) => stepBy(pricing, state, all.slice(done)).pence);
      states.forEach(({ state }, at) => {
        const least = pricing.payers.reduce((sum, payer) => {
          const held = payer.leastWithTickets(state, (range) => onwardBy(pricing, payer, range, rest));
          return sum + (held.isOpen ? held.pence : Math.min(held.pence, leastAfresh(pricing, payer, rest)));
        }, 0);
        if (totals[at] < UNKNOWN_PENCE / 2) expect(least).toBeLessThanOrEqual(totals[at]);
        const isBounded = states.every(
          (other, by) => totals[at] <= totals[by] + pricing.handicapPence(state, other.state),
        );
        expect(isBounded).toBe(true);
      });
    }
    return stepBy(pricing, NO_TICKETS, all).pence;
  });
}
