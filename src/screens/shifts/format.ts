import dayjs from 'dayjs';

import { getLocalDayNumber, toCalendarDate } from '../../domain/calendarDate';
import type { Period } from '../../domain/pay/periods';
import type { Interval } from '../../domain/pay/shifts';
import { formatTime, formatWeekdayDate } from '../../localization/formatDate';
import { i18n } from '../../localization/i18n';

const moneyFormat = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
});
const integerFormat = new Intl.NumberFormat('en-US', {
  maximumFractionDigits: 0,
});

export function formatMoney(cents: number): string {
  return moneyFormat.format(cents / 100);
}

/** For an input field: at least two decimals unless the rate is whole. */
export function formatRate(rate: number): string {
  return String(rate).replace(/\.\d$/, '$&0');
}

export function formatWholeDollars(cents: number): string {
  return `$${integerFormat.format(cents / 100)}`;
}

export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  const hoursText = i18n.t('shifts.units.hours', {
    hours: integerFormat.format(hours),
  });
  if (minutes === 0) {
    return hoursText;
  }
  const minutesText = i18n.t('shifts.units.minutes', { minutes });
  return hours === 0 ? minutesText : `${hoursText} ${minutesText}`;
}

/** Names the end's weekday when it is not the start's. */
export function formatTimeRange({ start, end }: Interval): string {
  const isSameDay =
    getLocalDayNumber(new Date(start)) === getLocalDayNumber(new Date(end));
  const endWeekday = isSameDay ? '' : dayjs(end).format('ddd ');
  return `${formatTime(start)} – ${endWeekday}${formatTime(end)}`;
}

export function formatShift(interval: Interval): string {
  return `${formatWeekdayDate(interval.start)}, ${formatTimeRange(interval)}`;
}

export function formatMonthDay(dayNumber: number): string {
  return dayjs(toCalendarDate(dayNumber)).format('MMM D');
}

/** Adds the year when the period does not end in the current one. */
export function formatPeriod({ firstDay, lastDay }: Period): string {
  const end = dayjs(toCalendarDate(lastDay));
  const year = end.isSame(Date.now(), 'year') ? '' : end.format(', YYYY');
  return `${formatMonthDay(firstDay)} – ${formatMonthDay(lastDay)}${year}`;
}

export function formatShiftTotal(count: number, paidMinutes: number): string {
  return `${i18n.t('shifts.count', { count })} · ${formatDuration(paidMinutes)}`;
}
