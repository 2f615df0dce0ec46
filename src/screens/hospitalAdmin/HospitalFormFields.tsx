import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { FormTextField, SettingsGroup, SwitchRow } from '../../components';
import { STROKE_LEVELS } from '../../domain/hospitals/types';
import { TRAUMA_LEVELS } from '../shared/hospitalLabels';
import { ChoiceField } from './ChoiceField';
import { getFieldLabel } from './fieldLabels';
import {
  FACILITY_KINDS,
  type HospitalForm,
  OPENING_STATUSES,
} from './hospitalForm';

const SWITCH_NAMES = ['stemi', 'pediatric', 'burn', 'ob', 'helipad'] as const;
const TRAUMA_CHOICES = [...TRAUMA_LEVELS, null];
const STROKE_CHOICES = [...STROKE_LEVELS].reverse();

export function HospitalFormFields({ form }: { form: HospitalForm }) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        form={form}
        name="name"
        nextName="address"
        label={getFieldLabel('name')}
        autoCapitalize="words"
        maxLength={200}
      />
      <FormTextField
        form={form}
        name="address"
        nextName="phone"
        label={getFieldLabel('address')}
        autoCapitalize="words"
        maxLength={300}
      />
      <FormTextField
        form={form}
        name="phone"
        nextName="coordinates"
        label={getFieldLabel('phone')}
        hint={t('hospitals.editor.phoneHint')}
        inputMode="tel"
        maxLength={40}
      />
      <FormTextField
        form={form}
        name="coordinates"
        label={getFieldLabel('coordinates')}
        hint={t('hospitals.editor.coordinatesHint')}
        autoCorrect={false}
        // The numeric keypads lack the minus sign or the separator.
        keyboardType={Platform.select({ ios: 'numbers-and-punctuation' })}
        maxLength={60}
      />
      <ChoiceField form={form} name="traumaLevel" choices={TRAUMA_CHOICES} />
      <ChoiceField
        form={form}
        name="pediatricTraumaLevel"
        choices={TRAUMA_CHOICES}
      />
      <ChoiceField form={form} name="strokeLevel" choices={STROKE_CHOICES} />
      <SettingsGroup title={t('hospitals.editor.capabilities')}>
        {SWITCH_NAMES.map((name) => (
          <Controller
            key={name}
            control={form.control}
            name={name}
            render={({ field }) => (
              <SwitchRow
                label={getFieldLabel(name)}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        ))}
      </SettingsGroup>
      <ChoiceField
        form={form}
        name="openingStatus"
        choices={OPENING_STATUSES}
      />
      <ChoiceField
        form={form}
        name="facilityKind"
        choices={FACILITY_KINDS}
        hint={t('hospitals.editor.receivingHint')}
      />
    </>
  );
}
