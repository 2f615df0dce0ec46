import Big from 'big.js';

export type NumberInputError = 'empty' | 'malformed' | 'ambiguous';

export type ParsedNumber =
  { isValid: true; value: Big } | { isValid: false; error: NumberInputError };

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
// "1,000" is 1000 with a thousands separator and 1 with a decimal comma.
const AMBIGUOUS_COMMA_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

/** Parses a typed non-negative number with a decimal point or a decimal comma. */
export function parseNumberInput(text: string): ParsedNumber {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return { isValid: false, error: 'empty' };
  }
  if (!DECIMAL_PATTERN.test(trimmedText)) {
    return { isValid: false, error: 'malformed' };
  }
  if (AMBIGUOUS_COMMA_PATTERN.test(trimmedText)) {
    return { isValid: false, error: 'ambiguous' };
  }
  return { isValid: true, value: new Big(trimmedText.replace(',', '.')) };
}
