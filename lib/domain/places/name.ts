/** Short forms, by the long forms that people use for them as well. */
const SHORT_FORMS = new Map([
  ['saint', 'st'],
  ['street', 'st'],
  ['road', 'rd'],
  ['avenue', 'ave'],
  ['station', 'stn'],
  ['square', 'sq'],
  ['mount', 'mt'],
  ['upon', 'on'],
]);

/** The words of a name or a search, without case, accents, apostrophes, punctuation or invisible marks. */
export function wordsOf(text: string): string[] {
  const bare = text.replace(/['’‘`´ʼ]/g, '').normalize('NFKD');
  return (
    bare
      .replace(/[\p{M}\p{Cf}]/gu, '')
      .replaceAll('&', ' and ')
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** The same for every way of writing one name: "St. Andrews", "saint andrews" and "StAndrews". */
export function keyOf(words: readonly string[]): string {
  return words.map((word) => SHORT_FORMS.get(word) ?? word).join('');
}

/** A name's words, with both the long and the short form of each that has two. */
export function spellingsOf(words: readonly string[]): string[] {
  return words.flatMap((word, i) => {
    if (word === 'st') return [word, i === 0 || i < words.length - 1 ? 'saint' : 'street'];
    return [...SHORT_FORMS].find((forms) => forms.includes(word)) ?? word;
  });
}

/** Shorter words are one slip from too many others, and no name is longer. */
const SLIP_LENGTHS = { min: 4, max: 50 };

/** Everything that is one slip from a word: a letter missed, added, wrong, or swapped with the next. */
export function slipsOf(word: string): Set<string> {
  const slips = new Set<string>();
  if (word.length < SLIP_LENGTHS.min || word.length > SLIP_LENGTHS.max) return slips;
  for (let at = 0; at <= word.length; at++) {
    const [before, after] = [word.slice(0, at), word.slice(at)];
    slips.add(before + after.slice(1));
    slips.add(before + after.slice(1, 2) + after.slice(0, 1) + after.slice(2));
    for (const letter of 'abcdefghijklmnopqrstuvwxyz') {
      slips.add(before + letter + after).add(before + letter + after.slice(1));
    }
  }
  slips.delete(word);
  return slips;
}
