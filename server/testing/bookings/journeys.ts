import { MINUTE_MS } from '@/lib/domain/instant';
import type { JourneyOption, Leg } from '@/lib/domain/journey/journey';
import { ONE_ADULT, type Party } from '@/lib/domain/journey/party';
import { totalPricePence } from '@/lib/domain/journey/totals';
import { isTimetabled, type Mode } from '@/lib/domain/mode';

import { signedJson } from '../../journeys/signature';

export const SIGNING_KEY = 'test';
export const FRONT_DOOR = { lat: 55.598765, lon: -2.721234 };

const LEG_MS = 20 * MINUTE_MS;
const UNBOOKABLE: string[] = ['walk', 'cycle', 'car'];

function legOf(text: string, index: number, count: number, departMs: number): Leg {
  const [mode, price, operatorId = mode] = text.trim().split(' ');
  const bookable = !UNBOOKABLE.includes(mode);
  const pricePence = price === '?' ? null : Number(price ?? 0);
  const isLast = index === count - 1;
  return {
    id: `leg-${index}`,
    mode: mode as Mode,
    vehicle: null,
    fromPence: null,
    availabilityUnknown: false,
    operatorId: bookable ? operatorId : null,
    operatorName: bookable ? `The ${operatorId} company` : null,
    operatorPhone: bookable ? '0131 496 0999' : null,
    from: index === 0 ? FRONT_DOOR : { lat: 55.6, lon: -2.75 },
    to: { lat: 55.6, lon: -2.75 },
    fromName: index === 0 ? '' : `Stop ${index}`,
    toName: isLast ? '' : `Stop ${index + 1}`,
    departAt: new Date(departMs + index * LEG_MS).toISOString(),
    arriveAt: new Date(departMs + (index + 1) * LEG_MS).toISOString(),
    pricePence,
    priceKind: pricePence === null ? 'unknown' : 'exact',
    priceLines: [],
    delayMin: null,
    arrivalDelayMin: null,
    cancelled: false,
    distanceM: 10_000,
    polyline: '',
    estimated: false,
    stepFree: 'unknown',
    bookable,
    bookBy: null,
    vehicleRef: null,
    stationId: null,
    tripId: null,
    serviceDate: null,
    routeId: null,
    line: null,
    headsign: null,
    steps: [],
    staysAboard: false,
    changeSec: 0,
    stops: [],
  };
}

/**
 * A signed journey of 20-minute legs, from a line like `rail 1410, walk, taxi ? cabs`. Each leg is a mode, a
 * price in pence or `?`, and an operator, which by default is named after the mode.
 */
export function journeyOf(line: string, departAt: Date, edit = (leg: Leg, _index: number): Leg => leg): JourneyOption {
  const legs = line
    .split(',')
    .map((text, index, all) => edit(legOf(text, index, all.length, departAt.getTime()), index));
  const option = {
    id: line,
    ref: '',
    marginal: false,
    wayId: line,
    legs,
    departAt: legs[0].departAt,
    arriveAt: legs[legs.length - 1].arriveAt,
    durationMin: (legs.length * LEG_MS) / MINUTE_MS,
    totalPricePence: totalPricePence(legs),
    changes: 0,
    co2Grams: 0,
    party: ONE_ADULT,
    travellers: [{ age: 'adult' as const }],
    needs: null,
    areas: [],
    askedFor: departAt.toISOString(),
    fetchedAt: departAt.toISOString(),
  };
  return JSON.parse(signedJson(option, SIGNING_KEY)) as JourneyOption;
}

/** Fares are per person and half for a child, with buses free to pass holders. Other prices are per vehicle. */
export function repriced(journey: JourneyOption, legIds: string[], party: Party, risePence: number): Leg[] {
  return journey.legs
    .filter((leg) => legIds.includes(leg.id))
    .map((leg) => {
      const fares = party.adults + party.children / 2 + (leg.mode === 'bus' ? 0 : party.busPass);
      const pricePence = leg.pricePence && (leg.pricePence + risePence) * (isTimetabled(leg.mode) ? fares : 1);
      return { ...leg, pricePence };
    });
}
