import { distanceM, type LatLon } from '@/lib/domain/geo';
import { BUNDLED_PLACES } from '@/lib/domain/places/bundled';
import { keyOf, spellingsOf, wordsOf } from '@/lib/domain/places/name';
import { NearestPlace } from '@/lib/domain/places/nearest';
import { isMajorKind, isSettlement, type NamedPoint, type Place, PLACE_KINDS } from '@/lib/domain/places/place';
import type { Region } from '@/lib/domain/region/region';

import type { Stops } from '../../model/schedule';
import type { TableFile } from '../csv/table-file';
import { emptyReport, type ImportReport } from '../import-report';
import type { Reading } from './columns';
import { distinctPlaces } from './distinct-places';
import { readNaptan } from './read-naptan';
import { NO_POSTCODES, type Postcodes, readPostcodes } from './read-postcodes';
import { buildSoundIndex, type SoundIndex } from './sound-index';
import { buildWordIndex, type WordIndex } from './word-index';

const LOCALITY_WITHIN_M = 5000;
const STATION_WORDS = 'railway train';
/** Takes in Glasgow, Perth, Dundee, Carlisle and Newcastle. */
const NEARBY = { centre: { lat: 55.8, lon: -3.1 }, radiusM: 150_000 };
const TOWN_POPULATION = 3000;

/** Every place that can be searched for, as plain columns, the most sought-after first. */
export interface GazetteerData {
  names: string[];
  /** Of each name: see `keyOf`. */
  keys: string[];
  /** Of the name that people use, where that is shorter: "Berwick" for Berwick-upon-Tweed. */
  shortKeys: (string | null)[];
  localities: (string | null)[];
  /** Into `PLACE_KINDS`. */
  kinds: Uint8Array;
  inside: Uint8Array;
  /** The bundled towns in and near the region, which people mean before any namesake. */
  wellKnown: Uint8Array;
  lat: Float64Array;
  lon: Float64Array;
  /** The words of each name. */
  byName: WordIndex;
  /** The words that may narrow a search, such as a street's town. */
  byContext: WordIndex;
  /** The keys and words of the major places. */
  bySound: SoundIndex;
  postcodes: Postcodes;
}

export interface GazetteerSources {
  region: Region;
  /** The timetables' stops. */
  stops?: Stops;
  /** Streets and named places, as from OpenStreetMap. */
  named?: readonly Place[];
  naptan?: TableFile;
  postcodes?: TableFile;
  covers?: Reading['covers'];
}

function stopPlaces(stops: Stops): Place[] {
  return stops.name
    .map((name, i): Place => ({ kind: 'stop', name, lat: stops.lat[i], lon: stops.lon[i] }))
    .filter((_, i) => stops.located[i]);
}

function shortKeyOf(place: Place, words: readonly string[]): string | null {
  const at = words.findIndex((word) => /^(on|upon|under|by)$/.test(word));
  if (at < 1) return null;
  if (place.kind === 'station') return keyOf([...words.slice(0, at), 'station']);
  return place.kind === 'town' ? keyOf(words.slice(0, at)) : null;
}

/** A village outside the region is not meant before a namesake inside it, such as Edinburgh's Morningside. */
function isWellKnown({ population, ...point }: LatLon & { population?: number }, isInside: boolean): boolean {
  if (population === undefined) return false;
  return isInside || (population >= TOWN_POPULATION && distanceM(point, NEARBY.centre) < NEARBY.radiusM);
}

export async function buildGazetteer(
  sources: GazetteerSources,
): Promise<{ data: GazetteerData; report: ImportReport }> {
  const { region, stops, named = [], covers = () => true } = sources;
  const report = emptyReport();
  const naptan = sources.naptan ? await readNaptan(sources.naptan, { report, covers }) : [];
  const postcodes = sources.postcodes ? await readPostcodes(sources.postcodes, { report, covers }) : NO_POSTCODES;

  const byKind = (a: Place, b: Place): number => PLACE_KINDS.indexOf(a.kind) - PLACE_KINDS.indexOf(b.kind);
  const loaded = [...named, ...naptan, ...(stops ? stopPlaces(stops) : [])].sort(byKind);
  const places = distinctPlaces(BUNDLED_PLACES, loaded);

  const settlements = new NearestPlace(places.filter(isSettlement));
  const bundled = new NearestPlace(BUNDLED_PLACES.filter(isSettlement));
  const nameNear = (nearest: NearestPlace<Place>, place: NamedPoint): string | null =>
    nearest.to(place, LOCALITY_WITHIN_M)?.name ?? null;
  const localities = places.map((place) => {
    if (place.locality || place.kind === 'town') return place.locality ?? null;
    return nameNear(place.kind === 'stop' || place.kind === 'street' ? settlements : bundled, place);
  });
  const areas = places.map((place) => region.locate(place));
  const words = places.map((place) => wordsOf(place.name));
  const keys = words.map(keyOf);
  const shortKeys = places.map((place, i) => shortKeyOf(place, words[i]));
  const kinds = Uint8Array.from(places, (place) => PLACE_KINDS.indexOf(place.kind));
  const keysAndWords = (i: number): string[] => [keys[i], shortKeys[i] ?? keys[i], ...spellingsOf(words[i])];
  const spell = (...texts: (string | null | undefined)[]): string[] => spellingsOf(wordsOf(texts.join(' ')));

  const data = {
    names: places.map((place) => place.name),
    keys,
    shortKeys,
    localities,
    kinds,
    inside: Uint8Array.from(areas, (area) => Number(area !== null)),
    wellKnown: Uint8Array.from(places, (place, i) => Number(isWellKnown(place, areas[i] !== null))),
    lat: Float64Array.from(places, (place) => place.lat),
    lon: Float64Array.from(places, (place) => place.lon),
    byName: buildWordIndex(places, (place, i) => [...keysAndWords(i), ...spell(place.alsoKnownAs)]),
    bySound: buildSoundIndex(places.flatMap((_, i) => (isMajorKind(kinds[i]) ? keysAndWords(i) : []))),
    byContext: buildWordIndex(places, (place, i) =>
      spell(
        localities[i],
        nameNear(bundled, place),
        areas[i]?.name.replace('City of', ''),
        areas[i]?.name.replace(/City of| /g, ''),
        place.kind === 'station' ? STATION_WORDS : '',
      ),
    ),
    postcodes,
  };
  return { data, report };
}
