import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { refusalSchema } from '@/lib/domain/refusal';
import manifest from '@/package.json' with { type: 'json' };

import type { Api } from './api';

/** Publishes the zod schemas of every route that is registered after it. */
export async function registerOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Forthway', version: manifest.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      security: [{}, { bearer: [] }],
    },
    transform: (route) => {
      const response = { '4xx': refusalSchema, ...(route.schema?.response as object | undefined) };
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
    },
  });
  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
}
