import { unionOf } from '../rides/ascending';
import { type FareRide, travelDay } from '../rides/fare-ride';
import { type FareBook, isValid, type Offer } from './fare-book';
import { type FareLeg, keptOpen, legFrom, legOnTo } from './leg';

/** Rides are bits of a 32-bit set. */
const MAX_RIDES = 31;

/** A return as it is priced with one way back, and the rides of that way back, as bits by index. */
export interface RoundTrip {
  offer: Offer;
  rides: number;
}

interface BackLeg {
  leg: FareLeg;
  last: FareRide;
  day: number;
  rides: number;
}

/** The legs of the way home that a return bought on the way out could cover. */
export class WaysBack {
  private legs: BackLeg[] | undefined;

  constructor(
    private readonly book: FareBook,
    private readonly rides: readonly FareRide[],
    /** The index of the first ride home. */
    private readonly firstRide: number,
  ) {}

  for(offer: Offer, out: FareLeg, outLast: FareRide): RoundTrip[] {
    const { back, allowsChanges } = offer.product;
    if (!back || out.firstRide >= this.firstRide) return [];
    const { book } = this;
    const { places, tariffs } = book.fares;
    const { stages, isNational } = tariffs[offer.tariff];
    const isSameStage = (one: number, other: number): boolean =>
      stages === null || one === other || places[one].some((area) => stages.has(area) && places[other].includes(area));
    const outDay = travelDay(book.fares, this.rides[out.firstRide].departAt);

    const trips: RoundTrip[] = [];
    for (const { leg, last, day, rides } of (this.legs ??= this.findLegs())) {
      if (!leg.tariffs.includes(offer.tariff) || day < outDay + back.minDays || day > outDay + back.maxDays) continue;
      if (!isSameStage(leg.from.place, outLast.to.place) || !isSameStage(last.to.place, out.from.place)) continue;
      const met = unionOf(leg.met, last.to.met);
      if (!isValid(back, met) || (!allowsChanges && leg.changes.length > 0)) continue;
      if (!book.isReasonable(offer.tariff, leg.from.place, leg.changes, last.to.place)) continue;
      if (isNational && !book.between(offer.tariff, last.to.place, leg.from.place).all.includes(offer.row)) continue;
      const priced = book.bothWays(offer, out, outLast, met);
      if (priced) trips.push({ offer: priced, rides });
    }
    return trips;
  }

  private findLegs(): BackLeg[] {
    const { fares } = this.book;
    const legs: BackLeg[] = [];
    const follow = (open: FareLeg | null, index: number, before: number): void => {
      if (index >= Math.min(this.rides.length, MAX_RIDES)) return;
      const whole = this.rides[index];
      for (const last of whole.cover?.rest ? [whole, whole.cover.rest] : [whole]) {
        const leg = open ? legOnTo(fares, open, last) : legFrom(fares, last, index);
        const rides = before | (1 << index);
        legs.push({ leg, last, rides, day: travelDay(fares, last.departAt) });
        const next = keptOpen(fares, leg, last);
        if (next) follow(next, index + 1, rides);
      }
    };
    for (let index = this.firstRide; index < this.rides.length; index++) follow(null, index, 0);
    return legs;
  }
}

export function hasRide(rides: number, index: number): boolean {
  return index < MAX_RIDES && (rides & (1 << index)) !== 0;
}
