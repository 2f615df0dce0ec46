import { type InferType, number, object, string } from 'yup';

import { toCalendarDate, toDayNumber } from '../../domain/calendarDate';
import { JOB_COLORS, type JobSettings } from '../../domain/pay/jobs';
import { getPaySchedule, getPeriod } from '../../domain/pay/periods';
import { i18n } from '../../localization/i18n';
import { createNumberField, readNumber } from '../shared/numberField';
import { formatRate } from './format';
import { RATE_RULES } from './shiftForm';

export const MAX_JOB_NAME_LENGTH = 80;

export const jobSchema = object({
  name: string().trim().required(i18n.t('common.required')),
  color: string().oneOf(JOB_COLORS).required(),
  rate: createNumberField({ ...RATE_RULES, isOptional: true }),
  payPeriodWeeks: number().required(),
  periodStartDay: number().required(),
  payPeriodAnchor: string().required(),
  otThresholdHours: createNumberField({ min: 1, max: 28 * 24, maxDecimals: 2 }),
  otMultiplier: createNumberField({ min: 1, max: 10, maxDecimals: 3 }),
  otPeriodDays: createNumberField({ min: 7, max: 28, maxDecimals: 0 }),
  otPeriodAnchor: string()
    .defined()
    .when('otPeriodDays', {
      is: (text: string) => readNumber(text) > 7,
      then: (schema) => schema.required(i18n.t('shifts.input.dateRequired')),
    }),
});

export type JobValues = InferType<typeof jobSchema>;

export function getCurrentPeriodStart(
  rules: Parameters<typeof getPaySchedule>[0],
  today: string,
): string {
  const period = getPeriod(getPaySchedule(rules), toDayNumber(today));
  return toCalendarDate(period.firstDay);
}

export function toJobValues(job: JobSettings, today: string): JobValues {
  return {
    name: job.name,
    color: job.color,
    rate: job.rate === null ? '' : formatRate(job.rate),
    payPeriodWeeks: job.payPeriodWeeks,
    periodStartDay: job.periodStartDay,
    payPeriodAnchor: getCurrentPeriodStart(job, today),
    otThresholdHours: String(job.otThresholdHours),
    otMultiplier: String(job.otMultiplier),
    otPeriodDays: String(job.otPeriodDays),
    otPeriodAnchor: job.otPeriodAnchor ?? '',
  };
}

export function readJobSettings(values: JobValues): JobSettings {
  return {
    ...values,
    rate: values.rate.trim() === '' ? null : readNumber(values.rate),
    otThresholdHours: readNumber(values.otThresholdHours),
    otMultiplier: readNumber(values.otMultiplier),
    otPeriodDays: readNumber(values.otPeriodDays),
    otPeriodAnchor: values.otPeriodAnchor || null,
  };
}
