import { type IdentifierSpan, mergeSpans } from './identifierSpan';
import { assignPlaceholders } from './placeholders';

/** The user's corrections. Each value is lower case and applies everywhere. */
export interface MaskOverrides {
  masked: string[];
  unmasked: string[];
}

export const NO_OVERRIDES: MaskOverrides = { masked: [], unmasked: [] };

/** The `text` of the segments, joined, is the text that is sent. */
export type PreviewSegment =
  | { type: 'word' | 'separator'; text: string }
  | { type: 'placeholder'; text: string; value: string };

/** Punctuation joins digits only, so `120/80` is one word and `wife/Ann` two. */
const WORD = /(?:[^\s!-/:-@[-`{-~\u2010-\u2027]|(?<=\d)[.,:/-](?=\d))+/g;

/** Splits the text between `spans`, which must be sorted, into words. */
function findUnmaskedWords(text: string, spans: IdentifierSpan[]) {
  const gapEnds = [...spans.map((span) => span.start), text.length];
  return gapEnds.flatMap((gapEnd, index) => {
    const gapStart = spans[index - 1]?.end ?? 0;
    return Array.from(text.slice(gapStart, gapEnd).matchAll(WORD), (match) => {
      const start = gapStart + match.index;
      return { start, end: start + match[0].length, value: match[0] };
    });
  });
}

export function applyOverrides(
  text: string,
  detectedSpans: IdentifierSpan[],
  overrides: MaskOverrides,
): IdentifierSpan[] {
  const keptSpans = detectedSpans.filter(
    ({ start, end }) =>
      !overrides.unmasked.includes(text.slice(start, end).toLowerCase()),
  );
  const addedSpans = findUnmaskedWords(text, keptSpans)
    .filter(({ value }) => overrides.masked.includes(value.toLowerCase()))
    .map(({ start, end }): IdentifierSpan => ({ kind: 'masked', start, end }));
  return mergeSpans([...keptSpans, ...addedSpans]);
}

export function setValueMasked(
  overrides: MaskOverrides,
  value: string,
  isMasked: boolean,
): MaskOverrides {
  const key = value.toLowerCase();
  const masked = overrides.masked.filter((other) => other !== key);
  const unmasked = overrides.unmasked.filter((other) => other !== key);
  return isMasked
    ? { masked: [...masked, key], unmasked }
    : { masked, unmasked: [...unmasked, key] };
}

export function buildPreview(
  text: string,
  spans: IdentifierSpan[],
): PreviewSegment[] {
  const parts = [
    ...assignPlaceholders(text, spans),
    ...findUnmaskedWords(text, spans).map((word) => ({
      ...word,
      placeholder: null,
    })),
  ].sort((a, b) => a.start - b.start);

  const segments: PreviewSegment[] = [];
  let offset = 0;
  for (const { start, end, value, placeholder } of parts) {
    segments.push(
      { type: 'separator', text: text.slice(offset, start) },
      placeholder
        ? { type: 'placeholder', text: placeholder, value }
        : { type: 'word', text: value },
    );
    offset = end;
  }
  return [...segments, { type: 'separator', text: text.slice(offset) }];
}
