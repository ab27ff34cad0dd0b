import ical, { ICalEventStatus } from 'ical-generator';

import { endsFor } from '@/lib/domain/booking/both-ways';
import type { Leg } from '@/lib/domain/journey/journey';
import type { Trouble } from '@/lib/domain/rescue/trouble';
import type { SupportContact } from '@/lib/domain/service-info';

import type { Letter } from '../../mail/letter';
import type { Attachment } from '../../mail/mailer';
import { isClosed } from '../../operators/protocol';
import { STAND_IN_ID } from '../../operators/settings';
import { clockTime, dayAndTime, facts, local, MODE_WORDS, partyWords, pounds, vehicleWord } from '../../pages/words';
import { refundOwedPence, sumOf } from '../money/ledger';
import {
  currentParts,
  legsOf,
  openParts,
  type OwnedBooking,
  type Part,
  spansOf,
  wasConfirmed,
  wasDeclined,
} from '../record/record';

export const BOOKING_MAILS = [
  'confirmed',
  'changed',
  'cancelled',
  'not_booked',
  'refunded',
  'refund_failed',
  'rescue_failed',
] as const;
export type BookingMail = (typeof BOOKING_MAILS)[number];

export interface Audience {
  url: string;
  support: SupportContact;
  /** Anyone can register a stranger's address, so until it is confirmed no mail holds what they typed. */
  isConfirmed: boolean;
}

interface Ride {
  part: Part;
  leg: Leg;
  departMs: number;
  arriveMs: number;
  title: string;
}

const BANK_TIME = 'A bank can take up to 10 working days to show it.';

function ridesOf(booking: OwnedBooking, parts: Part[], { isConfirmed }: Audience): Ride[] {
  const ends = isConfirmed ? booking.travel : { fromName: '', toName: '' };
  const rides = parts.flatMap((part) => {
    const spans = spansOf(booking, [part]);
    return legsOf(booking, part).map((leg, index) => {
      const named = endsFor(leg.id, {
        fromName: ends.fromName || 'your start',
        toName: ends.toName || 'your destination',
      });
      const route = `from ${leg.fromName || named.fromName} to ${leg.toName || named.toName}`;
      return { part, leg, ...spans[index], title: `${MODE_WORDS[leg.mode]} ${route}${leg.hire ? ', and back' : ''}` };
    });
  });
  return rides.sort((a, b) => a.departMs - b.departMs);
}

function rideRow(booking: OwnedBooking, { part, leg, departMs, title }: Ride): [string, string] {
  const { pricePence = 0, included } = part.legs.find(({ legId }) => legId === leg.id) ?? {};
  const price = included ? 'included' : `${pounds(pricePence)}${part.paidTo === 'driver' ? ', to the driver' : ''}`;
  const isOff = booking.status === 'confirmed' && isClosed(part.status);
  const ownReference = booking.confirmedAt && part.reference !== booking.reference && part.reference;
  const operator = [part.operatorName, leg.operatorPhone].filter(Boolean).join(', ');
  const lines = [
    facts(isOff && 'CANCELLED', title),
    facts(operator, ownReference && `their reference ${ownReference}`),
    price,
  ];
  return [dayAndTime(departMs), lines.join('\n')];
}

function moneyRows(booking: OwnedBooking): [string, string][] {
  const { parts } = booking;
  const sums: [string, number][] = [
    ['Paid to Forthway', sumOf(parts, (part) => (part.paidTo === 'forthway' ? part.paidPence : 0))],
    ...parts.map((part): [string, number] => [
      `Paid to ${part.operatorName}`,
      part.paidTo === 'operator' ? part.paidPence : 0,
    ]),
    ['To pay the driver', sumOf(openParts(booking), (part) => (part.paidTo === 'driver' ? part.pricePence : 0))],
    ['Refunded', sumOf(parts, (part) => part.refundedPence)],
    ['Refund on its way', sumOf(parts, (part) => refundOwedPence(booking, part))],
  ];
  return sums.filter(([, pence]) => pence > 0).map(([label, pence]) => [label, pounds(pence)]);
}

function notices(booking: OwnedBooking): string[] {
  return currentParts(booking).flatMap(({ operatorName, notice, status, cancelRequest }) => {
    if (isClosed(status) && !cancelRequest) return `${operatorName} has cancelled your ride. ${notice ?? ''}`.trim();
    return notice && !isClosed(status) ? `${operatorName}: ${notice}` : [];
  });
}

function notBookedWords(booking: OwnedBooking): string[] {
  const isHeld = booking.payments.some(({ authorisedAt, status }) => authorisedAt && status !== 'captured');
  const isPaid = booking.parts.some(({ paidPence }) => paidPence > 0);
  return [
    booking.failureReason ?? '',
    isPaid ? 'All that you paid comes back to you.' : 'No money has been taken.',
    isHeld ? 'We let go the hold on your card, which your bank may show for a few days more.' : '',
    booking.parts.some(wasDeclined) ? 'Open the booking to look for another firm.' : '',
  ].filter(Boolean);
}

/** Null if it is no longer true. */
function openingOf(kind: BookingMail, booking: OwnedBooking): [title: string, ...paragraphs: string[]] | null {
  const refundedPence = sumOf(booking.parts, (part) => part.refundedPence);
  const owedPence = sumOf(booking.parts, (part) => refundOwedPence(booking, part));
  const isOn = booking.status === 'confirmed';
  switch (kind) {
    case 'confirmed':
      return isOn ? ['Booked', 'This is your receipt. Your tickets are in Trips.', ...notices(booking)] : null;
    case 'changed':
      return isOn ? ['Booking changed', ...notices(booking), 'This is how your booking now stands.'] : null;
    case 'cancelled':
      return ['Booking cancelled', ...notices(booking), 'Its tickets are no longer valid.'];
    case 'not_booked':
      return ['Not booked', ...notBookedWords(booking)];
    case 'refunded':
      return refundedPence > 0
        ? ['Refunded', `${pounds(refundedPence)} has gone back to you for this booking. ${BANK_TIME}`]
        : null;
    case 'rescue_failed': {
      const { rescueFailure } = booking.travel;
      const text = 'Your tickets are as they were, and you pay nothing for this try. Open the booking for another way.';
      return isOn && rescueFailure ? ['New way not booked', rescueFailure, text] : null;
    }
    case 'refund_failed': {
      const text = `${pounds(owedPence)} did not reach your card. We will keep trying. If that card has closed, tell us.`;
      return owedPence > 0 ? ['Refund delayed', text] : null;
    }
  }
}

function warningOf({ kind, leg }: Trouble): string {
  const missed = `You are now likely to miss the ${clockTime(leg.departAt)} ${vehicleWord(leg)}. `;
  return `${kind === 'missed' ? missed : ''}To see other ways to travel, open the booking.`;
}

export function bookingLetter(
  kind: BookingMail,
  booking: OwnedBooking,
  audience: Audience,
  trouble: Trouble | null,
): Letter | null {
  const [title, ...opening] = openingOf(kind, booking) ?? [];
  if (!title) return null;
  const rides = ridesOf(booking, currentParts(booking), audience);
  const helpers = [audience.support.email, audience.support.phone].filter(Boolean).join(' or ');
  const isStandIn = booking.parts.some(({ sellerId }) => sellerId === STAND_IN_ID);
  return {
    subject: `${title}: your journey on ${dayAndTime(rides.at(0)?.departMs ?? booking.travel.journey.departAt)} (${booking.reference})`,
    title,
    opening: [
      ...(isStandIn ? ['This is a trial. No money is taken, and it is not valid for travel.'] : []),
      ...(trouble ? [warningOf(trouble)] : []),
      ...opening,
    ],
    link: { label: 'Open the booking', url: audience.url },
    rows: [
      ...rides.map((ride) => rideRow(booking, ride)),
      ['Travellers', partyWords(booking.travel.party)],
      ...moneyRows(booking),
      ['Booked on', local(booking.createdAt, 'd MMMM yyyy HH:mm')],
      ['Reference', booking.reference],
    ],
    closing: helpers ? [`For help, give the reference to ${helpers}.`] : [],
  };
}

/** An event for each ride. Each keeps its id, so a later file moves or cancels it in the calendar. */
export function calendarOf(booking: OwnedBooking, audience: Audience, now: Date): Attachment {
  const calendar = ical({ prodId: { company: 'Forthway', product: 'Bookings' } });
  const parts = booking.parts.filter((part) => wasConfirmed(booking, part));
  for (const { part, leg, departMs, arriveMs, title } of ridesOf(booking, parts, audience)) {
    calendar.createEvent({
      id: `${part.id}-${leg.id}`,
      sequence: part.version,
      stamp: now,
      start: new Date(departMs),
      end: new Date(arriveMs),
      summary: title,
      description: facts(part.operatorName, leg.operatorPhone, `Reference ${booking.reference}`),
      url: audience.url,
      status: openParts(booking).includes(part) ? ICalEventStatus.CONFIRMED : ICalEventStatus.CANCELLED,
    });
  }
  return {
    filename: `forthway-${booking.reference}.ics`,
    contentType: 'text/calendar; charset=utf-8',
    content: calendar.toString(),
  };
}
