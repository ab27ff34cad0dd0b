import { useMemo } from 'react';

import type { Assessment } from '@/lib/domain/comparison/assessment';
import { orderBy } from '@/lib/domain/comparison/order';
import type { Page } from '@/lib/domain/comparison/paging';
import { compareWays, foldWays, withoutModes, type ComparedWay, type Way } from '@/lib/domain/comparison/ways';

import { useLivePolling } from './live';
import { useAssessments, useOutlookLoading } from './outlooks';
import type { Found, Results } from './results';

const NO_OPTIONS: Page['options'] = [];

/** The ways of a page, and those that the chips leave on show in the chosen order, kept up to date. */
export function useComparedWays(
  { search, sort, hiddenModes, chosen }: Results,
  page: Page | undefined,
): { all: Way[]; shown: ComparedWay[] } {
  const options = page?.options ?? NO_OPTIONS;
  const { timeType, modes } = page?.query ?? search;
  const assessments = useAssessments(options);
  const all = useMemo(() => foldWays(assessments, timeType, chosen), [assessments, timeType, chosen]);

  // Hidden ways are kept up to date too, so that a chip needs no request.
  const signed = useMemo(
    () => options.filter(({ id }) => all.some(({ shown }) => shown.journey.id === id)),
    [options, all],
  );
  useLivePolling(signed, { atOnce: false });
  useOutlookLoading(signed, modes);

  const compared = useMemo(() => compareWays(withoutModes(all, hiddenModes), timeType), [all, hiddenModes, timeType]);

  return { all, shown: [...compared].sort((a, b) => orderBy(sort)(a.shown, b.shown)) };
}

/** Opened options, kept up to date. `retryOutlook` is set when "if you miss it" could not be loaded. */
export function useWatched(found: readonly Found[]): { options: Assessment[]; retryOutlook: (() => void) | null } {
  const signed = useMemo(() => found.map(({ journey }) => journey), [found]);
  useLivePolling(signed, { atOnce: true });
  const retryOutlook = useOutlookLoading(signed, found[0].query.modes);
  return { options: useAssessments(signed), retryOutlook };
}
