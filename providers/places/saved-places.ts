import { failureMessage } from '@/lib/api/failure';
import { deletePlace, fetchPlaces, patchPlace, postPlace } from '@/lib/api/saved-places';
import { savedPlacesFile } from '@/lib/device/kept-files';
import type { NewPlace, SavedPlace } from '@/lib/domain/places/saved-place';

import { personal } from '../personal/store';
import { including, ownRecord, removeFrom } from '../session/own-record';
import { signedInUid } from '../session/signed-in';

/** A change that was rolled back. It holds what was typed, so trying again is one tap. */
interface Setback {
  what: 'notSaved' | 'notDeleted';
  label: string;
  message: string;
  retry: () => void;
}

export const savedPlaces = ownRecord<SavedPlace[]>({
  name: 'places',
  blank: [],
  fetch: fetchPlaces,
  copy: savedPlacesFile,
});

export const setbacks = personal<Setback[]>([]);

function attempt(what: Setback['what'], label: string, write: (again: boolean) => Promise<void>, again = false): void {
  const uid = signedInUid.get();
  setbacks.set(setbacks.get().filter((other) => other.label !== label));
  write(again).catch((error: unknown) => {
    const setback = { what, label, message: failureMessage(error), retry: () => attempt(what, label, write, true) };
    if (uid === signedInUid.get()) setbacks.set([...setbacks.get(), setback]);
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
    savedPlaces.change(
      async (known) => {
        // An earlier try may have arrived, and only its reply been lost.
        const places = again ? await fetchPlaces() : known;
        return including(places.find(isIt) ?? (await postPlace(place)));
      },
      (places) => (places.some(isIt) ? places : [...places, unsaved]),
    ),
  );
}

export function renamePlace({ id }: SavedPlace, label: string): void {
  const renamed = (places: SavedPlace[]): SavedPlace[] =>
    places.map((place) => (place.id === id ? { ...place, label } : place));
  attempt('notSaved', label, () => savedPlaces.change(() => patchPlace(id, { label }).then(() => renamed), renamed));
}

export function removePlace({ id, label }: SavedPlace): void {
  attempt('notDeleted', label, () => removeFrom(savedPlaces, id, deletePlace));
}
