import type { Clock } from '../clock';
import type { Post } from '../mail/outbox';
import type { Database } from '../storage/database';
import type { Turns } from '../turns';
import type { AccountMail } from './account-mail';
import type { Attempts } from './attempts';
import type { Sessions } from './sessions';

/** What the account routes share. */
export interface AccountsContext {
  db: Database;
  clock: Clock;
  sessions: Sessions;
  attempts: Attempts;
  hashing: Turns;
  mail: Post<AccountMail>;
}
