import { and, eq, gt, lte, ne, or, type SQL } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import type { Tokens } from '@/lib/domain/contact/account';
import { DAY_MS, MINUTE_MS } from '@/lib/domain/instant';

import { agoBy, type Clock } from '../clock';
import { Refusal } from '../refusal';
import { hashToken, newToken } from '../secrets';
import type { Database } from '../storage/database';
import { sessions } from '../storage/schema/accounts';

export type Session = typeof sessions.$inferSelect;

const ACCESS_LASTS_MS = 15 * MINUTE_MS;
const UNUSED_SESSION_LASTS_MS = 180 * DAY_MS;

export function signedOut(): Refusal {
  return new Refusal(401, { code: 'signed_out', message: 'Sign in to continue.' });
}

function refreshesWith(hash: string): SQL | undefined {
  return or(eq(sessions.refreshHash, hash), eq(sessions.previousRefreshHash, hash));
}

export class Sessions {
  private readonly ofRequest = new WeakMap<FastifyRequest, Session>();

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async begin(db: Database, uid: string, { fromLink }: { fromLink: boolean }): Promise<Tokens> {
    const { tokens, stored } = this.issue();
    await db.insert(sessions).values({ ...stored, uid, fromLink, createdAt: stored.refreshedAt });
    return tokens;
  }

  /** The session whose access token the request bears, or a 401. */
  async of(request: FastifyRequest): Promise<Session> {
    const known = this.ofRequest.get(request);
    if (known) return known;
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw signedOut();
    const fresh = gt(sessions.refreshedAt, agoBy(this.clock, ACCESS_LASTS_MS));
    const [session] = await this.db
      .select()
      .from(sessions)
      .where(and(eq(sessions.accessHash, hashToken(token)), fresh));
    if (!session) throw signedOut();
    this.ofRequest.set(request, session);
    return session;
  }

  /** The token used becomes the previous one, which retires the token before it. */
  async refresh(refreshToken: string): Promise<Tokens> {
    const { tokens, stored } = this.issue();
    const usedHash = hashToken(refreshToken);
    const refreshed = await this.db
      .update(sessions)
      .set({ ...stored, previousRefreshHash: usedHash })
      .where(refreshesWith(usedHash))
      .returning({ id: sessions.id });
    if (refreshed.length === 0) throw signedOut();
    return tokens;
  }

  /** A phone has one owner, so it is taken from any sign-in that ended without the server being told. */
  async setPushToken({ id }: Session, pushToken: string | null): Promise<void> {
    await this.db.transaction(async (tx) => {
      if (pushToken) await tx.update(sessions).set({ pushToken: null }).where(eq(sessions.pushToken, pushToken));
      await tx.update(sessions).set({ pushToken }).where(eq(sessions.id, id));
    });
  }

  async signOut(refreshHash: string): Promise<void> {
    await this.db.delete(sessions).where(refreshesWith(refreshHash));
  }

  async end(db: Database, session: Session): Promise<void> {
    await db.delete(sessions).where(eq(sessions.id, session.id));
  }

  async endAll(db: Database, uid: string, except?: Session): Promise<void> {
    await db.delete(sessions).where(and(eq(sessions.uid, uid), except && ne(sessions.id, except.id)));
  }

  async sweep(): Promise<void> {
    await this.db.delete(sessions).where(lte(sessions.refreshedAt, agoBy(this.clock, UNUSED_SESSION_LASTS_MS)));
  }

  private issue(): { tokens: Tokens; stored: Pick<Session, 'accessHash' | 'refreshHash' | 'refreshedAt'> } {
    const tokens = { accessToken: newToken(), refreshToken: newToken() };
    const stored = {
      accessHash: hashToken(tokens.accessToken),
      refreshHash: hashToken(tokens.refreshToken),
      refreshedAt: this.clock.now(),
    };
    return { tokens, stored };
  }
}
