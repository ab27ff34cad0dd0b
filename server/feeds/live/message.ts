import type { Alert } from '../../model/alerts';
import type { ReportedRun, RunName } from '../../model/live';

/** Where a vehicle was, and what its feed says that it was doing. */
export interface VehicleReport {
  /** The same from one message to the next. */
  id: string;
  recordedAt: number;
  lat: number;
  lon: number;
  /** Clockwise from north. */
  bearing: number | null;
  isFull: boolean;
  /** The runs that it may be working. */
  runs: RunName[];
  /** Whether the feed picked those out by an id or a start time. Otherwise they are all of its line's that are out. */
  isNamed: boolean;
  /** The stop that it is at or making for, or `NONE`. */
  stop: number;
  /** Where the feed has worked it out itself. */
  delaySec: number | null;
}

/** What one message of any live format says, in the schedule's own terms. */
export interface LiveMessage {
  reportedAt: number;
  runs: ReportedRun[];
  vehicles: VehicleReport[];
  alerts: Alert[];
  /** Trip updates for runs that the timetable lacks. */
  unmatched: number;
}

/** Vehicles with no compass send 0, or -1. */
export function bearingOf(degrees: number | null): number | null {
  return degrees !== null && degrees > 0 && degrees <= 360 ? degrees : null;
}
