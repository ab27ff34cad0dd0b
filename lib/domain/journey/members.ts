import type { Party } from './party';
import { partyOf, travellersOf, type TicketChoices, type Traveller } from './travellers';

export const ME = 'me';

/** A traveller as the app knows them. The server is told only what their fares depend on. */
export interface Member extends Traveller {
  /** `ME` or a saved passenger's id. Anyone else has none. */
  id?: string;
  name?: string;
}

/** Without who they are, or what they lack, so that two who pay alike are equal. */
export function travellerOf({ age, busPass, railcard, tickets }: Traveller): Traveller {
  return { age, ...(busPass && { busPass }), ...(railcard && { railcard }), ...(tickets?.length && { tickets }) };
}

/** The same fares apply to each in turn. */
export function areAlike(some: readonly Traveller[], others: readonly Traveller[]): boolean {
  return JSON.stringify(some.map(travellerOf)) === JSON.stringify(others.map(travellerOf));
}

/** What others may know. Counts can't say that a pass is a child's, and their age matters more than their pass. */
export function publicParty(travellers: readonly Traveller[]): Party {
  return partyOf(travellers.map(({ age, busPass }) => ({ age, busPass: busPass && age === 'adult' })));
}

/** Their prices rest on something that `publicParty` leaves out. */
export function holdsMore({ age, busPass, railcard, tickets }: Traveller): boolean {
  return Boolean(railcard || tickets?.length || (busPass && age === 'child'));
}

/** Counts are enough to make them again. */
export function areJustCounts(members: readonly Member[]): boolean {
  return !members.some(({ name }) => name) && areAlike(members, travellersOf(publicParty(members)));
}

/** Links and bookings do not say who their travellers are, so the first who pays as the user does is taken for them. */
export function withMe(members: readonly Member[], me: Member): Member[] {
  const mine = members.some(({ id }) => id) ? -1 : members.findIndex((member) => areAlike([member], [me]));
  return members.map((member, index) => (index === mine ? me : member));
}

/** Each known member as they now stand. */
export function upToDate(members: readonly Member[], known: readonly Member[]): Member[] {
  return members.map((member) => known.find(({ id }) => id === member.id) ?? member);
}

/** What a held ticket can name. Without `choices`, it is loading or has failed. */
export interface Catalogue {
  choices: TicketChoices | undefined;
  failure: string | null;
  load: () => void;
}

/** Those whose passes and cards are remembered: the user, and then their saved passengers. */
export interface Roster {
  known: Member[];
  catalogue: Catalogue;
  /** Reads the saved passengers afresh. */
  load: () => void;
  remember: (id: string, traveller: Traveller) => Promise<void>;
}
