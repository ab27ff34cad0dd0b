import type { VehicleReport } from '../../feeds/live/message';
import { append } from '../../model/groups';
import { areTwins, type ReportedRun, runKey, runOfKey } from '../../model/live';
import type { Schedule } from '../../model/schedule';
import { DELAY_LIFE_SEC } from '../lives';
import { predictedRun } from './placing';
import { followed, SAME_DELAY_SEC, type Track } from './track';

/** A vehicle's clock may be this far ahead of the server's. One that is further out has the wrong time or zone. */
const CLOCK_SLACK_SEC = 120;

export type Sighting = Pick<VehicleReport, 'lat' | 'lon' | 'recordedAt' | 'isFull'>;

/** The vehicles of every source, each followed from message to message. */
export class Fleet {
  private readonly tracks = new Map<string, Track>();

  see(schedule: Schedule, source: number, reports: readonly VehicleReport[], now: number): void {
    for (const report of reports) {
      const key = `${source} ${report.id}`;
      const before = this.tracks.get(key);
      const isUsable = report.recordedAt <= now + CLOCK_SLACK_SEC && report.recordedAt >= now - DELAY_LIFE_SEC;
      const recordedAt = Math.min(report.recordedAt, now);
      if (!isUsable || recordedAt <= (before?.report.recordedAt ?? 0)) continue;
      this.tracks.set(key, followed(schedule, before, { ...report, recordedAt }));
    }
  }

  /** By `runKey`. Where two vehicles claim a run and tell different stories, neither is believed. */
  known(schedule: Schedule, now: number): { runs: Map<number, ReportedRun>; sightings: Map<number, Sighting> } {
    const isFresh = (recordedAt: number): boolean => recordedAt >= now - DELAY_LIFE_SEC;
    const claims = new Map<number, Track[]>();
    for (const [key, track] of this.tracks) {
      const { report, seen } = track;
      if (!isFresh(report.recordedAt)) this.tracks.delete(key);
      if (!seen || !isFresh(seen.report.recordedAt)) continue;
      for (const run of report.runs)
        if (areTwins(schedule, run, seen)) append(claims, runKey(run.trip, run.day), track);
    }

    const known = { runs: new Map<number, ReportedRun>(), sightings: new Map<number, Sighting>() };
    for (const [key, claimants] of claims) {
      const timed = claimants
        .flatMap(({ timed: fix, seen }) => (fix && isFresh(fix.recordedAt) ? { ...fix, seen } : []))
        .sort((a, b) => b.recordedAt - a.recordedAt);
      const [latest] = timed;
      if (timed.some(({ place }) => Math.abs(place.delaySec - latest.place.delaySec) > SAME_DELAY_SEC)) continue;
      const seen = timed.length > 0 ? latest.seen : claimants.length === 1 ? claimants[0].seen : null;
      if (seen) known.sightings.set(key, seen.report);
      if (timed.length > 0)
        known.runs.set(key, predictedRun(schedule, { ...latest.place, ...runOfKey(key) }, latest.recordedAt));
    }
    return known;
  }
}
