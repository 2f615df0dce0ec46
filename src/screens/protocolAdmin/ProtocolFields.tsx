import { useMemo } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, FormTextField, Stack } from '../../components';
import { groupByCategory } from '../../domain/protocols/categories';
import { useRecords } from '../../hooks/useRecords';
import type { ProtocolText } from '../../services/api/generated';

export function ProtocolFields({
  form,
}: {
  form: UseFormReturn<ProtocolText, unknown, ProtocolText>;
}) {
  const { t } = useTranslation();
  const protocols = useRecords('protocol');
  const groups = useMemo(() => groupByCategory(protocols), [protocols]);
  return (
    <>
      <FormTextField
        form={form}
        name="title"
        nextName="category"
        label={t('protocols.editor.title')}
        autoCapitalize="words"
      />
      <Stack gap="xs">
        <FormTextField
          form={form}
          name="category"
          nextName="bodyMd"
          label={t('protocols.editor.category')}
          autoCapitalize="words"
        />
        {groups.length > 0 && (
          <ChipRow>
            {groups.map(({ category }) => (
              <Chip
                key={category}
                label={category}
                onPress={() =>
                  form.setValue('category', category, {
                    shouldDirty: true,
                    shouldValidate: true,
                  })
                }
              />
            ))}
          </ChipRow>
        )}
      </Stack>
      <FormTextField
        form={form}
        name="bodyMd"
        label={t('protocols.editor.body')}
        hint={t('protocols.editor.bodyHint')}
        multiline
        scrollEnabled={false}
        minHeight={280}
        // Autocorrection replaces drug names and units.
        autoCorrect={false}
        autoCapitalize="none"
      />
    </>
  );
}
