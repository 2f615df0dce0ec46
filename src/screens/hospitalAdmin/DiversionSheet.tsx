import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Field,
  FormTextField,
  SegmentedControl,
  Sheet,
} from '../../components';
import type { Diversion, HospitalRecord } from '../../services/api/generated';
import { createSubmitHandler } from '../shared/createSubmitHandler';
import { SubmitButton } from '../shared/SubmitButton';

const DURATION_HOURS = [1, 2, 4, 12, 24];

interface Props {
  hospital: HospitalRecord;
  initialNote: string;
  /** Resolves to false after a conflict. */
  onSubmit: (diversion: Omit<Diversion, 'revision'>) => Promise<boolean>;
  /** Receives the typed note, or null once it has been sent. */
  onClose: (unsentNote: string | null) => void;
}

export function DiversionSheet({
  hospital,
  initialNote,
  onSubmit,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { note: initialNote, durationMinutes: 120 },
  });
  const submit = createSubmitHandler(form, async (values) => {
    if (await onSubmit(values)) {
      onClose(null);
    } else {
      const message = t('hospitals.editor.conflict.notSaved');
      form.setError('root', { message });
    }
  });
  return (
    <Sheet
      title={t('hospitals.editor.diversion.title')}
      subtitle={hospital.name}
      onClose={() => onClose(form.getValues('note'))}>
      <FormTextField
        form={form}
        name="note"
        label={t('hospitals.editor.diversion.note')}
        placeholder={t('hospitals.editor.diversion.notePlaceholder')}
        maxLength={200}
      />
      <Field label={t('hospitals.editor.diversion.duration')}>
        <Controller
          control={form.control}
          name="durationMinutes"
          render={({ field }) => (
            <SegmentedControl
              accessibilityLabel={t('hospitals.editor.diversion.duration')}
              options={DURATION_HOURS.map((count) => ({
                value: count * 60,
                label: t('hospitals.editor.diversion.hours', { count }),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
      <SubmitButton
        form={form}
        label={t('hospitals.editor.diversion.submit')}
        onPress={submit}
      />
    </Sheet>
  );
}
