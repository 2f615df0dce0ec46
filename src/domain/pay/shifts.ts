import { MS_PER_MINUTE } from '../calendarDate';

export const MAX_SHIFT_DAYS = 14;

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
  if (durationMinutes > MAX_SHIFT_DAYS * 24 * 60) {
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
