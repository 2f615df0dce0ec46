import { boolean, type InferType, mixed, object, string } from 'yup';

import { getLocalDate } from '../../domain/calendarDate';
import { i18n } from '../../localization/i18n';
import type { PickedDocument } from '../../services/device/documents';
import { createNumberField } from '../shared/numberField';

export const MAX_COURSE_LENGTH = 200;
export const MAX_CATEGORY_LENGTH = 80;

export function createCeEntrySchema(isCategoryRequired: boolean) {
  const category = string().trim().defined();
  return object({
    course: string().trim().required(i18n.t('common.required')),
    hours: createNumberField({ min: 0.01, max: 1_000, maxDecimals: 2 }),
    category: isCategoryRequired
      ? category.required(i18n.t('certifications.log.categoryRequired'))
      : category,
    date: string()
      .required()
      .test(
        'past',
        i18n.t('certifications.log.futureDate'),
        (date) => date <= getLocalDate(new Date(Date.now())),
      ),
    keepsAttachment: boolean().required(),
    newFile: mixed<PickedDocument>().defined().nullable(),
  });
}

export type CeEntryValues = InferType<ReturnType<typeof createCeEntrySchema>>;
