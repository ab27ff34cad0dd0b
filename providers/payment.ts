import { postBooking } from '@/lib/api/bookings';
import { failureKind, refusalOf } from '@/lib/api/failure';
import { openCheckoutPage, RETURN_TO } from '@/lib/device/browser';
import { priceChangedSchema, type CreatedBooking } from '@/lib/domain/booking/booking';
import { quoteRequestOf, type Passenger } from '@/lib/domain/booking/order';
import { isStale } from '@/lib/domain/journey/recheck';

import { holdDraft, useCheckout, type CheckoutDraft } from './checkout';
import { savePassenger } from './passengers';
import { priceOrder, showFailure, showQuote, usePricing } from './pricing';
import { serverNow } from './service';
import { updateProfile } from './session';
import { refreshBooking } from './trips';

/** A request whose outcome is unknown. Sent again with the same key, it can't book twice. */
let unanswered: { body: string; key: string } | null = null;
/** Made, and its payment page not yet opened. */
let created: CreatedBooking | null = null;

function quotedPence(): number | null {
  const { pricing } = usePricing.getState();
  return pricing.is === 'quoted' ? pricing.quote.totalPence : null;
}

function bodyOf(draft: CheckoutDraft, totalPence: number, passenger: Passenger): Parameters<typeof postBooking>[0] {
  const { fromName, toName } = draft;
  const { contact, forSomeoneElse } = passenger;
  return { ...quoteRequestOf(draft), totalPence, fromName, toName, contact, forSomeoneElse, returnTo: RETURN_TO };
}

async function rememberNumber({
  contact: { name, phone, reachBy },
  forSomeoneElse,
  remember,
}: Passenger): Promise<void> {
  if (remember && phone) await (forSomeoneElse ? savePassenger({ name, phone }) : updateProfile({ phone, reachBy }));
}

/** Books at the price on show. Resolves to the booking's id, or to null when `usePricing` has something to say first. */
export async function pay(passenger: Passenger): Promise<string | null> {
  const agreedPence = quotedPence();
  let draft = useCheckout.getState().draft;
  if (!draft || agreedPence === null) return null;

  if (unanswered?.body !== JSON.stringify(bodyOf(draft, agreedPence, passenger))) {
    if (isStale(draft.journey, serverNow())) await priceOrder({ seenPence: agreedPence });
    draft = useCheckout.getState().draft;
    if (!draft || quotedPence() !== agreedPence) return null;
    await rememberNumber(passenger);
    // A key need only be unique to its user, and `crypto.randomUUID` is missing from pages served over plain HTTP.
    const key = `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
    unanswered = { body: JSON.stringify(bodyOf(draft, agreedPence, passenger)), key };
  }

  try {
    created = await postBooking(bodyOf(draft, agreedPence, passenger), unanswered.key);
    unanswered = null;
    return created.id;
  } catch (error) {
    if (failureKind(error) !== 'refusal') throw error;
    unanswered = null;
    const refusal = refusalOf(error);
    if (refusal?.field?.startsWith('contact.')) throw error;
    const changed = priceChangedSchema.safeParse(refusal).data;
    if (changed) showQuote(changed.quote, agreedPence);
    else showFailure(error);
    return null;
  }
}

/** However the browser closes, the booking is read again. */
export async function openPayment(bookingId: string, checkoutUrl: string): Promise<void> {
  await openCheckoutPage(checkoutUrl, bookingId);
  await refreshBooking(bookingId).catch(() => undefined);
}

/**
 * The payment page of a booking that has just been made, given once. The booking's own screen opens it, so that
 * this is the screen that the traveller comes back to, by whatever way.
 */
export function takePaymentPage(bookingId: string): string | null {
  if (created?.id !== bookingId) return null;
  const { status, checkoutUrl } = created;
  created = null;
  holdDraft(null);
  return status === 'pending' ? checkoutUrl : null;
}
