import { CREDENTIALS, EPONYM_HEADS, RELATIONS } from '../lexicon/nameCues';
import {
  AMBIGUOUS_GIVEN_NAMES,
  GIVEN_NAMES,
  SURNAMES,
} from '../lexicon/personalNames';
import { confirmsName, isDemographic } from './cuedName';
import { isInitial, isListedName, type TokenWindow } from './tokens';

/** True for `St. Mary's`, `Henry Ford Hospital` and `Todd's paralysis`. */
function isEponym(at: TokenWindow): boolean {
  const followsSaint =
    /^(?:st|saint|san|santa|good)$/.test(at(-1).key) &&
    /^\.? $/.test(at(0).gap);
  const head = at(1).canBeName ? at(2) : at(1);
  return (
    followsSaint || (EPONYM_HEADS.has(head.key) && /^(?:'s)? $/i.test(head.gap))
  );
}

/** True for `Bill Smith`, `J. Smith` and `Whitcombe, Harold 71M`. */
function isFullName(at: TokenWindow): boolean {
  const [first, second] = [at(0), at(1)];
  const areCapitalized = first.isCapitalized && second.isCapitalized;
  if (isInitial(first)) {
    // After a number, the letter is a unit: `temp 99 F. Young male`.
    return (
      second.gap === '. ' && SURNAMES.has(second.key) && !/\d/.test(at(-1).key)
    );
  }
  if (second.gap === ', ') {
    return (
      GIVEN_NAMES.has(second.key) &&
      first.canBeName &&
      (isListedName(first) || confirmsName(at, 2))
    );
  }
  if (second.gap !== ' ') return false;
  return AMBIGUOUS_GIVEN_NAMES.has(first.key)
    ? SURNAMES.has(second.key) || (areCapitalized && second.canBeName)
    : areCapitalized &&
        first.canBeName &&
        second.canBeName &&
        confirmsName(at, 2);
}

/** True for `Okafor RN`, `Priti Rao (daughter)` and `Lindqvist, DOB`. */
function precedesCue(at: TokenWindow): boolean {
  const hasSecondWord = /^,? $/.test(at(1).gap) && at(1).canBeName;
  const cue = hasSecondWord ? at(2) : at(1);
  if (cue.gap === ' (') return RELATIONS.has(cue.key);
  if (!/^,? $/.test(cue.gap)) return false;
  const isProperNoun = at(0).isCapitalized || isListedName(at(0));
  return cue.key === 'dob'
    ? isProperNoun || hasSecondWord
    : CREDENTIALS.has(cue.key) && (isProperNoun || cue.gap === ' ');
}

/** True for `Jaxon who` and `nadine kessler 71f`, although neither is listed. */
function isConfirmedByNextWords(at: TokenWindow): boolean {
  // The first word of a sentence is capitalized too: `Melena reported`.
  const isProperNoun = at(0).isCapitalized && at(0).gap === ' ';
  return at(1).canBeName
    ? /^,? $/.test(at(1).gap) && isDemographic(at, 2)
    : isProperNoun && confirmsName(at, 1);
}

/** True when a name starts here although no cue precedes it. */
export function startsUncuedName(at: TokenWindow): boolean {
  const token = at(0);
  const isGivenName = GIVEN_NAMES.has(token.key) && token.key.length > 2;
  return (
    (isGivenName ||
      isFullName(at) ||
      (token.canBeName && (precedesCue(at) || isConfirmedByNextWords(at)))) &&
    !isEponym(at)
  );
}
