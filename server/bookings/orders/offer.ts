import { randomUUID } from 'node:crypto';

import { endsFor, isBackLeg, legsBothWays } from '@/lib/domain/booking/both-ways';
import { MINUTE_MS } from '@/lib/domain/instant';
import type { Leg } from '@/lib/domain/journey/journey';
import { hasPickup, isTimetabled } from '@/lib/domain/mode';

import { leavesAtMs } from '../../operators/protocol';
import type { Offer } from '../../operators/seller';
import { clockTime, facts } from '../../pages/words';
import { expiresAt, legsOf, type OwnedBooking, type Part, pickupsOf, rescueOf } from '../record/record';
import { replacedBy } from './messages';

/** Left after the last answer, to commit and to take the money. */
const TIME_TO_FINISH_MS = MINUTE_MS;

function connectionOf(legs: Leg[], leg: Leg): string | null {
  const rides = legs.filter(({ id, mode }) => mode !== 'walk' && isBackLeg(id) === isBackLeg(leg.id));
  const at = rides.findIndex(({ id }) => id === leg.id);
  const [before, after] = [rides[at - 1], rides[at + 1]];
  if (before && isTimetabled(before.mode)) return `meets the ${clockTime(before.departAt)} from ${before.fromName}`;
  return after && isTimetabled(after.mode) ? `for the ${clockTime(after.departAt)} to ${after.toName}` : null;
}

/** So that a firm takes the job for one that has moved, and not for a second. */
function movedWords(booking: OwnedBooking, part: Part): string | undefined {
  const [old, { proposal }] = [replacedBy(booking, part), booking.travel];
  const kept = old && proposal?.keptLegs[old.id];
  const dropped = old && pickupsOf(booking, old).filter((pickup) => !kept?.some(({ legId }) => legId === pickup.legId));
  return dropped?.length ? `in place of your ${dropped.map(({ at }) => clockTime(at)).join(' and ')}` : undefined;
}

/** An answer is of no use once the booking has expired, or one of its services has left. */
export function offerMessage(booking: OwnedBooking, part: Part): Offer {
  const { travel } = booking;
  const rescue = rescueOf(booking, part);
  const bought = booking.parts.filter((each) => rescueOf(booking, each) === rescue);
  const services = bought.flatMap((each) => legsOf(booking, each)).filter(({ mode }) => isTimetabled(mode));
  const lastMs = Math.min(expiresAt(booking, rescue).getTime(), ...services.map(leavesAtMs));
  const rides = legsOf(booking, part)
    .filter(({ mode }) => hasPickup(mode))
    .map((leg) => ({
      legId: leg.id,
      fromName: leg.fromName || endsFor(leg.id, travel).fromName,
      toName: leg.toName || endsFor(leg.id, travel).toName,
      connection: facts(connectionOf(legsBothWays(travel.proposal ?? travel), leg), movedWords(booking, part)) || null,
    }));
  const assistance = rides.length > 0 ? (booking.contact?.assistance ?? []) : [];
  return { usefulUntil: new Date(lastMs - TIME_TO_FINISH_MS).toISOString(), assistance, rides };
}

/** A firm can't say yes without knowing of a wheelchair. So needs go first, nameless, and are on record as version 0. */
export function recordNeedsOffered(part: Part, { assistance }: Offer, now: Date): void {
  if (part.disclosures.some(({ version }) => version === 0)) return;
  const contact = { name: '', phone: null, reachBy: 'call' as const, assistance, note: '' };
  const at = now.toISOString();
  part.disclosures.unshift({
    id: randomUUID(),
    version: 0,
    fields: ['assistance'],
    contact,
    sentAt: at,
    deliveredAt: at,
  });
}
