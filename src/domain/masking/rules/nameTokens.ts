import { isCommonWord } from '../lexicon/commonWords';
import {
  CREDENTIALS,
  RELATIONS,
  ROLES,
  SUBJECTS,
  TITLES,
} from '../lexicon/nameCues';
import { GIVEN_NAMES, SURNAMES } from '../lexicon/personalNames';

export interface Token {
  /** The word in lower case, without a possessive ending. */
  key: string;
  start: number;
  end: number;
  /** The characters between the previous token and this one. */
  gap: string;
  /** True for `Ann` and `McCoy`. `ann` and `ANN` carry no such evidence. */
  isCapitalized: boolean;
  isUpperCase: boolean;
  /** False for numbers and for abbreviations such as `c/o` and `A&O`. */
  isWord: boolean;
}

const TOKEN =
  /[a-z\dÀ-ÖØ-öø-ɏ]+(?:(?:['&-]|\/(?![a-z]{3}))[a-z\dÀ-ÖØ-öø-ɏ]+)*/gi;

export function splitIntoTokens(text: string): Token[] {
  let previousEnd = 0;
  return Array.from(text.matchAll(TOKEN), (match) => {
    const word = match[0].replace(/'s$/i, '');
    const key = word.toLowerCase();
    const isUpperCase = word === word.toUpperCase();
    const gap = text.slice(previousEnd, match.index);
    previousEnd = match.index + word.length;
    return {
      key,
      start: match.index,
      end: previousEnd,
      gap,
      isCapitalized: word[0] !== key[0] && !isUpperCase,
      isUpperCase,
      isWord: !/[\d&/]/.test(word),
    };
  });
}

export function isCue({ key }: Token): boolean {
  return [TITLES, RELATIONS, ROLES, CREDENTIALS, SUBJECTS].some((cues) =>
    cues.has(key),
  );
}

export function isListedName({ key }: Token): boolean {
  const firstPart = key.split('-')[0] ?? key;
  return GIVEN_NAMES.has(firstPart) || SURNAMES.has(firstPart);
}

/** True for a listed name and for any word that is not known vocabulary. */
export function canBeName(token: Token | undefined): token is Token {
  return (
    token !== undefined &&
    token.isWord &&
    token.key.length > 1 &&
    (isListedName(token) || !(isCue(token) || isCommonWord(token.key)))
  );
}
