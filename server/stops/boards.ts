import polyline from '@mapbox/polyline';

import { delayMinutes } from '@/lib/domain/journey/realtime';
import { type Board, BOARD_LENGTH, type Call, type Departure, type DepartureCalls } from '@/lib/domain/stops/board';

import type { LiveFeeds } from '../live/live-feeds';
import { knownDelay, runKey } from '../model/live';
import { rideFacts } from '../model/ride-facts';
import { ridePath } from '../model/ride-path';
import { CallRule, dateOfDay, NONE, runsOn } from '../model/schedule';
import { DAY_SEC, serviceDayAt, serviceDayStart } from '../model/service-day';
import { Instants } from '../planning/options/instants';
import { type Boarding, canBoard, destinationAt } from './boardings';
import type { StopDirectory } from './directory';
import { onwardTrains } from './onward';

/** One run's call. Its instants are in seconds, as are all here. */
interface RunCall {
  trip: number;
  day: number;
  position: number;
  departAt: number;
  expectedAt: number;
}

function alightingOf(rules: number): Call['alighting'] {
  if (rules & CallRule.noDropOff) return 'no';
  return rules & CallRule.phoneToAlight ? 'phone' : rules & CallRule.askToAlight ? 'ask' : null;
}

/** The timetable at a stop, with live data laid over it. */
export class Boards {
  private readonly instants: Instants;

  constructor(
    private readonly directory: StopDirectory,
    private readonly live: Pick<LiveFeeds, 'schedule' | 'runs' | 'noticesAt' | 'noticesOfStop'>,
  ) {
    this.instants = new Instants(directory.timetable.schedule.timeZone);
  }

  /** In the order in which they are expected. One that is late stays until it has gone, whenever it was due. */
  departures(stop: number, time: number): Departure[] {
    return this.callsFrom(stop, time)
      .filter(({ departAt, expectedAt }) => expectedAt >= time && departAt <= time + DAY_SEC)
      .sort((a, b) => a.expectedAt - b.expectedAt || a.trip - b.trip)
      .slice(0, BOARD_LENGTH)
      .map((call) => this.departureOf(call));
  }

  board(stop: number, time: number, now: number): Board {
    const { directory, live } = this;
    return {
      stop: directory.describe(stop),
      alerts: [...new Set(directory.partsOf(stop).flatMap((part) => live.noticesOfStop(part, time)))],
      departures: this.departures(stop, time),
      fetchedAt: this.instants.of(Math.floor(now)),
    };
  }

  /** The scheduled time tells apart the runs of a trip that repeats, and the two calls of a loop. */
  calls(stop: number, tripId: string, departAt: number, now: number): DepartureCalls | null {
    const schedule = this.live.schedule();
    const { trips, calls, stops } = schedule;
    const found = this.callsFrom(stop, departAt).find(
      (call) => call.departAt === departAt && trips.id[call.trip] === tripId,
    );
    if (!found) return null;
    const { trip, position } = found;
    const first = trips.firstCall[trip];
    const startAt = departAt - calls.departSec[first + position];
    return {
      stop: this.directory.describe(stop),
      departure: this.departureOf(found),
      calls: Array.from({ length: trips.callCount[trip] }, (_, at): Call => {
        const arriving = at > position;
        return {
          stopId: this.directory.idOf(calls.stop[first + at]),
          name: stops.name[calls.stop[first + at]],
          at: this.instants.of(startAt + (arriving ? calls.arriveSec : calls.departSec)[first + at]),
          ...this.newsOf({ ...found, position: at }, arriving),
          alighting: arriving ? alightingOf(calls.rules[first + at]) : null,
        };
      }),
      position,
      polyline: polyline.encode(ridePath(schedule, trip, position, trips.callCount[trip] - 1)),
      fetchedAt: this.instants.of(Math.floor(now)),
    };
  }

  /** Every call that may leave in the day after `time`, and others besides. */
  private callsFrom(stop: number, time: number): RunCall[] {
    const { timeZone, trips, calls, services } = this.live.schedule();
    const runs = this.live.runs();
    const boardings = [...this.directory.boardingsAt(stop), ...this.addedBoardingsAt(stop)];
    // A day further back than any trip lasts, for those that are late.
    const firstDay = serviceDayAt(timeZone, time - this.directory.timetable.workings.lastEndSec) - 1;
    const found: RunCall[] = [];
    for (let day = serviceDayAt(timeZone, time + DAY_SEC); day >= firstDay; day--) {
      const dayStart = serviceDayStart(timeZone, day);
      for (const { trips: alike, position } of boardings) {
        for (const trip of alike) {
          const departAt = dayStart + trips.startSec[trip] + calls.departSec[trips.firstCall[trip] + position];
          if (Math.abs(departAt - time) > DAY_SEC || !runsOn(services, trips.service[trip], day)) continue;
          const run = runs.get(runKey(trip, day));
          const expectedAt = departAt + (knownDelay(run?.departDelaySec[position]) ?? 0);
          if (!run?.hidden) found.push({ trip, day, position, departAt, expectedAt });
        }
      }
    }
    return found;
  }

  private addedBoardingsAt(stop: number): Boarding[] {
    const schedule = this.live.schedule();
    const { trips, calls } = schedule;
    const parts = this.directory.partsOf(stop);
    const boardings: Boarding[] = [];
    for (let trip = this.directory.timetable.schedule.trips.count; trip < trips.count; trip++) {
      for (let position = 0; position < trips.callCount[trip]; position++) {
        if (!parts.includes(calls.stop[trips.firstCall[trip] + position])) continue;
        if (canBoard(schedule, trip, position)) boardings.push({ trips: Int32Array.of(trip), position });
      }
    }
    return boardings;
  }

  private newsOf(
    { trip, day, position }: RunCall,
    arriving: boolean,
  ): Pick<Call, 'delayMin' | 'cancelled' | 'platform'> {
    const { trips, calls, stops } = this.live.schedule();
    const run = this.live.runs().get(runKey(trip, day));
    const cancelled = run !== undefined && (run.cancelled || run.skipped[position] === 1);
    const delaySec = knownDelay((arriving ? run?.arriveDelaySec : run?.departDelaySec)?.[position]);
    const assigned = run?.assignedStop[position] ?? NONE;
    const stop = assigned === NONE ? calls.stop[trips.firstCall[trip] + position] : assigned;
    return { delayMin: cancelled ? null : delayMinutes(delaySec), cancelled, platform: stops.platform[stop] || null };
  }

  private departureOf(call: RunCall): Departure {
    const { trip, day, position } = call;
    const schedule = this.live.schedule();
    const { trips, routes, agencies, services } = schedule;
    const runs = this.live.runs();
    const { mode, vehicle, name: line, agency } = routes[trips.route[trip]];
    const facts = rideFacts(schedule, { trip, day, fromPosition: position, toPosition: position });
    const reportedAt = runs.get(runKey(trip, day))?.reportedAt;
    const goes = (other: number): boolean =>
      runsOn(services, trips.service[other], day) && !runs.get(runKey(other, day))?.cancelled;
    return {
      tripId: trips.id[trip],
      serviceDate: dateOfDay(day),
      operatorId: agencies[agency].operatorId,
      operatorName: agencies[agency].name,
      operatorPhone: facts.operatorPhone,
      mode,
      vehicle,
      line,
      headsign: destinationAt(schedule, trip, position),
      departAt: this.instants.of(call.departAt),
      ...this.newsOf(call, false),
      reportedAt: reportedAt === undefined ? null : this.instants.of(reportedAt),
      alerts: this.live.noticesAt({ trip, day }, position),
      bookBy: facts.boarding === 'phone' ? facts.bookBy : null,
      onward: onwardTrains(this.directory.timetable, trip, position, goes),
      boarding: facts.boarding,
      approximate: facts.approximate,
      headwayMin: facts.headwayMin,
    };
  }
}
