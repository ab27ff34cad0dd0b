import { createHash } from 'node:crypto';

import { z } from 'zod';

import { councilAreaSchema } from '@/lib/domain/region/council-area';
import type { Region } from '@/lib/domain/region/region';

import type { Api } from '../http/api';
import { pointQuerySchema } from '../http/point-query';

interface Published {
  json: Buffer;
  etag: string;
}

/** Official boundaries run to megabytes, so each set is written out once. */
const published = new WeakMap<Region, Published>();

function publish(region: Region): Published {
  const known = published.get(region);
  if (known) return known;
  const json = Buffer.from(JSON.stringify(region.boundaries));
  const made = { json, etag: `"${createHash('sha256').update(json).digest('base64url')}"` };
  published.set(region, made);
  return made;
}

const locatedSchema = z.object({
  inside: z.boolean(),
  area: councilAreaSchema.nullable(),
  unsure: z.literal(true).optional().describe('The point is within the known error of the bundled boundaries.'),
});

export function registerRegionRoutes(api: Api, { region }: { region: () => Region }): void {
  api.get('/region', { schema: { summary: 'The boundaries in force, as GeoJSON' } }, (request, reply) => {
    const { json, etag } = publish(region());
    reply.headers({ etag, 'cache-control': 'no-cache' });
    if (request.headers['if-none-match']?.includes(etag)) return reply.status(304).send();
    return reply.type('application/json').send(json);
  });

  api.get(
    '/region/locate',
    {
      schema: {
        summary: 'The council area that a point is in',
        querystring: pointQuerySchema,
        response: { 200: locatedSchema },
      },
    },
    (request) => {
      const area = region().locate(request.query);
      return { inside: area !== null, area, ...(region().doubtM(request.query) > 0 && { unsure: true as const }) };
    },
  );
}
