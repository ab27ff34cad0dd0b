import { optionalPhoneSchema } from '@/lib/domain/contact/phone';
import { profileChangeSchema, userProfileSchema } from '@/lib/domain/contact/profile';
import { pushTokenSchema } from '@/lib/domain/notifications';

import { type Api, NO_CONTENT } from '../http/api';
import type { AccountsContext } from './context';
import { requireReachable } from './reachable';
import { profileOf, readUser, updateUser } from './users';

const response = { 200: userProfileSchema };
const body = profileChangeSchema.extend({ phone: optionalPhoneSchema.optional() });

export function registerProfileRoutes(api: Api, { db, sessions }: AccountsContext): void {
  api.get('/me', { schema: { response } }, async (request) => {
    const { uid } = await sessions.of(request);
    return profileOf(await readUser(db, uid));
  });

  api.put('/me/push-token', { schema: { body: pushTokenSchema, response: NO_CONTENT } }, async (request) => {
    await sessions.setPushToken(await sessions.of(request), request.body.token);
  });

  api.patch('/me', { schema: { body, response } }, async (request) => {
    const { uid } = await sessions.of(request);
    const change = request.body;
    return db.transaction(async (tx) => {
      const changed = { ...(await readUser(tx, uid)), ...change };
      requireReachable(changed, change);
      if (Object.keys(change).length > 0) await updateUser(tx, uid, change);
      return profileOf(changed);
    });
  });
}
