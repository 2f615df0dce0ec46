import { hasUnit, isMeasurement } from './clinicalContext';
import {
  CLOCK_TIME,
  countDigits,
  isRoundAmount,
  isTimeRange,
  NUMBER_END,
  NUMBER_START,
  NUMBER_WORD,
} from './numbers';
import {
  type Candidate,
  createSpanFinder,
  joinAlternatives,
} from './patternRule';

/** Labels that introduce an identifier and nothing else. */
const IDENTIFIER_LABEL = joinAlternatives(String.raw`
  m\.?r\.?n emr ehr csn fin med(?:ical)?\.?_rec(?:ord)? acct account e?pcr cad
  s\.?s\.?n social_security medicare medicaid medi-cal mbi hicn tricare
  insurance subscriber beneficiary claim id identifier plates?
  licen[cs]e dl vin passport badge serial s/n npi wristband booking
  last_(?:4|four)(?:_digits)? (?:gate|door|lockbox)_code
`);

/** Labels that are also ordinary words, as in `run 500 mL` and `call 1432`. */
const AMBIGUOUS_LABEL = joinAlternatives(`
  run incident inc case call record rec chart mr ss plan group grp ins report
  trip event encounter visit tag band bracelet ref reference rx prescription
  lic patient pt inmate dispatch response confirmation auth card policy member
  social hospital coroner
`);

const NUMBER_MARKER = String.raw`(?:#|(?:number|num|nbr|no|id)\b)`;
const LABEL_GAP = String.raw`(?:[\s.:=#(-]{0,4}(?:${NUMBER_MARKER}|(?:is|was|of|reads|ending|ends|in|with|last (?:4|four))\b)){0,4}[\s.:=(-]{0,4}`;

const CODE = String.raw`#?(?=[a-z-]{0,12}\d)[a-z\d]{1,20}(?:[-/.]\d[a-z\d]{0,19}|-[a-z][a-z\d]{0,19}){0,5}`;
const SPACED_DIGITS = String.raw`(?:[a-z]{1,3} ?)?\d{2,4}(?: \d{2,6}){1,3}(?![\w/:-])`;
const MEDICARE_NUMBER = String.raw`\d[a-z][a-z\d]\d[ -]?[a-z][a-z\d]\d[ -]?[a-z]{2}\d\d\b`;
const LABELLED_VALUE = String.raw`(?:${SPACED_DIGITS}|${CODE}|${NUMBER_WORD}(?:(?:[ -]| dash )${NUMBER_WORD}\b){3,15})`;

const QUANTITY =
  /^(?:\d{1,3}\/\d{1,3}|\d+\.\d+|\d+-?(?:leads?|mg|mcg|ml|cc|units?|u|iu|j|hrs?|h|yo[mf]?|[mf]|st|nd|rd|th|g|ga)|(?:sp|etc)o2|a1c)$/i;

function isLabelledIdentifier(candidate: Candidate): boolean {
  const { value, before, after } = candidate;
  // `CAD` is also coronary artery disease, and `serial` precedes vital signs.
  const minLength = /\b(?:cad|serial) $/i.test(before) ? 5 : 3;
  const canBeAmount = countDigits(value) <= 4 || isRoundAmount(value);
  return (
    value.length >= minLength &&
    !QUANTITY.test(value) &&
    !/^(?::\d|[ -]?leads?\b|[ -]?y\/?o)/i.test(after) &&
    !(canBeAmount && hasUnit(candidate))
  );
}

function isUnlabelledIdentifier(candidate: Candidate): boolean {
  const { value } = candidate;
  return (
    !QUANTITY.test(value) &&
    !isRoundAmount(value) &&
    !isTimeRange(value, 1440) &&
    (/\d{7}/.test(value) || !isMeasurement(candidate))
  );
}

/** Four digits are an identifier unless they can be a 24-hour time. */
function isAmbiguouslyLabelledIdentifier(candidate: Candidate): boolean {
  const { value } = candidate;
  return (
    countDigits(value) >= 4 &&
    !value.includes('/') &&
    !CLOCK_TIME.test(value) &&
    !/^\d\d-\d\d$/.test(value) &&
    isUnlabelledIdentifier(candidate)
  );
}

/** Matches `88412093`, `ST-998877`, `27-004512`, `x4417` and `789-456-123`. */
const IDENTIFIER_SHAPE =
  /\d{6}|[a-z]-?\d{5}|\d{5}-?[a-z]{2}|\d-\d{5}|\d{5}-\d|^#\d{5}|^x(?!\d\d00)\d{4}$|^[4-9]\d\d-\d{2,3}-\d{3}$/i;

export const findRecordNumbers = createSpanFinder('id', [
  {
    cue: String.raw`\b${IDENTIFIER_LABEL}(?![a-z])${LABEL_GAP}`,
    value: LABELLED_VALUE,
    accepts: isLabelledIdentifier,
  },
  {
    cue: String.raw`\b${AMBIGUOUS_LABEL}[ .]{0,2}${NUMBER_MARKER}${LABEL_GAP}`,
    value: LABELLED_VALUE,
    accepts: (candidate) => {
      const digitCount = countDigits(candidate.value);
      const isDictated = digitCount === 0;
      return (isDictated || digitCount >= 3) && isLabelledIdentifier(candidate);
    },
  },
  {
    cue: String.raw`\b${AMBIGUOUS_LABEL}(?![a-z])${LABEL_GAP}`,
    value: CODE,
    accepts: isAmbiguouslyLabelledIdentifier,
  },
  {
    cue: String.raw`\b(?:social|ss)${LABEL_GAP}`,
    value: String.raw`\d{3} \d\d \d{4}\b`,
  },
  {
    cue: String.raw`\b(?:plates?|tag)${LABEL_GAP}`,
    value: String.raw`(?:[a-z]{2,3} \d{3,4}|\d{3} [a-z]{3})\b`,
    accepts: ({ value }) => !/^(?:at|by|on|in|to|red) /i.test(value),
  },
  {
    value: String.raw`${NUMBER_START}\d{3}(?:-\d\d-|\.\d\d\.| \d\d )\d{4}${NUMBER_END}`,
    // A row of vital signs that ends in a time has this shape too.
    accepts: (candidate) =>
      !CLOCK_TIME.test(candidate.value.slice(-4)) ||
      !(candidate.value.includes(' ') || isMeasurement(candidate)),
  },
  { value: String.raw`(?:xxx-xx|\*{3}-\*\*)-\d{4}\b` },
  { value: String.raw`\b${MEDICARE_NUMBER}` },
  {
    value: String.raw`(?<![\w#-]|\d[:./])#?(?=[a-z\d-]{0,24}\d{3})[a-z\d]{1,24}(?:-[a-z\d]{1,24}){0,5}(?![\w]|[.:]\d)`,
    accepts: (candidate) =>
      IDENTIFIER_SHAPE.test(candidate.value) &&
      isUnlabelledIdentifier(candidate),
  },
]);
