import { resolve } from 'node:path';

import fastifyStatic from '@fastify/static';

import { httpRefusal, type Api } from './api';

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}\./;

/** Serves the web build, and its one page at every address that a browser asks for and no route answers. */
export async function registerWebApp(api: Api, folder: string | undefined): Promise<void> {
  if (folder) {
    await api.register(fastifyStatic, {
      root: resolve(folder),
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, path) => {
        reply.header('cache-control', NAMED_BY_CONTENT.test(path) ? 'max-age=31536000, immutable' : 'no-cache');
      },
    });
  }
  api.setNotFoundHandler((request, reply) => {
    if (!folder || request.method !== 'GET' || !request.headers.accept?.includes('text/html')) throw httpRefusal(404);
    return reply.sendFile('index.html');
  });
}
