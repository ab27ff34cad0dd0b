import { eq, lte, sql } from 'drizzle-orm';

import { MINUTE_MS } from '@/lib/domain/instant';

import { agoBy, type Clock } from '../clock';
import { Refusal } from '../refusal';
import { keyedHash } from '../secrets';
import type { Database } from '../storage/database';
import { attempts } from '../storage/schema/accounts';
import { passwordMatches } from './passwords';
import type { User } from './users';

const WINDOW_MINUTES = 15;

const LIMITS = {
  /** One address from one place. Kept apart from the next, so that a stranger can't easily lock its owner out. */
  password_here: 10,
  password_anywhere: 100,
  mail: 10,
  /** Registrations and links asked for from one place, whatever the address. */
  requests_here: 200,
};
type Kind = keyof typeof LIMITS;
type Guarded = Pick<User, 'email' | 'passwordHash'>;

/** Limits on guessing passwords and on sending mail, shared by every instance. */
export class Attempts {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly secret: string,
    private readonly enforced: boolean,
  ) {}

  /** Counts a try before it is made, so that tries made at once can't slip past the limit. */
  async spend(kind: Kind, subject: string): Promise<void> {
    if (!this.enforced) return;
    const now = this.clock.now();
    const lapsed = lte(attempts.since, this.windowStart());
    const [{ count }] = await this.db
      .insert(attempts)
      .values({ key: this.key(kind, subject), count: 1, since: now })
      .onConflictDoUpdate({
        target: attempts.key,
        set: {
          count: sql`case when ${lapsed} then 1 else ${attempts.count} + 1 end`,
          since: sql`case when ${lapsed} then excluded.since else ${attempts.since} end`,
        },
      })
      .returning();
    if (count > LIMITS[kind]) {
      const message = `That is too many tries. Wait ${WINDOW_MINUTES} minutes, then try again.`;
      throw new Refusal(429, { code: 'too_many_attempts', message });
    }
  }

  /** Checks a password. Only wrong ones add up, and only against the one they missed, so a reset ends a lock-out. */
  async guess({ email, passwordHash }: Guarded, password: string, ip: string): Promise<boolean> {
    const anywhere = `${email} ${passwordHash}`;
    const here = `${anywhere} ${ip}`;
    await this.spend('password_here', here);
    await this.spend('password_anywhere', anywhere);
    if (!(await passwordMatches(passwordHash, password))) return false;
    await this.db.delete(attempts).where(eq(attempts.key, this.key('password_here', here)));
    await this.db
      .update(attempts)
      .set({ count: sql`${attempts.count} - 1` })
      .where(eq(attempts.key, this.key('password_anywhere', anywhere)));
    return true;
  }

  async sweep(): Promise<void> {
    await this.db.delete(attempts).where(lte(attempts.since, this.windowStart()));
  }

  private windowStart(): Date {
    return agoBy(this.clock, WINDOW_MINUTES * MINUTE_MS);
  }

  private key(kind: Kind, subject: string): string {
    return keyedHash(this.secret, `${kind} ${subject}`);
  }
}
