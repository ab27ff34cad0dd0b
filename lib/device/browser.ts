import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

/** The address at which a mail or a checkout page opens one of the app's screens. */
export function linkTo(path: string): string {
  return createURL(path);
}

/**
 * Resolves when the in-app browser closes, however that came about: only the server knows whether money moved.
 * The session is private, which spares the traveller iOS's question about signing in.
 */
export async function openCheckoutPage(url: string, returnPath: string): Promise<void> {
  await openAuthSessionAsync(url, linkTo(returnPath), { preferEphemeralSession: true });
}
