import { z } from 'zod';

import { MAX_SEARCH_LENGTH, MIN_SEARCH_LENGTH, PLACE_KINDS, placeMatchSchema } from '@/lib/domain/places/place';

import type { Api } from '../http/api';
import type { Gazetteer } from './gazetteer';

const TOO_SHORT = `Type at least ${MIN_SEARCH_LENGTH} characters.`;

export function registerPlaceSearch(api: Api, { gazetteer }: { gazetteer: () => Gazetteer }): void {
  api.get(
    '/places/search',
    {
      schema: {
        summary: 'Find places by name or postcode',
        querystring: z.object({
          q: z
            .string(TOO_SHORT)
            .trim()
            .min(MIN_SEARCH_LENGTH, TOO_SHORT)
            .max(MAX_SEARCH_LENGTH, `Type at most ${MAX_SEARCH_LENGTH} characters.`),
        }),
        response: { 200: z.array(placeMatchSchema) },
      },
    },
    (request) => gazetteer().search(request.query.q),
  );

  api.get(
    '/places/kinds',
    { schema: { summary: 'The kinds of place that can be found', response: { 200: z.array(z.enum(PLACE_KINDS)) } } },
    () => gazetteer().kinds(),
  );
}
