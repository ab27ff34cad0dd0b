import app from '@/lib/domain/app-links.json' with { type: 'json' };

import { isLoopback } from '../operators/settings';
import { isSameSecret, keyedHash } from '../secrets';

/** The addresses that carry a browser, or an operator's callback, to a booking. */
export class BookingUrls {
  constructor(
    private readonly publicUrl: () => string,
    private readonly key: string,
  ) {}

  /** With `afterId`, it is where that payment's or that part's page sends the browser back to. */
  checkout(bookingId: string, afterId?: string): string {
    const url = `${this.publicUrl()}/bookings/${bookingId}/checkout?token=${keyedHash(this.key, bookingId)}`;
    return afterId ? `${url}&after=${afterId}` : url;
  }

  opensCheckout(bookingId: string, token: string): boolean {
    return isSameSecret(token, keyedHash(this.key, bookingId));
  }

  callback(sellerId: string): string {
    return `${this.publicUrl()}/operators/${sellerId}/callbacks`;
  }

  /**
   * Checkout ends in the app or on this server, never at an address of the caller's choosing. A server on
   * loopback goes by several names, and the web app is signed in only under the one that it was opened by.
   */
  returnBase(returnTo: 'web' | 'app', origin = ''): string {
    if (returnTo === 'app') return `${app.scheme}://`;
    const isLocal = /^https?:/.test(origin) && isLoopback(origin) && isLoopback(this.publicUrl());
    return `${isLocal ? new URL(origin).origin : this.publicUrl()}/`;
  }
}
