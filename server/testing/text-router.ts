import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns';

import { concatenated, offsetsOf } from '../model/groups';
import type { Schedule } from '../model/schedule';
import type { Link, RangeRequest, TransitJourney } from '../routing/transit/request';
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

  /** A walk, unless `rest` says otherwise. */
  link(stopId: string, minutes = 0, rest: Partial<Link> = {}): Link {
    const seconds = 60 * minutes;
    return {
      stop: this.schedule.stops.id.indexOf(stopId),
      seconds,
      walkSec: seconds,
      pence: 0,
      vehicles: 0,
      needs: 0,
      ...rest,
    };
  }

  request(from: string, to: string, when: string, rest: Partial<RangeRequest> = {}): RangeRequest {
    const time = this.instant(when);
    return {
      timeType: 'depart',
      time,
      limit: time + (rest.timeType === 'arrive' ? -24 : 24) * HOUR_SEC,
      windowSec: 2 * HOUR_SEC,
      access: [this.link(from)],
      egress: [this.link(to)],
      maxVehicles: 5,
      modes: ['bus', 'rail'],
      ...rest,
    };
  }

  journeys(...asked: Parameters<TextRouter['request']>): TransitJourney[] {
    return this.router.journeys(this.request(...asked));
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
