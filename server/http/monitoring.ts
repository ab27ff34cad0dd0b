import type { FastifyRequest } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { z } from 'zod';

import { Refusal } from '../refusal';
import { isSameSecret } from '../secrets';
import type { Storage } from '../storage/storage';
import { httpRefusal, type Api } from './api';

const okSchema = z.object({ status: z.literal('ok') });
const processMetrics = new Registry();
collectDefaultMetrics({ register: processMetrics });

/** Coming from loopback proves nothing, since everything does that comes through a proxy on this host. */
function mayReadMetrics(request: FastifyRequest, token: string | undefined): boolean {
  return token !== undefined && isSameSecret(request.headers.authorization ?? '', `Bearer ${token}`);
}

/** The request log, metrics, health and readiness. Features add their own metrics to what it returns. */
export function registerMonitoring(api: Api, { db, jobs }: Storage, metricsToken: string | undefined): Registry {
  const metrics = Registry.merge([processMetrics]);
  const seconds = new Histogram({
    name: 'forthway_request_seconds',
    help: 'Time taken to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers: [metrics],
  });
  const failingJobs: Gauge = new Gauge({
    name: 'forthway_failing_jobs',
    help: 'Jobs that keep failing, on all instances together. The log names them.',
    collect: async () => failingJobs.set(await jobs.countFailing()),
    registers: [metrics],
  });

  // The route's pattern, never the URL: a query holds places, and a path may hold a secret link.
  api.addHook('onResponse', async (request, reply) => {
    const labels = { method: request.method, route: request.routeOptions.url ?? 'other', status: reply.statusCode };
    seconds.observe(labels, reply.elapsedTime / 1000);
    request.log[labels.route === '/*' ? 'debug' : 'info']({ ...labels, ms: Math.round(reply.elapsedTime) }, 'request');
  });

  const probe = { schema: { response: { 200: okSchema } }, config: { rateLimit: false } } as const;
  api.get('/health', probe, () => ({ status: 'ok' as const }));
  api.get('/ready', probe, async () => {
    await db.execute('select 1').catch(() => {
      throw new Refusal(503, { code: 'not_ready', message: 'The database can’t be reached.' });
    });
    return { status: 'ok' as const };
  });
  api.get('/metrics', { schema: { hide: true } }, async (request, reply) => {
    if (!mayReadMetrics(request, metricsToken)) throw httpRefusal(404);
    return reply.type(metrics.contentType).send(await metrics.metrics());
  });
  return metrics;
}
