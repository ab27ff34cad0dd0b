import { keyOf, slipsOf, wordsOf } from '@/lib/domain/places/name';
import { isMajorKind } from '@/lib/domain/places/place';
import { COUNCIL_AREAS } from '@/lib/domain/region/council-area';

import type { GazetteerData } from '../feeds/gazetteer/build-gazetteer';
import { soundAlikes } from '../feeds/gazetteer/sound-index';
import { placesStarting } from '../feeds/gazetteer/word-index';

const MAX_WORDS = 8;
const MAX_ALIKES = 3;
const TRIMMINGS = new Set(['the', 'of', 'flat', 'city', 'town', 'centre', 'scotland', 'england', 'uk']);
const AREA_KEYS = new Set([...COUNCIL_AREAS.map(({ name }) => keyOf(wordsOf(name))), 'borders']);

/** How well a place answers a search, best first. */
const Fit = {
  wellKnown: 0,
  named: 1,
  major: 2,
  minorNamed: 3,
  majorMisspelt: 4,
  majorMisheard: 5,
  minor: 6,
  misspelt: 7,
  none: 8,
} as const;

interface Fits {
  ofPlace: Uint8Array;
  best: number;
}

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

function fitsOf(data: GazetteerData, words: readonly string[]): Fits {
  const fits: Fits = { ofPlace: new Uint8Array(data.names.length).fill(Fit.none), best: Fit.none };
  const grade = (terms: readonly Term[], fitOf: (place: number) => number): void =>
    visitPlaces(data, terms, (place) => {
      fits.ofPlace[place] = Math.min(fits.ofPlace[place], fitOf(place));
      fits.best = Math.min(fits.best, fits.ofPlace[place]);
    });
  const isMajor = (place: number): boolean => isMajorKind(data.kinds[place]);
  const goesBy = (place: number, keys: ReadonlySet<string | null>): boolean =>
    isMajor(place) && (keys.has(data.keys[place]) || keys.has(data.shortKeys[place]));

  const typed = keyOf(words);
  const terms = words.map((word) => [word]);
  const asTyped = (place: number): number => {
    const key = data.keys[place];
    if (key !== typed && data.shortKeys[place] !== typed) {
      return isMajor(place) && (data.inside[place] || key.startsWith(typed)) ? Fit.major : Fit.minor;
    }
    if (data.wellKnown[place]) return Fit.wellKnown;
    return isMajor(place) || words.length > 1 ? Fit.named : Fit.minorNamed;
  };
  grade(terms, asTyped);
  if (words.length > 1 || typed !== words[0]) grade([[typed]], asTyped);
  if (fits.best <= Fit.named) return fits;

  if (fits.best > Fit.major) {
    // Where stops or streets fit as typed, only a major place's whole name is worth guessing at.
    const otherwise = fits.best === Fit.none ? Fit.misspelt : Fit.none;
    const slips = slipsOf(typed);
    grade([slips], (place) => (goesBy(place, slips) ? Fit.majorMisspelt : otherwise));
    if (otherwise === Fit.misspelt && words.length > 1) {
      words.forEach((word, at) => grade([slipsOf(word), ...terms.toSpliced(at, 1)], () => Fit.misspelt));
    }
  }
  if (words.length === 1 || fits.best === Fit.none) {
    const alikes = new Set(soundAlikes(data.bySound, typed).slice(0, MAX_ALIKES));
    grade([alikes], (place) => (goesBy(place, alikes) ? Fit.majorMisheard : Fit.none));
  }
  return fits;
}

/** By fit, then inside the region, then by how the name has what was typed, then in the gazetteer's own order. */
function bestPlaces(data: GazetteerData, fits: Uint8Array, words: readonly string[], limit: number): number[] {
  const [typed, firstWord] = [keyOf(words), keyOf(words.slice(0, 1))];
  const byGrade: number[][] = Array.from({ length: Fit.none * 6 }, () => []);
  for (let place = 0; place < fits.length; place++) {
    if (fits[place] === Fit.none) continue;
    const grade = fits[place] * 6 + (data.inside[place] ? 0 : 3);
    if (byGrade[grade].length >= limit) continue;
    const key = data.keys[place];
    byGrade[grade + (key.startsWith(typed) ? 0 : key.includes(firstWord) ? 1 : 2)].push(place);
  }
  return byGrade.flat().slice(0, limit);
}

/** The same search in other words, for when it finds nothing as it is. */
function rewordings(data: GazetteerData, words: readonly string[]): string[][] {
  // An address adds to a place's name what the gazetteer lacks: a house number, a postcode, the country.
  const bare = words.filter((word) => !/\d/.test(word) && !TRIMMINGS.has(word));
  const isKnown = (word: string): boolean =>
    [data.byName, data.byContext].some((index) => placesStarting(index, word).length > 0);
  const respelt = bare.map((word) => (isKnown(word) ? word : (soundAlikes(data.bySound, word)[0] ?? word)));
  return [bare, respelt].filter((others, i) => others.join() !== (i === 0 ? words : bare).join());
}

/** The best places for a search's words, as rows of the gazetteer. */
export function searchNames(data: GazetteerData, words: readonly string[], limit: number): number[] {
  const search = (tried: readonly string[]): number[] => {
    if (tried.length === 0) return [];
    const { ofPlace, best } = fitsOf(data, tried.slice(0, MAX_WORDS));
    return best === Fit.none ? [] : bestPlaces(data, ofPlace, tried, limit);
  };
  const typed = keyOf(words);
  const inArea = AREA_KEYS.has(typed) ? [...placesStarting(data.byContext, typed)] : [];
  const towns = inArea.filter((place) => data.wellKnown[place] && data.inside[place]);
  // A council area stands for its towns, largest first, unless one of them has its name.
  const isTown = towns.some((place) => data.keys[place] === typed);
  const found = towns.length > 0 && !isTown ? towns.slice(0, limit) : search(words);
  if (found.length > 0) return found;
  return rewordings(data, words).reduce<number[]>(
    (earlier, others) => (earlier.length > 0 ? earlier : search(others)),
    [],
  );
}
