import type { FastifyRequest } from 'fastify';

import type { Api } from './api';

/** The signed-in user's id, or a 401. */
export type Authenticate = (request: FastifyRequest) => Promise<string>;

/** Adds routes that tell a guest to sign in, before telling them what else is wrong. */
export async function registerSignedIn(
  api: Api,
  authenticate: Authenticate,
  register: (scope: Api) => void,
): Promise<void> {
  // Not `onRequest`, which would ask the database before the rate limit has had its say.
  await api.register(async (scope: Api) => register(scope.addHook('preValidation', authenticate)));
}
