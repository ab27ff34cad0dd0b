// The files that the app keeps, each in its stored format. Tickets are in `ticket-cache.ts`.
import { z } from 'zod';

import type { CheckoutDraft } from '../domain/booking/purchase';
import type { AssistanceNeed, ReachBy } from '../domain/contact/contact';
import type { UserProfile } from '../domain/contact/profile';
import type { LatLon } from '../domain/geo';
import type { Member } from '../domain/journey/members';
import type { Preferences } from '../domain/journey/preferences';
import type { JourneyQuery } from '../domain/journey/query';
import type { SearchEnd } from '../domain/journey/search-link';
import { travellersOf, type Age, type Traveller } from '../domain/journey/travellers';
import type { Mode } from '../domain/mode';
import type { NamedPoint, PlaceKind, PlaceMatch } from '../domain/places/place';
import type { SavedPlace } from '../domain/places/saved-place';
import { packedBoundariesSchema } from '../domain/region/packing';
import type { ServiceInfo } from '../domain/service-info';
import type { SavedStop } from '../domain/stops/stop';
import { storedContact, upgradeContact } from '../domain/stored/booking';
import { each, flag, number, point, storedFormat, text, word } from '../domain/stored/format';
import { storedArea, storedJourney, storedParty, upgradeJourney } from '../domain/stored/journey';
import type { Vehicle } from '../domain/vehicle';
import { kept, type Kept } from './kept';

/** Every other file is personal, and leaves with the traveller. */
export const PUBLIC_FILES = ['service', 'boundaries', 'sign-outs'];

export const signOutsFile = kept('sign-outs', z.array(z.hash('sha256')));

export interface Service {
  info: ServiceInfo;
  /** How far the server's clock is ahead of the device's. */
  clockOffsetMs: number;
}

const modes = z.array(word<Mode>());
const place = point.extend({ name: text, area: storedArea.nullable() });

const storedInfo = z.object({
  ...each(text, 'now', 'timeZone'),
  ...each(flag, 'sampleTimetables', 'standIns'),
  mapStyleUrl: text.nullable(),
  credits: z.array(text),
});
const infoFormat = storedFormat(storedInfo, (info): ServiceInfo => ({
  timetables: [],
  tiles: null,
  support: { email: null, phone: null },
  ...info,
}));
export const serviceFile: Kept<Service> = kept('service', z.object({ info: infoFormat, clockOffsetMs: number }));

export const boundariesFile = kept('boundaries', z.object({ etag: text.optional(), packed: packedBoundariesSchema }));

const storedProfile = z.object({
  ...each(text, 'uid', 'displayName', 'email', 'createdAt'),
  ...each(flag, 'emailConfirmed', 'hasPassword'),
  phone: text.nullable(),
  reachBy: word<ReachBy>(),
  assistance: z.array(word<AssistanceNeed>()),
  defaultModes: modes,
});
const profileFormat = storedFormat(storedProfile, (profile): UserProfile => ({
  preferences: {},
  traveller: null,
  ...profile,
}));
export const profileFile = kept('profile', profileFormat);

const storedSavedPlace = place.extend(each(text, 'id', 'uid', 'label', 'createdAt'));
const savedPlaceFormat = storedFormat(storedSavedPlace, (saved): SavedPlace => saved);
export const savedPlacesFile = kept('places', z.object({ uid: text, items: z.array(savedPlaceFormat) }));

const storedMatch = place.extend({ kind: word<PlaceKind>(), locality: text.nullable() });
const matchFormat = storedFormat(storedMatch, (match): PlaceMatch => match);
export const recentPlacesFile = kept('recent-places', z.array(matchFormat));

export type RecentEnd = 'here' | { savedId: string } | { pin: LatLon } | NamedPoint;
export type RecentJourney = Record<'from' | 'to', RecentEnd>;
const storedEnd = z.union([
  z.literal('here'),
  z.object({ savedId: text }),
  z.object({ pin: point }),
  point.extend({ name: text }),
]);
const journeyFormat = storedFormat(z.object(each(storedEnd, 'from', 'to')), (recent): RecentJourney => recent);
export const recentJourneysFile = kept('recent-journeys', z.array(journeyFormat));

const storedStop = z.object({
  ...each(text, 'id', 'name'),
  towards: text.nullable(),
  mode: word<SavedStop['mode']>(),
  vehicle: word<Vehicle>().nullable(),
});
export const savedStopsFile = kept('stops', z.array(storedFormat(storedStop, (stop): SavedStop => stop)));

export const preferencesFile = kept(
  'preferences',
  storedFormat(z.record(text, z.unknown()), (chosen): Preferences => chosen),
);

export interface OwnEnd {
  end: SearchEnd;
  usedAtMs: number;
}
const storedOwnEnd = z.object({ end: point.extend({ name: text }), usedAtMs: number });
export const ownEndsFile = kept('own-ends', z.array(storedFormat(storedOwnEnd, (own): OwnEnd => own)));

const storedTraveller = z.object({ age: word<Age>() });
export const ownTravellerFile = kept(
  'traveller',
  storedFormat(storedTraveller, (own): Traveller => own),
);

export interface OwnParty {
  key: string;
  members: Member[];
  usedAtMs: number;
}
const storedOwnParty = z.object({ key: text, members: z.array(storedTraveller), usedAtMs: number });
export const ownPartiesFile = kept('own-parties', z.array(storedFormat(storedOwnParty, (own): OwnParty => own)));

export const cancellationsFile = kept('cancellations', z.record(text, number));

const storedDraft = z.object({
  ...each(text, 'fromName', 'toName'),
  journey: storedJourney,
  back: z.object({ journey: storedJourney }).nullish(),
  query: z.object({
    ...each(point, 'from', 'to'),
    time: text,
    timeType: word<JourneyQuery['timeType']>(),
    modes,
    party: storedParty,
    replanOf: storedJourney.optional(),
  }),
  party: storedParty.optional(),
  skippedLegIds: z.array(text).readonly(),
  earlier: z.object({ contact: storedContact, forSomeoneElse: flag }).nullable(),
});

function upgradeDraft({ journey, back, query, earlier, ...draft }: z.infer<typeof storedDraft>): CheckoutDraft {
  return {
    travellers: travellersOf(draft.party ?? journey.party),
    ...draft,
    journey: upgradeJourney(journey),
    back: back && { journey: upgradeJourney(back.journey) },
    query: { ...query, replanOf: query.replanOf && upgradeJourney(query.replanOf) },
    earlier: earlier && { ...earlier, contact: upgradeContact(earlier.contact) },
  };
}
export const checkoutFile = kept('checkout', storedFormat(storedDraft, upgradeDraft));
