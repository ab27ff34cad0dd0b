import { z } from 'zod';

import { watchFile } from './files';
import { readSecret, removeSecret, withSecretLock, writeSecret } from './keychain';

const NAME = 'tokens';

const heldTokensSchema = z.object({ uid: z.string(), accessToken: z.string(), refreshToken: z.string() });
export type HeldTokens = z.infer<typeof heldTokensSchema>;

export function readTokens(): HeldTokens | null {
  try {
    return heldTokensSchema.parse(JSON.parse(readSecret(NAME) ?? ''));
  } catch {
    return null;
  }
}

export function writeTokens(tokens: HeldTokens): void {
  writeSecret(NAME, JSON.stringify(tokens));
}

export function clearTokens(): void {
  removeSecret(NAME);
}

/** Hears when another of the browser's tabs changes them. */
export function watchTokens(onChange: () => void): () => void {
  return watchFile(NAME, onChange);
}

export function withTokenLock<T>(work: () => Promise<T>): Promise<T> {
  return withSecretLock(NAME, work);
}
