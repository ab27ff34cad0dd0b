import { z } from 'zod';

import type { Api } from '../http/api';
import type { Tiles } from './tiles';

const TYPE = 'application/vnd.mapbox-vector-tile';
const LAST_ZOOM = 22;
/** Counted apart from an address's other requests, so that panning a map never costs anyone a search. */
const TILE_RATE = { rateLimit: { max: 600, timeWindow: '1 minute' } };

const whole = z
  .string()
  .regex(/^\d{1,7}$/)
  .transform(Number);
const params = z
  .object({ z: whole, x: whole, y: whole })
  .refine((tile) => tile.z <= LAST_ZOOM && Math.max(tile.x, tile.y) < 2 ** tile.z);

export function registerTileRoute(api: Api, { tiles }: { tiles: () => Tiles }): void {
  const schema = { summary: 'A Mapbox vector tile of the loaded streets, or else of the lines and stops', params };
  const compress = { customTypes: /vector-tile/, encodings: ['gzip' as const], zlibOptions: { level: 6 } };
  api.get('/tiles/:z/:x/:y.pbf', { schema, config: TILE_RATE, compress }, ({ params: tile }, reply) => {
    const bytes = tiles().cut(tile.z, tile.x, tile.y);
    // The app's address for them changes with each import.
    reply.type(TYPE).header('cache-control', 'public, max-age=86400');
    return reply.send(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
  });
}
