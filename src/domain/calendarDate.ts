/**
 * Calendar dates are `YYYY-MM-DD` strings and times of day are `HH:mm`, both in
 * the device's time zone. Arithmetic uses day numbers (days since 1970-01-01),
 * which daylight saving does not affect.
 */
export const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;
const WEEKDAY_OF_DAY_ZERO = 4;

export function toDayNumber(date: string): number {
  return Date.parse(`${date}T00:00:00Z`) / MS_PER_DAY;
}

export function toCalendarDate(dayNumber: number): string {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

export function getLocalDayNumber(instant: Date): number {
  const offsetMs = instant.getTimezoneOffset() * MS_PER_MINUTE;
  return Math.floor((instant.getTime() - offsetMs) / MS_PER_DAY);
}

export function getLocalDate(instant: Date): string {
  return toCalendarDate(getLocalDayNumber(instant));
}

export function toLocalInstant(date: string, time: string): Date {
  return new Date(`${date}T${time}:00`);
}

export function addDays(date: string, dayCount: number): string {
  return toCalendarDate(toDayNumber(date) + dayCount);
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return toDayNumber(toDate) - toDayNumber(fromDate);
}

/** The latest day, up to `dayNumber`, that falls on `weekday` (0 is Sunday). */
export function getWeekStart(dayNumber: number, weekday: number): number {
  return getCycleStart(dayNumber, weekday - WEEKDAY_OF_DAY_ZERO, 7);
}

/** The first day of the cycle that contains `dayNumber`, given that one cycle starts on `anchorDay`. */
export function getCycleStart(
  dayNumber: number,
  anchorDay: number,
  cycleDays: number,
): number {
  return (
    anchorDay + Math.floor((dayNumber - anchorDay) / cycleDays) * cycleDays
  );
}
