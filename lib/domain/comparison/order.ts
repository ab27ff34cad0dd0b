import { MINUTE_MS } from '../instant';
import type { Assessment } from './assessment';

export const SORTS = ['fastest', 'cheapest', 'fewestChanges', 'greenest'] as const;
export type Sort = (typeof SORTS)[number];

/** The sorts, and the two measures that only badges use. */
export type Measure = Sort | 'arrivesFirst' | 'leavesLast';

const PRICE_RANK = { exact: 0, estimate: 0, partial: 1, unknown: 2 } as const;

/** Less is better, and an earlier figure outranks a later one. */
const SCORES: Record<Measure, (option: Assessment) => number[]> = {
  fastest: (option) => [option.durationMin],
  cheapest: ({ price }) => [PRICE_RANK[price.kind], price.pence],
  fewestChanges: ({ journey }) => [journey.changes],
  greenest: ({ journey }) => [journey.co2Grams],
  arrivesFirst: (option) => [Math.floor(option.arriveMs / MINUTE_MS)],
  leavesLast: (option) => [-Math.floor(option.departMs / MINUTE_MS)],
};

/** Negative when `a` is better on the measure alone, and 0 when they tie. */
export function compareOn(measure: Measure, a: Assessment, b: Assessment): number {
  const theirs = SCORES[measure](b);
  return SCORES[measure](a).reduce((order, score, index) => order || score - theirs[index], 0);
}

/** A total order. What can no longer be made comes last, and ties go by arrival, the later departure, then id. */
export function orderBy(measure: Measure): (a: Assessment, b: Assessment) => number {
  return (a, b) =>
    Number(a.disruption !== null) - Number(b.disruption !== null) ||
    compareOn(measure, a, b) ||
    a.arriveMs - b.arriveMs ||
    b.departMs - a.departMs ||
    Number(a.journey.id > b.journey.id) - Number(a.journey.id < b.journey.id);
}

export function bestOn(measure: Measure, options: readonly Assessment[]): Assessment | undefined {
  return [...options].sort(orderBy(measure))[0];
}

/** What "soonest" means to someone who leaves at a time, and to someone who must arrive by one. */
export function timelinessFor(timeType: 'depart' | 'arrive'): Measure {
  return timeType === 'depart' ? 'arrivesFirst' : 'leavesLast';
}
