import type { DimensionValue } from 'react-native';

import type { Assessment } from '@/lib/domain/comparison/assessment';
import { HOUR_MS, MINUTE_MS } from '@/lib/domain/instant';

/** The stretch of time that every card draws its journey on. A long lull, such as the night, is cut out of it. */
export interface TimeAxis {
  startMs: number;
  endMs: number;
  /** Both are `endMs` when nothing is cut. */
  cutFromMs: number;
  cutToMs: number;
}

const LEAST_CUT_MS = 2 * HOUR_MS;
/** The part of the width that stands for the cut. */
const CUT_SHARE = 0.08;
const TICK_STEPS_MIN = [5, 10, 15, 30, 60, 120, 180, 360, 720, 1440];

export function axisOf(options: readonly Pick<Assessment, 'departMs' | 'arriveMs'>[]): TimeAxis {
  const inOrder = [...options].sort((a, b) => a.departMs - b.departMs);
  const startMs = inOrder[0].departMs;
  let endMs = startMs + MINUTE_MS;
  let cut = null;
  for (const { departMs, arriveMs } of inOrder) {
    const longestMs: number = cut ? cut.cutToMs - cut.cutFromMs : LEAST_CUT_MS;
    if (departMs - endMs > longestMs) cut = { cutFromMs: endMs, cutToMs: departMs };
    endMs = Math.max(endMs, arriveMs);
  }
  return { startMs, endMs, ...(cut ?? { cutFromMs: endMs, cutToMs: endMs }) };
}

export function isCut({ cutFromMs, cutToMs }: TimeAxis): boolean {
  return cutToMs > cutFromMs;
}

function drawnMs({ startMs, endMs, cutFromMs, cutToMs }: TimeAxis): number {
  return endMs - startMs - (cutToMs - cutFromMs);
}

/** How far along the axis a moment lies, from 0 to 1. */
export function placeOf(axis: TimeAxis, ms: number): number {
  const share = (spanMs: number): number => ((isCut(axis) ? 1 - CUT_SHARE : 1) * spanMs) / drawnMs(axis);
  return ms <= axis.cutFromMs ? share(ms - axis.startMs) : 1 - share(axis.endMs - ms);
}

/** Round times on the axis, with room between them for `most` labels. */
export function ticksOf(axis: TimeAxis, most: number): number[] {
  const stepMs = (TICK_STEPS_MIN.find((step) => drawnMs(axis) / (step * MINUTE_MS) < most) ?? Infinity) * MINUTE_MS;
  const ticks: number[] = [];
  for (let tick = Math.ceil(axis.startMs / stepMs) * stepMs; tick <= axis.endMs; tick += stepMs) {
    const clear = ticks.every((other) => placeOf(axis, tick) - placeOf(axis, other) > (1 - CUT_SHARE) / most);
    if (clear && (tick <= axis.cutFromMs || tick >= axis.cutToMs)) ticks.push(tick);
  }
  return ticks;
}

export function percent(share: number): DimensionValue {
  return `${100 * share}%`;
}
