import { runInTimeZone } from '../../test/support/timeZone';
import {
  addDays,
  getLocalDate,
  getWeekStart,
  toCalendarDate,
  toDayNumber,
} from './calendarDate';

describe.each([
  ['America/Los_Angeles', '2027-03-30'],
  ['Pacific/Auckland', '2027-03-31'],
])('in %s', (timeZone, expectedDate) => {
  runInTimeZone(timeZone);

  it('reads the local date of an instant', () => {
    expect(getLocalDate(new Date('2027-03-31T02:00:00Z'))).toBe(expectedDate);
  });

  it('adds days across a daylight saving change', () => {
    expect(addDays('2027-03-01', 40)).toBe('2027-04-10');
  });
});

it.each([
  ['2027-01-10', 0, '2027-01-10'],
  ['2027-01-16', 0, '2027-01-10'],
  ['2027-01-10', 1, '2027-01-04'],
  ['1969-12-30', 6, '1969-12-27'],
])('starts the week of %s on weekday %i at %s', (date, weekday, expected) => {
  expect(toCalendarDate(getWeekStart(toDayNumber(date), weekday))).toBe(
    expected,
  );
});
