import { MINUTE_MS } from '../instant';
import { isComplete } from '../journey/price';
import { isOnOffer, type Assessment } from './assessment';
import { hasTimetable, isDoorToDoor } from './kinds';
import type { Timing } from './summary';
import { costOfMissingMin } from './timing';

export const MAX_COMPARED = 3;

/** The most that missing any one change would cost. Null until that is known of every change. */
export function worstLossMin({ changes }: Assessment): number | null {
  const losses = changes.map(costOfMissingMin).filter((loss) => loss !== null);
  return losses.length < changes.length ? null : Math.max(0, ...losses);
}

function minute(ms: number): number {
  return Math.floor(ms / MINUTE_MS);
}

type Score = (option: Assessment, timeType: Timing) => number | null;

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
  walking: ({ walkM }) => walkM,
  longestWait: ({ longestWaitMin }) => longestWaitMin,
  stepFree: ({ stepFree }) => ({ yes: 0, unknown: null, no: 1 })[stepFree],
  co2: ({ co2Grams }) => co2Grams,
  runs: (option) => (hasTimetable(option.journey) ? (option.outlook?.everyMin ?? null) : null),
  lastBack: (option) => {
    if (!option.outlook || isDoorToDoor(option.journey)) return null;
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

/** Figures that read alike are equal, whatever rounding has hidden. `textOf` gives a cell as it reads. */
export function comparisonRows(
  options: readonly Assessment[],
  timeType: Timing,
  textOf: (name: RowName, option: Assessment) => string | null,
): Row[] {
  return (Object.keys(SCORES) as RowName[]).map((name) => {
    const score: Score = SCORES[name];
    const scores = options.map((option) => (isOnOffer(option) ? score(option, timeType) : null));
    const least = Math.min(...scores.filter((value) => value !== null));
    const texts = options.map((option) => textOf(name, option));
    const leading = scores.map(
      (value, index) => value !== null && scores.some((other, at) => other === least && texts[at] === texts[index]),
    );
    const hasLoser = scores.some((value, index) => value !== null && !leading[index]);
    return { name, best: leading.map((leads) => leads && hasLoser) };
  });
}
