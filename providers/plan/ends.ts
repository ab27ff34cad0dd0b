import type { LatLon } from '@/lib/domain/geo';
import type { SearchEnd } from '@/lib/domain/journey/search-link';
import { describePoint } from '@/lib/domain/places/describe';
import type { LocationState } from '@/lib/domain/places/position';
import type { SavedPlace } from '@/lib/domain/places/saved-place';
import type { Atlas } from '@/lib/domain/region/atlas';
import { t } from '@/lib/i18n';

/** What the traveller chose for From or To. `here` follows the device's position, and `saved` the list of places. */
export type PlanEnd = SearchEnd | 'here' | { saved: SavedPlace } | { pin: LatLon } | null;

/** What the ends follow. */
export interface Surroundings {
  location: LocationState;
  places: readonly SavedPlace[];
  atlas: Atlas | null;
}

export function isPin(end: PlanEnd): boolean {
  return end !== null && end !== 'here' && 'pin' in end;
}

/** A place that is chosen while it is being saved has yet to get its id. */
function asItStands({ id, label, lat, lon }: SavedPlace, places: readonly SavedPlace[]): SavedPlace | undefined {
  const isSame = (place: SavedPlace): boolean => place.label === label && place.lat === lat && place.lon === lon;
  return places.find((place) => place.id === id) ?? places.find(isSame);
}

/** Where an end is now. Null when it is blank, or what it follows isn't there. */
export function resolveEnd(end: PlanEnd, { location, places, atlas }: Surroundings): SearchEnd | null {
  /** Only the traveller should know it exactly, so a public place stands for it in links. */
  const personal = (name: string, { lat, lon }: LatLon): SearchEnd => ({
    name,
    lat,
    lon,
    personal: true,
    near: atlas?.placeNear({ lat, lon }) ?? undefined,
  });
  if (end === null) return null;
  if (end === 'here') return location.status === 'found' ? personal(t('plan.currentLocation'), location.fix) : null;
  if ('pin' in end) return personal(describePoint(end.pin, atlas), end.pin);
  if (!('saved' in end)) return end.personal ? personal(end.name, end) : end;
  const place = asItStands(end.saved, places);
  return place ? personal(place.label, place) : null;
}

export function isBlank(end: PlanEnd, around: Surroundings): boolean {
  return end === 'here' && around.location.status === 'locating' ? false : resolveEnd(end, around) === null;
}

/** What the traveller must have chosen, to search with this end. */
export function planEndOf(end: SearchEnd, places: readonly SavedPlace[]): PlanEnd {
  if (!end.personal) return end;
  if (end.name === t('plan.currentLocation')) return 'here';
  const saved = places.find(({ lat, lon }) => lat === end.lat && lon === end.lon);
  return saved ? { saved } : { pin: { lat: end.lat, lon: end.lon } };
}
