import { z } from 'zod';

import { journeyOptionSchema, type JourneyOption, type UnsignedOption } from '@/lib/domain/journey/journey';

import { isSameSecret, keyedHash } from '../secrets';

type Fields = Record<string, unknown>;

/** Copies a value with its keys in the schema's order, since JSON's own order doesn't survive every client. */
function inOrderOf(schema: z.core.$ZodType): (value: unknown) => unknown {
  if (schema instanceof z.ZodArray) {
    const order = inOrderOf(schema.element);
    return (items) => (items as unknown[]).map(order);
  }
  if (!(schema instanceof z.ZodObject)) return (value) => value;
  const fields = Object.entries<z.ZodType>(schema.shape).map(([key, field]) => ({ key, order: inOrderOf(field) }));
  return (value) => {
    const copy: Fields = {};
    for (const { key, order } of fields) copy[key] = order((value as Fields)[key]);
    return copy;
  };
}

const signedPart = inOrderOf(journeyOptionSchema.omit({ signature: true }));

/** The option as JSON, signed. It is written out once, for both the signature and the reply. */
export function signedJson(option: UnsignedOption, key: string): string {
  const json = JSON.stringify(signedPart(option));
  return `${json.slice(0, -1)},"signature":"${keyedHash(key, json)}"}`;
}

export function isAuthentic(option: JourneyOption, key: string): boolean {
  return isSameSecret(option.signature, keyedHash(key, JSON.stringify(signedPart(option))));
}
