import type { Mode } from '../mode';
import type { Leg } from './journey';
import { partySize, type Party } from './party';

export const CO2_GRAMS_PER_KM: Record<Mode, number> = {
  bus: 100,
  rail: 35,
  taxi: 150,
  drt: 120,
  car: 170,
  car_club: 120,
  bike_hire: 0,
  cycle: 0,
  walk: 0,
};

/** For one traveller, rounded once at the end. */
export function co2Grams(legs: readonly Pick<Leg, 'mode' | 'distanceM'>[]): number {
  return Math.round(legs.reduce((sum, leg) => sum + leg.distanceM * CO2_GRAMS_PER_KM[leg.mode], 0) / 1000);
}

/** The party shares one of these, so its CO₂ counts once. */
export function isSharedByParty(mode: Mode): boolean {
  return mode === 'taxi' || mode === 'car' || mode === 'car_club';
}

/** What screens show and sort by. For one traveller it is the journey's own `co2Grams`. */
export function partyCo2Grams(legs: readonly Pick<Leg, 'mode' | 'distanceM'>[], party: Party): number {
  return co2Grams(
    legs.map(({ mode, distanceM }) => ({
      mode,
      distanceM: distanceM * (isSharedByParty(mode) ? 1 : partySize(party)),
    })),
  );
}

type KnownPrice = Pick<Leg, 'pricePence'> & Partial<Pick<Leg, 'fromPence'>>;

export function knownPricePence(legs: readonly KnownPrice[]): number {
  return legs.reduce((sum, leg) => sum + (leg.pricePence ?? leg.fromPence ?? 0), 0);
}

export function totalPricePence(legs: readonly Pick<Leg, 'pricePence'>[]): number | null {
  return legs.some((leg) => leg.pricePence === null) ? null : knownPricePence(legs);
}

export function countChanges(legs: readonly Pick<Leg, 'mode' | 'staysAboard'>[]): number {
  return Math.max(0, legs.filter((leg) => leg.mode !== 'walk' && !leg.staysAboard).length - 1);
}
