import type { Credentials, LinkResult, Registration, Tokens } from '../domain/contact/account';
import { request } from './client';

/** How the traveller shows again that the account is theirs. */
export interface Proving {
  /** `given`: they came through an e-mail link just now. `link`: they have no password. */
  by: 'given' | 'password' | 'link';
  email: string;
  sendLink: () => Promise<void>;
}

export function logIn(credentials: Credentials): Promise<Tokens> {
  return request({ method: 'POST', url: '/auth/login', data: credentials });
}

export function register(registration: Registration): Promise<Tokens> {
  return request({ method: 'POST', url: '/auth/register', data: registration });
}

export function logOut(refreshToken: string): Promise<void> {
  return request({ method: 'POST', url: '/auth/logout', data: { refreshToken } });
}

export function requestLink(email: string): Promise<void> {
  return request({ method: 'POST', url: '/auth/link', data: { email } });
}

/** A device that is signed in says so, since proving an address anywhere else ends its other sign-ins. */
export function verifyLink(code: string, signedIn: boolean): Promise<LinkResult> {
  return request({ method: 'POST', url: '/auth/link/verify', data: { code }, signedIn });
}
