import { customType, timestamp } from 'drizzle-orm/pg-core';

export const instant = (name: string) => timestamp(name, { withTimezone: true });

/** JSON in a stored format (see lib/domain/stored/format.ts), which every query reads through its upgrade. */
export function upgraded<Stored, Current extends Stored>(name: string, upgrade: (stored: Stored) => Current) {
  const fromDriver = (value: unknown): Current => upgrade(value as Stored);
  return customType<{ data: Current }>({ dataType: () => 'jsonb', toDriver: JSON.stringify, fromDriver })(name);
}

export function upgradedList<Stored, Current extends Stored>(name: string, upgrade: (stored: Stored) => Current) {
  return upgraded(name, (list: Stored[]) => list.map(upgrade));
}
