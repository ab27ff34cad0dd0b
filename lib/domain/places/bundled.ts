import local from '../../../assets/region/local-places.json' with { type: 'json' };
import stations from '../../../assets/region/stations.json' with { type: 'json' };
import towns from '../../../assets/region/towns.json' with { type: 'json' };
import type { Place, PlaceKind } from './place';

/** A row is a name and a position, then one more value whose meaning depends on the list. */
function places<Extra>(
  kind: PlaceKind,
  rows: unknown[][],
  more: (extra: Extra) => Partial<Place> = () => ({}),
): Place[] {
  return (rows as [string, number, number, Extra][]).map(([name, lat, lon, extra]) => ({
    kind,
    name,
    lat,
    lon,
    ...more(extra),
  }));
}

/** The places known without any network. Towns come largest first. */
export const BUNDLED_PLACES: readonly Place[] = [
  ...places('town', towns, (population: number) => ({ population })),
  ...places('suburb', local.suburbs, (locality: string) => ({ locality })),
  ...places('town', local.villages),
  ...places('station', stations).map((station) => ({ ...station, name: `${station.name} station` })),
  ...places('landmark', local.landmarks, (alsoKnownAs: string) => ({ alsoKnownAs })),
];
