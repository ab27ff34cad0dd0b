import { z } from 'zod';

import { newPlaceSchema, savedPlaceSchema } from '@/lib/domain/places/saved-place';

import { NO_CONTENT, type Api } from '../http/api';
import { recordParams as params } from '../http/records';
import type { Authenticate } from '../http/signed-in';
import type { SavedPlaces } from './saved-places';

export function registerSavedPlaces(api: Api, places: SavedPlaces, authenticate: Authenticate): void {
  const response = { 200: savedPlaceSchema };

  api.get('/places', { schema: { response: { 200: z.array(savedPlaceSchema) } } }, async (request) =>
    places.list(await authenticate(request)),
  );
  api.post('/places', { schema: { body: newPlaceSchema, response } }, async (request) =>
    places.add(await authenticate(request), request.body),
  );
  api.patch('/places/:id', { schema: { params, body: newPlaceSchema.partial(), response } }, async (request) =>
    places.change(await authenticate(request), request.params.id, request.body),
  );
  api.delete('/places/:id', { schema: { params, response: NO_CONTENT } }, async (request) => {
    await places.remove(await authenticate(request), request.params.id);
  });
}
