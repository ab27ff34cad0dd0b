import { queryOptions, useQuery } from '@tanstack/react-query';

import { failureMessage } from '@/lib/api/failure';
import { fetchTicketChoices } from '@/lib/api/info';
import { ownTravellerFile } from '@/lib/device/kept-files';
import type { SavedPassenger } from '@/lib/domain/contact/profile';
import { HOUR_MS } from '@/lib/domain/instant';
import { ME, travellerOf, type Catalogue, type Member, type Roster } from '@/lib/domain/journey/members';
import type { Traveller } from '@/lib/domain/journey/travellers';

import { editPassenger, savedPassengers } from './passengers';
import { PUBLIC, queryClient } from '../server/query-client';
import { userProfile } from '../session/session';
import { unsent } from '../session/unsent';

const ownTraveller = unsent(ownTravellerFile, (traveller) => ({ traveller }));

function memberOf(traveller: Traveller | null | undefined, who: Pick<Member, 'id' | 'name'>): Member {
  return { ...who, ...travellerOf(traveller ?? { age: 'adult' }) };
}

function knownOf(own: Traveller | null | undefined, saved: readonly SavedPassenger[]): Member[] {
  return [memberOf(own, { id: ME }), ...saved.map(({ id, name, traveller }) => memberOf(traveller, { id, name }))];
}

/** The user comes first. */
export function knownTravellers(): Member[] {
  return knownOf(ownTraveller.get() ?? userProfile.get()?.traveller, savedPassengers.get());
}

export function useKnownTravellers(): Member[] {
  const [own, profile] = [ownTraveller.use(), userProfile.use()];
  return knownOf(own ?? profile?.traveller, savedPassengers.use());
}

async function remember(id: string, changed: Traveller): Promise<void> {
  const traveller = travellerOf(changed);
  if (id === ME) ownTraveller.set(traveller);
  else await editPassenger(id, { traveller });
}

const choicesQuery = queryOptions({
  queryKey: [PUBLIC, 'ticket-choices'],
  queryFn: fetchTicketChoices,
  staleTime: HOUR_MS,
});

function loadChoices(): void {
  queryClient.query(choicesQuery).catch(() => undefined);
}

export function useCatalogue(): Catalogue {
  const { data, error } = useQuery({ ...choicesQuery, enabled: false });
  return { choices: data, failure: error && failureMessage(error), load: loadChoices };
}

function loadPassengers(): void {
  void savedPassengers.refresh();
}

export function useRoster(): Roster {
  return { known: useKnownTravellers(), catalogue: useCatalogue(), load: loadPassengers, remember };
}
