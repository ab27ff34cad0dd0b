import { isComplete } from '../journey/price';
import type { JourneyQuery } from '../journey/query';
import type { Assessment } from './assessment';
import { bestOn, compareOn, timelinessFor, type Measure } from './order';

export interface Badge {
  measure: Measure;
  /** Set when it is best only among the options that need nothing of the traveller's: what the better ones need. */
  without: 'own_car' | 'own_bike' | 'either' | null;
}

function winnerOn(measure: Measure, options: readonly Assessment[]): Assessment | undefined {
  const best = bestOn(measure, options);
  if (!best || (measure === 'cheapest' && !isComplete(best.price))) return undefined;
  // Many options are direct, and to single one out would mislead.
  const tied = options.some((other) => other !== best && compareOn(measure, other, best) === 0);
  return measure === 'fewestChanges' && tied ? undefined : best;
}

function needsOf(better: readonly Assessment[]): Badge['without'] {
  if (better.length === 0) return null;
  if (better.every(({ journey }) => journey.needs === 'own_car')) return 'own_car';
  return better.every(({ journey }) => journey.needs === 'own_bike') ? 'own_bike' : 'either';
}

/** Badges by journey id. An option that is disrupted, or that counts on a car left at a car park, earns none. */
export function awardBadges(options: readonly Assessment[], timeType: JourneyQuery['timeType']): Map<string, Badge[]> {
  const badges = new Map<string, Badge[]>(options.map(({ journey }) => [journey.id, []]));
  if (options.length < 2) return badges;
  const eligible = options.filter(({ journey, disruption }) => !disruption && journey.needs !== 'parked_car');
  const openToAll = eligible.filter(({ journey }) => journey.needs === null);
  const timeliness = timelinessFor(timeType);

  const award = (measure: Measure, winner: Assessment | undefined): void => {
    if (!winner) return;
    const without = needsOf(eligible.filter((other) => compareOn(measure, other, winner) < 0));
    const worn = badges.get(winner.journey.id) ?? [];
    // The fastest is expected to be the timeliest too, so only the exception is worth a badge.
    const implied = worn.some((badge) => badge.measure === 'fastest' && (badge.without === null || without !== null));
    if (measure === timeliness && implied) return;
    worn.push({ measure, without });
  };

  for (const measure of ['fastest', timeliness, 'cheapest', 'greenest', 'fewestChanges'] as const) {
    const winner = winnerOn(measure, eligible);
    award(measure, winner);
    if (winner?.journey.needs) award(measure, winnerOn(measure, openToAll));
  }
  return badges;
}
