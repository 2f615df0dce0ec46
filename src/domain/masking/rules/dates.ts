import { hasUnit, isMeasurement } from './clinicalContext';
import {
  NUMBER_END,
  NUMBER_START,
  NUMBER_WORD,
  parseIntegers,
} from './numbers';
import {
  type Candidate,
  createSpanFinder,
  joinAlternatives,
} from './patternRule';

const MONTH_NAME = joinAlternatives(`
  jan(?:uary)? feb(?:ruary)? mar(?:ch)? apr(?:il)? may june? july? aug(?:ust)?
  sep(?:t|tember)? oct(?:ober)? nov(?:ember)? dec(?:ember)?
`);
const MONTH = `${MONTH_NAME}(?![a-z])`;
const ORDINAL_WORD = `(?:(?:twenty|thirty)[ -])?${joinAlternatives(`
  first second third fourth fifth sixth seventh eighth ninth tenth eleventh
  twelfth (?:thir|four|fif|six|seven|eigh|nine)teenth twentieth thirtieth
`)}`;
const DAY_NUMBER = String.raw`(?:3[01]|[12]\d|0?[1-9])`;
const DAY = String.raw`(?:${DAY_NUMBER}(?:st|nd|rd|th)?|${ORDINAL_WORD})`;
const FULL_YEAR = String.raw`(?:19|20)\d\d`;
const SPOKEN_YEAR = String.raw`(?:nineteen|twenty|two thousand)(?: and)?(?:[ -]${NUMBER_WORD}\b){1,2}`;
const YEAR = String.raw`(?:(?:,? {0,2}| of |[./-])(?:${FULL_YEAR}|'\d\d|${SPOKEN_YEAR})|[./-]\d\d)(?!\d|:\d)`;

const BIRTH_LABEL = String.raw`\b${joinAlternatives(String.raw`
  d[./]?_?o[./]?_?b\.? yob (?:date|year)_of_birth birth_?(?:date|day|year)
  b-?day born
`)}(?:[\s:=#(-]{1,4}(?:is|was|on|in|of)\b)?[\s:=#(-]{0,4}`;

const WEEKDAY = `(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sun)(?:day)?|saturday)`;

const DATE_CUE = new RegExp(
  String.raw`\b${joinAlternatives(String.raw`
    on since through thru until dated? dos lmp edd edc due exp expires yesterday last_dose
    ${WEEKDAY} date_of_\w{4,9}
  `)}(?: was| is)?(?: \d\d?/\d\d?(?:,| and))?[ :,.(]{1,3}$`,
  'i',
);

const FACILITY = joinAlternatives(
  'hospital clinic er ed icu rehab snf urgent_care',
);

const EVENT_CUE = new RegExp(
  String.raw`\b${joinAlternatives(`
    admit(?:ted)? admission discharged? d/?c'?e?d seen surgery dialysis chemo
    diagnosed dx'?d? filled signed appt appointment visit fell placed started
    began stopped scheduled positive cabg stents? mi cva f/u follow-?_?up
    last_(?:ate|bm)
  `)}(?: was| is| (?:from|at|in|to) (?:the )?${FACILITY})?[ :(]{1,3}$`,
  'i',
);

const SCORE_CONTEXT =
  /\b(?:pain|cp|discomfort|headache|severity|scale|scores?|rate[sd]|strength|grips?|motor|nausea|murmur|apgars?|gcs)\b/i;

function hasDateCue({ before }: Candidate): boolean {
  return DATE_CUE.test(before);
}

function isMonthAndDay(first = 0, second = 0): boolean {
  const smaller = Math.min(first, second);
  return smaller >= 1 && smaller <= 12 && Math.max(first, second) <= 31;
}

/** Of the years, only 2000 is also a common amount: `5/10/2000 mL`. */
function endsInAmount(candidate: Candidate): boolean {
  return candidate.value.endsWith('2000') && hasUnit(candidate);
}

function isScore({ value, before, after }: Candidate): boolean {
  return (
    parseIntegers(value).every((part) => part <= 10) &&
    SCORE_CONTEXT.test(`${before} ${after.slice(0, 12)}`)
  );
}

/** `8/9/10` is a date or three Apgar scores; only its context tells which. */
function isShortYearDate(candidate: Candidate): boolean {
  const [first, second] = parseIntegers(candidate.value);
  const isSpinalLevel = /\b[ctlsv]$/i.test(candidate.before);
  if (!isMonthAndDay(first, second) || hasUnit(candidate) || isSpinalLevel)
    return false;
  if (hasDateCue(candidate) || /\b0\d/.test(candidate.value)) return true;
  const isTime = /^ ?(?:hrs|[ap]m)\b/i.test(candidate.after);
  // In `BP 120/80 1/2/60`, the measurement already has its value.
  const isSeries = isMeasurement(candidate) && !/\d,? $/.test(candidate.before);
  return !isTime && !isSeries && !isScore(candidate);
}

/** `3/4` is far more often a score or a fraction, so it needs evidence. */
function isYearlessDate(candidate: Candidate): boolean {
  const { value, before, after } = candidate;
  const [month = 0, day = 0] = parseIntegers(value);
  const isVentilatorSetting = /pap\b|peep/i.test(
    before.slice(-20) + after.slice(0, 7),
  );
  const isFraction =
    month <= day &&
    day <= 4 &&
    /^ (?!(?:at|and|for|with|after|s\/p)\b)[a-z]/i.test(after);
  if (hasUnit(candidate) || isVentilatorSetting || isFraction) return false;
  if (hasDateCue(candidate)) return !isScore({ ...candidate, before: '' });
  if (isScore(candidate) || isMeasurement(candidate)) return false;
  // Scales and combination tablets end in a multiple of 5: `3/15`, `10/25`.
  const isUnlikelyRatio = value.startsWith('0') || (day > 12 && day % 5 !== 0);
  return isUnlikelyRatio || EVENT_CUE.test(before);
}

/** `born 1945` and `born 32 3/7` describe a delivery, not a date of birth. */
function isDateOfBirth(candidate: Candidate): boolean {
  const { value, before, after } = candidate;
  if (!/born\W*$/i.test(before)) return true;
  const isDeliveryTime =
    value.length === 4 &&
    /\b(?:baby|infant|boy|girl|twin|hrs|apgars?)\b/i.test(before + after);
  return !isDeliveryTime && !/ \d\/7$/.test(value) && !hasUnit(candidate);
}

/** In lower or upper case, `may` is a verb and `dec` means decreased. */
function isNamedMonthDate(candidate: Candidate): boolean {
  const { value } = candidate;
  if (/\d{4}|\d[a-z]{3}\d/i.test(value)) return !endsInAmount(candidate);
  if (!/\b(?:may|dec|mar|MAY|DEC|MAR)\b/.test(value)) {
    return !/\d$/.test(value) || !hasUnit(candidate);
  }
  const isExplicit = /\d(?:st|nd|rd|th)|\d\D+\d|nineteen|twenty/i.test(value);
  return (isExplicit || hasDateCue(candidate)) && !hasUnit(candidate);
}

export const findDates = createSpanFinder('date', [
  {
    cue: BIRTH_LABEL,
    value: String.raw`(?:\d{1,4}[ ./\\-]{1,3}\d{1,2}[ ,./\\-]{1,3}(?:${FULL_YEAR}|\d\d?)|${MONTH}\.? ${DAY},? \d\d|\d{8}|\d{6}|\d\d?[/-]\d\d?|${FULL_YEAR})(?!\d|:\d)`,
    accepts: isDateOfBirth,
  },
  {
    cue: BIRTH_LABEL,
    value: String.raw`${NUMBER_WORD}(?:(?:[ -]| slash )${NUMBER_WORD}\b){1,8}`,
    accepts: (candidate) => !hasUnit(candidate),
  },
  {
    value: String.raw`${NUMBER_START}\d\d?(?: ?[/-] ?|\.)\d\d?(?: ?[/-] ?|\.)${FULL_YEAR}(?!\d)`,
    accepts: (candidate) =>
      isMonthAndDay(...parseIntegers(candidate.value)) &&
      !endsInAmount(candidate),
  },
  {
    // The second date of a range follows a hyphen, which NUMBER_START excludes.
    cue: String.raw`\d/\d{1,4}-`,
    value: String.raw`\d\d?/\d\d?/(?:${FULL_YEAR}|\d\d)(?!\d)`,
    accepts: isShortYearDate,
  },
  {
    value: String.raw`${NUMBER_START}${FULL_YEAR}(?:[./-](?:1[0-2]|0?[1-9])[./-]${DAY_NUMBER}|-(?:1[0-2]|0[1-9]))(?!\d)`,
  },
  {
    value: String.raw`${NUMBER_START}(?:\d\d?/\d\d?/'?\d\d(?!\d|[/.:]\d)|(?:\d\d?-\d\d?-|\d\d?\.\d\d?\.)\d\d${NUMBER_END})`,
    accepts: isShortYearDate,
  },
  {
    value: String.raw`${NUMBER_START}(?:1[0-2]|0?[1-9])[/-]${FULL_YEAR}${NUMBER_END}`,
    accepts: (candidate) => !isMeasurement(candidate),
  },
  {
    value: String.raw`${NUMBER_START}(?:1[0-2]|0?[1-9])/${DAY_NUMBER}(?:-\d\d?/\d\d?)?${NUMBER_END}(?![a-z])`,
    accepts: isYearlessDate,
  },
  {
    value: String.raw`\b${MONTH}\.?(?:(?: the |[ /-]{0,2})${DAY}(?![a-z\d]|[:%]|\.\d\b)(?:${YEAR}|,? \d\d(?=[,.;)]|$))?|${YEAR})`,
    accepts: isNamedMonthDate,
  },
  {
    value: String.raw`(?:${NUMBER_START}${DAY_NUMBER}(?:st|nd|rd|th)?(?: of |[ ./-]?)|\b${ORDINAL_WORD} of )${MONTH}(?:\.?${YEAR}| ?\d\d(?![\d:/%]|\.\d))?`,
    accepts: isNamedMonthDate,
  },
  {
    cue: String.raw`\b(?:in|since|last|this|early|late|mid|until)[ -]`,
    value: MONTH,
    accepts: ({ value, before }) =>
      !/^(?:may|dec|mar)$/i.test(value) ||
      /^[A-Z][a-z]/.test(value) ||
      /(?:in|since) may$/i.test(before + value),
  },
  {
    cue: String.raw`\b(?:on|since|${WEEKDAY},?) the `,
    value: String.raw`${DAY_NUMBER}(?:st|nd|rd|th)(?=[,.;\n]|$| (?:at|and|for|with|when|after)\b)`,
  },
]);
