import { z } from 'zod';

import { railcardSchema } from './travellers';

/** The ticket behind one line of a fare's working. Sums are for one traveller. */
export const lineTicketSchema = z.object({
  /** Whose it is, by their places in the journey's `travellers`. */
  travellers: z.array(z.number().int()),
  /** `included`: bought on an earlier leg, or on the way out. `shown`: a bus pass, or a ticket held already. */
  use: z.enum(['bought', 'included', 'shown']),
  railcard: railcardSchema.nullable(),
  /** The stops that it is bought from and to, where its price depends on them. */
  between: z.object({ fromName: z.string(), toName: z.string() }).nullable(),
  /** Each is a sentence, such as "Come back the same day." */
  conditions: z.array(z.string()),
  /** Against singles for the rides that it covers. Null where it is a single, or they have no known price. */
  savingPence: z.number().int().nullable(),
  /** The lower price of the same ticket when it is bought ahead from the operator. */
  aheadPence: z.number().int().nullable(),
  /** An Advance fare, for one booked train, may be cheaper. */
  hasAdvance: z.boolean(),
});
export type LineTicket = z.infer<typeof lineTicketSchema>;

interface TicketedLeg {
  mode: string;
  vehicle?: string | null;
  priceLines: readonly { ticket?: LineTicket }[];
}

/** Everyone has a pass or a ticket to show, and the vehicle is one that they just board. A coach seat is reserved. */
export function needsNoBooking({ mode, vehicle, priceLines }: TicketedLeg): boolean {
  const isTurnUpAndGo = (mode === 'bus' || mode === 'rail') && vehicle !== 'coach';
  return isTurnUpAndGo && priceLines.length > 0 && priceLines.every(({ ticket }) => ticket?.use === 'shown');
}
