import type { HireData } from '../model/hire';
import type { LiveRuns } from '../model/live';

/** What changes while the network stays the same. It is plain data, so it can be posted to a worker. */
export interface PlanningContext {
  /** Epoch milliseconds. */
  now: number;
  live: LiveRuns;
  hire: HireData;
  /** The ids of the operators that take bookings. */
  connected: ReadonlySet<string> | 'all';
}
