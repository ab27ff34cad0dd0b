import type { Assessment } from '../domain/comparison/assessment';
import { minutesBetween } from '../domain/comparison/timing';
import type { Leg } from '../domain/journey/journey';
import { ME, type Member } from '../domain/journey/members';
import { priceOf } from '../domain/journey/price';
import { isTimetabled } from '../domain/mode';
import { billOf, type Share, type TicketLine } from '../domain/outing/bill';
import type { Day } from '../domain/outing/day';
import { DIRECTIONS } from '../domain/outing/outing';
import { searchBack, type ReturnSearch } from '../domain/outing/outing-link';
import { t } from '../i18n';
import { formatPence, formatPrice } from './amounts';
import { provisos } from './card';
import { durationText, joinFacts, timesText, wayName } from './journey';
import { optionLine, sharedOption } from './share-text';
import { CELLS, lastBackText, tableRows, type TableRow } from './table-cells';
import { daysLater, formatClock, formatClockAfter, formatDate, formatDuration } from './time';
import { travellerName } from './travellers';
import { formatList, modeName } from './words';
import { ticketTerms } from './working';

/** "Train", or "Train, back by Bus X95". A way back that retraces the way out needs no name of its own. */
export function outingName({ out, back }: Day): string {
  const [there, home] = [out, back].map(({ journey: { legs } }) =>
    legs.flatMap(({ mode, vehicle }) => (mode === 'walk' ? [] : (vehicle ?? mode))),
  );
  const names = { out: wayName(out.journey), back: wayName(back.journey) };
  return [...new Set(there)].join() === [...new Set(home.reverse())].join() ? names.out : t('outing.backBy', names);
}

/** With the date, where that is not the day on which the outing starts. */
export function wayTimes(way: Assessment, startMs: number): string {
  return [daysLater(startMs, way.departMs) !== 0 && formatDate(way.departMs), timesText(way)].filter(Boolean).join(' ');
}

function ticketName({ name, kind, ticket }: TicketLine): string {
  if (ticket.use === 'shown') return t(kind === 'bus_pass' ? 'journey.showPass' : 'journey.showTicket');
  return name ?? t('outing.fare');
}

function counted(lines: readonly TicketLine[]): string[] {
  return [...new Set(lines.map(ticketName))].map((name) => {
    const count = lines.filter((line) => line.ticket.use === 'bought' && ticketName(line) === name).length;
    return count > 1 ? t('outing.several', { count, name }) : name;
  });
}

/** "Anytime Day Return. Come back the same day. Carry the railcard." */
export function ticketsText({ lines }: Share): string {
  const bought = lines.map(({ ticket }) => ticket).filter(({ use }) => use === 'bought');
  const advance = bought.some(({ hasAdvance }) => hasAdvance) ? [t('journey.working.ticket.advance')] : [];
  return [`${counted(lines).join(', ')}.`, ...new Set(bought.flatMap(ticketTerms)), ...advance].join(' ');
}

/** What makes up the price of some legs of one mode, which the party pays as one. */
export function costText(legs: readonly Leg[]): string {
  const [{ mode, hire, departAt }] = legs;
  const lines = legs.flatMap(({ priceLines }) => priceLines);
  const parkingPence = lines.reduce((sum, { kind, pence }) => sum + (kind === 'parking' ? pence : 0), 0);
  const isUnpriced = legs.some(({ pricePence }) => pricePence === null);
  const isCar = mode === 'car' || mode === 'car_club';
  if (!isCar)
    return isUnpriced ? t('outing.unpriced') : formatList([...new Set(legs.flatMap((leg) => leg.operatorName ?? []))]);
  return joinFacts(
    mode === 'car' && t('outing.runningCost', { amount: formatPence(priceOf(legs).pence - parkingPence) }),
    hire && t('outing.hiredUntil', { time: formatClockAfter(departAt, hire.until) }),
    parkingPence > 0 && t('outing.parking', { amount: formatPence(parkingPence) }),
    isUnpriced && t('outing.parkingExtra'),
  );
}

/** The tickets that last beyond one ride, such as a return or a day ticket. */
function savingTickets({ whole }: Day): string[] {
  const lines = billOf(whole.journey).shares.flatMap((share) => share.lines);
  return [...new Set(lines.filter(({ ticket }) => ticket.use === 'bought' && ticket.savingPence).map(ticketName))];
}

/** In lower case. The first follows an outing's name in a list. */
export function outingNotes(day: Day): string[] {
  return [...savingTickets(day).map((name) => name.toLowerCase()), ...provisos(day.whole)];
}

function ridesFree({ whole }: Day, members: readonly Member[]): string | null {
  const { shares, others } = billOf(whole.journey);
  const free = shares.flatMap(({ price }, index) => (price.pence === 0 ? index : []));
  if (free.length === 0 || others.length > 0) return null;
  const names = formatList(free.map((index) => travellerName(members, index)));
  // "You" takes the plural.
  return t('outing.ridesFree', { names, count: members[free[0]].id === ME ? 2 : free.length });
}

/** "Out 10:54, back 18:18 · 1 h 17 each way · Dad rides free". */
export function outingFacts(day: Day, members: readonly Member[]): string {
  const [out, back] = [durationText(day.out), durationText(day.back)];
  return joinFacts(
    t('outing.times', {
      out: formatClock(day.out.departMs),
      back: formatClockAfter(day.out.departMs, day.back.departMs),
    }),
    out === back ? t('outing.eachWay', { duration: out }) : t('outing.outAndBack', { out, back }),
    ridesFree(day, members),
    ...outingNotes(day).slice(1),
  );
}

/** When the last way back leaves, and by what if the ticket in hand may be no good for it. */
export function lastBackNote({ out, back }: Day): string | null {
  // The outlook's last way back is on the day of the way out.
  const time = daysLater(out.departMs, back.departMs) === 0 && out.outlook && lastBackText(out.outlook, out.departMs);
  if (!time) return null;
  const modes = [...new Set(out.outlook?.lastBackBy)];
  const isOther =
    modes.every(isTimetabled) && modes.some((mode) => !back.journey.legs.some((leg) => leg.mode === mode));
  const by =
    isOther && t('compare.cells.backBy', { modes: formatList(modes.map((mode) => modeName(mode).toLowerCase())) });
  return [t('outing.lastBack', { time }), by].filter(Boolean).join(' ');
}

/** With what it will cost now, where that is known. */
export function bookLabel({ out, back, whole }: Day): string {
  const [isOut, isBack] = [out, back].map(({ journey }) => journey.legs.some(({ bookable, hire }) => bookable || hire));
  const price = priceOf(whole.journey.legs.filter(({ bookable }) => bookable));
  const label = t(`outing.book.${isOut && isBack ? 'both' : isOut ? 'out' : 'back'}`);
  return joinFacts(label, price.kind !== 'unknown' && formatPrice(price));
}

const WHOLE_ROWS = ['takes', 'price', 'payNow', 'payOnTheDay', 'changes', 'walking', 'stepFree', 'co2'] as const;

export function outingRows(days: readonly Day[], members: readonly Member[]): TableRow[] {
  const startMs = Math.min(...days.map(({ out }) => out.departMs));
  const row = (label: string, textOf: (day: Day) => string | null): TableRow => ({
    label,
    cells: days.map((day) => ({ text: textOf(day), best: false })),
  });
  const fareOf = (day: Day, index: number): string => {
    const share = billOf(day.whole.journey).shares.at(index);
    if (!share) return t('compare.cells.none');
    return [...(share.price.pence > 0 ? [formatPrice(share.price)] : []), ...counted(share.lines)].join(', ');
  };
  const wholes = days.map(({ whole }) => whole);
  const [takes, price, ...rest] = tableRows(wholes, null, WHOLE_ROWS);
  return [
    ...DIRECTIONS.map((way) => row(t(`outing.ways.${way}`), (day) => wayTimes(day[way], startMs))),
    row(t('outing.stay'), ({ out, back }) => formatDuration(Math.max(0, minutesBetween(out.arriveMs, back.departMs)))),
    { ...takes, label: t('outing.travelling') },
    price,
    ...members.map((_, index) =>
      row(t('outing.faresOf', { name: travellerName(members, index) }), (day) => fareOf(day, index)),
    ),
    ...rest,
    row(t('compare.rows.lastBack'), ({ out }) => CELLS.lastBack(out, startMs)),
  ];
}

/** For a message to someone else. Each way's own price is only its share, so the last line has the whole. */
export function sharedLines(day: Day, search: ReturnSearch, nowMs: number): string[] {
  const searches = { out: search, back: searchBack(search) };
  const parts = DIRECTIONS.map((way) => sharedOption(day[way], searches[way], nowMs));
  const lines = DIRECTIONS.map((way, index) => {
    const text = optionLine(parts[index], searches[way], { isPriced: false });
    const date = daysLater(day.out.departMs, day[way].departMs) !== 0 && formatDate(day[way].departMs);
    return t('outing.labelled', { way: joinFacts(t(`outing.ways.${way}`), date), text });
  });
  const price = formatPrice(priceOf(parts.flatMap(({ journey }) => journey.legs)));
  return [...lines, t('outing.shareTotal', { price })];
}
