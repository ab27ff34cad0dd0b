import type { Assessment } from '../domain/comparison/assessment';
import { hasTimetable, isIndependent, worstLossMin, type RowName } from '../domain/comparison/table';
import type { Leg } from '../domain/journey/journey';
import { priceOf } from '../domain/journey/price';
import { t } from '../i18n';
import { formatCo2, formatDistance, formatPrice } from './amounts';
import { durationText } from './journey';
import { formatClockAfter, formatDuration } from './time';

function share(legs: readonly Leg[]): string {
  const price = priceOf(legs);
  if (price.kind === 'unknown' && !legs.some((leg) => leg.bookable)) return t('compare.cells.notKnown');
  return price.kind === 'exact' && price.pence === 0 ? t('compare.cells.nothing') : formatPrice(price);
}

function ifMissed(option: Assessment): string | null {
  if (option.changes.length === 0) return t('compare.cells.noChange');
  const lossMin = worstLossMin(option);
  if (lossMin === null) return option.outlook && t('compare.cells.notKnown');
  if (lossMin === Infinity) return t('compare.cells.stranded');
  return lossMin === 0 ? t('compare.cells.noLater') : t('compare.cells.later', { duration: formatDuration(lossMin) });
}

function runs(option: Assessment): string | null {
  if (!hasTimetable(option)) return t(isIndependent(option) ? 'compare.cells.anyTime' : 'compare.cells.onRequest');
  if (!option.outlook) return null;
  const { everyMin } = option.outlook;
  if (everyMin === null) return t('compare.cells.irregular');
  return everyMin === 60 ? t('compare.cells.hourly') : t('compare.cells.every', { duration: formatDuration(everyMin) });
}

function lastBack(option: Assessment, startMs: number): string | null {
  if (isIndependent(option)) return t('compare.cells.anyTime');
  if (!option.outlook) return null;
  const { lastBackAt } = option.outlook;
  return lastBackAt === null ? t('compare.cells.noneBack') : formatClockAfter(startMs, lastBackAt);
}

/** Null while the figure is still to come. Later days are marked from `startMs`. */
export const CELLS: Record<RowName, (option: Assessment, startMs: number) => string | null> = {
  leaves: ({ departMs }, startMs) => formatClockAfter(startMs, departMs),
  arrives: ({ arriveMs, disruption }, startMs) =>
    disruption ? t(`compare.cells.${disruption}`) : formatClockAfter(startMs, arriveMs),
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
  co2: ({ journey }) => formatCo2(journey.co2Grams),
  runs,
  lastBack,
};
