import type { Contact } from '../contact/contact';
import type { JourneyOption, Leg } from '../journey/journey';
import { partySize, type Party } from '../journey/party';
import { priceOf } from '../journey/price';
import type { Quote, QuoteRequest } from './booking';

/** What the traveller is asking to buy. */
export interface Order {
  journey: JourneyOption;
  party: Party;
  skippedLegIds: readonly string[];
}

/** Who the order is for. */
export interface Passenger {
  contact: Contact;
  forSomeoneElse: boolean;
  /** Keep the number for next time: on the account, or as a saved passenger. */
  remember?: boolean;
}

/** Where a price stands. `wasPence` is an earlier one that the traveller saw, when it differs. */
export type Pricing =
  | { is: 'pricing' }
  | { is: 'quoted'; quote: Quote; wasPence: number | null }
  | { is: 'changed'; journey: JourneyOption }
  | { is: 'gone' }
  | { is: 'failed'; message: string; refused: boolean };

export function orderedLegs({ journey, skippedLegIds }: Order): Leg[] {
  return journey.legs.filter((leg) => leg.bookable && !skippedLegIds.includes(leg.id));
}

export function quoteRequestOf(order: Order): QuoteRequest {
  const { journey, party } = order;
  return { journey, legIds: orderedLegs(order).map((leg) => leg.id), passengers: partySize(party), party };
}

/** The journey's own prices are for the party that was searched for. */
export function isSearchedParty({ journey, party }: Order): boolean {
  return (['adults', 'children', 'busPass'] as const).every((kind) => party[kind] === journey.party[kind]);
}

/** The price that Results promised for this very order, if it promised one. */
export function advertisedPence(order: Order): number | null {
  const legs = orderedLegs(order);
  const price = priceOf(legs);
  const whole = legs.length === order.journey.legs.filter((leg) => leg.bookable).length;
  return whole && isSearchedParty(order) && price.kind === 'exact' ? price.pence : null;
}
