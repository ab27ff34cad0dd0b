// What is stored outlives the release that wrote it, so it is never read with a wire schema. Each stored format is the
// shape that was first released, and an upgrade from that to today's type. A field of such a shape may be loosened,
// but none is added: when the wire gains a required field, the upgrade fails to compile until it supplies one, as in
// `{ platform: null, ...leg }`. The record is spread last, since a later release may have stored the field.
import { z } from 'zod';

export const text = z.string();
export const number = z.number();
export const flag = z.boolean();
export const point = z.object({ lat: number, lon: number });

/** One of a list that may grow, so any word is taken. */
export function word<Word extends string>(): z.ZodType<Word> {
  return z.custom<Word>((value) => typeof value === 'string');
}

/** Several fields of one type. */
export function each<Type, Name extends string>(type: Type, ...names: Name[]): Record<Name, Type> {
  return Object.fromEntries(names.map((name) => [name, type])) as Record<Name, Type>;
}

/**
 * Reads a stored record. It is checked but not parsed, so fields that came after `shape` are kept.
 * `Current extends Stored` proves that whatever is written today can be read again.
 */
export function storedFormat<Stored, Current extends Stored>(
  shape: z.ZodType<Stored>,
  upgrade: (stored: Stored) => Current,
): z.ZodType<Current> {
  return z.custom<Stored>((value) => shape.safeParse(value).success).transform(upgrade);
}
