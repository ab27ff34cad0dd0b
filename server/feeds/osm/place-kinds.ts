import type { Place, PlaceKind } from '@/lib/domain/places/place';

import type { Tags } from './pbf-blocks';

/** Places that people travel to by name. Single shops and cafés are too many, and change too often. */
const KINDS: [key: string, values: RegExp, kind: PlaceKind][] = [
  ['place', /^(city|town|village|hamlet)$/, 'town'],
  ['place', /^(suburb|quarter|neighbourhood)$/, 'suburb'],
  ['place', /^square$/, 'landmark'],
  ['railway', /^(station|halt)$/, 'station'],
  ['railway', /^tram_stop$/, 'stop'],
  ['aeroway', /^aerodrome$/, 'landmark'],
  [
    'amenity',
    /^(hospital|clinic|doctors|university|college|school|library|theatre|cinema|arts_centre|conference_centre|events_venue|community_centre|townhall|courthouse|place_of_worship|crematorium|bus_station|ferry_terminal)$/,
    'landmark',
  ],
  ['tourism', /^(attraction|museum|gallery|zoo|aquarium|theme_park|hotel|hostel|caravan_site)$/, 'landmark'],
  ['leisure', /^(park|stadium|sports_centre|golf_course|ice_rink|marina|nature_reserve)$/, 'landmark'],
  ['historic', /^(castle|palace|abbey|monastery|monument)$/, 'landmark'],
  ['shop', /^(mall|supermarket|department_store)$/, 'landmark'],
  ['landuse', /^(retail|cemetery)$/, 'landmark'],
  ['natural', /^beach$/, 'landmark'],
];

const MAX_NAME_LENGTH = 120;

export type Unplaced = Omit<Place, 'lat' | 'lon'>;

export function nameIn(tag: string | undefined): string | null {
  const name = tag?.trim();
  return name && name.length <= MAX_NAME_LENGTH ? name : null;
}

/** What a traveller would call this, if it is somewhere that they would search for. */
export function placeOf(tags: Tags, isStreet: boolean): Unplaced | null {
  const name = nameIn(tags.name);
  if (!name) return null;
  const kind = isStreet ? 'street' : KINDS.find(([key, values]) => values.test(tags[key] ?? ''))?.[2];
  if (!kind) return null;
  const otherNames = [tags.alt_name, tags.short_name, tags['name:en']].filter((other) => other && other !== name);
  return otherNames.length > 0 ? { name, kind, alsoKnownAs: otherNames.join(' ') } : { name, kind };
}
