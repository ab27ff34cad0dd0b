import { canBeReached, optionalPhoneSchema, TEXT_NEEDS_MOBILE } from '@/lib/domain/contact/phone';
import { profileChangeSchema, userProfileSchema } from '@/lib/domain/contact/profile';

import type { Api } from '../http/api';
import { Refusal } from '../refusal';
import type { AccountsContext } from './context';
import { profileOf, readUser, updateUser } from './users';

const response = { 200: userProfileSchema };
const body = profileChangeSchema.extend({ phone: optionalPhoneSchema.optional() });

export function registerProfileRoutes(api: Api, { db, sessions }: AccountsContext): void {
  api.get('/me', { schema: { response } }, async (request) => {
    const { uid } = await sessions.of(request);
    return profileOf(await readUser(db, uid));
  });

  api.patch('/me', { schema: { body, response } }, async (request) => {
    const { uid } = await sessions.of(request);
    const change = request.body;
    return db.transaction(async (tx) => {
      const changed = { ...(await readUser(tx, uid)), ...change };
      if (!canBeReached(changed)) {
        const field = change.reachBy ? 'reachBy' : 'phone';
        throw new Refusal(422, { code: 'text_needs_mobile', message: TEXT_NEEDS_MOBILE, field });
      }
      if (Object.keys(change).length > 0) await updateUser(tx, uid, change);
      return profileOf(changed);
    });
  });
}
