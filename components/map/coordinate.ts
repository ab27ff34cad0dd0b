import type { LatLng } from 'react-native-maps';

import type { LatLon } from '@/lib/domain/geo';

export function coordinateOf({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}
