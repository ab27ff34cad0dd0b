import { z } from 'zod';

import { type LegPrice, penceSchema } from './journey';
import { knownPricePence } from './totals';

/** How much of a price is known. `pence` is the sum of the known legs. */
export const priceSchema = z.object({ kind: z.enum(['exact', 'estimate', 'partial', 'unknown']), pence: penceSchema });
export type Price = z.infer<typeof priceSchema>;

export function priceOf(legs: readonly Pick<LegPrice, 'pricePence' | 'priceKind'>[]): Price {
  const pence = knownPricePence(legs);
  if (legs.some((leg) => leg.pricePence === null)) return { kind: pence > 0 ? 'partial' : 'unknown', pence };
  return { kind: legs.some((leg) => leg.priceKind === 'estimate') ? 'estimate' : 'exact', pence };
}

export function isComplete(price: Price): boolean {
  return price.kind === 'exact' || price.kind === 'estimate';
}
