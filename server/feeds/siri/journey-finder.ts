import { haversineM } from '@/lib/domain/geo';

import { append } from '../../model/groups';
import { type RunName, startOf } from '../../model/live';
import { type Agency, NONE } from '../../model/schedule';
import { DAY_SEC } from '../../model/service-day';
import { loosely, narrowed, type ScheduleNames } from '../live/schedule-names';
import { type Element, textOf } from './xml';

/** The stances of a bus station are one place, and a live system often names another than the timetable's. */
const SAME_PLACE_M = 250;

/** Britain's timetables give outbound trips the `direction_id` 0. */
export function directionOf(text: string): number | undefined {
  return /^out/i.test(text) ? 0 : /^in/i.test(text) ? 1 : undefined;
}

/** Finds one feed's operators, lines and runs by the names that SIRI gives them, which are seldom GTFS ids. */
export class JourneyFinder {
  private readonly routesByOperator = new Map<string, number[]>();

  constructor(
    readonly names: ScheduleNames,
    readonly feed: number,
  ) {
    const { routes, agencies, feedIds } = names.schedule;
    for (const route of names.routesOf(feed)) {
      const { nationalCode, operatorId, name } = agencies[routes[route].agency];
      for (const key of new Set([nationalCode ?? '', operatorId.slice(feedIds[feed].length + 1), name].map(loosely))) {
        if (key) append(this.routesByOperator, key, route);
      }
    }
  }

  /** By its National Operator Code, its `agency_id` or its name. */
  routesOfOperator(operator: string): number[] {
    return this.routesByOperator.get(loosely(operator)) ?? [];
  }

  /** The routes of an element's line, among those that `fit`. A LineRef may be a name, an id, or end in a name. */
  routesOfLine(element: Element, fits: (route: number) => boolean): number[] {
    const { routesByName, routesById } = this.names;
    const ref = textOf(element, 'LineRef');
    const attempts = [
      routesByName.find(this.feed, textOf(element, 'PublishedLineName')),
      routesByName.find(this.feed, ref),
      routesById.find(this.feed, ref),
      routesByName.find(this.feed, ref.split(':').at(-1)),
    ];
    return attempts.map((routes) => routes.filter(fits)).find((routes) => routes.length > 0) ?? [];
  }

  /**
   * The runs that a vehicle journey may be. `aimedAt` is when it was to start, if it says. An operator that the
   * timetable doesn't know is passed over only where something else vouches for the match: the journey's first stop
   * and time, or a position (`isLocated`) on a line whose own operator has no code to compare.
   */
  runsOf(
    journey: Element,
    aimedAt: number | null,
    now: number,
    isLocated: boolean,
  ): { runs: RunName[]; isNamed: boolean } {
    const { names, feed } = this;
    const { schedule } = names;
    const { trips, routes, agencies } = schedule;
    const operator = textOf(journey, 'OperatorRef') || textOf(journey, 'Operator', 'OperatorRef');
    const own = this.routesOfOperator(operator);
    const [origin, destination] = ['OriginRef', 'DestinationRef'].map((name) =>
      names.stop(feed, textOf(journey, name)),
    );
    const agencyOf = (route: number): Agency => agencies[routes[route].agency];
    const mayRun = (route: number): boolean =>
      own.length > 0
        ? own.includes(route)
        : (aimedAt !== null && origin !== NONE) || (isLocated && (!operator || !agencyOf(route).nationalCode));
    const hasLine = Boolean(textOf(journey, 'LineRef') || textOf(journey, 'PublishedLineName'));
    const line = hasLine ? this.routesOfLine(journey, mayRun) : aimedAt !== null && origin !== NONE ? own : [];

    const refs = [
      textOf(journey, 'FramedVehicleJourneyRef', 'DatedVehicleJourneyRef'),
      textOf(journey, 'DatedVehicleJourneyRef'),
      textOf(journey, 'VehicleJourneyRef'),
    ].filter(Boolean);
    // Journey numbers are short and local, so one that happens to be a trip's id proves nothing alone.
    const byId = refs
      .flatMap((ref) => names.tripsById.find(feed, ref))
      .filter(
        (trip) => (hasLine ? line : own).includes(trips.route[trip]) || (!hasLine && !/^\d{1,5}$/.test(trips.id[trip])),
      );
    const starting = (among: Iterable<number>, from: number, until: number): RunName[] =>
      names.runsStarting(among, from, until).filter((run) => this.agreement(run, origin, destination) >= 0);

    const [from, until] = aimedAt === null ? [now - DAY_SEC / 2, now + DAY_SEC / 2] : [aimedAt - 59, aimedAt + 59];
    const identified = starting(new Set(byId), from, until);
    if (identified.length === 1) return { runs: identified, isNamed: true };
    if (aimedAt === null && !isLocated) return { runs: [], isNamed: false };

    let runs = line.flatMap((route) =>
      aimedAt === null ? names.runsOut(names.tripsOf(route), now) : starting(names.tripsOf(route), from, until),
    );
    const best = Math.max(0, ...runs.map((run) => this.agreement(run, origin, destination)));
    const direction = directionOf(textOf(journey, 'DirectionRef'));
    // With no time to go by, a run from another first stop may be the very bus, so it stays in as a rival.
    runs = runs.filter((run) =>
      aimedAt === null
        ? this.agreement(run, NONE, destination) >= 0
        : this.agreement(run, origin, destination) === best,
    );
    if (aimedAt !== null || destination === NONE)
      runs = narrowed(runs, ({ trip }) => trips.direction[trip] === direction);
    if (aimedAt !== null) return { runs: narrowed(runs, (run) => startOf(schedule, run) === aimedAt), isNamed: true };

    // Many ticket machines number a journey by its start, as 0925.
    const clockOf = ({ trip }: RunName): number => {
      const minutes = Math.floor((trips.startSec[trip] % DAY_SEC) / 60);
      return 100 * Math.floor(minutes / 60) + (minutes % 60);
    };
    const numbered = runs.filter((run) => refs.some((ref) => /^\d{4}$/.test(ref) && Number(ref) === clockOf(run)));
    return numbered.length > 0 ? { runs: numbered, isNamed: true } : { runs, isNamed: false };
  }

  /** The number of a run's two ends that are where a journey says, less the number that are not. */
  private agreement({ trip }: RunName, origin: number, destination: number): number {
    const { trips, calls, stops } = this.names.schedule;
    const called = calls.stop.subarray(trips.firstCall[trip], trips.firstCall[trip] + trips.callCount[trip]);
    const score = (named: number, end: number): number => {
      if (named === NONE) return 0;
      if (haversineM(stops.lat[named], stops.lon[named], stops.lat[end], stops.lon[end]) <= SAME_PLACE_M) return 1;
      // A circular shows the far side of its circle as its destination.
      return called.subarray(1, -1).includes(named) ? 0 : -1;
    };
    return score(origin, called[0]) + score(destination, called[called.length - 1]);
  }
}
