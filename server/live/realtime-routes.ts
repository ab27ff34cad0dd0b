import { z } from 'zod';

import { MAX_REALTIME_TRIPS, realtimeUpdateSchema } from '@/lib/domain/journey/realtime';

import type { Api } from '../http/api';
import type { LiveFeeds } from './live-feeds';

const NEEDS_TRIPS = 'Name the trips, as tripIds=a,b.';

const querySchema = z.object({
  /** Separated by commas, or repeated. An id that itself holds commas is found wherever it stands in the list. */
  tripIds: z
    .union([z.string(), z.array(z.string())], NEEDS_TRIPS)
    .transform((given) => [given].flat().flatMap((list) => list.split(',')))
    .refine((pieces) => pieces.some((piece) => piece.trim()), NEEDS_TRIPS)
    .refine((pieces) => pieces.length <= MAX_REALTIME_TRIPS, `Ask about at most ${MAX_REALTIME_TRIPS} trips at once.`),
});

const MAX_PIECES_IN_AN_ID = 6;

function possibleIds(pieces: readonly string[]): string[] {
  const ids = pieces.flatMap((_, first) =>
    pieces.slice(first, first + MAX_PIECES_IN_AN_ID).map((_, more) =>
      pieces
        .slice(first, first + more + 1)
        .join()
        .trim(),
    ),
  );
  return [...new Set(ids)];
}

/** `live` is asked each time, because a new timetable brings its own feeds. */
export function registerRealtimeRoutes(api: Api, { live }: { live: () => LiveFeeds }): void {
  const schema = { querystring: querySchema, response: { 200: z.array(realtimeUpdateSchema) } };
  api.get('/realtime', { schema }, (request, reply) => {
    reply.header('cache-control', 'no-store');
    return live().updates(possibleIds(request.query.tripIds));
  });
}
