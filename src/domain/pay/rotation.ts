import { addDays, countDaysBetween, toLocalInstant } from '../calendarDate';
import { getDurationMinutes, type Interval } from './shifts';

export const MAX_ROTATION_DAYS = 366;

export interface RotationPattern {
  onDays: number;
  offDays: number;
}

export const ROTATION_PRESETS = {
  '24/48': { onDays: 1, offDays: 2 },
  '48/96': { onDays: 2, offDays: 4 },
} satisfies Record<string, RotationPattern>;

export interface Rotation extends RotationPattern {
  firstDate: string;
  /** The last date on which a shift may start. */
  lastDate: string;
  startTime: string;
  /** On the next day unless it is later than `startTime`. */
  endTime: string;
}

/**
 * One shift for each day on, so that a 48-hour tour that crosses into a new
 * week is split between the weeks. Times are local across daylight saving.
 */
export function generateRotation(rotation: Rotation): Interval[] {
  const { onDays, offDays, firstDate, lastDate, startTime, endTime } = rotation;
  const dayCount = Math.min(
    countDaysBetween(firstDate, lastDate) + 1,
    MAX_ROTATION_DAYS,
  );
  const endDayOffset = endTime > startTime ? 0 : 1;
  const intervals: Interval[] = [];
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    if (dayIndex % (onDays + offDays) < onDays) {
      const date = addDays(firstDate, dayIndex);
      intervals.push({
        start: toLocalInstant(date, startTime).toISOString(),
        end: toLocalInstant(addDays(date, endDayOffset), endTime).toISOString(),
      });
    }
  }
  // The hour that daylight saving skips can contain a whole short shift.
  return intervals.filter((interval) => getDurationMinutes(interval) > 0);
}

function getIntervalKey({ start, end }: Interval): string {
  return `${Date.parse(start)}/${Date.parse(end)}`;
}

/** Drops what is already scheduled, so that extending a rotation does not double its pay. */
export function omitDuplicates(
  intervals: readonly Interval[],
  existingShifts: readonly Interval[],
): Interval[] {
  const existingKeys = new Set(existingShifts.map(getIntervalKey));
  return intervals.filter(
    (interval) => !existingKeys.has(getIntervalKey(interval)),
  );
}
