import { isComplete, type Price } from '../journey/price';
import { isTimetabled } from '../mode';
import type { Assessment } from './assessment';
import { bestOn } from './order';

export interface PriceGap {
  /** Positive when the first price is the higher. */
  pence: number;
  precision: 'exact' | 'about' | 'atLeast';
}

/** What one option gains and gives up against another. */
export interface TradeOff {
  against: Assessment;
  /** True on every card but the yardstick's own, so the list can name `against` once for them all. */
  againstYardstick: boolean;
  /** Another option uses the same vehicles as `against`, so their names alone would not say which is meant. */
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

function isPublicTransport({ journey: { legs } }: Assessment): boolean {
  return (
    legs.some((leg) => isTimetabled(leg.mode)) && legs.every((leg) => leg.mode === 'walk' || isTimetabled(leg.mode))
  );
}

function vehiclesOf({ journey }: Assessment): string {
  return journey.legs
    .flatMap(({ mode, line, vehicle }) => (mode === 'walk' ? [] : mode === 'bus' ? line : (vehicle ?? mode)))
    .join();
}

/** The options that most people would measure against, the likeliest group first. */
function yardsticks(options: readonly Assessment[]): Assessment[] {
  const running = options.filter(({ disruption }) => !disruption);
  const groups = [running.filter(isPublicTransport), running.filter(({ journey }) => journey.needs === null), running];
  return groups.find((group) => group.length > 0) ?? [];
}

/**
 * Trade-offs by journey id. Every option is set against one yardstick, the fastest by bus or train, so that the
 * sentences can be read against each other. The yardstick itself is set against the cheapest of the rest.
 */
export function weighUp(options: readonly Assessment[]): Map<string, TradeOff> {
  const yardstick = bestOn('fastest', yardsticks(options));
  const runnerUp = bestOn('cheapest', yardsticks(options.filter((option) => option !== yardstick)));
  const tradeOffs = new Map<string, TradeOff>();
  for (const option of options) {
    const against = option === yardstick ? runnerUp : yardstick;
    if (!against || option.disruption) continue;
    tradeOffs.set(option.journey.id, {
      against,
      againstYardstick: against === yardstick,
      hasLookalike: options.some((other) => other !== against && vehiclesOf(other) === vehiclesOf(against)),
      price: priceGap(option.price, against.price),
      minutes: option.durationMin - against.durationMin,
    });
  }
  return tradeOffs;
}
