import { getLocalDayNumber, MS_PER_MINUTE } from '../calendarDate';

export const MAX_SHIFT_DAYS = 14;
const MINUTES_PER_DAY = 24 * 60;

/** ISO 8601 instants. */
export interface Interval {
  start: string;
  end: string;
}

export interface ShiftTimes extends Interval {
  breakMinutes: number;
}

export interface Shift extends ShiftTimes {
  id: string;
  rate: number;
  jobId: string | null;
}

export type ShiftTimesError = 'endNotAfterStart' | 'tooLong' | 'breakTooLong';

export function countElapsedMinutes(
  startTime: number,
  endTime: number,
): number {
  return Math.round((endTime - startTime) / MS_PER_MINUTE);
}

export function getDurationMinutes({ start, end }: Interval): number {
  return countElapsedMinutes(Date.parse(start), Date.parse(end));
}

export function getPaidMinutes(times: ShiftTimes): number {
  return getDurationMinutes(times) - times.breakMinutes;
}

export function findTimesError(times: ShiftTimes): ShiftTimesError | null {
  const durationMinutes = getDurationMinutes(times);
  if (durationMinutes <= 0) {
    return 'endNotAfterStart';
  }
  if (durationMinutes > MAX_SHIFT_DAYS * MINUTES_PER_DAY) {
    return 'tooLong';
  }
  return times.breakMinutes >= durationMinutes ? 'breakTooLong' : null;
}

/** A shift that starts when another ends does not overlap it. */
export function findOverlappingShifts<Other extends Interval>(
  interval: Interval,
  others: readonly Other[],
): Other[] {
  const startTime = Date.parse(interval.start);
  const endTime = Date.parse(interval.end);
  return others.filter(
    (other) =>
      Date.parse(other.end) > startTime && Date.parse(other.start) < endTime,
  );
}

/** The shift in progress or, without one, the next to start. */
export function findNextShift<Candidate extends Interval>(
  shifts: readonly Candidate[],
  now: Date,
): Candidate | undefined {
  return shifts
    .filter((shift) => Date.parse(shift.end) > now.getTime())
    .sort((left, right) => Date.parse(left.start) - Date.parse(right.start))[0];
}

/**
 * The day numbers that a shift occupies on the calendar: one for each 24 hours
 * begun, so the morning after a night shift is a day off.
 */
export function listDutyDays(interval: Interval): number[] {
  const firstDay = getLocalDayNumber(new Date(interval.start));
  // The hour that daylight saving adds does not begin another day.
  const dayCount = Math.ceil(
    (getDurationMinutes(interval) - 60) / MINUTES_PER_DAY,
  );
  return Array.from(
    { length: Math.max(dayCount, 1) },
    (_, index) => firstDay + index,
  );
}

/** How many of `sortedIntervals`, which do not overlap each other, overlap one of `others`. */
export function countOverlapping(
  sortedIntervals: readonly Interval[],
  others: readonly Interval[],
): number {
  const sortedOthers = others
    .map(({ start, end }) => ({
      startTime: Date.parse(start),
      endTime: Date.parse(end),
    }))
    .sort((left, right) => left.startTime - right.startTime);
  let index = 0;
  return sortedIntervals.filter(({ start, end }) => {
    const startTime = Date.parse(start);
    while ((sortedOthers[index]?.endTime ?? Infinity) <= startTime) {
      index += 1;
    }
    return (sortedOthers[index]?.startTime ?? Infinity) < Date.parse(end);
  }).length;
}
