import { z } from 'zod';
import { create } from 'zustand';

import { deletePlace, fetchPlaces, patchPlace, postPlace } from '@/lib/api/saved-places';
import { kept } from '@/lib/device/kept';
import { savedPlaceSchema, type NewPlace, type SavedPlace } from '@/lib/domain/saved-place';

import { ownList, UNLOADED, type ListStatus } from './own-list';

export const useSavedPlaces = create<ListStatus & { places: SavedPlace[] }>(() => ({ ...UNLOADED, places: [] }));

const list = ownList<SavedPlace>({
  fetch: fetchPlaces,
  publish: (places) => useSavedPlaces.setState({ places }),
  report: useSavedPlaces.setState,
  copy: kept('places', z.object({ uid: z.string(), items: z.array(savedPlaceSchema) })),
});

export const refreshPlaces = list.refresh;

const UNSAVED = 'unsaved-';
let added = 0;

/** The server has yet to give it an id, so it can't be renamed or deleted. */
export function isUnsaved(place: SavedPlace): boolean {
  return place.id.startsWith(UNSAVED);
}

export function addPlace(place: NewPlace): Promise<void> {
  const unsaved = { ...place, id: `${UNSAVED}${(added += 1)}`, uid: '', area: null, createdAt: '' };
  return list.change(
    async (places) => [...places, await postPlace(place)],
    (places) => [...places, unsaved],
  );
}

export function renamePlace(id: string, label: string): Promise<void> {
  const renamed = (places: SavedPlace[]): SavedPlace[] =>
    places.map((place) => (place.id === id ? { ...place, label } : place));
  return list.change((places) => patchPlace(id, { label }).then(() => renamed(places)), renamed);
}

export function removePlace(id: string): Promise<void> {
  const remaining = (places: SavedPlace[]): SavedPlace[] => places.filter((place) => place.id !== id);
  return list.change((places) => deletePlace(id).then(() => remaining(places)), remaining);
}
