import type { Age, Railcard } from '@/lib/domain/journey/travellers';

import type { Card, Discount, Fares, Product } from '../../model/fares';
import { NONE } from '../../model/schedule';

/** Rail fares are sold in steps of 5p, and a discount is rounded in the traveller's favour. */
const STEP_PENCE = 5;

/** What one person pays for a ticket. */
export interface Share {
  pence: number;
  /** The card that gives this price. */
  card: Card | null;
  isEstimate: boolean;
}

/** The conditions that a ticket's two ways meet. A ticket used one way meets none on the way back. */
export interface Ways {
  out: readonly number[];
  back: readonly number[];
}

export function totalPence(shares: readonly Share[]): number {
  let pence = 0;
  for (const share of shares) pence += share.pence;
  return pence;
}

export function meetsAny(met: readonly number[], conditions: readonly number[]): boolean {
  for (const condition of conditions) if (met.includes(condition)) return true;
  return false;
}

function discounted(
  { discounts }: Product,
  adultPence: number,
  age: Age,
  railcard: Railcard | null,
  ways: Ways,
): Share | null {
  let best: Share | null = null;
  for (const discount of discounts) {
    if (discount.age !== age || discount.railcard !== railcard) continue;
    if (meetsAny(ways.out, discount.bars) || meetsAny(ways.back, discount.backBars)) continue;
    const pence = afterDiscount(adultPence, discount);
    if (!best || pence < best.pence) best = { pence, card: railcard, isEstimate: discount.isEstimate };
  }
  return best;
}

function afterDiscount(adultPence: number, { perMille, minPence, maxPence }: Discount): number {
  const rounded = Math.floor((adultPence * (1000 - perMille)) / 1000 / STEP_PENCE) * STEP_PENCE;
  return Math.min(Math.max(rounded, minPence), maxPence, adultPence);
}

/** A child with no fare of their own is charged as an adult, and that is an estimate. */
function plainShare({ prices }: Fares, row: number, product: Product, age: Age, ways: Ways): Share | null {
  const { card } = product;
  const adultPence = prices.adultPence[row];
  if (age === 'child' && prices.childPence[row] !== NONE) {
    return { pence: prices.childPence[row], card, isEstimate: false };
  }
  if (adultPence === NONE) return null;
  if (age === 'adult' || card === 'bus_pass') return { pence: adultPence, card, isEstimate: false };
  return discounted(product, adultPence, age, null, ways) ?? { pence: adultPence, card, isEstimate: adultPence > 0 };
}

/** One row's price for people who buy it together, with their railcard if that is good and cheaper in all. */
export function sharesOf(
  fares: Fares,
  row: number,
  ages: readonly Age[],
  railcard: Railcard | null,
  ways: Ways,
): Share[] | null {
  const product = fares.products[fares.prices.product[row]];
  const plain: Share[] = [];
  for (const age of ages) {
    const share = plainShare(fares, row, product, age, ways);
    if (!share) return null;
    plain.push(share);
  }
  const adultPence = fares.prices.adultPence[row];
  if (railcard === null || adultPence === NONE) return plain;

  const carded: Share[] = [];
  for (const [at, age] of ages.entries()) {
    const isNamed = product.discounts.some((discount) => discount.railcard === railcard && discount.age === age);
    const share = isNamed ? discounted(product, adultPence, age, railcard, ways) : plain[at];
    if (!share) return plain;
    carded.push(share);
  }
  return totalPence(carded) < totalPence(plain) ? carded : plain;
}
