import { MINUTE_MS } from '../instant';
import { isComplete } from '../journey/price';
import type { JourneyQuery } from '../journey/query';
import { needsNoOperator, isTimetabled } from '../mode';
import type { Assessment } from './assessment';
import { costOfMissingMin } from './timing';

export const MAX_COMPARED = 3;

export function hasTimetable({ journey }: Pick<Assessment, 'journey'>): boolean {
  return journey.legs.some((leg) => isTimetabled(leg.mode));
}

/** By the traveller's own car, bike or feet, which can set off, and come back, at any time. */
export function isIndependent({ journey }: Assessment): boolean {
  return journey.legs.every(({ mode }) => needsNoOperator(mode));
}

/** The most that missing any one change would cost. Null until that is known of every change. */
export function worstLossMin({ changes }: Assessment): number | null {
  const losses = changes.map(costOfMissingMin).filter((loss) => loss !== null);
  return losses.length < changes.length ? null : Math.max(0, ...losses);
}

function minute(ms: number): number {
  return Math.floor(ms / MINUTE_MS);
}

type Score = (option: Assessment, timeType: JourneyQuery['timeType']) => number | null;

/** Less is better. Null is unknown, or neither better nor worse. */
const SCORES = {
  leaves: ({ departMs }, timeType) => (timeType === 'arrive' ? -minute(departMs) : null),
  arrives: ({ arriveMs }, timeType) => (timeType === 'depart' ? minute(arriveMs) : null),
  takes: ({ durationMin }) => durationMin,
  price: ({ price }) => (isComplete(price) ? price.pence : null),
  payNow: () => null,
  payOnTheDay: () => null,
  changes: ({ journey }) => journey.changes,
  ifMissed: (option) => (option.changes.length === 0 ? -1 : worstLossMin(option)),
  walking: ({ walkM }) => Math.round(walkM / 10),
  longestWait: ({ longestWaitMin }) => longestWaitMin,
  stepFree: ({ stepFree }) => ({ yes: 0, unknown: null, no: 1 })[stepFree],
  co2: ({ journey }) => journey.co2Grams,
  runs: (option) => (hasTimetable(option) ? (option.outlook?.everyMin ?? null) : null),
  lastBack: (option) => {
    if (!option.outlook || isIndependent(option)) return null;
    const { lastBackAt } = option.outlook;
    return lastBackAt === null ? Infinity : -minute(Date.parse(lastBackAt));
  },
} satisfies Record<string, Score>;

export type RowName = keyof typeof SCORES;

interface Row {
  name: RowName;
  /** For each option: no other is known to be better, and one is known to be worse. */
  best: boolean[];
}

export function comparisonRows(options: readonly Assessment[], timeType: JourneyQuery['timeType']): Row[] {
  return (Object.keys(SCORES) as RowName[]).map((name) => {
    const score: Score = SCORES[name];
    const scores = options.map((option) => (option.disruption ? null : score(option, timeType)));
    const known = scores.filter((value) => value !== null);
    const least = Math.min(...known);
    return { name, best: scores.map((value) => value === least && known.some((other) => other > least)) };
  });
}
