// A plain search of the timetable that tries every run from every stop reached. It has no lower bounds and knows
// nothing of the router. An arrive-by search is the same with every time negated and every run reversed.
import { append } from '../../model/groups';
import { Allowed, CallRule, isTrain, runsOn, type Schedule } from '../../model/schedule';
import { serviceDayAt, serviceDayStart } from '../../model/service-day';
import type { StopFootpaths } from '../../routing/streets/footpaths';
import type { StreetWay } from './street-ways';

export interface Ridden {
  trip: number;
  fromPosition: number;
  toPosition: number;
  departAt: number;
  arriveAt: number;
  isTrain: boolean;
}

interface Call {
  stop: number;
  position: number;
  arrives: number;
  leaves: number;
  canBoard: boolean;
  canAlight: boolean;
}

interface Run {
  trip: number;
  isTrain: boolean;
  calls: Call[];
}

/** Where someone has been set down. Trains in a row may share a ticket. */
interface Arrival {
  stop: number;
  time: number;
  wasTrain: boolean;
  /** All but the last few trains. */
  paidPence: number;
  trains: Ridden[];
  trainPence: number;
  round: number;
}

interface Rider {
  from: Arrival;
  run: Run;
  at: number;
}

export interface Ending {
  /** On the search's own clock. */
  time: number;
  pence: number;
}

export interface Trial {
  time: number;
  /** The first way must start before this. */
  windowEnd: number;
  limit: number;
  /** By stop. */
  near: StreetWay[][];
  far: StreetWay[][];
  allows(trip: number): boolean;
  /** Without it, price is ignored. Dearer journeys than `maxPence` are too. */
  price?(rides: readonly Ridden[]): number;
  maxPence: number;
}

function keepBest<T>(best: T[], rival: T, isNoWorse: (a: T, b: T) => boolean): void {
  if (best.some((each) => isNoWorse(each, rival))) return;
  best.splice(0, best.length, ...best.filter((each) => !isNoWorse(rival, each)), rival);
}

export class TimetableSearch {
  /** Runs with the same calls, in order. */
  private readonly lines: Run[][];
  private readonly walks: { stop: number; seconds: number }[][];

  constructor(
    private readonly schedule: Schedule,
    footpaths: StopFootpaths,
    private readonly sign: 1 | -1,
    around: number,
  ) {
    const { timeZone, trips, calls, routes, services, stops } = schedule;
    const lines = new Map<string, Run[]>();
    for (let day = serviceDayAt(timeZone, around) - 1; day <= serviceDayAt(timeZone, around) + 1; day++) {
      for (let trip = 0; trip < trips.count; trip++) {
        if (!runsOn(services, trips.service[trip], day)) continue;
        const start = serviceDayStart(timeZone, day) + trips.startSec[trip];
        if (sign * (start - around) < -8 * 3600 || sign * (start - around) > 26 * 3600) continue;
        const own = Array.from({ length: trips.callCount[trip] }, (_, position): Call => {
          const call = trips.firstCall[trip] + position;
          const [arrives, leaves] = [start + calls.arriveSec[call], start + calls.departSec[call]];
          const [picksUp, setsDown] = [
            !(calls.rules[call] & CallRule.noPickup),
            !(calls.rules[call] & CallRule.noDropOff),
          ];
          const stop = calls.stop[call];
          return sign > 0
            ? { stop, position, arrives, leaves, canBoard: picksUp, canAlight: setsDown }
            : { stop, position, arrives: -leaves, leaves: -arrives, canBoard: setsDown, canAlight: picksUp };
        });
        const route = routes[trips.route[trip]];
        const run = { trip, isTrain: isTrain(route), calls: sign > 0 ? own : own.reverse() };
        append(lines, `${trips.route[trip]} ${trips.firstCall[trip]} ${trips.bikes[trip] === Allowed.yes}`, run);
      }
    }
    this.lines = [...lines.values()].map((runs) => runs.sort((a, b) => a.calls[0].leaves - b.calls[0].leaves));
    this.walks = stops.id.map((_, stop) => [{ stop, seconds: 0 }]);
    stops.id.forEach((_, from) => {
      for (let path = footpaths.first[from]; path < footpaths.first[from + 1]; path++) {
        const [here, there] = sign > 0 ? [from, footpaths.toStop[path]] : [footpaths.toStop[path], from];
        this.walks[there].push({ stop: here, seconds: footpaths.seconds[path] });
      }
    });
  }

  /** The ends of the journeys that nothing beats on both time and price, among others. */
  endings(given: Trial): Ending[] {
    const leastLastPence = Math.min(...given.far.flat().map(({ pence }) => pence));
    const trial = { ...given, maxPence: given.price ? given.maxPence - leastLastPence : Infinity };
    const lines = this.lines.filter(([run]) => trial.allows(run.trip));
    const [setDown, waiting] = [0, 1].map(() => this.walks.map((): Arrival[] => []));
    const endings: Ending[] = [];
    const flatness = new Map<Run[], boolean>();
    let boarders = (runs: Run[], at: number): Iterable<[Arrival, Run]> => this.starts(trial, runs, at);
    for (let round = 1; ; round++) {
      for (const runs of lines) {
        const isFlat = (): boolean => {
          if (!flatness.has(runs)) flatness.set(runs, this.isFlat(trial, runs[0]));
          return flatness.get(runs)!;
        };
        // A fare that is the same from every stop leaves nothing to choose between two who are on one run.
        const covers = (a: Rider, b: Rider): boolean =>
          a.run.calls[0].leaves <= b.run.calls[0].leaves &&
          (!trial.price || a.at === b.at || isFlat()) &&
          this.isNoWorse(trial, a.from, b.from);
        const aboard: Rider[] = [];
        runs[0].calls.forEach(({ stop, canBoard, canAlight }, at) => {
          for (const rider of canAlight ? aboard : []) {
            const arrival = this.alight(trial, rider.from, rider.run, rider.at, at, round);
            if (arrival) keepBest(setDown[stop], arrival, (a, b) => this.isNoWorse(trial, a, b));
          }
          for (const [from, run] of canBoard ? boarders(runs, at) : []) {
            if (run.calls[at].leaves > trial.limit) continue;
            const rider = { from: { ...from, time: 0 }, run, at };
            if (trial.price && run.isTrain) aboard.push(rider);
            else keepBest(aboard, rider, covers);
          }
        });
      }
      const fresh = setDown.map((arrivals) => arrivals.filter((arrival) => arrival.round === round));
      if (fresh.every((arrivals) => arrivals.length === 0)) return endings;
      for (const ending of fresh.flat().flatMap((arrival) => this.leave(trial, arrival))) {
        endings.push(ending);
        if (!trial.price) trial.limit = Math.min(trial.limit, ending.time);
      }
      const ready = this.walks.map((walks, stop) => {
        for (const walk of walks) {
          for (const arrival of fresh[walk.stop]) {
            const walked = { ...arrival, time: arrival.time + walk.seconds };
            keepBest(waiting[stop], walked, (a, b) => this.isNoWorse(trial, a, b));
          }
        }
        return waiting[stop].filter((arrival) => arrival.round === round);
      });
      boarders = (runs, at) => this.changes(trial, ready[runs[0].calls[at].stop], runs, at);
    }
  }

  private *starts({ near, time, windowEnd }: Trial, runs: Run[], at: number): Generator<[Arrival, Run]> {
    const { stop } = runs[0].calls[at];
    for (const way of near[stop]) {
      const seconds = this.secondsOf(way, this.sign > 0, runs[0].isTrain);
      const from = { stop, time, wasTrain: false, paidPence: way.pence, trains: [], trainPence: 0, round: 0 };
      for (const run of runs) {
        const latest = run.calls[at].leaves - seconds;
        if (latest < time) continue;
        const starts = this.hoursOf(way, seconds, this.sign < 0)
          .filter((open) => open.from <= latest)
          .map(({ until }) => Math.min(until, latest));
        if (starts.some((start) => start >= time && start < windowEnd)) yield [from, run];
        if (latest > windowEnd + 4 * 3600 || (starts.some((start) => start >= time) && !run.isTrain)) break;
      }
    }
  }

  private *changes(trial: Trial, waiting: Arrival[], runs: Run[], at: number): Generator<[Arrival, Run]> {
    for (const from of waiting) {
      const ready = from.time + ((this.sign > 0 ? runs[0].isTrain : from.wasTrain) ? 300 : 120);
      const run = runs.find(({ calls }) => calls[at].leaves >= ready);
      if (!run) continue;
      if (trial.price && run.isTrain && from.trains.length > 0) yield [from, run];
      yield [{ ...from, paidPence: from.paidPence + from.trainPence, trains: [], trainPence: 0 }, run];
    }
  }

  private alight(
    { price, limit, maxPence }: Trial,
    from: Arrival,
    run: Run,
    boarded: number,
    at: number,
    round: number,
  ): Arrival | null {
    const [first, last] = [run.calls[boarded], run.calls[at]];
    if (last.arrives > limit) return null;
    const { paidPence, trains, trainPence } = from;
    const arrival = {
      stop: last.stop,
      time: last.arrives,
      wasTrain: run.isTrain,
      paidPence,
      trains,
      trainPence,
      round,
    };
    if (!price) return arrival;
    const [start, end] = this.sign > 0 ? [first, last] : [last, first];
    const times =
      this.sign > 0
        ? { departAt: first.leaves, arriveAt: last.arrives }
        : { departAt: -last.arrives, arriveAt: -first.leaves };
    const ride = {
      trip: run.trip,
      fromPosition: start.position,
      toPosition: end.position,
      isTrain: run.isTrain,
      ...times,
    };
    const withRide = (rides: Ridden[]): Ridden[] => (this.sign > 0 ? [...rides, ride] : [ride, ...rides]);
    if (run.isTrain) arrival.trainPence = price((arrival.trains = withRide(from.trains)));
    else arrival.paidPence += price([ride]);
    // A through ticket can cost less than its first part, though not by half.
    return arrival.paidPence + arrival.trainPence / 2 <= maxPence ? arrival : null;
  }

  private isNoWorse({ price }: Trial, a: Arrival, b: Arrival): boolean {
    if (a.time > b.time || (this.sign < 0 && a.wasTrain && !b.wasTrain)) return false;
    if (!price) return true;
    if (a.paidPence + a.trainPence > b.paidPence + b.trainPence) return false;
    const { calls, trips } = this.schedule;
    const station = ({ trains }: Arrival): number | undefined => {
      const ride = trains.at(this.sign > 0 ? 0 : -1);
      return ride && calls.stop[trips.firstCall[ride.trip] + (this.sign > 0 ? ride.fromPosition : ride.toPosition)];
    };
    return b.trains.length === 0 || (station(a) === station(b) && a.paidPence <= b.paidPence);
  }

  /** Whether the fare to a run's end is the same from every stop, and that from its start is the same to every stop. */
  private isFlat({ price }: Trial, { trip, isTrain, calls }: Run): boolean {
    if (!price || isTrain) return false;
    const last = calls.length - 1;
    const fares = Array.from({ length: last }, (_, at) => [
      [0, at + 1],
      [at, last],
    ])
      .flat()
      .map(([fromPosition, toPosition]) =>
        price([
          {
            trip,
            fromPosition,
            toPosition,
            isTrain,
            departAt: Math.abs(calls[0].leaves),
            arriveAt: Math.abs(calls[0].leaves),
          },
        ]),
      );
    return new Set(fares).size === 1;
  }

  private leave({ far, limit }: Trial, arrival: Arrival): Ending[] {
    return far[arrival.stop].flatMap((way) => {
      const seconds = this.secondsOf(way, this.sign < 0, arrival.wasTrain);
      const open = this.hoursOf(way, seconds, this.sign > 0).find(({ until }) => until >= arrival.time);
      const time = open ? Math.max(open.from, arrival.time) + seconds : Infinity;
      return time <= limit ? [{ time, pence: arrival.paidPence + arrival.trainPence + way.pence }] : [];
    });
  }

  /** With the time to change between its vehicle and the ride. */
  private secondsOf({ mode, seconds }: StreetWay, isAccess: boolean, byTrain: boolean): number {
    return seconds + (mode === 'walk' ? 0 : isAccess && byTrain ? 300 : 120);
  }

  /** On the search's clock. An egress way's own hours begin after the time to change onto it. */
  private hoursOf(way: StreetWay, seconds: number, isEgress: boolean): StreetWay['hours'] {
    const lead = isEgress ? seconds - way.seconds : 0;
    const real = way.hours.map(({ from, until }) => ({ from: from - lead, until: until - lead }));
    return this.sign > 0
      ? real
      : real.map(({ from, until }) => ({ from: -until - seconds, until: -from - seconds })).reverse();
  }
}
