import dayjs from 'dayjs';

/** `date` is a calendar date or an ISO instant. */
export function formatDate(date: string): string {
  return dayjs(date).format('MMM D, YYYY');
}

/** Omits the year when it is the current one. */
export function formatWeekdayDate(date: string): string {
  const day = dayjs(date);
  const isCurrentYear = day.isSame(Date.now(), 'year');
  return day.format(isCurrentYear ? 'ddd, MMM D' : 'ddd, MMM D, YYYY');
}

export function formatTime(instant: string): string {
  return dayjs(instant).format('HH:mm');
}
