import { z } from 'zod';

import { latLonSchema } from '../geo';
import { councilAreaSchema } from '../region/council-area';

export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 200;

export const PLACE_KINDS = ['town', 'suburb', 'station', 'landmark', 'postcode', 'stop', 'street'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

/** Stops and streets are not: thousands of them borrow the names of the places that are. */
export function isMajorKind(index: number): boolean {
  return index <= PLACE_KINDS.indexOf('landmark');
}

export const namedPointSchema = latLonSchema.extend({ name: z.string() });
export type NamedPoint = z.infer<typeof namedPointSchema>;

export const placeMatchSchema = namedPointSchema.extend({
  kind: z.enum(PLACE_KINDS),
  /** Null outside the region. */
  area: councilAreaSchema.nullable(),
  /** The town or suburb that tells this place from others of its name. */
  locality: z.string().nullable(),
});
export type PlaceMatch = z.infer<typeof placeMatchSchema>;

/** A place as its source gives it. */
export interface Place extends NamedPoint {
  kind: PlaceKind;
  locality?: string;
  /** Other words that should find it, such as "ERI". */
  alsoKnownAs?: string;
  population?: number;
}

export function isSettlement({ kind }: Place): boolean {
  return kind === 'town' || kind === 'suburb';
}

const ENDS_IN_POSTCODE = /(^|[\s,])[a-z]{1,2}\d[a-z\d]?(\s*\d[a-z]{0,2})?$/i;

/** The likeliest reason why a search found nothing, given the kinds of place that the server has, where known. */
export function whyNotFound(
  text: string,
  kinds: readonly PlaceKind[] | null,
): 'noPostcodes' | 'unknownPostcode' | 'noStreets' | 'unknownName' {
  const lacks = (kind: PlaceKind): boolean => kinds !== null && !kinds.includes(kind);
  if (ENDS_IN_POSTCODE.test(text.trim())) return lacks('postcode') ? 'noPostcodes' : 'unknownPostcode';
  return lacks('street') ? 'noStreets' : 'unknownName';
}

/** A search for places as it is typed. */
export interface PlaceSearch {
  text: string;
  setText: (text: string) => void;
  /** `idle`: too little has been typed. */
  status: 'idle' | 'loading' | 'done';
  matches: PlaceMatch[];
  /** What the server can find. Null until it has said. */
  kinds: PlaceKind[] | null;
  error: string | null;
  retry: () => void;
}
