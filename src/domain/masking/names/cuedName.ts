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
function isClinicalAbbreviation(at: TokenWindow): boolean {
  const isInList = at(0).gap.includes(',');
  return (
    /^m[sr]$/.test(at(-1).key) &&
    !at(-1).isCapitalized &&
    (isInList ||
      at(0).key === 'contin' ||
      /^(?:\d{2,3}|hx|pmh|has)$/.test(at(-2).key))
  );
}

function findPrecedingCue(at: TokenWindow): CueType | undefined {
  const { gap } = at(0);
  const cue = at(-1).key;
  const isAbbreviated = ABBREVIATED_CUE.test(cue) && /^\. {0,2}$/.test(gap);
  if (!isAbbreviated && !CUE_GAP.test(gap)) return undefined;

  // `name is Ann` always gives a name, but `wife is upset` usually does not.
  if (cue === 'is' || cue === 'was') {
    return at(-2).key === 'name'
      ? 'title'
      : getCueType(at(-2).key) && 'subject';
  }
  const cueType = getCueType(cue) ?? getCueType(`${at(-2).key} ${cue}`);
  const isWeakened = gap.startsWith("'") || isClinicalAbbreviation(at);
  return cueType && isWeakened ? 'subject' : cueType;
}

/** True for `67M`, `67 y/o` and `DOB` at `offset`. */
export function isDemographic(at: TokenWindow, offset: number): boolean {
  const { key, gap } = at(offset);
  return (
    (gap === ' ' || gap === ', ') &&
    (DEMOGRAPHIC.test(key) ||
      (/^[1-9]\d$/.test(key) && AGE_SUFFIX.test(at(offset + 1).key)) ||
      (key === 'date' && at(offset + 2).key === 'birth'))
  );
}

/** True for `Smith`, `states` or `67M` after a word that may be a name. */
export function confirmsName(at: TokenWindow, offset: number): boolean {
  const next = at(offset);
  return (
    (next.gap === ', ' && GIVEN_NAMES.has(next.key)) ||
    (next.gap === ' ' &&
      (isListedName(next) || REPORTING_VERB.test(next.key))) ||
    isDemographic(at, offset)
  );
}

function isCuedInitial(at: TokenWindow, cueType: CueType): boolean {
  const next = at(1);
  const hasPeriod = next.gap.startsWith('.');
  if (cueType === 'title') return hasPeriod || !isFunctionWord(at(0).key);
  return (
    /^[. ] ?$/.test(next.gap) &&
    next.canBeName &&
    (hasPeriod || next.isCapitalized || isListedName(next))
  );
}

/** A surname can be any word, as in `Mr. Small` and `Officer Day arrived`. */
function isCapitalizedSurname(at: TokenWindow, cueType: CueType): boolean {
  const { key, gap, isCapitalized } = at(0);
  if (!isCapitalized || getCueType(key) || isFunctionWord(key)) return false;
  if (cueType === 'title') return !gap.includes(':');
  const isInRunningText =
    at(1).gap === ' ' && at(1).isWord && !at(1).isCapitalized;
  return (
    cueType === 'person' &&
    gap === ' ' &&
    isInRunningText &&
    !PARTICIPLE.test(key) &&
    !key.endsWith('s')
  );
}

function precedesDose(at: TokenWindow): boolean {
  return /^\d+ ?(?:mg|mcg|meq|units)\b/.test(`${at(1).key} ${at(2).key}`);
}

/** After `pt`, an unknown word is more often a finding than a name. */
function isSubjectName(at: TokenWindow): boolean {
  const token = at(0);
  const isSurname =
    isListedName(token) &&
    !isCommonWord(token.key) &&
    !DESCRIPTIVE_SURNAME.test(token.key);
  return (
    token.isCapitalized ||
    GIVEN_NAMES.has(token.key) ||
    isSurname ||
    confirmsName(at, 1) ||
    (at(1).canBeName && (token.gap.includes(':') || confirmsName(at, 2)))
  );
}

/** True when a name starts here, after a title, a label or a relation. */
export function startsCuedName(at: TokenWindow): boolean {
  const cueType = findPrecedingCue(at);
  const token = at(0);
  if (!cueType) return false;
  if (isInitial(token)) return isCuedInitial(at, cueType);
  if (isSurnameParticle(at)) return cueType !== 'subject';
  if (AMBIGUOUS_GIVEN_NAMES.has(token.key)) {
    const isLikelyName = cueType !== 'subject' && !VERB_NAME.test(token.key);
    return isLikelyName || token.isCapitalized || confirmsName(at, 1);
  }
  if (!token.canBeName) return isCapitalizedSurname(at, cueType);
  if (cueType === 'title') return true;
  if (precedesDose(at) && !isListedName(token)) return false;
  if (PARTICIPLE.test(token.key) && !isListedName(token)) {
    return cueType === 'person' && token.isCapitalized;
  }
  return cueType === 'person' || isSubjectName(at);
}
