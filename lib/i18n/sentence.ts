import { i18n } from './index';

/**
 * Translates a sentence that the shared rules or the server worded in English. The sentence is its own key, so it is
 * written once. One with no translation, such as an operator's reason, comes back exactly as it is.
 */
export function translateSentence(english: string): string {
  const translated: unknown = i18n.getResource(i18n.language, 'sentences', english, {
    keySeparator: false,
    ignoreJSONStructure: false,
  });
  return typeof translated === 'string' ? translated : english;
}
