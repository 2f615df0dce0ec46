/** A word, which may end in digits (`SpO₂`, `D10`), or a decimal number. */
export const WORD_PATTERN = /[a-zà-öø-ž][a-z0-9à-öø-ž₀-₉]*|\d+(?:\.\d+)?/gi;
const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

export function splitWords(text: string): string[] {
  return text.match(WORD_PATTERN) ?? [];
}

/** Lowercase, without accents or subscripts. A normalized word is called a term. */
export function normalizeText(text: string): string {
  const lowercase = text.toLowerCase();
  return NON_ASCII_PATTERN.test(lowercase)
    ? lowercase.normalize('NFKD').replace(COMBINING_MARK_PATTERN, '')
    : lowercase;
}

export function tokenize(text: string): string[] {
  return splitWords(text).map(normalizeText);
}
