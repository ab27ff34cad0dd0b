import { and, eq, gt, lte } from 'drizzle-orm';

import { LINK_LASTS_MINUTES, type LinkResult } from '@/lib/domain/contact/account';
import { MINUTE_MS } from '@/lib/domain/instant';

import { agoBy } from '../clock';
import { Refusal } from '../refusal';
import { hashToken } from '../secrets';
import type { Database } from '../storage/database';
import { emailLinks, outbox } from '../storage/schema/accounts';
import type { AccountsContext } from './context';
import type { Session } from './sessions';
import { findUserByEmail, readUser, updateUser } from './users';

export const LINK_LASTS_MS = LINK_LASTS_MINUTES * MINUTE_MS;

function linkInvalid(): Refusal {
  return new Refusal(422, { code: 'link_invalid', message: 'That link has expired or was used. Ask for a new one.' });
}

/** Whoever held the account before may have asked for a link, such as one that moves it to their own address. */
export async function voidLinks(db: Database, uid: string): Promise<void> {
  await db.delete(emailLinks).where(eq(emailLinks.uid, uid));
  await db.delete(outbox).where(and(eq(outbox.uid, uid), eq(outbox.kind, 'change_email')));
}

/** Uses a link up, proves its address, and signs this device in. `device` is the sign-in that it has already. */
export function followLink(context: AccountsContext, code: string, device: Session | undefined): Promise<LinkResult> {
  const { clock, sessions } = context;
  return context.db.transaction(async (tx) => {
    const [link] = await tx
      .delete(emailLinks)
      .where(and(eq(emailLinks.codeHash, hashToken(code)), gt(emailLinks.createdAt, agoBy(clock, LINK_LASTS_MS))))
      .returning();
    if (!link) throw linkInvalid();

    const user = await readUser(tx, link.uid);
    const moves = link.address !== user.email;
    if (moves && (link.purpose !== 'change_email' || (await findUserByEmail(tx, link.address)))) throw linkInvalid();

    // Anyone can register an address that is not theirs. Its owner, on proving it, must find nobody else inside.
    const evicts = (moves || !user.emailConfirmed) && device?.uid !== user.id;
    const passwordHash = evicts ? null : user.passwordHash;
    await updateUser(tx, user.id, { email: link.address, emailConfirmed: true, passwordHash });
    if (evicts) await sessions.endAll(tx, user.id);
    if (evicts || moves) await voidLinks(tx, user.id);
    if (device) await sessions.end(tx, device);

    const tokens = await sessions.begin(tx, user.id, { fromLink: true });
    return { ...tokens, purpose: link.purpose, mustChoosePassword: passwordHash === null };
  });
}

export async function sweepLinks({ db, clock }: AccountsContext): Promise<void> {
  await db.delete(emailLinks).where(lte(emailLinks.createdAt, agoBy(clock, LINK_LASTS_MS)));
}
