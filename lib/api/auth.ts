import type { Credentials, LinkPreview, LinkResult, LinkUse, Registration, Tokens } from '../domain/contact/account';
import { request } from './client';

/** How the traveller shows again that the account is theirs. */
export interface Proving {
  /** `given`: they came through an e-mail link just now. `link`: they have no password. */
  by: 'given' | 'password' | 'link';
  email: string;
  sendLink: () => Promise<void>;
}

/** A link as it stands for this device. `replaces` is the address of another account that is signed in here. */
export type OpenedLink =
  | { is: 'used'; purpose: LinkResult['purpose'] }
  | (LinkPreview & { is: 'unused'; replaces: string | null; expected: boolean });

export function logIn(credentials: Credentials): Promise<Tokens> {
  return request({ method: 'POST', url: '/auth/login', data: credentials });
}

export function register(registration: Registration): Promise<Tokens> {
  return request({ method: 'POST', url: '/auth/register', data: registration });
}

export function logOut(refreshTokenHash: string): Promise<void> {
  return request({ method: 'POST', url: '/auth/logout', data: { refreshTokenHash } });
}

export function requestLink(email: string, reset: boolean): Promise<void> {
  return request({ method: 'POST', url: '/auth/link', data: { email, reset } });
}

/** A device that is signed in says so, since it need not give the password again. */
export function previewLink(code: string, signedIn: boolean): Promise<LinkPreview> {
  return request({ method: 'POST', url: '/auth/link/preview', data: { code }, signedIn });
}

export function verifyLink(use: LinkUse, signedIn: boolean): Promise<LinkResult> {
  return request({ method: 'POST', url: '/auth/link/verify', data: use, signedIn });
}

export function fetchStanding(uid: string): Promise<{ deleted: boolean }> {
  return request({ method: 'POST', url: '/auth/standing', data: { uid } });
}
