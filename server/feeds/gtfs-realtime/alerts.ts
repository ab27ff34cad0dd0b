import type { Route, Schedule } from '../../model/schedule';
import { kindOf } from '../gtfs/routes';
import { type AlertMessage, given, givenInstant, type TextMessage } from './message';
import type { RunName, TripFinder } from './trip-finder';

const MAX_TEXT_LENGTH = 1000;

/** Every part that is there must fit. */
interface Subject {
  operatorId?: string;
  routeId?: string;
  kind?: Pick<Route, 'mode' | 'vehicle'> | null;
  stopId?: string;
  trips?: Set<number>;
  /** The service days meant, where the alert names one. */
  days?: number[];
}

export interface Alert {
  feed: number;
  text: string;
  reportedAt: number;
  /** Always, if there are none. */
  periods: { from: number; until: number }[];
  subjects: Subject[];
}

function inEnglish(text: TextMessage | null | undefined): string {
  const versions = text?.translation ?? [];
  const best =
    versions.find(({ language }) => /^en\b/i.test(language ?? '')) ?? versions.find(({ language }) => !language);
  return (best ?? versions[0])?.text.replace(/\s+/g, ' ').trim() ?? '';
}

function textOf({ headerText, descriptionText }: AlertMessage): string {
  const [header, description] = [inEnglish(headerText), inEnglish(descriptionText)];
  const separator = /[.!?:]$/.test(header) ? ' ' : '. ';
  const text = description.startsWith(header) ? description : [header, description].filter(Boolean).join(separator);
  return text.length > MAX_TEXT_LENGTH ? `${text.slice(0, MAX_TEXT_LENGTH - 1).toWellFormed()}…` : text;
}

/** Null if it says nothing. */
export function readAlert(finder: TripFinder, feed: number, message: AlertMessage, reportedAt: number): Alert | null {
  const { feedIds, trips } = finder.schedule;
  const subjects = (message.informedEntity ?? []).map((entity): Subject => {
    const routeType = given(entity, 'routeType');
    const trip = entity.trip?.tripId || entity.trip?.startTime ? entity.trip : undefined;
    return {
      operatorId: entity.agencyId ? `${feedIds[feed]}:${entity.agencyId}` : undefined,
      routeId: entity.routeId || entity.trip?.routeId || undefined,
      kind: routeType === null ? undefined : kindOf(routeType),
      stopId: entity.stopId || undefined,
      trips: trip && new Set(finder.described(feed, trip).flatMap((each) => [each, trips.sameAs[each]])),
      days: entity.trip?.startDate ? finder.daysMeant(entity.trip, reportedAt) : undefined,
    };
  });
  const periods = (message.activePeriod ?? []).map((period) => ({
    from: givenInstant(period, 'start') ?? -Infinity,
    until: givenInstant(period, 'end') ?? Infinity,
  }));
  const text = textOf(message);
  return text
    ? {
        feed,
        text,
        reportedAt,
        periods,
        subjects: subjects.filter((subject) => Object.values(subject).some((part) => part !== undefined)),
      }
    : null;
}

function fitsRun(
  { routes, trips, agencies, feedIds }: Schedule,
  feed: number,
  subject: Subject,
  { trip, day }: RunName,
): boolean {
  if (subject.days && !subject.days.includes(day + trips.daysEarlier[trip])) return false;
  if (subject.trips) return subject.trips.has(trip);
  const route = routes[trips.route[trip]];
  const { operatorId } = agencies[route.agency];
  // A timetable with one agency need not give it an id, though its alerts must name one.
  const isOperator = operatorId === (subject.operatorId ?? operatorId) || operatorId === `${feedIds[feed]}:`;
  const isKind =
    subject.kind === undefined || (subject.kind?.mode === route.mode && subject.kind.vehicle === route.vehicle);
  return route.feed === feed && isOperator && isKind && (subject.routeId ?? route.id) === route.id;
}

/** The alerts that may concern a run, each with only the subjects that do. */
export function alertsOnRun(schedule: Schedule, alerts: readonly Alert[], run: RunName): Alert[] {
  return alerts
    .map((alert) => ({
      ...alert,
      subjects: alert.subjects.filter((subject) => fitsRun(schedule, alert.feed, subject, run)),
    }))
    .filter(({ subjects }) => subjects.length > 0);
}

/** Whether one of a run's alerts is in force when it calls at a stop. An alert on a station covers its platforms. */
export function appliesAt({ stops }: Schedule, { subjects, periods }: Alert, stop: number, instant: number): boolean {
  const names = [undefined, stops.id[stop], stops.id[stops.parent[stop]]];
  return (
    subjects.some(({ stopId }) => names.includes(stopId)) &&
    (periods.length === 0 || periods.some(({ from, until }) => from <= instant && instant < until))
  );
}
