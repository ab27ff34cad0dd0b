import type { Leg, RideFacts } from '@/lib/domain/journey/journey';

import { bookByAt, bookingTerms } from './booking-terms';
import { CallRule, headsignAt, type Schedule } from './schedule';

/** Positions count from 0 within the trip. */
interface Ride {
  trip: number;
  day: number;
  fromPosition: number;
  toPosition: number;
}

function arrangement(rules: number, phone: number, ask: number): RideFacts['boarding'] {
  return rules & phone ? 'phone' : rules & ask ? 'ask' : undefined;
}

/** All that the feed tells a traveller about a ride, as fields of its leg. */
export function rideFacts(
  schedule: Schedule,
  { trip, day, fromPosition, toPosition }: Ride,
): RideFacts & Pick<Leg, 'headsign' | 'operatorPhone' | 'bookBy'> {
  const { trips, calls, stops, routes, agencies } = schedule;
  const from = trips.firstCall[trip] + fromPosition;
  const to = trips.firstCall[trip] + toPosition;
  const route = routes[trips.route[trip]];
  const agency = agencies[route.agency];
  const facts: ReturnType<typeof rideFacts> = {
    headsign: headsignAt(schedule, trip, fromPosition),
    operatorPhone: agency.phone,
    bookBy: null,
  };
  const state = <Key extends keyof RideFacts>(key: Key, value: RideFacts[Key] | null | false): void => {
    if (value) (facts as RideFacts)[key] = value;
  };
  state('platform', stops.platform[calls.stop[from]]);
  state('arrivalPlatform', stops.platform[calls.stop[to]]);
  state('tripName', trips.shortName[trip]);
  state('boarding', arrangement(calls.rules[from], CallRule.phoneToBoard, CallRule.askToBoard));
  state('alighting', arrangement(calls.rules[to], CallRule.phoneToAlight, CallRule.askToAlight));
  state('approximate', (calls.rules[from] & CallRule.approximate) !== 0);
  state('headwayMin', Math.ceil(trips.headwaySec[trip] / 60));
  state('infoUrl', route.url ?? agency.url);

  const rules = [calls.details[calls.detail[from]].pickupRule, calls.details[calls.detail[to]].dropOffRule];
  if (rules.some(Boolean)) {
    facts.operatorPhone = bookingTerms(schedule, day, rules).phone ?? agency.phone;
    facts.bookBy = new Date(bookByAt(schedule, { trip, day, position: fromPosition }, rules) * 1000).toISOString();
  }
  return facts;
}
