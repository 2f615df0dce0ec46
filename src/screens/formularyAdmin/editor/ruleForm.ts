import type { UseFormReturn } from 'react-hook-form';
import { boolean, type InferType, object, string } from 'yup';

import { DOSE_UNITS, type DoseUnit } from '../../../domain/dosing/formulary';
import { i18n } from '../../../localization/i18n';
import type { RuleFields } from '../ruleText';
import {
  amountRule,
  formatOptionalNumber,
  labelRule,
  parseOptionalNumber,
  weightRule,
} from './numberFields';

/** The fields that the calculator reads. The server checks how they relate to each other. */
export const formulaSchema = object({
  isPerKg: boolean().required(),
  isInfusion: boolean().required(),
  unit: string().oneOf(DOSE_UNITS).required(),
  dose: amountRule.required(i18n.t('common.numberErrors.empty')),
  upperDose: amountRule,
  minSingleDose: amountRule,
  maxSingleDose: amountRule,
  minWeightKg: weightRule,
  maxWeightKg: weightRule,
  isMinWeightInclusive: boolean().required(),
  isMaxWeightInclusive: boolean().required(),
});

export const ruleSchema = formulaSchema.shape({
  indication: labelRule,
  route: labelRule,
  population: string()
    .trim()
    .defined()
    .when('isPerKg', {
      is: false,
      then: (rule) =>
        rule.required(i18n.t('formulary.rule.populationRequired')),
    }),
  instructions: string().trim().defined(),
  requiresMedicalControl: boolean().required(),
  protocolId: string().nullable().defined(),
});

export type RuleValues = InferType<typeof ruleSchema>;
export type RuleForm = UseFormReturn<RuleValues>;

export function toRuleValues(
  rule: RuleFields | undefined,
  defaultUnit: DoseUnit,
): RuleValues {
  return {
    indication: rule?.indication ?? '',
    route: rule?.route ?? '',
    population: rule?.population ?? '',
    isPerKg: !rule || rule.dosePerKg !== null,
    isInfusion: rule?.isInfusion ?? false,
    unit: rule?.unit ?? defaultUnit,
    dose: formatOptionalNumber(rule?.dosePerKg ?? rule?.fixedDose),
    upperDose: formatOptionalNumber(rule?.upperDose),
    minSingleDose: formatOptionalNumber(rule?.minSingleDose),
    maxSingleDose: formatOptionalNumber(rule?.maxSingleDose),
    minWeightKg: formatOptionalNumber(rule?.minWeightKg),
    maxWeightKg: formatOptionalNumber(rule?.maxWeightKg),
    isMinWeightInclusive: rule?.isMinWeightInclusive ?? true,
    isMaxWeightInclusive: rule?.isMaxWeightInclusive ?? true,
    instructions: rule?.instructions ?? '',
    requiresMedicalControl: rule?.requiresMedicalControl ?? false,
    protocolId: rule?.protocolId ?? null,
  };
}

export function toRuleFields({
  isPerKg,
  dose,
  ...values
}: RuleValues): RuleFields {
  return {
    ...values,
    dosePerKg: isPerKg ? parseOptionalNumber(dose) : null,
    fixedDose: isPerKg ? null : parseOptionalNumber(dose),
    upperDose: parseOptionalNumber(values.upperDose),
    minSingleDose: parseOptionalNumber(values.minSingleDose),
    maxSingleDose: parseOptionalNumber(values.maxSingleDose),
    minWeightKg: parseOptionalNumber(values.minWeightKg),
    maxWeightKg: parseOptionalNumber(values.maxWeightKg),
  };
}
