import { buildWordIndex, placesStarting, type WordIndex } from './word-index';

/** Shorter words sound like too many others, and no name is longer. */
const LENGTHS = { min: 4, max: 50 };
/** How much of a word may be wrong, where a vowel counts for half. */
const MOST_WRONG = 0.25;
const VOWEL = /[aeiou]/;

/** The ways in which English and Scots spell one sound, in the order that they are applied. */
const RESPELLINGS: [RegExp, string][] = [
  [/b[eou]?r(ough|gh?|o|a)$/, 'bra'],
  [/ph/g, 'f'],
  [/c(?=[eiy])|z/g, 's'],
  [/[cq]/g, 'k'],
  [/x/g, 'ks'],
  [/m(?=[bf])/g, 'n'],
  [/y/g, 'i'],
  [/(?<=.)w/g, 'u'],
  [/(?<=.)(gh|h|e$)/g, ''],
  [/(.)\1+/g, '$1'],
];

/** Finds the words that a traveller may mean who has heard a name and never seen it. */
export interface SoundIndex {
  words: string[];
  /** Each word's number in `words`, under its codes. */
  byCode: WordIndex;
}

function respell(word: string): string {
  return RESPELLINGS.reduce((spelling, [pattern, sound]) => spelling.replace(pattern, sound), word);
}

/** A word's consonants, and those with each left out in turn: words that differ by one consonant share a code. */
function codesOf(spelling: string): string[] {
  const bones = spelling.replace(/^[aeiou]/, '_').replace(/[aeiou]/g, '');
  const shorter = bones.length > 3 ? [...bones].map((_, at) => bones.slice(0, at) + bones.slice(at + 1)) : [];
  // The index finds words by their start, so the end is marked.
  return [bones, ...shorter].map((code) => `${code}.`);
}

/** Levenshtein's distance, with a change of vowel at half the cost. */
function editCost(a: string, b: string): number {
  const [costsOfA, costsOfB] = [a, b].map((word) => [...word].map((letter) => (VOWEL.test(letter) ? 0.5 : 1)));
  const row = [0];
  costsOfB.forEach((cost, j) => row.push(row[j] + cost));
  costsOfA.forEach((costA, i) => {
    let diagonal = row[0];
    row[0] += costA;
    costsOfB.forEach((costB, j) => {
      const changed = diagonal + (a[i] === b[j] ? 0 : Math.max(costA, costB));
      diagonal = row[j + 1];
      row[j + 1] = Math.min(changed, diagonal + costA, row[j] + costB);
    });
  });
  return row[b.length];
}

function isIndexed(word: string): boolean {
  return word.length >= LENGTHS.min && word.length <= LENGTHS.max && /^[a-z]+$/.test(word);
}

export function buildSoundIndex(vocabulary: Iterable<string>): SoundIndex {
  const words = [...new Set(vocabulary)].filter(isIndexed);
  return { words, byCode: buildWordIndex(words, (word) => codesOf(respell(word))) };
}

/** The words that sound like this one, the likest first, and then in the order of the vocabulary. */
export function soundAlikes({ words, byCode }: SoundIndex, word: string): string[] {
  if (!isIndexed(word)) return [];
  const typed = respell(word);
  const candidates = new Set(codesOf(typed).flatMap((code) => [...placesStarting(byCode, code)]));
  return [...candidates]
    .map((at) => {
      const spelling = respell(words[at]);
      return { at, wrong: editCost(typed, spelling) / Math.max(typed.length, spelling.length) };
    })
    .filter(({ wrong }) => wrong <= MOST_WRONG)
    .sort((a, b) => a.wrong - b.wrong || a.at - b.at)
    .map(({ at }) => words[at]);
}
