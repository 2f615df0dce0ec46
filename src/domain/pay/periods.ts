import dayjs from 'dayjs';

import { getCycleStart, getWeekStart, toDayNumber } from '../calendarDate';
import type { PayRules } from './jobs';

/** Day numbers, both inclusive. */
export interface Period {
  firstDay: number;
  lastDay: number;
}

/** Back-to-back periods of `dayCount` days, one of which starts on `anchorDay`. */
export interface PeriodSchedule {
  anchorDay: number;
  dayCount: number;
}

export function getPaySchedule(
  rules: Pick<
    PayRules,
    'payPeriodAnchor' | 'payPeriodWeeks' | 'periodStartDay'
  >,
): PeriodSchedule {
  const dayInFirstWeek =
    rules.payPeriodAnchor === null ? 0 : toDayNumber(rules.payPeriodAnchor);
  return {
    anchorDay: getWeekStart(dayInFirstWeek, rules.periodStartDay),
    dayCount: rules.payPeriodWeeks * 7,
  };
}

export function getOvertimeSchedule(rules: PayRules): PeriodSchedule {
  const { otPeriodDays, otPeriodAnchor } = rules;
  return {
    anchorDay:
      otPeriodDays === 7 || otPeriodAnchor === null
        ? getPaySchedule(rules).anchorDay
        : toDayNumber(otPeriodAnchor),
    dayCount: otPeriodDays,
  };
}

/** The period that contains `dayNumber`, or the one `periodOffset` periods later. */
export function getPeriod(
  { anchorDay, dayCount }: PeriodSchedule,
  dayNumber: number,
  periodOffset = 0,
): Period {
  const firstDay =
    getCycleStart(dayNumber, anchorDay, dayCount) + periodOffset * dayCount;
  return { firstDay, lastDay: firstDay + dayCount - 1 };
}

/** The overtime periods that share days with `payPeriod` and extend beyond it. */
export function listSpanningOvertimePeriods(
  rules: PayRules,
  payPeriod: Period,
): Period[] {
  const schedule = getOvertimeSchedule(rules);
  const first = getPeriod(schedule, payPeriod.firstDay);
  const last = getPeriod(schedule, payPeriod.lastDay);
  return (first.firstDay === last.firstDay ? [first] : [first, last]).filter(
    ({ firstDay, lastDay }) =>
      firstDay < payPeriod.firstDay || lastDay > payPeriod.lastDay,
  );
}

export function haveSamePayPeriods(left: PayRules, right: PayRules): boolean {
  const leftPeriod = getPeriod(getPaySchedule(left), 0);
  const rightPeriod = getPeriod(getPaySchedule(right), 0);
  return (
    leftPeriod.firstDay === rightPeriod.firstDay &&
    leftPeriod.lastDay === rightPeriod.lastDay
  );
}

export function getMonthPeriod(date: string): Period {
  const firstDay = toDayNumber(`${date.slice(0, 7)}-01`);
  return { firstDay, lastDay: firstDay + dayjs(date).daysInMonth() - 1 };
}
