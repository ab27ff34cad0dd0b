import { z } from 'zod';

import { MAX_PARTY_SIZE, type Party, PARTY_SIZE_RULE } from './party';

/** The national railcards, by their industry codes. */
export const RAILCARDS = ['YNG', 'TST', 'SRN', 'DIS', '2TR', 'FAM', 'VET'] as const;
export type Railcard = (typeof RAILCARDS)[number];

export const railcardSchema = z.enum(RAILCARDS, `Give a railcard by its code: ${RAILCARDS.join(', ')}.`);

export const AGES = ['adult', 'child'] as const;

export const MAX_HELD_TICKETS = 5;
const idSchema = z.string().min(1).max(200);
/** The last day on which a ticket is good. Without one it is taken to be good on any day. */
const untilSchema = z.iso.date('Give the last day as YYYY-MM-DD.').nullish();

/** Its ids come from `GET /fares/ticket-choices`. */
const heldTicketSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('operator'), operatorId: idSchema, until: untilSchema }),
  z.object({ kind: z.literal('rail_season'), fromStationId: idSchema, toStationId: idSchema, until: untilSchema }),
]);
export type HeldTicket = z.infer<typeof heldTicketSchema>;

const travellerSchema = z.object({
  /** A child is 5 to 15. */
  age: z.enum(AGES, 'A traveller is an "adult" or a "child".'),
  busPass: z.boolean().nullish(),
  railcard: z
    .preprocess((code) => (typeof code === 'string' ? code.trim().toUpperCase() : code), railcardSchema)
    .nullish(),
  tickets: z.array(heldTicketSchema).max(MAX_HELD_TICKETS).nullish(),
});
export type Traveller = z.infer<typeof travellerSchema>;
export type Age = Traveller['age'];

export function railcardsFor(age: Age): readonly Railcard[] {
  return age === 'adult' ? RAILCARDS : ['DIS'];
}

export const travellersSchema = z.array(travellerSchema).min(1, PARTY_SIZE_RULE).max(MAX_PARTY_SIZE, PARTY_SIZE_RULE);

const namedSchema = z.object({ id: z.string(), name: z.string() });

/** What a held ticket can name, each list by name. */
export const ticketChoicesSchema = z.object({ operators: z.array(namedSchema), stations: z.array(namedSchema) });
export type TicketChoices = z.infer<typeof ticketChoicesSchema>;

/** What the shorthand stands for. Its bus-pass holders are adults. */
export function travellersOf({ adults, children, busPass }: Party): Traveller[] {
  const some = (count: number, traveller: Traveller): Traveller[] => Array.from({ length: count }, () => traveller);
  return [
    ...some(adults, { age: 'adult' }),
    ...some(children, { age: 'child' }),
    ...some(busPass, { age: 'adult', busPass: true }),
  ];
}

export function travellersIn({ party, travellers }: { party: Party; travellers?: Traveller[] | null }): Traveller[] {
  return travellers ?? travellersOf(party);
}

/** Each traveller counts once, and a bus-pass holder of any age under `busPass`. */
export function partyOf(travellers: readonly Traveller[]): Party {
  const busPass = travellers.filter((traveller) => traveller.busPass).length;
  const children = travellers.filter((traveller) => traveller.age === 'child' && !traveller.busPass).length;
  return { adults: travellers.length - children - busPass, children, busPass };
}

export function hasAdult(travellers: readonly Traveller[]): boolean {
  return travellers.some(({ age }) => age === 'adult');
}
