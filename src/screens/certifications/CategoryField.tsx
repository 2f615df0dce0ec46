import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, Field, FormTextField } from '../../components';
import {
  type CeRequirement,
  normalizeCategory,
} from '../../domain/certifications/progress';
import { ChipGroup } from '../shared/ChipGroup';
import { type CeEntryValues, MAX_CATEGORY_LENGTH } from './ceEntryForm';

interface Props {
  requirements: readonly CeRequirement[];
}

/** A choice among the certification's requirements or, without any, free text. */
export function CategoryField({ requirements }: Props) {
  const { t } = useTranslation();
  const form = useFormContext<CeEntryValues>();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'category',
  });
  const label = t('certifications.log.category');
  if (requirements.length === 0) {
    return (
      <FormTextField
        form={form}
        name="category"
        label={label}
        maxLength={MAX_CATEGORY_LENGTH}
      />
    );
  }
  return (
    <Field
      label={label}
      hint={t('certifications.log.categoryHint')}
      error={fieldState.error?.message}>
      <ChipGroup>
        {requirements.map(({ category }) => (
          <Chip
            key={category}
            label={category}
            isSelected={
              normalizeCategory(category) === normalizeCategory(field.value)
            }
            onPress={() => field.onChange(category)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
