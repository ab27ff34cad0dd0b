import { distanceM } from '@/lib/domain/geo';

import { append } from '../model/groups';
import { beats, gainsLittle, judge } from './filters';
import { isInWindow, isPublicTransport, type Itinerary, rankOf, waitSec } from './itinerary';
import type { PlanRequest } from './request';
import { winnersOf } from './transit/winners';

/** On a journey shorter than this, going door to door heads the list. */
const SHORT_JOURNEY_M = 3000;

/** One card: a way of going at one price, with its departures. The nearest to the time asked for is first. */
export interface Way {
  /** The same at every price. */
  key: string;
  departures: Itinerary[];
  /** The filters would leave it out, were it not a winner. */
  isMarginal: boolean;
}

type DeparturesOf = (model: Itinerary) => Itinerary[];

/** Models that share their lines or their course are one way. The first at each price is filled out. */
function fold(models: readonly Itinerary[], departuresOf: DeparturesOf): Way[] {
  const keys = new Map<string, string>();
  const ways = new Map<string, Way>();
  for (const model of models) {
    const key = keys.get(model.lines) ?? keys.get(model.course) ?? model.lines;
    keys.set(model.lines, key).set(model.course, key);
    for (const departure of ways.has(`${key} ${model.pence}`) ? [model] : [model, ...departuresOf(model)]) {
      const way = ways.get(`${key} ${departure.pence}`) ?? { key, departures: [], isMarginal: false };
      ways.set(`${key} ${departure.pence}`, way);
      way.departures.push(departure);
    }
  }
  return [...ways.values()];
}

function startsAlike({ rides: [a] }: Itinerary, { rides: [b] }: Itinerary): boolean {
  return a?.trip === b?.trip && a?.day === b?.day;
}

/** Leaves out each departure that another on the list beats, and all but one of a way's that start on the same vehicle. */
function unbeaten(request: PlanRequest, ways: readonly Way[]): Way[] {
  const all = ways.flatMap((way) => way.departures.map((departure) => ({ way, departure })));
  const winners = winnersOf(
    request,
    all.map(({ departure }) => departure),
  );
  const kept = new Map<Way, Itinerary[]>();
  const listed: Itinerary[] = [];
  // Whatever beats a departure costs no more, so it is met first.
  for (const { way, departure } of all.sort((a, b) => a.departure.cost - b.departure.cost)) {
    const isWinner = winners.has(departure);
    const isBeatenBy = (other: Itinerary): boolean =>
      isInWindow(request, other) >= isInWindow(request, departure)
        ? beats(other, departure) || (!isWinner && gainsLittle(other, departure))
        : !isWinner && beats(other, departure);
    const isTwin = (other: Itinerary): boolean =>
      startsAlike(other, departure) && (winners.has(other) || listed.includes(other));
    if (listed.some(isBeatenBy) || (!isWinner && way.departures.some(isTwin))) continue;
    listed.push(departure);
    append(kept, way, departure);
  }
  return [...kept].map(([way, departures]) => ({
    ...way,
    departures: departures.sort((a, b) => waitSec(request, a) - waitSec(request, b)),
  }));
}

function bestOf(request: PlanRequest, { departures }: Way): Itinerary {
  return departures.reduce((best, each) => (rankOf(request, each) < rankOf(request, best) ? each : best));
}

/** The ways that the filters keep, and those of the winners, in Best order. */
export function waysOf(request: PlanRequest, found: readonly Itinerary[], departuresOf: DeparturesOf): Way[] {
  const [firstReasons, firstWinners] = [judge(request, found), winnersOf(request, found)];
  const models = [...firstReasons].flatMap(([model, reason]) =>
    reason === null || firstWinners.has(model) ? [model] : [],
  );
  const filled = unbeaten(request, fold(models, departuresOf)).map((way) => ({ way, best: bestOf(request, way) }));

  // A way may have lost its best departure, or gained a better one, so each is judged again.
  const reasons = judge(
    request,
    filled.map(({ best }) => best),
  );
  const winners = winnersOf(
    request,
    filled.flatMap(({ way }) => way.departures),
  );
  const listed = filled.filter(({ way, best }) => {
    way.isMarginal = reasons.get(best) !== null;
    return !way.isMarginal || way.departures.some((departure) => winners.has(departure));
  });

  const runsSoon = listed.some(({ best }) => isPublicTransport(best) && isInWindow(request, best));
  const publicLeads = runsSoon && distanceM(request.from, request.to) >= SHORT_JOURNEY_M;
  const placeOf = ({ way, best }: (typeof listed)[number]): number =>
    2 * Number(isPublicTransport(best) !== publicLeads) + Number(way.isMarginal);
  return listed
    .sort((a, b) => placeOf(a) - placeOf(b) || rankOf(request, a.best) - rankOf(request, b.best))
    .map(({ way }) => way);
}
