import type { Booking } from '@/lib/domain/booking/booking';
import { endsFor, isBackLeg } from '@/lib/domain/booking/both-ways';
import { minutesBetween } from '@/lib/domain/comparison/timing';
import type { Leg } from '@/lib/domain/journey/journey';
import { priceOf } from '@/lib/domain/journey/price';
import { hasPickup, isTimetabled } from '@/lib/domain/mode';
import type { Trouble } from '@/lib/domain/rescue/trouble';
import { paidOnTheDay, type Terms, type WayOn } from '@/lib/domain/rescue/ways-on';
import { formatPence, formatPrice } from '@/lib/format/amounts';
import { serviceName } from '@/lib/format/journey';
import { formatClock, formatDuration } from '@/lib/format/time';
import { t } from '@/lib/i18n';

type Ticket = Terms['keeps'][number];

export function troubleTitle({ kind, leg }: Trouble): string {
  const key = kind === 'missed' && hasPickup(leg.mode) ? 'missedPickup' : kind;
  const title = t(`rescue.trouble.${key}`, { time: formatClock(leg.departAt), operator: leg.operatorName });
  return isBackLeg(leg.id) ? t('rescue.trouble.back', { title }) : title;
}

export function troubleCause({ kind, leg, after, readyMs }: Trouble, booking: Booking): string {
  if (kind !== 'missed' || !after) {
    const { fromLabel, fromName } = endsFor(leg.id, booking);
    return t('rescue.cause.ride', {
      service: serviceName(leg),
      stop: leg.fromName || fromLabel || fromName || t('booking.start'),
    });
  }
  const time = formatClock(after.leg.departAt);
  const lateMin = minutesBetween(Date.parse(after.leg.arriveAt), after.arriveMs);
  if (isTimetabled(after.leg.mode) && lateMin > 0) {
    return t('rescue.cause.late', { time, stop: after.leg.fromName, duration: formatDuration(lateMin) });
  }
  const isMoved = booking.parts.some(({ pickups }) =>
    pickups.some(({ legId, moved }) => moved && legId === after.leg.id),
  );
  return isMoved ? t('rescue.cause.moved', { time }) : t('rescue.cause.knockOn', { time: formatClock(readyMs) });
}

/** "You can still be in Selkirk at 11:52, 30 min late, and pay nothing more." */
export function outlookText(way: WayOn, { leg }: Trouble, booking: Booking): string {
  const { toLabel, toName } = endsFor(leg.id, booking);
  const arrival = t(way.lateMin > 0 ? 'rescue.outlook.late' : 'rescue.outlook.inTime', {
    place: toLabel || toName || t('rescue.outlook.there'),
    time: formatClock(way.arriveAt),
    duration: formatDuration(Math.max(0, way.lateMin)),
  });
  const isWhole = paidOnTheDay(way.legs).length === 0 && !way.givesUp.some(({ isUnasked }) => isUnasked);
  const dearer = booking.status === 'cancelled' ? 'afresh' : 'more';
  const money = !isWhole ? 'plain' : way.extraPence > 0 ? dearer : way.extraPence < 0 ? 'back' : 'same';
  return t(`rescue.outlook.${money}`, { arrival, amount: formatPence(Math.abs(way.extraPence)) });
}

export function priceText({ extraPence, choice }: Terms & Pick<WayOn, 'choice'>, isAfresh: boolean): string {
  if (isAfresh) return formatPence(extraPence);
  if (!choice.onward && extraPence === 0) return t('rescue.price.nothing');
  return t(extraPence < 0 ? 'rescue.price.back' : 'rescue.price.more', { amount: formatPence(Math.abs(extraPence)) });
}

/** As it reads inside a sentence: "train", "bus X95". */
export function serviceInWords(ride: Pick<Leg, 'mode' | 'vehicle' | 'line'>): string {
  return serviceName(ride).replace(/^\p{Lu}(?=\p{Ll})/u, (initial) => initial.toLowerCase());
}

function wordsFor(
  ticket: Ticket,
  pence: number | null = 0,
): Record<'time' | 'service' | 'operator' | 'amount', string> {
  const [time, service] = [formatClock(ticket.departAt), serviceInWords(ticket)];
  return { time, service, operator: ticket.operatorName ?? '', amount: formatPence(pence ?? 0) };
}

/** What becomes of each ticket, in sentences. An old one and a new one from the same operator read as one change. */
export function changeTexts({ keeps, givesUp, buys, toPayPence }: Terms, legs: readonly Leg[] = []): string[] {
  const unpaired = new Set(buys);
  const given = givesUp.map((old) => {
    const words = wordsFor(old, old.pence);
    if (old.pence === null) return t(old.isUnasked ? 'rescue.change.unanswered' : 'rescue.change.refuses', words);
    if (old.isUnasked) return t('rescue.change.unasked', words);
    const next = [...unpaired].find(({ operatorId, mode }) => operatorId === old.operatorId && mode === old.mode);
    if (!next) return t('rescue.change.refunds', words);
    unpaired.delete(next);
    const time = formatClock(next.departAt);
    return isTimetabled(old.mode)
      ? t(old.pence > 0 ? 'rescue.change.replaces' : 'rescue.change.covered', { ...words, time })
      : t('rescue.change.moves', { ...words, from: words.time, to: time });
  });
  return [
    ...keeps.map((ticket) => t('rescue.change.keeps', wordsFor(ticket))),
    ...given,
    ...[...unpaired].map((buy) =>
      t(buy.pence > 0 ? 'rescue.change.buys' : 'rescue.change.covered', wordsFor(buy, buy.pence)),
    ),
    ...paidOnTheDay(legs).map((leg) =>
      t('rescue.change.onTheDay', { ...wordsFor(leg), amount: formatPrice(priceOf([leg])) }),
    ),
    ...([...unpaired].some(({ mode }) => hasPickup(mode)) ? [t('rescue.change.newDriver')] : []),
    ...(toPayPence > 0 ? [t('rescue.change.toPay', { amount: formatPence(toPayPence) })] : []),
  ];
}
