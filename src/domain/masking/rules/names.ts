import type { IdentifierSpan } from '../identifierSpan';
import { isCommonWord, isFunctionWord } from '../lexicon/commonWords';
import {
  CREDENTIALS,
  CUE_PHRASES,
  EPONYM_HEADS,
  RELATIONS,
  ROLES,
  SUBJECTS,
  TITLES,
} from '../lexicon/nameCues';
import {
  AMBIGUOUS_GIVEN_NAMES,
  GIVEN_NAMES,
  SURNAMES,
} from '../lexicon/personalNames';
import {
  canBeName,
  isCue,
  isListedName,
  splitIntoTokens,
  type Token,
} from './nameTokens';

const MAX_NAME_TOKEN_COUNT = 5;
const CUE_GAP = /^(?:'s)?[ ,:=("“/-]{1,4}$|^:\s{1,4}$/i;
const ABBREVIATED_CUE =
  /^(?:mrs?|ms|mx|dr|prof|rev|capt|cpl|dep|det|lt|ofc|sgt|pt)$/;
const SURNAME_PARTICLE = /^(?:de|del|la|los|van|von|der|al|el|bin|st|mc)$/;
const REPORTING_VERB =
  /^(?:state[sd]|says|said|reports|reported|called|signed|denies|who|is|was)$/;

type CueType = 'title' | 'person' | 'subject';

function getCueType(tokens: Token[], index: number): CueType | undefined {
  const gap = tokens[index]?.gap ?? '';
  const cueIndex = /^(?:is|was)$/.test(tokens[index - 1]?.key ?? '')
    ? index - 2
    : index - 1;
  const cue = tokens[cueIndex];
  if (!cue) return undefined;
  const isAbbreviation =
    ABBREVIATED_CUE.test(cue.key) && /^\. {0,2}$/.test(gap);
  if (!isAbbreviation && !CUE_GAP.test(gap)) return undefined;

  const previous = tokens[cueIndex - 1];
  if (TITLES.has(cue.key)) {
    // `MS` and `MR` are also diagnoses, and `ms` is a unit.
    const isClinical =
      /^m[sr]$/.test(cue.key) &&
      !cue.isCapitalized &&
      (gap.includes(',') ||
        /^(?:\d{2,3}|hx|pmh|has)$/.test(previous?.key ?? ''));
    return isClinical ? 'subject' : 'title';
  }
  if (
    RELATIONS.has(cue.key) ||
    ROLES.has(cue.key) ||
    CREDENTIALS.has(cue.key)
  ) {
    return cueIndex === index - 1 && !/^'/.test(gap) ? 'person' : 'subject';
  }
  return SUBJECTS.has(cue.key) || CUE_PHRASES.has(`${previous?.key}_${cue.key}`)
    ? 'subject'
    : undefined;
}

function isInitial(token: Token | undefined): token is Token {
  return token !== undefined && token.isWord && token.key.length === 1;
}

/** True when the words after an uncertain one show that it is a name. */
function isConfirmedByContext(next: Token | undefined): boolean {
  return (
    next !== undefined &&
    ((next.gap === ' ' &&
      (isListedName(next) || REPORTING_VERB.test(next.key))) ||
      (/^,? $/.test(next.gap) &&
        (GIVEN_NAMES.has(next.key) ||
          /^(?:dob|mrn|\d+(?:y\/?o)?[mf]|\d+y\/?o)$/.test(next.key))))
  );
}

function startsCuedName(cueType: CueType, token: Token, following: Token[]) {
  const [next, afterNext] = following;
  if (isInitial(token)) {
    return cueType === 'title'
      ? !/^[ai]$/.test(token.key) || /^\./.test(next?.gap ?? '')
      : canBeName(next) &&
          (/^\. ?$/.test(next.gap) ||
            (next.gap === ' ' && (next.isCapitalized || isListedName(next))));
  }
  if (AMBIGUOUS_GIVEN_NAMES.has(token.key)) {
    const isLikelyName =
      cueType !== 'subject' && !/^(?:will|may|drew|ed|rose)$/.test(token.key);
    return token.isCapitalized || isLikelyName || isConfirmedByContext(next);
  }
  if (!canBeName(token)) {
    // A surname can be any word: `Mr. Small`, `Officer Day`.
    const isProperNoun =
      token.isCapitalized && !isCue(token) && !isFunctionWord(token.key);
    return (
      isProperNoun &&
      (cueType === 'title' ||
        (cueType === 'person' &&
          token.gap === ' ' &&
          isConfirmedByContext(next)))
    );
  }
  if (
    cueType !== 'subject' ||
    token.isCapitalized ||
    GIVEN_NAMES.has(token.key)
  )
    return true;
  return (
    (SURNAMES.has(token.key) &&
      !isCommonWord(token.key) &&
      !/^(?:gray|black|white|young|long)$/.test(token.key)) ||
    isConfirmedByContext(next) ||
    (canBeName(next) && next.gap === ' ' && isConfirmedByContext(afterNext))
  );
}

function startsUncuedName(tokens: Token[], index: number, token: Token) {
  const previous = tokens[index - 1];
  const [next, afterNext] = tokens.slice(index + 1, index + 3);
  if (
    /^(?:st|saint|san|santa)$/.test(previous?.key ?? '') &&
    /^\.? $/.test(token.gap)
  )
    return false;
  if (
    EPONYM_HEADS.has(next?.key ?? '') ||
    (canBeName(next) && EPONYM_HEADS.has(afterNext?.key ?? ''))
  )
    return false;
  if (GIVEN_NAMES.has(token.key) && token.key.length > 2) return true;
  if (!next) return false;
  if (isInitial(token)) {
    return (
      token.isUpperCase &&
      next.gap === '. ' &&
      SURNAMES.has(next.key) &&
      previous?.isWord !== false
    );
  }
  const isFullName =
    (AMBIGUOUS_GIVEN_NAMES.has(token.key) &&
      next.gap === ' ' &&
      (SURNAMES.has(next.key) ||
        (token.isCapitalized && next.isCapitalized && canBeName(next)))) ||
    (SURNAMES.has(token.key) && next.gap === ', ' && GIVEN_NAMES.has(next.key));
  return (
    isFullName || (canBeName(token) && precedesCue(token, next, afterNext))
  );
}

/** True for `Okafor RN`, `Priti Rao (daughter)` and `Lindqvist, DOB`. */
function precedesCue(token: Token, next: Token, afterNext: Token | undefined) {
  const cue = canBeName(next) && /^,? $/.test(next.gap) ? afterNext : next;
  if (!cue) return false;
  const isProperNoun = token.isCapitalized || isListedName(token);
  return (
    (cue.gap === ' (' && RELATIONS.has(cue.key)) ||
    (/^,? $/.test(cue.gap) &&
      CREDENTIALS.has(cue.key) &&
      (isProperNoun || cue.gap === ' ')) ||
    (/^,? $/.test(cue.gap) &&
      cue.key === 'dob' &&
      (isProperNoun || cue !== next))
  );
}

function continuesName(
  first: Token,
  previous: Token,
  token: Token,
  next?: Token,
) {
  if (token.gap === ', ') {
    // `Last, First`
    return (
      previous === first &&
      (GIVEN_NAMES.has(token.key) ||
        (AMBIGUOUS_GIVEN_NAMES.has(token.key) && !isCommonWord(token.key)) ||
        (canBeName(token) && /^:/.test(first.gap)))
    );
  }
  if (
    token.gap !== ' ' &&
    !(
      isInitial(previous) &&
      /^\. ?$/.test(token.gap) &&
      (previous === first || canBeName(token))
    )
  )
    return false;
  if (isInitial(token)) {
    const isAbbreviated = /^[.,]/.test(next?.gap ?? '.');
    return isAbbreviated || (!/^[aiwx]$/.test(token.key) && canBeName(next));
  }
  if (SURNAME_PARTICLE.test(token.key))
    return canBeName(next) || SURNAME_PARTICLE.test(next?.key ?? '');
  if (first.isCapitalized && !token.isCapitalized)
    return isListedName(token) && !isCommonWord(token.key);
  return (
    canBeName(token) ||
    (token.isCapitalized &&
      GIVEN_NAMES.has(previous.key) &&
      !isCue(token) &&
      !isFunctionWord(token.key))
  );
}

/** Returns the tokens of the name that starts at `index`, or none. */
function readName(tokens: Token[], index: number): Token[] {
  const first = tokens[index];
  if (!first?.isWord) return [];
  const cueType = getCueType(tokens, index);
  const startsName =
    (cueType &&
      startsCuedName(cueType, first, tokens.slice(index + 1, index + 3))) ||
    startsUncuedName(tokens, index, first);
  if (!startsName) return [];

  const name = [first];
  let previous = first;
  for (const token of tokens.slice(index + 1, index + MAX_NAME_TOKEN_COUNT)) {
    if (!continuesName(first, previous, token, tokens[index + name.length + 1]))
      break;
    name.push(token);
    previous = token;
  }
  return name;
}

/** Finds personal names, and every other mention of a word in one of them. */
export function findNames(text: string): IdentifierSpan[] {
  const tokens = splitIntoTokens(text);
  const spans: IdentifierSpan[] = [];
  const nameKeys = new Set<string>();
  for (let index = 0; index < tokens.length;) {
    const name = readName(tokens, index);
    const [first, last] = [name[0], name[name.length - 1]];
    if (first && last)
      spans.push({ kind: 'name', start: first.start, end: last.end });
    for (const token of name) nameKeys.add(token.key);
    index += Math.max(1, name.length);
  }
  for (const token of tokens) {
    if (nameKeys.has(token.key) && (canBeName(token) || token.isCapitalized)) {
      spans.push({ kind: 'name', start: token.start, end: token.end });
    }
  }
  return spans;
}
