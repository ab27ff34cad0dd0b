import { z } from 'zod';

export const MAX_PARTY_SIZE = 6;
export const PARTY_SIZE_RULE = `Choose between 1 and ${MAX_PARTY_SIZE} travellers.`;

const headcount = z.number().int().min(0).max(MAX_PARTY_SIZE).default(0);

export interface Party {
  adults: number;
  children: number;
  busPass: number;
}

export function partySize(party: Party): number {
  return party.adults + party.children + party.busPass;
}

export const partySchema = z
  .object({ adults: headcount, children: headcount, busPass: headcount })
  .refine((party) => partySize(party) >= 1 && partySize(party) <= MAX_PARTY_SIZE, PARTY_SIZE_RULE);

export const ONE_ADULT: Party = { adults: 1, children: 0, busPass: 0 };
