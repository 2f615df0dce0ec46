import { isCommonWord } from '../lexicon/commonWords';
import { getCueType } from '../lexicon/nameCues';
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
  /** False for numbers and for abbreviations such as `c/o` and `A&O`. */
  isWord: boolean;
  /** True for a listed name and for any word that is not known vocabulary. */
  canBeName: boolean;
}

/** Returns the token `offset` positions from the current one. */
export type TokenWindow = (offset: number) => Token;

const BOUNDARY: Token = {
  key: '',
  start: 0,
  end: 0,
  gap: '.',
  isCapitalized: false,
  isWord: false,
  canBeName: false,
};

const TOKEN =
  /[a-z\dÀ-ÖØ-öø-ɏḀ-ỿ]+(?:(?:['&-]|\/(?![a-z]{3}))[a-z\dÀ-ÖØ-öø-ɏḀ-ỿ]+)*/gi;

function canBeName(key: string): boolean {
  return (
    key.length > 1 &&
    (isListedName({ key }) || !(isCommonWord(key) || getCueType(key)))
  );
}

export function splitIntoTokens(text: string): Token[] {
  let previousEnd = 0;
  return Array.from(text.matchAll(TOKEN), (match) => {
    const word = match[0].replace(/'s$/i, '');
    const key = word.toLowerCase();
    const isWord = !/[\d&/]/.test(word);
    const gap = text.slice(previousEnd, match.index);
    previousEnd = match.index + word.length;
    return {
      key,
      start: match.index,
      end: previousEnd,
      gap,
      isCapitalized: word[0] !== key[0] && word !== word.toUpperCase(),
      isWord,
      canBeName: isWord && canBeName(key),
    };
  });
}

export function createWindow(tokens: Token[], index: number): TokenWindow {
  return (offset) => tokens[index + offset] ?? BOUNDARY;
}

export function isInitial(token: Token): boolean {
  return token.isWord && token.key.length === 1;
}

export function isListedName({ key }: Pick<Token, 'key'>): boolean {
  const firstPart = key.split('-')[0] ?? key;
  return GIVEN_NAMES.has(firstPart) || SURNAMES.has(firstPart);
}

const SURNAME_PARTICLE = /^(?:de|del|la|los|van|von|der|al|el|bin|st|mc)$/;

/** True for `de` and `la` in `de la Cruz`. */
export function isSurnameParticle(getToken: TokenWindow): boolean {
  return (
    SURNAME_PARTICLE.test(getToken(0).key) &&
    (getToken(1).canBeName || SURNAME_PARTICLE.test(getToken(1).key))
  );
}
