// The JSON in bookings and stand-in orders, as it was first released. lib/domain/stored/format.ts has the rule.
import type { DisclosedField, Ticket } from '@/lib/domain/booking/booking';
import type { Contact, PickupNotes } from '@/lib/domain/contact/contact';
import type { JourneyOption } from '@/lib/domain/journey/journey';
import { type Traveller, travellersOf } from '@/lib/domain/journey/travellers';
import type { Mode } from '@/lib/domain/mode';
import type { Vehicle } from '@/lib/domain/vehicle';
import { type StoredContact, upgradeContact } from '@/lib/domain/stored/booking';
import { type StoredJourney, upgradeJourney } from '@/lib/domain/stored/journey';

type Party = StoredJourney['party'];
type Place = { lat: number; lon: number; name: string; stopId: string | null };
type Ride = { id: string; from: Place; to: Place };

export type StoredOrderStatus = 'held' | 'paid' | 'committed' | 'failed' | 'released' | 'cancelled';
export type StoredHostedStatus = Exclude<StoredOrderStatus, 'paid'> | 'offered' | 'accepted';
export type StoredMovedPickup = { legId: string; at: string };
export const upgradeTicket = (ticket: { code: string; legIds: string[] }): Ticket => ticket;

/** Who goes where. `returnBase` is where checkout ends, less the booking's own path. */
interface StoredTravel extends Record<'fromName' | 'toName' | 'returnBase', string> {
  journey: StoredJourney;
  back?: { journey: StoredJourney } | null;
  party: Party;
  forSomeoneElse: boolean;
}
type Travel = Omit<StoredTravel, 'journey' | 'back'> &
  Record<'fromLabel' | 'toLabel', string> & {
    journey: JourneyOption;
    back: { journey: JourneyOption } | null;
    travellers: Traveller[];
  };
export function upgradeTravel(was: StoredTravel): Travel {
  return {
    fromLabel: '',
    toLabel: '',
    travellers: travellersOf(was.party),
    ...was,
    journey: upgradeJourney(was.journey),
    back: was.back ? { journey: upgradeJourney(was.back.journey) } : null,
  };
}

/** Without `pickupNotes`, its one note is for every pickup. */
export type BookedContact = Contact & { pickupNotes?: PickupNotes };
export const upgradeBookedContact: (stored: StoredContact) => BookedContact = upgradeContact;

/** One version of the traveller's details, for one operator. */
interface StoredDisclosure<Held = StoredContact> {
  id: string;
  version: number;
  fields: DisclosedField[];
  /** Null once erased. */
  contact: Held | null;
  /** Set before the first try, since a call that times out may still have arrived. */
  sentAt: string | null;
  deliveredAt: string | null;
}
export function upgradeDisclosure(disclosure: StoredDisclosure): StoredDisclosure<BookedContact> {
  return { ...disclosure, contact: disclosure.contact && upgradeContact(disclosure.contact) };
}

type StoredOrderLeg = Ride &
  Record<'tripId' | 'serviceDate' | 'vehicleRef' | 'stationId', string | null> &
  Record<'delayMin' | 'pricePence', number | null> &
  Record<'departAt' | 'arriveAt', string> & { mode: Mode; distanceM: number; included: boolean; coveredBy?: string[] };

export type StoredHold = Record<'operatorId' | 'operatorName' | 'expiresAt' | 'callbackUrl' | 'returnUrl', string> & {
  party: Party;
  legs: StoredOrderLeg[];
  totalPence: number;
};

export interface StoredTraveller {
  version: number;
  name: string;
  pickup: (Omit<StoredContact, 'name'> & { legs: (Ride & { note?: string })[] }) | null;
}

/** What an operator is told of the buses and trains that its pickups meet. */
export interface StoredFeederNews {
  version: number;
  feeders: (Record<'legId' | 'departAt', string> & {
    mode: Mode;
    vehicle: Vehicle | null;
    status: 'running' | 'cancelled' | 'missed';
    delayMin: number;
    readyAt: string | null;
  })[];
}
