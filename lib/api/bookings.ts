import type {
  Booking,
  BookingsQuery,
  CancellationTerms,
  CancelScope,
  CreatedBooking,
  Disclosure,
  NewBooking,
  Page,
  Quote,
  QuoteRequest,
} from '../domain/booking/booking';
import type { PickupNotes } from '../domain/contact/contact';
import type { ContactInput } from '../domain/contact/phone';
import { request } from './client';

export function pathOf(id: string): string {
  return `/bookings/${encodeURIComponent(id)}`;
}

/** A key need only be unique to its user, and `crypto.randomUUID` is missing from pages served over plain HTTP. */
export function newIdempotencyKey(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}

export function fetchQuote(quoted: QuoteRequest): Promise<Quote> {
  return request({ method: 'POST', url: '/bookings/quote', data: quoted, signedIn: true });
}

export function postBooking(booking: NewBooking & { contact: ContactInput }, key: string): Promise<CreatedBooking> {
  const headers = { 'Idempotency-Key': key };
  return request({ method: 'POST', url: '/bookings', data: booking, headers, signedIn: true });
}

export function fetchBookings(params: BookingsQuery): Promise<Booking[]> {
  return request({ url: '/bookings', params, signedIn: true });
}

export function fetchBooking(id: string): Promise<Booking> {
  return request({ url: pathOf(id), signedIn: true });
}

export function fetchCancellationTerms(id: string, params?: CancelScope): Promise<CancellationTerms> {
  return request({ url: `${pathOf(id)}/cancellation`, params, signedIn: true });
}

export function postCancellation(id: string, refundPence: number, scope?: CancelScope): Promise<Booking> {
  return request({ method: 'POST', url: `${pathOf(id)}/cancel`, data: { ...scope, refundPence }, signedIn: true });
}

export function putContact(
  id: string,
  change: { contact: ContactInput; pickupNotes: PickupNotes; forSomeoneElse: boolean },
): Promise<Booking> {
  return request({ method: 'PUT', url: `${pathOf(id)}/contact`, data: change, signedIn: true });
}

/** Gives the profile's details to the traveller's own upcoming pickups, and resolves to the soonest of them. */
export function postOwnContact(limit: number): Promise<Booking[]> {
  return request({ method: 'POST', url: '/bookings/contact', params: { limit }, data: {}, signedIn: true });
}

export function fetchDisclosures(params: Page): Promise<Disclosure[]> {
  return request({ url: '/bookings/disclosures', params, signedIn: true });
}
