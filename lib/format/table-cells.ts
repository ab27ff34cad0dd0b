import type { Assessment } from '../domain/comparison/assessment';
import { hasTimetable, isDoorToDoor, isIndependent } from '../domain/comparison/kinds';
import type { Timing } from '../domain/comparison/summary';
import { comparisonRows, worstLossMin, type RowName } from '../domain/comparison/table';
import { costOfMissingMin, LONG_WALK_MIN } from '../domain/comparison/timing';
import type { Leg } from '../domain/journey/journey';
import type { Outlook } from '../domain/journey/outlook';
import { priceOf } from '../domain/journey/price';
import { isTimetabled } from '../domain/mode';
import { t } from '../i18n';
import { formatCo2, formatDistance, formatPence, formatPrice } from './amounts';
import { durationText, frequencyText } from './journey';
import { formatClockAfter, formatDuration } from './time';
import { formatList, modeName } from './words';

function share(legs: readonly Leg[]): string {
  const price = priceOf(legs);
  if (price.kind === 'unknown' && !legs.some((leg) => leg.bookable)) return t('compare.cells.notKnown');
  return price.kind === 'exact' && price.pence === 0 ? t('compare.cells.nothing') : formatPrice(price);
}

function clauses(...parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(', ');
}

/** It stays on one line of a narrow column. */
function walkText(minutes: number): string {
  return t('compare.cells.walk', { duration: formatDuration(minutes) }).replaceAll(' ', '\u00a0');
}

function ifMissed(option: Assessment): string | null {
  if (option.changes.length === 0) return t('compare.cells.noChange');
  const lossMin = worstLossMin(option);
  const worst = option.changes.find((change) => costOfMissingMin(change) === lossMin)?.ifMissed;
  if (!worst) return option.outlook && t('compare.cells.notKnown');
  if (worst === 'stranded') return t('compare.cells.stranded');
  const { laterMin, extraPence, longWalkMin } = worst;
  return clauses(
    laterMin === 0 ? t('compare.cells.noLater') : t('compare.cells.later', { duration: formatDuration(laterMin) }),
    extraPence === null && t('journey.change.extraUnknown'),
    extraPence ? t('compare.cells.extra', { amount: formatPence(extraPence) }) : null,
    longWalkMin !== null && walkText(longWalkMin),
  );
}

function onItsOwnTerms({ journey }: Assessment): string {
  return t(isIndependent(journey) ? 'compare.cells.anyTime' : 'compare.cells.onRequest');
}

function runs(option: Assessment): string | null {
  if (!hasTimetable(option.journey)) return onItsOwnTerms(option);
  if (!option.outlook) return null;
  const { everyMin } = option.outlook;
  return everyMin === null ? t('compare.cells.irregular') : frequencyText(everyMin);
}

/** Its time, with whatever about it is more than a bus or train and a short walk. */
export function lastBackText(outlook: Outlook, startMs: number | string): string | null {
  const { lastBackAt, lastBackTo, lastBackBy, lastBackWalkMin } = outlook;
  if (lastBackAt === null) return null;
  const modes = [...new Set(lastBackBy)];
  const names = modes.map((mode) => modeName(mode).toLowerCase());
  return clauses(
    [
      formatClockAfter(startMs, lastBackAt),
      lastBackTo && t('compare.cells.backTo', { stop: lastBackTo }),
      !modes.every(isTimetabled) && t('compare.cells.backBy', { modes: formatList(names) }),
    ]
      .filter(Boolean)
      .join(' '),
    lastBackWalkMin >= LONG_WALK_MIN && walkText(lastBackWalkMin),
  );
}

function lastBack(option: Assessment, startMs: number): string | null {
  if (isDoorToDoor(option.journey)) return onItsOwnTerms(option);
  return option.outlook && (lastBackText(option.outlook, startMs) ?? t('compare.cells.noneBack'));
}

function arrives({ arriveMs, disruption, missedDeadlineMs }: Assessment, startMs: number): string {
  if (disruption) return t(`compare.cells.${disruption}`);
  const time = formatClockAfter(startMs, arriveMs);
  return missedDeadlineMs === null ? time : t('compare.cells.afterDeadline', { time });
}

/** Null while the figure is still to come. Later days are marked from `startMs`. */
export const CELLS: Record<RowName, (option: Assessment, startMs: number) => string | null> = {
  leaves: ({ departMs, lapse }, startMs) =>
    lapse ? t(`results.lapses.${lapse}`) : formatClockAfter(startMs, departMs),
  arrives,
  takes: (option) => (option.disruption ? t('compare.cells.notKnown') : durationText(option)),
  price: ({ price }) => formatPrice(price),
  payNow: ({ journey }) => share(journey.legs.filter((leg) => leg.bookable)),
  payOnTheDay: ({ journey }) => share(journey.legs.filter((leg) => !leg.bookable)),
  changes: ({ journey }) => (journey.changes === 0 ? t('compare.cells.none') : String(journey.changes)),
  ifMissed,
  walking: ({ walkM }) => (walkM === 0 ? t('compare.cells.none') : formatDistance(walkM)),
  longestWait: ({ longestWaitMin }) =>
    longestWaitMin === 0 ? t('compare.cells.none') : formatDuration(longestWaitMin),
  stepFree: ({ stepFree }) => t(`compare.cells.stepFree.${stepFree}`),
  co2: ({ co2Grams }) => formatCo2(co2Grams),
  runs,
  lastBack,
};

export interface TableRow {
  label: string;
  /** One for each option. A null text is still to come. */
  cells: { text: string | null; best: boolean }[];
  hasWorking?: boolean;
}

/** All the rows of a comparison, or those named. */
export function tableRows(options: readonly Assessment[], timeType: Timing, only?: readonly RowName[]): TableRow[] {
  const startMs = Math.min(...options.map(({ departMs }) => departMs));
  const textOf = (name: RowName, option: Assessment): string | null => CELLS[name](option, startMs);
  return comparisonRows(options, timeType, textOf)
    .filter(({ name }) => only?.includes(name) ?? true)
    .map(({ name, best }) => ({
      label: t(`compare.rows.${name}`),
      cells: options.map((option, index) => ({ text: textOf(name, option), best: best[index] })),
      hasWorking: name === 'price' || name === 'co2',
    }));
}
