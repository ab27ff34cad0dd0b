import { type AddedCall, type AddedTrip, withAddedTrips } from '../../model/added-trips';
import { type RunName, startOf } from '../../model/live';
import { NONE, type Schedule } from '../../model/schedule';
import { DAY_SEC, serviceDayAt, serviceDayStart } from '../../model/service-day';
import { DROP_OFF_RULES, PICKUP_RULES } from '../gtfs/calls/call-columns';
import { positionsOf, scheduledAt } from './call-finder';
import { given, givenInstant, TripDescriptor, type TripMessage, type TripUpdateMessage } from './message';
import { dayNamed, startNamed, type TripFinder } from './trip-finder';

const { ADDED, DUPLICATED, NEW, REPLACEMENT } = TripDescriptor.ScheduleRelationship;

/** Each change to them arranges the timetable anew, and a broken feed could add without end. */
const MAX_ADDED_TRIPS = 5000;
const MAX_DAYS_AHEAD = 60;

/** Its times are instants. */
type DatedCall = AddedCall & { isTimetabled: boolean };

interface Held extends AddedTrip {
  feed: number;
  /** As the feed gives it. It tells apart trips with one id. */
  startTime: number | null;
}

export function isAdded({ scheduleRelationship }: TripMessage): boolean {
  return [ADDED, DUPLICATED, NEW, REPLACEMENT].some((each) => each === scheduleRelationship);
}

/** Where the feed gives a call no scheduled time, a replaced trip's stands for it, or else the prediction. */
function callsOf(finder: TripFinder, update: TripUpdateMessage, replaced: RunName | null, now: number): DatedCall[] {
  const { names, feed } = finder;
  const { schedule } = names;
  const updates = update.stopTimeUpdate ?? [];
  const shared = replaced
    ? positionsOf(
        finder,
        schedule,
        replaced,
        updates.map(({ stopId }) => ({ stopId })),
        now,
      )
    : [];
  let lastAt = -Infinity;
  return updates.flatMap(({ stopId, stopSequence, arrival, departure, stopTimeProperties }, index): DatedCall[] => {
    const usual = (column: Int32Array): number | null =>
      replaced && shared[index] !== NONE
        ? startOf(schedule, replaced) + column[schedule.trips.firstCall[replaced.trip] + shared[index]]
        : null;
    const arriveAt = scheduledAt(arrival) ?? usual(schedule.calls.arriveSec) ?? givenInstant(arrival, 'time');
    const departAt = scheduledAt(departure) ?? usual(schedule.calls.departSec) ?? givenInstant(departure, 'time');
    const stop = names.stop(feed, stopId);
    const reachedAt = arriveAt ?? departAt;
    if (stop === NONE || reachedAt === null || Math.abs(reachedAt - now) > MAX_DAYS_AHEAD * DAY_SEC) return [];
    const arriveSec = Math.max(lastAt, reachedAt);
    const departSec = (lastAt = Math.min(Math.max(arriveSec, departAt ?? arriveSec), arriveSec + DAY_SEC));
    const rules =
      PICKUP_RULES[given(stopTimeProperties, 'pickupType') ?? 0] |
      DROP_OFF_RULES[given(stopTimeProperties, 'dropOffType') ?? 0];
    const isTimetabled = givenInstant(departure ?? arrival, 'scheduledTime') !== null;
    return [{ stop, arriveSec, departSec, rules, sequence: stopSequence ?? 0, isTimetabled }];
  });
}

/** Feeds drop the calls that a vehicle has passed, and move its predictions. Neither makes it another trip. */
function covers(held: Held, calls: readonly DatedCall[], startAt: number): boolean {
  let position = NONE;
  return calls.every(({ stop, departSec, isTimetabled }) => {
    position = held.calls?.findIndex((call, at) => at > position && call.stop === stop) ?? NONE;
    return position !== NONE && (!isTimetabled || startAt + (held.calls?.[position].departSec ?? 0) === departSec);
  });
}

/** The trips that live feeds have put on. Each keeps its index until its day is long past. */
export class AddedTrips {
  private readonly held: Held[] = [];
  private extended: Schedule | null;

  constructor(private readonly timetabled: Schedule) {
    this.extended = timetabled;
  }

  /** The timetable's schedule with these appended. It is the same object until they change. */
  get schedule(): Schedule {
    return (this.extended ??= withAddedTrips(this.timetabled, this.held));
  }

  runs(): RunName[] {
    return this.held.map((_, slot) => this.runIn(slot));
  }

  find(feed: number, named: TripMessage, now: number): RunName | null {
    const [day, startTime] = [dayNamed(named), startNamed(named)];
    const slot = this.held.findIndex(
      (held) =>
        held.id === named.tripId &&
        held.feed === feed &&
        (startTime === null || held.startTime === null || held.startTime === startTime) &&
        (day === null ? Math.abs(this.startAt(held) - now) < DAY_SEC / 2 : held.day === day),
    );
    return slot === NONE ? null : this.runIn(slot);
  }

  /** The run that an update adds, or added before. `usual` is the timetabled run that its description fits. */
  add(finder: TripFinder, update: TripUpdateMessage, usual: RunName | null, now: number): RunName | null {
    const { trips, timeZone } = this.timetabled;
    const { feed, names } = finder;
    const { scheduleRelationship, routeId, tripId } = update.trip;
    const [like = NONE] = usual ? [usual.trip] : names.tripsById.find(feed, tripId);
    const named = { ...update.trip, ...update.tripProperties };
    const startTime = startNamed(named);
    const calls = callsOf(finder, update, scheduleRelationship === REPLACEMENT ? usual : null, now);
    // Before there was DUPLICATED, a copy was sent as ADDED with a new start.
    const isCopy =
      scheduleRelationship === DUPLICATED || (scheduleRelationship === ADDED && like !== NONE && startTime !== null);

    const known = this.find(feed, named, calls[0]?.departSec ?? now);
    const before = known && this.held[known.trip - trips.count];
    if (before && (isCopy || covers(before, calls, this.startAt(before)))) return known;

    const [route = trips.route[like]] = names.routesById.find(feed, routeId);
    if (route === undefined || !named.tripId || (isCopy ? like === NONE : calls.length < 2)) return known;
    const day = dayNamed(named) ?? usual?.day ?? serviceDayAt(timeZone, isCopy ? now : calls[0].departSec);
    if (!(Math.abs(day - serviceDayAt(timeZone, now)) <= MAX_DAYS_AHEAD)) return null;
    const startAt = isCopy ? serviceDayStart(timeZone, day) + (startTime ?? NaN) : calls[0].departSec;
    const startSec = startAt - serviceDayStart(timeZone, day);
    const lengthSec = isCopy ? 0 : calls[calls.length - 1].arriveSec - startAt;
    if (!(startSec >= 0 && startSec < 2 * DAY_SEC && lengthSec < DAY_SEC)) return null;

    const fromStart = ({ isTimetabled: _, ...call }: DatedCall): AddedCall => ({
      ...call,
      arriveSec: Math.max(0, call.arriveSec - startAt),
      departSec: call.departSec - startAt,
    });
    const slot = known ? known.trip - trips.count : this.freeSlot(now);
    if (slot >= MAX_ADDED_TRIPS) return null;
    this.held[slot] = {
      feed,
      startTime,
      id: named.tripId,
      route,
      day,
      startSec,
      like,
      direction: given(update.trip, 'directionId') ?? trips.direction[like] ?? NONE,
      headsign: named.tripHeadsign ?? '',
      shortName: named.tripShortName ?? '',
      calls: isCopy ? null : calls.map(fromStart),
    };
    this.extended = null;
    return this.runIn(slot);
  }

  private freeSlot(now: number): number {
    const slot = this.held.findIndex((held) => this.startAt(held) < now - 2 * DAY_SEC);
    return slot === NONE ? this.held.length : slot;
  }

  private startAt({ day, startSec }: Held): number {
    return serviceDayStart(this.timetabled.timeZone, day) + startSec;
  }

  private runIn(slot: number): RunName {
    return { trip: this.timetabled.trips.count + slot, day: this.held[slot].day };
  }
}
