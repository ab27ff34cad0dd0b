import type { PriceLine } from '@/lib/domain/journey/journey';

import { priceLine } from '../../fares/price-lines';
import { type HireTariff, QUARTER_HOUR_MIN, type TariffBand } from '../../model/hire';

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
