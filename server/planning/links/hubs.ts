import { isTrain, NONE, type Route } from '../../model/schedule';
import { SHORT_WALK_M } from '../passages/passage';
import type { Search } from '../search';
import type { End } from '../stop-index';
import { isWellServed } from './walk-links';

/** How far one mode is worth taking to or from a bus or train, as the crow flies. */
export interface Reach {
  leastM: number;
  mostM: number;
  /** Of the whole journey. Beyond it, one may as well go all the way. */
  mostShare: number;
  /** A shorter journey is not worth the change. */
  leastJourneyM: number;
  /** Whether it is taken to a bus even in a town, where buses pass the door. */
  meetsTownBuses?: boolean;
}

const NEAREST_STATIONS = 3;
const PROMISING_STOPS = 3;
/** Where no more stops than this are in reach, there is no need to choose. */
const FEW_STOPS = 6;
/** A kilometre to the stop counts as this many left to go at the other end of the line. */
const FEEDER_WEIGHT = 2;
/** How far out of the way a hub may lie, as a share of the whole journey. */
const MOST_DETOUR = 0.6;
/** A journey is in town if it is shorter than this, and its end is well served. */
export const TOWN_JOURNEY_M = 20_000;

export function isInReach(search: Search, reach: Reach, hereM: number, beyondM: number): boolean {
  const { crowM } = search;
  const mostM = Math.min(reach.mostM, reach.mostShare * crowM);
  return (
    crowM >= reach.leastJourneyM &&
    hereM >= reach.leastM &&
    hereM <= mostM &&
    hereM + beyondM <= (1 + MOST_DETOUR) * crowM
  );
}

interface Candidate {
  stop: number;
  score: number;
}

/** Where to join a pattern so as to ride it as near to the other end as may be. No stop if it leads away. */
function bestJoin(search: Search, end: End, pattern: number, hereM: Float32Array, beyondM: Float32Array): Candidate {
  const { stops, data } = search.network;
  const { firstCall } = data.timetable.patterns;
  const [first, last, step] =
    end === 'access'
      ? [firstCall[pattern], firstCall[pattern + 1], 1]
      : [firstCall[pattern + 1] - 1, firstCall[pattern] - 1, -1];
  const best = { stop: NONE, score: Infinity };
  let join = NONE;
  let joinM = Infinity;
  for (let call = first; call !== last; call += step) {
    const stop = stops.stopOfCall[call];
    const score = FEEDER_WEIGHT * joinM + beyondM[stop];
    if (score < best.score && beyondM[stop] < beyondM[join]) [best.stop, best.score] = [join, score];
    if (hereM[stop] < joinM && stops.serves(call, end)) [join, joinM] = [stop, hereM[stop]];
  }
  return best;
}

type Kind = 'bus' | 'tram' | 'train';

function kindOf(route: Route): Kind {
  if (route.mode === 'bus') return 'bus';
  return isTrain(route) ? 'train' : 'tram';
}

/** The stops worth a vehicle at one end of a journey. Buses, trams and trains are judged apart, so none hides another. */
export class Hubs {
  private readonly hereM: Float32Array;
  private readonly beyondM: Float32Array;
  private readonly stations: number[];
  private readonly isInTown: boolean;
  private readonly ranked: Partial<Record<Kind, number[]>> = {};

  constructor(
    private readonly search: Search,
    private readonly end: End,
  ) {
    const hereM = (this.hereM = search.stopDistancesM(end));
    this.beyondM = search.stopDistancesM(end === 'access' ? 'egress' : 'access');
    this.stations = search.modes.has('rail')
      ? search.network.stops.stations.toSorted((a, b) => hereM[a] - hereM[b])
      : [];
    this.isInTown = search.crowM < TOWN_JOURNEY_M && isWellServed(search, end);
  }

  stationsWithin(reach: Reach): number[] {
    const nearest = this.firstWithin(reach, this.stations, NEAREST_STATIONS);
    return [...new Set([...nearest, ...this.firstWithin(reach, this.promising('train'), PROMISING_STOPS)])];
  }

  within(reach: Reach): number[] {
    const onRails = [...this.stationsWithin(reach), ...this.firstWithin(reach, this.promising('tram'), 1)];
    if (this.isInTown && !reach.meetsTownBuses) return onRails;
    const inReach = this.firstWithin(reach, this.hereM.keys(), FEW_STOPS + 1);
    if (inReach.size <= FEW_STOPS) return [...inReach];
    return [...new Set([...onRails, ...this.firstWithin(reach, this.promising('bus'), PROMISING_STOPS)])];
  }

  /** Where to join each service of a kind, best first. A bus or tram that can be walked to needs no vehicle. */
  private promising(kind: Kind): number[] {
    const { search, end, hereM, beyondM } = this;
    const { stops, data } = search.network;
    if (this.ranked[kind]) return this.ranked[kind];
    const joins: Candidate[] = [];
    for (let pattern = 0; pattern < data.timetable.patterns.count; pattern++) {
      const route = stops.routeOf(pattern);
      if (kindOf(route) !== kind || !search.modes.has(route.mode)) continue;
      const join = bestJoin(search, end, pattern, hereM, beyondM);
      if (join.stop !== NONE && (kind === 'train' || hereM[join.stop] >= SHORT_WALK_M)) joins.push(join);
    }
    return (this.ranked[kind] = joins.sort((a, b) => a.score - b.score).map(({ stop }) => stop));
  }

  private firstWithin(reach: Reach, stops: Iterable<number>, count: number): Set<number> {
    const found = new Set<number>();
    for (const stop of stops) {
      if (isInReach(this.search, reach, this.hereM[stop], this.beyondM[stop])) found.add(stop);
      if (found.size === count) break;
    }
    return found;
  }
}
