// The JSON in bookings and stand-in orders, as it was first released. lib/domain/stored/format.ts has the rule.
import type { DisclosedField, QuotedLeg, Ticket } from '@/lib/domain/booking/booking';
import type { Contact, PickupNotes } from '@/lib/domain/contact/contact';
import type { JourneyOption, Leg } from '@/lib/domain/journey/journey';
import { type Traveller, travellersOf } from '@/lib/domain/journey/travellers';
import type { Mode } from '@/lib/domain/mode';
import type { Vehicle } from '@/lib/domain/vehicle';
import { type StoredContact, upgradeContact } from '@/lib/domain/stored/booking';
import { type StoredJourney, upgradeJourney, upgradeLeg } from '@/lib/domain/stored/journey';

type Party = StoredJourney['party'];
type Place = { lat: number; lon: number; name: string; stopId: string | null };
type Ride = { id: string; from: Place; to: Place };

export type StoredOrderStatus = 'held' | 'paid' | 'committed' | 'failed' | 'released' | 'cancelled';
export type StoredHostedStatus = Exclude<StoredOrderStatus, 'paid'> | 'offered' | 'accepted';
export type StoredMovedPickup = { legId: string; at: string };
export const upgradeTicket = (ticket: { code: string; legIds: string[] }): Ticket => ticket;

/** How a booking's travel will stand if the rescue that is under way is made. */
export interface Proposal {
  journey: JourneyOption;
  back: { journey: JourneyOption } | null;
  givenUpLegIds: string[];
  /** What is left of each part that stands, by its id. */
  keptLegs: Record<string, QuotedLeg[]>;
}

/** What rescues have added to a booking's travel. */
interface Mended {
  /** Those of its parts that are in neither journey: replaced, or only proposed. */
  otherLegs: Leg[];
  givenUpLegIds: string[];
  /** Services that were still cancelled when they should have left. A live feed soon forgets them. */
  notRunLegIds: string[];
  proposal: Proposal | null;
  /** Why the last rescue failed. */
  rescueFailure: string | null;
}
export const UNMENDED: Mended = {
  otherLegs: [],
  givenUpLegIds: [],
  notRunLegIds: [],
  proposal: null,
  rescueFailure: null,
};

/** Who goes where. `returnBase` is where checkout ends, less the booking's own path. */
interface StoredTravel extends Record<'fromName' | 'toName' | 'returnBase', string> {
  journey: StoredJourney;
  back?: { journey: StoredJourney } | null;
  party: Party;
  forSomeoneElse: boolean;
  otherLegs?: StoredJourney['legs'];
}
type Travel = Omit<StoredTravel, 'journey' | 'back' | 'otherLegs'> &
  Mended &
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
    ...UNMENDED,
    ...was,
    otherLegs: was.otherLegs?.map(upgradeLeg) ?? [],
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
