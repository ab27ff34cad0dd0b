import { useMemo } from 'react';

import { assess, type Assessment } from '@/lib/domain/comparison/assessment';
import { listWays, type Section } from '@/lib/domain/comparison/listing';
import type { Page } from '@/lib/domain/comparison/paging';
import { foldWays, withoutModes, type Way } from '@/lib/domain/comparison/ways';
import type { JourneyQuery } from '@/lib/domain/journey/query';
import type { Search } from '@/lib/domain/journey/search-link';

import { useLivePolling, useWithDelays } from './live';
import { useOutlookLoading, useOutlooks, type OutlookLoading } from './outlooks';
import type { Found, Results } from './results';

/** An earlier page keeps the deadline that was asked for, and a later one moves it. */
function deadlineOf(search: Search, { time, timeType }: JourneyQuery): number | null {
  return timeType === 'arrive' ? Math.max(Date.parse(time), Date.parse(search.time ?? time)) : null;
}

/** The options as they stand now, with live news and whatever outlooks have loaded. */
function useAssessments(search: Search, found: readonly Found[], nowMs: number): Assessment[] {
  const live = useWithDelays(useMemo(() => found.map(({ journey }) => journey), [found]));
  const outlookOf = useOutlooks();
  return useMemo(
    () =>
      live.map((journey, index) =>
        assess(journey, { outlook: outlookOf(journey), nowMs, deadlineMs: deadlineOf(search, found[index].query) }),
      ),
    [live, outlookOf, nowMs, search, found],
  );
}

/** Polls for all of `found`, and loads the outlooks of those that are `shown`. */
function useWatch(found: readonly Found[], shown: readonly Found[]): OutlookLoading {
  const outlooks = useOutlookLoading(shown);
  useLivePolling(
    found.map(({ journey }) => journey),
    outlooks.tripIds,
  );
  return outlooks;
}

export interface Listing {
  /** With those that the chips hide. */
  all: Way[];
  sections: Section[];
  outlooks: OutlookLoading;
}

/** The ways of a page, and those that the chips leave on show in the chosen order, kept up to date. */
export function useListing(
  { search, sort, hiddenModes, chosenIds }: Results,
  page: Page | undefined,
  nowMs: number,
): Listing {
  const found = useMemo(() => page?.options.map((journey) => ({ journey, query: page.query })) ?? [], [page]);
  const options = useAssessments(search, found, nowMs);
  const asked = page?.query;
  const all = useMemo(
    () => (asked ? foldWays(options, asked, sort, chosenIds) : []),
    [options, asked, sort, chosenIds],
  );
  const sections = useMemo(
    () => (asked ? listWays(withoutModes(all, hiddenModes), asked, sort) : []),
    [all, hiddenModes, asked, sort],
  );
  // Hidden ways are kept up to date too, so that a chip needs no request.
  const shown = found.filter(({ journey }) => all.some((way) => way.shown.journey.id === journey.id));
  return { all, sections, outlooks: useWatch(found, shown) };
}

/** Opened options, kept up to date. Only those that are `shown` get their outlooks. */
export function useWatched(
  search: Search,
  found: readonly Found[],
  nowMs: number,
  shown = found,
): { options: Assessment[]; outlooks: OutlookLoading } {
  return { options: useAssessments(search, found, nowMs), outlooks: useWatch(found, shown) };
}
