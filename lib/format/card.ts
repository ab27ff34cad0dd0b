// The words on a card of Results.
import type { Assessment } from '../domain/comparison/assessment';
import type { Badge } from '../domain/comparison/badges';
import { hasFixedTime, isDoorToDoor } from '../domain/comparison/kinds';
import type { ComparedWay } from '../domain/comparison/listing';
import { minutesBetween, notableDelayMin, worstChange, type TimedLeg } from '../domain/comparison/timing';
import type { TradeOff } from '../domain/comparison/trade-off';
import type { Way } from '../domain/comparison/ways';
import { t } from '../i18n';
import { formatPence, formatPrice } from './amounts';
import {
  changesText,
  changeText,
  co2Text,
  deadlineText,
  durationText,
  frequencyText,
  legMinutes,
  optionName,
  serviceName,
  timesText,
  troubleText,
} from './journey';
import { formatClock, formatClockAfter, formatDuration, formatWhen, spokenDuration } from './time';
import { capitalise, formatList, modeName } from './words';

const MOST_BADGES = 2;
const MOST_OTHER_TIMES = 2;
/** A vehicle that is being tracked is counted down from here. */
const COUNTDOWN_FROM_MIN = 10;

/** A run of words in one tone. Runs are joined by spaces. */
export interface Run {
  text: string;
  tone?: 'success' | 'warning' | 'danger' | 'muted';
}

/** The weightiest, with those of one field and departure as one label. One that a folded departure wins says which. */
export function badgeLabels({ badges, shown }: Pick<ComparedWay, 'badges' | 'shown'>, most = MOST_BADGES): string[] {
  const worn = badges.slice(0, most);
  const goesWith = (a: Badge, b: Badge): boolean =>
    a === b || (a.field === b.field && a.field !== 'all' && a.winner === b.winner);
  return worn
    .filter((badge) => worn.find((other) => goesWith(other, badge)) === badge)
    .map((first) => {
      const names = worn
        .filter((badge) => goesWith(badge, first))
        .map(({ measure, hasUnknownRival }) => t(`results.measures.${hasUnknownRival ? 'cheapestKnown' : measure}`));
      const badge = t(`results.fields.${first.field}`, { best: capitalise(formatList(names).toLowerCase()) });
      if (first.winner === shown) return badge;
      return t('results.leaving', { badge, time: formatClockAfter(shown.departMs, first.winner.departMs) });
    });
}

/** What the traveller must bring, and what the price holds or lacks. Each is in lower case. */
export function provisos({ journey, price }: Assessment): string[] {
  const { legs, needs } = journey;
  const unpriced = legs.filter((leg) => leg.pricePence === null && leg.mode !== 'car');
  const modes = [...new Set(unpriced.map((leg) => modeName(leg.mode, leg.vehicle)))];
  const isAllTheWay = isDoorToDoor(journey) && needs !== 'parked_car';
  return [
    needs && !isAllTheWay && t(`results.needs.${needs}`).toLowerCase(),
    needs === 'own_bike' && isAllTheWay && t('results.provisos.yourBike'),
    legs.some((leg) => leg.mode === 'car' && leg.pricePence === null) && t('results.provisos.parkingExtra'),
    legs.some((leg) => leg.priceLines.some(({ kind, pence }) => kind === 'parking' && pence > 0)) &&
      t('results.provisos.withParking'),
    price.kind === 'partial' &&
      modes.length > 0 &&
      t('results.provisos.unpriced', { modes: formatList(modes).toLowerCase() }),
    legs.some((leg) => leg.availabilityUnknown) && t('results.provisos.availability'),
  ].filter((text) => typeof text === 'string');
}

/** "£10.40 less, 1 h 3 longer than the 10:06". Null when there is nothing in it. */
export function tradeOffText(
  { against, hasLookalike, price, minutes }: TradeOff,
  duration = formatDuration,
): string | null {
  const amount =
    price?.pence && t(`results.precision.${price.precision}`, { amount: formatPence(Math.abs(price.pence)) });
  const parts = [
    amount && t(`results.tradeOff.${price.pence < 0 ? 'less' : 'more'}`, { amount }),
    minutes && t(`results.tradeOff.${minutes < 0 ? 'quicker' : 'longer'}`, { duration: duration(Math.abs(minutes)) }),
  ].filter(Boolean);
  if (parts.length === 0) return null;
  const way = hasLookalike
    ? optionName(against)
    : t('results.tradeOff.departure', { time: formatClock(against.departMs) });
  return t('results.tradeOff.than', { differences: parts.join(', '), way });
}

/** The one thing on a card that could go wrong, or has. */
export function riskText({ journey, changes }: Assessment, duration = formatDuration): string | null {
  const cancelled = journey.legs.find((leg) => leg.cancelled);
  if (cancelled) return troubleText(cancelled);
  const change = worstChange(changes);
  return change && changeText(change, { duration });
}

export function delayTexts({ journey }: Assessment, except?: TimedLeg): string[] {
  return journey.legs.flatMap((leg) => {
    const count = leg.cancelled || leg === except?.leg ? null : notableDelayMin(leg);
    return count === null ? [] : t('results.boarding.late', { service: serviceName(leg), count });
  });
}

/** The first bus or train, or else the first vehicle that keeps a time. */
export function boardingOf({ legs }: Assessment): TimedLeg {
  return legs.find(({ leg }) => leg.tripId !== null) ?? legs.find(({ leg }) => hasFixedTime(leg)) ?? legs[0];
}

function stopOf({ leg }: TimedLeg): string {
  return leg.fromName || (leg.stops.at(0)?.name ?? '');
}

function whenRuns(option: Assessment, nowMs: number): Run[] {
  const { leg, departMs } = boardingOf(option);
  const time = { text: formatClock(departMs) };
  if (leg.cancelled) return [{ text: t('journey.live.cancelled'), tone: 'danger' }, time];
  if (option.lapse) return [{ text: t(`results.lapses.${option.lapse}`), tone: 'danger' }, time];
  const lateMin = notableDelayMin(leg);
  if (lateMin !== null)
    return [{ text: t('journey.live.late', { count: lateMin }), tone: 'warning' }, { text: `· ${time.text}` }];
  const count = minutesBetween(nowMs, departMs);
  if (leg.delayMin === null || count > COUNTDOWN_FROM_MIN) return [time];
  return [
    { text: count <= 0 ? t('results.boarding.due') : t('results.boarding.inMinutes', { count }), tone: 'success' },
  ];
}

/** The next departures from the same stop, or with none, those before. */
function otherRuns({ shown, departures }: Way): Run[] {
  const boarding = boardingOf(shown);
  const others = departures.filter(
    (each) => each !== shown && !each.lapse && stopOf(boardingOf(each)) === stopOf(boarding),
  );
  const later = others.filter(({ departMs }) => departMs > shown.departMs);
  const listed = later.length > 0 ? later.slice(0, MOST_OTHER_TIMES) : others.slice(-MOST_OTHER_TIMES);
  const everyMin = shown.outlook?.everyMin;
  if (listed.length === 0) {
    return everyMin ? [{ text: `· ${frequencyText(everyMin).toLowerCase()}` }] : [];
  }
  return [
    { text: `· ${t(later.length > 0 ? 'results.boarding.then' : 'results.boarding.earlier')}` },
    ...listed.map((option, index): Run => {
      const trouble = troubleWord(option);
      const words = [formatClockAfter(boarding.departMs, boardingOf(option).departMs), trouble?.toLowerCase()];
      return {
        text: words.join(' ').trim() + (index < listed.length - 1 ? ',' : ''),
        tone: trouble ? 'danger' : undefined,
      };
    }),
  ];
}

/** In a word or two, why a departure is no longer on offer. */
export function troubleWord({ disruption, lapse, missedDeadlineMs }: Assessment): string | null {
  if (disruption) return t(`compare.cells.${disruption}`);
  if (lapse) return t(`results.lapses.${lapse}`);
  return missedDeadlineMs === null ? null : t('results.tooLate');
}

/** "In 3 min from Raeburn Place · then 08:43, 08:55". */
export function boardingRuns(way: Way, nowMs: number): Run[] {
  const stop = stopOf(boardingOf(way.shown));
  const where = stop ? t('results.boarding.from', { stop }) : t('results.boarding.pickup');
  return [...whenRuns(way.shown, nowMs), { text: where }, ...otherRuns(way)];
}

/** Says why a card has moved on, when the departure before the one that it shows has just left. */
export function justGoneText({ shown, departures }: Way): string | null {
  const before = departures[departures.indexOf(shown) - 1];
  return before?.lapse === 'gone' && !shown.lapse && !before.disruption
    ? t('journey.lapses.gone', { time: formatClock(boardingOf(before).departMs) })
    : null;
}

export function alertsOf({ journey }: Assessment): string[] {
  return [...new Set(journey.legs.flatMap(({ alerts }) => alerts ?? []))];
}

/** A whole card as one sentence, for a screen reader. It starts with the times, as the card does. */
export function spokenWay(way: ComparedWay, nowMs: number, withAccess: boolean): string {
  const { shown, tradeOff } = way;
  const { journey } = shown;
  const legs = journey.legs.map((leg) =>
    t('results.spoken.leg', { mode: serviceName(leg), duration: spokenDuration(legMinutes(leg)) }),
  );
  const times = [
    t('results.spoken.leaves', { time: formatWhen(shown.departMs, nowMs) }),
    shown.arrives && t('results.spoken.takes', { duration: durationText(shown, spokenDuration) }),
  ];
  const runs = isDoorToDoor(journey) ? [{ text: troubleWord(shown) }] : boardingRuns(way, nowMs);
  const clauses = [
    timesText(shown),
    legs.join(t('results.spoken.then')),
    times.filter(Boolean).join(', '),
    [formatPrice(shown.price), changesText(journey), co2Text(shown)].join(', '),
    formatList(badgeLabels(way)),
    runs
      .map(({ text }) => text)
      .join(' ')
      .replaceAll(' · ', ', '),
    ...delayTexts(shown, boardingOf(shown)),
    justGoneText(way),
    ...provisos(shown),
    withAccess && t(`results.stepFree.${shown.stepFree}`),
    tradeOff && tradeOffText(tradeOff, spokenDuration),
    riskText(shown, spokenDuration),
    deadlineText(shown),
    ...alertsOf(shown),
  ];
  return `${clauses.flatMap((clause) => (clause ? clause.replace(/\.$/, '').replace('. ', ', ') : [])).join('; ')}.`;
}
