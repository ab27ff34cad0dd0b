import { customType, timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

type Json<Data> = ReturnType<ReturnType<typeof customType<{ data: Data }>>>;

export const instant = (name: string): PgTimestampBuilderInitial<string> => timestamp(name, { withTimezone: true });

/** JSON in a stored format (see lib/domain/stored/format.ts), which every query reads through its upgrade. */
export function upgraded<Old, New extends Old>(name: string, upgrade: (stored: Old) => New): Json<New> {
  const fromDriver = (value: unknown): New => upgrade(value as Old);
  return customType<{ data: New }>({ dataType: () => 'jsonb', toDriver: JSON.stringify, fromDriver })(name);
}

export function upgradedList<Old, New extends Old>(name: string, upgrade: (stored: Old) => New): Json<New[]> {
  return upgraded(name, (list: Old[]) => list.map(upgrade));
}
