import { runKey } from '../../model/live';
import { otherDepartures } from '../itineraries/departures';
import type { Itinerary } from '../itineraries/itinerary';
import type { Search } from '../search';
import { markChampions } from './champions';
import { FILTERS } from './filters';
import { atUsualPrice, type Way, waysOf } from './way';

export interface ListedWay {
  key: string;
  departures: Itinerary[];
}

/** Every way, each flagged with the reason for dropping it, if there is one. */
export function judgeWays(search: Search, itineraries: readonly Itinerary[]): Way[] {
  const ways = waysOf(search, itineraries);
  markChampions(search, ways);
  for (const [reason, filter] of FILTERS) {
    const standing = ways.filter((way) => !way.dropped);
    for (const way of filter(standing, search)) if (way.champions.size === 0) way.dropped = reason;
  }
  return ways;
}

function runsOf({ transit }: Itinerary): number[] {
  return transit?.rides.map(({ trip, day }) => runKey(trip, day)) ?? [];
}

function isNoWorse(a: Itinerary, b: Itinerary): boolean {
  return a.departAt >= b.departAt && a.arriveAt <= b.arriveAt && a.pence <= b.pence;
}

/** All of a way's departures, in order. No vehicle is in two of them, unless both are the best overall. */
function departuresOf(search: Search, way: Way): Itinerary[] {
  const champions = [...way.champions.keys()];
  const isUnbeatable = (itinerary: Itinerary): boolean => way.champions.get(itinerary) === 'overall';
  const kept = champions.filter(isUnbeatable);
  const taken = new Set(kept.flatMap(runsOf));
  for (const itinerary of [
    ...champions,
    ...(way.inWindow ? otherDepartures(search, way.model) : []),
    ...atUsualPrice(way),
  ]) {
    const runs = runsOf(itinerary);
    if (runs.some((run) => taken.has(run)) || kept.some((other) => isNoWorse(other, itinerary))) continue;
    kept.push(itinerary);
    for (const run of runs) taken.add(run);
  }
  return kept
    .filter(
      (itinerary) =>
        isUnbeatable(itinerary) || !kept.some((other) => other !== itinerary && isNoWorse(other, itinerary)),
    )
    .sort((a, b) => a.departAt - b.departAt);
}

/** The one step that drops what the filters flagged. */
export function shortlist(search: Search, itineraries: readonly Itinerary[]): ListedWay[] {
  const listed: ListedWay[] = [];
  for (const way of judgeWays(search, itineraries).filter(({ dropped }) => !dropped)) {
    const departures = departuresOf(search, way);
    // Its lines name a way alike in every search, wherever the traveller joins them.
    const [lines] = departures.map((itinerary) => itinerary.lines).sort();
    listed.push({ key: listed.some(({ key }) => key === lines) ? way.model.course : lines, departures });
  }
  return listed;
}
