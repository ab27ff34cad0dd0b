import { z } from 'zod';

import {
  credentialsSchema,
  emailSchema,
  linkResultSchema,
  registrationSchema,
  tokensSchema,
} from '@/lib/domain/contact/account';
import { MODES } from '@/lib/domain/mode';

import { NO_CONTENT, type Api } from '../http/api';
import { Refusal } from '../refusal';
import { users } from '../storage/schema/accounts';
import type { AccountsContext } from './context';
import { followLink } from './email-links';
import { hashPassword, passwordMatches } from './passwords';
import { findUserByEmail } from './users';

const refreshSchema = tokensSchema.pick({ refreshToken: true });

export function registerSignInRoutes(api: Api, context: AccountsContext): void {
  const { db, clock, sessions, attempts, mail } = context;

  api.post(
    '/auth/register',
    { schema: { body: registrationSchema, response: { 200: tokensSchema } } },
    async ({ body: { email, password, displayName }, ip }) => {
      await attempts.spend('requests_here', ip);
      const passwordHash = await hashPassword(password);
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
    async ({ body: { email, password }, ip }) => {
      const user = await findUserByEmail(db, email);
      const right = await attempts.guess(email, ip, () => passwordMatches(user?.passwordHash, password));
      if (!user || !right) {
        throw new Refusal(401, { code: 'wrong_credentials', message: 'That e-mail address and password don’t match.' });
      }
      return sessions.begin(db, user.id, { fromLink: false });
    },
  );

  api.post(
    '/auth/link',
    { schema: { body: z.object({ email: emailSchema }), response: NO_CONTENT } },
    async ({ body: { email }, ip }) => {
      await attempts.spend('requests_here', ip);
      await attempts.spend('mail', email);
      const user = await findUserByEmail(db, email);
      if (user) await db.transaction((tx) => mail(tx, { uid: user.id, address: email, kind: 'sign_in' }));
    },
  );

  api.post(
    '/auth/link/verify',
    { schema: { body: z.object({ code: z.string() }), response: { 200: linkResultSchema } } },
    async (request) => {
      const device = request.headers.authorization ? await sessions.of(request) : undefined;
      return followLink(context, request.body.code, device);
    },
  );

  api.post('/auth/refresh', { schema: { body: refreshSchema, response: { 200: tokensSchema } } }, ({ body }) =>
    sessions.refresh(body.refreshToken),
  );

  api.post('/auth/logout', { schema: { body: refreshSchema, response: NO_CONTENT } }, async ({ body }) => {
    await sessions.signOut(body.refreshToken);
  });
}
