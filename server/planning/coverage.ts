import { distanceM, type LatLon } from '@/lib/domain/geo';
import { MIN_DISTANCE_M } from '@/lib/domain/journey/query-check';
import type { NamedPoint } from '@/lib/domain/places/place';
import type { PlaceRefusal } from '@/lib/domain/places/refusal';

import { dateOfDay } from '../model/schedule';
import { serviceDayAt, serviceDayStart } from '../model/service-day';
import { Refusal } from '../refusal';
import { sitesNear } from '../routing/streets/sites';
import { doorOf } from './door';
import type { End, PlanRequest } from './request';
import { LOOK_AHEAD_SEC } from './time';

/** A place this far from every stop is beyond the timetables. */
const COVERED_M = 20_000;

const ENDS = [
  { end: 'access', field: 'from', label: 'From' },
  { end: 'egress', field: 'to', label: 'To' },
] as const;
type NamedEnd = (typeof ENDS)[number];

function isCovered(request: PlanRequest, end: End): boolean {
  const { data, drt } = request.network;
  return sitesNear(data.stopSites, request.doorAt(end), COVERED_M).length > 0 || drt.serves(request.doorAt(end));
}

/** The nearest station, or stop where there are no trains. */
function nearestCovered({ network: { stops } }: PlanRequest, door: LatLon): NamedPoint | null {
  const wanted = stops.isStation.includes(1) ? stops.isStation : stops.isServed;
  const points = [...wanted.keys()].filter((stop) => wanted[stop]).map((stop) => stops.point(stop));
  return points.reduce<NamedPoint | null>(
    (best, point) => (best && distanceM(best, door) <= distanceM(point, door) ? best : point),
    null,
  );
}

function outsideCoverage(request: PlanRequest, { end, field, label }: NamedEnd): Refusal {
  const nearest = nearestCovered(request, request.doorAt(end));
  const km = nearest && Math.round(distanceM(nearest, request.doorAt(end)) / 1000);
  const offer = nearest ? ` The nearest place that they cover is ${nearest.name}, ${km} km away.` : '';
  const message = `Our timetable coverage ends before the ${label} point.${offer}`;
  return new Refusal(422, { code: 'outside_coverage', field, message, nearest } satisfies PlaceRefusal);
}

/** Within the region a car or taxi can still be offered where no stop is near, so only places outside it are refused. */
export function checkReachable(request: PlanRequest): void {
  const { region, streets } = request.network;
  for (const named of ENDS) {
    const point = request.doorAt(named.end);
    if (!doorOf(request.network, point) || !streets.reaches(point)) {
      const message = `No road or path reaches the ${named.label} point. Choose somewhere on the mainland nearby.`;
      throw new Refusal(422, { code: 'unreachable', field: named.field, message } satisfies PlaceRefusal);
    }
    if (!region.locate(point) && !isCovered(request, named.end)) throw outsideCoverage(request, named);
  }
  const isAshore = distanceM(request.query.from, request.from) + distanceM(request.query.to, request.to) === 0;
  if (!isAshore && distanceM(request.from, request.to) < MIN_DISTANCE_M) {
    const message = 'From and To are at the same place on the shore, and journeys end there.';
    throw new Refusal(422, { code: 'too_close', field: 'to', message });
  }
}

function dayInWords(day: number): string {
  return new Date(dateOfDay(day)).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
}

/** Where bus or rail was asked for and none was found, refuses if the cause is that the timetables don't run then. */
export function checkTimetableDates({ network: { schedule }, window, timeType }: PlanRequest): void {
  const { timeZone, services } = schedule;
  const refuse = (code: string, fact: string, advice: string): never => {
    throw new Refusal(422, {
      code,
      field: 'time',
      message: `Our bus and rail timetables ${fact}. Choose ${advice} day, or turn off bus and rail.`,
    });
  };
  if (schedule.trips.count === 0) return;
  if (serviceDayAt(timeZone, timeType === 'depart' ? window.from : window.until) > services.lastDay) {
    refuse('timetable_ended', `end on ${dayInWords(services.lastDay)}`, 'an earlier');
  }
  if (window.until + LOOK_AHEAD_SEC < serviceDayStart(timeZone, services.firstDay)) {
    refuse('timetable_not_begun', `begin on ${dayInWords(services.firstDay)}`, 'a later');
  }
}

/** Where nothing at all was found by bus or rail, refuses if the cause is that no stop is anywhere near. */
export function checkCoverage(request: PlanRequest): void {
  const uncovered = ENDS.find(({ end }) => !isCovered(request, end));
  if (uncovered) throw outsideCoverage(request, uncovered);
}
