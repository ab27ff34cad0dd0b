import { newIdempotencyKey, postBooking } from '@/lib/api/bookings';
import { failureKind, refusalOf } from '@/lib/api/failure';
import { openCheckoutPage, RETURN_TO } from '@/lib/device/browser';
import { alreadyBookedSchema, priceChangedSchema } from '@/lib/domain/booking/booking';
import {
  pickupNotesOf,
  purchasedPickups,
  quoteRequestOf,
  type CheckoutDraft,
  type Passenger,
} from '@/lib/domain/booking/purchase';
import { isStale } from '@/lib/domain/journey/recheck';

import { savePassenger } from '../travellers/passengers';
import { checkoutDraft } from '../personal/checkout-draft';
import { personal } from '../personal/store';
import { serverNow } from '../server/service';
import { updateProfile } from '../session/session';
import { refreshBooking } from '../trips/booking';
import { holdDraft, firmQuote, quoted, requote, showQuote, unquoted } from './quote';

/** A request whose outcome is unknown. Sent again with the same key, it can't book twice. */
const unanswered = personal<{ body: string; key: string } | null>(null);
/** Made, and its payment page not yet opened. */
const created = personal<{ id: string; pageUrl: string | null } | null>(null);

function bodyOf(draft: CheckoutDraft, totalPence: number, passenger: Passenger): Parameters<typeof postBooking>[0] {
  const { fromName, toName, fromLabel, toLabel, bookAgain } = draft;
  const { contact, forSomeoneElse } = passenger;
  const pickupNotes = pickupNotesOf(
    passenger,
    purchasedPickups(draft).map(({ id, from }) => ({ legId: id, place: from })),
  );
  const ends = { fromName, toName, fromLabel, toLabel };
  return {
    ...quoteRequestOf(draft),
    totalPence,
    ...ends,
    contact,
    pickupNotes,
    forSomeoneElse,
    bookAgain,
    returnTo: RETURN_TO,
  };
}

async function rememberNumber({ contact, forSomeoneElse, remember }: Passenger): Promise<void> {
  const { phone, reachBy } = contact;
  if (remember && phone)
    await (forSomeoneElse ? savePassenger({ ...contact, phone }) : updateProfile({ phone, reachBy }));
}

/** For a booking that has just been made, whose screen is about to open. */
export function payOnArrival(id: string, pageUrl: string | null): void {
  created.set({ id, pageUrl });
}

/** Books at the price on show. Resolves to the booking's id, or to null when `useQuote` has something to say first. */
export async function pay(passenger: Passenger): Promise<string | null> {
  const agreed = firmQuote();
  let draft = checkoutDraft.get();
  if (!draft || !agreed) return null;
  const agreedPence = agreed.totalPence;

  let request = unanswered.get();
  if (request?.body !== JSON.stringify(bodyOf(draft, agreedPence, passenger))) {
    if (isStale(draft.journey, serverNow())) await requote({ seenPence: agreedPence });
    draft = checkoutDraft.get();
    if (!draft || firmQuote()?.totalPence !== agreedPence) return null;
    await rememberNumber(passenger);
    request = { body: JSON.stringify(bodyOf(draft, agreedPence, passenger)), key: newIdempotencyKey() };
    unanswered.set(request);
  }

  try {
    const booking = await postBooking(bodyOf(draft, agreedPence, passenger), request.key);
    payOnArrival(booking.id, booking.status === 'pending' && agreed.payments > 0 ? booking.checkoutUrl : null);
    unanswered.set(null);
    return booking.id;
  } catch (error) {
    if (failureKind(error) !== 'refusal') throw error;
    unanswered.set(null);
    const refusal = refusalOf(error);
    if (refusal?.field?.startsWith('contact.')) throw error;
    const changed = priceChangedSchema.safeParse(refusal).data;
    const booked = alreadyBookedSchema.safeParse(refusal).data;
    if (booked) showQuote({ is: 'booked', bookingId: booked.bookingId });
    else showQuote(changed ? quoted(changed.quote, agreedPence) : unquoted(error));
    return null;
  }
}

/** However the browser closes, the booking is read again. */
export async function openPayment(bookingId: string, checkoutUrl: string): Promise<void> {
  await openCheckoutPage(checkoutUrl, bookingId);
  await refreshBooking(bookingId);
}

/**
 * The payment page of a booking that has just been made, given once. The booking's own screen opens it, so that
 * this is the screen that the traveller comes back to, by whatever way.
 */
export function takePaymentPage(bookingId: string): string | null {
  const booking = created.get();
  if (booking?.id !== bookingId) return null;
  created.set(null);
  holdDraft(null);
  return booking.pageUrl;
}
