import fc from 'fast-check';

import { clinicalMarkdown, getPlainText } from './clinicalMarkdown';

function listTokenTypes(markdown: string) {
  return clinicalMarkdown
    .parse(markdown, {})
    .flatMap((token) => token.children ?? [token])
    .map((token) => token.type);
}

describe('clinical text', () => {
  it.each([
    '>60 kg: 10 mg',
    '> 60 kg: 10 mg',
    '> One year: 10 mg',
    'See step (c), (r) and +-5 -- then 1/2',
    '0.1*weight*2',
    '(age/4)*2*(dose)',
    '2**3 and 4**2',
    '*Dose is 0.1*weight',
    '1. Assess\n2. Treat\n5. Transport',
    '+ LOC\n- nausea',
    '-2 cmH2O',
    '~5 mg, ~~10 mg~~',
    '[1]: 10',
    '[0.1 mg/kg](IV)',
    '<5 kg or >10 kg',
    '<b>5 mg</b>',
    '# of doses: 2',
    'Give 5 mg\n===',
  ])('reads %j as written', (markdown) => {
    expect(getPlainText(markdown)).toBe(markdown);
  });

  it('keeps every number and comparison sign in arbitrary markup', () => {
    const fragments = ['12', '0.5', '<', '>', '≥', '*', '**', '_', '`', '```'];
    const separators = ['|', '-', '+', '#', '.', ' ', '    ', '\n', '[', ']'];
    const extractValues = (text: string) => text.replace(/[^\d<>≥]/g, '');
    const markdownArbitrary = fc.string({
      unit: fc.constantFrom(...fragments, ...separators),
      maxLength: 40,
      size: 'max',
    });

    fc.assert(
      fc.property(markdownArbitrary, (markdown) => {
        expect(extractValues(getPlainText(markdown))).toBe(
          extractValues(markdown),
        );
      }),
    );
  });
});

describe('steps', () => {
  it('gives each lettered step its own marker and indentation', () => {
    const tokens = clinicalMarkdown.parse(
      '1. Treat\n   a. Adult\n      ii. Repeat',
      {},
    );

    const steps = tokens
      .filter((token) => token.type === 'passage_open')
      .map((token) => [token.markup, token.attrGet('indent')]);
    expect(steps).toEqual([
      ['1.', '0'],
      ['a.', '3'],
      ['ii.', '6'],
    ]);
  });

  it('applies emphasis across the lines of one step', () => {
    expect(getPlainText('1. **Give\n   oxygen**')).toBe('1. Give\noxygen');
  });
});

describe('formatting', () => {
  it('applies emphasis around a formula', () => {
    expect(getPlainText('**0.1*weight*2** and *slowly*')).toBe(
      '0.1*weight*2 and slowly',
    );
  });

  it('resolves escapes and entities', () => {
    expect(getPlainText('HR \\<60 or &gt;100')).toBe('HR <60 or >100');
  });
});

describe('tables', () => {
  it('keeps cells that exceed the header', () => {
    expect(getPlainText('| Drug |\n|---|\n| Fentanyl | 50 mcg |')).toContain(
      'Fentanyl | 50 mcg',
    );
  });

  it('keeps an empty cell in its column', () => {
    expect(getPlainText('A | B | C\n--|--|--\n| 1 | | 3 |')).toBe(
      'A | B | C\n1 |  | 3',
    );
  });

  it('parses a table that is indented under a step', () => {
    expect(
      listTokenTypes('1. Size:\n      | Age | mm |\n      |---|---|'),
    ).toContain('th_open');
  });

  it('breaks a cell at a br tag', () => {
    expect(getPlainText('| 5 mg<br>10 mg |')).toBe('5 mg\n10 mg');
  });

  it('does not take a sentence with a bar for a table', () => {
    expect(listTokenTypes('IV | IO')).not.toContain('table_open');
  });
});

describe('links', () => {
  it.each(['https://example.org', 'tel:+18002221222'])('links %s', (url) => {
    expect(listTokenTypes(`[Call](${url})`)).toContain('link_open');
  });

  it.each(['http://example.org', 'javascript:run', 'sms:911'])(
    'does not link %s',
    (url) => {
      expect(listTokenTypes(`[Call](${url})`)).not.toContain('link_open');
    },
  );
});
