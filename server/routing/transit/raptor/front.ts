import { NEVER } from '../timetable/timing';
import type { Departure } from './departures';
import { LEVELS } from './lower-bounds';
import { possibleArrivals } from './possible-arrivals';
import { type End, firstOpen, type RangeProblem } from './problem';
import type { Standing, Standings } from './standings';

/** A whole journey, on the search's clock. */
export interface Outcome {
  departure: number;
  arrival: number;
  vehicles: number;
  pence: number;
  needs: number;
  walkSec: number;
  /** The label of its last arrival by a ride. */
  label: number;
  entry: End;
  exit: End;
}

/** The best journeys that leave no earlier than the one being built, which it must beat in some way. */
export class Front {
  /** `beatBy` is the last moment before the outcome's arrival at which anything can arrive. */
  private members: { outcome: Outcome; beatBy: number }[] = [];
  private least = { needs: 0, vehicles: 0, pence: 0 };
  private version = 0;
  private possible: Uint8Array = new Uint8Array();

  constructor(
    private readonly problem: RangeProblem,
    private readonly standings: Standings,
  ) {}

  clear(): void {
    this.members = [];
    this.version++;
  }

  /** Starts afresh, for exits that all have the same needs. */
  aimAt(exits: readonly End[]): void {
    this.clear();
    this.possible = possibleArrivals(this.problem, exits);
    this.least = {
      needs: exits[0].needs,
      vehicles: exits.reduce((least, { vehicles }) => Math.min(least, vehicles), NEVER),
      pence: exits.reduce((least, { pence }) => Math.min(least, pence), NEVER),
    };
  }

  /** Leaves departure aside. */
  private isNoWorse(a: Outcome, b: Outcome): boolean {
    return (
      a.arrival <= b.arrival &&
      a.vehicles <= b.vehicles &&
      a.pence <= b.pence &&
      this.standings.mayDisplace(a.needs, b.needs)
    );
  }

  /** False if the journey is beaten. One that only ties, with less walking, is not. */
  add(outcome: Outcome): boolean {
    for (const { outcome: other } of this.members) {
      if (!this.isNoWorse(other, outcome)) continue;
      const ties = other.departure === outcome.departure && this.isNoWorse(outcome, other);
      if (!ties || other.walkSec <= outcome.walkSec) return false;
    }
    const { time } = this.problem;
    const beatBy = time + this.possible.lastIndexOf(1, Math.max(0, outcome.arrival - 1 - time));
    this.members = this.members.filter((member) => !this.isNoWorse(outcome, member.outcome));
    this.members.push({ outcome, beatBy });
    this.version++;
    return true;
  }

  /** Ends a journey that was set down at a time, and adds it. Null if it breaks a limit or is beaten. */
  finish(departure: Departure, standing: Standing, label: number, time: number, exit: End): Outcome | null {
    const { entries, limit, mostVehicles } = this.problem;
    const entry = entries[departure.entry];
    const outcome = {
      departure: departure.time,
      arrival: firstOpen(exit, time) + exit.seconds,
      vehicles: standing.vehicles + exit.vehicles,
      pence: standing.pence + exit.pence,
      needs: standing.needs | exit.needs,
      walkSec: entry.walkSec + exit.walkSec,
      label,
      entry,
      exit,
    };
    const isAllowed = outcome.arrival <= limit && outcome.vehicles <= mostVehicles(standing.needs, exit.needs);
    return isAllowed && this.add(outcome) ? outcome : null;
  }

  /** By level: the latest arrival at the destination that would still be worth having. */
  deadlines(standing: Standing): readonly number[] {
    if (standing.deadlinesVersion !== this.version) this.renew(standing);
    return standing.deadlines;
  }

  ridesLeft(standing: Standing): number {
    if (standing.deadlinesVersion !== this.version) this.renew(standing);
    return standing.ridesLeft;
  }

  private renew(standing: Standing): void {
    const { deadlines, floorPence } = standing;
    const { least } = this;
    const vehicles = standing.vehicles + least.vehicles;
    standing.ridesLeft = this.problem.mostVehicles(standing.needs, least.needs) - vehicles;
    for (let rides = 0; rides < LEVELS; rides++)
      deadlines[rides] = rides <= standing.ridesLeft ? this.problem.limit : -NEVER;

    for (const { outcome: other, beatBy } of this.members) {
      if (!this.standings.mayDisplace(other.needs, standing.needs | least.needs)) continue;
      for (let rides = Math.max(0, other.vehicles - vehicles); rides < LEVELS; rides++) {
        if (beatBy < deadlines[rides] && other.pence <= floorPence[rides] + least.pence) deadlines[rides] = beatBy;
      }
    }
    standing.deadlinesVersion = this.version;
  }
}
