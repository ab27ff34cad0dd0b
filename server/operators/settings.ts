import { z } from 'zod';

import { credentialsSchema } from '@/lib/domain/contact/account';
import { bookingLinkSchema } from '@/lib/domain/journey/booking-link';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export function isLoopback(address: string): boolean {
  return URL.canParse(address) && LOOPBACK_HOSTS.includes(new URL(address).hostname);
}

export const STAND_IN_ID = 'stand-in';

const common = {
  /** Bookings record it, so it must not change while any is open. */
  id: z
    .string()
    .regex(/^[\w.-]+$/, 'Use letters, digits, dots and dashes.')
    .refine((id) => id !== STAND_IN_ID, `“${STAND_IN_ID}” is taken.`),
  /** The legs' `operatorId`s that it sells: `feedId:agencyId`, or a service's id. By default, its own id. */
  serves: z.array(z.string().min(1)).min(1, 'List the operator ids that it sells tickets for.').optional(),
};

const ownCheckoutSchema = z.strictObject({
  ...common,
  url: z
    .url({ protocol: /^https?$/ })
    .refine((url) => url.startsWith('https:') || isLoopback(url), 'Use https: travellers’ details are sent to it.')
    .overwrite((url) => url.replace(/\/+$/, '')),
  secret: z
    .string()
    .regex(
      /^(whsec_)?([A-Za-z0-9+/]{4}){8,}([A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?$/,
      'Use 24 random bytes or more, in base64, such as from `openssl rand -base64 32`.',
    ),
});

const hostedSchema = z
  .strictObject({
    ...common,
    email: credentialsSchema.shape.email,
    stripeAccount: z
      .string()
      .trim()
      .regex(/^acct_[A-Za-z0-9]+$/, 'Give the id of its Stripe connected account, like acct_1Nv0FGQ9RKHgCVdK.')
      .optional(),
    paidInVehicle: z.boolean().default(false),
    acceptsAutomatically: z.boolean().default(false),
  })
  .refine(
    ({ stripeAccount, paidInVehicle }) => paidInVehicle || stripeAccount,
    'Say how it is paid: give its "stripeAccount", or "paidInVehicle": true.',
  );

const ownSiteSchema = z.strictObject({ ...common, bookingLink: bookingLinkSchema });

/** Each kind of operator is known by one key, so that a mistake is reported against the kind that was meant. */
const KINDS = { url: ownCheckoutSchema, email: hostedSchema, bookingLink: ownSiteSchema };

const operatorSchema = z.looseObject({}).transform((given, context) => {
  const [, schema] = Object.entries(KINDS).find(([key]) => key in given) ?? [];
  const parsed = schema?.safeParse(given);
  if (parsed?.success) return { ...parsed.data, serves: parsed.data.serves ?? [parsed.data.id] };
  const noKind = 'Give an "email" to be hosted, a "url" for a checkout of its own, or a "bookingLink" to its site.';
  for (const { path, message } of parsed?.error.issues ?? [{ path: [], message: noKind }]) {
    context.addIssue({ code: 'custom', path, message });
  }
  return z.NEVER;
});
export type OperatorSettings = z.infer<typeof operatorSchema>;
export type HostedSettings = Extract<OperatorSettings, { email: string }>;

export const isHosted = (operator: OperatorSettings): operator is HostedSettings => 'email' in operator;

/** One that sells only on its own site is linked to, and is otherwise a stranger. */
export const sellsHere = (operator: OperatorSettings): boolean => !('bookingLink' in operator);

function allDiffer(values: string[]): boolean {
  return new Set(values).size === values.length;
}

/** The network file's `operators`. */
export const operatorsSchema = z
  .array(operatorSchema)
  .refine((all) => allDiffer(all.map(({ id }) => id)), 'Two operators have the same id.')
  .refine(
    (all) => allDiffer(all.flatMap((one) => ('secret' in one ? one.secret : []))),
    'Two operators have the same secret.',
  )
  .refine((all) => allDiffer(all.flatMap(({ serves }) => serves)), 'An id is served twice.')
  .default([]);
