import { z } from 'zod';

const MAX_NAME_LENGTH = 80;
const MAX_NOTE_LENGTH = 140;

/** A booking's contact is erased this long after travel. */
export const CONTACT_KEPT_DAYS = 30;

/** Address books wrap copied text in these. They are no part of it, and can turn the text around it backwards. */
const DIRECTION_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/g;
const CONTROL_CHARACTER = /[\p{Cc}\p{Cs}\p{Zl}\p{Zp}]/u;
const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}]/u;

function characterCount(text: string): number {
  return [...text].length;
}

/** Any script, kept as typed. */
export const personNameSchema = z
  .string('Enter a name.')
  .overwrite((name) => name.replace(DIRECTION_CONTROLS, '').trim())
  .refine((name) => VISIBLE_CHARACTER.test(name), { message: 'Enter a name.', abort: true })
  .refine((name) => characterCount(name) <= MAX_NAME_LENGTH, `Shorten the name to ${MAX_NAME_LENGTH} characters.`)
  .refine((name) => !CONTROL_CHARACTER.test(name), 'A name can’t hold line breaks or other control characters.');

function wordsOf(name: string): string[] {
  return (
    name
      .normalize('NFKD')
      .replace(/\p{M}/gu, '')
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? [name]
  );
}

/** Whether one name is the other, or a short form of it, as "A. Reid" and "Ailsa" are of "Ailsa Reid". */
export function namesSamePerson(one: string, other: string): boolean {
  const shortens = (short: string, full: string): boolean =>
    wordsOf(short).every((word) => wordsOf(full).some((whole) => (word.length === 1 ? whole[0] : whole) === word));
  return shortens(one, other) || shortens(other, one);
}

/** One line for the driver. Empty when there is none. */
export const pickupNoteSchema = z
  .string()
  .overwrite((note) => note.replace(DIRECTION_CONTROLS, '').replace(/\s+/g, ' ').trim())
  .refine((note) => characterCount(note) <= MAX_NOTE_LENGTH, `Shorten the note to ${MAX_NOTE_LENGTH} characters.`)
  .refine((note) => !CONTROL_CHARACTER.test(note), 'A note can’t hold control characters.');

/** A note is about one place, so only that pickup's operator gets it. */
export const pickupNotesSchema = z.array(z.object({ legId: z.string(), note: pickupNoteSchema })).max(40);
export type PickupNotes = z.infer<typeof pickupNotesSchema>;

export const reachBySchema = z.enum(['call', 'text']);
export type ReachBy = z.infer<typeof reachBySchema>;

export const ASSISTANCE_NEEDS = ['wheelchair', 'assistance_dog', 'hearing_loss', 'sight_loss'] as const;
export type AssistanceNeed = (typeof ASSISTANCE_NEEDS)[number];

export const assistanceSchema = z
  .array(z.enum(ASSISTANCE_NEEDS))
  .max(20)
  .overwrite((needs) => ASSISTANCE_NEEDS.filter((need) => needs.includes(need)));

/** Who travels and how to reach them, as stored. `contactInputSchema` in `phone.ts` reads one as typed. */
export const contactSchema = z.object({
  name: z.string(),
  /** E.164. */
  phone: z.string().nullable(),
  reachBy: reachBySchema,
  /** Only the needs that the traveller chose to share for this booking. */
  assistance: z.array(z.enum(ASSISTANCE_NEEDS)),
  /** For the first pickup. */
  note: z.string(),
});
export type Contact = z.infer<typeof contactSchema>;

export const NOBODY: Contact = { name: '', phone: null, reachBy: 'call', assistance: [], note: '' };
