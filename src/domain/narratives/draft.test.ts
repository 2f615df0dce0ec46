import {
  acceptWithheldSentence,
  applyGeneration,
  createDraft,
  editNarrative,
  findLengthError,
} from './draft';

const EMPTY_DRAFT = createDraft({
  id: 'draft',
  userId: 'user',
  createdAt: '2027-01-11T14:32:00Z',
  format: 'soap',
});

it.each([
  ['a'.repeat(19), 'tooShort'],
  [`a${' '.repeat(30)}`, 'tooShort'],
  ['a'.repeat(20), null],
  ['a'.repeat(8_000), null],
  ['a'.repeat(8_001), 'tooLong'],
])('validates the notes length, case %#', (notes, expectedError) => {
  expect(findLengthError(notes)).toBe(expectedError);
});

it('restores placeholders in every part of a generation', () => {
  const generation = {
    narrative: '[NAME_1] called.',
    withheldSentences: [
      { text: '[NAME_1] is 40.', heading: null, unsupportedTerms: ['40'] },
    ],
    omittedValues: ['wife [NAME_1]'],
    modelName: 'model',
  };
  expect(
    applyGeneration(EMPTY_DRAFT, generation, { '[NAME_1]': 'Ann' }),
  ).toMatchObject({
    narrative: 'Ann called.',
    review: {
      withheldSentences: [{ text: 'Ann is 40.' }],
      omittedValues: ['wife Ann'],
    },
  });
});

it.each([
  ['Objective', 'Objective:\nPale. HR 88.\n\nPlan:\nNot documented.'],
  ['Plan', 'Objective:\nPale.\n\nPlan:\nHR 88.'],
  [null, 'Objective:\nPale.\n\nPlan:\nNot documented.\n\nHR 88.'],
])('inserts an accepted sentence under the heading %p', (heading, expected) => {
  const draft = editNarrative(
    EMPTY_DRAFT,
    'Objective:\nPale.\n\nPlan:\nNot documented.',
  );
  const sentence = { text: 'HR 88.', heading, unsupportedTerms: ['88'] };
  expect(acceptWithheldSentence(draft, sentence).narrative).toBe(expected);
});
