import MarkdownIt, { type Token } from 'markdown-it';

import { parseNumberSignPassage, parsePassage } from './blockRules';
import { parseLineBreakTag, parseOperatorStars } from './inlineRules';
import { parseTable } from './tableRule';

function createParser(): MarkdownIt {
  // The `zero` preset makes every feature opt-in. Typography, strikethrough,
  // references and indented code stay off because each alters or hides text.
  const parser = new MarkdownIt('zero').enable([
    ...['heading', 'hr', 'fence', 'table'],
    ...['newline', 'escape', 'entity', 'backticks', 'emphasis'],
    ...['link', 'autolink', 'image'],
  ]);
  parser.block.ruler.at('table', parseTable, { alt: ['paragraph'] });
  parser.block.ruler.at('paragraph', parsePassage);
  parser.block.ruler.before('heading', 'number_sign', parseNumberSignPassage);
  parser.inline.ruler.before('emphasis', 'operator_stars', parseOperatorStars);
  parser.inline.ruler.before('autolink', 'line_break_tag', parseLineBreakTag);
  parser.core.ruler.push('fence_info', ({ tokens }) => {
    // The text after an opening fence is displayed, not taken for a language name.
    for (const token of tokens.filter(({ type }) => type === 'fence')) {
      token.content = `${token.info}\n${token.content}`.trim();
    }
  });
  // A link with any other target stays text, as in `[0.1 mg/kg](IV)`.
  parser.validateLink = (url) => /^(https:\/\/|tel:)/i.test(url);
  return parser;
}

/** A Markdown parser that formats clinical text without changing how it reads. */
export const clinicalMarkdown = createParser();

/** The marker that a passage displays. `*` has no clinical reading, unlike `+` and `-`. */
export function formatMarker(marker: string): string {
  return marker === '*' ? '•' : marker;
}

function getTokenText(token: Token): string {
  if (token.children) return token.children.map(getTokenText).join('');
  switch (token.type) {
    case 'passage_open':
      return token.markup && `${formatMarker(token.markup)} `;
    case 'th_close':
    case 'td_close':
      return ' | ';
    case 'softbreak':
    case 'hardbreak':
    case 'passage_close':
    case 'heading_close':
    case 'tr_close':
      return '\n';
    case 'fence':
      return `${token.content}\n`;
    default:
      return token.content;
  }
}

/** The text that `markdown` displays, one line for each line or table row. */
export function getPlainText(markdown: string): string {
  return clinicalMarkdown
    .parse(markdown, {})
    .map(getTokenText)
    .join('')
    .replaceAll(' | \n', '\n')
    .trim();
}
