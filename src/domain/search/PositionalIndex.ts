import type { TermDictionary } from './TermDictionary';
import { normalizeText, splitWords } from './tokenize';

/** An occurrence is one integer: `documentId << POSITION_BITS | word position`. */
export const POSITION_BITS = 11;
const MAX_POSITION = (1 << POSITION_BITS) - 1;

function includesSorted(values: readonly number[], target: number): boolean {
  let low = 0;
  let high = values.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((values[middle] ?? target) < target) low = middle + 1;
    else high = middle;
  }
  return values[low] === target;
}

/** An inverted index over one text field. */
export class PositionalIndex {
  /** Holds each list under its term and under every spelling seen, so a spelling is normalized once. */
  private readonly occurrencesByWord = new Map<string, number[]>();

  /** `dictionary` receives every indexed term; indexes may share one. */
  constructor(private readonly dictionary: TermDictionary) {}

  /** `documentId` must increase from call to call, which keeps occurrences sorted. */
  add(documentId: number, text: string): void {
    const { occurrencesByWord } = this;
    let occurrence = documentId << POSITION_BITS;
    const lastOccurrence = occurrence + MAX_POSITION;
    for (const word of splitWords(text)) {
      (occurrencesByWord.get(word) ?? this.addWord(word)).push(occurrence);
      if (occurrence < lastOccurrence) occurrence += 1;
    }
  }

  /** Occurrences at which `terms` follow each other. */
  findPhrase(terms: readonly string[]): readonly number[] {
    if (terms.length === 1) return this.getOccurrences(terms[0] ?? '');
    const [rarest, ...others] = terms
      .map((term, offset) => ({ offset, list: this.getOccurrences(term) }))
      .sort((left, right) => left.list.length - right.list.length);
    if (!rarest) return [];
    return rarest.list.filter((occurrence) =>
      others.every(({ offset, list }) =>
        includesSorted(list, occurrence - rarest.offset + offset),
      ),
    );
  }

  private getOccurrences(term: string): readonly number[] {
    return this.occurrencesByWord.get(term) ?? [];
  }

  private addWord(word: string): number[] {
    const term = normalizeText(word);
    const occurrences = this.occurrencesByWord.get(term) ?? [];
    this.occurrencesByWord.set(term, occurrences).set(word, occurrences);
    this.dictionary.add(term);
    return occurrences;
  }
}
