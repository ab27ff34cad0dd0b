import { distanceM } from '@/lib/domain/geo';
import type { PlaceRefusal } from '@/lib/domain/places/refusal';

import { dateOfDay } from '../model/schedule';
import { serviceDayAt, serviceDayStart } from '../model/service-day';
import { Refusal } from '../refusal';
import type { Search } from './search';
import type { End } from './stop-index';
import { LOOK_AHEAD_SEC } from './time';

/** A place this far from every stop is beyond the timetables. */
const COVERED_M = 20_000;

const ENDS = [
  { end: 'access', field: 'from', label: 'From' },
  { end: 'egress', field: 'to', label: 'To' },
] as const;
type NamedEnd = (typeof ENDS)[number];

function nearestOf(search: Search, end: End, stops: Iterable<number>): number | undefined {
  const distances = search.stopDistancesM(end);
  let nearest: number | undefined;
  for (const stop of stops) if (nearest === undefined || distances[stop] < distances[nearest]) nearest = stop;
  return nearest;
}

function isCovered(search: Search, end: End): boolean {
  return (
    search.stopDistancesM(end).some((metres) => metres <= COVERED_M) || search.network.drt.serves(search.pointAt(end))
  );
}

function outsideCoverage(search: Search, { end, field, label }: NamedEnd): Refusal {
  const { stops } = search.network;
  const stop = nearestOf(search, end, stops.stations.length > 0 ? stops.stations : stops.stopOfCall);
  const nearest = stop === undefined ? null : stops.point(stop);
  const km = nearest && Math.round(distanceM(nearest, search.pointAt(end)) / 1000);
  const offer = nearest ? ` The nearest place that they cover is ${nearest.name}, ${km} km away.` : '';
  const message = `Our timetable coverage ends before the ${label} point.${offer}`;
  return new Refusal(422, { code: 'outside_coverage', field, message, nearest } satisfies PlaceRefusal);
}

/** Within the region a car or taxi can still be offered where no stop is near, so only places outside it are refused. */
export function checkEnds(search: Search): void {
  const { region, streets } = search.network;
  for (const named of ENDS) {
    const point = search.pointAt(named.end);
    if (!streets.reaches(point)) {
      const message = `No road or path reaches the ${named.label} point. Choose somewhere on land nearby.`;
      throw new Refusal(422, { code: 'unreachable', field: named.field, message } satisfies PlaceRefusal);
    }
    if (!isCovered(search, named.end) && !region.locate(point)) throw outsideCoverage(search, named);
  }
}

function dayInWords(day: number): string {
  return new Date(dateOfDay(day)).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
}

/** Where bus or rail was asked for and none was found, refuses if the cause is that the timetables don't run then. */
export function checkTimetableDates({ network: { schedule }, window, timeType }: Search): void {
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
export function checkCoverage(search: Search): void {
  const uncovered = ENDS.find(({ end }) => !isCovered(search, end));
  if (uncovered) throw outsideCoverage(search, uncovered);
}
