import { diffTexts } from './textDiff';

function summarizeDiff(before: string, after: string) {
  return diffTexts(before, after).map((row) =>
    row.kind === 'collapsed' ? row.lineCount : `${row.kind} ${row.text}`,
  );
}

it('marks a changed number as a whole', () => {
  expect(diffTexts('Give 0.1 mg', 'Give 0.15 mg')).toEqual([
    { kind: 'removed', text: 'Give 0.1 mg', ranges: [{ start: 5, end: 8 }] },
    { kind: 'added', text: 'Give 0.15 mg', ranges: [{ start: 5, end: 9 }] },
  ]);
});

it('keeps the heading and the adjacent lines, and collapses the rest', () => {
  const before = 'a\nb\n## Pediatric\nc\nd\n1 mg\ne\nf';

  expect(summarizeDiff(before, before.replace('1 mg', '2 mg'))).toEqual([
    2,
    'unchanged ## Pediatric',
    1,
    'unchanged d',
    'removed 1 mg',
    'added 2 mg',
    'unchanged e',
    1,
  ]);
});

it('lists lines that were only removed or only added', () => {
  expect(summarizeDiff('a\nb', 'b\nc')).toEqual([
    'removed a',
    'unchanged b',
    'added c',
  ]);
});

it('reports a change of indentation, which moves a step under another', () => {
  expect(summarizeDiff('a. Repeat', '   a. Repeat')).toHaveLength(2);
});

it('ignores blank lines and line endings', () => {
  expect(diffTexts('a\r\nb', 'a\n\nb\n')).toEqual([]);
});

it('lists every line of a complete rewrite', () => {
  const createText = (prefix: string) =>
    Array.from({ length: 500 }, (_, index) => `${prefix} ${index}`).join('\n');

  expect(diffTexts(createText('old'), createText('new'))).toHaveLength(1000);
});
