import { ANY_AREA, ANYWHERE, areasOfPair, type Fares } from '../../model/fares';
import { append } from '../../model/groups';
import { NONE } from '../../model/schedule';

/** Some tariffs' prices between some places, which are its zones. With no places, or no prices by place, it is one zone. */
export class FareTable {
  private readonly zones = new Map<number, number>();
  private readonly zonesByArea = new Map<number, number[]>();
  private readonly rowsByEnd: (Map<number, number[]> | undefined)[] = [];
  readonly places: number[];

  constructor(
    private readonly fares: Fares,
    readonly tariffs: readonly number[],
    places: Iterable<number>,
  ) {
    const isFlat = tariffs.every((tariff) => {
      const { firstRow, endRow } = fares.tariffs[tariff];
      return endRow === firstRow || fares.prices.pair[endRow - 1] === ANYWHERE;
    });
    this.places = isFlat ? [] : [...places];
    this.places.forEach((place, zone) => {
      this.zones.set(place, zone);
      for (const area of [ANY_AREA, ...fares.places[place]]) append(this.zonesByArea, area, zone);
    });
  }

  get zoneCount(): number {
    return Math.max(1, this.places.length);
  }

  zoneOf(place: number): number {
    return this.places.length === 0 ? 0 : (this.zones.get(place) ?? NONE);
  }

  /** By zone, the least of the rows between there and one zone: to it, or from it. */
  leastBetween(zone: number, isFrom: boolean, penceOf: (row: number) => number): Float64Array {
    const { fares, places, zonesByArea } = this;
    const least = new Float64Array(this.zoneCount).fill(Infinity);
    const rowsByArea = this.rowsBy(isFrom ? 0 : 1);
    const areas = places.length === 0 ? [...rowsByArea.keys()] : [ANY_AREA, ...fares.places[places[zone]]];
    for (const row of areas.flatMap((area) => rowsByArea.get(area) ?? [])) {
      const zones = places.length === 0 ? [0] : zonesByArea.get(areasOfPair(fares.prices.pair[row])[isFrom ? 1 : 0]);
      const pence = zones ? penceOf(row) : Infinity;
      for (const other of zones ?? []) least[other] = Math.min(least[other], pence);
    }
    return least;
  }

  /** By the area at one end. */
  private rowsBy(end: 0 | 1): Map<number, number[]> {
    let rows = this.rowsByEnd[end];
    if (rows) return rows;
    rows = this.rowsByEnd[end] = new Map();
    for (const { firstRow, endRow } of this.tariffs.map((tariff) => this.fares.tariffs[tariff])) {
      for (let row = firstRow; row < endRow; row++) append(rows, areasOfPair(this.fares.prices.pair[row])[end], row);
    }
    return rows;
  }
}
