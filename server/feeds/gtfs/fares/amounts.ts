import type { RiderCategory } from '../../../model/fares';
import type { Column } from '../../csv/column';
import { MAX_FARE_PENCE, riderNamed } from '../../fares/names';

export const MAX_FARE_RULES = 3_000_000;
export const NOT_IN_POUNDS = 'fares that are not in pounds, which leave the price unknown';

/** Null for another currency. */
export function penceOf(amount: Column, currency: Column, { mayBeNegative = false } = {}): number | null {
  const value = amount.number();
  if (value < 0 && !mayBeNegative) throw amount.invalid('0 or more');
  const code = currency.required().toUpperCase();
  if (!/^[A-Z]{3}$/.test(code)) throw currency.invalid('a currency code such as GBP');
  if (code !== 'GBP') return null;
  const pence = Math.round(value * 100);
  if (Math.abs(pence) > MAX_FARE_PENCE) throw amount.invalid(`a fare of up to £${MAX_FARE_PENCE / 100}`);
  return pence;
}

/** GTFS gives no ages, so a young person's fare is nobody's that the party can name. */
export function categoryNamed(name: string): RiderCategory | 'other' | null {
  const rider = riderNamed(name);
  return rider === 'young_person' ? 'other' : rider;
}
