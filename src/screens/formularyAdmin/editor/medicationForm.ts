import type { UseFormReturn } from 'react-hook-form';
import { array, type InferType, mixed, number, object, string } from 'yup';

import { formatAmount } from '../../../domain/dosing/formatDose';
import {
  type Concentration,
  DOSE_UNITS,
  type DoseUnit,
} from '../../../domain/dosing/formulary';
import { convertAmount, getAmountPerMl } from '../../../domain/dosing/units';
import { parseNumberInput } from '../../../domain/numberInput';
import { i18n } from '../../../localization/i18n';
import type {
  MedicationInput,
  MedicationRecord,
} from '../../../services/api/generated';
import type { RuleFields } from '../ruleText';
import { amountRule, labelRule } from './numberFields';

export function hasConcentration(unit: DoseUnit): boolean {
  return unit !== 'mL' && unit !== 'J';
}

export const medicationSchema = object({
  name: labelRule,
  unit: string().oneOf(DOSE_UNITS).required(),
  /** In `unit` per mL. */
  concentration: string()
    .defined()
    .when('unit', { is: hasConcentration, then: () => amountRule }),
  presentation: string().trim().defined(),
  pubchemCid: number().nullable().defined(),
  rules: array(mixed<RuleFields>().required())
    .required()
    .min(1, i18n.t('formulary.editor.noDoses')),
});

export type MedicationValues = InferType<typeof medicationSchema>;
export type MedicationForm = UseFormReturn<MedicationValues>;

export function toMedicationValues(
  medication: MedicationRecord | undefined,
): MedicationValues {
  const amountPerMl = medication && getAmountPerMl(medication, medication.unit);
  return {
    name: medication?.name ?? '',
    unit: medication?.unit ?? 'mg',
    concentration: amountPerMl ? formatAmount(amountPerMl) : '',
    presentation: medication?.presentation ?? '',
    pubchemCid: medication?.pubchemCid ?? null,
    rules: medication?.rules ?? [],
  };
}

export function toConcentration({
  unit,
  concentration,
}: MedicationValues): Concentration {
  const parsed = parseNumberInput(concentration);
  const amountPerMl =
    parsed.isValid && hasConcentration(unit) ? parsed.value : null;
  const mgPerMl = amountPerMl && convertAmount(amountPerMl, unit, 'mg');
  return {
    unit,
    concentrationMgPerMl: mgPerMl?.toNumber() ?? null,
    concentrationUnitsPerMl: mgPerMl ? null : (amountPerMl?.toNumber() ?? null),
  };
}

export function toMedicationInput(values: MedicationValues): MedicationInput {
  const { name, presentation, pubchemCid, rules } = values;
  return { name, presentation, pubchemCid, rules, ...toConcentration(values) };
}
