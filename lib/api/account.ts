import type { EmailChange, PasswordChange, Proof, Tokens } from '../domain/contact/account';
import type { NewPassenger, ProfileChange, SavedPassenger, UserProfile } from '../domain/contact/profile';
import { request } from './client';

export function fetchProfile(): Promise<UserProfile> {
  return request({ url: '/me', signedIn: true });
}

/** Finds out whose tokens these are, before the device holds them. */
export function fetchProfileOf({ accessToken }: Tokens): Promise<UserProfile> {
  return request({ url: '/me', headers: { Authorization: `Bearer ${accessToken}` } });
}

export function patchProfile(change: ProfileChange): Promise<UserProfile> {
  return request({ method: 'PATCH', url: '/me', data: change, signedIn: true });
}

export function postPassword(change: PasswordChange): Promise<void> {
  return request({ method: 'POST', url: '/me/password', data: change, signedIn: true });
}

export function postEmail(change: EmailChange): Promise<void> {
  return request({ method: 'POST', url: '/me/email', data: change, signedIn: true });
}

export function fetchExport(): Promise<unknown> {
  return request({ url: '/me/export', signedIn: true });
}

export function deleteAccount(proof: Proof): Promise<void> {
  return request({ method: 'DELETE', url: '/account', data: proof, signedIn: true });
}

export function fetchPassengers(): Promise<SavedPassenger[]> {
  return request({ url: '/me/passengers', signedIn: true });
}

export function postPassenger(passenger: NewPassenger): Promise<SavedPassenger> {
  return request({ method: 'POST', url: '/me/passengers', data: passenger, signedIn: true });
}

export function patchPassenger(id: string, passenger: Partial<NewPassenger>): Promise<SavedPassenger> {
  return request({ method: 'PATCH', url: `/me/passengers/${id}`, data: passenger, signedIn: true });
}

export function deletePassenger(id: string): Promise<void> {
  return request({ method: 'DELETE', url: `/me/passengers/${id}`, signedIn: true });
}

export function putPushToken(token: string | null): Promise<void> {
  return request({ method: 'PUT', url: '/me/push-token', data: { token }, signedIn: true });
}
