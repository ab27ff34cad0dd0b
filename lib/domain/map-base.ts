import { z } from 'zod';

import type { Atlas } from './region/atlas';

/** From this zoom on, the server's tiles have everything, and its names. */
export const FULL_ZOOM = 14;

export const ownTilesSchema = z.object({
  /** On this server, with `{z}`, `{x}` and `{y}` to fill in. */
  path: z.string(),
  /** To be shown on the map. */
  credit: z.string().nullable(),
});

/** What a map draws underneath its lines and markers. */
export interface MapBase {
  /** Null until it has loaded. */
  atlas: Atlas | null;
  /** A tile host's style, which takes the place of the server's own tiles. */
  styleUrl: string | null;
  tiles: z.infer<typeof ownTilesSchema> | null;
  /** Without a connection there are no tiles. */
  online: boolean;
  /** Its screen is on show, in an app that is. */
  inSight: boolean;
}
