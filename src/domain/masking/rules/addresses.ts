import { isCommonWord, isFunctionWord } from '../lexicon/commonWords';
import { getCueType } from '../lexicon/nameCues';
import { isMeasurement } from './clinicalContext';
import { CLOCK_TIME, NUMBER_START, NUMBER_WORD } from './numbers';
import {
  type Candidate,
  createSpanFinder,
  joinAlternatives,
} from './patternRule';

const STREET_TYPE = joinAlternatives(`
  street avenue ave av road rd boulevard blvd ln parkway pkwy highway hwy
  terrace ter cir trl plaza pike turnpike expressway crescent alley
`);

/** Street types that are also clinical terms or ordinary words. */
const AMBIGUOUS_STREET_TYPE = joinAlternatives(`
  st dr drive ct court lane way place pl circle trail loop square sq route rte
  run path row ridge cove crossing pointe? heights commons grove
`);

const STATE = joinAlternatives(`
  a[klrz] c[aot] d[ce] fl ga hi i[adln] k[sy] la m[adeinost] n[cdehjmvy] o[hkr]
  p[ar] ri s[cd] t[nx] ut v[at] w[aivy]
`);

const HOUSE_NUMBER = String.raw`${NUMBER_START}(?<![a-z])\d{1,6}(?:[a-d]|-\d{1,3}| 1/2)? {1,2}`;
const STREET_WORD = String.raw`(?:[a-zÀ-ɏ][a-zÀ-ɏ'-]{0,19}|(?:[nsew]|st|mt|ft|jr)\.|\d{1,3}(?:st|nd|rd|th))`;
const STREET_NAME = `(?:${STREET_WORD} ){1,4}?`;
const QUADRANT = String.raw`(?:\.? (?:[ns][ew]\b|[nsew](?=[,.]|$)))?`;
const UNIT_NUMBER = String.raw`(?:\d{1,5}-?[a-z]?|[a-z]-?\d{0,4})\b`;
const UNIT = String.raw`(?:\.?,? (?:(?:apt|apartment|unit|suite|ste|lot|room|rm|bldg|space)\b[. #]{0,3}|# ?)${UNIT_NUMBER}){0,2}`;
const ZIP_CODE = String.raw`\d{5}(?:-\d{4})?\b`;
const LOCALITY = String.raw`(?:\.?,?(?: [a-z.]{2,20},?){1,3} ${ZIP_CODE}|\.?,(?: [a-z]{3,20}){1,2},? ${STATE}(?=[,.\n]|$)|,? ${ZIP_CODE})?`;
const ADDRESS_TAIL = `${QUADRANT}${UNIT}${LOCALITY}`;

const ADDRESS_LABEL =
  /\b(?:address(?: is)?|addr|(?:lives|living|resides|residing|residence|home) (?:is )?at)[ :]{1,3}$/i;
const DISPATCH_CUE =
  /\b(?:disp(?:atched)?|respond(?:ed|ing)|called|toned|sent) to $/i;
const LOCATION_CUE =
  /(?:\b(?:at|to|from|of|address|addr|scene|location)|@):? $/i;

const STREET_TYPE_WORD = new RegExp(
  `^(?:${STREET_TYPE}|${AMBIGUOUS_STREET_TYPE})$`,
  'i',
);

/** Returns the words between the house number and the street type. */
function getStreetWords(value: string): string[] {
  const words = value.split(/[ ,.]+/).slice(1);
  const typeIndex = words.findIndex(
    (word, index) => index > 0 && STREET_TYPE_WORD.test(word),
  );
  return words.slice(0, typeIndex < 0 ? undefined : typeIndex);
}

/** Rejects phrases such as `2 cars on the road` and `2 mm ST elevation`. */
function isStreetAddress({ value, before }: Candidate): boolean {
  const houseNumber = { value, before, after: value.replace(/^\S+/, '') };
  return (
    !isMeasurement(houseNumber) &&
    !/^(?:\d|[a-z]+) (?:lane|car|vehicle|way)\b/i.test(value) &&
    !getStreetWords(value).some(
      (word) => word.length > 1 && isFunctionWord(word),
    )
  );
}

function isAmbiguousStreetAddress(candidate: Candidate): boolean {
  const { value, before, after } = candidate;
  const isCardiacFinding =
    /\blead\b/i.test(value) || /^[ -](?:elev|dep|seg|chang|scan)/i.test(after);
  if (isCardiacFinding || !isStreetAddress(candidate)) return false;
  const words = getStreetWords(value);
  const startsWithTime = CLOCK_TIME.test(value.split(' ')[0] ?? '');
  // `1445 paged Dr` is a log entry.
  if (startsWithTime && /ed dr\b/i.test(value)) return false;
  return (
    words.every((word) => word.length <= 2 || !isCommonWord(word)) ||
    (LOCATION_CUE.test(before) && !startsWithTime) ||
    /^\S+(?: [A-Z\d][a-z.]*)+ (?!Dr\b)[A-Z][a-z]/.test(value)
  );
}

function isTypelessAddress(candidate: Candidate): boolean {
  const { value, before } = candidate;
  if (ADDRESS_LABEL.test(before)) return isStreetAddress(candidate);
  const hasDirection = /^\d{3,5} (?:[nsew]\.?|north|south|east|west) \S/i.test(
    value,
  );
  if (!hasDirection && !DISPATCH_CUE.test(before)) return false;
  const streetName = value.split(' ')[hasDirection ? 2 : 1] ?? '';
  // A lower-case `w` means `with`.
  return (
    isStreetAddress(candidate) &&
    !value.includes(' w ') &&
    (/^[A-Z][a-z]/.test(streetName) || !isCommonWord(streetName))
  );
}

export const findAddresses = createSpanFinder('address', [
  {
    value: String.raw`${HOUSE_NUMBER}${STREET_NAME}${STREET_TYPE}\b(?: \d{1,3}\b(?![/:]| ?y| ?[mf]\b))?${ADDRESS_TAIL}`,
    accepts: isStreetAddress,
  },
  {
    value: String.raw`${HOUSE_NUMBER}${STREET_NAME}${AMBIGUOUS_STREET_TYPE}\b${ADDRESS_TAIL}`,
    accepts: isAmbiguousStreetAddress,
  },
  {
    value: String.raw`${HOUSE_NUMBER}(?:[nsew]\.? )?(?:(?:(?:county|state|us) )?(?:highway|hwy|route|rte|road|rd|cr|fm)[ -]\d{1,4}|broadway|(?:(?<=00 )bl(?:oc)?k of|calle|camino|avenida|paseo|rue|via del?) [a-z]{2,20})\b${ADDRESS_TAIL}`,
  },
  {
    // Dictation spells the house number out.
    value: String.raw`\b(?:${NUMBER_WORD}[ -]){1,5}(?:[a-z]{2,20} ){1,3}?(?:street|avenue|road|boulevard|lane|court)\b`,
    accepts: isStreetAddress,
  },
  {
    // A street without its type, as in `1234 N Kedzie` and `called to 410 Cedar`.
    value: String.raw`${HOUSE_NUMBER}(?:(?:[nsew]\.?|north|south|east|west) )?${STREET_WORD}\b${ADDRESS_TAIL}`,
    accepts: isTypelessAddress,
  },
  {
    // A town without its state, as in `301 Elm Street, Tacoma.`
    cue: String.raw`${HOUSE_NUMBER}${STREET_NAME}(?:${STREET_TYPE}|st|dr|drive|lane|court|way)\.?(?:,| in) `,
    value: String.raw`[a-z]{3,20}(?: [a-z]{3,20})?(?=[,.;\n]|$)`,
    accepts: ({ value }) =>
      value
        .split(' ')
        .every(
          (word) =>
            /^[A-Z]/.test(word) &&
            !isCommonWord(word) &&
            !getCueType(word.toLowerCase()),
        ),
  },
  {
    // A street without a house number.
    cue: String.raw`\b(?:on|at|of|off|and|near|to) (?:[nsew]\.? )?`,
    value: String.raw`${STREET_WORD} (?:${STREET_TYPE}|st|lane|drive)\b`,
    accepts: ({ value }) =>
      !isCommonWord(value.split(' ')[0] ?? '') && !/ ST$/.test(value),
  },
  { value: String.raw`\bp\.? ?o\.? box #?\d{1,6}${LOCALITY}` },
  {
    cue: String.raw`\b(?:apt|apartment)\b[. #]{1,3}`,
    value: String.raw`(?=[a-z]?\d)${UNIT_NUMBER}`,
  },
  {
    cue: String.raw`\b(?:zip(?: ?code)?(?: is)?[ :#]{1,3}|${STATE} )`,
    value: ZIP_CODE,
    // `in` and `or` are states too, and an amount ends in 00.
    accepts: ({ value, before }) =>
      !value.endsWith('00') || /zip/i.test(before),
  },
  { value: String.raw`${NUMBER_START}\d\d?\.\d{4,8}, ?-?\d{1,3}\.\d{4,8}` },
]);
