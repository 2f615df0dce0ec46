import { string } from 'yup';

import { formatAmount } from '../../../domain/dosing/formatDose';
import { MAX_WEIGHT_KG } from '../../../domain/dosing/weight';
import { parseNumberInput } from '../../../domain/numberInput';
import { i18n } from '../../../localization/i18n';

export const MAX_LABEL_LENGTH = 120;

export const NUMBER_INPUT = { inputMode: 'decimal', maxLength: 12 } as const;

/** An optional number, which the form keeps as the text that was typed. */
function createNumberRule(
  minimum: number,
  maximum: number,
  rangeMessage: string,
) {
  return string()
    .trim()
    .defined()
    .test('number', (text, context) => {
      const parsed = parseNumberInput(text);
      if (!parsed.isValid) {
        const message = i18n.t(`common.numberErrors.${parsed.error}`);
        return parsed.error === 'empty' || context.createError({ message });
      }
      const isInRange = parsed.value.gte(minimum) && parsed.value.lte(maximum);
      return isInRange || context.createError({ message: rangeMessage });
    });
}

export const amountRule = createNumberRule(
  0.000001,
  1_000_000,
  i18n.t('formulary.editor.amountRange'),
);
export const weightRule = createNumberRule(
  0,
  MAX_WEIGHT_KG,
  i18n.t('formulary.editor.weightRange'),
);
export const labelRule = string().trim().required(i18n.t('common.required'));

export function parseOptionalNumber(text: string): number | null {
  const parsed = parseNumberInput(text);
  return parsed.isValid ? parsed.value.toNumber() : null;
}

export function formatOptionalNumber(value: number | null | undefined): string {
  return value === null || value === undefined ? '' : formatAmount(value);
}
