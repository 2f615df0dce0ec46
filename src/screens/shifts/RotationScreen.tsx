import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Field,
  FormTextField,
  SegmentedControl,
  showToast,
} from '../../components';
import { addDays } from '../../domain/calendarDate';
import type { Job } from '../../domain/pay/jobs';
import { omitDuplicates } from '../../domain/pay/rotation';
import { showSaveError } from '../../hooks/errorMessages';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useJobs } from '../../hooks/useJobs';
import { useRecordActions, useRecords } from '../../hooks/useRecords';
import { useServices } from '../../store/contexts';
import { createSubmitHandler } from '../shared/createSubmitHandler';
import { DateFields } from '../shared/DateFields';
import { FieldRow } from '../shared/FieldRow';
import { FormScreen } from '../shared/FormScreen';
import type { ScreenProps } from '../shared/screenProps';
import { useFormValues } from '../shared/useFormValues';
import {
  listRotationIntervals,
  PATTERNS,
  rotationSchema,
  type RotationValues,
} from './rotationForm';
import { RotationPreview } from './RotationPreview';
import { readShiftTerms, suggestShiftValues } from './shiftForm';
import { JobField, RateAndBreakFields } from './ShiftTermsFields';

const resolver = yupResolver(rotationSchema);

function getYearEnd(firstDate: string): string {
  return addDays(firstDate, 364);
}

export function RotationScreen({ route }: ScreenProps<'Rotation'>) {
  const { t } = useTranslation();
  const { date } = route.params;
  const { crypto } = useServices();
  const { getJob, defaultJob } = useJobs();
  const shifts = useRecords('shift');
  const { writeRecords, deleteRecords } = useRecordActions('shift');
  const suggestRate = (job: Job) => suggestShiftValues(shifts, job, date).rate;
  const [defaultValues] = useState<RotationValues>(() => ({
    pattern: '24/48',
    onDays: '3',
    offDays: '4',
    firstDate: date,
    lastDate: getYearEnd(date),
    startTime: '07:00',
    endTime: '07:00',
    jobId: defaultJob.id,
    rate: suggestRate(defaultJob),
    breakMinutes: '',
  }));
  const form = useForm({ resolver, defaultValues });
  const values = useFormValues(form);
  const { isDirty, dirtyFields } = form.formState;
  const leave = useDiscardGuard(isDirty);

  const intervals = listRotationIntervals(values);
  const newIntervals = omitDuplicates(
    intervals,
    shifts.filter((shift) => shift.jobId === values.jobId),
  );
  const count = newIntervals.length;

  const submit = createSubmitHandler(form, async (validValues) => {
    if (count === 0) {
      form.setError('root', { message: t('shifts.rotation.nothingToAdd') });
      return;
    }
    const rotationId = crypto.createId();
    const terms = { ...readShiftTerms(validValues), note: '', rotationId };
    const writes = newIntervals.map((interval) => ({
      id: crypto.createId(),
      fields: { ...terms, ...interval },
    }));
    await writeRecords(writes);
    leave();
    showToast({
      tone: 'success',
      title: t('shifts.rotation.added', { count }),
      action: {
        label: t('common.undo'),
        onPress: () =>
          deleteRecords(writes.map(({ id }) => id)).catch(showSaveError),
      },
    });
  });

  return (
    <FormScreen
      form={form}
      title={t('shifts.rotation.title')}
      submitLabel={t('shifts.rotation.submit', { count })}
      onSubmit={submit}>
      <JobField
        onChange={(job) =>
          form.setValue('rate', suggestRate(job) || values.rate)
        }
      />
      <Field
        label={t('shifts.rotation.pattern')}
        hint={t(`shifts.rotation.patternHints.${values.pattern}`)}>
        <SegmentedControl
          accessibilityLabel={t('shifts.rotation.pattern')}
          options={PATTERNS.map((value) => ({
            value,
            label: value === 'custom' ? t('shifts.rotation.custom') : value,
          }))}
          value={values.pattern}
          onChange={(pattern) =>
            form.setValue('pattern', pattern, { shouldDirty: true })
          }
        />
      </Field>
      {values.pattern === 'custom' && (
        <FieldRow>
          {(['onDays', 'offDays'] as const).map((name) => (
            <FormTextField
              key={name}
              form={form}
              name={name}
              label={t(`shifts.rotation.${name}`)}
              keyboardType="number-pad"
            />
          ))}
        </FieldRow>
      )}
      <DateFields
        fields={[
          {
            name: 'firstDate',
            label: t('shifts.rotation.firstDate'),
            onChange: (firstDate) => {
              if (!dirtyFields.lastDate) {
                form.setValue('lastDate', getYearEnd(firstDate));
              }
            },
          },
        ]}
      />
      <DateFields
        fields={[{ name: 'lastDate', label: t('shifts.rotation.lastDate') }]}
      />
      <DateFields
        fields={(['startTime', 'endTime'] as const).map((name) => ({
          name,
          mode: 'time',
          label: t(`shifts.fields.${name}`),
        }))}
      />
      <RateAndBreakFields />
      <RotationPreview
        key={values.firstDate}
        intervals={newIntervals}
        breakMinutes={readShiftTerms(values).breakMinutes}
        duplicateCount={intervals.length - count}
        firstDate={values.firstDate}
        color={getJob(values.jobId).color}
      />
    </FormScreen>
  );
}
