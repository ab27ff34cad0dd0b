import type { RunName } from '../../model/live';
import { NONE } from '../../model/schedule';
import { bearingOf, type VehicleReport } from '../live/message';
import { type AddedTrips, isAdded } from './added-trips';
import { given, givenInstant, TripDescriptor, type TripMessage, type VehicleMessage, VehiclePosition } from './message';
import type { TripFinder } from './trip-finder';

const { FULL, NOT_ACCEPTING_PASSENGERS } = VehiclePosition.OccupancyStatus;
const { CANCELED, DELETED } = TripDescriptor.ScheduleRelationship;

function namedRuns(finder: TripFinder, added: AddedTrips, trip: TripMessage, now: number): RunName[] {
  if (trip.scheduleRelationship === CANCELED || trip.scheduleRelationship === DELETED) return [];
  const timetabled = isAdded(trip) ? [] : finder.runs(trip, now);
  const extra = timetabled.length === 0 && added.find(finder.feed, trip, now);
  return extra ? [extra] : timetabled;
}

/** Null if it has no position. */
export function readVehicle(
  finder: TripFinder,
  added: AddedTrips,
  entityId: string,
  message: VehicleMessage,
  feedAt: number,
): VehicleReport | null {
  const { names, feed } = finder;
  const { position, vehicle, occupancyStatus } = message;
  if (!position) return null;
  const trip = message.trip ?? {};
  const recordedAt = givenInstant(message, 'timestamp') ?? feedAt;
  const isNamed = Boolean(trip.tripId || trip.startTime) || isAdded(trip);
  const runs = isNamed ? namedRuns(finder, added, trip, recordedAt) : names.runsOut(finder.onRoute(trip), recordedAt);

  const { trips, calls } = added.schedule;
  const first = trips.firstCall[runs[0]?.trip];
  const numbered = calls.sequence
    .subarray(first, runs.length === 1 ? first + trips.callCount[runs[0].trip] : 0)
    .indexOf(given(message, 'currentStopSequence') ?? NONE);
  return {
    id: vehicle?.id || vehicle?.licensePlate || entityId,
    recordedAt,
    lat: position.latitude,
    lon: position.longitude,
    bearing: bearingOf(given(position, 'bearing')),
    isFull: occupancyStatus === FULL || occupancyStatus === NOT_ACCEPTING_PASSENGERS,
    runs,
    isNamed,
    stop: numbered === NONE ? names.stop(feed, message.stopId) : calls.stop[first + numbered],
    delaySec: null,
  };
}
