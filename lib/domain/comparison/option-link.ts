import { refSchema, type JourneyOption } from '../journey/journey';
import type { LiveJourney } from '../journey/realtime';
import { isWithheld, searchQueryString, type LinkParams, type Search, type SearchEnd } from '../journey/search-link';
import { countChanges } from '../journey/totals';
import { hasTimetable } from './kinds';
import { MAX_COMPARED } from './table';

/** How the links of 0.1.0 name an option: by its way, and when it leaves the door. */
export interface WayPick {
  wayId: string;
  departMs: number;
}

const PICK = /^(.+)~(\d{1,11})$/;

export function optionsQueryString(search: Search, journeys: readonly { ref: string }[]): string {
  return searchQueryString(search, { ref: journeys.map(({ ref }) => ref).join(',') });
}

function pickOf(text: string): WayPick | null {
  const match = PICK.exec(text);
  return match && { wayId: match[1], departMs: Number(match[2]) * 1000 };
}

/** The refs that a link holds, or its picks. Empty when it is damaged. */
export function optionsFromLink({ ref, pick }: LinkParams): (string | WayPick)[] {
  const listed = (text: unknown): string[] => (typeof text === 'string' ? [...new Set(text.split(','))] : []);
  const all = ref ? listed(ref).map((text) => refSchema.safeParse(text).data) : listed(pick).map(pickOf);
  return all.length <= MAX_COMPARED && all.every(Boolean) ? (all as (string | WayPick)[]) : [];
}

/** The departure of the picked way that is nearest in time. It is `sure` only if no other answers to the pick as well. */
export function findPick(
  pick: WayPick,
  options: readonly JourneyOption[],
): { journey: JourneyOption; sure: boolean } | null {
  const gapMs = (option: JourneyOption): number => Math.abs(Date.parse(option.departAt) - pick.departMs);
  const [journey, next] = options.filter(({ wayId }) => wayId === pick.wayId).sort((a, b) => gapMs(a) - gapMs(b));
  return journey ? { journey, sure: gapMs(journey) === 0 && !(next && gapMs(next) === 0) } : null;
}

/** A journey as its link opens for others: at a personal end, it starts or ends at its own stop. */
export function publicPart<Journey extends LiveJourney>(journey: Journey, { from, to }: Search): Journey {
  const isRide = journey.legs.map(({ tripId }) => tripId !== null);
  if (!hasTimetable(journey) || !(from.personal || to.personal)) return journey;
  const legs = journey.legs.slice(
    from.personal ? isRide.indexOf(true) : 0,
    to.personal ? isRide.lastIndexOf(true) + 1 : undefined,
  );
  const [{ departAt }, { arriveAt }] = [legs[0], legs[legs.length - 1]];
  return { ...journey, legs, departAt, arriveAt, changes: countChanges(legs) };
}

/** The search that one option of a link answers, with its own stop in place of an end that the link withholds. */
export function searchOf(search: Search, { legs }: JourneyOption): Search {
  const endAt = (end: SearchEnd, stop: SearchEnd | undefined): SearchEnd => {
    if (!isWithheld(end)) return end;
    const { name, lat, lon } = stop ?? end;
    return { name, lat, lon };
  };
  return { ...search, from: endAt(search.from, legs[0].stops[0]), to: endAt(search.to, legs.at(-1)?.stops.at(-1)) };
}
