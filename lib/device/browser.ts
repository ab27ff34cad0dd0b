import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';

import app from '../domain/app-links.json';

/** Tells the server which of the booking's two addresses ends a checkout. */
export const RETURN_TO: 'app' | 'web' = 'app';

/**
 * Resolves when the in-app browser closes, however that came about: only the server knows whether money moved.
 * The session is private, which spares the traveller iOS's question about signing in.
 */
export async function openCheckoutPage(url: string, bookingId: string): Promise<void> {
  await openAuthSessionAsync(url, `${app.scheme}://booking/${bookingId}`, { preferEphemeralSession: true });
}

export function openWebsite(url: string): void {
  openBrowserAsync(url).catch(() => undefined);
}

/** Hands a screen from a browser to the phone app. Null in the app itself. */
export const openInApp: ((path: string) => void) | null = null;
