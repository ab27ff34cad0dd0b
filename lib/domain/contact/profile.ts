import { z } from 'zod';

import { instantSchema } from '../instant';
import { preferencesSchema } from '../journey/preferences';
import { travellersSchema } from '../journey/travellers';
import { MODES, modeSchema } from '../mode';
import { assistanceSchema, contactSchema, personNameSchema, pickupNoteSchema, reachBySchema } from './contact';

/** What someone's fares depend on. It is replaced whole, and null until it has been given. */
const traveller = travellersSchema.element.nullable();

export const userProfileSchema = z.object({
  uid: z.string(),
  displayName: z.string(),
  email: z.string(),
  emailConfirmed: z.boolean(),
  /** False after a link has proved the address on another device, until the user chooses one. */
  hasPassword: z.boolean(),
  /** E.164. */
  phone: z.string().nullable(),
  reachBy: reachBySchema,
  /** Offered at Checkout. An operator gets them only when the traveller says so there. */
  assistance: assistanceSchema,
  defaultModes: z.array(modeSchema),
  /** What a search starts from. */
  preferences: preferencesSchema,
  traveller,
  createdAt: instantSchema,
});
export type UserProfile = z.infer<typeof userProfileSchema>;

/** `PATCH /me`. Only the fields sent change, so two devices that edit different fields lose neither edit. */
export const profileChangeSchema = z
  .object({
    displayName: personNameSchema,
    /** As typed. Null or blank clears it. */
    phone: z.string('Enter the phone number as text.').nullable(),
    reachBy: reachBySchema,
    assistance: assistanceSchema,
    defaultModes: z
      .array(modeSchema)
      .min(1, 'Keep at least one way to travel on.')
      .overwrite((modes) => MODES.filter((mode) => modes.includes(mode))),
    /** Replaced whole. */
    preferences: preferencesSchema,
    traveller,
  })
  .partial();
export type ProfileChange = z.infer<typeof profileChangeSchema>;

export const MAX_SAVED_PASSENGERS = 20;

/** `PATCH /me/passengers/:id` takes any of these, and `POST /me/passengers` needs the first two. */
export const passengerFields = z.object({
  name: personNameSchema,
  /** As typed. */
  phone: z.string('Enter a phone number.'),
  reachBy: reachBySchema.optional(),
  assistance: assistanceSchema.optional(),
  note: pickupNoteSchema.optional(),
  traveller: traveller.optional(),
});
export type NewPassenger = z.infer<typeof passengerFields>;

/** Someone whom the user books for. */
export const savedPassengerSchema = contactSchema.extend({ id: z.uuid(), phone: z.string(), traveller });
export type SavedPassenger = z.infer<typeof savedPassengerSchema>;
