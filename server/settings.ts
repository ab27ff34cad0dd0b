import { isIPv6 } from 'node:net';
import { availableParallelism } from 'node:os';

import { z } from 'zod';

import app from '@/lib/domain/app-links.json' with { type: 'json' };
import { typedInstantSchema } from '@/lib/domain/instant';

import { isHosted, isLoopback, type OperatorSettings, sellsHere } from './operators/settings';
import { SetupError } from './setup-error';

function wholeNumber(min: number, max: number): z.ZodCoercedNumber {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

function address(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, error: `must be an address like ${example}` });
}

function onOrOff(byDefault: boolean): z.ZodType<boolean, string | undefined> {
  return z.stringbool({ error: 'must be "on" or "off"' }).default(byDefault);
}

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const settingsSchema = z
  .object({
    PORT: wholeNumber(0, 65535).default(8080),
    HOST: z.string().default('127.0.0.1'),
    PUBLIC_URL: address(/^https?$/, 'https://forthway.example')
      .transform((url) => url.replace(/\/+$/, ''))
      .optional(),
    DATA_DIR: z.string().default('.data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must be an address like postgres://user:password@host/database')
      .optional(),
    NETWORK: z.string().optional(),
    CLOCK_START: z
      .string()
      .refine(
        (text) => typedInstantSchema.safeParse(text).success,
        'must be an instant with its offset, like 2026-06-02T09:00:00+01:00',
      )
      .transform((text) => new Date(text))
      .optional(),
    RATE_LIMIT: onOrOff(true),
    TRUST_PROXY: z
      .string()
      .transform((list) => list.split(/[\s,]+/))
      .refine(
        (proxies) => proxies.every((proxy) => proxySchema.safeParse(proxy).success),
        'must list the addresses or ranges of your proxies, like 127.0.0.1 or 10.0.0.0/8',
      )
      .optional(),
    SEARCH_WORKERS: wholeNumber(0, 256).default(Math.min(4, Math.max(1, availableParallelism() - 1))),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example').optional(),
    MAIL_FROM: z.string().optional(),
    MAIL_TO_CONSOLE: onOrOff(false),
    SUPPORT_EMAIL: z.email('must be an address like help@forthway.example').optional(),
    SUPPORT_PHONE: z
      .string()
      .regex(/^\+?[\d ()-]{7,20}$/, 'must be a number like 0131 496 0000')
      .optional(),
    STRIPE_SECRET_KEY: z
      .string()
      .regex(/^[sr]k_(test|live)_\w+$/, 'must be a secret key, which starts sk_ or rk_')
      .optional(),
    STRIPE_WEBHOOK_SECRET: z
      .string()
      .startsWith('whsec_', 'must be the endpoint’s signing secret, which starts whsec_')
      .optional(),
    STRIPE_API_URL: z.string().refine(isLoopback, 'must be the loopback address of a stand-in for Stripe').optional(),
    EXPO_PUSH_URL: address(/^https?$/, 'https://exp.host')
      .refine((url) => url.startsWith('https:') || isLoopback(url), 'must be https, except on loopback')
      .default('https://exp.host'),
    EXPO_ACCESS_TOKEN: z.string().optional(),
    APP_ID: z.string().default(app.id),
    APPLE_TEAM_ID: z
      .string()
      .regex(/^[A-Z\d]{10}$/, 'must be the ten capitals and digits of an Apple developer team')
      .optional(),
    ANDROID_CERT_SHA256: z
      .string()
      .transform((list) => list.toUpperCase().split(/[\s,]+/))
      .refine(
        (prints) => prints.every((print) => /^([\dA-F]{2}:){31}[\dA-F]{2}$/.test(print)),
        'must list the SHA-256 fingerprints of the app’s signing certificates, each 32 pairs like 14:6D:E9',
      )
      .optional(),
    METRICS_TOKEN: z.string().min(16, 'must be 16 characters or more').optional(),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
      .default('info'),
  })
  .refine((settings) => !settings.SMTP_URL || settings.MAIL_FROM, {
    path: ['MAIL_FROM'],
    message: 'must be set with SMTP_URL, as the address that mail comes from',
  })
  .refine((settings) => !settings.STRIPE_SECRET_KEY === !settings.STRIPE_WEBHOOK_SECRET, {
    path: ['STRIPE_SECRET_KEY'],
    message: 'and STRIPE_WEBHOOK_SECRET must be set together',
  });

export type Settings = z.infer<typeof settingsSchema>;

/** A blank variable counts as unset. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error) throw new SetupError(error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}.`).join('\n'));
  return data;
}

/** With no mail server, addresses and live sign-in links are printed, which suits only a trial on one's own machine. */
export function checkMail({ HOST, PUBLIC_URL, SMTP_URL, MAIL_TO_CONSOLE }: Settings): void {
  const addresses = [`http://${isIPv6(HOST) ? `[${HOST}]` : HOST}`, PUBLIC_URL].filter((url) => url !== undefined);
  if (SMTP_URL || MAIL_TO_CONSOLE || addresses.every(isLoopback)) return;
  throw new SetupError(
    'Set SMTP_URL and MAIL_FROM. Other people can reach this server, and their addresses and sign-in links would be ' +
      'printed on its console. For a trial with no real users, set MAIL_TO_CONSOLE=on.',
  );
}

/** Real money needs storage that can be backed up as it runs, mail that arrives, and no pretend checkout beside the real ones. */
export function checkFitForRealOperators(
  settings: Settings,
  { operators, standIns }: { operators: OperatorSettings[]; standIns: boolean },
): void {
  if (standIns && settings.STRIPE_SECRET_KEY?.includes('_live_')) {
    throw new SetupError('STRIPE_SECRET_KEY is a live key, and the stand-ins’ tickets are not valid. Use a test key.');
  }
  if (!operators.some(sellsHere)) return;
  const byCard = operators.filter(isHosted).find(({ paidInVehicle }) => !paidInVehicle);
  const faults = [
    standIns && 'Remove "standIns" from the network file: its checkouts give tickets for no payment.',
    !settings.DATABASE_URL && 'Set DATABASE_URL: the embedded database can’t be backed up while it takes bookings.',
    !settings.SMTP_URL && 'Set SMTP_URL: without it, sign-in links are printed on this console.',
    !settings.PUBLIC_URL && 'Set PUBLIC_URL: operators send their callbacks, and travellers, to it.',
    byCard &&
      !settings.STRIPE_SECRET_KEY &&
      `Set STRIPE_SECRET_KEY and STRIPE_WEBHOOK_SECRET: ${byCard.id} is paid by card.`,
    operators.some(isHosted) &&
      !settings.SUPPORT_EMAIL &&
      'Set SUPPORT_EMAIL: travellers need someone to ask about a booking.',
    settings.CLOCK_START && 'Unset CLOCK_START: bookings need the real time.',
  ].filter(Boolean);
  if (faults.length > 0) throw new SetupError(['The network file names real operators.', ...faults].join('\n'));
}
