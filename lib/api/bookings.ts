import type {
  Booking,
  CancellationTerms,
  CreatedBooking,
  Disclosure,
  NewBooking,
  Quote,
  QuoteRequest,
} from '../domain/booking/booking';
import type { ContactInput } from '../domain/contact/phone';
import { request } from './client';

function pathOf(id: string): string {
  return `/bookings/${encodeURIComponent(id)}`;
}

export function fetchQuote(quoted: QuoteRequest): Promise<Quote> {
  return request({ method: 'POST', url: '/bookings/quote', data: quoted, signedIn: true });
}

export function postBooking(booking: NewBooking & { contact: ContactInput }, key: string): Promise<CreatedBooking> {
  const headers = { 'Idempotency-Key': key };
  return request({ method: 'POST', url: '/bookings', data: booking, headers, signedIn: true });
}

export function fetchBookings(): Promise<Booking[]> {
  return request({ url: '/bookings', signedIn: true });
}

export function fetchBooking(id: string): Promise<Booking> {
  return request({ url: pathOf(id), signedIn: true });
}

export function fetchCancellationTerms(id: string): Promise<CancellationTerms> {
  return request({ url: `${pathOf(id)}/cancellation`, signedIn: true });
}

export function postCancellation(id: string, refundPence: number): Promise<Booking> {
  return request({ method: 'POST', url: `${pathOf(id)}/cancel`, data: { refundPence }, signedIn: true });
}

export function putContact(id: string, contact: ContactInput): Promise<Booking> {
  return request({ method: 'PUT', url: `${pathOf(id)}/contact`, data: { contact }, signedIn: true });
}

/** Gives the profile's details to the traveller's own upcoming pickups, and resolves to those that changed. */
export function postOwnContact(): Promise<Booking[]> {
  return request({ method: 'POST', url: '/bookings/contact', data: {}, signedIn: true });
}

export function fetchDisclosures(): Promise<Disclosure[]> {
  return request({ url: '/bookings/disclosures', signedIn: true });
}
