import type { IdentifierSpan } from '../identifierSpan';
import { isCommonWord, isFunctionWord } from '../lexicon/commonWords';
import { getCueType } from '../lexicon/nameCues';
import { AMBIGUOUS_GIVEN_NAMES, GIVEN_NAMES } from '../lexicon/personalNames';
import { isDemographic, startsCuedName } from './cuedName';
import {
  createWindow,
  isInitial,
  isListedName,
  isSurnameParticle,
  splitIntoTokens,
  type Token,
  type TokenWindow,
} from './tokens';
import { startsUncuedName } from './uncuedName';

const MAX_NAME_TOKEN_COUNT = 5;

function continuesName(getToken: TokenWindow, first: Token): boolean {
  const [previous, token, next] = [getToken(-1), getToken(0), getToken(1)];
  if (token.gap === ', ') {
    const isLabelled = first.gap.startsWith(':');
    return (
      (previous === first && GIVEN_NAMES.has(token.key)) ||
      (token.canBeName && isDemographic(getToken, 1)) ||
      (isLabelled && !GIVEN_NAMES.has(first.key) && token.canBeName)
    );
  }
  const followsInitial = isInitial(previous) && /^\. ?$/.test(token.gap);
  if (token.gap !== ' ' && !followsInitial) return false;
  if (isInitial(token)) {
    const isShorthand = /^[aiwx]$/.test(token.key);
    return /^[.,]/.test(next.gap) || (!isShorthand && next.canBeName);
  }
  if (isSurnameParticle(getToken)) return true;
  if (first.isCapitalized && !token.isCapitalized) {
    return isListedName(token) && !isCommonWord(token.key);
  }
  const isCapitalizedSurname =
    token.isCapitalized &&
    (GIVEN_NAMES.has(previous.key) || AMBIGUOUS_GIVEN_NAMES.has(token.key)) &&
    !getCueType(token.key) &&
    !isFunctionWord(token.key);
  return token.canBeName || isCapitalizedSurname;
}

/** True for the second name in `daughters Ann and Bryn`. */
function isJoinedToName(
  getToken: TokenWindow,
  lastName?: IdentifierSpan,
): boolean {
  return (
    getToken(-1).key === 'and' &&
    getToken(-2).end === lastName?.end &&
    getToken(0).isCapitalized &&
    getToken(0).canBeName
  );
}

/** Rules out most words of a text before the costlier context checks. */
function mayStartName(getToken: TokenWindow): boolean {
  const token = getToken(0);
  return (
    token.canBeName ||
    (token.isWord && token.isCapitalized) ||
    isInitial(token) ||
    AMBIGUOUS_GIVEN_NAMES.has(token.key) ||
    isSurnameParticle(getToken)
  );
}

/** Finds personal names, and every other mention of a word in one of them. */
export function findNames(text: string): IdentifierSpan[] {
  const tokens = splitIntoTokens(text);
  const spans: IdentifierSpan[] = [];
  const nameKeys = new Set<string>();

  for (let index = 0; index < tokens.length; index += 1) {
    const getToken = createWindow(tokens, index);
    const first = getToken(0);
    const startsName =
      mayStartName(getToken) &&
      (startsCuedName(getToken) ||
        startsUncuedName(getToken) ||
        isJoinedToName(getToken, spans[spans.length - 1]));
    if (!startsName) continue;

    let length = 1;
    nameKeys.add(first.key);
    while (
      length < MAX_NAME_TOKEN_COUNT &&
      continuesName(createWindow(tokens, index + length), first)
    ) {
      nameKeys.add(getToken(length).key);
      length += 1;
    }
    spans.push({
      kind: 'name',
      start: first.start,
      end: getToken(length - 1).end,
    });
    index += length - 1;
  }

  for (const token of tokens) {
    if (nameKeys.has(token.key) && (token.isCapitalized || token.canBeName)) {
      spans.push({ kind: 'name', start: token.start, end: token.end });
    }
  }
  return spans;
}
