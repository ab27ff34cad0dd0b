import type { QuotedLeg } from '@/lib/domain/booking/booking';
import { endsFor } from '@/lib/domain/booking/both-ways';
import type { LatLon } from '@/lib/domain/geo';
import type { Leg } from '@/lib/domain/journey/journey';
import { knownPricePence } from '@/lib/domain/journey/totals';
import { hasPickup } from '@/lib/domain/mode';

import type { Hold, OrderLeg, Traveller, Trim } from '../../operators/protocol';
import type { HostedHold } from '../../operators/seller';
import type { BookedContact } from '../../storage/schema/formats';
import { noteFor } from '../record/disclosures';
import { expiresAt, legsOf, type OwnedBooking, type Part, partOf, rescueOf } from '../record/record';
import type { BookingUrls } from '../urls';

// Everything that an operator is told is put together here, or for a hosted firm's offer, in offer.ts.

/** To about 100 m: enough to price a ride, and too little to find a front door. */
function roughly({ lat, lon }: LatLon): LatLon {
  return { lat: Number(lat.toFixed(3)), lon: Number(lon.toFixed(3)) };
}

type Priced = Pick<OrderLeg, 'pricePence' | 'included' | 'coveredBy'> & Pick<Leg, 'priceLines'>;

function coverOf({ included, coveredBy, priceLines }: Priced): Pick<OrderLeg, 'included' | 'coveredBy' | 'tickets'> {
  const tickets = priceLines.flatMap(({ kind, name, quantity, unitPence, ticket }) =>
    ticket?.use === 'bought'
      ? { kind, name, quantity, unitPence, railcard: ticket.railcard, between: ticket.between }
      : [],
  );
  return { included, coveredBy, tickets };
}

export function orderLeg(leg: Leg, price: Priced): OrderLeg {
  const { id, mode, departAt, delayMin, tripId, serviceDate, vehicleRef, stationId } = leg;
  return {
    id,
    mode,
    from: { ...roughly(leg.from), name: leg.fromName, stopId: leg.stops.at(0)?.stopId ?? null },
    to: { ...roughly(leg.to), name: leg.toName, stopId: leg.stops.at(-1)?.stopId ?? null },
    departAt,
    arriveAt: leg.hire?.until ?? leg.arriveAt,
    delayMin,
    distanceM: (leg.hire ?? leg).distanceM,
    tripId,
    serviceDate,
    vehicleRef,
    stationId,
    pricePence: price.pricePence,
    ...coverOf(price),
  };
}

/** A deleted account leaves a part its price, and no legs. */
export function trimMessage(kept: QuotedLeg[], totalPence = knownPricePence(kept)): Trim {
  const legs = kept.map((leg) => ({ id: leg.legId, pricePence: leg.pricePence, ...coverOf(leg) }));
  return { legs, totalPence };
}

function whatIsHeld(booking: OwnedBooking, part: Part): Omit<Hold, 'expiresAt' | 'callbackUrl' | 'returnUrl'> {
  return {
    operatorId: part.operatorId,
    operatorName: part.operatorName,
    party: booking.travel.party,
    legs: legsOf(booking, part).map((leg, index) => orderLeg(leg, part.legs[index])),
    totalPence: part.pricePence,
  };
}

/** The same operator's order that a rescue will give up, or trim, once this one is safe. */
export function replacedBy(booking: OwnedBooking, part: Part): Part | undefined {
  const surrendered = rescueOf(booking, part)?.surrenders.map(({ partId }) => partOf(booking, partId));
  return surrendered?.find(({ operatorId }) => operatorId === part.operatorId);
}

export function holdMessage(booking: OwnedBooking, part: Part, urls: BookingUrls): Hold {
  return {
    ...whatIsHeld(booking, part),
    replaces: replacedBy(booking, part)?.id,
    expiresAt: expiresAt(booking, rescueOf(booking, part)).toISOString(),
    callbackUrl: urls.callback(part.sellerId),
    returnUrl: urls.checkout(booking.id, part.id),
  };
}

export function hostedHoldMessage(booking: OwnedBooking, part: Part): HostedHold {
  return { ...whatIsHeld(booking, part), reference: booking.reference, paidInVehicle: part.paidTo === 'driver' };
}

export function travellerMessage(
  booking: OwnedBooking,
  part: Part,
  contact: BookedContact,
  version: number,
): Traveller {
  const { name, phone, reachBy, assistance } = contact;
  const legs = legsOf(booking, part)
    .filter((leg) => hasPickup(leg.mode))
    .map((leg) => ({
      id: leg.id,
      from: { ...leg.from, name: leg.fromName || endsFor(leg.id, booking.travel).fromName, stopId: null },
      to: { ...leg.to, name: leg.toName || endsFor(leg.id, booking.travel).toName, stopId: null },
      note: noteFor(contact, leg.id),
    }));
  // An operator may show its drivers this line alone.
  const note = legs.flatMap(({ note }, index) =>
    note && legs.length > 1 ? `Pickup ${index + 1}: ${note}` : note || [],
  );
  return {
    version,
    name,
    pickup: legs.length > 0 ? { phone, reachBy, assistance, note: note.join(' / '), legs } : null,
  };
}
