import { object, string } from 'yup';

import { i18n } from '../../localization/i18n';

export const MAX_AGENCY_TEXT_LENGTH = 120;

export const agencySchema = object({
  name: string().trim().required(i18n.t('common.required')),
  region: string().trim().defined(),
});
