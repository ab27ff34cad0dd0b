import { z } from 'zod';

import { MINUTE_MS } from '../instant';
import { personNameSchema } from './contact';

export const LINK_LASTS_MINUTES = 10;
export const LINK_LASTS_MS = LINK_LASTS_MINUTES * MINUTE_MS;

/** A code starts with what it is for, so that any browser knows, and can ask for the same again once it has lapsed. */
export const CODE_PREFIXES = { sign_in: '', confirm_email: '', reset_password: 'reset-', change_email: 'move-' };

export function isResetCode(code: string): boolean {
  return code.startsWith(CODE_PREFIXES.reset_password);
}

const emailSchema = z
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

/** `POST /auth/link`. With `reset`, the link leads to choosing a new password, wherever it is opened. */
export const linkRequestSchema = z.object({ email: emailSchema, reset: z.boolean().optional() });

const purposeSchema = z.enum(['sign_in', 'confirm_email', 'change_email']);

/** The reply to `POST /auth/link/preview`, which leaves the link unused. */
export const linkPreviewSchema = z.object({
  purpose: purposeSchema,
  /** The address that the link proves. */
  email: z.string(),
  /** The account's address until then. */
  accountEmail: z.string(),
  /** Using the link without the account's password removes that password, and ends every other sign-in. */
  asksPassword: z.boolean(),
});
export type LinkPreview = z.infer<typeof linkPreviewSchema>;

/** `POST /auth/link/verify`. */
export const linkUseSchema = z.object({ code: z.string(), password: knownPasswordSchema.optional() });
export type LinkUse = z.infer<typeof linkUseSchema>;

/** The reply to `POST /auth/link/verify`. */
export const linkResultSchema = tokensSchema.extend({
  purpose: purposeSchema,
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
