import { failureKind, failureMessage } from '@/lib/api/failure';
import { deletePlace, fetchPlaces, patchPlace, postPlace } from '@/lib/api/saved-places';
import { savedPlacesFile } from '@/lib/device/kept-files';
import type { NewPlace, SavedPlace } from '@/lib/domain/places/saved-place';
import { t } from '@/lib/i18n';

import { personal } from '../personal/store';
import { including, ownRecord, removeFrom } from '../session/own-record';
import { signedInUid } from '../session/signed-in';

/** A change to one place. It holds what was typed, so trying again is one tap. */
interface Change {
  what: 'save' | 'delete';
  /** The place's id, or the label of a new one. A later change to the same place takes this one's place. */
  key: string;
  label: string;
  write(again: boolean): Promise<void>;
  /** Whether a list shows it done, or no longer wanted. */
  isSettledIn(places: readonly SavedPlace[]): boolean;
}

/** A change that was rolled back. Until the list has been read again, it may be only its reply that was lost. */
interface Setback {
  change: Change;
  message: string;
  isSure: boolean;
}

interface SetbackNotice {
  key: string;
  title: string;
  message: string;
  onRetry: () => void;
  onDismiss: () => void;
}

export const savedPlaces = ownRecord<SavedPlace[]>({
  name: 'places',
  blank: [],
  async fetch() {
    const asked = setbacks.get();
    const places = await fetchPlaces();
    settleBy(places, asked);
    return places;
  },
  copy: savedPlacesFile,
});

const setbacks = personal<Setback[]>([]);

function forget({ key }: Change): void {
  setbacks.set(setbacks.get().filter(({ change }) => change.key !== key));
}

async function attempt(change: Change, again = false): Promise<void> {
  const uid = signedInUid.get();
  forget(change);
  try {
    await change.write(again);
    forget(change);
  } catch (error) {
    if (uid !== signedInUid.get()) return;
    const kind = failureKind(error);
    const message = kind === 'offline' || kind === 'timeout' ? t('saved.noAnswer') : failureMessage(error);
    forget(change);
    setbacks.set([...setbacks.get(), { change, message, isSure: kind === 'refusal' }]);
    await savedPlaces.refresh();
  }
}

/** Each time that the list is read, it shows which changes were made after all, and which were not. */
function settleBy(places: SavedPlace[], asked: readonly Setback[]): void {
  const standing = setbacks.get().filter(({ change }) => !change.isSettledIn(places));
  setbacks.set(standing.map((setback) => (asked.includes(setback) ? { ...setback, isSure: true } : setback)));
}

export function useSetbacks(): SetbackNotice[] {
  return setbacks.use().map(({ change, message, isSure }) => ({
    key: change.key,
    title: t(`saved.${isSure ? 'failed' : 'unsure'}.${change.what}`, { label: change.label }),
    message,
    onRetry: () => void attempt(change, true),
    onDismiss: () => forget(change),
  }));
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
  void attempt({
    what: 'save',
    key: place.label.toLowerCase(),
    label: place.label,
    isSettledIn: (places) => places.some(isIt),
    write: (again) =>
      savedPlaces.change(
        async (known) => {
          // An earlier try may have arrived, and only its reply been lost.
          const places = again ? await fetchPlaces() : known;
          return including(places.find(isIt) ?? (await postPlace(place)));
        },
        (places) => (places.some(isIt) ? places : [...places, unsaved]),
      ),
  });
}

/** Renames a place, or moves it. */
export function changePlace({ id, label }: SavedPlace, fields: Partial<NewPlace>): void {
  const guess = (places: SavedPlace[]): SavedPlace[] =>
    places.map((place) => (place.id === id ? { ...place, ...fields } : place));
  const differs = (place: SavedPlace): boolean =>
    Object.entries(fields).some(([field, value]) => place[field as keyof NewPlace] !== value);
  void attempt({
    what: 'save',
    key: id,
    label: fields.label ?? label,
    isSettledIn: (places) => !places.some((place) => place.id === id && differs(place)),
    write: () => savedPlaces.change(async () => including(await patchPlace(id, fields)), guess),
  });
}

export function removePlace({ id, label }: SavedPlace): void {
  void attempt({
    what: 'delete',
    key: id,
    label,
    isSettledIn: (places) => !places.some((place) => place.id === id),
    write: () => removeFrom(savedPlaces, id, deletePlace),
  });
}
