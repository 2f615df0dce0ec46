import { toDayNumber } from '../calendarDate';
import { DEFAULT_JOB_SETTINGS } from './jobs';
import {
  getPaySchedule,
  getPeriod,
  listSpanningOvertimePeriods,
} from './periods';

function createPeriod(firstDate: string, lastDate: string) {
  return { firstDay: toDayNumber(firstDate), lastDay: toDayNumber(lastDate) };
}

const BIWEEKLY_RULES = {
  ...DEFAULT_JOB_SETTINGS,
  payPeriodWeeks: 2,
  payPeriodAnchor: '2027-01-13',
};

it.each([
  ['2027-01-23', '2027-01-10', '2027-01-23'],
  ['2027-01-24', '2027-01-24', '2027-02-06'],
  ['2027-01-09', '2026-12-27', '2027-01-09'],
])('puts %s in the two weeks from %s to %s', (date, firstDate, lastDate) => {
  expect(getPeriod(getPaySchedule(BIWEEKLY_RULES), toDayNumber(date))).toEqual(
    createPeriod(firstDate, lastDate),
  );
});

describe('listSpanningOvertimePeriods', () => {
  const payPeriod = createPeriod('2027-01-10', '2027-01-23');

  it('is empty for 7-day overtime periods', () => {
    expect(listSpanningOvertimePeriods(BIWEEKLY_RULES, payPeriod)).toEqual([]);
  });

  it('lists both overtime periods when one ends within the pay period', () => {
    const rules = {
      ...BIWEEKLY_RULES,
      otPeriodDays: 24,
      otPeriodAnchor: '2027-01-15',
    };
    expect(listSpanningOvertimePeriods(rules, payPeriod)).toEqual([
      createPeriod('2026-12-22', '2027-01-14'),
      createPeriod('2027-01-15', '2027-02-07'),
    ]);
  });
});
