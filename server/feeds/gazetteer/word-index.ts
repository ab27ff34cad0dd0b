import { firstWhere } from '@/lib/domain/sorted';

import { append } from '../../model/groups';

const NO_PLACES = new Int32Array();

/** The places of `words[w]` are `places[first[w]]` up to `places[first[w + 1]]`. Words are sorted. */
export interface WordIndex {
  words: string[];
  first: Int32Array;
  places: Int32Array;
}

export function buildWordIndex<T>(items: readonly T[], wordsOf: (item: T, index: number) => string[]): WordIndex {
  const placesOf = new Map<string, number[]>();
  items.forEach((item, place) => {
    for (const word of new Set(wordsOf(item, place))) append(placesOf, word, place);
  });
  const words = [...placesOf.keys()].sort();
  const lists = words.map((word) => placesOf.get(word) ?? []);
  const first = new Int32Array(words.length + 1);
  lists.forEach((list, w) => (first[w + 1] = first[w] + list.length));
  return { words, first, places: Int32Array.from(lists.flat()) };
}

/** The places with a word that starts so. Such words are neighbours, so their places are one run, with repeats. */
export function placesStarting({ words, first, places }: WordIndex, start: string): Int32Array {
  const from = firstWhere(words.length, (w) => words[w] >= start);
  if (!words[from]?.startsWith(start)) return NO_PLACES;
  const to = firstWhere(words.length, (w) => w > from && !words[w].startsWith(start));
  return places.subarray(first[from], first[to]);
}
