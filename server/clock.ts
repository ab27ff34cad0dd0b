export interface Clock {
  now(): Date;
}

/** Runs at the speed of real time, from `start` if one is given. */
export function runningClock(start?: Date): Clock {
  const offsetMs = start ? start.getTime() - Date.now() : 0;
  return { now: () => new Date(Date.now() + offsetMs) };
}

export function agoBy(clock: Clock, ms: number): Date {
  return new Date(clock.now().getTime() - ms);
}
