import type { Booking, BookingPart } from '@/lib/domain/booking/booking';
import { formatPence } from '@/lib/format/amounts';
import { formatList } from '@/lib/format/words';
import { t } from '@/lib/i18n';

function sum(parts: BookingPart[], pence: (part: BookingPart) => number): number {
  return parts.reduce((total, part) => total + pence(part), 0);
}

/** One for each page that checkout has yet to pass: Forthway's, and then each operator's own. */
export function stillToPay({ parts }: Booking): string[] {
  const unpaid = parts.filter(({ toPayPence }) => toPayPence > 0);
  const pages = [
    unpaid.filter(({ paidTo }) => paidTo === 'forthway'),
    ...unpaid.filter(({ paidTo }) => paidTo === 'operator').map((part) => [part]),
  ];
  return pages
    .filter((page) => page.length > 0)
    .map((page) =>
      t('booking.result.toPay', {
        amount: formatPence(sum(page, ({ toPayPence }) => toPayPence)),
        operators: formatList(page.map(({ operatorName }) => operatorName)),
      }),
    );
}

export function toDriverPence({ parts }: Booking): number {
  return sum(parts, ({ paidTo, status, pricePence }) =>
    paidTo === 'driver' && status === 'confirmed' ? pricePence : 0,
  );
}

/** Where the traveller's money stands, in sentences. */
export function moneyNews(booking: Booking): string[] {
  const { status, heldPence, releasedPence, paidPence, refundedPence, refundDuePence } = booking;
  const isOff = status !== 'pending' && status !== 'confirmed';
  const sums = {
    [isOff ? 'releasing' : 'held']: heldPence,
    released: releasedPence,
    refunded: refundedPence,
    refundDue: refundDuePence,
    toDriver: toDriverPence(booking),
  };
  const news = (['held', 'releasing', 'released', 'refunded', 'refundDue', 'toDriver'] as const).flatMap((key) =>
    sums[key] > 0 ? t(`booking.result.${key}`, { amount: formatPence(sums[key]) }) : [],
  );
  return isOff && news.length === 0 && paidPence === 0 ? [t('booking.result.notCharged')] : news;
}

/** For a list: the price of what still stands, or else what came back, with any refund beneath. */
export function moneyInBrief(booking: Booking): { headline: string; detail: string | null } {
  const { status, parts, paidPence, refundedPence, refundDuePence } = booking;
  const amount = formatPence(refundedPence + refundDuePence);
  const refund =
    refundedPence + refundDuePence > 0
      ? t(refundDuePence > 0 ? 'booking.trips.refundDue' : 'booking.trips.refunded', { amount })
      : null;
  if (status === 'pending' || status === 'confirmed') {
    return {
      headline: formatPence(sum(parts, (part) => (part.status === 'cancelled' ? 0 : part.pricePence))),
      detail: refund,
    };
  }
  const keptPence = paidPence - refundedPence - refundDuePence;
  const detail = keptPence > 0 ? t('booking.trips.notRefunded', { amount: formatPence(keptPence) }) : null;
  return { headline: refund ?? t(paidPence > 0 ? 'booking.trips.noRefund' : 'booking.trips.nothingPaid'), detail };
}
