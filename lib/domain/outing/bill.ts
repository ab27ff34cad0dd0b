import type { JourneyOption, Leg, PriceLine } from '../journey/journey';
import type { LineTicket } from '../journey/line-ticket';
import { priceOf, type Price } from '../journey/price';

export type TicketLine = PriceLine & { ticket: LineTicket };

/** What one traveller buys or shows. */
export interface Share {
  lines: TicketLine[];
  price: Price;
}

export interface Bill {
  /** One for each traveller, or none where no leg has tickets. */
  shares: Share[];
  /** Legs that are paid for by the party as one, or that have no known price, gathered by mode. */
  others: Leg[][];
  /** Against singles, for all the travellers together. */
  savingPence: number;
}

function ticketLines({ priceLines }: Leg): TicketLine[] {
  return priceLines.filter((line): line is TicketLine => line.ticket !== undefined);
}

function shareOf(legs: readonly Leg[], traveller: number): Share {
  const own = (leg: Leg): TicketLine[] =>
    ticketLines(leg).filter(({ ticket }) => ticket.travellers.includes(traveller));
  const prices = legs.map((leg) => {
    const pricePence = own(leg).reduce(
      (sum, { ticket, unitPence }) => sum + (ticket.use === 'bought' ? unitPence : 0),
      0,
    );
    return { pricePence, priceKind: pricePence > 0 ? leg.priceKind : 'exact' };
  });
  return { lines: legs.flatMap(own).filter(({ ticket }) => ticket.use !== 'included'), price: priceOf(prices) };
}

/** Who pays what. The shares and the others add up to the price of the legs. */
export function billOf({ legs, travellers }: Pick<JourneyOption, 'legs' | 'travellers'>): Bill {
  const ticketed = legs.filter((leg) => leg.pricePence !== null && ticketLines(leg).length > 0);
  const rest = legs.filter((leg) => !ticketed.includes(leg) && leg.pricePence !== 0);
  const savings = ticketed
    .flatMap(ticketLines)
    .map(({ ticket }) => (ticket.use === 'bought' ? ticket.travellers.length * (ticket.savingPence ?? 0) : 0));
  return {
    shares: ticketed.length > 0 ? travellers.map((_, traveller) => shareOf(ticketed, traveller)) : [],
    others: [...new Set(rest.map(({ mode }) => mode))].map((mode) => rest.filter((leg) => leg.mode === mode)),
    savingPence: savings.reduce((sum, pence) => sum + pence, 0),
  };
}
