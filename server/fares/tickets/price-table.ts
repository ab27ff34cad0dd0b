import { ANY_AREA, areaPair, type Fares, MAX_AREAS } from '../../model/fares';
import { NONE } from '../../model/schedule';
import { Memo, oncePer } from '../memo';

/** A tariff's rows between two places. */
export interface Rows {
  all: readonly number[];
  /** Those that no other overrides, on a day when none has lapsed. */
  standing: readonly number[];
  /** What the way is worth: the full single fare. `NONE` where there is none. */
  worthPence: number;
}

const NO_ROWS: Rows = { all: [], standing: [], worthPence: NONE };

/** Finds rows, and remembers those that it is asked for. */
export class PriceTable {
  private readonly rows = new Memo<number, Rows>();
  private readonly places = new Memo<number, number[]>();

  constructor(private readonly fares: Fares) {}

  between(tariff: number, fromPlace: number, toPlace: number): Rows {
    const { length } = this.fares.places;
    const key = (tariff * length + fromPlace) * length + toPlace;
    return this.rows.get(key) ?? this.rows.keep(key, this.described(this.findRows(tariff, fromPlace, toPlace)));
  }

  /** Those in an area that a tariff's rows start or end in. */
  placesOf(tariff: number): number[] {
    const { tariffs, prices, places } = this.fares;
    const known = this.places.get(tariff);
    if (known) return known;
    const areas = new Set<number>();
    for (let row = tariffs[tariff].firstRow; row < tariffs[tariff].endRow; row++) {
      areas.add(Math.floor(prices.pair[row] / MAX_AREAS)).add(prices.pair[row] % MAX_AREAS);
    }
    return this.places.keep(
      tariff,
      [...places.keys()].filter((place) => areas.has(ANY_AREA) || places[place].some((area) => areas.has(area))),
    );
  }

  private described(all: number[]): Rows {
    if (all.length === 0) return NO_ROWS;
    const { prices, products } = this.fares;
    const standing = standingOf(this.fares, all);
    const singles = standing.filter((row) => {
      const { back, card, sold } = products[prices.product[row]];
      return back === null && card === null && sold !== 'advance';
    });
    return { all, standing, worthPence: Math.max(NONE, ...singles.map((row) => prices.adultPence[row])) };
  }

  private findRows(tariff: number, fromPlace: number, toPlace: number): number[] {
    const { firstRow, endRow, anyFromExcludes, anyToExcludes } = this.fares.tariffs[tariff];
    const { pair } = this.fares.prices;
    const toAreas = this.areasOf(toPlace, anyToExcludes);
    const rows: number[] = [];
    for (const fromArea of this.areasOf(fromPlace, anyFromExcludes)) {
      const first = this.firstAtLeast(areaPair(fromArea, 0), firstRow, endRow);
      const end = this.firstAtLeast(areaPair(fromArea, MAX_AREAS), first, endRow);
      if (first === end) continue;
      for (const toArea of toAreas) {
        const wanted = areaPair(fromArea, toArea);
        for (let row = this.firstAtLeast(wanted, first, end); row < end && pair[row] === wanted; row++) rows.push(row);
      }
    }
    return rows;
  }

  private firstAtLeast(wanted: number, low: number, high: number): number {
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.fares.prices.pair[middle] < wanted) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  private areasOf(place: number, anyExcludes: readonly number[]): number[] {
    const areas = this.fares.places[place];
    return areas.some((area) => anyExcludes.includes(area)) ? areas : [ANY_AREA, ...areas];
  }
}

export const priceTableOf = oncePer((fares: Fares) => new PriceTable(fares));

/** Whether one row sets another aside, as a station's own fare does its cluster's. */
function overrides({ products, prices }: Fares, row: number, other: number): boolean {
  const [a, b] = [products[prices.product[row]], products[prices.product[other]]];
  if (a.flow && b.flow && a.flow.route === b.flow.route && a.flow.clusters < b.flow.clusters) return true;
  return a.rank > b.rank && a.kind === b.kind && a.card === b.card;
}

export function standingOf(fares: Fares, rows: readonly number[]): number[] {
  return rows.filter((row) => !rows.some((other) => overrides(fares, other, row)));
}
