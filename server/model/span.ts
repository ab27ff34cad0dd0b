/** Instants in seconds since the epoch. Both ends are included. */
export interface Span {
  from: number;
  until: number;
}

/** The first moment of `hours` at or after a time, or Infinity. Without hours, any moment will do. */
export function firstOpen(hours: readonly Span[] | undefined, time: number): number {
  if (!hours) return time;
  for (const { from, until } of hours) if (time <= until) return Math.max(from, time);
  return Infinity;
}

/** The last moment of `hours` at or before a time, or -Infinity. */
export function lastOpen(hours: readonly Span[] | undefined, time: number): number {
  if (!hours) return time;
  for (let at = hours.length - 1; at >= 0; at--) if (hours[at].from <= time) return Math.min(hours[at].until, time);
  return -Infinity;
}
