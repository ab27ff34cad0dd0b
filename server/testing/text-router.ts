import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns';

import { concatenated, offsetsOf } from '../model/groups';
import type { Schedule } from '../model/schedule';
import { firstOpen, lastOpen, type Span } from '../model/span';
import { PathList } from '../routing/transit/paths';
import type { AccessEgress, RideFilter, TransitJourney, WeighedRequest } from '../routing/transit/request';
import { buildTimetable } from '../routing/transit/timetable/build-timetable';
import type { Footpaths } from '../routing/transit/timetable/timetable';
import { TransitRouter } from '../routing/transit/transit-router';
import { scheduleOf, type TextOptions } from './timetable-text';

const HOUR_SEC = 3600;
const A_TUESDAY = '2027-06-01';

/** Two stops, and the minutes that it takes to walk either way between them. */
type Walk = [string, string, number];

function footpathsOf({ stops }: Schedule, walks: readonly Walk[]): Footpaths {
  const bothWays = walks.flatMap(([a, b, minutes]): Walk[] => [
    [a, b, minutes],
    [b, a, minutes],
  ]);
  const paths = stops.id.map((id) => bothWays.filter(([from]) => from === id));
  return {
    first: offsetsOf(paths.map(({ length }) => length)),
    toStop: concatenated(paths.map((own) => own.map(([, to]) => stops.id.indexOf(to)))),
    seconds: concatenated(paths.map((own) => own.map(([, , minutes]) => 60 * minutes))),
  };
}

export interface TestPath extends AccessEgress {
  hours?: Span[];
}

/** A walk, unless `rest` says otherwise. */
export function testPath(stop: number, minutes: number, rest: Partial<TestPath> = {}): TestPath {
  const seconds = 60 * minutes;
  const firstStart = (instant: number): number => firstOpen(rest.hours, instant);
  const lastStart = (instant: number): number => lastOpen(rest.hours, instant);
  return { stop, seconds, effortSec: seconds, pence: 0, isPriced: true, vehicles: 0, firstStart, lastStart, ...rest };
}

/** A request with its paths as plain lists. */
export type TestRequest = Omit<WeighedRequest, 'access' | 'egress'> & Record<'access' | 'egress', TestPath[]>;

export function withPathLists(request: TestRequest): WeighedRequest {
  return { ...request, access: [new PathList(request.access)], egress: [new PathList(request.egress)] };
}

type Asked = Partial<TestRequest> & Partial<RideFilter>;

/** The router over a timetable written as text, asked and answered in words. */
export class TextRouter {
  readonly router: TransitRouter;

  static async of(text: string, options: TextOptions & { walks?: Walk[] } = {}): Promise<TextRouter> {
    return new TextRouter(await scheduleOf(text, options), options.walks);
  }

  constructor(
    readonly schedule: Schedule,
    walks: readonly Walk[] = [],
  ) {
    this.router = new TransitRouter(buildTimetable(schedule, footpathsOf(schedule, walks)));
  }

  /** Local time, as `09:50` on a Tuesday or as `2027-06-06 00:10`. */
  instant(when: string): number {
    const [year, month, day, hours, minutes] = (when.includes(' ') ? when : `${A_TUESDAY} ${when}`)
      .split(/\D/)
      .map(Number);
    return new TZDate(year, month - 1, day, hours, minutes, this.schedule.timeZone).getTime() / 1000;
  }

  clock(instant: number): string {
    return format(new TZDate(instant * 1000, this.schedule.timeZone), 'HH:mm');
  }

  path(stopId: string, minutes = 0, rest: Partial<TestPath> = {}): TestPath {
    return testPath(this.schedule.stops.id.indexOf(stopId), minutes, rest);
  }

  request(from: string, to: string, when: string, rest: Asked = {}): WeighedRequest {
    const time = this.instant(when);
    return withPathLists({
      timeType: 'depart',
      time,
      limit: time + (rest.timeType === 'arrive' ? -24 : 24) * HOUR_SEC,
      windowSec: 2 * HOUR_SEC,
      access: [this.path(from)],
      egress: [this.path(to)],
      filter: { modes: ['bus', 'rail'], ...rest },
      weights: { second: 1, secondAtDoor: 0, effort: 1, vehicle: 60, penny: 0, unknownFarePence: 0 },
      slack: () => Infinity,
      ...rest,
    });
  }

  /** Those that no other beats on departure, arrival and vehicles, in order of departure. */
  journeys(...asked: Parameters<TextRouter['request']>): TransitJourney[] {
    const all = this.router.best(this.request(...asked));
    const beats = (a: TransitJourney, b: TransitJourney): boolean =>
      a.cost < b.cost && a.departAt >= b.departAt && a.arriveAt <= b.arriveAt && a.patterns.length <= b.patterns.length;
    return all.filter((journey) => !all.some((other) => beats(other, journey))).sort((a, b) => a.departAt - b.departAt);
  }

  /** The earliest arrival, or the latest departure, however long the wait for it. */
  bestTime(from: string, to: string, when: string, rest: Asked = {}): number | null {
    const best = this.router.soonest(this.request(from, to, when, { windowSec: undefined, ...rest })).at(-1);
    return best ? (rest.timeType === 'arrive' ? best.departAt : best.arriveAt) : null;
  }

  /** Each journey as `Peebles 10:00 ~ X62 ~ Galashiels ~ 67 ~ Melrose 11:05`. A `+` joins trips that one sits through. */
  plan(...asked: Parameters<TextRouter['request']>): string[] {
    const { stops, routes, trips } = this.schedule;
    return this.journeys(...asked).map((journey) => {
      const rides = journey.rides();
      const steps = rides.map(({ trip, fromStop, staysAboard }, index) => {
        const line = routes[trips.route[trip]].name;
        if (index === 0) return `${stops.name[fromStop]} ${this.clock(journey.departAt)} ~ ${line}`;
        const places = new Set([stops.name[rides[index - 1].toStop], stops.name[fromStop]]);
        return staysAboard ? ` + ${line}` : ` ~ ${[...places].join(' ~ walk ~ ')} ~ ${line}`;
      });
      return `${steps.join('')} ~ ${stops.name[rides[rides.length - 1].toStop]} ${this.clock(journey.arriveAt)}`;
    });
  }
}
