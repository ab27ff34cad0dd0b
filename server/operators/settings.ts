import { z } from 'zod';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export function isLoopback(address: string): boolean {
  return URL.canParse(address) && LOOPBACK_HOSTS.includes(new URL(address).hostname);
}

export const STAND_IN_ID = 'stand-in';

const operatorSchema = z.strictObject({
  /** Bookings record it, so it must not change while any is open. */
  id: z
    .string()
    .regex(/^[\w.-]+$/, 'Use letters, digits, dots and dashes.')
    .refine((id) => id !== STAND_IN_ID, `“${STAND_IN_ID}” is taken.`),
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
  /** The legs' `operatorId`s that it sells: `feedId:agencyId`, or a service's id. */
  serves: z.array(z.string().min(1)).min(1, 'List the operator ids that it sells tickets for.'),
});
export type OperatorSettings = z.infer<typeof operatorSchema>;

function allDiffer(values: string[]): boolean {
  return new Set(values).size === values.length;
}

/** The network file's `operators`. */
export const operatorsSchema = z
  .array(operatorSchema)
  .refine((all) => allDiffer(all.map(({ id }) => id)), 'Two operators have the same id.')
  .refine((all) => allDiffer(all.map(({ secret }) => secret)), 'Two operators have the same secret.')
  .refine((all) => allDiffer(all.flatMap(({ serves }) => serves)), 'An id is served twice.')
  .default([]);
