import { z } from 'zod';

import { latLonSchema } from '../geo';
import { instantSchema } from '../instant';
import { councilAreaSchema } from '../region/council-area';

export const MAX_SAVED_PLACES = 200;

function plainText(what: string, maxLength: number): z.ZodString {
  return z
    .string(`Enter a ${what}.`)
    .trim()
    .min(1, `Enter a ${what}.`)
    .refine((text) => [...text].length <= maxLength, `Keep the ${what} to ${maxLength} characters or fewer.`)
    .regex(/^[^\p{Cc}\p{Cs}]*$/u, `The ${what} can't hold line breaks or control characters.`);
}

/** `POST /places`. `PATCH /places/:id` takes any part of it. */
export const newPlaceSchema = latLonSchema.extend({
  label: plainText('label', 40),
  name: plainText('place name', 200),
});
export type NewPlace = z.infer<typeof newPlaceSchema>;

export const savedPlaceSchema = newPlaceSchema.extend({
  id: z.uuid(),
  uid: z.string(),
  area: councilAreaSchema.nullable(),
  createdAt: instantSchema,
});
export type SavedPlace = z.infer<typeof savedPlaceSchema>;

function labelKey(label: string): string {
  return label
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{Cf}]+/gu, ' ')
    .trim();
}

/** Whether two labels read the same. No two of a traveller's places may have such. */
export function isSameLabel(a: string, b: string): boolean {
  return labelKey(a) === labelKey(b);
}
