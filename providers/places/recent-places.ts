import { recentPlacesFile } from '@/lib/device/kept-files';
import type { PlaceMatch } from '@/lib/domain/places/place';

import { personal } from '../personal/store';

const MAX_RECENT = 8;
const NONE: PlaceMatch[] = [];

/** The latest first. They never leave the device. */
export const recentPlaces = personal(NONE, recentPlacesFile);

export function rememberPlace(place: PlaceMatch): void {
  const others = recentPlaces.get().filter(({ lat, lon }) => lat !== place.lat || lon !== place.lon);
  recentPlaces.set([place, ...others].slice(0, MAX_RECENT));
}

export function forgetPlaces(): void {
  recentPlaces.set(NONE);
}
