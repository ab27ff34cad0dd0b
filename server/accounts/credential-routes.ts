import { emailChangeSchema, passwordChangeSchema } from '@/lib/domain/contact/account';

import { NO_CONTENT, type Api } from '../http/api';
import { Refusal } from '../refusal';
import type { AccountsContext } from './context';
import { voidLinks } from './email-links';
import { hashPassword } from './passwords';
import { requireProof } from './proof';
import { findUserByEmail, updateUser } from './users';

export function registerCredentialRoutes(api: Api, context: AccountsContext): void {
  const { db, sessions, attempts, hashing, mail } = context;

  api.post('/me/password', { schema: { body: passwordChangeSchema, response: NO_CONTENT } }, async (request) => {
    const { session, user } = await requireProof(context, request, request.body);
    const passwordHash = await hashing.take(request.ip, () => hashPassword(request.body.newPassword));
    await db.transaction(async (tx) => {
      await updateUser(tx, user.id, { passwordHash });
      await sessions.endAll(tx, user.id, session);
      await voidLinks(tx, user.id);
      await mail(tx, { uid: user.id, address: user.email, kind: 'password_changed' });
    });
  });

  api.post('/me/email', { schema: { body: emailChangeSchema, response: NO_CONTENT } }, async (request) => {
    const { user } = await requireProof(context, request, request.body);
    const { email } = request.body;
    if (email === user.email) {
      throw new Refusal(422, { code: 'same_email', message: 'That is already your address.', field: 'email' });
    }
    await attempts.spend('mail', user.email);
    await db.transaction(async (tx) => {
      // A mistyped address from an earlier try must not keep its link.
      await voidLinks(tx, user.id);
      await mail(tx, { uid: user.id, address: user.email, kind: 'email_change_asked' });
      // The reply is the same either way, so it doesn't tell who has an account.
      if (!(await findUserByEmail(tx, email))) {
        await mail(tx, { uid: user.id, address: email, kind: 'change_email' });
      }
    });
  });
}
