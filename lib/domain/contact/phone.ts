import {
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
  type NumberType,
  type PhoneNumber,
} from 'libphonenumber-js/max';
import { z } from 'zod';

import {
  assistanceSchema,
  personNameSchema,
  pickupNoteSchema,
  reachBySchema,
  type Contact,
  type ReachBy,
} from './contact';
import { passengerFields } from './profile';

const HOME_COUNTRY = 'GB';
const HOME_CALLING_CODE = '44';
const MAX_TYPED_LENGTH = 200;

export const PHONE_MESSAGES = {
  missing: 'Enter a phone number.',
  letters: 'A phone number can’t contain letters.',
  symbols: 'Use only digits, with + at the start for a number outside the UK.',
  extension: 'A driver can’t dial an extension. Give a direct number.',
  several: 'That looks like more than one number. Give just one.',
  short_code: 'That is a short service number. Give your own full number.',
  no_area_code: 'Add the area code, such as 0131.',
  no_plus: 'For a number outside the UK, start with + and the country code.',
  unknown_country: 'No country has that code. Check the digits after the +.',
  too_short: 'That number is too short. Check for a missing digit.',
  too_long: 'That number is too long. Check for an extra digit.',
  not_in_use: 'No phone has that number. Check the first few digits.',
  premium: 'Drivers can’t call premium-rate numbers. Give a mobile or landline.',
  personal: 'Drivers can’t call personal numbers, such as 070. Give a mobile or landline.',
  pager: 'That is a pager’s number. Give a mobile or landline.',
} as const;
export type PhoneFault = keyof typeof PHONE_MESSAGES;

export type PhoneReading = { ok: true; e164: string } | { ok: false; cause: PhoneFault };

const REFUSED_TYPES: Partial<Record<NonNullable<NumberType>, PhoneFault>> = {
  PREMIUM_RATE: 'premium',
  PERSONAL_NUMBER: 'personal',
  PAGER: 'pager',
};

const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\p{Cf}]/gu;
/** What comes along when a number is copied from a link or a signature. */
const LABEL = /^(?:tel|telephone|phone|mob|mobile|sms|callto)\s*[.:]+/i;
const EXTENSION = /\d[\s).]*(?:[,;(\s]*(?:x|ext|extn|extension|#)[\s.:=]*|[,;]+)\d{1,6}[#)]?$/i;
const SEPARATORS = /[\s\p{Pd}\p{Ps}\p{Pe}\p{Quotation_Mark}.,;/_·•−⁃ー。]/gu;
const DIGIT = /\p{Nd}/u;

/** Unicode lays out each script's digits in a run from 0 to 9. */
function westernDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let zero = codePoint;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return String((codePoint - zero) % 10);
}

function tidy(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(/\p{Nd}/gu, westernDigit)
    .trim()
    .replace(LABEL, '')
    .replace(/%20/g, ' ')
    .replace(/%2B/gi, '+');
}

function validNumber(dialled: string): PhoneNumber | null {
  const number = parsePhoneNumberFromString(dialled, { defaultCountry: HOME_COUNTRY, extract: false });
  return number?.isValid() ? number : null;
}

function whyInvalid(dialled: string): PhoneFault {
  if (/^(?:[1-9]\d{2,4}|1\d{5})$/.test(dialled)) return 'short_code';
  if (/^[2-9]\d{5,7}$/.test(dialled)) return 'no_area_code';
  if (/^[1-9]\d{10,}$/.test(dialled) && validNumber(`+${dialled}`)) return 'no_plus';

  const length = validatePhoneNumberLength(dialled, HOME_COUNTRY);
  if (length === 'INVALID_COUNTRY') return 'unknown_country';
  if (length === 'TOO_LONG') return dialled.length >= 20 ? 'several' : 'too_long';
  if (length === 'TOO_SHORT' || length === 'NOT_A_NUMBER') return 'too_short';
  // A country allows several lengths, so ask which would suit this number's own prefix.
  if (['0', '00', '000', '0000'].some((more) => validNumber(dialled + more))) return 'too_short';
  return validNumber(dialled.slice(0, -1)) ? 'too_long' : 'not_in_use';
}

/** Reads a number as people type or paste it, as a UK number unless it says otherwise. */
export function readPhone(typed: string): PhoneReading {
  if (typed.length > MAX_TYPED_LENGTH) return { ok: false, cause: 'too_long' };
  const text = tidy(typed);
  if (EXTENSION.test(text)) return { ok: false, cause: 'extension' };

  const dialled = text.replace(SEPARATORS, '').replace(/^\+00/, '+');
  if (dialled === '') return { ok: false, cause: 'missing' };
  if (/\p{L}/u.test(dialled)) return { ok: false, cause: 'letters' };
  if (/^\+?\d{9,}\+\d{9,}$/.test(dialled)) return { ok: false, cause: 'several' };
  if (!/^\+?\d*$/.test(dialled)) return { ok: false, cause: 'symbols' };

  const number = validNumber(dialled);
  if (!number) return { ok: false, cause: whyInvalid(dialled) };
  const type = number.getType();
  const cause = type && REFUSED_TYPES[type];
  return cause ? { ok: false, cause } : { ok: true, e164: number.number };
}

/** As it is dialled from the UK. What is not a number, such as an operator's odd entry in a feed, stays as it is. */
export function formatPhone(phone: string): string {
  const number = validNumber(phone);
  if (!number || number.ext) return phone;
  return number.countryCallingCode === HOME_CALLING_CODE ? number.formatNational() : number.formatInternational();
}

/** Some countries' numbers don't tell mobiles from landlines. Those get the benefit of the doubt. */
export function isMobile(e164: string): boolean {
  const type = validNumber(e164)?.getType();
  return type === 'MOBILE' || type === 'FIXED_LINE_OR_MOBILE';
}

export const TEXT_NEEDS_MOBILE = 'Texts need a mobile number. Give one, or choose a call.';

export function canBeReached(contact: { phone: string | null; reachBy: ReachBy }): boolean {
  return contact.reachBy === 'call' || contact.phone === null || isMobile(contact.phone);
}

function toE164(typed: string, context: z.RefinementCtx): string {
  const reading = readPhone(typed);
  if (reading.ok) return reading.e164;
  context.addIssue({ code: 'custom', message: PHONE_MESSAGES[reading.cause] });
  return z.NEVER;
}

/** As typed in, E.164 out. */
export const phoneSchema = z.string(PHONE_MESSAGES.missing).transform(toE164);

/** As `phoneSchema`, but null or a blank field means no number. */
export const optionalPhoneSchema = z
  .string(PHONE_MESSAGES.missing)
  .nullable()
  .transform((typed, context) => (typed?.replace(INVISIBLE, '').trim() ? toE164(typed, context) : null));

const REACH_BY_ISSUE = { path: ['reachBy'], message: TEXT_NEEDS_MOBILE };

const contactFields = z.object({
  name: personNameSchema,
  phone: optionalPhoneSchema.default(null),
  reachBy: reachBySchema.default('call'),
  assistance: assistanceSchema.default([]),
  note: pickupNoteSchema.default(''),
});

/** A booking's contact as typed in, a `Contact` out. */
export const contactInputSchema = contactFields.refine(canBeReached, REACH_BY_ISSUE);
export type ContactInput = z.input<typeof contactInputSchema>;

const reachableFields = contactFields.extend({ phone: phoneSchema });

/** The same, where a driver needs the number. */
export const pickupContactSchema = reachableFields.refine(canBeReached, REACH_BY_ISSUE);

export type TypedPassenger = Omit<Contact, 'note'> & { notes: Record<string, string> };

/** Who travels, with a note for each of these pickups. With none, all but the name stays on the device. */
export function travellingSchema(pickupKeys: readonly string[]): z.ZodType<TypedPassenger, TypedPassenger> {
  const notes = z.object(Object.fromEntries(pickupKeys.map((key) => [key, pickupNoteSchema.default('')])));
  const named = contactFields.pick({ name: true }).transform((name) => ({ ...contactFields.parse(name), notes: {} }));
  const schema = pickupKeys.length > 0 ? reachableFields.extend({ notes }).refine(canBeReached, REACH_BY_ISSUE) : named;
  return schema as z.ZodType<TypedPassenger, TypedPassenger>;
}

/** The part of a profile that says how to reach its owner. */
export const detailsSchema = z
  .object({
    displayName: personNameSchema,
    phone: optionalPhoneSchema,
    reachBy: reachBySchema,
    assistance: assistanceSchema,
  })
  .refine(canBeReached, REACH_BY_ISSUE);

export const passengerSchema = passengerFields.extend({ phone: phoneSchema });
