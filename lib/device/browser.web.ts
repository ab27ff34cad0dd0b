import app from '../domain/app-links.json';

export const RETURN_TO: 'app' | 'web' = 'web';

/** In this tab, since browsers block a window that opens after a wait. The page leads back to the booking. */
export function openCheckoutPage(url: string, _bookingId: string): Promise<void> {
  location.assign(url);
  return Promise.resolve();
}

export function openWebsite(url: string): void {
  open(url, '_blank', 'noopener,noreferrer');
}

export const openInApp: ((path: string) => void) | null = (path) => location.assign(`${app.scheme}:/${path}`);
