import { isCommonWord } from '../lexicon/commonWords';
import { getCueType } from '../lexicon/nameCues';
import { hasUnit, isMeasurement } from './clinicalContext';
import { DIGIT_WORD, NUMBER_END, NUMBER_START } from './numbers';
import { type Candidate, createSpanFinder } from './patternRule';

const AGE_IN_DIGITS = String.raw`${NUMBER_START}(?:9\d|1[01]\d)`;
const AGE_IN_WORDS = String.raw`\b(?:ninety|(?:one|a) hundred(?: and)?)(?:[ -]${DIGIT_WORD})?\b`;
const AGE = `(?:${AGE_IN_DIGITS}|${AGE_IN_WORDS})`;
const AGE_SUFFIX = String.raw`[ -]{0,2}(?:y[ ./]?o\.?[ /]?[wbha]?[mf]?|y[mf]?|yrs?|years?(?:old)?|[wb][mf]|male|female|man|woman|lady|gentleman)\b`;

const TEMPERATURE_PREFIX =
  /\b(?:t|tmax|temp\w{0,8}|fever\w{0,3}|a?febrile|\w{0,5}therm\w{0,6}|ambient|outside|heat|weather|core|oral|rectal)\b[^.\n\d]{0,20}$/i;
const TEMPERATURE_SUFFIX =
  /^ ?f\b[ ,(]{0,2}(?:oral|rectal|tympanic|temp|axillary|core|fever|outside|ambient|heat|day|weather|per|via)/i;

/** `93F` is a patient or a temperature in degrees Fahrenheit. */
function isAgeWithSex(candidate: Candidate): boolean {
  const { value, before, after } = candidate;
  if (isMeasurement(candidate)) return false;
  if (/^[ /]?m/i.test(after)) return !/^ m (?:from|away|to)\b/.test(after);
  if (TEMPERATURE_PREFIX.test(before) || TEMPERATURE_SUFFIX.test(after)) {
    return false;
  }
  const introducesPatient = /(?:^|\n|\b(?:pt|patient|a|for|found)[ :,]{1,2})$/i;
  const describesPatient = /^ ?f,? (?:from|c\/o|found|fell|pt|patient|hx)\b/i;
  return (
    Number(value) < 97 ||
    introducesPatient.test(before) ||
    describesPatient.test(after)
  );
}

function isBareNumber(candidate: Candidate): boolean {
  const isSaturation =
    /^ (?:on|ra|room|over|systolic|palp|and (?:ir)?regular)\b/i;
  return !hasUnit(candidate) && !isSaturation.test(candidate.after);
}

/** True for an apposition, as in `Mrs. Alder, 93, fell`. */
function followsPerson({ before }: Candidate): boolean {
  const word = /([a-z'-]*)\W*$/i.exec(before)?.[1] ?? '';
  return (
    getCueType(word.toLowerCase()) !== undefined ||
    (/^[A-Z]/.test(word) && !isCommonWord(word)) ||
    /\b(?:mrs?|ms|miss)\.? \w+\W*$/i.test(before)
  );
}

/** Finds ages over 89, which are rare enough to identify a patient. */
export const findAges = createSpanFinder('age', [
  { value: `${AGE}(?=${AGE_SUFFIX})` },
  {
    value: String.raw`${AGE_IN_DIGITS}(?=[ /]?[mf]\b(?![/']))`,
    accepts: isAgeWithSex,
  },
  {
    cue: String.raw`\b(?:aged?(?: is| of)?|turn(?:ed|s|ing)|(?:pt|patient|s?he|who|mother|father|wife|husband|(?:mrs?|ms|miss)\.? [a-z'-]{2,20})(?: is|'s)|(?:fe)?male|(?:wo)?man|[mf](?=[/,]))[ :=,(/]{1,3}`,
    value: `${AGE}${NUMBER_END}`,
    accepts: isBareNumber,
  },
  {
    cue: String.raw`[a-z.](?:, | \()`,
    value: `${AGE_IN_DIGITS}(?=[,)])`,
    accepts: followsPerson,
  },
  {
    cue: String.raw`\b(?:his|her|their) (?:(?:early|mid|late)[ -])?`,
    value: String.raw`(?:90'?s|nineties)\b`,
  },
  { value: String.raw`${AGE_IN_DIGITS}(?:st|nd|rd|th)(?= birthday)` },
]);
