import { createHmac, timingSafeEqual } from 'node:crypto';

import { z } from 'zod';

import { journeyOptionSchema, type JourneyOption, type UnsignedOption } from '@/lib/domain/journey';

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

function signatureOf(json: string, key: string): string {
  return createHmac('sha256', key).update(json).digest('base64url');
}

/** The option as JSON, signed. It is written out once, for both the signature and the reply. */
export function signedJson(option: UnsignedOption, key: string): string {
  const json = JSON.stringify(signedPart(option));
  return `${json.slice(0, -1)},"signature":"${signatureOf(json, key)}"}`;
}

export function isAuthentic(option: JourneyOption, key: string): boolean {
  const expected = Buffer.from(signatureOf(JSON.stringify(signedPart(option)), key));
  const given = Buffer.from(option.signature);
  return given.length === expected.length && timingSafeEqual(given, expected);
}
