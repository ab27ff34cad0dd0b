import { z } from 'zod';
import { create } from 'zustand';

import { failureKind, failureMessage } from '@/lib/api/failure';
import { deletePlace, fetchPlaces, patchPlace, postPlace } from '@/lib/api/saved-places';
import { kept } from '@/lib/device/kept';
import { savedPlaceSchema, type NewPlace, type SavedPlace } from '@/lib/domain/places/saved-place';

import { ownList, UNLOADED, type ListStatus } from './own-list';
import { onTravellerChange } from './session';

/** A change that was rolled back. It holds what was typed, so trying again is one tap. */
interface Setback {
  what: 'notSaved' | 'notDeleted';
  label: string;
  message: string;
  retry: () => void;
}

export const useSavedPlaces = create<ListStatus & { places: SavedPlace[]; setbacks: Setback[] }>(() => ({
  ...UNLOADED,
  places: [],
  setbacks: [],
}));

const list = ownList<SavedPlace>({
  fetch: fetchPlaces,
  publish: (places) => useSavedPlaces.setState({ places }),
  report: useSavedPlaces.setState,
  copy: kept('places', z.object({ uid: z.string(), items: z.array(savedPlaceSchema) })),
});

export const refreshPlaces = list.refresh;

onTravellerChange(() => useSavedPlaces.setState({ setbacks: [] }));

function attempt(what: Setback['what'], label: string, write: (again: boolean) => Promise<void>, again = false): void {
  useSavedPlaces.setState(({ setbacks }) => ({ setbacks: setbacks.filter((other) => other.label !== label) }));
  write(again).catch((error: unknown) => {
    if (failureKind(error) === 'cancelled') return;
    const setback = { what, label, message: failureMessage(error), retry: () => attempt(what, label, write, true) };
    useSavedPlaces.setState(({ setbacks }) => ({ setbacks: [...setbacks, setback] }));
  });
}

const UNSAVED = 'unsaved-';
let added = 0;

/** The server has yet to give it an id, so it can't be renamed or deleted. */
export function isUnsaved(place: SavedPlace): boolean {
  return place.id.startsWith(UNSAVED);
}

export function addPlace(place: NewPlace): void {
  const unsaved = { ...place, id: `${UNSAVED}${(added += 1)}`, uid: '', area: null, createdAt: '' };
  const isIt = ({ label, lat, lon }: SavedPlace): boolean =>
    label === place.label && lat === place.lat && lon === place.lon;
  attempt('notSaved', place.label, (again) =>
    list.change(
      async (known) => {
        // An earlier try may have arrived, and only its reply been lost.
        const places = again ? await fetchPlaces() : known;
        return places.some(isIt) ? places : [...places, await postPlace(place)];
      },
      (places) => (places.some(isIt) ? places : [...places, unsaved]),
    ),
  );
}

export function renamePlace({ id }: SavedPlace, label: string): void {
  const renamed = (places: SavedPlace[]): SavedPlace[] =>
    places.map((place) => (place.id === id ? { ...place, label } : place));
  attempt('notSaved', label, () =>
    list.change((places) => patchPlace(id, { label }).then(() => renamed(places)), renamed),
  );
}

export function removePlace({ id, label }: SavedPlace): void {
  attempt('notDeleted', label, () => list.remove(id, deletePlace));
}
