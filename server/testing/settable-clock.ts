import type { Clock } from '../clock';

/** Stands still until a test moves it. */
export class SettableClock implements Clock {
  private nowMs: number;

  constructor(start: string | Date) {
    this.nowMs = new Date(start).getTime();
  }

  now(): Date {
    return new Date(this.nowMs);
  }

  set(instant: string | Date): void {
    this.nowMs = new Date(instant).getTime();
  }

  advance(ms: number): void {
    this.nowMs += ms;
  }
}
