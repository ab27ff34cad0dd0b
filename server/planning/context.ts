import type { LiveRuns } from '../routing/transit/live';
import type { HireData } from './services/hire';

/** What changes while the network stays the same. It is plain data, so it can be posted to a worker. */
export interface PlanningContext {
  /** Epoch milliseconds. */
  now: number;
  live: LiveRuns;
  hire: HireData;
  /** The ids of the operators that take bookings. */
  connected: ReadonlySet<string> | 'all';
}
