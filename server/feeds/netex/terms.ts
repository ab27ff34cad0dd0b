import type { Age } from '@/lib/domain/journey/travellers';

import type { Product, TimeClause } from '../../model/fares';
import { dayOfDate } from '../../model/schedule';
import { DAY_SEC } from '../../model/service-day';
import { riderNamed, useNamed } from '../fares/names';
import { EVERY_DAY, inHours, starting } from '../fares/times';
import { childOf, type Document, type Element, findAll, lineageOf, textOf } from './document';

const [YOUNGEST_CHILD, OLDEST_CHILD, OLDEST_YOUTH] = [5, 15, 30];
const UNIT_SEC = { minute: 60, hour: 3600, day: DAY_SEC, week: 7 * DAY_SEC, month: 28 * DAY_SEC, year: 365 * DAY_SEC };
const ISO_DURATION =
  /^P(?:(?<year>\d+)Y)?(?:(?<month>\d+)M)?(?:(?<week>\d+)W)?(?:(?<day>\d+)D)?(?:T(?:(?<hour>\d+)H)?(?:(?<minute>\d+)M)?(?:\d+S)?)?$/;
const WEEKDAY_BITS: Record<string, number> = {
  ...{ monday: 1, tuesday: 2, wednesday: 4, thursday: 8, friday: 16, saturday: 32, sunday: 64 },
  ...{ weekdays: 31, weekend: 96, everyday: 127 },
};

/** Why a ticket is not offered, as the import report says it. */
export class Unusable extends Error {}

/** The elements that describe one thing that is sold. */
export interface Described {
  document: Document;
  name: string;
  product: Element;
  salesPackage: Element | undefined;
  profiles: Element[];
  interval: Element | undefined;
  tariff: Element | undefined;
  /** The product, its package, and the parts of the tariff that are theirs. */
  rules: Element[];
}

export type Use =
  { kind: 'single' } | { kind: 'return'; maxDays: number } | { kind: 'day' } | { kind: 'hours'; seconds: number };

function riderOf(profile: Element | undefined, productName: string): ReturnType<typeof riderNamed> {
  const named = riderNamed(productName);
  const [youngest, oldest] = [Number(textOf(profile, 'MinimumAge')), Number(textOf(profile, 'MaximumAge') || Infinity)];
  if (named === 'other' || youngest > OLDEST_YOUTH) return 'other';
  if (oldest <= OLDEST_YOUTH) return youngest <= YOUNGEST_CHILD && oldest >= OLDEST_CHILD ? 'child' : 'other';
  const type = textOf(profile, 'UserType');
  const stated =
    type === '' || type === 'anyone'
      ? riderNamed(textOf(profile, 'Name') || (profile?.key ?? ''))
      : (riderNamed(type) ?? 'other');
  // Some tools call every profile an adult's, and leave the product's name to say whose it is.
  return stated === null || stated === 'adult' ? (named ?? 'adult') : stated;
}

/** A young person's fare with no ages given is probably good for a child. */
export function ageOf({ profiles, name }: Described): { age: Age; isEstimate: boolean } {
  if (profiles.some((profile) => profile.name === 'GroupTicket')) throw new Unusable('tickets for groups');
  const riders = (profiles.length > 0 ? profiles : [undefined]).map((profile) => riderOf(profile, name));
  const rider = (['adult', 'child', 'young_person'] as const).find((each) => riders.includes(each));
  if (!rider) throw new Unusable('fares for other kinds of rider');
  return { age: rider === 'adult' ? rider : 'child', isEstimate: rider === 'young_person' };
}

function secondsIn(text: string): number | null {
  const words = /(\d+)[ -]?(minute|hour|day|week|month|year)/i.exec(text);
  const parts = ISO_DURATION.exec(text)?.groups ?? (words && { [words[2].toLowerCase()]: words[1] });
  if (!parts) return null;
  return Object.entries(UNIT_SEC).reduce((sum, [unit, sec]) => sum + Number(parts[unit] ?? 0) * sec, 0) || null;
}

function durationOf({ interval, rules }: Described): { seconds: number; isByClock: boolean } | null {
  const texts = [
    ...['Duration', 'Name', 'Description'].map((name) => textOf(interval, name)),
    ...findAll(rules, /^StandardDuration$/).map(({ text }) => text),
  ];
  const text = texts.find((each) => secondsIn(each) !== null);
  return text === undefined ? null : { seconds: secondsIn(text) ?? 0, isByClock: /hour|minute|^PT/i.test(text) };
}

/** Ticket machines export a single as a pass with no duration, so a name counts for more than a type. */
export function useOf(described: Described): Use {
  const { product, rules, name } = described;
  const named = useNamed(name);
  if (named === 'other' || product.name !== 'PreassignedFareProduct') {
    throw new Unusable('carnets, add-ons and tickets for groups');
  }
  const duration = durationOf(described);
  const types = [
    textOf(product, 'ProductType'),
    ...findAll([product], /^TypeOfFareProductRef$/).map(({ key }) => key),
    ...findAll(rules, /^TripType$/).map(({ text }) => text),
  ].join();
  const isPass = /pass/i.test(types) || named === 'day' || named === 'season';
  const trip =
    named === 'single' || named === 'return'
      ? named
      : isPass
        ? null
        : /return/i.test(types)
          ? 'return'
          : /single/i.test(types)
            ? 'single'
            : null;
  if (trip === 'single') return { kind: trip };
  if (trip === 'return')
    return { kind: trip, maxDays: Math.max(0, Math.floor((duration?.seconds ?? 0) / DAY_SEC) - 1) };
  if (named === 'season' || (duration && duration.seconds > DAY_SEC))
    throw new Unusable('tickets for longer than a day');
  if (duration?.isByClock) return { kind: 'hours', seconds: duration.seconds };
  if (duration || named === 'day' || /dayPass/.test(types)) return { kind: 'day' };
  throw new Unusable('products that do not say whether they are a single, a return or a pass');
}

export function soldOf({ salesPackage }: Described): Product['sold'] {
  const channels = findAll([salesPackage], /^DistributionChannel(Type|Ref)$/).map(({ text, key }) => text + key);
  const words = channels.length > 0 ? channels.join() : `${textOf(salesPackage, 'Name')} ${salesPackage?.key ?? ''}`;
  if (/on.?(board|bus)/i.test(words)) return 'on_board';
  return /online|mobile|website|\bapp\b|m-?ticket|smart.?card|post|agency|shop/i.test(words) ? 'ahead' : null;
}

function secondsOfDay(document: Document, time: Element | undefined, otherwise: number): number {
  if (!time?.text) return otherwise;
  const [, hours, minutes] = /^(\d\d?):(\d\d)/.exec(time.text) ?? [];
  if (hours === undefined) throw document.error(time, `the ${time.name} "${time.text.slice(0, 40)}" is not a time`);
  return Number(hours) * 3600 + Number(minutes) * 60;
}

function clausesOf(document: Document, condition: Element): TimeClause[] {
  const dayTypes = document.resolveAll([condition], 'FareDayType|DayType');
  const ownBands = document.resolveAll([childOf(condition, 'timebands')], 'Timeband');
  return (dayTypes.length > 0 ? dayTypes : [undefined]).flatMap((dayType) => {
    const days = findAll([dayType], /^DaysOfWeek$/).flatMap(({ text }) => text.toLowerCase().split(/\s+/));
    const holidays = findAll([dayType], /^HolidayTypes$/).map(({ text }) => text);
    if (holidays.some((type) => /school/i.test(type))) throw new Unusable('tickets for school days or holidays');
    // Public holidays are not known here, so a ticket is offered only on the weekdays that it names.
    if (days.length === 0 && holidays.length > 0) return [];
    const weekdays =
      days.length === 0 ? EVERY_DAY.weekdays : days.reduce((bits, day) => bits | (WEEKDAY_BITS[day] ?? 0), 0);
    const clause = starting([{ ...EVERY_DAY, weekdays }]);
    const bands = [...document.resolveAll([dayType], 'Timeband'), ...ownBands];
    if (bands.length === 0) return [clause];
    return bands.flatMap((band) => {
      const endSec = secondsOfDay(document, childOf(band, 'EndTime'), DAY_SEC);
      // An end of 23:59 means the whole of that minute.
      return inHours(
        clause,
        secondsOfDay(document, childOf(band, 'StartTime'), 0),
        endSec >= DAY_SEC - 60 ? Infinity : endSec,
      );
    });
  });
}

/** When a ride must start, or null for any time, and when it must not. */
export function hoursOf({ document, rules }: Described): { when: TimeClause[] | null; whenNot: TimeClause[] } {
  const factors = document.resolveAll(rules, 'FareDemandFactor');
  const conditions = document.resolveAll([...rules, ...factors], 'AvailabilityCondition');
  const isLimited = (factor: Element): boolean => /peak|night|special/i.test(textOf(factor, 'FareDemandType'));
  if (conditions.length === 0 && factors.some(isLimited)) throw new Unusable('tickets for hours that are not stated');
  const [open, closed] = [true, false].map((isAvailable) =>
    conditions.filter((condition) => (textOf(condition, 'IsAvailable') !== 'false') === isAvailable),
  );
  const when = open.flatMap((condition) => clausesOf(document, condition));
  const allDay = when.filter(({ startSec, endSec }) => startSec === 0 && endSec === Infinity);
  const weekdays = allDay.reduce((bits, { days }) => bits | (typeof days === 'number' ? 0 : days[0].weekdays), 0);
  const isAlways = open.length === 0 || weekdays === EVERY_DAY.weekdays;
  return { when: isAlways ? null : when, whenNot: closed.flatMap((condition) => clausesOf(document, condition)) };
}

/** The tariff's own dates, as those of the frames round it are often a template's. */
export function datesOf({ document, tariff, product }: Described): { firstDay: number; lastDay: number } {
  const between = lineageOf(tariff ?? product)
    .map((each) => childOf(each, 'ValidBetween') ?? childOf(childOf(each, 'validityConditions'), 'ValidBetween'))
    .find(Boolean);
  const dayOf = (name: string, otherwise: number): number => {
    const date = childOf(between, name);
    if (!date?.text) return otherwise;
    const day = dayOfDate(date.text.slice(0, 10));
    if (Number.isNaN(day)) throw document.error(date, `the ${name} "${date.text.slice(0, 40)}" is not a date`);
    return day;
  };
  return { firstDay: dayOf('FromDate', -Infinity), lastDay: dayOf('ToDate', Infinity) };
}
