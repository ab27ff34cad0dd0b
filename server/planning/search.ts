import { distanceM, type LatLon } from '@/lib/domain/geo';
import type { Party } from '@/lib/domain/journey/party';
import type { JourneyQuery } from '@/lib/domain/journey/query';
import type { Mode } from '@/lib/domain/mode';
import type { NamedPoint } from '@/lib/domain/places/place';

import type { Route } from '../model/schedule';
import type { StreetMode } from '../model/streets/street-mode';
import { LONGEST_CHANGE_WALK_M } from '../routing/streets/footpaths';
import type { StreetRoute } from '../routing/streets/street-route';
import type { PlanningContext } from './context';
import type { OpenNetwork } from './network';
import type { End } from './stop-index';
import { downToMinute, secondsOf, type Span, WINDOW_SEC } from './time';

const TRANSIT_MODES = ['bus', 'rail'] as const;

/** One query, with the street routes and distances that its parts share. */
export class Search {
  readonly from: NamedPoint;
  readonly to: NamedPoint;
  readonly crowM: number;
  readonly modes: ReadonlySet<Mode>;
  readonly transitModes: Route['mode'][];
  readonly party: Party;
  readonly timeType: JourneyQuery['timeType'];
  /** Nothing departs before this. */
  readonly now: number;
  /** The departures, or the arrivals, that were asked for. */
  readonly window: Span;
  private readonly routes = new Map<LatLon, Map<LatLon, Partial<Record<StreetMode, StreetRoute | null>>>>();
  private readonly distances: Partial<Record<End, Float32Array>> = {};
  private readonly atHand: Partial<Record<End, number>> = {};

  constructor(
    readonly network: OpenNetwork,
    query: JourneyQuery,
    readonly context: PlanningContext,
  ) {
    this.from = { name: '', lat: query.from.lat, lon: query.from.lon };
    this.to = { name: '', lat: query.to.lat, lon: query.to.lon };
    this.crowM = distanceM(query.from, query.to);
    this.modes = new Set(query.modes);
    this.transitModes = TRANSIT_MODES.filter((mode) => this.modes.has(mode));
    this.party = query.party;
    this.timeType = query.timeType;
    this.now = downToMinute(context.now / 1000);
    const time = secondsOf(query.time);
    this.window =
      query.timeType === 'depart'
        ? { from: Math.max(this.now, Math.ceil(time)), until: Math.ceil(time) + WINDOW_SEC - 1 }
        : { from: Math.floor(time) - WINDOW_SEC + 1, until: Math.floor(time) };
  }

  pointAt(end: End): NamedPoint {
    return end === 'access' ? this.from : this.to;
  }

  /** From one end to every stop, as the crow flies. */
  stopDistancesM(end: End): Float32Array {
    return (this.distances[end] ??= this.network.stops.distancesM(this.pointAt(end)));
  }

  /** How many stops are within a short walk of one end, as the crow flies. */
  stopsAtHand(end: End): number {
    return (this.atHand[end] ??= this.stopDistancesM(end).reduce(
      (count, metres) => count + Number(metres <= LONGEST_CHANGE_WALK_M),
      0,
    ));
  }

  /** Kept by the identity of the two points. */
  route(mode: StreetMode, from: LatLon, to: LatLon): StreetRoute | null {
    let fromHere = this.routes.get(from);
    if (!fromHere) this.routes.set(from, (fromHere = new Map()));
    let found = fromHere.get(to);
    if (!found) fromHere.set(to, (found = {}));
    if (!(mode in found)) found[mode] = this.network.streets.route(mode, from, to);
    return found[mode] ?? null;
  }
}
