import type { LegPrice } from '@/lib/domain/journey/journey';

import type { TaxiOperator } from '../../model/services';
import type { Search } from '../search';
import { taxiPrice, taxisFor } from '../services/taxi';
import { MINUTE_SEC } from '../time';
import { afterNotice } from './notice';
import { type Passage, passageOf, routedHop, type Stretch } from './passage';

const BOARDING_SEC = MINUTE_SEC;

/** With the cheapest operator that has the seats. One with no tariff is the last resort. */
export function byTaxi(search: Search, stretch: Stretch): Passage[] {
  const { data, region, schedule } = search.network;
  const operators = taxisFor(data.services.taxis, {
    fromArea: region.locate(stretch.from)?.code ?? null,
    toArea: region.locate(stretch.to)?.code ?? null,
    party: search.party,
  });
  const hop = operators.length > 0 ? routedHop(search, 'taxi', stretch, BOARDING_SEC) : null;
  if (!hop) return [];

  const priceOf = (operator: TaxiOperator, departAt: number): LegPrice =>
    taxiPrice(operator, hop, departAt * 1000, schedule.timeZone);
  const penceOf = (operator: TaxiOperator): number => priceOf(operator, search.window.from).pricePence ?? Infinity;
  const operator = operators.reduce((best, other) => (penceOf(other) < penceOf(best) ? other : best));
  const service = { operator, price: (departAt: number) => priceOf(operator, departAt) };
  return [passageOf('taxi', [{ ...hop, service }], afterNotice(search))];
}
