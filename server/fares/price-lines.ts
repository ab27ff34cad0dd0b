import type { LegPrice, PriceLine } from '@/lib/domain/journey/journey';

export const FREE_LEG: LegPrice = { pricePence: 0, fromPence: null, priceKind: 'exact', priceLines: [] };

export function unknownPrice(): LegPrice {
  return { pricePence: null, fromPence: null, priceKind: 'unknown', priceLines: [] };
}

export function priceLine(
  kind: PriceLine['kind'],
  quantity: number,
  unitPence: number,
  name: string | null = null,
): PriceLine {
  return { kind, name, quantity, unitPence, pence: Math.round(quantity * unitPence) };
}

function sumPence(lines: readonly PriceLine[]): number {
  return lines.reduce((sum, line) => sum + line.pence, 0);
}

/** The real time and distance will differ from the planned ones, so a metered price is always an estimate. */
export function estimatedPrice(lines: readonly PriceLine[]): LegPrice {
  if (sumPence(lines) < 0) return unknownPrice();
  const priceLines = lines.filter((line) => line.pence !== 0);
  return { pricePence: sumPence(priceLines), fromPence: null, priceKind: 'estimate', priceLines };
}

/** To one decimal, as the working shows it, so that the traveller's own multiplication agrees. */
export function kilometres(distanceM: number): number {
  return Math.round(distanceM / 100) / 10;
}
