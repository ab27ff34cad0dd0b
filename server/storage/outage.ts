import { DrizzleQueryError } from 'drizzle-orm';

/** SQLSTATEs for a lost connection, a full disk or no memory, a shutdown, a failed disk, and a standby that can't write. */
const DOWN = /^(08|53|57|58|25006)/;

/** Whether a query failed because the database is down, and not for anything in the query. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return false;
  const { severity, code = '' } = error.cause as { severity?: string; code?: string };
  // Only the database's own errors have a severity, so without one it never answered.
  return !severity || DOWN.test(code);
}
