import { placeIn } from './describe';
import { keyOf, slipsOf, spellingsOf, wordsOf } from './name';
import type { NamedPoint } from './place';

type Saved = NamedPoint & { label: string };

/** How well the words typed fit a name, best last. */
const Fit = { none: 0, slip: 1, starts: 2, wholeWords: 3, exact: 4 } as const;

/** A search may take its words from any of a place's names. */
function fitOf(names: readonly string[], search: string): number {
  const typed = wordsOf(search);
  const words = names.map(wordsOf);
  if (typed.length === 0) return Fit.none;
  if (words.some((name) => keyOf(name) === keyOf(typed))) return Fit.exact;
  const spellings = words.flatMap((name) => [...spellingsOf(name), keyOf(name)]);
  if (typed.every((word) => spellings.includes(word))) return Fit.wholeWords;
  const startsAWord = (start: string): boolean => spellings.some((word) => word.startsWith(start));
  const missed = typed.filter((word) => !startsAWord(word));
  if (missed.length === 0) return Fit.starts;
  return missed.length === 1 && [...slipsOf(missed[0])].some(startsAWord) ? Fit.slip : Fit.none;
}

export interface SavedSearch<S, M> {
  /** They are listed above the matches. */
  listed: S[];
  /** What the return key takes. Null where that would be a guess. */
  best: S | M | null;
}

/**
 * Sets the traveller's saved places beside the server's `matches`, which are null until it has answered.
 * One slip turns York into Work, so a saved place that needs one is listed only where nothing fits as typed.
 */
export function searchSaved<S extends Saved, M extends NamedPoint>(
  saved: readonly S[],
  search: string,
  matches: readonly M[] | null,
): SavedSearch<S, M> {
  const fitting = saved
    .map((place) => ({ place, fit: fitOf([place.label, placeIn(place.name)], search) }))
    .sort((a, b) => b.fit - a.fit);
  const from = (least: number): S[] => fitting.filter(({ fit }) => fit >= least).map(({ place }) => place);
  const listed = from(Fit.starts);
  if (!matches) return { listed, best: from(Fit.exact)[0] ?? null };

  const matchFit = matches[0] ? fitOf([matches[0].name], search) : Fit.none;
  if (listed.length > 0) return { listed, best: matchFit > fitting[0].fit ? matches[0] : listed[0] };
  const slips = matchFit >= Fit.starts ? [] : from(Fit.slip);
  return { listed: slips, best: slips.length > 0 ? null : (matches[0] ?? null) };
}
