import { isCommonWord, isFunctionWord } from '../lexicon/commonWords';
import { type CueType, getCueType } from '../lexicon/nameCues';
import { AMBIGUOUS_GIVEN_NAMES, GIVEN_NAMES } from '../lexicon/personalNames';
import {
  isInitial,
  isListedName,
  isSurnameParticle,
  type TokenWindow,
} from './tokens';

const CUE_GAP = /^(?:'s)?[ ,:=("“/-]{1,4}$|^:\s{1,4}$/i;
const ABBREVIATED_CUE =
  /^(?:mrs?|ms|mx|drs?|prof|rev|capt|cpl|dep|det|lt|ofc|sgt|pt)$/;
const REPORTING_VERB =
  /^(?:state[sd]|sts|says|said|report(?:s|ed)|called|signed|who)$/;
const DEMOGRAPHIC = /^(?:dob|mrn|age|\d{1,3}(?:y\/?o[mf]?|[mf]|-years?-old))$/;
const AGE_SUFFIX = /^(?:y\/?o[mf]?|[ymf]|yrs?|years?|(?:fe)?male)$/;
const VERB_NAME = /^(?:will|may|drew|ed|rose)$/;
const DESCRIPTIVE_SURNAME = /^(?:gray|black|white|green|young|long)$/;
const PARTICIPLE = /...(?:ing|[^e]ed)$/;

/** `MS` and `MR` are also diagnoses, and `ms` is a unit. */
function isClinicalAbbreviation(getToken: TokenWindow): boolean {
  const isInList = getToken(0).gap.includes(',');
  return (
    /^m[sr]$/.test(getToken(-1).key) &&
    !getToken(-1).isCapitalized &&
    (isInList ||
      getToken(0).key === 'contin' ||
      /^(?:\d{2,3}|hx|pmh|has)$/.test(getToken(-2).key))
  );
}

function findPrecedingCue(getToken: TokenWindow): CueType | undefined {
  const { gap } = getToken(0);
  const cue = getToken(-1).key;
  const isAbbreviated = ABBREVIATED_CUE.test(cue) && /^\. {0,2}$/.test(gap);
  if (!isAbbreviated && !CUE_GAP.test(gap)) return undefined;

  // `name is Ann` always gives a name, but `wife is upset` usually does not.
  if (cue === 'is' || cue === 'was') {
    return getToken(-2).key === 'name'
      ? 'title'
      : getCueType(getToken(-2).key) && 'subject';
  }
  const cueType = getCueType(cue) ?? getCueType(`${getToken(-2).key} ${cue}`);
  const isWeakened = gap.startsWith("'") || isClinicalAbbreviation(getToken);
  return cueType && isWeakened ? 'subject' : cueType;
}

/** True for `67M`, `67 y/o` and `DOB` at `offset`. */
export function isDemographic(getToken: TokenWindow, offset: number): boolean {
  const { key, gap } = getToken(offset);
  return (
    (gap === ' ' || gap === ', ') &&
    (DEMOGRAPHIC.test(key) ||
      (/^[1-9]\d$/.test(key) && AGE_SUFFIX.test(getToken(offset + 1).key)) ||
      (key === 'date' && getToken(offset + 2).key === 'birth'))
  );
}

/** True for `Smith`, `states` or `67M` after a word that may be a name. */
export function confirmsName(getToken: TokenWindow, offset: number): boolean {
  const next = getToken(offset);
  return (
    (next.gap === ', ' && GIVEN_NAMES.has(next.key)) ||
    (next.gap === ' ' &&
      (isListedName(next) || REPORTING_VERB.test(next.key))) ||
    isDemographic(getToken, offset)
  );
}

function isCuedInitial(getToken: TokenWindow, cueType: CueType): boolean {
  const next = getToken(1);
  const hasPeriod = next.gap.startsWith('.');
  if (cueType === 'title') return hasPeriod || !isFunctionWord(getToken(0).key);
  return (
    /^[. ] ?$/.test(next.gap) &&
    next.canBeName &&
    (hasPeriod || next.isCapitalized || isListedName(next))
  );
}

/** A surname can be any word, as in `Mr. Small` and `Officer Day arrived`. */
function isCapitalizedSurname(
  getToken: TokenWindow,
  cueType: CueType,
): boolean {
  const { key, gap, isCapitalized } = getToken(0);
  if (!isCapitalized || getCueType(key) || isFunctionWord(key)) return false;
  if (cueType === 'title') return !gap.includes(':');
  const isInRunningText =
    getToken(1).gap === ' ' && getToken(1).isWord && !getToken(1).isCapitalized;
  return (
    cueType === 'person' &&
    gap === ' ' &&
    isInRunningText &&
    !PARTICIPLE.test(key) &&
    !key.endsWith('s')
  );
}

function precedesDose(getToken: TokenWindow): boolean {
  return /^\d+ ?(?:mg|mcg|meq|units)\b/.test(
    `${getToken(1).key} ${getToken(2).key}`,
  );
}

/** After `pt`, an unknown word is more often a finding than a name. */
function isSubjectName(getToken: TokenWindow): boolean {
  const token = getToken(0);
  const isSurname =
    isListedName(token) &&
    !isCommonWord(token.key) &&
    !DESCRIPTIVE_SURNAME.test(token.key);
  return (
    token.isCapitalized ||
    GIVEN_NAMES.has(token.key) ||
    isSurname ||
    confirmsName(getToken, 1) ||
    (getToken(1).canBeName &&
      (token.gap.includes(':') || confirmsName(getToken, 2)))
  );
}

/** True when a name starts here, after a title, a label or a relation. */
export function startsCuedName(getToken: TokenWindow): boolean {
  const cueType = findPrecedingCue(getToken);
  const token = getToken(0);
  if (!cueType) return false;
  if (isInitial(token)) return isCuedInitial(getToken, cueType);
  if (isSurnameParticle(getToken)) return cueType !== 'subject';
  if (AMBIGUOUS_GIVEN_NAMES.has(token.key)) {
    const isLikelyName = cueType !== 'subject' && !VERB_NAME.test(token.key);
    return isLikelyName || token.isCapitalized || confirmsName(getToken, 1);
  }
  if (!token.canBeName) return isCapitalizedSurname(getToken, cueType);
  if (cueType === 'title') return true;
  if (precedesDose(getToken) && !isListedName(token)) return false;
  if (PARTICIPLE.test(token.key) && !isListedName(token)) {
    return cueType === 'person' && token.isCapitalized;
  }
  return cueType === 'person' || isSubjectName(getToken);
}
