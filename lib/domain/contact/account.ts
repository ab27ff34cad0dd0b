import { z } from 'zod';

import { personNameSchema } from './contact';

export const LINK_LASTS_MINUTES = 10;

export const emailSchema = z
  .string('Enter your e-mail address.')
  .overwrite((email) =>
    email
      .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
      .trim()
      .toLowerCase(),
  )
  .min(1, { message: 'Enter your e-mail address.', abort: true })
  .max(254, { message: 'That e-mail address is too long.', abort: true })
  .regex(z.regexes.email, 'Enter an e-mail address like name@example.com.');

const newPasswordSchema = z
  .string('Enter a password.')
  .refine((password) => [...password].length >= 8, 'Use at least 8 characters.')
  .refine((password) => [...password].length <= 128, 'Use at most 128 characters.');

const knownPasswordSchema = z.string('Enter your password.').min(1, 'Enter your password.').max(1024);

export const registrationSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: personNameSchema,
});
export type Registration = z.infer<typeof registrationSchema>;

export const credentialsSchema = z.object({ email: emailSchema, password: knownPasswordSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

/** The reply to `POST /auth/link/verify`. */
export const linkResultSchema = tokensSchema.extend({
  purpose: z.enum(['sign_in', 'confirm_email', 'change_email']),
  mustChoosePassword: z.boolean(),
});
export type LinkResult = z.infer<typeof linkResultSchema>;

/**
 * Changing the password or address, and deleting the account, ask for proof again: the password,
 * or no password from a sign-in that came through an e-mail link in the last ten minutes.
 */
export const proofSchema = z.object({ password: knownPasswordSchema.optional() });
export type Proof = z.infer<typeof proofSchema>;

export const passwordChangeSchema = proofSchema.extend({ newPassword: newPasswordSchema });
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const emailChangeSchema = proofSchema.extend({ email: emailSchema });
export type EmailChange = z.infer<typeof emailChangeSchema>;
