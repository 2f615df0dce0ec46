import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, Field, FormTextField } from '../../components';
import type { Job } from '../../domain/pay/jobs';
import { useJobs } from '../../hooks/useJobs';
import { ChipGroup } from '../shared/ChipGroup';
import { FieldRow } from '../shared/FieldRow';
import type { ShiftTermsValues } from './shiftForm';

/** Hidden for a user with one job. */
export function JobField({ onChange }: { onChange: (job: Job) => void }) {
  const { t } = useTranslation();
  const { jobs, hasSeveralJobs } = useJobs();
  const { field } = useController<ShiftTermsValues, 'jobId'>({ name: 'jobId' });
  if (!hasSeveralJobs) {
    return null;
  }
  return (
    <Field label={t('shifts.fields.job')}>
      <ChipGroup>
        {jobs.map((job) => (
          <Chip
            key={String(job.id)}
            label={job.name}
            isSelected={job.id === field.value}
            onPress={() => {
              if (job.id !== field.value) {
                field.onChange(job.id);
                onChange(job);
              }
            }}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

export function RateAndBreakFields() {
  const { t } = useTranslation();
  const form = useFormContext<ShiftTermsValues>();
  return (
    <FieldRow>
      <FormTextField
        form={form}
        name="rate"
        nextName="breakMinutes"
        label={t('shifts.fields.rate')}
        suffix={t('shifts.fields.rateUnit')}
        keyboardType="decimal-pad"
      />
      <FormTextField
        form={form}
        name="breakMinutes"
        label={t('shifts.fields.break')}
        suffix={t('shifts.fields.breakUnit')}
        placeholder="0"
        keyboardType="number-pad"
      />
    </FieldRow>
  );
}
