import Plus from 'lucide-react-native/icons/plus';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Field, FormTextField, RecordRow } from '../../../components';
import { joinDetails } from '../../../components/dosing/doseText';
import { DOSE_UNITS } from '../../../domain/dosing/formulary';
import { formatRuleTitle, listDoseLines } from '../ruleText';
import { hasConcentration, type MedicationForm } from './medicationForm';
import { MAX_LABEL_LENGTH, NUMBER_INPUT } from './numberFields';
import { UnitField } from './UnitField';

interface Props {
  form: MedicationForm;
  /** An index past the last rule adds one. */
  onEditRule: (ruleIndex: number) => void;
}

export function MedicationFields({ form, onEditRule }: Props) {
  const { t } = useTranslation();
  const { control } = form;
  const [unit, rules] = useWatch({ control, name: ['unit', 'rules'] });
  const { errors } = useFormState({ control });
  return (
    <>
      <FormTextField
        form={form}
        name="name"
        label={t('formulary.editor.name')}
        hint={t('formulary.editor.nameHint')}
        maxLength={MAX_LABEL_LENGTH}
        autoCorrect={false}
      />
      <UnitField
        label={t('formulary.editor.unit')}
        units={DOSE_UNITS}
        value={unit}
        onChange={(newUnit) =>
          form.setValue('unit', newUnit, { shouldDirty: true })
        }
      />
      {hasConcentration(unit) && (
        <FormTextField
          {...NUMBER_INPUT}
          form={form}
          name="concentration"
          nextName="presentation"
          label={t('formulary.editor.concentration')}
          hint={t('formulary.editor.concentrationHint')}
          suffix={`${unit}/mL`}
        />
      )}
      <FormTextField
        form={form}
        name="presentation"
        label={t('formulary.editor.presentation')}
        hint={t('formulary.editor.presentationExample')}
        maxLength={MAX_LABEL_LENGTH}
      />
      <Field label={t('formulary.editor.doses')} error={errors.rules?.message}>
        {rules.map((rule, index) => (
          <RecordRow
            key={index}
            title={formatRuleTitle(rule)}
            subtitle={joinDetails(...listDoseLines(rule))}
            onPress={() => onEditRule(index)}
          />
        ))}
        <Button
          variant="tinted"
          icon={Plus}
          label={t('formulary.editor.addDose')}
          onPress={() => onEditRule(rules.length)}
        />
      </Field>
    </>
  );
}
