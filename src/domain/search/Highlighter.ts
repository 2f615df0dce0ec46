import type { HighlightedText } from '../highlightedText';
import { getPlainText } from '../markdown/clinicalMarkdown';
import type { Clause } from './parseQuery';
import { normalizeText, WORD_PATTERN } from './tokenize';

const SNIPPET_LENGTH = 180;
const LEADING_CONTEXT_LENGTH = 110;
const QUANTITY_PATTERN = /\d ?(mg|mcg|g|ml|meq|j)\b/;
/** A space between two plain words. A cut elsewhere could part a number from its sign or unit. */
const CUT_POSITION_PATTERN =
  / (?<=\b(?!per )[a-z]{3,}[,.;:]? )(?=[a-z]{3})(?!per\b)/gi;

function truncateAround(text: string, matchStart: number): string {
  if (text.length <= SNIPPET_LENGTH) return text;
  const cutIndexes = [...text.matchAll(CUT_POSITION_PATTERN)].map(
    ({ index }) => index,
  );
  const start =
    cutIndexes
      .filter((index) => index < matchStart - LEADING_CONTEXT_LENGTH)
      .at(-1) ?? 0;
  const end = cutIndexes.find(
    (index) => index > Math.max(start + SNIPPET_LENGTH, matchStart),
  );
  return `${start > 0 ? '…' : ''}${text.slice(start, end).trim()}${end ? '…' : ''}`;
}

/** Locates the matches of one query in titles and section text. */
export class Highlighter {
  private readonly phrasesByFirstTerm = new Map<string, string[][]>();
  private readonly clausePatterns: RegExp[] = [];

  /** `clauses` are ordered from the rarest to the most common. */
  constructor(clauses: Clause[]) {
    for (const clause of clauses) {
      const patterns: string[] = [];
      for (const { terms, isTitleOnly } of clause) {
        const firstTerm = terms[0] ?? '';
        const phrases = this.phrasesByFirstTerm.get(firstTerm) ?? [];
        this.phrasesByFirstTerm.set(firstTerm, [...phrases, terms]);
        if (!isTitleOnly) patterns.push(terms.join('\\W+'));
      }
      if (patterns.length > 0) {
        this.clausePatterns.push(new RegExp(`\\b(?:${patterns.join('|')})\\b`));
      }
    }
  }

  highlightMatches(text: string): HighlightedText {
    const words = [...text.matchAll(WORD_PATTERN)];
    const terms = words.map((word) => normalizeText(word[0]));
    const ranges: HighlightedText['ranges'] = [];
    words.forEach(({ index: start }, wordIndex) => {
      for (const phrase of this.phrasesByFirstTerm.get(
        terms[wordIndex] ?? '',
      ) ?? []) {
        const lastWord = words[wordIndex + phrase.length - 1];
        if (
          lastWord &&
          phrase.every((term, offset) => terms[wordIndex + offset] === term)
        ) {
          const end = lastWord.index + lastWord[0].length;
          const previous = ranges.at(-1);
          if (previous && start < previous.end)
            previous.end = Math.max(previous.end, end);
          else ranges.push({ start, end });
        }
      }
    });
    return { text, ranges };
  }

  /** Returns the best matching line of `bodyMd` as it is displayed, shortened if it is long. */
  createSnippet(bodyMd: string): HighlightedText {
    const line = this.highlightMatches(getPlainText(this.findBestLine(bodyMd)));
    const text = truncateAround(line.text, line.ranges[0]?.start ?? 0);
    return text === line.text ? line : this.highlightMatches(text);
  }

  /**
   * A rarer clause outweighs all more common ones, so "versed dose iv" shows the
   * midazolam line and not another drug's IV dose. A quantity breaks ties.
   */
  private findBestLine(bodyMd: string): string {
    // The heading is displayed above the snippet.
    let lines = bodyMd
      .split('\n')
      .filter((line) => line.trim() && !/^#+ /.test(line))
      .map((line) => ({ line, text: normalizeText(line) }));
    for (const pattern of [...this.clausePatterns, QUANTITY_PATTERN]) {
      const matchingLines = lines.filter(({ text }) => pattern.test(text));
      if (matchingLines.length > 0) lines = matchingLines;
    }
    return lines[0]?.line ?? '';
  }
}
