import { type Alert, alertTextOf, ALWAYS, closedPeriods, type Subject } from '../../model/alerts';
import { kindOf } from '../gtfs/routes';
import type { AddedTrips } from './added-trips';
import {
  Alert as AlertKind,
  type AlertMessage,
  given,
  givenInstant,
  type SelectorMessage,
  type TextMessage,
} from './message';
import type { TripFinder } from './trip-finder';

function inEnglish(text: TextMessage | null | undefined): string {
  const versions = text?.translation ?? [];
  const best =
    versions.find(({ language }) => /^en\b/i.test(language ?? '')) ?? versions.find(({ language }) => !language);
  return (best ?? versions[0])?.text ?? '';
}

function routesOf({ names, feed }: TripFinder, selector: SelectorMessage): number[] | undefined {
  const { routes, agencies, feedIds } = names.schedule;
  const routeId = selector.routeId || selector.trip?.routeId;
  const routeType = given(selector, 'routeType');
  if (!routeId && !selector.agencyId && routeType === null) return undefined;
  const kind = routeType === null ? undefined : kindOf(routeType);
  // A timetable with one agency need not give it an id, though its alerts must name one.
  const operatorIds = [`${feedIds[feed]}:${selector.agencyId}`, `${feedIds[feed]}:`];
  return (routeId ? names.routesById.find(feed, routeId) : names.routesOf(feed)).filter((index) => {
    const { agency, mode, vehicle } = routes[index];
    const isOperator = !selector.agencyId || operatorIds.includes(agencies[agency].operatorId);
    return isOperator && (kind === undefined || (kind?.mode === mode && kind.vehicle === vehicle));
  });
}

export function readAlert(finder: TripFinder, added: AddedTrips, message: AlertMessage, reportedAt: number): Alert {
  const { names, feed } = finder;
  const stated = message.impactPeriod?.length ? message.impactPeriod : (message.activePeriod ?? []);
  const periods = stated.map((period) => ({
    from: givenInstant(period, 'start') ?? -Infinity,
    until: givenInstant(period, 'end') ?? Infinity,
  }));

  const subjectsOf = (selector: SelectorMessage): Subject[] => {
    const { trip, stopId } = selector;
    const stops = stopId ? names.stopsAt(feed, stopId) : undefined;
    if (!trip?.tripId && !trip?.startTime) {
      const direction = given(selector, 'directionId') ?? given(trip, 'directionId') ?? undefined;
      return [{ routes: routesOf(finder, selector), direction, stops }];
    }
    // A trip with neither a date nor a period is the run of it that is nearest.
    const extra = added.find(feed, trip, reportedAt);
    const subjects: Subject[] =
      trip.startDate || periods.length === 0
        ? finder.runs(trip, reportedAt).map((run) => ({ trips: [run.trip], day: run.day, stops }))
        : [{ trips: finder.described(trip), stops }];
    return extra ? [...subjects, { trips: [extra.trip], day: extra.day, stops }] : subjects;
  };

  const closes = message.effect === AlertKind.Effect.NO_SERVICE;
  const inForce = periods.length > 0 ? periods : [ALWAYS];
  return {
    text:
      alertTextOf([inEnglish(message.headerText), inEnglish(message.descriptionText)]) || (closes ? 'No service.' : ''),
    reportedAt,
    subjects: (message.informedEntity ?? []).flatMap(subjectsOf),
    periods: inForce,
    closedIn: closes ? closedPeriods(inForce, names.schedule.timeZone, reportedAt) : [],
  };
}
