import { hash, verify } from '@node-rs/argon2';

import { Turns } from '../turns';

/** Half of Node's thread pool, which also compresses every reply. */
const HASHES_AT_ONCE = 2;

/** Argon2id at OWASP's first setting, which is the library's default. Keyboards differ in how they compose accents. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Takes as long with no hash as with one, so that its time doesn't tell who has an account. */
export async function passwordMatches(passwordHash: string | null | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}

/** Hashing is slow by design. An address has one turn at a time, so that each guess is counted before its next. */
export function hashingTurns(limitsRate: boolean): Turns {
  return new Turns({ atOnce: HASHES_AT_ONCE, eachAtOnce: 1, limitsRate });
}
