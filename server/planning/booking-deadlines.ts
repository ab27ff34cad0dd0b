import { bookByAt } from '../model/booking-terms';
import { blankRun, type LiveRun, type LiveRuns, runKey } from '../model/live';
import { CallRule, runsOn, type Schedule } from '../model/schedule';
import { serviceDayAt } from '../model/service-day';
import type { Span } from '../model/span';

const KEPT_OVERLAYS = 8;

/** When it becomes too late to book boarding a run at one of its calls, or alighting. */
interface Deadline {
  trip: number;
  day: number;
  position: number;
  bar: number;
  at: number;
}

/** Keeps searches off the timetabled rides that must be booked ahead, once it is too late to book them. */
export class BookingDeadlines {
  private readonly byDay = new Map<number, Deadline[]>();
  private readonly overlays = new WeakMap<LiveRuns, Map<string, LiveRuns>>();
  private readonly hasRules: boolean;

  constructor(private readonly schedule: Schedule) {
    this.hasRules = schedule.calls.details.some(({ pickupRule, dropOffRule }) => pickupRule ?? dropOffRule);
  }

  /** The live runs, with the calls barred whose deadlines have passed. The router keeps its work by their identity. */
  over(live: LiveRuns, arrangedAt: number, { from, until }: Span): LiveRuns {
    if (!this.hasRules) return live;
    const { timeZone } = this.schedule;
    const [firstDay, lastDay] = [serviceDayAt(timeZone, from) - 1, serviceDayAt(timeZone, until)];
    const days = Array.from({ length: lastDay - firstDay + 1 }, (_, index) => firstDay + index);
    const passed = days.flatMap((day) => this.on(day).filter(({ at }) => at < arrangedAt));
    if (passed.length === 0) return live;

    // Deadlines only ever pass, so their number says which they are.
    const key = `${firstDay} ${lastDay} ${passed.length}`;
    const kept = this.overlays.get(live) ?? new Map<string, LiveRuns>();
    const overlay = kept.get(key) ?? this.barring(passed, live);
    if (kept.size > KEPT_OVERLAYS) kept.clear();
    this.overlays.set(live, kept.set(key, overlay));
    return overlay;
  }

  private barring(passed: Deadline[], live: LiveRuns): LiveRuns {
    const runs = new Map<number, Required<LiveRun>>();
    for (const { trip, day, position, bar } of passed) {
      const key = runKey(trip, day);
      const run = runs.get(key) ?? {
        ...(live.get(key) ?? blankRun(this.schedule, { trip, day }, 0)),
        barred: new Uint8Array(this.schedule.trips.callCount[trip]),
      };
      run.barred[position] |= bar;
      runs.set(key, run);
    }
    return {
      get: (key) => runs.get(key) ?? live.get(key),
      values: () => [...live.values(), ...runs.values()],
      size: live.size + runs.size,
      closableOn: live.closableOn?.bind(live),
    };
  }

  private on(day: number): Deadline[] {
    const known = this.byDay.get(day);
    if (known) return known;
    const { schedule } = this;
    const { trips, calls, services } = schedule;
    const deadlines: Deadline[] = [];
    for (let trip = 0; trip < trips.count; trip++) {
      if (!runsOn(services, trips.service[trip], day)) continue;
      for (let position = 0; position < trips.callCount[trip]; position++) {
        const { pickupRule, dropOffRule } = calls.details[calls.detail[trips.firstCall[trip] + position]];
        if (!pickupRule && !dropOffRule) continue;
        const call = { trip, day, position };
        if (pickupRule) deadlines.push({ ...call, bar: CallRule.noPickup, at: bookByAt(schedule, call, [pickupRule]) });
        if (dropOffRule) {
          // Notice counts from boarding, which may be as early as the first call.
          const at = bookByAt(schedule, { ...call, position: 0 }, [dropOffRule]);
          deadlines.push({ ...call, bar: CallRule.noDropOff, at });
        }
      }
    }
    this.byDay.set(day, deadlines);
    return deadlines;
  }
}
