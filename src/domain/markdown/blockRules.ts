import type { StateBlock } from 'markdown-it';

/** A step or bullet marker followed by text: `1.`, `2)`, `a.`, `(iv)`, `-`, `+`, `>`. */
const MARKER_PATTERN =
  /^([-+*•]|>(?=\s+[*_`A-Z])|\(?(?:\d{1,3}|[a-zA-Z]|[ivx]{2,5})[.)])[ \t]+(?=\S)/;
const NUMBER_SIGN_PATTERN = /^#\s+of\s/;

export function getLineText(state: StateBlock, lineIndex: number): string {
  return state.src
    .slice(state.bMarks[lineIndex], state.eMarks[lineIndex])
    .trim();
}

export function pushInline(state: StateBlock, content: string): void {
  const token = state.push('inline', '', 0);
  token.content = content;
  token.children = [];
}

function getIndent(state: StateBlock, lineIndex: number): number {
  return state.sCount[lineIndex] ?? 0;
}

function isBlockStart(
  state: StateBlock,
  lineIndex: number,
  endLine: number,
): boolean {
  return (
    MARKER_PATTERN.test(getLineText(state, lineIndex)) ||
    state.md.block.ruler
      .getRules('paragraph')
      .some((rule) => rule(state, lineIndex, endLine, true))
  );
}

/**
 * Replaces Markdown's paragraphs, lists and quotes with one flat `passage` block
 * that keeps its marker, indentation and line breaks. CommonMark lists renumber
 * steps, merge `+` with `-` and have no lettered steps; its quotes drop the `>`.
 */
export function parsePassage(
  state: StateBlock,
  startLine: number,
  endLine: number,
): boolean {
  const firstLine = getLineText(state, startLine);
  const [prefix = '', marker = ''] = MARKER_PATTERN.exec(firstLine) ?? [];
  const indent = getIndent(state, startLine);
  const lines = [firstLine.slice(prefix.length)];
  let nextLine = startLine + 1;
  while (
    nextLine < endLine &&
    !state.isEmpty(nextLine) &&
    getIndent(state, nextLine) === indent + prefix.length &&
    !isBlockStart(state, nextLine, endLine)
  ) {
    lines.push(getLineText(state, nextLine));
    nextLine += 1;
  }

  const token = state.push('passage_open', 'p', 1);
  token.markup = marker;
  token.attrSet('indent', String(indent));
  pushInline(state, lines.join('\n'));
  state.push('passage_close', 'p', -1);
  state.line = nextLine;
  return true;
}

/** Keeps the `#` of `# of doses`, which means "number" and is no heading. */
export function parseNumberSignPassage(
  state: StateBlock,
  startLine: number,
  endLine: number,
): boolean {
  return (
    NUMBER_SIGN_PATTERN.test(getLineText(state, startLine)) &&
    parsePassage(state, startLine, endLine)
  );
}
