import type { Assessment } from '../domain/comparison/assessment';
import { hasFixedTime } from '../domain/comparison/kinds';
import { isSketched } from '../domain/comparison/path';
import { minutesBetween, type Change } from '../domain/comparison/timing';
import type { JourneyOption, Leg } from '../domain/journey/journey';
import type { Search } from '../domain/journey/search-link';
import { t } from '../i18n';
import { formatCo2, formatPence } from './amounts';
import { preferencesText } from './preferences';
import { formatClock, formatClockAfter, formatDay, formatDuration, formatTimeRange } from './time';
import { travellersLabel } from './travellers';
import { formatList, modeName } from './words';

/** Joins the parts of a line of facts. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export function placeName({ name }: { name: string }): string {
  return name || t('results.unnamedPlace');
}

export function endsTitle({ from, to }: { from: { name: string }; to: { name: string } }): string {
  return t('results.title', { from: placeName(from), to: to.name || t('results.toUnnamedPlace') });
}

/** "Today from 09:00 · 1 adult". */
export function searchSubtitle(
  { time, timeType, travellers, preferences }: Pick<Search, 'time' | 'timeType' | 'travellers' | 'preferences'>,
  nowMs: number,
): string {
  const at = time ?? nowMs;
  return joinFacts(
    t(`results.when.${timeType}`, { day: formatDay(at, nowMs), time: formatClock(at) }),
    travellersLabel(travellers),
    preferencesText(preferences),
  );
}

export function legMinutes(leg: Leg): number {
  return Math.max(1, minutesBetween(Date.parse(leg.departAt), Date.parse(leg.arriveAt)));
}

function kindName({ mode, vehicle }: Pick<Leg, 'mode' | 'vehicle'>): string {
  return mode === 'rail' && vehicle === null ? t('journey.train') : modeName(mode, vehicle);
}

/** A bus is known by its number, and anything else by its kind. */
export function legLabel(leg: Pick<Leg, 'mode' | 'vehicle' | 'line'>): string {
  const goesByNumber = leg.mode === 'bus' && (leg.vehicle === null || leg.vehicle === 'coach');
  return (goesByNumber && leg.line) || kindName(leg);
}

/** "Bus X62", "Train" or "Taxi". */
export function serviceName(leg: Pick<Leg, 'mode' | 'vehicle' | 'line'>): string {
  return [kindName(leg), leg.mode === 'bus' && leg.line].filter(Boolean).join(' ');
}

/** Some feeds give the word with the number, as in "Bay 3". */
export function platformName(
  { mode, vehicle }: Pick<Leg, 'mode' | 'vehicle'>,
  code: string | undefined,
): string | undefined {
  if (code === undefined || /[a-z]{3}/i.test(code)) return code;
  return t(`journey.ride.${mode === 'rail' ? 'platform' : vehicle === 'ferry' ? 'berth' : 'stance'}`, {
    name: code,
  });
}

/** The legs that give a journey its character: its vehicles, or the walk when it has none. */
export function mainLegs({ legs }: JourneyOption): Leg[] {
  const vehicles = legs.filter((leg) => leg.mode !== 'walk' && !leg.staysAboard);
  return vehicles.length > 0 ? vehicles : legs.slice(0, 1);
}

/** "Train + Bus 67", or "Bus X95 + 67". */
export function wayName(journey: JourneyOption): string {
  return mainLegs(journey)
    .map((leg, index, legs) =>
      leg.mode === 'bus' && legs[index - 1]?.mode === 'bus' && legs[index - 1].vehicle === leg.vehicle
        ? legLabel(leg)
        : serviceName(leg),
    )
    .join(' + ');
}

export function optionName({ journey, departMs }: Assessment): string {
  return t('results.optionName', { way: wayName(journey), time: formatClock(departMs) });
}

/** "10:06–11:21". An arrival that has been withdrawn gives way to the reason. */
export function timesText({ departMs, arriveMs, arrives, disruption }: Assessment): string {
  if (arrives || !disruption) return formatTimeRange(departMs, arriveMs);
  return t(`journey.titles.${disruption}`, { time: formatClock(departMs) });
}

export function durationText({ journey, durationMin }: Assessment, format = formatDuration): string {
  return t(isSketched(journey) ? 'results.precision.about' : 'results.precision.exact', {
    amount: format(durationMin),
  });
}

export function changesText({ changes }: JourneyOption): string {
  return changes === 0 ? t('results.direct') : t('results.changes', { count: changes });
}

export function co2Text({ co2Grams }: Assessment): string {
  return t('results.co2', { amount: formatCo2(co2Grams) });
}

/** Why the leg will not be caught. */
export function troubleText(leg: Leg): string {
  const names = { service: serviceName(leg), stop: leg.fromName || leg.stops[0]?.name };
  return t(`journey.trouble.${leg.cancelled ? 'cancelled' : 'broken'}`, names);
}

interface Wording {
  /** Gives the time of arrival as well as the minutes lost. */
  withTime?: boolean;
  duration?: (minutes: number) => string;
}

function consequence({ ifMissed, state, readyMs }: Change, { withTime, duration = formatDuration }: Wording): string {
  if (ifMissed === null) return '';
  if (ifMissed === 'stranded') return t(state === 'broken' ? 'journey.change.noOther' : 'journey.change.stranded');
  const { arriveMs, laterMin, extraPence, longWalkMin } = ifMissed;
  const arrival = state === 'broken' ? 'instead' : laterMin === 0 ? 'noLater' : withTime ? 'laterAt' : 'later';
  const outcomes = [
    t(`journey.change.${arrival}`, { time: formatClockAfter(readyMs, arriveMs), duration: duration(laterMin) }),
    extraPence === null && t('journey.change.extraUnknown'),
    extraPence && t('journey.change.extra', { amount: formatPence(extraPence) }),
    longWalkMin && t('journey.change.walk', { duration: duration(longWalkMin) }),
  ].filter((outcome) => typeof outcome === 'string');
  const [first, ...costs] = outcomes;
  const outcome =
    arrival === 'noLater' && costs.length > 0
      ? t('journey.change.but', { good: first, bad: formatList(costs) })
      : formatList(outcomes);
  return t(state === 'broken' ? 'journey.change.broken' : 'journey.change.missed', { outcome });
}

/** "6 min to change. Miss it and you arrive 1 h later". */
export function changeText(change: Change, wording: Wording = {}): string {
  const { duration = formatDuration } = wording;
  const slack =
    change.state === 'broken'
      ? troubleText(change.leg)
      : t(`journey.change.${change.state}`, { duration: duration(change.slackMin) });
  return `${slack} ${consequence(change, wording)}`.trim();
}

export function deadlineText({ missedDeadlineMs, departMs, arriveMs }: Assessment): string | null {
  if (missedDeadlineMs === null) return null;
  return t('journey.missedDeadline', {
    time: formatClockAfter(departMs, arriveMs),
    deadline: formatClock(missedDeadlineMs),
  });
}

export function lapseText({ lapse, legs }: Assessment): string | null {
  const first = legs.find(({ leg }) => hasFixedTime(leg));
  return lapse && first ? t(`journey.lapses.${lapse}`, { time: formatClock(first.departMs) }) : null;
}

/** Names what is not step-free, and what is not known to be. */
export function stepFreeText({ journey: { legs }, stepFree }: Assessment): string {
  if (stepFree === 'yes') return t('journey.stepFree.yes');
  const nameOf = (leg: Leg): string =>
    leg.toName || leg.fromName
      ? t(leg.toName ? 'journey.working.legTo' : 'journey.legFrom', {
          service: serviceName(leg),
          place: leg.toName || leg.fromName,
        })
      : serviceName(leg);
  return (['no', 'unknown'] as const)
    .map((access) => ({ access, names: legs.filter((leg) => leg.stepFree === access).map(nameOf) }))
    .filter(({ names }) => names.length > 0)
    .map(({ access, names }) => t(`journey.stepFree.${access}`, { legs: names.join(', ') }))
    .join(' ');
}

export function frequencyText(everyMin: number): string {
  return everyMin === 60 ? t('compare.cells.hourly') : t('compare.cells.every', { duration: formatDuration(everyMin) });
}
