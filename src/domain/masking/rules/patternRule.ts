import type { IdentifierKind, IdentifierSpan } from '../identifierSpan';

const CONTEXT_LENGTH = 40;

/** A match with up to `CONTEXT_LENGTH` characters on each side. */
export interface Candidate {
  value: string;
  before: string;
  after: string;
}

/**
 * `cue` and `value` are case-insensitive pattern sources. Every quantifier in
 * them must be bounded, which keeps matching linear in the text length.
 */
export interface PatternRule {
  /** Precedes the value and stays unmasked. */
  cue?: string;
  value: string;
  accepts?: (candidate: Candidate) => boolean;
}

export type SpanFinder = (text: string) => IdentifierSpan[];

/** Builds an alternation from whitespace-separated terms; `_` is a space. */
export function joinAlternatives(terms: string): string {
  return `(?:${terms.trim().split(/\s+/).join('|').replace(/_/g, ' ')})`;
}

export function createSpanFinder(
  kind: IdentifierKind,
  rules: PatternRule[],
): SpanFinder {
  const compiledRules = rules.map(({ cue = '', value, accepts }) => ({
    pattern: new RegExp(`${cue}(${value})`, 'gi'),
    accepts,
  }));

  return (text) => {
    const spans: IdentifierSpan[] = [];
    for (const { pattern, accepts } of compiledRules) {
      for (let match; (match = pattern.exec(text));) {
        const value = match[1] ?? '';
        const end = pattern.lastIndex;
        const start = end - value.length;
        const before = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
        const after = text.slice(end, end + CONTEXT_LENGTH);
        if (!accepts || accepts({ value, before, after })) {
          spans.push({ kind, start, end });
        } else {
          // A rejected match can overlap a valid one that starts later.
          pattern.lastIndex = match.index + 1;
        }
      }
    }
    return spans;
  };
}
