import {
  type Alert,
  alertTextOf,
  ALWAYS,
  closedPeriods,
  isWithin,
  type Period,
  type Subject,
} from '../../model/alerts';
import { areTwins } from '../../model/live';
import type { Route } from '../../model/schedule';
import { directionOf, type JourneyFinder } from './journey-finder';
import type { InstantReader } from './times';
import { childOf, childrenOf, type Element, findAll, textOf } from './xml';

const UNPUBLISHED = /^(draft|pendingApproval|approvedDraft|closed|rejected)$/;
const NO_SERVICE =
  /^(cancelled|noService|suspended|notStopping|discontinuedOperation|(trip|line)Cancellation|stopCancelled)$/;

const IS_OF_MODE: Partial<Record<string, (route: Route) => boolean>> = {
  bus: ({ mode, vehicle }) => mode === 'bus' && vehicle !== 'ferry',
  coach: ({ vehicle }) => vehicle === 'coach',
  ferryService: ({ vehicle }) => vehicle === 'ferry',
  rail: ({ mode, vehicle }) => mode === 'rail' && vehicle === null,
  tram: ({ vehicle }) => vehicle === 'tram',
  metro: ({ vehicle }) => vehicle === 'metro',
  underground: ({ vehicle }) => vehicle === 'metro',
};

function inEnglish(element: Element | undefined, name: string): string {
  const versions = childrenOf(element, name);
  return (versions.find(({ language }) => /^(en\b|$)/i.test(language)) ?? versions[0])?.text ?? '';
}

/** Reads the situations of one SIRI-SX delivery. */
export class SituationReader {
  constructor(
    private readonly finder: JourneyFinder,
    private readonly instantOf: InstantReader,
    private readonly reportedAt: number,
  ) {}

  /** One for each of its consequences, with the advice for it. */
  alertsOf(situation: Element): Alert[] {
    const { reportedAt } = this;
    const valid = this.periodsOf(situation, 'ValidityPeriod') ?? [ALWAYS];
    const published = this.periodsOf(situation, 'PublicationWindow') ?? [ALWAYS];
    if (UNPUBLISHED.test(textOf(situation, 'Progress')) || !isWithin([...published, ...valid], reportedAt)) return [];

    const consequences = findAll(situation, 'Consequence');
    return (consequences.length > 0 ? consequences : [situation]).flatMap((consequence) => {
      const affects = childOf(consequence, 'Affects') ?? childOf(situation, 'Affects');
      const periods = this.periodsOf(consequence, 'Period') ?? valid;
      const text = alertTextOf([
        inEnglish(situation, 'Summary'),
        inEnglish(situation, 'Description'),
        inEnglish(childOf(consequence, 'Advice'), 'Details'),
      ]);
      const alert = (subjects: Subject[], closes: boolean, unsaid: string): Alert => {
        const closedIn = closes ? closedPeriods(periods, this.finder.names.schedule.timeZone, reportedAt) : [];
        return { text: text || unsaid, reportedAt, subjects, periods, closedIn };
      };
      const subjects = this.subjectsOf(affects);
      const closes =
        childrenOf(consequence, 'Condition').some((condition) => NO_SERVICE.test(condition.text)) ||
        textOf(consequence, 'Blocking', 'JourneyPlanner') === 'true';
      const missed = findAll(affects, 'AffectedVehicleJourney').flatMap((journey) => this.missedCallsOf(journey));
      if (missed.length > 0) return [alert(subjects, false, ''), alert(missed, true, 'It will not call here.')];
      return subjects.length > 0
        ? [alert(subjects, closes, closes ? 'No service.' : '')]
        : [alert(this.everything(affects), false, '')];
    });
  }

  private periodsOf(element: Element, name: string): Period[] | null {
    const periods = childrenOf(element, name).map((period) => ({
      from: this.instantOf(textOf(period, 'StartTime')) ?? -Infinity,
      until: this.instantOf(textOf(period, 'EndTime')) ?? Infinity,
    }));
    return periods.length > 0 ? periods : null;
  }

  /** The most particular of journeys, lines and operators that it names, each at the stops that it names. */
  private subjectsOf(affects: Element | undefined): Subject[] {
    const { finder } = this;
    const listed = this.stopsOf(childOf(affects, 'StopPoints'), childOf(affects, 'StopPlaces'));
    const journeys = findAll(affects, 'AffectedVehicleJourney');
    if (journeys.length > 0) {
      return journeys.map((journey) => ({ ...this.runOf(journey), stops: this.stopsOf(journey) ?? listed }));
    }
    const operatorsOf = (element: Element | undefined): string[] =>
      findAll(element, 'AffectedOperator').flatMap((operator) =>
        [textOf(operator, 'OperatorRef'), textOf(operator, 'OperatorName')].filter(Boolean),
      );
    const routesOf = (operators: string[]): number[] => operators.flatMap((each) => finder.routesOfOperator(each));

    const lines = findAll(affects, 'AffectedLine');
    if (lines.length > 0) {
      return lines.map((line) => {
        const stops = this.stopsOf(line) ?? listed;
        const operators = operatorsOf(childOf(line, 'AffectedOperator') ? line : affects);
        const own = routesOf(operators);
        // Every town has a line 23. Only its operator or its stops show that this one is meant.
        const fits = (route: number): boolean =>
          own.length > 0 ? own.includes(route) : stops !== undefined || operators.length === 0;
        const directions = new Set(findAll(line, 'DirectionRef').map(({ text }) => directionOf(text)));
        return {
          routes: finder.routesOfLine(line, fits),
          direction: directions.size === 1 ? [...directions][0] : undefined,
          stops,
        };
      });
    }
    const operators = operatorsOf(affects);
    if (operators.length > 0) return [{ routes: this.ofModes(affects, routesOf(operators)), stops: listed }];
    return listed ? [{ stops: listed }] : [];
  }

  /** A notice for a whole network. One for some district can't be placed, and no such notice closes anything. */
  private everything(affects: Element | undefined): Subject[] {
    const isForAll = ['AllLines', 'AllOperators'].some((name) => findAll(affects, name).length > 0);
    if (!isForAll || childOf(affects, 'Places')) return [];
    return [{ routes: this.ofModes(affects, this.finder.names.routesOf(this.finder.feed)) }];
  }

  private ofModes(affects: Element | undefined, routes: number[]): number[] {
    const modes = findAll(affects, 'AffectedNetwork').flatMap(
      (network) => IS_OF_MODE[textOf(network, 'VehicleMode')] ?? [],
    );
    return routes.filter(
      (route) => modes.length === 0 || modes.some((fits) => fits(this.finder.names.schedule.routes[route])),
    );
  }

  /** Undefined if none is named, which is not the same as none being known. */
  private stopsOf(...elements: (Element | undefined)[]): number[] | undefined {
    const named = elements.flatMap((element) => [
      ...findAll(element, 'AffectedStopPoint').map((stop) => textOf(stop, 'StopPointRef')),
      ...findAll(element, 'AffectedStopPlace').map((place) => textOf(place, 'StopPlaceRef')),
    ]);
    return named.length > 0 ? named.flatMap((name) => this.finder.names.stopsAt(this.finder.feed, name)) : undefined;
  }

  private runOf(journey: Element): Subject {
    const aimedAt = this.instantOf(textOf(journey, 'OriginAimedDepartureTime'));
    const noon = this.instantOf(`${textOf(journey, 'FramedVehicleJourneyRef', 'DataFrameRef')}T15:00:00Z`);
    const { runs } = this.finder.runsOf(journey, aimedAt, noon ?? this.reportedAt, false);
    if (runs.length === 0 || !runs.every((run) => areTwins(this.finder.names.schedule, run, runs[0])))
      return { trips: [] };
    return { trips: runs.map(({ trip }) => trip), day: (aimedAt ?? noon) === null ? undefined : runs[0].day };
  }

  private missedCallsOf(journey: Element): Subject[] {
    const calls = findAll(journey, 'Call');
    const missed = calls.filter((call) =>
      call.children.some(({ name, text }) => /Condition|Status/.test(name) && NO_SERVICE.test(text)),
    );
    const stops = missed.flatMap((call) => this.finder.names.stopsAt(this.finder.feed, textOf(call, 'StopPointRef')));
    return missed.length > 0 ? [{ ...this.runOf(journey), stops }] : [];
  }
}
