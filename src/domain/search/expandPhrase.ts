import type { TermDictionary } from './TermDictionary';
import { getVocabulary } from './vocabulary';

/** One way in which a word or phrase of the query can occur in a text. */
export interface Alternative {
  terms: string[];
  /** 1 for the phrase as typed, less for a looser match. */
  weight: number;
  /** Too loose to look for in body text. */
  isTitleOnly: boolean;
}

const WEIGHTS = {
  exact: 1,
  synonym: 0.9,
  prefix: 0.6,
  typo: 0.6,
  related: 0.5,
};
const MIN_BODY_PREFIX_LENGTH = 3;
/** A shorter word is a prefix or a misspelling of too many unrelated terms. */
const MIN_INEXACT_LENGTH = 4;
const MIN_TWO_TYPO_LENGTH = 7;

function listPluralForms(phrase: string): string[] {
  if (!/[a-z]{3}$/.test(phrase)) return [phrase];
  const forms = [
    phrase,
    `${phrase}s`,
    phrase.replace(/([a-z]{3})s$/, '$1'),
    phrase.replace(/(s|x|ch|sh)es$/, '$1'),
    phrase.replace(/ies$/, 'y'),
    phrase.replace(/y$/, 'ies'),
  ];
  return [...new Set(forms)];
}

function findCorrections(word: string, dictionary: TermDictionary): string[] {
  const findWithin = (maxDistance: 1 | 2) => [
    ...dictionary.findBySpelling(word, maxDistance),
    ...getVocabulary().dictionary.findBySpelling(word, maxDistance),
  ];
  const corrections = findWithin(1);
  return corrections.length === 0 && word.length >= MIN_TWO_TYPO_LENGTH
    ? findWithin(2)
    : corrections;
}

/** Lists the ways in which `phrase` can occur in the texts whose terms are in `dictionary`. */
export function expandPhrase(
  phrase: string,
  dictionary: TermDictionary,
): Alternative[] {
  const vocabulary = getVocabulary();
  const alternatives = new Map<string, Alternative>();
  // Calls go from the closest match to the loosest, so the first entry wins.
  const addPhrases = (
    phrases: string[],
    weight: number,
    isTitleOnly = false,
  ) => {
    for (const text of phrases) {
      const terms = text.split(' ');
      if (
        !alternatives.has(text) &&
        terms.every((term) => dictionary.has(term))
      ) {
        alternatives.set(text, { terms, weight, isTitleOnly });
      }
    }
  };
  const listSynonyms = (phrases: string[]) =>
    [
      ...new Set(
        phrases.flatMap((text) => vocabulary.synonymsByPhrase.get(text) ?? []),
      ),
    ].flatMap(listPluralForms);

  const forms = listPluralForms(phrase);
  const synonyms = listSynonyms(forms);
  const conditions = forms.flatMap(
    (form) => vocabulary.conditionsByPhrase.get(form) ?? [],
  );
  addPhrases(forms, WEIGHTS.exact);
  addPhrases(synonyms, WEIGHTS.synonym);
  // A number matches only as typed: 0.1 is neither 0.15 nor 0.01.
  if (/^\d/.test(phrase)) return [...alternatives.values()];

  const isLong = phrase.length >= MIN_INEXACT_LENGTH;
  const isAbbreviation = !isLong && synonyms.length > 0;
  addPhrases(
    dictionary.findByPrefix(phrase),
    WEIGHTS.prefix,
    isAbbreviation || phrase.length < MIN_BODY_PREFIX_LENGTH,
  );
  const completions =
    isLong && synonyms.length === 0
      ? vocabulary.dictionary.findByPrefix(phrase)
      : [];
  addPhrases(listSynonyms(completions), WEIGHTS.prefix * WEIGHTS.synonym);
  addPhrases(conditions.flatMap(listPluralForms), WEIGHTS.related, true);

  // A known word is never corrected: hydralazine must not find hydroxyzine.
  const isKnown =
    alternatives.size +
      synonyms.length +
      completions.length +
      conditions.length >
    0;
  if (isLong && !isKnown) {
    const corrections = findCorrections(phrase, dictionary);
    addPhrases(corrections, WEIGHTS.typo);
    addPhrases(listSynonyms(corrections), WEIGHTS.typo * WEIGHTS.synonym);
  }
  return [...alternatives.values()];
}
