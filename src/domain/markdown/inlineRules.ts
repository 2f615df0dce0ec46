import type { StateInline } from 'markdown-it';

const OPERAND_END_PATTERN = /[\p{L}\p{N})\]%]/u;
const OPERAND_START_PATTERN = /^(?:[\p{L}\p{N}([]|\.\d)/u;
const DIGIT_PATTERN = /^\d/;
const LINE_BREAK_TAG_PATTERN = /^<br ?\/?>/i;

/** Keeps the stars of `0.1*weight*2` and `2**3` as text instead of emphasis. */
export function parseOperatorStars(
  state: StateInline,
  isSilent: boolean,
): boolean {
  if (state.src[state.pos] !== '*') return false;
  const stars = state.src[state.pos + 1] === '*' ? '**' : '*';
  const endIndex = state.pos + stars.length;
  const before = state.src.charAt(state.pos - 1);
  const after = state.src.slice(endIndex, endIndex + 2);
  const isOperator =
    stars === '*'
      ? OPERAND_END_PATTERN.test(before) && OPERAND_START_PATTERN.test(after)
      : DIGIT_PATTERN.test(before) && DIGIT_PATTERN.test(after);
  if (!isOperator) return false;
  if (!isSilent) state.pending += stars;
  state.pos = endIndex;
  return true;
}

/** `<br>` is the only way to break a line in a table cell. Other HTML stays text. */
export function parseLineBreakTag(
  state: StateInline,
  isSilent: boolean,
): boolean {
  if (state.src[state.pos] !== '<') return false;
  const match = LINE_BREAK_TAG_PATTERN.exec(
    state.src.slice(state.pos, state.pos + '<br />'.length),
  );
  if (!match) return false;
  if (!isSilent) state.push('softbreak', 'br', 0);
  state.pos += match[0].length;
  return true;
}
