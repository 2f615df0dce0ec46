import { listMissingItems } from './missingItems';

const REFUSAL_NOTES = '72M fell, denies pain, refused transport, signed';

function listForNotes(notes: string) {
  return listMissingItems({ notes, narrative: '', status: 'draft' });
}

it('lists what a refusal lacks', () => {
  expect(listForNotes(REFUSAL_NOTES)).toEqual([
    'vitals',
    'capacity',
    'risksExplained',
    'witness',
  ]);
});

it('lists nothing for a complete refusal', () => {
  expect(
    listForNotes(
      `${REFUSAL_NOTES}, witnessed by wife. 132/80. Has capacity, risks explained.`,
    ),
  ).toEqual([]);
});

it('lists what an arrest lacks, without vitals', () => {
  expect(listForNotes('68M asystole, CPR, epi 1 mg x3, no ROSC')).toEqual([
    'downtime',
    'airway',
    'history',
    'disposition',
  ]);
});

it.each([
  ['55F chest pain', 'ecg'],
  ['80M facial droop', 'lastKnownWell'],
  ['24M seizure', 'glucose'],
  ['gave zofran 4 mg', 'route'],
  ['transported to Mercy', 'transferOfCare'],
  ['pain 10/10', 'vitals'],
  ['witnessed fall, refused transport', 'witness'],
])('for "%s" lists %s', (notes, item) => {
  expect(listForNotes(notes)).toContain(item);
});

it.each([
  ['55F denies chest pain', 'ecg'],
  ['hx of stroke, ankle injury', 'lastKnownWell'],
  ['refused IV, transported', 'capacity'],
])('for "%s" does not list %s', (notes, item) => {
  expect(listForNotes(notes)).not.toContain(item);
});

it('counts what the user added to the narrative', () => {
  const items = listMissingItems({
    notes: REFUSAL_NOTES,
    narrative: 'BP 132/80.',
    status: 'edited',
  });
  expect(items).not.toContain('vitals');
});

it('does not count a heading as documentation', () => {
  const items = listMissingItems({
    notes: '40M ankle injury',
    narrative: 'History:\nNot documented.',
    status: 'edited',
  });
  expect(items).toContain('history');
});
