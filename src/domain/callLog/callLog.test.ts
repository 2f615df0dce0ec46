import {
  appendLogToNotes,
  type CallLog,
  type CallLogEntry,
  findOpenLog,
  summarizeMedication,
} from './callLog';

const START_MS = new Date(2027, 0, 11, 14, 32).getTime();
const HOUR_MS = 3_600_000;

function createLog(...doses: Partial<CallLogEntry>[]): CallLog {
  const entries = doses.map((dose, index): CallLogEntry => ({
    id: `entry-${index}`,
    givenAtMs: START_MS + index * 240_000,
    medicationName: 'Epinephrine',
    amount: '0.1',
    unit: 'mg',
    isInfusion: false,
    route: 'IV',
    ...dose,
  }));
  return { id: 'log', isClosed: false, entries };
}

describe('summarizeMedication', () => {
  it.each<[string, Partial<CallLogEntry>[], string | null]>([
    ['adds decimals exactly', [{}, { amount: '0.2' }], '0.3 mg'],
    [
      'converts to the latest unit',
      [{}, { amount: '10', unit: 'mcg' }],
      '110 mcg',
    ],
    ['adds doses by different routes', [{}, { route: 'IM' }], '0.2 mg'],
    [
      'ignores other medications',
      [{}, { medicationName: 'Atropine' }],
      '0.1 mg',
    ],
    [
      'keeps unlike units apart',
      [{}, { amount: '3', unit: 'mL' }],
      '3 mL + 0.1 mg',
    ],
    ['does not add an infusion rate', [{}, { isInfusion: true }], '0.1 mg'],
    ['does not add shocks', [{ unit: 'J' }, { unit: 'J' }], null],
  ])('%s', (_, doses, expectedTotal) => {
    const summary = summarizeMedication(createLog(...doses), 'Epinephrine');
    expect(summary?.totalText).toBe(expectedTotal);
  });

  it('returns the last dose and the count', () => {
    expect(summarizeMedication(createLog({}, {}), 'epinephrine')).toMatchObject(
      {
        doseCount: 2,
        lastEntry: { id: 'entry-1' },
      },
    );
  });

  it('returns null for a medication that was not given', () => {
    expect(summarizeMedication(createLog({}), 'Atropine')).toBeNull();
  });
});

describe('findOpenLog', () => {
  it('skips a closed log', () => {
    const log = { ...createLog({}), isClosed: true };
    expect(findOpenLog([log], START_MS)).toBeUndefined();
  });

  it.each([
    [11, true],
    [12, false],
  ])('after %d idle hours the log is open: %p', (hourCount, isOpen) => {
    const log = findOpenLog([createLog({})], START_MS + hourCount * HOUR_MS);
    expect(log !== undefined).toBe(isOpen);
  });
});

describe('appendLogToNotes', () => {
  it('writes the time, medication, dose and route of each entry', () => {
    const log = createLog({}, { amount: '5', unit: 'mcg', isInfusion: true });
    expect(appendLogToNotes('68M arrest', log)).toBe(
      '68M arrest\n14:32 Epinephrine 0.1 mg IV\n14:36 Epinephrine 5 mcg/min IV\n',
    );
  });

  it('adds only the new entries on a second insertion', () => {
    const notes = appendLogToNotes('', createLog({}));
    expect(
      appendLogToNotes(notes, createLog({}, { givenAtMs: START_MS })),
    ).toBe('14:32 Epinephrine 0.1 mg IV\n14:32 Epinephrine 0.1 mg IV\n');
  });
});
