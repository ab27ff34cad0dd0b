import { MINUTE_MS } from '../instant';
import type { JourneyOption } from '../journey/journey';
import { SEARCH_WINDOW_MS, type JourneyQuery } from '../journey/query';
import { hasTimetable } from './kinds';

/** The options of one window of time, with the query that found them. */
export interface Page {
  query: JourneyQuery;
  options: JourneyOption[];
}

export type Direction = 'earlier' | 'later';

export type Asked = Pick<JourneyQuery, 'time' | 'timeType'>;

function forward(query: Asked): 1 | -1 {
  return query.timeType === 'depart' ? 1 : -1;
}

function isOnward(query: JourneyQuery, direction: Direction): boolean {
  return (direction === 'later') === (query.timeType === 'depart');
}

/** How far into the query's window an option lies: after the time to leave, or before the time to arrive. */
function depthMs(query: Asked, option: JourneyOption): number {
  const at = query.timeType === 'depart' ? option.departAt : option.arriveAt;
  return forward(query) * (Date.parse(at) - Date.parse(query.time));
}

/** It leaves after the window, or for arrive-by, arrives before it. */
export function isBeyondWindow(query: Asked, option: JourneyOption): boolean {
  return depthMs(query, option) >= SEARCH_WINDOW_MS;
}

function timetabledDepthsMs({ query, options }: Page): number[] {
  return options.filter(hasTimetable).map((option) => depthMs(query, option));
}

/** No bus or train falls in the window, so the server has offered the next ones beyond it. */
function looksBeyondWindow(page: Page): boolean {
  const depthsMs = timetabledDepthsMs(page);
  return depthsMs.length > 0 && Math.min(...depthsMs) >= SEARCH_WINDOW_MS;
}

/** The query whose window adjoins the page's, or null when that window is already past. */
export function adjoiningQuery(page: Page, direction: Direction, nowMs: number): JourneyQuery | null {
  const { query } = page;
  const timeMs = Date.parse(query.time);
  const coveredMs = looksBeyondWindow(page) ? Math.max(...timetabledDepthsMs(page)) + 1000 : SEARCH_WINDOW_MS;
  const stepMs = isOnward(query, direction) ? coveredMs : SEARCH_WINDOW_MS;
  const nextMs = direction === 'later' ? timeMs + stepMs : timeMs - stepMs;
  const windowEndMs = query.timeType === 'depart' ? timeMs : nextMs;
  if (direction === 'earlier' && windowEndMs < nowMs + MINUTE_MS) return null;
  return { ...query, time: new Date(Math.max(nextMs, nowMs)).toISOString() };
}

interface Turn {
  from: Page;
  direction: Direction;
  /** Every page shown so far. */
  shown: readonly Page[];
  search: (query: JourneyQuery) => Promise<JourneyOption[]>;
  nowMs: number;
}

/**
 * The page beside another, or null when it is already past. A reply may run beyond its window, into what another page
 * has shown, so each option is kept to one page. If that leaves no bus or train, the turn goes on past them.
 */
export async function adjoiningPage(turn: Turn): Promise<Page | null> {
  const { from, direction, shown, search, nowMs } = turn;
  const query = adjoiningQuery(from, direction, nowMs);
  if (!query) return null;
  const reply = { query, options: await search(query) };
  const seen = new Set(shown.flatMap(({ options }) => options.map(({ id }) => id)));
  const onward = isOnward(query, direction);
  const page = {
    query,
    options: reply.options.filter((option) => !seen.has(option.id) && (onward || depthMs(from.query, option) < 0)),
  };
  const spent = onward && looksBeyondWindow(reply) && timetabledDepthsMs(page).length === 0;
  return (spent && (await adjoiningPage({ ...turn, from: reply }))) || page;
}
