import type { Railcard } from '@/lib/domain/journey/travellers';

import type { Discount, Fares } from '../../model/fares';
import { NONE } from '../../model/schedule';
import { oncePer } from '../memo';

/** The conditions that a tariff's products name, by what they do. */
export interface TariffConditions {
  needs: Set<number>;
  bars: Set<number>;
  lapses: Set<number>;
  /** Those that take a discount away on the way out, by its railcard. */
  discountBars: Map<Railcard | null, Set<number>>;
  /** The bars, the lapses and the discounts' bars together. */
  closing: Set<number>;
  /** With those of the way back. */
  all: Set<number>;
}

const byTariff = oncePer((fares: Fares) => new Array<TariffConditions | undefined>(fares.tariffs.length));

function gather({ tariffs, prices, products }: Fares, tariff: number): TariffConditions {
  const found: TariffConditions = {
    needs: new Set(),
    bars: new Set(),
    lapses: new Set(),
    discountBars: new Map(),
    closing: new Set(),
    all: new Set(),
  };
  const add = (conditions: readonly number[], to = found.all): void => {
    for (const condition of conditions) {
      if (condition === NONE) continue;
      to.add(condition);
      found.all.add(condition);
    }
  };
  const discounts = new Set<Discount[]>();
  for (const index of new Set(prices.product.subarray(tariffs[tariff].firstRow, tariffs[tariff].endRow))) {
    const product = products[index];
    add(product.needs, found.needs);
    add(product.bars, found.bars);
    add([product.lapse], found.lapses);
    if (product.back) add([...product.back.needs, ...product.back.bars]);
    discounts.add(product.discounts);
  }
  for (const { railcard, bars, backBars } of [...discounts].flat()) {
    if (!found.discountBars.has(railcard)) found.discountBars.set(railcard, new Set());
    add(bars, found.discountBars.get(railcard));
    add(backBars);
  }
  for (const some of [found.bars, found.lapses, ...found.discountBars.values()]) add([...some], found.closing);
  return found;
}

export function conditionsOfTariff(fares: Fares, tariff: number): TariffConditions {
  return (byTariff(fares)[tariff] ??= gather(fares, tariff));
}
