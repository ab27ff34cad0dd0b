import { and, eq, gt, inArray, lte } from 'drizzle-orm';

import {
  isResetCode,
  LINK_LASTS_MS,
  type LinkPreview,
  type LinkResult,
  type LinkUse,
} from '@/lib/domain/contact/account';

import { agoBy, type Clock } from '../clock';
import { Refusal } from '../refusal';
import { hashToken } from '../secrets';
import type { Database } from '../storage/database';
import { emailLinks, outbox, users } from '../storage/schema/accounts';
import { LINK_MAILS } from './account-mail';
import type { AccountsContext } from './context';
import { requirePassword } from './proof';
import type { Session } from './sessions';
import { findUserByEmail, readUser, updateUser, type User } from './users';

/** Whoever opens a link: `device` is the sign-in that they have already. */
export interface Opener {
  device: Session | undefined;
  ip: string;
}

/** Also those whose mail has yet to leave, since a code is made only then. */
export async function voidLinks(db: Database, uid: string): Promise<void> {
  await db.delete(emailLinks).where(eq(emailLinks.uid, uid));
  await db.delete(outbox).where(and(eq(outbox.uid, uid), inArray(outbox.kind, LINK_MAILS)));
}

async function findLink(
  db: Database,
  clock: Clock,
  code: string,
): Promise<{ link: typeof emailLinks.$inferSelect; user: User }> {
  const [found] = await db
    .select({ link: emailLinks, user: users })
    .from(emailLinks)
    .innerJoin(users, eq(users.id, emailLinks.uid))
    .where(and(eq(emailLinks.codeHash, hashToken(code)), gt(emailLinks.createdAt, agoBy(clock, LINK_LASTS_MS))));
  if (found && found.link.address === found.user.email) return found;
  if (found?.link.purpose === 'change_email' && !(await findUserByEmail(db, found.link.address))) return found;
  throw new Refusal(422, { code: 'link_invalid', message: 'That link has expired or was used. Ask for a new one.' });
}

/** Anyone can register an address that is not theirs, so whoever first proves one may not have chosen its password. */
function mayBeSquatted(user: User, { device }: Opener): boolean {
  return !user.emailConfirmed && device?.uid !== user.id;
}

export async function previewLink({ db, clock }: AccountsContext, code: string, opener: Opener): Promise<LinkPreview> {
  const { link, user } = await findLink(db, clock, code);
  return {
    purpose: link.purpose,
    email: link.address,
    accountEmail: user.email,
    asksPassword: mayBeSquatted(user, opener) && !isResetCode(code),
  };
}

/** Uses up all of the account's links, proves this one's address, and signs this device in. */
export async function followLink(context: AccountsContext, use: LinkUse, opener: Opener): Promise<LinkResult> {
  const { db, clock, sessions } = context;
  const { user: seen } = await findLink(db, clock, use.code);
  if (use.password !== undefined) await requirePassword(context, seen, use.password, opener.ip);

  return db.transaction(async (tx) => {
    // Found again under the user's lock, so that of two links opened at once only one works.
    await readUser(tx, seen.id);
    const { link, user } = await findLink(tx, clock, use.code);
    await voidLinks(tx, user.id);

    const evicts = mayBeSquatted(user, opener) && use.password === undefined;
    const passwordHash = evicts ? null : user.passwordHash;
    await updateUser(tx, user.id, { email: link.address, emailConfirmed: true, passwordHash });
    if (evicts || link.address !== user.email) await sessions.endAll(tx, user.id);
    if (opener.device) await sessions.end(tx, opener.device);

    const tokens = await sessions.begin(tx, user.id, { fromLink: true });
    return { ...tokens, purpose: link.purpose, mustChoosePassword: passwordHash === null || isResetCode(use.code) };
  });
}

export async function sweepLinks({ db, clock }: AccountsContext): Promise<void> {
  await db.delete(emailLinks).where(lte(emailLinks.createdAt, agoBy(clock, LINK_LASTS_MS)));
}
