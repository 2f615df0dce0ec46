import { object, string } from 'yup';

import { i18n } from '../../localization/i18n';

function createTextSchema(maxLength: number) {
  return string()
    .required(() => i18n.t('common.required'))
    .max(maxLength, () =>
      i18n.t('protocols.editor.tooLong', { max: maxLength }),
    );
}

export const protocolSchema = object({
  title: createTextSchema(200).trim(),
  category: createTextSchema(100).trim(),
  bodyMd: createTextSchema(300_000),
});
