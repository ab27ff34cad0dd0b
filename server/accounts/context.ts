import type { Clock } from '../clock';
import type { Database } from '../storage/database';
import type { Attempts } from './attempts';
import type { Outbox } from './outbox';
import type { Sessions } from './sessions';

/** What the account routes share. */
export interface AccountsContext {
  db: Database;
  clock: Clock;
  sessions: Sessions;
  attempts: Attempts;
  outbox: Outbox;
}
