import {
  countOverlapping,
  findNextShift,
  findOverlappingShifts,
  findTimesError,
  listDutyDays,
} from './shifts';

const MONDAY = { start: '2027-01-11T07:00:00Z', end: '2027-01-11T19:00:00Z' };
const TUESDAY = { start: '2027-01-12T07:00:00Z', end: '2027-01-12T19:00:00Z' };

describe('findTimesError', () => {
  it.each([
    ['2027-01-11T07:00:00Z', 0, 'endNotAfterStart'],
    ['2027-01-11T06:00:00Z', 0, 'endNotAfterStart'],
    ['2027-01-11T08:00:00Z', 60, 'breakTooLong'],
    ['2027-01-25T07:01:00Z', 0, 'tooLong'],
    ['2027-01-11T08:00:00Z', 59, null],
    ['2027-01-12T07:00:00Z', 0, null],
  ])(
    'from 07:00 to %s with a %i min break is %s',
    (end, breakMinutes, expected) => {
      expect(findTimesError({ ...MONDAY, end, breakMinutes })).toBe(expected);
    },
  );
});

describe('findOverlappingShifts', () => {
  it('compares instants written with different offsets', () => {
    const interval = {
      start: '2027-01-11T13:00:00-05:00',
      end: '2027-01-11T15:00:00-05:00',
    };
    expect(findOverlappingShifts(interval, [MONDAY, TUESDAY])).toEqual([
      MONDAY,
    ]);
  });

  it('ignores shifts that only touch the interval', () => {
    const interval = { start: MONDAY.end, end: TUESDAY.start };
    expect(findOverlappingShifts(interval, [MONDAY, TUESDAY])).toEqual([]);
  });
});

describe('findNextShift', () => {
  it.each([
    ['2027-01-11T12:00:00Z', MONDAY],
    ['2027-01-11T19:00:00Z', TUESDAY],
    ['2027-01-13T00:00:00Z', undefined],
  ])('finds the earliest shift that has not ended at %s', (now, expected) => {
    expect(findNextShift([TUESDAY, MONDAY], new Date(now))).toBe(expected);
  });
});

describe('listDutyDays', () => {
  it.each([
    ['2027-01-11T07:30:00Z', 1],
    ['2027-01-12T08:00:00Z', 1],
    ['2027-01-13T07:00:00Z', 2],
  ])('counts a shift from 07:00 to %s as %i days', (end, expectedCount) => {
    expect(listDutyDays({ ...MONDAY, end })).toHaveLength(expectedCount);
  });
});

describe('countOverlapping', () => {
  it.each([
    ['one long shift', { start: MONDAY.start, end: TUESDAY.end }, 2],
    ['a shift between them', { start: MONDAY.end, end: TUESDAY.start }, 0],
    ['a copy of the second', TUESDAY, 1],
  ])('counts the intervals that overlap %s', (_, other, expectedCount) => {
    expect(countOverlapping([MONDAY, TUESDAY], [other])).toBe(expectedCount);
  });
});
