import type { PriceLine } from '@/lib/domain/journey';

import { priceLine } from './metered-price';
import type { HireScheme } from './settings';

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

const QUARTER_HOUR_MIN = 15;

export function configuredTariff(tariff: NonNullable<HireScheme['tariff']>): HireTariff {
  const every = (interval: number, ratePence: number): TariffBand => ({ start: 0, end: null, interval, ratePence });
  return {
    name: null,
    basePence: tariff.basePence,
    byTime: [every(1, tariff.perMinutePence), every(QUARTER_HOUR_MIN, tariff.perHourPence / 4)],
    byDistance: [every(1, tariff.perKmPence)],
  };
}

function chargesIn({ start, end, interval }: TariffBand, used: number): number {
  const inBand = Math.min(used, end ?? Infinity) - start;
  if (inBand <= 0) return 0;
  return interval === 0 ? 1 : Math.ceil(inBand / interval);
}

/** The working for `vehicles` hires alike. Each band is shown as a rate per minute, hour or kilometre. */
export function tariffLines(tariff: HireTariff, minutes: number, km: number, vehicles: number): PriceLine[] {
  const line = (band: TariffBand, used: number, kind: PriceLine['kind'], unitSize: number): PriceLine => {
    const charges = chargesIn(band, used) * vehicles;
    if (band.interval === 0) return priceLine('base', charges, band.ratePence, tariff.name);
    const unitsPerCharge = band.interval / unitSize;
    return priceLine(kind, charges * unitsPerCharge, band.ratePence / unitsPerCharge, tariff.name);
  };
  return [
    priceLine('base', vehicles, tariff.basePence, tariff.name),
    ...tariff.byTime.map((band) =>
      band.interval >= QUARTER_HOUR_MIN ? line(band, minutes, 'per_hour', 60) : line(band, minutes, 'per_minute', 1),
    ),
    ...tariff.byDistance.map((band) => line(band, km, 'per_km', 1)),
  ];
}
