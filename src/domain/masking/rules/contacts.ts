import { hasUnit, isMeasurement } from './clinicalContext';
import {
  CLOCK_TIME,
  countDigits,
  DIGIT_WORD,
  isRoundAmount,
  isTimeRange,
  NUMBER_END,
  NUMBER_START,
} from './numbers';
import {
  type Candidate,
  createSpanFinder,
  joinAlternatives,
} from './patternRule';

const EXTENSION = String.raw`(?:,? ?(?:x ?\d{2,5}|ext(?:\.|ension)? ?\d{1,5})\b)?`;
const SEPARATOR = '(?: ?[./-] ?| {1,2})';

const PHONE_LABEL = String.raw`\b${joinAlternatives(String.raw`
  (?:tele|cell)?phone ph tel cell mobile fax pager call_?back cb
  reach(?:ed|able)?(?:_\w{2,4})?_at number
`)}\b(?:[ .:#]{1,3}(?:number|no|is|at)\b){0,2}[\s.:#=-]{0,4}`;

function isUnlabelledPhone(candidate: Candidate): boolean {
  const { value } = candidate;
  if (value.includes('(')) return true;
  if (/^\d{3}-\d{3}-\d{4}/.test(value)) {
    return !isRoundAmount(value) || !isMeasurement(candidate);
  }
  // No area code starts with 0 or 1, but many vital signs do.
  const isVitalSignRow = /^[01]\d\d[ /]/.test(value);
  return !isVitalSignRow && !isMeasurement(candidate) && !isRoundAmount(value);
}

function isLocalPhone(candidate: Candidate): boolean {
  // `250 1430` is a reading and its time.
  const endsInTime = CLOCK_TIME.test(candidate.value.split(' ')[1] ?? '');
  return (
    !endsInTime &&
    !isMeasurement(candidate) &&
    !isRoundAmount(candidate.value) &&
    !isTimeRange(candidate.value, 180)
  );
}

export const findPhoneNumbers = createSpanFinder('phone', [
  {
    value: String.raw`(?:\+?\b1[ .-]?)?(?:\(\d{3}\)[ -]{0,2}|(?<!\d|\d[.:/])\d{3}${SEPARATOR})\d{3}${SEPARATOR}?\d{4}(?!\d)${EXTENSION}`,
    accepts: isUnlabelledPhone,
  },
  {
    value: String.raw`\+(?<!\w\+)[1-9]\d{0,2}(?:[ .-]?\(?\d{1,4}\)?){2,5}`,
    accepts: (candidate) =>
      countDigits(candidate.value) >= 10 && !hasUnit(candidate),
  },
  {
    value: String.raw`${NUMBER_START}[2-9]\d\d[-. ]\d{4}${NUMBER_END}${EXTENSION}`,
    accepts: isLocalPhone,
  },
  {
    cue: PHONE_LABEL,
    value: String.raw`(?:\d{7,11}|\d{3}[ .-]\d{4}|0\d{1,4}(?:[ .-]\d{2,6}){1,4})${NUMBER_END}${EXTENSION}`,
    accepts: (candidate) =>
      countDigits(candidate.value) >= 7 &&
      !hasUnit(candidate) &&
      !isTimeRange(candidate.value, 180),
  },
  {
    // Dictation spells a number out digit by digit.
    value: String.raw`\b${DIGIT_WORD}(?:(?:[ ,-]{1,2}| dash )${DIGIT_WORD}\b){6,15}`,
  },
  {
    value: String.raw`${NUMBER_START}\d(?: \d){6,15}\b`,
    accepts: (candidate) => !isMeasurement(candidate),
  },
]);

export const findEmailAddresses = createSpanFinder('email', [
  {
    value: String.raw`(?<![\w.%+'À-ɏ-])[\w.%+'À-ɏ-]{1,64}@(?=[\d-]{0,20}[a-z])(?:[a-z\d-]{1,63}\.){1,4}[a-z]{2,24}\b`,
  },
  {
    value: String.raw`(?<![\w.])[\w.]{1,30}(?: (?:dot|underscore) \w{1,30}){0,3} (?:at|@) [a-z]{2,30}(?: dot |\.)(?:com|org|net|edu|gov)\b`,
  },
]);
