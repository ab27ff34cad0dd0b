import { endsFor, isBackLeg } from '@/lib/domain/booking/both-ways';
import { knownPricePence } from '@/lib/domain/journey/totals';

import { Refusal } from '../../refusal';
import type { BookingContext } from '../context';
import { createBooking } from '../create';
import type { OwnedBooking } from '../record/record';
import { newLegId } from './mending';
import { agreedTo, type Caller, notesMovedTo, type RescueBody } from './starting';
import { Remedies } from './ways-on';

/** A booking's state never goes back, so the way on from one that its operators have cancelled whole is a new booking. */
export function needsRebooking({ status, failureReason }: OwnedBooking): boolean {
  return status === 'cancelled' && failureReason !== null;
}

/** The key of the new booking that a request makes. */
export function rebookingKey(id: string, key: string): string {
  return `${id} ${key}`;
}

/** Books a way on for the same people, with the same contact and notes. Gives the new booking's id. */
export async function rebook(
  context: BookingContext,
  ended: OwnedBooking,
  { uid, key, origin }: Caller,
  request: RescueBody,
): Promise<string> {
  const remedies = new Remedies(context, ended);
  const { exchange, contact } = await agreedTo(context, remedies, ended, request);
  const [{ plight }, { onward, afterLegId }] = [remedies, request.choice];
  if (!plight || !onward || exchange.buys.length === 0) {
    throw new Refusal(409, { code: 'not_rescuable', message: 'That way has nothing to book.' });
  }

  const { trouble, mark } = plight;
  const bought = exchange.buys.flatMap((buy) => buy.legs.map(({ legId }) => legId));
  const legs = onward.legs.filter(({ id }) => bought.includes(newLegId(mark, id, isBackLeg(trouble.leg.id))));
  const before = trouble.legs.find(({ leg }) => leg.id === afterLegId)?.leg;
  const { travellers, forSomeoneElse } = ended.travel;
  return createBooking(
    context,
    { uid, idempotencyKey: rebookingKey(ended.id, key), origin, inPlaceOf: trouble },
    {
      journey: onward,
      legIds: legs.map(({ id }) => id),
      totalPence: knownPricePence(exchange.buys),
      ...endsFor(trouble.leg.id, ended.travel),
      ...(before && { fromName: before.toName, fromLabel: '' }),
      passengers: travellers.length,
      travellers,
      forSomeoneElse,
      contact,
      pickupNotes: notesMovedTo(legs, ended),
      returnTo: request.returnTo,
    },
  );
}
