import type { Rider } from '../../../model/fares';
import type { Column } from '../../csv/column';

export const MAX_FARE_PENCE = 200_000;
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

/** In order: the first that a name matches decides. */
const RIDERS_BY_NAME: [RegExp, Rider | 'other'][] = [
  [/\b(infants?|toddlers?|under [1-7])\b/, 'other'],
  [/\badults?\b/, 'adults'],
  [/\b(child|children|kids?|youths?|juniors?|under 1[0-8]|u 1[0-8])\b/, 'children'],
  [/\b(concessions?|concessionary|entitlement|nec|bus pass holders?)\b/, 'busPass'],
  [/\b(seniors?|students?|disabled|reduced|discount(ed)?|railcard|veterans?|staff|dogs?|bikes?|bicycles?)\b/, 'other'],
];

/** GTFS has no code for a child's fare, so its name has to tell. Null where the name says nothing of who it is for. */
export function riderNamed(name: string): Rider | 'other' | null {
  const words = name.replace(/([a-z])([A-Z])/g, '$1 $2').match(/[a-z]+|\d+/gi) ?? [];
  const phrase = words.join(' ').toLowerCase();
  return RIDERS_BY_NAME.find(([pattern]) => pattern.test(phrase))?.[1] ?? null;
}
