import { wordsOf } from '@/lib/domain/places/name';
import { PLACE_KINDS, type PlaceKind, type PlaceMatch } from '@/lib/domain/places/place';
import type { Region } from '@/lib/domain/region/region';

import type { GazetteerData } from '../feeds/gazetteer/build-gazetteer';
import { searchNames } from './name-search';
import { searchPostcodes } from './postcode-search';

const MAX_MATCHES = 12;

export class Gazetteer {
  constructor(
    private readonly data: GazetteerData,
    private readonly region: Region,
  ) {}

  kinds(): PlaceKind[] {
    const { kinds, postcodes } = this.data;
    return PLACE_KINDS.filter((kind, i) => (kind === 'postcode' ? postcodes.numbers.length > 0 : kinds.includes(i)));
  }

  /** Best first. */
  search(text: string): PlaceMatch[] {
    const { data } = this;
    const words = wordsOf(text);
    const postcodes = searchPostcodes(data.postcodes, words, MAX_MATCHES).map((point) => ({
      ...point,
      kind: 'postcode' as const,
      locality: null,
    }));
    const named = (postcodes.length > 0 ? [] : searchNames(data, words, MAX_MATCHES)).map((place) => ({
      name: data.names[place],
      lat: data.lat[place],
      lon: data.lon[place],
      kind: PLACE_KINDS[data.kinds[place]],
      locality: data.localities[place],
    }));
    return [...postcodes, ...named]
      .slice(0, MAX_MATCHES)
      .map((match) => ({ ...match, area: this.region.locate(match) }));
  }
}
