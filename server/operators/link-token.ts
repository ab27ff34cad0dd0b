import { createHmac, timingSafeEqual } from 'node:crypto';

/** Proves that a link about `subject` was made here, for a browser that has no other sign-in. */
export function linkToken(key: string, subject: string): string {
  return createHmac('sha256', key).update(subject).digest('base64url');
}

export function isSameSecret(given: string, expected: string): boolean {
  const [a, b] = [Buffer.from(given), Buffer.from(expected)];
  return a.length === b.length && timingSafeEqual(a, b);
}
