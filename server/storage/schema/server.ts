import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from './columns';

/** Keys that the first instance generates and every instance shares. */
export const secrets = pgTable('secrets', { name: text('name').primaryKey(), value: text('value').notNull() });

export type Job = { name: string; data: unknown };

/** Jobs that wait for a time by the server's clock. */
export const timers = pgTable(
  'timers',
  { job: jsonb('job').$type<Job>().primaryKey(), dueAt: instant('due_at').notNull() },
  (table) => [index('timers_due').on(table.dueAt)],
);
