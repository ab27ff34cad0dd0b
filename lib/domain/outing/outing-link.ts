import { MAX_COMPARED } from '../comparison/table';
import { refSchema } from '../journey/journey';
import { SEARCH_WINDOW_MS } from '../journey/query';
import { queryFor, type LinkParams, type Search } from '../journey/search-link';
import type { Outing, OutingQuery, OutingRefs, When } from './outing';

export type ReturnSearch = Search & { back: When };

export function outingQueryFor(search: ReturnSearch, nowMs: number): OutingQuery {
  return { ...queryFor(search, nowMs), back: search.back };
}

/** The way back as a search of its own. */
export function searchBack({ back, ...search }: ReturnSearch): Search {
  return { ...search, ...back, from: search.to, to: search.from };
}

export function refsOf({ out, back }: Outing): OutingRefs {
  return { out: out.ref, back: back.ref };
}

/** A link's `ref`, in which each outing is its way out and then its way back. */
export function refsText(outings: readonly OutingRefs[]): string {
  return outings.flatMap(({ out, back }) => [out, back]).join();
}

/** Null when they are damaged. */
export function refsFromLink({ ref }: LinkParams): OutingRefs[] | null {
  const refs = ref ? String(ref).split(',') : [];
  const isWhole = refs.length % 2 === 0 && refs.length <= 2 * MAX_COMPARED;
  if (!isWhole || !refs.every((each) => each !== '' && refSchema.safeParse(each).success)) return null;
  return refs.flatMap((out, at) => (at % 2 === 0 ? { out, back: refs[at + 1] } : []));
}

/** When to look for what could stand in for a journey: the two hours with it in the middle, or some steps either side. */
export function timeAround({ departAt }: { departAt: string }, step: number): When {
  return { time: new Date(Date.parse(departAt) + (step - 0.5) * SEARCH_WINDOW_MS).toISOString(), timeType: 'depart' };
}
