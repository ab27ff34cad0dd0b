import type { Alert } from '../../model/alerts';
import { hasDelays, NO_DATA, type ReportedRun, runOfKey } from '../../model/live';

/** Less than this is the noise of a prediction. */
const REAL_CHANGE_SEC = 60;

function differs(before: ReportedRun, run: ReportedRun): boolean {
  const moved = (was: number, is: number): boolean =>
    is !== NO_DATA && (was === NO_DATA || Math.abs(is - was) >= REAL_CHANGE_SEC);
  if (before.cancelled !== run.cancelled || before.hidden !== run.hidden || hasDelays(before) !== hasDelays(run))
    return true;
  return run.skipped.some(
    (skipped, at) =>
      skipped !== before.skipped[at] ||
      run.assignedStop[at] !== before.assignedStop[at] ||
      moved(before.arriveDelaySec[at], run.arriveDelaySec[at]) ||
      moved(before.departDelaySec[at], run.departDelaySec[at]),
  );
}

/** Tells what has really changed. A run is compared with how it stood when it last did, so a slow drift shows too. */
export class Changes {
  private readonly runs = new Map<number, ReportedRun>();
  private closures = new Map<string, Alert>();

  tripsOf(runs: ReadonlyMap<number, ReportedRun>): number[] {
    const changed: number[] = [];
    for (const key of this.runs.keys()) {
      if (!runs.has(key) && this.runs.delete(key)) changed.push(runOfKey(key).trip);
    }
    for (const [key, run] of runs) {
      const before = this.runs.get(key);
      if (before && !differs(before, run)) continue;
      this.runs.set(key, run);
      changed.push(run.trip);
    }
    return changed;
  }

  /** Those that are new, and those that are gone. */
  closuresOf(closures: readonly Alert[]): Alert[] {
    const before = this.closures;
    const now = (this.closures = new Map(
      closures.map((alert) => [JSON.stringify([alert.subjects, alert.closedIn]), alert]),
    ));
    return [...before, ...now].filter(([key]) => !before.has(key) || !now.has(key)).map(([, alert]) => alert);
  }
}
