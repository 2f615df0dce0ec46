import { object, string } from 'yup';

import { i18n } from '../../localization/i18n';

function createTextSchema(maxLength: number) {
  return string()
    .defined()
    .max(maxLength, () =>
      i18n.t('protocols.editor.tooLong', { max: maxLength }),
    );
}

export function createProtocolSchema(hasOriginalPages: boolean) {
  const requiredMessage = i18n.t('common.required');
  return object({
    title: createTextSchema(200).trim().required(requiredMessage),
    category: createTextSchema(100).trim().required(requiredMessage),
    // A flowchart or a scan can consist of its original pages alone.
    bodyMd: createTextSchema(300_000).min(
      hasOriginalPages ? 0 : 1,
      requiredMessage,
    ),
  });
}
