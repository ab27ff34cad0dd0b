import type { PriceLine } from '@/lib/domain/journey/journey';

import { type HireStock, type HireTariff, QUARTER_HOUR_MIN, type TariffBand } from '../model/hire';
import { Bill } from './bill';
import { kilometres } from './price-lines';

/** How long vehicles are out for, and the shortest hire that is charged for. */
export interface HireUse {
  seconds: number;
  distanceM: number;
  minimumMinutes: number;
}

function chargesIn({ start, end, interval }: TariffBand, used: number): number {
  const inBand = Math.min(used, end ?? Infinity) - start;
  if (inBand <= 0) return 0;
  return interval === 0 ? 1 : Math.ceil(inBand / interval);
}

/** Each band is shown as a rate per minute, hour or kilometre. */
function chargeTariff(
  bill: Bill,
  { name, basePence, byTime, byDistance }: HireTariff,
  minutes: number,
  km: number,
  vehicles: number,
): Bill {
  const charge = (band: TariffBand, used: number, kind: PriceLine['kind'], unitSize: number): void => {
    const charges = chargesIn(band, used) * vehicles;
    const unitsPerCharge = band.interval / unitSize;
    if (band.interval === 0) bill.add('base', charges, band.ratePence, name);
    else bill.add(kind, charges * unitsPerCharge, band.ratePence / unitsPerCharge, name);
  };
  bill.add('base', vehicles, basePence, name);
  for (const band of byTime) {
    if (band.interval >= QUARTER_HOUR_MIN) charge(band, minutes, 'per_hour', 60);
    else charge(band, minutes, 'per_minute', 1);
  }
  for (const band of byDistance) charge(band, km, 'per_km', 1);
  return bill;
}

function chargeAlike(
  bill: Bill,
  tariff: HireTariff,
  vehicles: number,
  { seconds, distanceM, minimumMinutes }: HireUse,
): Bill {
  const [before, minutes, km] = [bill.pence, Math.ceil(seconds / 60), kilometres(distanceM)];
  chargeTariff(bill, tariff, minutes, km, vehicles);
  const leastPence =
    minutes < minimumMinutes ? chargeTariff(new Bill(), tariff, minimumMinutes, km, vehicles).pence : 0;
  bill.add('minimum', 1, Math.max(0, Math.max(0, leastPence) - (bill.pence - before)));
  return bill;
}

/** Charges for `wanted` vehicles, the cheapest of some stock. */
export function chargeHire(bill: Bill, stock: readonly HireStock[], wanted: number, use: HireUse): void {
  const penceFor = ({ tariff }: HireStock): number =>
    tariff ? chargeAlike(new Bill(), tariff, 1, use).pence : Number.MAX_VALUE;
  for (const { count, tariff } of stock.length > 1 ? stock.toSorted((a, b) => penceFor(a) - penceFor(b)) : stock) {
    const taken = tariff ? Math.min(count, wanted) : 0;
    if (tariff && taken > 0) chargeAlike(bill, tariff, taken, use);
    wanted -= taken;
  }
  if (wanted > 0) bill.isWhole = false;
}
