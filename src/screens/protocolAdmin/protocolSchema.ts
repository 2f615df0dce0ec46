import { object, string } from 'yup';

import { i18n } from '../../localization/i18n';

const MAX_BODY_LENGTH = 300_000;

const getRequiredMessage = () => i18n.t('common.required');

function createTextSchema(maxLength: number) {
  return string()
    .defined()
    .max(maxLength, () =>
      i18n.t('protocols.editor.tooLong', { max: maxLength }),
    );
}

export const protocolSchema = object({
  title: createTextSchema(200).trim().required(getRequiredMessage),
  category: createTextSchema(100).trim().required(getRequiredMessage),
  bodyMd: createTextSchema(MAX_BODY_LENGTH).required(getRequiredMessage),
});

/** A flowchart or a scan can consist of its original pages alone. */
export const importedProtocolSchema = protocolSchema.shape({
  bodyMd: createTextSchema(MAX_BODY_LENGTH),
});
