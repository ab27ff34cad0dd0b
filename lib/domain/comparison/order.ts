import { MINUTE_MS } from '../instant';
import type { JourneyQuery } from '../journey/query';
import { isOnOffer, type Assessment } from './assessment';

type TimeType = JourneyQuery['timeType'];

/** Best is the server's order. Each of the others is a measure. */
export const SORTS = ['best', 'fastest', 'cheapest', 'fewestChanges', 'greenest'] as const;
export type Sort = (typeof SORTS)[number];

export type Measure = Exclude<Sort, 'best'> | 'arrivesFirst' | 'leavesLast';

const PRICE_RANK = { exact: 0, estimate: 0, partial: 1, unknown: 2 } as const;

/** Less is better, and an earlier figure outranks a later one. */
const SCORES: Record<Measure, (option: Assessment) => number[]> = {
  fastest: (option) => [option.durationMin],
  cheapest: ({ price }) => [PRICE_RANK[price.kind], price.pence],
  fewestChanges: ({ journey }) => [journey.changes],
  greenest: (option) => [option.co2Grams],
  arrivesFirst: (option) => [Math.floor(option.arriveMs / MINUTE_MS)],
  leavesLast: (option) => [-Math.floor(option.departMs / MINUTE_MS)],
};

/** Negative when `a` is better on the measure alone, and 0 when they tie. */
export function compareOn(measure: Measure, a: Assessment, b: Assessment): number {
  const theirs = SCORES[measure](b);
  return SCORES[measure](a).reduce((order, score, index) => order || score - theirs[index], 0);
}

/**
 * A total order. What is no longer on offer comes last. Ties go to the first to arrive (for arrive-by, the nearest to
 * the deadline), then the later departure, then by id.
 */
export function orderBy(measure: Measure, timeType: TimeType): (a: Assessment, b: Assessment) => number {
  return (a, b) =>
    Number(isOnOffer(b)) - Number(isOnOffer(a)) ||
    compareOn(measure, a, b) ||
    (timeType === 'depart' ? a.arriveMs - b.arriveMs : b.arriveMs - a.arriveMs) ||
    b.departMs - a.departMs ||
    Number(a.journey.id > b.journey.id) - Number(a.journey.id < b.journey.id);
}

/** What "soonest" means to someone who leaves at a time, and to someone who must arrive by one. */
export function timelinessFor(timeType: TimeType): Measure {
  return timeType === 'depart' ? 'arrivesFirst' : 'leavesLast';
}
