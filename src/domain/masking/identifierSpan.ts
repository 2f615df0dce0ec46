export type IdentifierKind =
  'name' | 'date' | 'age' | 'phone' | 'email' | 'address' | 'id' | 'masked';

/** The half-open range `[start, end)` of a text, in UTF-16 code units. */
export interface IdentifierSpan {
  kind: IdentifierKind;
  start: number;
  end: number;
}

/** Sorts `spans` and joins overlapping ones. The first keeps its kind. */
export function mergeSpans(spans: IdentifierSpan[]): IdentifierSpan[] {
  const merged: IdentifierSpan[] = [];
  for (const span of [...spans].sort((a, b) => a.start - b.start)) {
    const previous = merged[merged.length - 1];
    if (previous && span.start < previous.end) {
      previous.end = Math.max(previous.end, span.end);
    } else {
      merged.push({ ...span });
    }
  }
  return merged;
}
