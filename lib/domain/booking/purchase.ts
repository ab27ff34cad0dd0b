import type { Contact, PickupNotes } from '../contact/contact';
import type { LatLon } from '../geo';
import type { JourneyOption, Leg } from '../journey/journey';
import { areAlike, travellerOf, type Member } from '../journey/members';
import { priceOf } from '../journey/price';
import type { JourneyQuery } from '../journey/query';
import { partyOf, type Traveller } from '../journey/travellers';
import { hasPickup } from '../mode';
import type { Pickup, Quote, QuoteRequest } from './booking';
import { backLegId, legsBothWays } from './both-ways';

/** A journey and any way back, as the server signed them. */
export interface Ways {
  journey: JourneyOption;
  back?: { journey: JourneyOption } | null;
}

/** What the traveller is asking to buy. */
export interface Purchase extends Ways {
  travellers: Member[];
  /** Bookable legs that the traveller will pay for some other way, of `legsBothWays`. */
  skippedLegIds: readonly string[];
}

/** A purchase with all that Checkout needs to show it, and to find its journey again. */
export interface CheckoutDraft extends Purchase {
  query: JourneyQuery;
  fromName: string;
  toName: string;
  /** The traveller's own names for those, such as Home. */
  fromLabel?: string;
  toLabel?: string;
  /** The query string of the screen that it was chosen on, for a Back that has nothing behind it. */
  link?: string;
  /** The traveller knows that they already have this journey. */
  bookAgain?: boolean;
  /** From the booking that is being tried again, or from an earlier visit to Checkout. */
  earlier: Passenger | null;
}

/** Who the purchase is for. */
export interface Passenger {
  contact: Contact;
  forSomeoneElse: boolean;
  /** By `pickupKey`. */
  notes?: Record<string, string>;
  /** Keep the number for next time: on the account, or as a saved passenger. */
  remember?: boolean;
}

/**
 * Where a price stands. `wasPence` is an earlier one that the traveller saw, when it differs. `nextFirm` means
 * that a firm has declined, and another was looked for.
 */
export type QuoteState =
  | { is: 'waiting' }
  | { is: 'quoted'; quote: Quote; wasPence: number | null }
  | { is: 'changed'; ways: Ways; nextFirm?: boolean }
  | { is: 'gone'; nextFirm?: boolean }
  | { is: 'booked'; bookingId: string }
  | { is: 'failed'; message: string; refused: boolean };

export function purchasedLegs(purchase: Purchase): Leg[] {
  return legsBothWays(purchase).filter((leg) => leg.bookable && !purchase.skippedLegIds.includes(leg.id));
}

export function purchasedPickups(purchase: Purchase): Leg[] {
  return purchasedLegs(purchase).filter((leg) => hasPickup(leg.mode));
}

/** A note is about a place, so it stays with the place when the journey's legs change. Fit to name a form's field. */
export function pickupKey({ lat, lon }: LatLon): string {
  return `at_${lat.toFixed(5)}_${lon.toFixed(5)}`.replaceAll('.', '_');
}

export function notesOf(pickups: readonly Pickup[]): Record<string, string> {
  return Object.fromEntries(pickups.map(({ place, note }) => [pickupKey(place), note]));
}

export function pickupNotesOf({ notes }: Passenger, pickups: Pick<Pickup, 'legId' | 'place'>[]): PickupNotes {
  return pickups.map(({ legId, place }) => ({ legId, note: notes?.[pickupKey(place)] ?? '' }));
}

export function quoteRequestOf(purchase: Purchase): QuoteRequest {
  const { journey, back, travellers } = purchase;
  const bought = new Set(purchasedLegs(purchase).map(({ id }) => id));
  const idsOf = ({ legs }: JourneyOption): string[] => legs.map(({ id }) => id);
  return {
    journey,
    legIds: idsOf(journey).filter((id) => bought.has(id)),
    ...(back && {
      back: { journey: back.journey, legIds: idsOf(back.journey).filter((id) => bought.has(backLegId(id))) },
    }),
    passengers: travellers.length,
    travellers: travellers.map(travellerOf),
  };
}

/** The journey's own prices are for the party that was searched for. */
export function isSearchedParty({ journey, travellers }: Purchase): boolean {
  return areAlike(travellers, journey.travellers);
}

export function queryOf({ query }: CheckoutDraft, travellers: readonly Traveller[]): JourneyQuery {
  return { ...query, party: partyOf(travellers), travellers: travellers.map(travellerOf) };
}

/** The price that Results promised for this very purchase, if it promised one. */
export function advertisedPence(purchase: Purchase): number | null {
  const legs = purchasedLegs(purchase);
  const price = priceOf(legs);
  const whole = legs.length === legsBothWays(purchase).filter((leg) => leg.bookable).length;
  return whole && isSearchedParty(purchase) && price.kind === 'exact' ? price.pence : null;
}
