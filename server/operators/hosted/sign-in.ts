import { and, eq, gt, lte, type SQL } from 'drizzle-orm';

import { DAY_MS, MINUTE_MS } from '@/lib/domain/instant';

import type { Clock } from '../../clock';
import { hashToken, newToken } from '../../secrets';
import type { Database } from '../../storage/database';
import { firmTokens } from '../../storage/schema/hosted';
import type { Firm, Firms } from './firms';

type Kind = (typeof firmTokens.$inferSelect)['kind'];

export const LINK_LASTS_MINUTES = 20;
export const SESSION_LASTS_MS = 30 * DAY_MS;
const LASTS_MS: Record<Kind, number> = { link: LINK_LASTS_MINUTES * MINUTE_MS, session: SESSION_LASTS_MS };

/** A link works once, and gives a session. Both end if the network file gives the firm another address. */
export class FirmSignIn {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly firms: Firms,
  ) {}

  async issue(kind: Kind, { id: firmId, email }: Firm): Promise<string> {
    const token = newToken();
    const expiresAt = new Date(this.clock.now().getTime() + LASTS_MS[kind]);
    await this.db.insert(firmTokens).values({ hash: hashToken(token), kind, firmId, email, expiresAt });
    return token;
  }

  async firmOf(kind: Kind, token: string): Promise<Firm | undefined> {
    return this.holderOf(await this.db.select().from(firmTokens).where(this.stands(kind, token)));
  }

  async useUp(kind: Kind, token: string): Promise<Firm | undefined> {
    return this.holderOf(await this.db.delete(firmTokens).where(this.stands(kind, token)).returning());
  }

  /** For a lost phone. */
  async endAll({ id }: Firm): Promise<void> {
    await this.db.delete(firmTokens).where(eq(firmTokens.firmId, id));
  }

  async sweep(): Promise<void> {
    await this.db.delete(firmTokens).where(lte(firmTokens.expiresAt, this.clock.now()));
  }

  private stands(kind: Kind, token: string): SQL | undefined {
    const { hash, expiresAt } = firmTokens;
    return and(eq(hash, hashToken(token)), eq(firmTokens.kind, kind), gt(expiresAt, this.clock.now()));
  }

  private holderOf([row]: { firmId: string; email: string }[]): Firm | undefined {
    const firm = row && this.firms.find(row.firmId);
    return firm?.email === row?.email ? firm : undefined;
  }
}
