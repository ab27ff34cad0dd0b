import type { Row } from './csv';
import { callsAlong, type Line } from './line';
import { TRAIN } from './operators';

export const RIDER_CATEGORIES: Row[] = [
  { rider_category_id: 'adult', rider_category_name: 'Adult', is_default_fare_category: 1 },
  { rider_category_id: 'child', rider_category_name: 'Child', is_default_fare_category: 0 },
];

/** The rows of `fare_products.txt` for one ticket. Children pay half. */
export function productRows(id: string, name: string, adultPence: number): Row[] {
  return Object.entries({ adult: adultPence, child: adultPence / 2 }).map(([rider, pence]) => ({
    fare_product_id: id,
    fare_product_name: name,
    rider_category_id: rider,
    amount: (pence / 100).toFixed(2),
    currency: 'GBP',
  }));
}

export interface Single {
  network: string;
  /** Blank for a flat fare. */
  from: string;
  to: string;
  pence: number;
}

/** One fare for each pair of stops that a line joins. Where two lines join them, the shorter sets it. */
export function singlesOf(lines: readonly Line[]): Single[] {
  const singles = new Map<string, Single>();
  const offer = (single: Single): void => {
    const key = [single.network, single.from, single.to].join();
    if (single.pence < (singles.get(key)?.pence ?? Infinity)) singles.set(key, single);
  };
  for (const { operator, operatorKey, route } of lines) {
    const network = operator.network ?? operatorKey;
    const { basePence, pencePerKm } = operator.single;
    if (pencePerKm === 0) offer({ network, from: '', to: '', pence: basePence });
    const calls = pencePerKm === 0 ? [] : callsAlong(route, operator);
    for (const from of calls) {
      for (const to of calls.filter((call) => call !== from)) {
        const pence = Math.round((basePence + pencePerKm * Math.abs(to.km - from.km)) / 10) * 10;
        offer({ network, from: from.place.id, to: to.place.id, pence });
      }
    }
  }
  return [...singles.values()];
}

/** The sample's bus and tram singles, as GTFS Fares v2. */
export function fareTables(lines: readonly Line[]): Record<string, Row[]> {
  const singles = singlesOf(lines.filter(({ operator }) => operator.routeType !== TRAIN));
  const stopIds = [...new Set(singles.map(({ from }) => from))].filter(Boolean);
  return {
    'rider_categories.txt': RIDER_CATEGORIES,
    'areas.txt': stopIds.map((id) => ({ area_id: id })),
    'stop_areas.txt': stopIds.map((id) => ({ area_id: id, stop_id: id })),
    'fare_products.txt': [...new Set(singles.map(({ pence }) => pence))].flatMap((pence) =>
      productRows(`single-${pence}`, 'Single', pence),
    ),
    'fare_leg_rules.txt': singles.map(({ network, from, to, pence }) => ({
      network_id: network,
      from_area_id: from,
      to_area_id: to,
      fare_product_id: `single-${pence}`,
      rule_priority: 0,
    })),
  };
}
