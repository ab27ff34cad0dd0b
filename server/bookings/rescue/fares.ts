import type { QuotedLeg } from '@/lib/domain/booking/booking';
import type { Leg } from '@/lib/domain/journey/journey';

import { Refusal } from '../../refusal';
import type { BookingContext } from '../context';
import { type RepricedLeg, withCover } from '../quote';
import type { OwnedBooking } from '../record/record';

// A mended journey is priced whole, so that a through, return or day ticket covers its new rides, and one that is left
// partly used comes down to the fare for what was used. A fare that has merely changed since is not touched.

/** A `kept` leg only lends its ticket to the others, so one that can no longer be priced is left out. */
export async function priceTogether(
  context: BookingContext,
  booking: OwnedBooking,
  legs: Leg[],
  isKept: (legId: string) => boolean,
  legIds: string[],
): Promise<RepricedLeg[]> {
  if (legIds.length === 0) return [];
  const { journey, travellers } = booking.travel;
  try {
    return withCover(await context.reprice({ ...journey, legs }, legIds, travellers));
  } catch (error) {
    const legId = error instanceof Refusal ? String(error.body.legId) : '';
    if (!legIds.includes(legId) || !isKept(legId)) throw error;
    const others = legIds.filter((id) => id !== legId);
    return priceTogether(context, booking, legs, isKept, others);
  }
}

/** The ticket that covered it is going, and nothing else covers it as well. */
export function losesCover(paid: QuotedLeg, fresh: RepricedLeg | undefined, isGoing: (id: string) => boolean): boolean {
  const leant = paid.coveredBy ? paid.coveredBy.some(isGoing) : paid.included;
  return leant && (fresh?.pricePence ?? 0) > paid.pricePence;
}

/** What a leg that is kept now costs. It is never more than was paid. */
export function keptLeg(paid: QuotedLeg, fresh: RepricedLeg | undefined, dropped: QuotedLeg[]): QuotedLeg {
  if (!fresh) return paid;
  const coveredLess = dropped.some(({ coveredBy, included }) => coveredBy?.includes(paid.legId) ?? included);
  const isNowCovered = !paid.coveredBy && fresh.coveredBy !== undefined;
  const pricePence = fresh.pricePence ?? paid.pricePence;
  if (pricePence >= paid.pricePence || !(coveredLess || isNowCovered)) return { ...paid, coveredBy: fresh.coveredBy };
  const { priceKind, priceLines, coveredBy } = fresh;
  return { legId: paid.legId, pricePence, included: priceKind === 'included', priceLines, coveredBy };
}

/** Where a ticket that is kept must stretch to cover new rides, the first of them bears the excess fare. */
export function withExcess(added: RepricedLeg[], kept: QuotedLeg[], priced: RepricedLeg[]): RepricedLeg[] {
  return kept.reduce((legs, { legId, pricePence }) => {
    const excessPence = (priced.find(({ id }) => id === legId)?.pricePence ?? 0) - pricePence;
    const first = excessPence > 0 && legs.find(({ coveredBy }) => coveredBy?.includes(legId));
    return legs.map((leg) =>
      leg === first
        ? { ...leg, pricePence: (leg.pricePence ?? 0) + excessPence, priceKind: 'exact', priceLines: [] }
        : leg,
    );
  }, added);
}
