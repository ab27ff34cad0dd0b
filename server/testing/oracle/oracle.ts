import type { JourneyQuery } from '@/lib/domain/journey/query';
import { travellersOf } from '@/lib/domain/journey/travellers';
import type { Mode } from '@/lib/domain/mode';

import { Allowed } from '../../model/schedule';
import { serviceDayAt, serviceDayStart } from '../../model/service-day';
import type { PlanningData } from '../../planning/planning-data';
import type { PlanningContext } from '../../planning/request';
import { type Purse, pursesOf } from './purses';
import { type StreetWay, StreetWays } from './street-ways';
import { type Ending, TimetableSearch, type Trial } from './timetable-search';

const HOUR = 3600;

/** What a traveller may lack, as the modes that are left to them. */
export const KINDS: Record<string, Mode[]> = {
  'public transport': ['walk', 'bus', 'rail', 'drt'],
  'no car or bike': ['walk', 'bus', 'rail', 'drt', 'taxi', 'bike_hire', 'car_club'],
  overall: ['walk', 'bus', 'rail', 'drt', 'taxi', 'bike_hire', 'car_club', 'cycle', 'car'],
};

/** The best that one search could have found, by trying every mode to every stop, and every run between them. */
export class Oracle {
  private readonly sign: 1 | -1;
  private readonly time: number;
  private readonly limit: number;
  private readonly whole: StreetWay[];
  private readonly near: StreetWay[][];
  private readonly far: StreetWay[][];
  private readonly timetable: TimetableSearch;
  private readonly purses: Purse[];

  constructor(
    private readonly data: PlanningData,
    private readonly query: JourneyQuery,
    context: PlanningContext,
  ) {
    const { schedule } = data.timetable;
    const { from, to, modes, party } = query;
    const [time, now] = [Date.parse(query.time) / 1000, context.now / 1000];
    const sign = (this.sign = query.timeType === 'depart' ? 1 : -1);
    const streets = new StreetWays(data);
    const who = { modes, party, now, time: sign > 0 ? time : time - 2 * HOUR + 1, hire: context.hire };
    const stops = schedule.stops.id.map((_, stop) => ({
      lat: schedule.stops.lat[stop],
      lon: schedule.stops.lon[stop],
    }));
    const [first, last] = [
      stops.map((stop) => streets.between(from, stop, 'first', who)),
      stops.map((stop) => streets.between(stop, to, 'last', who)),
    ];
    [this.near, this.far] = sign > 0 ? [first, last] : [last, first];
    this.whole = streets.between(from, to, 'whole', who);
    this.timetable = new TimetableSearch(schedule, data.footpaths.walk, sign, time);
    this.purses = pursesOf({ fares: data.fares, schedule }, travellersOf(party), modes);

    // A journey is over by 04:00, or else within three hours of the window's end.
    const edge = time + sign * (2 * HOUR - 1);
    const fourOClock =
      serviceDayStart(schedule.timeZone, serviceDayAt(schedule.timeZone, edge - 4 * HOUR) + Number(sign > 0)) +
      4 * HOUR;
    this.time = sign * time;
    this.limit = Math.min(Math.max(sign * fourOClock, sign * edge + 3 * HOUR), sign > 0 ? Infinity : -now);
  }

  /** Seconds from the time asked for to the other end of the journey. Infinity if none is over that day. */
  soonestSec(kind: readonly Mode[]): number {
    return Math.min(...this.endings(kind, { windowEnd: Infinity }).map(({ time }) => time - this.time));
  }

  /**
   * The lowest price in the window, if it is `maxPence` or less. A journey that one past the window beats outright
   * belongs to the next page, and shows only that `maxPence` is not too low.
   */
  cheapestPence(kind: readonly Mode[], maxPence: number): number {
    const most = Math.min(maxPence, Number.MAX_VALUE);
    const within = (given: Pick<Trial, 'time' | 'windowEnd'>): Ending[] =>
      this.purses
        .filter(({ spentPence }) => spentPence <= most)
        .flatMap(({ spentPence, price }) =>
          this.endings(kind, { ...given, price, maxPence: most - spentPence }).map(({ time, pence }) => ({
            time,
            pence: pence + spentPence,
          })),
        )
        .filter(({ pence }) => pence <= most);
    const windowEnd = this.time + 2 * HOUR;
    if (this.endings(kind, { windowEnd }).length === 0) return Infinity;
    const found = within({ time: this.time, windowEnd });
    const later = found.some(({ pence }) => pence < maxPence) ? within({ time: windowEnd, windowEnd: Infinity }) : [];
    const isBeaten = ({ time, pence }: Ending): boolean =>
      later.some((other) => other.time <= time && other.pence <= pence);
    return found.reduce((least, ending) => Math.min(least, isBeaten(ending) ? maxPence : ending.pence), Infinity);
  }

  private endings(kind: readonly Mode[], given: Partial<Trial> & Pick<Trial, 'windowEnd'>): Ending[] {
    const { trips, routes } = this.data.timetable.schedule;
    const { sign, limit } = this;
    const runs = (trip: number): boolean => this.query.modes.includes(routes[trips.route[trip]].mode);
    const usual = { time: this.time, limit, maxPence: Infinity, allows: runs, ...given };
    const only = (ways: StreetWay[][], test: (mode: Mode) => boolean): StreetWay[][] =>
      ways.map((own) => own.filter(({ mode, pence }) => kind.includes(mode) && test(mode) && pence <= usual.maxPence));
    const search = (first: (mode: Mode) => boolean, last: (mode: Mode) => boolean, allows = runs): Ending[] => {
      const [near, far] =
        sign > 0 ? [only(this.near, first), only(this.far, last)] : [only(this.near, last), only(this.far, first)];
      return [near, far].every((ways) => ways.some((own) => own.length > 0))
        ? this.timetable.endings({ ...usual, near, far, allows })
        : [];
    };
    const isCar = (mode: Mode): boolean => mode === 'car' || mode === 'car_club';
    const isBike = (mode: Mode): boolean => mode === 'cycle';

    const whole = this.whole
      .filter(({ mode }) => kind.includes(mode))
      .flatMap(({ seconds, pence, hours }) => {
        const spans =
          sign > 0
            ? hours
            : hours.map(({ from, until }) => ({ from: -until - seconds, until: -from - seconds })).reverse();
        const start = Math.max(usual.time, spans.find(({ until }) => until >= usual.time)?.from ?? Infinity);
        return start < usual.windowEnd && start + seconds <= limit ? [{ time: start + seconds, pence }] : [];
      });
    return whole.concat(
      search(
        (mode) => !isCar(mode),
        (mode) => !isBike(mode),
      ),
      search(isCar, (mode) => !isBike(mode) && !isCar(mode)),
      search(isBike, isBike, (trip) => runs(trip) && trips.bikes[trip] === Allowed.yes),
    );
  }
}
