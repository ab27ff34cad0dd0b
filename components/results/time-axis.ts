import type { DimensionValue } from 'react-native';

import type { Assessment } from '@/lib/domain/comparison/assessment';
import { MINUTE_MS } from '@/lib/domain/instant';

/** The stretch of time that every card draws its journey on. */
export interface TimeAxis {
  startMs: number;
  endMs: number;
}

const TICK_STEPS_MIN = [5, 10, 15, 30, 60, 120, 180, 360, 720, 1440];

export function axisOf(options: readonly Assessment[]): TimeAxis {
  const startMs = Math.min(...options.map(({ departMs }) => departMs));
  return { startMs, endMs: Math.max(startMs + MINUTE_MS, ...options.map(({ arriveMs }) => arriveMs)) };
}

/** Round times within the axis, no more than `most` of them. */
export function ticksOf({ startMs, endMs }: TimeAxis, most: number): number[] {
  const stepMin = TICK_STEPS_MIN.find((step) => (endMs - startMs) / (step * MINUTE_MS) < most) ?? Infinity;
  const stepMs = stepMin * MINUTE_MS;
  const ticks = [];
  for (let tick = Math.ceil(startMs / stepMs) * stepMs; tick <= endMs; tick += stepMs) ticks.push(tick);
  return ticks;
}

export function shareOf({ startMs, endMs }: TimeAxis, ms: number): DimensionValue {
  return `${(100 * ms) / (endMs - startMs)}%`;
}
