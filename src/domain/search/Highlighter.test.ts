import { Highlighter } from './Highlighter';

function createHighlighter(...phrases: string[]) {
  return new Highlighter(
    phrases.map((phrase) => [
      { terms: phrase.split(' '), weight: 1, isTitleOnly: false },
    ]),
  );
}

it('merges overlapping matches into one range', () => {
  const highlighter = createHighlighter('chest pain', 'pain');

  expect(highlighter.highlightMatches('No Chest pain').ranges).toEqual([
    { start: 3, end: 13 },
  ]);
});

it('does not highlight part of a word', () => {
  expect(createHighlighter('iv').highlightMatches('Give').ranges).toEqual([]);
});

it('prefers the matching line that has a quantity', () => {
  const snippet = createHighlighter('atropine').createSnippet(
    '## Atropine\nAtropine may fail.\n>60 kg: atropine 1 mg',
  );

  expect(snippet.text).toBe('>60 kg: atropine 1 mg');
});

it('never cuts a long line inside a dose', () => {
  const dose = 'give ketamine > 0.25 mg per kg IV';
  const highlighter = createHighlighter('ketamine');

  for (let wordCount = 0; wordCount < 40; wordCount += 1) {
    const filler = 'and '.repeat(wordCount);
    const { text } = highlighter.createSnippet(
      `Ketamine ${filler}${dose} ${'then watch '.repeat(20)}`,
    );

    expect(text).toMatch(/^[^>]*…$|0\.25 mg per kg IV.*…$/);
  }
});
