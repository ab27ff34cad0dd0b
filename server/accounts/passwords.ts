import { hash, verify } from '@node-rs/argon2';

import { httpRefusal } from '../http/api';

/** Half of Node's thread pool, which also compresses every reply. */
const HASHES_AT_ONCE = 2;
/** A few seconds' work, so that each is answered before the app gives up on it. */
const MOST_WAITING_PER_ADDRESS = 200;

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

/** Hashing is slow by design, so network addresses take turns at it, and none has more than one turn at a time. */
export class HashingTurns {
  /** In the order of their next turns. */
  private readonly waiting = new Map<string, (() => void)[]>();
  private readonly working = new Set<string>();

  constructor(private readonly refusesFloods: boolean) {}

  async take<Result>(ip: string, work: () => Promise<Result>): Promise<Result> {
    const queue = this.waiting.get(ip) ?? [];
    if (this.refusesFloods && queue.length >= MOST_WAITING_PER_ADDRESS) throw httpRefusal(429);
    await new Promise<void>((begin) => {
      queue.push(begin);
      this.waiting.set(ip, queue);
      this.giveTurns();
    });
    try {
      return await work();
    } finally {
      this.working.delete(ip);
      this.waiting.delete(ip);
      if (queue.length > 0) this.waiting.set(ip, queue);
      this.giveTurns();
    }
  }

  private giveTurns(): void {
    for (const [ip, queue] of this.waiting) {
      if (this.working.size === HASHES_AT_ONCE) return;
      if (this.working.has(ip)) continue;
      this.working.add(ip);
      queue.shift()?.();
    }
  }
}
