import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';

import { httpRefusal, type Api } from './api';

/** For each address. A phone network puts many travellers behind one, and a busy one makes about 60. */
const REQUESTS_PER_MINUTE = 1200;

/** Security headers and the limit on each address's rate. Register it before any route. */
export async function registerProtection(api: Api, options: { limitsRate: boolean; hasTiles: boolean }): Promise<void> {
  // A map style names tile, glyph and sprite hosts of its own.
  const mapHosts = options.hasTiles ? ['https:'] : [];
  await api.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["'self'", ...mapHosts],
        imgSrc: ["'self'", 'data:', 'blob:', ...mapHosts],
        workerSrc: ["'self'", 'blob:'],
        // Paying redirects from one operator's form to the next, and then to the app.
        formAction: null,
        // It would blank the app over plain HTTP on any name but localhost.
        upgradeInsecureRequests: null,
      },
    },
    // The app watches the checkout window that it opened.
    crossOriginOpenerPolicy: false,
  });
  if (options.limitsRate) {
    await api.register(rateLimit, {
      max: REQUESTS_PER_MINUTE,
      timeWindow: '1 minute',
      errorResponseBuilder: () => httpRefusal(429),
    });
  }
  api.addHook('onRequest', async (request, reply) => {
    if (request.headers.authorization) reply.header('cache-control', 'no-store');
  });
}
