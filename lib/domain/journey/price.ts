import type { LegPrice } from './journey';
import { knownPricePence } from './totals';

/** How much of a price is known. `pence` is the sum of the known legs. */
export interface Price {
  kind: 'exact' | 'estimate' | 'partial' | 'unknown';
  pence: number;
}

export function priceOf(legs: readonly Pick<LegPrice, 'pricePence' | 'priceKind'>[]): Price {
  const pence = knownPricePence(legs);
  if (legs.some((leg) => leg.pricePence === null)) return { kind: pence > 0 ? 'partial' : 'unknown', pence };
  return { kind: legs.some((leg) => leg.priceKind === 'estimate') ? 'estimate' : 'exact', pence };
}

export function isComplete(price: Price): boolean {
  return price.kind === 'exact' || price.kind === 'estimate';
}
