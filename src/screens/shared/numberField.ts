import { string } from 'yup';

import { parseNumberInput } from '../../domain/numberInput';
import { i18n } from '../../localization/i18n';

interface NumberRules {
  min: number;
  max: number;
  maxDecimals: number;
  isOptional?: boolean;
}

function findNumberError(text: string, rules: NumberRules): string | null {
  const { min, max, maxDecimals, isOptional } = rules;
  const parsed = parseNumberInput(text);
  if (!parsed.isValid) {
    return parsed.error === 'empty' && isOptional
      ? null
      : i18n.t(`common.numberErrors.${parsed.error}`);
  }
  if (parsed.value.lt(min) || parsed.value.gt(max)) {
    return i18n.t('shifts.input.range', { min, max });
  }
  if (parsed.value.round(maxDecimals).eq(parsed.value)) {
    return null;
  }
  return maxDecimals === 0
    ? i18n.t('shifts.input.wholeNumber')
    : i18n.t('shifts.input.decimals', { count: maxDecimals });
}

/** The schema of a typed number. The value stays text; `readNumber` converts it. */
export function createNumberField(rules: NumberRules) {
  return string()
    .defined()
    .test('number', (text, { createError }) => {
      const message = findNumberError(text, rules);
      return message === null || createError({ message });
    });
}

/** 0 when `text` is empty or malformed. */
export function readNumber(text: string): number {
  const parsed = parseNumberInput(text);
  return parsed.isValid ? parsed.value.toNumber() : 0;
}
