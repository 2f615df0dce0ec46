import { runInTimeZone } from '../../../test/support/timeZone';
import { getLocalDate } from '../calendarDate';
import {
  generateRotation,
  omitDuplicates,
  type Rotation,
  ROTATION_PRESETS,
} from './rotation';
import { getDurationMinutes } from './shifts';

function generate(overrides: Partial<Rotation>) {
  return generateRotation({
    ...ROTATION_PRESETS['24/48'],
    firstDate: '2027-01-01',
    lastDate: '2027-01-08',
    startTime: '07:00',
    endTime: '07:00',
    ...overrides,
  });
}

runInTimeZone('America/Chicago');

it.each([
  ['24/48', ROTATION_PRESETS['24/48'], ['01', '04', '07']],
  ['48/96', ROTATION_PRESETS['48/96'], ['01', '02', '07', '08']],
  ['3 on, 4 off', { onDays: 3, offDays: 4 }, ['01', '02', '03', '08']],
])('schedules the days on of %s', (_, pattern, expectedDays) => {
  const dates = generate(pattern).map(({ start }) =>
    getLocalDate(new Date(start)),
  );
  expect(dates).toEqual(expectedDays.map((day) => `2027-01-${day}`));
});

it('keeps the local start time for a whole year', () => {
  const startHours = generate({ lastDate: '2027-12-31' }).map(({ start }) =>
    new Date(start).getHours(),
  );
  expect(startHours).toEqual(Array(122).fill(7));
});

it.each([
  ['2027-03-13', 23],
  ['2027-11-06', 25],
])('counts 07:00 to 07:00 from %s as %i hours', (date, expectedHours) => {
  const intervals = generate({ firstDate: date, lastDate: date });
  expect(intervals.map(getDurationMinutes)).toEqual([expectedHours * 60]);
});

it.each([
  ['07:00', '19:00'],
  ['19:00', '07:00'],
])('counts %s to %s as 12 hours', (startTime, endTime) => {
  const intervals = generate({ startTime, endTime, lastDate: '2027-01-01' });
  expect(intervals.map(getDurationMinutes)).toEqual([12 * 60]);
});

it('stops after a year', () => {
  const intervals = generate({ offDays: 0, lastDate: '2030-01-01' });
  expect(intervals).toHaveLength(366);
});

it('omits the shifts that are already scheduled', () => {
  const existingShift = {
    start: '2027-01-04T07:00:00-06:00',
    end: '2027-01-05T07:00:00-06:00',
  };
  const [first, , third] = generate({});
  expect(omitDuplicates(generate({}), [existingShift])).toEqual([first, third]);
});
