import type { InjectOptions } from 'fastify';

import type { Tokens } from '@/lib/domain/contact/account';

import type { Api } from '../http/api';

export type Call = (
  route: `${string} /${string}`,
  payload?: object,
  device?: Tokens,
  headers?: Record<string, string>,
) => Promise<{ status: number; body: unknown }>;

/** Calls a route as the app would: `call('PATCH /me', { phone }, device)`. */
export function callerOf(api: Api): Call {
  return async (route, payload, device, headers) => {
    const [method, url] = route.split(' ') as [InjectOptions['method'], string];
    const bearer = device && { authorization: `Bearer ${device.accessToken}` };
    const reply = await api.inject({ method, url, payload, headers: { ...headers, ...bearer } });
    return { status: reply.statusCode, body: reply.body ? reply.json() : null };
  };
}
