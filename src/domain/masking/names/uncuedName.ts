import { CREDENTIALS, EPONYM_HEADS, RELATIONS } from '../lexicon/nameCues';
import {
  AMBIGUOUS_GIVEN_NAMES,
  GIVEN_NAMES,
  SURNAMES,
} from '../lexicon/personalNames';
import { confirmsName, isDemographic } from './cuedName';
import { isInitial, isListedName, type TokenWindow } from './tokens';

/** True for `St. Mary's`, `Henry Ford Hospital` and `Todd's paralysis`. */
function isEponym(getToken: TokenWindow): boolean {
  const followsSaint =
    /^(?:st|saint|san|santa|good)$/.test(getToken(-1).key) &&
    /^\.? $/.test(getToken(0).gap);
  const head = getToken(1).canBeName ? getToken(2) : getToken(1);
  return (
    followsSaint || (EPONYM_HEADS.has(head.key) && /^(?:'s)? $/i.test(head.gap))
  );
}

/** True for `Bill Smith`, `J. Smith` and `Whitcombe, Harold 71M`. */
function isFullName(getToken: TokenWindow): boolean {
  const [first, second] = [getToken(0), getToken(1)];
  const areCapitalized = first.isCapitalized && second.isCapitalized;
  if (isInitial(first)) {
    // After a number, the letter is a unit: `temp 99 F. Young male`.
    return (
      second.gap === '. ' &&
      SURNAMES.has(second.key) &&
      !/\d/.test(getToken(-1).key)
    );
  }
  if (second.gap === ', ') {
    return (
      GIVEN_NAMES.has(second.key) &&
      first.canBeName &&
      (isListedName(first) || confirmsName(getToken, 2))
    );
  }
  if (second.gap !== ' ') return false;
  return AMBIGUOUS_GIVEN_NAMES.has(first.key)
    ? SURNAMES.has(second.key) || (areCapitalized && second.canBeName)
    : areCapitalized &&
        first.canBeName &&
        second.canBeName &&
        confirmsName(getToken, 2);
}

/** True for `Okafor RN`, `Priti Rao (daughter)` and `Lindqvist, DOB`. */
function precedesCue(getToken: TokenWindow): boolean {
  const hasSecondWord = /^,? $/.test(getToken(1).gap) && getToken(1).canBeName;
  const cue = hasSecondWord ? getToken(2) : getToken(1);
  if (cue.gap === ' (') return RELATIONS.has(cue.key);
  if (!/^,? $/.test(cue.gap)) return false;
  const isProperNoun = getToken(0).isCapitalized || isListedName(getToken(0));
  return cue.key === 'dob'
    ? isProperNoun || hasSecondWord
    : CREDENTIALS.has(cue.key) && (isProperNoun || cue.gap === ' ');
}

/** True for `Jaxon who` and `nadine kessler 71f`, although neither is listed. */
function isConfirmedByNextWords(getToken: TokenWindow): boolean {
  // The first word of a sentence is capitalized too: `Melena reported`.
  const isProperNoun = getToken(0).isCapitalized && getToken(0).gap === ' ';
  return getToken(1).canBeName
    ? /^,? $/.test(getToken(1).gap) && isDemographic(getToken, 2)
    : isProperNoun && confirmsName(getToken, 1);
}

/** True when a name starts here although no cue precedes it. */
export function startsUncuedName(getToken: TokenWindow): boolean {
  const token = getToken(0);
  const isGivenName = GIVEN_NAMES.has(token.key) && token.key.length > 2;
  return (
    (isGivenName ||
      isFullName(getToken) ||
      (token.canBeName &&
        (precedesCue(getToken) || isConfirmedByNextWords(getToken)))) &&
    !isEponym(getToken)
  );
}
