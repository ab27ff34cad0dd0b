import type { FastifyRequest } from 'fastify';

import type { Proof } from '@/lib/domain/contact/account';

import { agoBy } from '../clock';
import { Refusal } from '../refusal';
import type { AccountsContext } from './context';
import { LINK_LASTS_MS } from './email-links';
import { passwordMatches } from './passwords';
import type { Session } from './sessions';
import { readUser, type User } from './users';

/** A borrowed phone is signed in too. These refusals are 403s, since a 401 would sign its owner out. */
export async function requireProof(
  { db, clock, sessions, attempts }: AccountsContext,
  request: FastifyRequest,
  { password }: Proof,
): Promise<{ session: Session; user: User }> {
  const session = await sessions.of(request);
  const user = await readUser(db, session.uid);
  if (password === undefined) {
    if (session.fromLink && session.createdAt > agoBy(clock, LINK_LASTS_MS)) return { session, user };
    const message = user.passwordHash
      ? 'Enter your password, or sign in again with an e-mail link.'
      : 'Sign in again with an e-mail link, then try again.';
    throw new Refusal(403, { code: 'proof_required', message, field: 'password' });
  }
  if (!(await attempts.guess(user.email, request.ip, () => passwordMatches(user.passwordHash, password)))) {
    throw new Refusal(403, { code: 'wrong_password', message: 'That is not your password.', field: 'password' });
  }
  return { session, user };
}
