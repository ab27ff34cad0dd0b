import type { Leg, RideFacts } from '@/lib/domain/journey/journey';

import { bookingTerms } from './booking-terms';
import { CallRule, headsignAt, type Schedule } from './schedule';
import { serviceDayStart } from './service-day';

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
    const { phone, noticeSec, deadline } = bookingTerms(schedule, day + trips.daysEarlier[trip], rules);
    const departAt = serviceDayStart(schedule.timeZone, day) + trips.startSec[trip] + calls.departSec[from];
    facts.operatorPhone = phone ?? agency.phone;
    facts.bookBy = new Date(Math.min(departAt - noticeSec, deadline ?? Infinity) * 1000).toISOString();
  }
  return facts;
}
