import type { IdentifierSpan } from './identifierSpan';

const PLACEHOLDER = /\[[A-Z]+_\d+\]/g;

export interface MaskedText {
  /** The only form of the text that may leave the device. */
  text: string;
  /** The original value of each placeholder, such as `[NAME_1]`. */
  placeholders: Record<string, string>;
}

/** Returns one placeholder for each span. Equal values share a placeholder. */
export function assignPlaceholders(text: string, spans: IdentifierSpan[]) {
  // Placeholders that the user typed or pasted must not be restored.
  const reserved = new Set(text.match(PLACEHOLDER));
  const placeholderByValue = new Map<string, string>();
  const countByKind = new Map<string, number>();

  function createPlaceholder(kind: string): string {
    let count = countByKind.get(kind) ?? 0;
    let placeholder;
    do {
      count += 1;
      placeholder = `[${kind.toUpperCase()}_${count}]`;
    } while (reserved.has(placeholder));
    countByKind.set(kind, count);
    return placeholder;
  }

  return spans.map((span) => {
    const value = text.slice(span.start, span.end);
    const placeholder =
      placeholderByValue.get(value) ?? createPlaceholder(span.kind);
    placeholderByValue.set(value, placeholder);
    return { ...span, value, placeholder };
  });
}

/** `spans` must be sorted and must not overlap. */
export function maskText(text: string, spans: IdentifierSpan[]): MaskedText {
  const placeholders: Record<string, string> = {};
  let maskedText = '';
  let offset = 0;
  for (const span of assignPlaceholders(text, spans)) {
    maskedText += text.slice(offset, span.start) + span.placeholder;
    placeholders[span.placeholder] = span.value;
    offset = span.end;
  }
  return { text: maskedText + text.slice(offset), placeholders };
}

export function restorePlaceholders(
  text: string,
  placeholders: MaskedText['placeholders'],
): string {
  return text.replace(PLACEHOLDER, (match) => placeholders[match] ?? match);
}
