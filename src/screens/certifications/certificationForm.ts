import { array, boolean, type InferType, object, string } from 'yup';

import { DEFAULT_REMINDER_DAYS } from '../../domain/certifications/expiry';
import {
  type CeRequirement,
  sumHours,
} from '../../domain/certifications/progress';
import { NREMT_LEVELS } from '../../domain/certifications/templates';
import { i18n } from '../../localization/i18n';
import type { FieldsOf } from '../../services/sync/recordTypes';
import { createNumberField, readNumber } from '../shared/numberField';

export const MAX_NAME_LENGTH = 120;
export const MAX_NUMBER_LENGTH = 80;

const HOURS_RULES = { min: 0, maxDecimals: 2, isOptional: true };

export const cycleSchema = object({
  issuedOn: string().defined(),
  expiresOn: string()
    .required(i18n.t('shifts.input.dateRequired'))
    .test(
      'order',
      i18n.t('certifications.fields.expiresBeforeIssued'),
      (expiresOn, { parent }) => !expiresOn || expiresOn >= parent.issuedOn,
    ),
});

export const certificationSchema = cycleSchema.shape({
  name: string().trim().required(i18n.t('common.required')),
  issuer: string().trim().defined(),
  number: string().trim().defined(),
  reminderDays: createNumberField({ min: 0, max: 730, maxDecimals: 0 }),
  template: string().oneOf(NREMT_LEVELS).defined().nullable(),
  requiredCeHours: createNumberField({ ...HOURS_RULES, max: 1_000 }),
  requirements: array(
    object({
      category: string().required(),
      hours: createNumberField({ ...HOURS_RULES, max: 100 }),
      isFlexible: boolean().required(),
    }),
  ).required(),
});

export type CertificationValues = InferType<typeof certificationSchema>;

export const NEW_CERTIFICATION: FieldsOf<'certification'> = {
  name: '',
  issuer: '',
  number: '',
  issuedOn: null,
  expiresOn: '',
  reminderDays: DEFAULT_REMINDER_DAYS,
  template: null,
  requiredCeHours: 0,
  requirements: [],
  previousCycles: [],
};

export function toRequirementValues(requirements: readonly CeRequirement[]) {
  return requirements.map((item) => ({ ...item, hours: String(item.hours) }));
}

export function readRequirements(values: CertificationValues): CeRequirement[] {
  return values.requirements.map((item) => ({
    ...item,
    hours: readNumber(item.hours),
  }));
}

export function toCertificationValues(
  fields: FieldsOf<'certification'>,
): CertificationValues {
  const { name, issuer, number, expiresOn, template, requiredCeHours } = fields;
  return {
    name,
    issuer,
    number,
    expiresOn,
    template,
    issuedOn: fields.issuedOn ?? '',
    reminderDays: String(fields.reminderDays),
    requiredCeHours: requiredCeHours === 0 ? '' : String(requiredCeHours),
    requirements: toRequirementValues(fields.requirements),
  };
}

export function readCertification(values: CertificationValues) {
  const requirements = readRequirements(values);
  return {
    ...values,
    issuedOn: values.issuedOn || null,
    reminderDays: readNumber(values.reminderDays),
    requirements,
    requiredCeHours:
      requirements.length > 0
        ? sumHours(requirements)
        : readNumber(values.requiredCeHours),
  };
}
