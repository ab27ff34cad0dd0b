import type { Assessment } from '../domain/comparison/assessment';
import { isSketched } from '../domain/comparison/path';
import { minutesBetween, type Change } from '../domain/comparison/timing';
import type { JourneyOption, Leg } from '../domain/journey/journey';
import type { Search } from '../domain/journey/search-link';
import { t } from '../i18n';
import { formatCo2 } from './amounts';
import { formatClock, formatClockAfter, formatDay, formatDuration } from './time';
import { formatParty, modeName } from './words';

/** Joins the parts of a line of facts. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export function placeName({ name }: { name: string }): string {
  return name || t('results.unnamedPlace');
}

export function endsTitle({ from, to }: { from: { name: string }; to: { name: string } }): string {
  return t('results.title', { from: placeName(from), to: placeName(to) });
}

/** "Today from 09:00 · 1 adult". */
export function searchSubtitle(
  { time, timeType, party }: Pick<Search, 'time' | 'timeType' | 'party'>,
  nowMs: number,
): string {
  const at = time ?? nowMs;
  return joinFacts(
    t(`results.when.${timeType}`, { day: formatDay(at, nowMs), time: formatClock(at) }),
    formatParty(party),
  );
}

export function legMinutes(leg: Leg): number {
  return Math.max(1, minutesBetween(Date.parse(leg.departAt), Date.parse(leg.arriveAt)));
}

/** A bus is known by its number, and anything else by its kind. */
export function legLabel(leg: Pick<Leg, 'mode' | 'vehicle' | 'line'>): string {
  const goesByNumber = leg.mode === 'bus' && (leg.vehicle === null || leg.vehicle === 'coach');
  return (goesByNumber && leg.line) || modeName(leg.mode, leg.vehicle);
}

/** "Bus X62", "Train" or "Taxi". */
export function serviceName(leg: Pick<Leg, 'mode' | 'vehicle' | 'line'>): string {
  if (leg.mode === 'rail' && leg.vehicle === null) return t('journey.train');
  return [modeName(leg.mode, leg.vehicle), leg.mode === 'bus' && leg.line].filter(Boolean).join(' ');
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

export function durationText({ journey, durationMin }: Assessment, format = formatDuration): string {
  return t(isSketched(journey) ? 'results.precision.about' : 'results.precision.exact', {
    amount: format(durationMin),
  });
}

export function changesText({ changes }: JourneyOption): string {
  return changes === 0 ? t('results.direct') : t('results.changes', { count: changes });
}

export function co2Text({ co2Grams }: JourneyOption): string {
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
  const time = formatClockAfter(readyMs, ifMissed.arriveMs);
  if (state === 'broken') return t('journey.change.instead', { time });
  if (ifMissed.laterMin === 0) return t('journey.change.noLater');
  return t(withTime ? 'journey.change.laterAt' : 'journey.change.later', {
    time,
    duration: duration(ifMissed.laterMin),
  });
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
