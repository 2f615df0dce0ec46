import { selectCycleEntries, suggestNextCycle } from './cycles';

describe('selectCycleEntries', () => {
  const certification = {
    issuedOn: '2027-01-10',
    expiresOn: '2029-03-31',
    previousCycles: [{ issuedOn: '2025-03-01', expiresOn: '2027-03-31' }],
  };

  it('keeps a course from the day of renewal in the cycle that it was logged in', () => {
    const entries = [{ cycleIndex: 0, date: '2027-01-10' }];
    expect(selectCycleEntries(certification, entries, 0)).toEqual(entries);
    expect(selectCycleEntries(certification, entries, 1)).toEqual([]);
  });

  it('puts an entry of an unknown cycle in the current cycle', () => {
    const entries = [{ cycleIndex: 2, date: '2027-02-01' }];
    expect(selectCycleEntries(certification, entries, 1)).toEqual(entries);
  });
});

describe('suggestNextCycle', () => {
  it.each([
    ['2025-02-14', '2027-03-31', '2029-03-31'],
    ['2023-04-01', '2027-03-31', '2031-03-31'],
    [null, '2027-03-31', '2029-03-31'],
    ['2020-01-01', '2022-01-01', '2029-01-10'],
  ])(
    'follows %s to %s with an expiry on %s',
    (issuedOn, expiresOn, expected) => {
      expect(suggestNextCycle({ issuedOn, expiresOn }, '2027-01-10')).toEqual({
        issuedOn: '2027-01-10',
        expiresOn: expected,
      });
    },
  );
});
