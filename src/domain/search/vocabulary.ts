import emsVocabulary from '../../../server/app/vocabulary/ems_vocabulary.json';
import { TermDictionary } from './TermDictionary';
import { tokenize } from './tokenize';

/** Phrases are normalized terms joined by single spaces. */
interface Vocabulary {
  /** Interchangeable phrases, the key included: brands, abbreviations and synonyms. */
  synonymsByPhrase: Map<string, string[]>;
  /** Conditions that a symptom or a lay phrase points to. */
  conditionsByPhrase: Map<string, string[]>;
  /** The keys of `synonymsByPhrase`. */
  dictionary: TermDictionary;
}

function normalizePhrase(phrase: string): string {
  return tokenize(phrase).join(' ');
}

function appendValues(
  valuesByKey: Map<string, string[]>,
  key: string,
  values: string[],
): void {
  valuesByKey.set(key, valuesByKey.get(key)?.concat(values) ?? values);
}

function createVocabulary(): Vocabulary {
  const { medications, synonyms, relatedPhrases } = emsVocabulary;
  const synonymsByPhrase = new Map<string, string[]>();
  const conditionsByPhrase = new Map<string, string[]>();
  const dictionary = new TermDictionary();
  const medicationGroups = medications.map((medication) => [
    medication.name,
    ...medication.brands,
    ...medication.abbreviations,
  ]);
  for (const group of [...medicationGroups, ...synonyms]) {
    const phrases = group.map(normalizePhrase);
    for (const phrase of phrases) {
      appendValues(synonymsByPhrase, phrase, phrases);
      dictionary.add(phrase);
    }
  }
  for (const [name, phrases] of Object.entries(relatedPhrases)) {
    const condition = normalizePhrase(name);
    const conditions = synonymsByPhrase.get(condition) ?? [condition];
    for (const phrase of phrases) {
      appendValues(conditionsByPhrase, normalizePhrase(phrase), conditions);
    }
  }
  return { synonymsByPhrase, conditionsByPhrase, dictionary };
}

let vocabulary: Vocabulary | undefined;

/** Built on first use, to keep it out of the app's startup time. */
export function getVocabulary(): Vocabulary {
  return (vocabulary ??= createVocabulary());
}
