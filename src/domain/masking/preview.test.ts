import fc from 'fast-check';

import { findIdentifiers } from './findIdentifiers';
import { maskText, restorePlaceholders } from './placeholders';
import {
  applyOverrides,
  buildPreview,
  type MaskOverrides,
  NO_OVERRIDES,
  setValueMasked,
} from './preview';

fc.configureGlobal({ seed: 160, numRuns: 500 });

const texts = fc
  .array(
    fc.oneof(
      fc.constantFrom(
        'Mrs. Alder',
        'DOB 1/2/60',
        '202-555-0143',
        '[NAME_1]',
        'fell',
        '$&',
        ' ',
        '\n',
      ),
      fc.string({ unit: 'grapheme', maxLength: 4 }),
    ),
  )
  .map((parts) => parts.join(''));

function findSpans(text: string, overrides: MaskOverrides) {
  return applyOverrides(text, findIdentifiers(text), overrides);
}

function mask(text: string, overrides = NO_OVERRIDES) {
  return maskText(text, findSpans(text, overrides));
}

it('previews exactly the text that is sent', () => {
  const overrides = setValueMasked(NO_OVERRIDES, 'fell', true);
  fc.assert(
    fc.property(texts, (text) => {
      const segments = buildPreview(text, findSpans(text, overrides));
      expect(segments.map((segment) => segment.text).join('')).toBe(
        mask(text, overrides).text,
      );
    }),
  );
});

it('restores any masked text to the original', () => {
  fc.assert(
    fc.property(texts, (text) => {
      const masked = mask(text);
      expect(restorePlaceholders(masked.text, masked.placeholders)).toBe(text);
    }),
  );
});

it('gives equal values one placeholder', () => {
  expect(mask('wife Ann, son Raj, then Ann left').text).toBe(
    'wife [NAME_1], son [NAME_2], then [NAME_1] left',
  );
});

it('masks every occurrence of a chosen word', () => {
  const overrides = setValueMasked(NO_OVERRIDES, 'Sunnyvale', true);
  expect(mask("at Sunnyvale; SUNNYVALE's staff", overrides).text).toBe(
    "at [MASKED_1]; [MASKED_2]'s staff",
  );
});

it('unmasks a detected value', () => {
  const overrides = setValueMasked(NO_OVERRIDES, 'Patel', false);
  expect(mask('per Dr. Patel, wife Ann', overrides).text).toBe(
    'per Dr. Patel, wife [NAME_1]',
  );
});

it('masks a value again after it was unmasked', () => {
  const overrides = setValueMasked(
    setValueMasked(NO_OVERRIDES, 'Patel', false),
    'Patel',
    true,
  );
  expect(mask('per Dr. Patel', overrides).text).toBe('per Dr. [NAME_1]');
});
