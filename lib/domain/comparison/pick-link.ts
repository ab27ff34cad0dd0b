import type { JourneyOption } from '../journey/journey';
import { searchQueryString, type LinkParams, type Search } from '../journey/search-link';
import { MAX_COMPARED } from './table';

/** How a link names an option: by its way and when it leaves, which mean the same to whoever opens it. */
export interface LinkedOption {
  wayId: string;
  departMs: number;
}

const PICK = /^(.+)~(\d{1,11})$/;

export function pickOf(journey: JourneyOption): LinkedOption {
  return { wayId: journey.wayId, departMs: Date.parse(journey.departAt) };
}

export function picksQueryString(search: Search, picks: readonly LinkedOption[]): string {
  const pick = picks.map(({ wayId, departMs }) => `${wayId}~${Math.floor(departMs / 1000)}`).join(',');
  return searchQueryString(search, { pick });
}

/** Empty when the link is damaged. */
export function picksFromLink({ pick }: LinkParams): LinkedOption[] {
  const matches = typeof pick === 'string' ? pick.split(',').map((text) => PICK.exec(text)) : [];
  const picks = matches.flatMap((match) => (match ? [{ wayId: match[1], departMs: Number(match[2]) * 1000 }] : []));
  return picks.length === matches.length && picks.length <= MAX_COMPARED ? picks : [];
}

/** The departure of the picked way that is nearest in time. */
export function findPick(pick: LinkedOption, options: readonly JourneyOption[]): JourneyOption | undefined {
  const gapMs = (option: JourneyOption): number => Math.abs(Date.parse(option.departAt) - pick.departMs);
  return options.filter(({ wayId }) => wayId === pick.wayId).sort((a, b) => gapMs(a) - gapMs(b))[0];
}
