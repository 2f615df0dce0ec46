import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { PickerField } from '../../components';
import { OptionSheet } from '../shared/OptionSheet';
import { type FieldName, formatFieldValue, getFieldLabel } from './fieldLabels';
import type { HospitalForm, HospitalValues } from './hospitalForm';

interface Props<Name extends FieldName> {
  form: HospitalForm;
  name: Name;
  choices: readonly HospitalValues[Name][];
  hint?: string;
}

export function ChoiceField<Name extends FieldName>({
  form,
  name,
  choices,
  hint,
}: Props<Name>) {
  const { field } = useController<HospitalValues>({
    control: form.control,
    name,
  });
  const [isOpen, setIsOpen] = useState(false);
  const formatChoice = (value: unknown) =>
    formatFieldValue({ ...form.getValues(), [name]: value }, name);
  return (
    <>
      <PickerField
        label={getFieldLabel(name)}
        hint={hint}
        value={formatChoice(field.value)}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <OptionSheet
          title={getFieldLabel(name)}
          options={choices.map((value) => ({
            value,
            label: formatChoice(value),
          }))}
          value={field.value}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
