import { useEffect, useEffectEvent, useMemo } from 'react';
import { create } from 'zustand';

import { fetchOutlooks } from '@/lib/api/journeys';
import { assess, type Assessment } from '@/lib/domain/comparison/assessment';
import type { JourneyOption } from '@/lib/domain/journey/journey';
import type { Outlook } from '@/lib/domain/journey/outlook';
import type { Mode } from '@/lib/domain/mode';

import { useOnline } from './connection';
import { useWithDelays } from './live';

const JOURNEYS_PER_REQUEST = 20;

/** By signature, which tells apart the same journey in two searches. */
const useOutlooks = create<{ known: Record<string, Outlook>; failed: boolean }>(() => ({ known: {}, failed: false }));

/** The delays with which each journey was last asked about. */
const asked = new WeakMap<JourneyOption, string>();

function delaysOf({ legs }: JourneyOption): string {
  return legs.map((leg) => (leg.cancelled ? 'x' : `${leg.delayMin ?? 0}/${leg.arrivalDelayMin ?? 0}`)).join();
}

async function load(journeys: JourneyOption[], modes: Mode[]): Promise<void> {
  const delays = journeys.map((journey) => asked.get(journey));
  try {
    const outlooks = await fetchOutlooks({ journeys, modes });
    const entries = journeys.flatMap((journey, index) => {
      const outlook = outlooks.find(({ journeyId }) => journeyId === journey.id);
      return outlook && asked.get(journey) === delays[index] ? [[journey.signature, outlook] as const] : [];
    });
    useOutlooks.setState(({ known }) => ({ known: { ...known, ...Object.fromEntries(entries) }, failed: false }));
  } catch {
    for (const journey of journeys) asked.delete(journey);
    useOutlooks.setState({ failed: true });
  }
}

/** The journeys as they stand now, with live delays and whatever outlooks have loaded. */
export function useAssessments(signed: readonly JourneyOption[]): Assessment[] {
  const live = useWithDelays(signed);
  const known = useOutlooks((state) => state.known);
  return useMemo(() => live.map((journey) => assess(journey, known[journey.signature] ?? null)), [live, known]);
}

/** Loads "if you miss it" and "last one back", and again when a delay changes. Gives a retry after a failure. */
export function useOutlookLoading(signed: readonly JourneyOption[], modes: Mode[]): (() => void) | null {
  const live = useWithDelays(signed);
  const online = useOnline();
  const failed = useOutlooks((state) => state.failed);

  const loadMissing = (): void => {
    const missing = signed.filter((journey, index) => {
      const before = asked.get(journey);
      asked.set(journey, delaysOf(live[index]));
      return before !== asked.get(journey);
    });
    for (let first = 0; first < missing.length; first += JOURNEYS_PER_REQUEST) {
      void load(missing.slice(first, first + JOURNEYS_PER_REQUEST), modes);
    }
  };
  const onChange = useEffectEvent(loadMissing);
  const state = live.map((journey) => journey.signature + delaysOf(journey)).join();
  useEffect(() => {
    if (online) onChange();
  }, [state, online]);

  return failed ? loadMissing : null;
}
