import { string } from 'yup';

import { i18n } from '../../localization/i18n';

// Mirrors PhoneNumber in server/app/agencies/schemas.py.
const PHONE_PATTERN = /^\+?([ ()./-]*\d){3,15}( ?(,|x|ext\.?) ?\d{1,6})?$/i;

/** One phone number with an optional extension, or the empty string. */
export const phoneRule = string()
  .trim()
  .defined()
  .matches(PHONE_PATTERN, {
    message: i18n.t('hospitals.editor.invalidPhone'),
    excludeEmptyString: true,
  });
