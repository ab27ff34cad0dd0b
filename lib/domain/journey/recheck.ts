import { MINUTE_MS } from '../instant';
import type { JourneyOption } from './journey';
import type { JourneyQuery } from './query';

const FRESH_FOR_MS = 5 * MINUTE_MS;

export function isStale(journey: JourneyOption, nowMs: number): boolean {
  return nowMs - Date.parse(journey.fetchedAt) > FRESH_FOR_MS;
}

/** A search that finds the journey again, for when the one that first found it is no longer known. */
export function queryFinding({ legs, departAt, party, travellers }: JourneyOption): JourneyQuery {
  const modes = [...new Set([...legs.map((leg) => leg.mode), 'walk' as const])];
  return {
    from: legs[0].from,
    to: legs[legs.length - 1].to,
    time: departAt,
    timeType: 'depart',
    modes,
    party,
    travellers,
  };
}

/** A search whose time has passed is made from now. */
export function queryAgain(query: JourneyQuery, nowMs: number): JourneyQuery {
  if (Date.parse(query.time) >= nowMs) return query;
  return { ...query, time: new Date(nowMs).toISOString(), timeType: 'depart' };
}

export type Recheck = { outcome: 'same' | 'changed'; journey: JourneyOption } | { outcome: 'gone' };

function timetableOf({ legs }: JourneyOption): string {
  return legs
    .filter((leg) => leg.mode !== 'walk')
    .map((leg) => [leg.operatorId, leg.tripId, Date.parse(leg.departAt), Date.parse(leg.arriveAt), leg.bookable].join())
    .join(';');
}

/** Finds the journey in hand among fresh options. Anything but the very same journey needs the traveller's agreement. */
export function recheck(held: JourneyOption, options: readonly JourneyOption[]): Recheck {
  const gapMs = (option: JourneyOption): number =>
    option.id === held.id ? -1 : Math.abs(Date.parse(option.departAt) - Date.parse(held.departAt));
  const journey = options
    .filter((option) => option.id === held.id || option.wayId === held.wayId)
    .filter(({ legs }) => legs.some((leg) => leg.bookable) && !legs.some((leg) => leg.cancelled))
    .sort((a, b) => gapMs(a) - gapMs(b))
    .at(0);
  if (!journey) return { outcome: 'gone' };
  const samePrices = journey.legs.map((leg) => leg.pricePence).join() === held.legs.map((leg) => leg.pricePence).join();
  const same = journey.id === held.id && samePrices && timetableOf(journey) === timetableOf(held);
  return { outcome: same ? 'same' : 'changed', journey };
}
