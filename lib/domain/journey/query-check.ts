import { distanceM, type LatLon } from '../geo';
import { DAY_MS, MINUTE_MS } from '../instant';
import type { Region } from '../region/region';
import type { JourneyQuery } from './query';

export const MIN_DISTANCE_M = 50;
/** Coordinates can't state 50 m exactly, so a millimetre short of it passes. */
const ROUNDING_M = 0.001;
export const MAX_DAYS_AHEAD = 60;
const GRACE_MS = 5 * MINUTE_MS;

export const QUERY_MESSAGES = {
  missing_from: 'Choose where to start.',
  missing_to: 'Choose where to go.',
  outside_region: 'Journeys must start or end in the region',
  too_close: `From and To must be at least ${MIN_DISTANCE_M} m apart.`,
  time_out_of_range: `Choose a time between now and ${MAX_DAYS_AHEAD} days ahead.`,
  back_too_soon: 'Choose a time to come back that is after you set off.',
  no_modes: 'Turn on at least one way to travel.',
} as const;

export type QueryRefusal = {
  code: keyof typeof QUERY_MESSAGES;
  message: string;
  field?: 'from' | 'to' | 'time' | 'back.time' | 'modes';
  /** With `outside_region`: an end is within the known error of the boundaries, and may be inside. */
  unsure?: true;
};

type DraftQuery = Pick<JourneyQuery, 'time' | 'modes' | 'replanOf'> & {
  from: LatLon | null;
  to: LatLon | null;
  back?: { time: string } | null;
};

function refusal(code: QueryRefusal['code'], field?: QueryRefusal['field']): QueryRefusal {
  return { code, message: QUERY_MESSAGES[code], field };
}

function outsideRegion(from: LatLon, to: LatLon, region: Region): QueryRefusal {
  const doubts = Object.entries({ From: from, To: to }).flatMap(([label, end]) => {
    const doubtM = region.doubtM(end);
    return doubtM > 0 ? `We are unsure of the ${label} point, as our boundary there can be ${doubtM} m out.` : [];
  });
  const plain = refusal('outside_region');
  return doubts.length > 0 ? { ...plain, message: `${plain.message}. ${doubts.join(' ')}`, unsure: true } : plain;
}

export function isTimeInRange(timeMs: number, nowMs: number): boolean {
  return timeMs >= nowMs - GRACE_MS && timeMs <= nowMs + MAX_DAYS_AHEAD * DAY_MS;
}

/** Without a region, only the distance between them is checked. */
export function checkEnds(from: LatLon, to: LatLon, region: Region | null): QueryRefusal | null {
  if (region && !region.locate(from) && !region.locate(to)) return outsideRegion(from, to, region);
  return distanceM(from, to) < MIN_DISTANCE_M - ROUNDING_M ? refusal('too_close', 'to') : null;
}

/**
 * The first thing wrong with a search, or null. A re-plan is the rest of a journey that has passed
 * the region rule, so the server must verify the signature of `replanOf` before it trusts a pass.
 */
export function checkQuery(query: DraftQuery, { region, now }: { region: Region; now: Date }): QueryRefusal | null {
  const { from, to } = query;
  if (!from) return refusal('missing_from', 'from');
  if (!to) return refusal('missing_to', 'to');
  const ends = checkEnds(from, to, query.replanOf ? null : region);
  if (ends) return ends;
  if (!isTimeInRange(Date.parse(query.time), now.getTime())) return refusal('time_out_of_range', 'time');
  const backMs = query.back && Date.parse(query.back.time);
  if (backMs && backMs <= Date.parse(query.time)) return refusal('back_too_soon', 'back.time');
  if (backMs && !isTimeInRange(backMs, now.getTime())) return refusal('time_out_of_range', 'back.time');
  if (query.modes.length === 0) return refusal('no_modes', 'modes');
  return null;
}
