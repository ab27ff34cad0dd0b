import { MINUTE_MS } from '../instant';
import type { JourneyOption } from './journey';
import type { JourneyQuery } from './query';

const FRESH_FOR_MS = 5 * MINUTE_MS;

export function isStale(journey: JourneyOption, nowMs: number): boolean {
  return nowMs - Date.parse(journey.fetchedAt) > FRESH_FOR_MS;
}

/** A search that finds the journey again, for when the one that first found it is no longer known. */
export function queryFinding({
  legs,
  departAt,
  arriveAt,
  askedFor,
  party,
  travellers,
}: JourneyOption): JourneyQuery & Pick<JourneyOption, 'travellers'> {
  const modes = [...new Set([...legs.map((leg) => leg.mode), 'walk' as const])];
  // Only a deadline is no earlier than the arrival.
  const hadDeadline = Date.parse(askedFor) >= Date.parse(arriveAt);
  const when = hadDeadline
    ? ({ time: askedFor, timeType: 'arrive' } as const)
    : ({ time: departAt, timeType: 'depart' } as const);
  return { from: legs[0].from, to: legs[legs.length - 1].to, ...when, modes, party, travellers };
}

/** A search whose time has passed is made from now. */
export function queryAgain(query: JourneyQuery, nowMs: number): JourneyQuery {
  if (Date.parse(query.time) >= nowMs) return query;
  return { ...query, time: new Date(nowMs).toISOString(), timeType: 'depart' };
}

type Legs = Pick<JourneyOption, 'legs'>;

function termsOf({ legs }: Legs): string {
  return legs
    .filter((leg) => leg.mode !== 'walk')
    .map((leg) =>
      [
        leg.operatorId,
        leg.fromName,
        leg.toName,
        Date.parse(leg.departAt),
        Date.parse(leg.arriveAt),
        leg.bookable,
        leg.pricePence,
      ].join(),
    )
    .join(';');
}

/** The same vehicles, places, times and prices. Anything else needs the traveller's agreement. */
export function hasSameTerms(held: Legs, fresh: Legs): boolean {
  return termsOf(held) === termsOf(fresh);
}

/** What to offer for a journey that can't be had: the nearest departure of its way, and never another way of going. */
export function nearestOfWay(held: JourneyOption, options: readonly JourneyOption[]): JourneyOption | undefined {
  const gapMs = (option: JourneyOption): number =>
    hasSameTerms(held, option) ? -1 : Math.abs(Date.parse(option.departAt) - Date.parse(held.departAt));
  return options
    .filter((option) => option.wayId === held.wayId || gapMs(option) < 0)
    .sort((a, b) => gapMs(a) - gapMs(b))[0];
}
