import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import {
  credentialsSchema,
  linkPreviewSchema,
  linkRequestSchema,
  linkResultSchema,
  linkUseSchema,
  registrationSchema,
  tokensSchema,
} from '@/lib/domain/contact/account';
import { MODES } from '@/lib/domain/mode';

import { NO_CONTENT, type Api } from '../http/api';
import { Refusal } from '../refusal';
import { hashToken } from '../secrets';
import { users } from '../storage/schema/accounts';
import type { AccountsContext } from './context';
import { followLink, type Opener, previewLink } from './email-links';
import { hashPassword } from './passwords';
import { findUserByEmail, readUser } from './users';

const refreshSchema = tokensSchema.pick({ refreshToken: true });
/** A device with no signal keeps the hash alone until it can tell the server, since that opens nothing. */
const logoutSchema = z.union([refreshSchema, z.object({ refreshTokenHash: z.hash('sha256') })]);

function wrongCredentials(): Refusal {
  return new Refusal(401, { code: 'wrong_credentials', message: 'That e-mail address and password don’t match.' });
}

export function registerSignInRoutes(api: Api, context: AccountsContext): void {
  const { db, clock, sessions, attempts, hashing, mail } = context;
  const openerOf = async (request: FastifyRequest): Promise<Opener> => ({
    device: request.headers.authorization ? await sessions.of(request) : undefined,
    ip: request.ip,
  });

  api.post(
    '/auth/register',
    { schema: { body: registrationSchema, response: { 200: tokensSchema } } },
    async ({ body: { email, password, displayName }, ip }) => {
      const passwordHash = await hashing.take(ip, async () => {
        await attempts.spend('requests_here', ip);
        return hashPassword(password);
      });
      return db.transaction(async (tx) => {
        const [user] = await tx
          .insert(users)
          .values({ email, passwordHash, displayName, defaultModes: [...MODES], createdAt: clock.now() })
          .onConflictDoNothing()
          .returning();
        if (!user) {
          const message = 'That address already has an account. Sign in, or ask for an e-mail link.';
          throw new Refusal(409, { code: 'email_taken', message, field: 'email' });
        }
        await mail(tx, { uid: user.id, address: email, kind: 'confirm_email' });
        return sessions.begin(tx, user.id, { fromLink: false });
      });
    },
  );

  api.post(
    '/auth/login',
    { schema: { body: credentialsSchema, response: { 200: tokensSchema } } },
    ({ body: { email, password }, ip }) =>
      hashing.take(ip, async () => {
        const user = await findUserByEmail(db, email);
        const right = await attempts.guess(user ?? { email, passwordHash: null }, password, ip);
        if (!user || !right) throw wrongCredentials();
        return db.transaction(async (tx) => {
          // A change that has ended every sign-in meanwhile must end this one too.
          const now = await readUser(tx, user.id);
          if (now.passwordHash !== user.passwordHash || now.email !== email) throw wrongCredentials();
          return sessions.begin(tx, user.id, { fromLink: false });
        });
      }),
  );

  api.post(
    '/auth/link',
    { schema: { body: linkRequestSchema, response: NO_CONTENT } },
    async ({ body: { email, reset }, ip }) => {
      await attempts.spend('requests_here', ip);
      await attempts.spend('mail', email);
      const user = await findUserByEmail(db, email);
      const kind = reset ? 'reset_password' : 'sign_in';
      if (user) await db.transaction((tx) => mail(tx, { uid: user.id, address: email, kind }));
    },
  );

  api.post(
    '/auth/link/preview',
    { schema: { body: linkUseSchema.pick({ code: true }), response: { 200: linkPreviewSchema } } },
    async (request) => previewLink(context, request.body.code, await openerOf(request)),
  );

  api.post(
    '/auth/link/verify',
    { schema: { body: linkUseSchema, response: { 200: linkResultSchema } } },
    async (request) => followLink(context, request.body, await openerOf(request)),
  );

  // For a device that has been signed out, and keeps tickets. An id can't be guessed, and nothing of a deleted account is kept.
  api.post(
    '/auth/standing',
    { schema: { body: z.object({ uid: z.guid() }), response: { 200: z.object({ deleted: z.boolean() }) } } },
    async ({ body }) => ({ deleted: (await db.$count(users, eq(users.id, body.uid))) === 0 }),
  );

  api.post('/auth/refresh', { schema: { body: refreshSchema, response: { 200: tokensSchema } } }, ({ body }) =>
    sessions.refresh(body.refreshToken),
  );

  api.post('/auth/logout', { schema: { body: logoutSchema, response: NO_CONTENT } }, async ({ body }) => {
    const hash =
      'refreshToken' in body
        ? hashToken(body.refreshToken)
        : Buffer.from(body.refreshTokenHash, 'hex').toString('base64url');
    await sessions.signOut(hash);
  });
}
