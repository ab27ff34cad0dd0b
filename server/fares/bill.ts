import type { LegPrice, PriceLine } from '@/lib/domain/journey/journey';

import { estimatedPrice, priceLine, unknownPrice } from './price-lines';

/** A metered price as it adds up. A search prices thousands of legs that it never shows, so the working is optional. */
export class Bill {
  pence = 0;
  /** False once any part of it is unknown. `pence` is then the rest. */
  isWhole = true;

  constructor(private readonly lines: PriceLine[] | null = null) {}

  add(kind: PriceLine['kind'], quantity: number, unitPence: number, name: string | null = null): void {
    this.pence += Math.round(quantity * unitPence);
    this.lines?.push(priceLine(kind, quantity, unitPence, name));
  }

  /** What some charges come to, with their working. */
  static itemised(charge: (bill: Bill) => void): LegPrice {
    const lines: PriceLine[] = [];
    const bill = new Bill(lines);
    charge(bill);
    const price = estimatedPrice(lines);
    if (bill.isWhole) return price;
    return bill.pence > 0
      ? { ...price, pricePence: null, fromPence: bill.pence, priceKind: 'unknown' }
      : unknownPrice();
  }
}
