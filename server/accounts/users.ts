import { eq } from 'drizzle-orm';

import type { UserProfile } from '@/lib/domain/contact/profile';

import type { Database } from '../storage/database';
import { users } from '../storage/schema/accounts';
import { signedOut } from './sessions';

export type User = typeof users.$inferSelect;

export async function findUserByEmail(db: Database, email: string): Promise<User | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

/** Inside a transaction, the row stays locked to its end. A user deleted meanwhile is signed out. */
export async function readUser(db: Database, uid: string): Promise<User> {
  const [user] = await db.select().from(users).where(eq(users.id, uid)).for('no key update');
  if (!user) throw signedOut();
  return user;
}

export async function updateUser(db: Database, uid: string, change: Partial<User>): Promise<void> {
  await db.update(users).set(change).where(eq(users.id, uid));
}

export function profileOf({ id, passwordHash, createdAt, ...shown }: User): UserProfile {
  return { uid: id, ...shown, hasPassword: passwordHash !== null, createdAt: createdAt.toISOString() };
}
