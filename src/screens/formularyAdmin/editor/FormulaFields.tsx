import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Field,
  FormTextField,
  SectionHeading,
  SegmentedControl,
  Stack,
  Text,
} from '../../../components';
import type { Concentration } from '../../../domain/dosing/formulary';
import { listCompatibleUnits } from '../../../domain/dosing/units';
import { DosePreview } from '../DosePreview';
import { NUMBER_INPUT } from './numberFields';
import { formulaSchema, type RuleForm, toRuleFields } from './ruleForm';
import { RuleSwitch } from './RuleSwitch';
import { UnitField } from './UnitField';

const BOUNDS = [
  {
    name: 'minWeightKg',
    label: 'minWeight',
    switchName: 'isMinWeightInclusive',
  },
  {
    name: 'maxWeightKg',
    label: 'maxWeight',
    switchName: 'isMaxWeightInclusive',
  },
] as const;

interface Props {
  form: RuleForm;
  vial: Concentration;
}

export function FormulaFields({ form, vial }: Props) {
  const { t } = useTranslation();
  const values = useWatch({
    control: form.control,
    compute: (current) => current,
  });
  const perMinute = values.isInfusion ? '/min' : '';
  const doseInput = {
    ...NUMBER_INPUT,
    form,
    suffix: `${values.unit}${values.isPerKg ? '/kg' : ''}${perMinute}`,
  };
  const limitInput = { ...doseInput, suffix: `${values.unit}${perMinute}` };
  return (
    <>
      <SectionHeading title={t('formulary.rule.amountHeading')} />
      <SegmentedControl
        accessibilityLabel={t('formulary.rule.basis')}
        options={[
          { value: true, label: t('formulary.rule.perKg') },
          { value: false, label: t('formulary.rule.fixed') },
        ]}
        value={values.isPerKg}
        onChange={(isPerKg) =>
          form.setValue('isPerKg', isPerKg, { shouldDirty: true })
        }
      />
      <UnitField
        label={t('formulary.rule.unit')}
        units={listCompatibleUnits(vial.unit)}
        value={values.unit}
        onChange={(unit) => form.setValue('unit', unit, { shouldDirty: true })}
      />
      <RuleSwitch
        form={form}
        name="isInfusion"
        label={t('formulary.rule.infusion')}
        description={t('formulary.rule.infusionDescription')}
      />
      <FormTextField
        {...doseInput}
        name="dose"
        nextName="upperDose"
        label={t('formulary.rule.dose')}
      />
      <FormTextField
        {...doseInput}
        name="upperDose"
        nextName="minSingleDose"
        label={t('formulary.rule.upperDose')}
      />
      <FormTextField
        {...limitInput}
        name="minSingleDose"
        nextName="maxSingleDose"
        label={t('formulary.rule.minimum')}
      />
      <FormTextField
        {...limitInput}
        name="maxSingleDose"
        label={t('formulary.rule.maximum')}
      />
      <Field label={t('formulary.preview.title')}>
        {formulaSchema.isValidSync(values) ? (
          <DosePreview vial={vial} formula={toRuleFields(values)} />
        ) : (
          <Text tone="secondary">{t('formulary.preview.incomplete')}</Text>
        )}
      </Field>
      <SectionHeading title={t('formulary.rule.bandHeading')} />
      {BOUNDS.map(({ name, label, switchName }) => (
        <Stack key={name} gap="none">
          <FormTextField
            {...NUMBER_INPUT}
            form={form}
            name={name}
            label={t(`formulary.rule.${label}`)}
            suffix="kg"
          />
          {values[name] !== '' && (
            <RuleSwitch
              form={form}
              name={switchName}
              label={t('formulary.rule.includesWeight', {
                weight: values[name],
              })}
            />
          )}
        </Stack>
      ))}
    </>
  );
}
