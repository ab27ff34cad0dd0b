import { z } from 'zod';

import { MAX_REALTIME_TRIPS, realtimeUpdateSchema } from '@/lib/domain/journey/realtime';
import { vehicleQuerySchema, vehicleReplySchema } from '@/lib/domain/journey/vehicle-position';

import type { Api } from '../http/api';
import { dayOfDate } from '../model/schedule';
import type { LiveFeeds } from './live-feeds';

const MAX_DATES = 10;
const NEEDS_TRIPS = 'Name the trips, as tripIds=a,b.';

const querySchema = z.object({
  /** Separated by commas, or repeated. An id that itself holds commas is found wherever it stands in the list. */
  tripIds: z
    .union([z.string(), z.array(z.string())], NEEDS_TRIPS)
    .transform((given) => [given].flat().flatMap((list) => list.split(',')))
    .refine((pieces) => pieces.some((piece) => piece.trim()), NEEDS_TRIPS)
    .refine((pieces) => pieces.length <= MAX_REALTIME_TRIPS, `Ask about at most ${MAX_REALTIME_TRIPS} trips at once.`),
  /** Service days, separated by commas. Without them, the runs about now are meant. */
  dates: z
    .string()
    .transform((list) => [...new Set(list.split(',').map((date) => date.trim()))])
    .pipe(
      z
        .array(z.iso.date('Give dates as 2027-06-01,2027-06-02.'))
        .max(MAX_DATES, `Ask about at most ${MAX_DATES} dates at once.`),
    )
    .optional(),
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
    return live().updates(possibleIds(request.query.tripIds), request.query.dates?.map(dayOfDate));
  });
  api.get(
    '/vehicle',
    { schema: { querystring: vehicleQuerySchema, response: { 200: vehicleReplySchema } } },
    (request, reply) => {
      reply.header('cache-control', 'no-store');
      return { vehicle: live().vehicle(request.query) };
    },
  );
}
