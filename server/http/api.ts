import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { Refusal } from '../refusal';
import { isOutage } from '../storage/outage';
import { parseInput } from './parse-input';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** A route with this `response` answers 204 when its handler returns. */
export const NO_CONTENT = { 204: z.undefined() };

/** Twenty long journeys, as an outlook request carries them, come to about half of this. */
const MAX_BODY_BYTES = 2_000_000;
const REQUEST_TIMEOUT_MS = 30_000;

const HTTP_REFUSALS: Record<number, [code: string, message: string]> = {
  400: ['malformed_request', 'The request is not well formed. Its address must be valid, and its body JSON.'],
  404: ['not_found', 'There is nothing at this address.'],
  413: ['too_large', `The request is larger than the limit of ${MAX_BODY_BYTES / 1e6} MB.`],
  415: ['not_json', 'Send the request as application/json.'],
  429: ['too_many_requests', 'That is too many requests. Wait a minute, then try again.'],
  500: ['server_error', 'Something went wrong at our end. Try again.'],
};

export function httpRefusal(status: number): Refusal {
  const [code, message] = HTTP_REFUSALS[status] ?? HTTP_REFUSALS[400];
  return new Refusal(status, { code, message });
}

function storageDown(): Refusal {
  const message =
    'Accounts and bookings are unavailable just now, but you can still search. Try again in a few minutes.';
  return new Refusal(503, { code: 'unavailable', message });
}

/** What to tell the caller of any error. One that is our own fault is logged. */
export function refusalFor(error: FastifyError, request: FastifyRequest): Refusal {
  if (isOutage(error)) {
    request.log.error({ err: error }, 'the database is unavailable');
    return storageDown();
  }
  const refusal = error instanceof Refusal ? error : httpRefusal(Math.min(error.statusCode ?? 500, 500));
  if (refusal.status === 500) request.log.error({ err: error }, 'request failed');
  return refusal;
}

function refuse(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, body } = refusalFor(error, request);
  if (status === 503) reply.header('retry-after', 1);
  void reply.status(status).type('application/json').send(body);
}

/** Fastify with zod validation, and every error answered as a refusal. Each feature adds its own routes. */
export function createApi(options: FastifyServerOptions = {}): Api {
  const api = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: refuse,
    // Fastify's own lines hold the whole URL.
    logController: new LogController({ disableRequestLogging: true }),
    ...options,
  }).withTypeProvider<ZodTypeProvider>();

  // `fetch` sends text when it is given no type, and must be told so.
  api.removeContentTypeParser('text/plain');
  // A call with nothing to say, such as DELETE, may still announce JSON.
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : parseJson(request, text, done),
  );
  api.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input: unknown) => {
    try {
      return { value: parseInput(schema, input) };
    } catch (error) {
      return { error: httpPart === 'params' ? httpRefusal(404) : (error as Error) };
    }
  });
  api.addHook('preHandler', async (request, reply) => {
    if (request.routeOptions.schema?.response === NO_CONTENT) reply.status(204);
  });
  api.setSerializerCompiler(() => JSON.stringify);
  api.setErrorHandler(refuse);
  return api;
}
