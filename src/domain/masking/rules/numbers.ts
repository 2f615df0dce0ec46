import { joinAlternatives } from './patternRule';

/** Asserts that a digit starts here and continues no number, ratio or time. */
export const NUMBER_START = String.raw`(?=\d)(?<!\d|\d[.:/-])`;
export const NUMBER_END = String.raw`(?!\d|[.:/-]\d)`;

export const CLOCK_TIME = /^(?:[01]\d|2[0-3])[0-5]\d$/;

export const DIGIT_WORD = joinAlternatives(
  'zero oh one two three four five six seven eight nine',
);

export const NUMBER_WORD = joinAlternatives(`
  ten eleven twelve (?:thir|four|fif|six|seven|eigh|nine)teen
  (?:twen|thir|for|fif|six|seven|eigh|nine)ty hundred thousand ${DIGIT_WORD}
`);

export function parseIntegers(value: string): number[] {
  return (value.match(/\d+/g) ?? []).map(Number);
}

export function countDigits(value: string): number {
  return value.replace(/\D/g, '').length;
}

function toMinuteOfDay(clockTime: number): number {
  const isValid = clockTime <= 2400 && clockTime % 100 < 60;
  return isValid ? Math.floor(clockTime / 100) * 60 + (clockTime % 100) : NaN;
}

/** True for two 24-hour times, such as `0800-0815` or `2350-0010`. */
export function isTimeRange(value: string, maxMinutes: number): boolean {
  if (!/^\d{3,4}-\d{4}$/.test(value)) return false;
  const [start = NaN, end = NaN] = parseIntegers(value).map(toMinuteOfDay);
  return (end - start + 1440) % 1440 <= maxMinutes;
}

/** True for round amounts such as `500-1000`; identifiers are rarely round. */
export function isRoundAmount(value: string): boolean {
  return (
    /^[1-9]\d{1,6}(?:[- ][1-9]\d{1,6}){0,3}$/.test(value) &&
    parseIntegers(value).every(
      (amount) => amount % (amount < 10_000 ? 25 : 1000) === 0,
    )
  );
}
