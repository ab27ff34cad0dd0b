import type { Alert } from '../model/alerts';
import type { Schedule } from '../model/schedule';
import type { Timetable } from '../routing/transit/timetable/timetable';
import { ALERT_LIFE_SEC } from './lives';
import type { Published } from './merging/merger-thread';
import { AlertIndex } from './overlay/alert-index';
import { Overlay, overlayData } from './overlay/overlay';

/** One published state, as the main thread reads it at one instant. */
export class LiveView {
  readonly schedule: Schedule;
  readonly runs: Overlay;
  /** When the first of its delays or alerts lapses. */
  readonly staleAt: number;
  private readonly inForce: Alert[];
  private index?: AlertIndex;

  constructor(
    private readonly timetabled: Schedule,
    readonly timetable: Timetable | undefined,
    readonly state: Published | undefined,
    asOf: number,
  ) {
    this.schedule = timetable?.schedule ?? timetabled;
    this.runs = new Overlay(this.schedule, timetabled.trips.count, state?.overlay ?? overlayData([]), asOf);
    this.inForce = state?.alerts.filter(({ reportedAt }) => asOf <= reportedAt + ALERT_LIFE_SEC) ?? [];
    this.staleAt = this.inForce.reduce(
      (first, { reportedAt }) => Math.min(first, reportedAt + ALERT_LIFE_SEC),
      this.runs.staleAt,
    );
  }

  get alerts(): AlertIndex {
    return (this.index ??= new AlertIndex(this.schedule, this.timetabled.trips.count, this.inForce));
  }
}
