import { NONE } from '../../routing/transit/schedule';
import { SHORT_WALK_M } from '../passages/passage';
import type { Search } from '../search';
import { type End, isTrain } from '../stop-index';

/** How far one mode is worth taking to or from a bus or train, as the crow flies. */
export interface Reach {
  leastM: number;
  mostM: number;
  /** Of the whole journey. Beyond it, one may as well go all the way. */
  mostShare: number;
}

const NEAREST_STATIONS = 3;
const PROMISING_STOPS = 3;
/** Where no more stops than this are in reach, there is no need to choose. */
const FEW_STOPS = 6;
/** A kilometre to the stop counts as this many left to go at the other end of the line. */
const FEEDER_WEIGHT = 2;
/** How far out of the way a hub may lie, as a share of the whole journey. */
const MOST_DETOUR = 0.6;

export function isInReach(search: Search, reach: Reach, hereM: number, beyondM: number): boolean {
  const { crowM } = search;
  const mostM = Math.min(reach.mostM, reach.mostShare * crowM);
  return hereM >= reach.leastM && hereM <= mostM && hereM + beyondM <= (1 + MOST_DETOUR) * crowM;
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

/** The stops worth a vehicle at one end of a journey. Buses, trams and trains are judged apart, so none hides another. */
export class Hubs {
  private readonly hereM: Float32Array;
  private readonly beyondM: Float32Array;
  private readonly promising = { bus: [] as Candidate[], tram: [] as Candidate[], train: [] as Candidate[] };
  private readonly stations: number[];

  constructor(
    private readonly search: Search,
    end: End,
  ) {
    const { stops, data } = search.network;
    const hereM = (this.hereM = search.stopDistancesM(end));
    this.beyondM = search.stopDistancesM(end === 'access' ? 'egress' : 'access');
    for (let pattern = 0; pattern < data.timetable.patterns.count; pattern++) {
      const route = stops.routeOf(pattern);
      if (!search.modes.has(route.mode)) continue;
      const join = bestJoin(search, end, pattern, hereM, this.beyondM);
      if (join.stop === NONE || (!isTrain(route) && hereM[join.stop] < SHORT_WALK_M)) continue;
      this.promising[isTrain(route) ? 'train' : route.mode === 'rail' ? 'tram' : 'bus'].push(join);
    }
    for (const candidates of Object.values(this.promising)) candidates.sort((a, b) => a.score - b.score);
    this.stations = search.modes.has('rail') ? stops.stations.toSorted((a, b) => hereM[a] - hereM[b]) : [];
  }

  stationsWithin(reach: Reach): number[] {
    const promising = this.promising.train.map(({ stop }) => stop);
    return [
      ...new Set([
        ...this.firstWithin(reach, this.stations, NEAREST_STATIONS),
        ...this.firstWithin(reach, promising, PROMISING_STOPS),
      ]),
    ];
  }

  within(reach: Reach): number[] {
    const inReach = this.firstWithin(reach, this.hereM.keys(), FEW_STOPS + 1);
    if (inReach.size <= FEW_STOPS) return [...inReach];
    const [buses, trams] = [this.promising.bus, this.promising.tram].map((list) => list.map(({ stop }) => stop));
    return [
      ...new Set([
        ...this.stationsWithin(reach),
        ...this.firstWithin(reach, buses, PROMISING_STOPS),
        ...this.firstWithin(reach, trams, 1),
      ]),
    ];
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
