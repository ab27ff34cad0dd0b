import { distanceM } from '@/lib/domain/geo';
import { keyOf, wordsOf } from '@/lib/domain/places/name';
import { NearestPlace } from '@/lib/domain/places/nearest';
import { isSettlement, type Place, type PlaceKind } from '@/lib/domain/places/place';

import { append } from '../../model/groups';

/** How near a place of the same name must be, to be the same place. */
const SAME_WITHIN_M: Record<PlaceKind, number> = {
  town: 4000,
  suburb: 3000,
  landmark: 1000,
  street: 1000,
  station: 600,
  stop: 600,
  postcode: 0,
};
const SAME_STATION_M = 300;
const STATION_SUFFIX = /( \(.*\))?( rail| railway| train)? station$/i;

/** Sources overlap, and a stop comes once for each side of the road. The first of each place stays. */
export function distinctPlaces(trusted: readonly Place[], loaded: readonly Place[]): Place[] {
  const keptByName = new Map<string, Place[]>();
  // Each source has its own name for a station: Edinburgh Waverley is "Edinburgh Rail Station" in NaPTAN.
  const stations = new NearestPlace(trusted.filter(({ kind }) => kind === 'station'));
  const others = loaded.filter((place) => place.kind !== 'station' || !stations.to(place, SAME_STATION_M));
  return [...trusted, ...others].filter((place) => {
    const key = keyOf(wordsOf(isSettlement(place) ? place.name : place.name.replace(STATION_SUFFIX, '')));
    const isSame = (other: Place): boolean =>
      // A station shares its name with its town, and is another place to go to.
      (place.kind === 'stop' || (place.kind === 'station') === (other.kind === 'station')) &&
      (!isSettlement(place) || isSettlement(other) || other.kind === 'landmark') &&
      distanceM(place, other) < SAME_WITHIN_M[place.kind];
    if (key === '' || keptByName.get(key)?.some(isSame)) return false;
    append(keptByName, key, place);
    return true;
  });
}
