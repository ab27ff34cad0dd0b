import type { FastifyRequest } from 'fastify';

import { LINK_LASTS_MS, type Proof } from '@/lib/domain/contact/account';

import { agoBy } from '../clock';
import { Refusal } from '../refusal';
import type { AccountsContext } from './context';
import type { Session } from './sessions';
import { readUser, type User } from './users';

// These refusals are 403s, since a 401 would sign the device out.

export async function requirePassword(
  context: AccountsContext,
  user: User,
  password: string,
  ip: string,
): Promise<void> {
  if (await context.hashing.take(ip, () => context.attempts.guess(user, password, ip))) return;
  throw new Refusal(403, { code: 'wrong_password', message: 'That is not your password.', field: 'password' });
}

/** A borrowed phone is signed in too. */
export async function requireProof(
  context: AccountsContext,
  request: FastifyRequest,
  { password }: Proof,
): Promise<{ session: Session; user: User }> {
  const { db, clock, sessions } = context;
  const session = await sessions.of(request);
  const user = await readUser(db, session.uid);
  if (password === undefined) {
    if (session.fromLink && session.createdAt > agoBy(clock, LINK_LASTS_MS)) return { session, user };
    const message = user.passwordHash
      ? 'Enter your password, or sign in again with an e-mail link.'
      : 'Sign in again with an e-mail link, then try again.';
    throw new Refusal(403, { code: 'proof_required', message, field: 'password' });
  }
  await requirePassword(context, user, password, request.ip);
  return { session, user };
}
