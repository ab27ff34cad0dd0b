import { z } from 'zod';
import { create } from 'zustand';

import { kept } from '@/lib/device/kept';
import { placeMatchSchema, type PlaceMatch } from '@/lib/domain/places/place';

import { travellerLeft } from './session';

const MAX_RECENT = 8;

const keptRecent = kept('recent-places', z.array(placeMatchSchema));

/** The latest first. They never leave the device. */
export const useRecentPlaces = create<{ places: PlaceMatch[] }>(() => ({ places: keptRecent.read() ?? [] }));

export function rememberPlace(place: PlaceMatch): void {
  const others = useRecentPlaces.getState().places.filter(({ lat, lon }) => lat !== place.lat || lon !== place.lon);
  const places = [place, ...others].slice(0, MAX_RECENT);
  useRecentPlaces.setState({ places });
  keptRecent.write(places);
}

export function forgetPlaces(): void {
  useRecentPlaces.setState({ places: [] });
  keptRecent.clear();
}

travellerLeft.listen(forgetPlaces);
