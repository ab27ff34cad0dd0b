import { keyOf, slipsOf } from '@/lib/domain/places/name';
import { PLACE_KINDS } from '@/lib/domain/places/place';

import type { GazetteerData } from '../feeds/gazetteer/build-gazetteer';
import { placesStarting } from '../feeds/gazetteer/word-index';

const MAX_WORDS = 8;
const TRIMMINGS = new Set(['the', 'of', 'flat', 'city', 'town', 'centre', 'scotland', 'england', 'uk']);
/** Stops and streets come after this kind. Thousands of them borrow the names of the places before it. */
const LAST_MAJOR_KIND = PLACE_KINDS.indexOf('landmark');

/** How well a place answers a search, best first. */
const Fit = { named: 0, major: 1, minorNamed: 2, majorMisspelt: 3, minor: 4, misspelt: 5, none: 6 } as const;

/** The ways in which one typed word may be meant. */
type Term = Iterable<string>;

/** Visits each place in which every term starts a word, one at least of them in the name itself. */
function visitPlaces(data: GazetteerData, terms: readonly Term[], visit: (place: number) => void): void {
  const inNames = terms.map((term) => [...term].map((start) => placesStarting(data.byName, start)));
  const termsMet = new Uint8Array(data.names.length);
  terms.forEach((term, met) => {
    const inContext = terms.length > 1 ? [...term].map((start) => placesStarting(data.byContext, start)) : [];
    for (const places of [...inNames[met], ...inContext]) {
      for (const place of places) if (termsMet[place] === met) termsMet[place]++;
    }
  });
  for (const places of inNames.flat()) {
    for (const place of places) if (termsMet[place] === terms.length) visit(place);
  }
}

/** The fit of every place, or null if none fits. */
function fitsOf(data: GazetteerData, words: readonly string[]): Uint8Array | null {
  const fits = new Uint8Array(data.names.length).fill(Fit.none);
  let best: number = Fit.none;
  const grade = (terms: readonly Term[], fitOf: (place: number) => number): void =>
    visitPlaces(data, terms, (place) => {
      fits[place] = Math.min(fits[place], fitOf(place));
      best = Math.min(best, fits[place]);
    });

  const isMajor = (place: number): boolean => data.kinds[place] <= LAST_MAJOR_KIND;
  const typed = keyOf(words);
  const terms = words.map((word) => [word]);
  const asTyped = (place: number): number => {
    const key = data.keys[place];
    if (key === typed) return isMajor(place) || words.length > 1 ? Fit.named : Fit.minorNamed;
    return isMajor(place) && (data.inside[place] || key.startsWith(typed)) ? Fit.major : Fit.minor;
  };
  grade(terms, asTyped);
  if (words.length > 1 || typed !== words[0]) grade([[typed]], asTyped);
  if (best <= Fit.major) return fits;

  // Where stops or streets fit as typed, only a well-known name that is one slip away is worth adding.
  const otherwise = best === Fit.none ? Fit.misspelt : Fit.none;
  const slips = slipsOf(typed);
  grade([slips], (place) => (isMajor(place) && slips.has(data.keys[place]) ? Fit.majorMisspelt : otherwise));
  if (otherwise === Fit.misspelt && words.length > 1) {
    words.forEach((word, at) => grade([slipsOf(word), ...terms.toSpliced(at, 1)], () => Fit.misspelt));
  }
  return best === Fit.none ? null : fits;
}

/** By fit, then inside the region, then by a name that starts as typed, then in the gazetteer's own order. */
function bestPlaces(data: GazetteerData, fits: Uint8Array, typed: string, limit: number): number[] {
  const byGrade: number[][] = Array.from({ length: Fit.none * 4 }, () => []);
  for (let place = 0; place < fits.length; place++) {
    if (fits[place] === Fit.none) continue;
    const grade = fits[place] * 4 + (data.inside[place] ? 0 : 2);
    if (byGrade[grade].length < limit) byGrade[data.keys[place].startsWith(typed) ? grade : grade + 1].push(place);
  }
  return byGrade.flat().slice(0, limit);
}

/** The best places for a search's words, as rows of the gazetteer. */
export function searchNames(data: GazetteerData, words: readonly string[], limit: number): number[] {
  if (words.length === 0) return [];
  const fits = fitsOf(data, words.slice(0, MAX_WORDS));
  if (fits) return bestPlaces(data, fits, keyOf(words), limit);
  // An address adds to a place's name what the gazetteer lacks: a house number, a postcode, the country.
  const bare = words.filter((word) => !/\d/.test(word) && !TRIMMINGS.has(word));
  return bare.length < words.length ? searchNames(data, bare, limit) : [];
}
