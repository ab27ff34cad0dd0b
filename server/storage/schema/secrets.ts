import { pgTable, text } from 'drizzle-orm/pg-core';

/** Keys that the first instance generates and every instance shares. */
export const secrets = pgTable('secrets', {
  name: text('name').primaryKey(),
  value: text('value').notNull(),
});
