import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { fetchOutlooks } from '@/lib/api/journeys';
import { assess, type Assessment } from '@/lib/domain/comparison/assessment';
import type { JourneyOption } from '@/lib/domain/journey/journey';
import type { Outlook } from '@/lib/domain/journey/outlook';
import type { Mode } from '@/lib/domain/mode';

import { useOnline } from '../server/connection';
import { failureOf, pool } from '../server/query-client';
import { useWithDelays } from './live';

const JOURNEYS_PER_REQUEST = 20;

/** By signature, which tells apart the same journey in two searches, with the delays that each was asked under. */
const outlooks = pool<Record<string, { delays: string; outlook?: Outlook } | undefined>>('outlooks', {});

function delaysOf({ legs }: JourneyOption): string {
  return legs.map((leg) => (leg.cancelled ? 'x' : `${leg.delayMin ?? 0}/${leg.arrivalDelayMin ?? 0}`)).join();
}

/** The journeys as they stand now, with live delays and whatever outlooks have loaded. */
export function useAssessments(signed: readonly JourneyOption[]): Assessment[] {
  const live = useWithDelays(signed);
  const known = outlooks.use();
  return useMemo(
    () => live.map((journey) => assess(journey, known[journey.signature]?.outlook ?? null)),
    [live, known],
  );
}

/** Loads "if you miss it" and "last one back", and again when a delay changes. Gives a retry after a failure. */
export function useOutlookLoading(signed: readonly JourneyOption[], modes: Mode[]): (() => void) | null {
  const delays = Object.fromEntries(useWithDelays(signed).map((live) => [live.signature, delaysOf(live)]));

  async function load(journeys: JourneyOption[], signal: AbortSignal): Promise<void> {
    const reply = await fetchOutlooks({ journeys, modes });
    const entries = journeys.map(({ id, signature }) => {
      return [signature, { delays: delays[signature], outlook: reply.find(({ journeyId }) => journeyId === id) }];
    });
    if (!signal.aborted) outlooks.update((known) => ({ ...known, ...Object.fromEntries(entries) }));
  }

  const loading = useQuery({
    queryKey: ['outlook-request', delays],
    enabled: useOnline(),
    async queryFn({ signal }) {
      const known = outlooks.get();
      const missing = signed.filter(({ signature }) => known[signature]?.delays !== delays[signature]);
      const requests = [];
      while (missing.length > 0) requests.push(load(missing.splice(0, JOURNEYS_PER_REQUEST), signal));
      await Promise.all(requests);
      return null;
    },
  });
  return failureOf(loading)?.retry ?? null;
}
