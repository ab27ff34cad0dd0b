import type { LatLon } from '@/lib/domain/geo';

import type { HireScheme } from './services';

/** A GBFS pricing segment: `ratePence` for each `interval` begun between `start` and `end`, or once if it is 0. */
export interface TariffBand {
  start: number;
  end: number | null;
  interval: number;
  ratePence: number;
}

export interface HireTariff {
  name: string | null;
  basePence: number;
  /** In minutes. */
  byTime: TariffBand[];
  /** In kilometres. */
  byDistance: TariffBand[];
}

export const QUARTER_HOUR_MIN = 15;

export function configuredTariff(tariff: NonNullable<HireScheme['tariff']>): HireTariff {
  const every = (interval: number, ratePence: number): TariffBand => ({ start: 0, end: null, interval, ratePence });
  return {
    name: null,
    basePence: tariff.basePence,
    byTime: [every(1, tariff.perMinutePence), every(QUARTER_HOUR_MIN, tariff.perHourPence / 4)],
    byDistance: [every(1, tariff.perKmPence)],
  };
}

export type HireMode = HireScheme['mode'];

/** The vehicles of one type that can be taken from a station now. */
export interface HireStock {
  count: number;
  seats: number;
  /** Null when no price in pounds is known. */
  tariff: HireTariff | null;
}

export interface HireStation extends LatLon {
  id: string;
  name: string;
  /** Empty at a station that is not renting. */
  stock: HireStock[];
  /** Empty docks: 0 at a station that is not taking returns, and null at a bay that always has room. */
  docks: number | null;
}

/** One scheme as its feed last described it. */
export interface HireFleet {
  operator: { id: string; name: string; phone: string | null };
  mode: HireMode;
  minimumMinutes: number;
  /** Epoch milliseconds, after which the counts can't be trusted. */
  staleAt: number;
  stations: HireStation[];
}

export type HireData = readonly HireFleet[];
