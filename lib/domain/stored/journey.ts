import { z } from 'zod';

import type { JourneyOption, Leg, PriceLine } from '../journey/journey';
import { travellersOf } from '../journey/travellers';
import type { AreaCode } from '../region/council-area';
import { each, flag, number, point, text, word } from './format';

export const storedParty = z.object(each(number, 'adults', 'children', 'busPass'));
export const storedArea = z.object({ code: word<AreaCode>(), name: text });

export const storedPriceLine = z.object({
  kind: word<PriceLine['kind']>(),
  name: text.nullable(),
  ...each(number, 'quantity', 'unitPence', 'pence'),
});

const storedLeg = z.object({
  ...each(text, 'id', 'fromName', 'toName', 'departAt', 'arriveAt', 'polyline'),
  ...each(text.nullable(), 'operatorId', 'operatorName', 'operatorPhone', 'bookBy', 'vehicleRef', 'stationId'),
  ...each(text.nullable(), 'tripId', 'serviceDate', 'routeId', 'line', 'headsign'),
  ...each(number, 'distanceM', 'changeSec'),
  ...each(number.nullable(), 'pricePence', 'delayMin', 'arrivalDelayMin'),
  ...each(flag, 'cancelled', 'estimated', 'bookable', 'staysAboard'),
  ...each(point, 'from', 'to'),
  mode: word<Leg['mode']>(),
  vehicle: word<NonNullable<Leg['vehicle']>>().nullable(),
  stepFree: word<Leg['stepFree']>(),
  priceKind: word<Leg['priceKind']>(),
  priceLines: z.array(storedPriceLine),
  stops: z.array(point.extend(each(text, 'stopId', 'name', 'arriveAt', 'departAt'))),
});

export const storedJourney = z.object({
  ...each(text, 'id', 'wayId', 'departAt', 'arriveAt', 'fetchedAt', 'signature'),
  ...each(number, 'durationMin', 'changes', 'co2Grams'),
  totalPricePence: number.nullable(),
  legs: z.array(storedLeg).min(1),
  party: storedParty,
  needs: word<NonNullable<JourneyOption['needs']>>().nullable(),
  areas: z.array(storedArea),
});
export type StoredJourney = z.infer<typeof storedJourney>;

export function upgradePriceLine(line: z.infer<typeof storedPriceLine>): PriceLine {
  return line;
}

export function upgradeLeg(leg: z.infer<typeof storedLeg>): Leg {
  return {
    fromPence: null,
    availabilityUnknown: false,
    steps: [],
    ...leg,
    priceLines: leg.priceLines.map(upgradePriceLine),
  };
}

/** A journey that has gained a field no longer matches its signature, so it is searched for again to be booked. */
export function upgradeJourney(journey: StoredJourney): JourneyOption {
  const travellers = travellersOf(journey.party);
  return {
    travellers,
    ref: '',
    marginal: false,
    askedFor: journey.departAt,
    ...journey,
    legs: journey.legs.map(upgradeLeg),
  };
}
