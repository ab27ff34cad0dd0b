import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import { distanceM, type LatLon } from '@/lib/domain/geo';
import { journeyOptionSchema, type JourneyOption } from '@/lib/domain/journey/journey';
import { outlookRequestSchema, outlookSchema } from '@/lib/domain/journey/outlook';
import { journeyQuerySchema, type JourneyQuery, openRequestSchema } from '@/lib/domain/journey/query';
import { checkQuery } from '@/lib/domain/journey/query-check';
import {
  choiceSchema,
  choicesRequestSchema,
  openOutingSchema,
  outingQuerySchema,
  outingSchema,
} from '@/lib/domain/outing/outing';
import type { Region } from '@/lib/domain/region/region';

import type { Clock } from '../clock';
import type { Api } from '../http/api';
import { furthestDoorM } from '../planning/door';
import { Refusal } from '../refusal';
import type { Turns } from '../turns';
import type { SearchReply, SearchTask } from './search-task';
import { isAuthentic } from './signature';

export interface JourneyDeps {
  network(): { region: Region; answer(task: SearchTask): Promise<SearchReply> };
  clock: Clock;
  signingKey: string;
  /** As many at once as there are threads that search. */
  turns: Turns;
  /** Hears of each search that was answered: the area of its start, or else of its end, and what it offered. */
  onSearch?(areaCode: string, offered: NonNullable<SearchReply['offered']>): void;
}

type Searcher = (query: JourneyQuery, ip: string) => Promise<JourneyOption[]>;

const SEARCH_RATE = { rateLimit: { max: 300, timeWindow: '1 minute' } };
/** A leg's ends and the query's are rounded apart. */
const SAME_PLACE_M = 50;

function journeyInvalid(field: string, message: string): Refusal {
  return new Refusal(422, { code: 'journey_invalid', message, field });
}

/** A re-plan skips the region rule, so it must start on its journey and keep the destination. */
function continues({ from, to }: JourneyQuery, { legs }: JourneyOption): boolean {
  const points = legs.flatMap((leg) => [leg.from, ...leg.stops]);
  const destination = legs[legs.length - 1].to;
  const isAt = (point: LatLon, asked: LatLon): boolean =>
    distanceM(point, asked) <= SAME_PLACE_M + furthestDoorM(asked);
  return points.some((point) => isAt(point, from)) && isAt(destination, to);
}

function send(reply: FastifyReply, { status, json }: SearchReply): FastifyReply {
  return reply.status(status).type('application/json').send(json);
}

/** For the server's own use, so no rule of the region applies. A search that is refused finds nothing. */
export function searcherOf({ network, signingKey, turns }: JourneyDeps): Searcher {
  return async (query: JourneyQuery, ip: string): Promise<JourneyOption[]> => {
    const { status, json } = await turns.take(ip, () => network().answer({ query, signingKey }));
    return status === 200 ? (JSON.parse(json) as JourneyOption[]) : [];
  };
}

export function registerJourneyRoutes(api: Api, { network, clock, signingKey, turns, onSearch }: JourneyDeps): void {
  const answer = (ip: string, task: SearchTask): Promise<SearchReply> => turns.take(ip, () => network().answer(task));
  const requireAuthentic = (journeys: JourneyOption[], field: string): void => {
    if (journeys.every((journey) => isAuthentic(journey, signingKey))) return;
    throw journeyInvalid(field, 'That journey is not one that we offered. Search again.');
  };

  const search = async (ip: string, query: JourneyQuery, task: SearchTask): Promise<SearchReply> => {
    const { region } = network();
    const refusal = checkQuery(query, { region, now: clock.now() });
    if (refusal) throw new Refusal(422, refusal);
    const found = await answer(ip, task);
    if (found.offered) onSearch?.((region.locate(query.from) ?? region.locate(query.to))?.code ?? '', found.offered);
    return found;
  };

  api.post(
    '/journeys/search',
    { schema: { body: journeyQuerySchema, response: { 200: z.array(journeyOptionSchema) } }, config: SEARCH_RATE },
    async ({ body: query, ip }, reply) => {
      if (query.replanOf) {
        requireAuthentic([query.replanOf], 'replanOf');
        if (!continues(query, query.replanOf)) {
          throw journeyInvalid('replanOf', 'A re-plan must start on its journey, and keep its destination.');
        }
      }
      return send(reply, await search(ip, query, { query, signingKey }));
    },
  );

  api.post(
    '/journeys/open',
    { schema: { body: openRequestSchema, response: { 200: journeyOptionSchema } }, config: SEARCH_RATE },
    async ({ body: open, ip }, reply) => send(reply, await answer(ip, { open, signingKey })),
  );

  api.post(
    '/journeys/there-and-back',
    { schema: { body: outingQuerySchema, response: { 200: z.array(outingSchema) } }, config: SEARCH_RATE },
    async ({ body: outings, ip }, reply) => send(reply, await search(ip, outings, { outings, signingKey })),
  );

  api.post(
    '/journeys/there-and-back/open',
    { schema: { body: openOutingSchema, response: { 200: outingSchema } }, config: SEARCH_RATE },
    async ({ body: outing, ip }, reply) => send(reply, await answer(ip, { outing, signingKey })),
  );

  api.post(
    '/journeys/there-and-back/choices',
    { schema: { body: choicesRequestSchema, response: { 200: z.array(choiceSchema) } }, config: SEARCH_RATE },
    async ({ body: choices, ip }, reply) => send(reply, await search(ip, choices, { choices, signingKey })),
  );

  api.post(
    '/journeys/outlook',
    { schema: { body: outlookRequestSchema, response: { 200: z.array(outlookSchema) } }, config: SEARCH_RATE },
    async ({ body: outlook, ip }, reply) => {
      requireAuthentic(outlook.journeys, 'journeys');
      return send(reply, await answer(ip, { outlook }));
    },
  );
}
