import { expandPhrase, type Alternative } from './expandPhrase';
import type { TermDictionary } from './TermDictionary';
import { tokenize } from './tokenize';
import { getVocabulary } from './vocabulary';

/** One word or known phrase of the query. A text matches it by containing any alternative. */
export type Clause = Alternative[];

const MAX_QUERY_WORD_COUNT = 16;
const MAX_PHRASE_WORD_COUNT = 5;
const STOP_WORDS = new Set(
  'an and are at be by can do does for from how if in is it much no of on or protocol should the to what when with'.split(
    ' ',
  ),
);

function isStopWord(phrase: string): boolean {
  return STOP_WORDS.has(phrase) || /^[a-z]$/.test(phrase);
}

/** Groups `terms` into the longest phrases that the vocabulary knows. */
function groupPhrases(terms: string[]): string[] {
  const { synonymsByPhrase, conditionsByPhrase } = getVocabulary();
  if (terms.length === 0) return [];
  let wordCount = Math.min(terms.length, MAX_PHRASE_WORD_COUNT);
  for (; wordCount > 1; wordCount -= 1) {
    const phrase = terms.slice(0, wordCount).join(' ');
    if (synonymsByPhrase.has(phrase) || conditionsByPhrase.has(phrase)) break;
  }
  return [
    terms.slice(0, wordCount).join(' '),
    ...groupPhrases(terms.slice(wordCount)),
  ];
}

/** `isIndexed` tells whether an alternative occurs in the searched texts. */
export function parseQuery(
  query: string,
  dictionary: TermDictionary,
  isIndexed: (alternative: Alternative) => boolean,
): Clause[] {
  const phrases = groupPhrases(tokenize(query).slice(0, MAX_QUERY_WORD_COUNT));
  const keywords = phrases.filter((phrase) => !isStopWord(phrase));
  // On its own, "an" is the start of "anaphylaxis".
  return (keywords.length > 0 ? keywords : phrases).flatMap((phrase) => {
    const clause = expandPhrase(phrase, dictionary);
    if (!phrase.includes(' ') || clause.some(isIndexed)) return [clause];
    return phrase
      .split(' ')
      .filter((word) => !isStopWord(word))
      .map((word) => expandPhrase(word, dictionary));
  });
}
