import { STATUS_CODES } from 'node:http';

import Fastify, {
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type FastifyServerOptions,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import {
  hasZodFastifySchemaValidationErrors,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';

import { Refusal } from '../refusal';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

function refusalFor(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const [issue] = error.validation;
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || undefined;
    return new Refusal(422, { code: 'invalid_input', message: issue.message ?? error.message, field });
  }
  const status = error.statusCode ?? 500;
  if (status >= 500) return new Refusal(500, { code: 'server_error', message: 'Something went wrong. Try again.' });
  return new Refusal(status, { code: 'bad_request', message: STATUS_CODES[status] ?? error.message });
}

/** Fastify with zod validation, and every error answered as a refusal. Routes are added by each feature. */
export function createApi(options: FastifyServerOptions = {}): Api {
  const api = Fastify(options).withTypeProvider<ZodTypeProvider>();
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(() => JSON.stringify);
  api.setErrorHandler((error: FastifyError, request, reply) => {
    const { status, body } = refusalFor(error);
    if (status === 500) request.log.error({ err: error }, 'request failed');
    return reply.status(status).send(body);
  });
  return api;
}
