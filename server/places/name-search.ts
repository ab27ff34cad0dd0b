import { PLACE_KINDS } from '@/lib/domain/place';
import { keyOf, MIN_SLIP_LENGTH, slipsOf } from '@/lib/domain/place-name';

import type { GazetteerData } from '../feeds/gazetteer/build-gazetteer';
import { placesStarting } from '../feeds/gazetteer/word-index';

const MAX_WORDS = 10;
/** Stops and streets come after this kind. Thousands of them borrow the names of the places before it. */
const LAST_MAJOR_KIND = PLACE_KINDS.indexOf('landmark');

/** How well a place answers a search, best first. Within each, places inside the region lead. */
const Fit = { named: 0, major: 1, minorNamed: 2, majorMisspelt: 3, minor: 4, misspelt: 5 } as const;

/** The places in which each term, by one of its spellings, starts a word. One term at least must be in the name. */
function placesWith(data: GazetteerData, terms: readonly Iterable<string>[]): number[] {
  const termsMet = new Uint8Array(data.names.length);
  const named = new Set<number>();
  terms.forEach((spellings, term) => {
    for (const spelling of spellings) {
      for (const index of [data.byName, data.byContext]) {
        for (const place of placesStarting(index, spelling)) if (termsMet[place] === term) termsMet[place]++;
      }
    }
  });
  for (const spellings of terms) {
    for (const spelling of spellings) {
      for (const place of placesStarting(data.byName, spelling)) if (termsMet[place] === terms.length) named.add(place);
    }
  }
  return [...named];
}

function directFits(data: GazetteerData, words: readonly string[]): Map<number, number> {
  const key = keyOf(words);
  const terms = words.map((word) => [word]);
  const found = [...placesWith(data, terms), ...placesStarting(data.byName, key)];
  return new Map(
    found.map((place) => {
      const major = data.kinds[place] <= LAST_MAJOR_KIND;
      if (data.keys[place] !== key) return [place, major ? Fit.major : Fit.minor];
      return [place, major || words.length > 1 ? Fit.named : Fit.minorNamed];
    }),
  );
}

function misspeltFits(data: GazetteerData, words: readonly string[]): Map<number, number> {
  const key = keyOf(words);
  const keySlips = key.length < MIN_SLIP_LENGTH ? new Set<string>() : slipsOf(key);
  const found = words.flatMap((misspelt, at) => {
    if (words.length === 1 || misspelt.length < MIN_SLIP_LENGTH) return [];
    const terms = words.map((word, i) => (i === at ? slipsOf(word) : [word]));
    return placesWith(data, terms);
  });
  return new Map(
    [...found, ...[...keySlips].flatMap((slip) => [...placesStarting(data.byName, slip)])].map((place) => {
      const whole = data.kinds[place] <= LAST_MAJOR_KIND && keySlips.has(data.keys[place]);
      return [place, whole ? Fit.majorMisspelt : Fit.misspelt];
    }),
  );
}

function fitsOf(data: GazetteerData, words: readonly string[]): Map<number, number> {
  const fits = directFits(data, words);
  if ([...fits.values()].some((fit) => fit <= Fit.major)) return fits;
  const worstWanted = fits.size > 0 ? Fit.majorMisspelt : Fit.misspelt;
  for (const [place, fit] of misspeltFits(data, words))
    if (fit <= worstWanted && !fits.has(place)) fits.set(place, fit);
  // The gazetteer has no house numbers, so "12 High Street" is High Street.
  return fits.size === 0 && words.length > 1 && /^\d/.test(words[0]) ? fitsOf(data, words.slice(1)) : fits;
}

/** The best places for a search's words, as rows of the gazetteer. */
export function searchNames(data: GazetteerData, words: readonly string[], limit: number): number[] {
  if (words.length === 0) return [];
  const count = data.names.length;
  const key = keyOf(words);
  const ranks = Float64Array.from(fitsOf(data, words.slice(0, MAX_WORDS)), ([place, fit]) => {
    const grade = fit * 4 + (data.inside[place] ? 0 : 2) + (data.keys[place].startsWith(key) ? 0 : 1);
    return grade * count + place;
  });
  return Array.from(ranks.sort().subarray(0, limit), (rank) => rank % count);
}
