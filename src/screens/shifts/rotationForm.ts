import { type InferType, string } from 'yup';

import { countDaysBetween } from '../../domain/calendarDate';
import {
  generateRotation,
  MAX_ROTATION_DAYS,
  ROTATION_PRESETS,
} from '../../domain/pay/rotation';
import { findTimesError, type Interval } from '../../domain/pay/shifts';
import { i18n } from '../../localization/i18n';
import { createNumberField, readNumber } from '../shared/numberField';
import { shiftTermsSchema } from './shiftForm';

export const PATTERNS = ['24/48', '48/96', 'custom'] as const;

function createDayCountField() {
  return string()
    .defined()
    .when('pattern', {
      is: 'custom',
      then: () => createNumberField({ min: 1, max: 60, maxDecimals: 0 }),
    });
}

const fieldsSchema = shiftTermsSchema.shape({
  pattern: string().oneOf(PATTERNS).required(),
  onDays: createDayCountField(),
  offDays: createDayCountField(),
  firstDate: string().required(),
  lastDate: string().required(),
});

export type RotationValues = InferType<typeof fieldsSchema>;

/** Empty while the day counts of a custom pattern are. */
export function listRotationIntervals(values: RotationValues): Interval[] {
  const pattern =
    values.pattern === 'custom'
      ? {
          onDays: readNumber(values.onDays),
          offDays: readNumber(values.offDays),
        }
      : ROTATION_PRESETS[values.pattern];
  return generateRotation({ ...values, ...pattern });
}

export const rotationSchema = fieldsSchema
  .test('dates', ({ firstDate, lastDate }, { createError }) => {
    const dayCount = countDaysBetween(firstDate, lastDate) + 1;
    const error = dayCount < 1 ? 'lastDateBeforeFirst' : 'rotationTooLong';
    return (
      (dayCount >= 1 && dayCount <= MAX_ROTATION_DAYS) ||
      createError({
        path: 'lastDate',
        message: i18n.t(`shifts.errors.${error}`),
      })
    );
  })
  .test('break', (values, { createError }) => {
    const breakMinutes = readNumber(values.breakMinutes);
    const isBreakValid = listRotationIntervals(values).every(
      (interval) => findTimesError({ ...interval, breakMinutes }) === null,
    );
    return (
      isBreakValid ||
      createError({
        path: 'breakMinutes',
        message: i18n.t('shifts.errors.breakTooLong'),
      })
    );
  });
