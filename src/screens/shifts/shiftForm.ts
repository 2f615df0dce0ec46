import dayjs from 'dayjs';
import { type InferType, object, string } from 'yup';

import {
  addDays,
  countDaysBetween,
  getLocalDate,
  toLocalInstant,
} from '../../domain/calendarDate';
import type { Job } from '../../domain/pay/jobs';
import {
  findTimesError,
  type Interval,
  MAX_SHIFT_DAYS,
  type Shift,
} from '../../domain/pay/shifts';
import { formatTime } from '../../localization/formatDate';
import { i18n } from '../../localization/i18n';
import type { RecordOf } from '../../services/sync/recordTypes';
import { createNumberField, readNumber } from '../shared/numberField';
import { formatRate } from './format';

export const RATE_RULES = { min: 0, max: 10_000, maxDecimals: 4 };
export const MAX_NOTE_LENGTH = 2_000;

/** The fields that a shift and a rotation share. */
export const shiftTermsSchema = object({
  jobId: string().defined().nullable(),
  startTime: string().required(),
  endTime: string().required(),
  rate: createNumberField(RATE_RULES),
  breakMinutes: createNumberField({
    min: 0,
    max: MAX_SHIFT_DAYS * 24 * 60,
    maxDecimals: 0,
    isOptional: true,
  }),
});

export type ShiftTermsValues = InferType<typeof shiftTermsSchema>;

export function readShiftTerms(values: ShiftTermsValues) {
  return {
    jobId: values.jobId,
    rate: readNumber(values.rate),
    breakMinutes: readNumber(values.breakMinutes),
  };
}

const fieldsSchema = shiftTermsSchema.shape({
  startDate: string().required(),
  endDate: string().required(),
  note: string().trim().defined(),
});

export type ShiftValues = InferType<typeof fieldsSchema>;

export function readShift(values: ShiftValues) {
  return {
    ...readShiftTerms(values),
    start: toLocalInstant(values.startDate, values.startTime).toISOString(),
    end: toLocalInstant(values.endDate, values.endTime).toISOString(),
    note: values.note,
  };
}

export const shiftSchema = fieldsSchema.test(
  'times',
  (values, { createError }) => {
    const error = findTimesError(readShift(values));
    return (
      error === null ||
      createError({
        path: error === 'breakTooLong' ? 'breakMinutes' : 'endDate',
        message: i18n.t(`shifts.errors.${error}`),
      })
    );
  },
);

function toTimeValues({ start, end }: Interval) {
  return {
    startDate: getLocalDate(new Date(start)),
    startTime: formatTime(start),
    endDate: getLocalDate(new Date(end)),
    endTime: formatTime(end),
  };
}

export function toShiftValues(shift: RecordOf<'shift'>): ShiftValues {
  return {
    ...toTimeValues(shift),
    jobId: shift.jobId,
    rate: formatRate(shift.rate),
    breakMinutes: shift.breakMinutes === 0 ? '' : String(shift.breakMinutes),
    note: shift.note,
  };
}

/** The job's shift that starts nearest to `date`. */
function findNearestShift<Candidate extends Shift>(
  shifts: readonly Candidate[],
  job: Job,
  date: string,
): Candidate | undefined {
  const time = toLocalInstant(date, '12:00').getTime();
  let nearestShift: Candidate | undefined;
  let nearestDistance = Infinity;
  for (const shift of shifts) {
    const distance = Math.abs(Date.parse(shift.start) - time);
    if (shift.jobId === job.id && distance < nearestDistance) {
      nearestShift = shift;
      nearestDistance = distance;
    }
  }
  return nearestShift;
}

/** A new shift on `date` repeats the hours of the job's nearest shift. */
export function suggestShiftValues(
  shifts: readonly RecordOf<'shift'>[],
  job: Job,
  date: string,
): ShiftValues {
  const nearestShift = findNearestShift(shifts, job, date);
  const values = nearestShift
    ? toShiftValues(nearestShift)
    : {
        startDate: date,
        startTime: '07:00',
        endDate: date,
        endTime: '19:00',
        rate: '',
        breakMinutes: '',
      };
  return {
    ...values,
    startDate: date,
    endDate: moveEndDate(values, date),
    jobId: job.id,
    rate: job.rate === null ? values.rate : formatRate(job.rate),
    note: '',
  };
}

/** The end date that keeps the shift's length when it starts on `newStartDate`. */
export function moveEndDate(
  { startDate, endDate }: Pick<ShiftValues, 'startDate' | 'endDate'>,
  newStartDate: string,
): string {
  return addDays(endDate, countDaysBetween(startDate, newStartDate));
}

/** The end after `hours` on the wall clock: a 24-hour tour ends when it began, whatever daylight saving does. */
export function getEndAfter(
  { startDate, startTime }: Pick<ShiftValues, 'startDate' | 'startTime'>,
  hours: number,
) {
  const end = dayjs(Date.parse(`${startDate}T${startTime}:00Z`))
    .add(hours, 'hour')
    .toISOString();
  return { endDate: end.slice(0, 10), endTime: end.slice(11, 16) };
}
