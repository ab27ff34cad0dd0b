import { isComplete, type Price } from '../journey/price';
import { isOnOffer, type Assessment } from './assessment';
import { isDoorToDoor } from './kinds';
import { minutesBetween } from './timing';

export interface PriceGap {
  /** Positive when the first price is the higher. */
  pence: number;
  precision: 'exact' | 'about' | 'atLeast';
}

/** What one option gains and gives up against another. */
export interface TradeOff {
  against: Assessment;
  /** Another card leaves when `against` does, so its time alone would not say which is meant. */
  hasLookalike: boolean;
  price: PriceGap | null;
  /** Positive when it takes longer. */
  minutes: number;
}

/** Null when too little is known. A price that is partly known can still be known to be the higher. */
export function priceGap(a: Price, b: Price): PriceGap | null {
  const pence = a.pence - b.pence;
  if (isComplete(a) && isComplete(b)) {
    return { pence, precision: a.kind === 'exact' && b.kind === 'exact' ? 'exact' : 'about' };
  }
  const lower = pence > 0 ? b : a;
  return pence !== 0 && lower.kind === 'exact' ? { pence, precision: 'atLeast' } : null;
}

/**
 * Trade-offs by journey id, for cards that come in Best order. Each with a bus, train or DRT is set against the first of
 * them, so that the sentences can be read against each other.
 */
export function weighUp(shown: readonly Assessment[]): Map<string, TradeOff> {
  const [against, ...rest] = shown.filter((option) => isOnOffer(option) && !isDoorToDoor(option.journey));
  return new Map(
    rest.map((option) => [
      option.journey.id,
      {
        against,
        hasLookalike: rest.some(({ departMs }) => minutesBetween(departMs, against.departMs) === 0),
        price: priceGap(option.price, against.price),
        minutes: option.durationMin - against.durationMin,
      },
    ]),
  );
}
