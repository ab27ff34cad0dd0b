import { recentJourneysFile, type RecentEnd, type RecentJourney } from '@/lib/device/kept-files';
import type { EndField } from '@/lib/domain/places/refusal-help';
import { t } from '@/lib/i18n';

import { personal } from '../personal/store';
import { resolveEnd, type PlanEnd, type Surroundings } from './ends';

const MAX_RECENT = 6;
const NONE: RecentJourney[] = [];

/** The latest first. They never leave the device. */
const recentJourneys = personal(NONE, recentJourneysFile);

type Ends = Record<EndField, PlanEnd>;

/** A saved place goes by its id, so that nothing of it stays once it is deleted. */
function keptEnd(end: PlanEnd): RecentEnd | null {
  if (end === null || end === 'here') return end;
  if ('saved' in end) return { savedId: end.saved.id };
  if ('pin' in end) return end;
  const { name, lat, lon } = end;
  return end.personal ? { pin: { lat, lon } } : { name, lat, lon };
}

function isSame({ from, to }: Ends, recent: RecentJourney): boolean {
  return JSON.stringify([from, to].map(keptEnd)) === JSON.stringify([recent.from, recent.to]);
}

export function rememberJourney(ends: Ends): void {
  const [from, to] = [ends.from, ends.to].map(keptEnd);
  const others = recentJourneys.get().filter((recent) => !isSame(ends, recent));
  if (from && to) recentJourneys.set([{ from, to }, ...others].slice(0, MAX_RECENT));
}

export function forgetJourneys(): void {
  recentJourneys.set(NONE);
}

/** Those that can still be made, but for the one that Plan holds already. */
export function useRecentJourneys(plan: Ends, around: Surroundings): { ends: Ends; names: Record<EndField, string> }[] {
  function planEnd(end: RecentEnd): PlanEnd {
    if (end === 'here' || !('savedId' in end)) return end;
    const saved = around.places.find(({ id }) => id === end.savedId);
    return saved ? { saved } : null;
  }
  const nameOf = (end: PlanEnd): string | undefined =>
    end === 'here' ? t('plan.recent.here') : resolveEnd(end, around)?.name;
  return recentJourneys.use().flatMap((recent) => {
    const ends = { from: planEnd(recent.from), to: planEnd(recent.to) };
    const [from, to] = [ends.from, ends.to].map(nameOf);
    return from && to && !isSame(plan, recent) ? { ends, names: { from, to } } : [];
  });
}
