import { date, index, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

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

/** How many searches offered a mode, an operator, or both together. A blank stands for any. */
export const searchCounts = pgTable(
  'search_counts',
  {
    day: date('day').notNull(),
    area: text('area').notNull(),
    mode: text('mode').notNull(),
    operatorId: text('operator_id').notNull(),
    searches: integer('searches').notNull(),
  },
  (table) => [primaryKey({ columns: [table.day, table.area, table.mode, table.operatorId] })],
);
