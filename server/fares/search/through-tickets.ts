import type { FareBook } from '../tickets/fare-book';
import type { FareLeg } from '../tickets/leg';
import { priceTableOf } from '../tickets/price-table';

/** Where a through rail ticket from one station can still end, after some changes. */
interface Reach {
  /** As bits, by the origin's `places`. */
  places: bigint;
  /** Those of the changes that rule any station out which the others do not. */
  changes: readonly number[];
  /** Infinite if it can end nowhere. */
  leastPence: number;
}

/** The stations with a through fare from one origin, the cheapest first. */
interface Origin {
  places: number[];
  leastPence: number[];
  /** By a place of changing: a bit for each of `places` that is reasonable by way of it. */
  byWayOf: Map<number, bigint>;
  /** By condition: a bit for each of `places` whose fares ask about it. */
  askedBy: Map<number, bigint>;
  reaches: Map<string, Reach>;
}

/** Most ways of changing trains leave the same through tickets open, or none. Seeing that keeps fare states few. */
export class ThroughTickets {
  private readonly origins = new Map<number, Origin>();

  constructor(private readonly book: FareBook) {}

  /** The leg without the changes and conditions that make no difference to any ticket that it can still end with. */
  essentialsOf(leg: FareLeg): FareLeg {
    if (leg.changes.length === 0 || leg.tariffs.length > 1) return leg;
    const { askedBy } = this.originAt(leg.tariffs[0], leg.from.place);
    const { changes, places } = this.reachOf(leg.tariffs[0], leg);
    return { ...leg, changes, met: leg.met.filter((condition) => ((askedBy.get(condition) ?? 0n) & places) !== 0n) };
  }

  reachOf(tariff: number, { from, changes }: FareLeg): Reach {
    const origin = this.originAt(tariff, from.place);
    const key = changes.join();
    let reach = origin.reaches.get(key);
    if (reach) return reach;

    const all = (1n << BigInt(origin.places.length)) - 1n;
    const leftBy = (some: readonly number[]): bigint =>
      some.reduce((bits, change) => bits & this.reasonable(tariff, from.place, origin, change), all);
    const left = leftBy(changes);
    let telling = changes;
    for (const change of changes) {
      const others = telling.filter((each) => each !== change);
      if (others.length > 0 && leftBy(others) === left) telling = others;
    }
    const cheapest = (left & -left).toString(2).length - 1;
    reach = { places: left, changes: telling, leastPence: left === 0n ? Infinity : origin.leastPence[cheapest] };
    origin.reaches.set(key, reach);
    return reach;
  }

  private reasonable(tariff: number, from: number, origin: Origin, change: number): bigint {
    let bits = origin.byWayOf.get(change);
    if (bits !== undefined) return bits;
    const digits = origin.places.map((to) => Number(this.book.isReasonable(tariff, from, [change], to)));
    bits = BigInt(`0b0${digits.reverse().join('')}`);
    origin.byWayOf.set(change, bits);
    return bits;
  }

  private originAt(tariff: number, from: number): Origin {
    const { book } = this;
    const key = tariff * book.fares.places.length + from;
    let origin = this.origins.get(key);
    if (origin) return origin;
    const fares = priceTableOf(book.fares)
      .placesOf(tariff)
      .map((place) => {
        const rows = book.between(tariff, from, place).all.filter((row) => book.productAt(row).allowsChanges);
        return { place, pence: Math.min(...rows.map((row) => book.leastPence(row, true))) };
      })
      .filter(({ pence }) => pence < Infinity)
      .sort((a, b) => a.pence - b.pence);
    const places = fares.map(({ place }) => place);
    origin = {
      places,
      leastPence: fares.map(({ pence }) => pence),
      byWayOf: new Map(),
      askedBy: this.conditionsTo(tariff, from, places),
      reaches: new Map(),
    };
    this.origins.set(key, origin);
    return origin;
  }

  private conditionsTo(tariff: number, from: number, places: readonly number[]): Map<number, bigint> {
    const askedBy = new Map<number, bigint>();
    places.forEach((place, at) => {
      const asked = new Set<number>();
      for (const row of this.book.between(tariff, from, place).all) {
        const { needs, bars, lapse, discounts } = this.book.productAt(row);
        for (const some of [needs, bars, [lapse], ...discounts.map((each) => each.bars)])
          for (const each of some) asked.add(each);
      }
      for (const condition of asked) askedBy.set(condition, (askedBy.get(condition) ?? 0n) | (1n << BigInt(at)));
    });
    return askedBy;
  }
}
