import type { TaxiTariff } from '../../model/services';
import type { LeastRates } from '../streets/fan';
import { MINUTE_SEC } from '../time';

export type Meter = Pick<TaxiTariff, 'basePence' | 'perKmPence' | 'perMinutePence'>;

/** Distance is charged to the nearest tenth of a kilometre, and then to the nearest penny. */
const [ROUNDING_M, ROUNDING_PENCE] = [50, 0.5];

export function leastRatesOf({ basePence, perKmPence, perMinutePence }: Meter): LeastRates {
  const pencePerM = perKmPence / 1000;
  const pence = basePence - pencePerM * ROUNDING_M - ROUNDING_PENCE;
  return { pence, pencePerM, pencePerSec: perMinutePence / MINUTE_SEC };
}

/** No drive longer than this costs less than a price. */
export function reachAt(meter: Meter, maxPence: number): number {
  const { pence, pencePerM } = leastRatesOf(meter);
  return maxPence > meter.basePence ? (maxPence - pence) / pencePerM : 0;
}
