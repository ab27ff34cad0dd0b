import { z } from 'zod';

import { typedInstantSchema } from '@/lib/domain/instant';
import { boardSchema, departureCallsSchema, departureSchema } from '@/lib/domain/stops/board';
import { MOST_NEARBY_STOPS, nearbyStopSchema } from '@/lib/domain/stops/stop';

import type { Clock } from '../clock';
import type { Api } from '../http/api';
import { pointQuerySchema } from '../http/point-query';
import { NONE } from '../model/schedule';
import { Refusal } from '../refusal';
import type { Boards } from './boards';
import type { StopDirectory } from './directory';

interface StopDeps {
  network(): { stops: StopDirectory; boards: Boards };
  clock: Clock;
}

/** In seconds. The plus of an offset that was not escaped in the address arrives as a space. */
const momentSchema = z
  .string()
  .overwrite((text) => text.replace(/ (?=\d\d:\d\d$)/, '+'))
  .pipe(typedInstantSchema)
  .transform((text) => Date.parse(text) / 1000);

const params = z.object({ id: z.string() });
const boardQuery = z.object({
  time: z
    .string()
    .transform((text) => text || undefined)
    .pipe(momentSchema.optional())
    .optional(),
});

export function registerStopRoutes(api: Api, { network, clock }: StopDeps): void {
  const now = (): number => clock.now().getTime() / 1000;
  const stopOf = (id: string): number => {
    const stop = network().stops.find(id);
    if (stop !== NONE) return stop;
    throw new Refusal(404, { code: 'not_found', message: 'That stop is not in our timetables.' });
  };
  const onRequest = async (_: unknown, reply: { header(name: string, value: string): unknown }): Promise<void> => {
    reply.header('cache-control', 'no-store');
  };

  api.get(
    '/stops/nearby',
    {
      onRequest,
      schema: {
        summary: 'The nearest stops and stations, nearest first',
        querystring: pointQuerySchema.extend({
          limit: z.coerce.number().int().min(1).max(MOST_NEARBY_STOPS).default(10),
        }),
        response: { 200: z.array(nearbyStopSchema) },
      },
    },
    ({ query }) => network().stops.nearby(query, query.limit),
  );

  api.get(
    '/stops/:id/departures',
    {
      onRequest,
      schema: {
        summary: 'The next 20 calls where one can board, within 24 hours',
        params,
        querystring: boardQuery,
        response: { 200: z.array(departureSchema) },
      },
    },
    ({ params, query }) => network().boards.departures(stopOf(params.id), query.time ?? now()),
  );

  api.get(
    '/stops/:id',
    {
      onRequest,
      schema: {
        summary: 'A stop, with its alerts and departures',
        params,
        querystring: boardQuery,
        response: { 200: boardSchema },
      },
    },
    ({ params, query }) => network().boards.board(stopOf(params.id), query.time ?? now(), now()),
  );

  api.get(
    '/stops/:id/calls',
    {
      onRequest,
      schema: {
        summary: 'Every call of one departure from a stop',
        params,
        querystring: z.object({ tripId: z.string(), departAt: momentSchema }),
        response: { 200: departureCallsSchema },
      },
    },
    ({ params, query }) => {
      const calls = network().boards.calls(stopOf(params.id), query.tripId, query.departAt, now());
      if (calls) return calls;
      throw new Refusal(404, { code: 'not_found', message: 'That departure is no longer in the timetable.' });
    },
  );
}
