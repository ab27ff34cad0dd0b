import { z } from 'zod';

import { instantSchema } from '../instant';
import { MODES, modeSchema } from '../mode';
import { assistanceSchema, personNameSchema, reachBySchema } from './contact';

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
  })
  .partial();
export type ProfileChange = z.infer<typeof profileChangeSchema>;

export const MAX_SAVED_PASSENGERS = 20;

/** `POST /me/passengers`: someone whom the user books for. The phone is as typed. */
export const newPassengerSchema = z.object({ name: personNameSchema, phone: z.string('Enter a phone number.') });
export type NewPassenger = z.infer<typeof newPassengerSchema>;

export const savedPassengerSchema = z.object({ id: z.uuid(), name: z.string(), phone: z.string() });
export type SavedPassenger = z.infer<typeof savedPassengerSchema>;
