import type { Assessment } from '../domain/comparison/assessment';
import type { Badge } from '../domain/comparison/badges';
import { bestOn } from '../domain/comparison/order';
import { summarise, type Claim } from '../domain/comparison/summary';
import { hasTimetable } from '../domain/comparison/table';
import { notableDelayMin, worstChange } from '../domain/comparison/timing';
import type { TradeOff } from '../domain/comparison/trade-off';
import type { ComparedWay } from '../domain/comparison/ways';
import type { JourneyOption } from '../domain/journey/journey';
import type { JourneyQuery } from '../domain/journey/query';
import { t } from '../i18n';
import { formatDistance, formatPence, formatPrice } from './amounts';
import {
  changesText,
  changeText,
  co2Text,
  durationText,
  legMinutes,
  mainLegs,
  serviceName,
  troubleText,
  wayName,
} from './journey';
import { formatClock, formatClockAfter, formatDuration, formatWhen, spokenDuration } from './time';
import { formatList, modeName } from './words';

export function optionLetter(index: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + index);
}

function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** One label for each outright badge, and one for all those won only without a car or bike. */
export function badgeLabels(badges: readonly Badge[]): string[] {
  const named = (without: Badge['without']): string[] =>
    badges.filter((badge) => badge.without === without).map(({ measure }) => t(`results.measures.${measure}`));
  const qualified = (['own_car', 'own_bike', 'either'] as const)
    .filter((without) => named(without).length > 0)
    .map((without) => t(`results.without.${without}`, { best: capitalise(formatList(named(without)).toLowerCase()) }));
  return [...named(null), ...qualified];
}

/** What the traveller must bring, or else what is missing from the price. */
export function provisoText({ journey, price }: Assessment): string | null {
  if (journey.needs) return t(`results.needs.${journey.needs}`);
  if (price.kind !== 'partial') return null;
  const modes = journey.legs.filter((leg) => leg.pricePence === null).map((leg) => modeName(leg.mode, leg.vehicle));
  return t('results.unpriced', { modes: capitalise(formatList([...new Set(modes)]).toLowerCase()) });
}

/** A way as the object of "than": "the train", "bus X62", "train + bus 67". */
function yardstickName(journey: JourneyOption): string {
  const [{ mode, vehicle }, ...rest] = mainLegs(journey);
  const hasOwnWord = mode === 'car' || mode === 'cycle' || mode === 'walk' || mode === 'taxi' || mode === 'rail';
  if (hasOwnWord && vehicle === null && rest.length === 0) return t(`results.tradeOff.ways.${mode}`);
  // Words lose their capitals, and line numbers such as "X62" keep theirs.
  return wayName(journey).replace(/\b[A-Z](?=[a-z])/g, (initial) => initial.toLowerCase());
}

function rivalName({ against, hasLookalike }: TradeOff): string {
  const way = yardstickName(against.journey);
  return hasLookalike ? t('results.optionName', { way, time: formatClock(against.departMs) }) : way;
}

/** "£10.40 less, 1 h 3 longer". */
function differences({ price, minutes }: TradeOff, duration: (minutes: number) => string): string {
  const amount = price && t(`results.precision.${price.precision}`, { amount: formatPence(Math.abs(price.pence)) });
  const parts = [
    amount && price.pence !== 0 && t(`results.tradeOff.${price.pence < 0 ? 'less' : 'more'}`, { amount }),
    price?.pence === 0 && price.precision === 'exact' && t('results.tradeOff.samePrice'),
    minutes === 0
      ? t('results.tradeOff.sameTime')
      : t(`results.tradeOff.${minutes < 0 ? 'quicker' : 'longer'}`, { duration: duration(Math.abs(minutes)) }),
  ];
  return capitalise(parts.filter(Boolean).join(', '));
}

/** "£10.40 less, 1 h 3 longer than the train". */
export function tradeOffText(tradeOff: TradeOff, duration = formatDuration): string {
  const words = { differences: differences(tradeOff, duration), way: rivalName(tradeOff) };
  return t(tradeOff.minutes === 0 ? 'results.tradeOff.as' : 'results.tradeOff.than', words);
}

/** For a card, under a line that names the yardstick. */
export function briefTradeOffText(tradeOff: TradeOff): string {
  return tradeOff.againstYardstick ? differences(tradeOff, formatDuration) : tradeOffText(tradeOff);
}

export function yardstickText(ways: readonly ComparedWay[]): string | null {
  const tradeOff = ways.find((way) => way.tradeOff?.againstYardstick)?.tradeOff;
  return tradeOff ? t('results.tradeOff.yardstick', { way: rivalName(tradeOff) }) : null;
}

/** The one thing on a card that could go wrong, or has. */
export function riskText({ journey, changes }: Assessment, duration = formatDuration): string | null {
  const cancelled = journey.legs.find((leg) => leg.cancelled);
  if (cancelled) return troubleText(cancelled);
  const change = worstChange(changes);
  return change && changeText(change, { duration });
}

/** Null until it is known, and where no bus or train comes into it. */
export function lastBackText(options: readonly Assessment[]): string | null {
  // The first to arrive has the most of the day left, so its way back is the last of them all.
  const first = bestOn('arrivesFirst', options);
  if (!first?.outlook || !options.some(hasTimetable)) return null;
  const { lastBackAt } = first.outlook;
  return lastBackAt
    ? t('results.lastBack', { time: formatClockAfter(first.arriveMs, lastBackAt) })
    : t('results.noneBack');
}

/** A whole card as one sentence, for a screen reader. */
export function spokenWay({ shown, badges, tradeOff }: ComparedWay, nowMs: number): string {
  const { journey } = shown;
  const legs = journey.legs.map((leg) => {
    const late = notableDelayMin(leg);
    const text = t('results.spoken.leg', { mode: serviceName(leg), duration: spokenDuration(legMinutes(leg)) });
    return late === null ? text : `${text}, ${t('journey.live.late', { count: late })}`;
  });
  const clauses = [
    formatList(badgeLabels(badges)),
    legs.join(t('results.spoken.then')),
    t('results.spoken.times', {
      leaves: formatWhen(shown.departMs, nowMs),
      arrives: formatWhen(shown.arriveMs, nowMs),
      duration: durationText(shown, spokenDuration),
    }),
    [formatPrice(shown.price), changesText(journey), co2Text(journey)].join(', '),
    provisoText(shown),
    tradeOff && tradeOffText(tradeOff, spokenDuration),
    riskText(shown, spokenDuration)?.replace(/\.$/, '').replace('. ', ', '),
  ];
  return `${clauses.filter(Boolean).join('; ')}.`;
}

function claimText({ about, by, precision }: Claim, { journey }: Assessment, ofThree: boolean): string {
  if (about === 'changes') return t(journey.changes === 0 ? 'compare.claims.noChange' : 'compare.claims.changes');
  if (about === 'co2' && journey.co2Grams === 0) return t('compare.claims.noCo2');
  const amounts = {
    price: formatPence,
    arrival: formatDuration,
    departure: formatDuration,
    duration: formatDuration,
    co2: (value: number) => t('compare.percent', { value }),
    walking: formatDistance,
  };
  return t(`compare.${ofThree ? 'claimsOfThree' : 'claims'}.${about}`, {
    amount: t(`results.precision.${precision}`, { amount: amounts[about](by) }),
  });
}

/** The comparison in one or two sentences. */
export function summarySentences(options: readonly Assessment[], timeType: JourneyQuery['timeType']): string[] {
  const letters = options.flatMap(({ disruption }, index) => (disruption ? optionLetter(index) : []));
  const verdicts = summarise(options, timeType).map(({ index, claims }) =>
    t('compare.verdict', {
      letter: optionLetter(index),
      claims: formatList(claims.map((claim) => claimText(claim, options[index], options.length - letters.length > 2))),
    }),
  );
  if (letters.length > 0) {
    return [t('compare.disrupted', { letters: formatList(letters), count: letters.length }), ...verdicts.slice(0, 1)];
  }
  return verdicts.length > 0 ? verdicts : [t('compare.even')];
}
