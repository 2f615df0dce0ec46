import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, Stack } from '../../components';
import type { Job } from '../../domain/pay/jobs';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useJobs } from '../../hooks/useJobs';
import {
  useRecord,
  useRecordActions,
  useRecords,
} from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { formatWeekdayDate } from '../../localization/formatDate';
import type { RecordOf } from '../../services/sync/recordTypes';
import { useServices } from '../../store/contexts';
import { createSubmitHandler } from '../shared/createSubmitHandler';
import { DeleteButton } from '../shared/DeleteButton';
import { FormScreen } from '../shared/FormScreen';
import type { ScreenProps } from '../shared/screenProps';
import { useFormValues } from '../shared/useFormValues';
import { formatShift } from './format';
import {
  MAX_NOTE_LENGTH,
  readShift,
  shiftSchema,
  suggestShiftValues,
  toShiftValues,
} from './shiftForm';
import { JobField, RateAndBreakFields } from './ShiftTermsFields';
import { ShiftOutcome, ShiftTimeFields } from './ShiftTimeFields';

const resolver = yupResolver(shiftSchema);

interface DeleteButtonsProps {
  shift: RecordOf<'shift'>;
  onDeleted: () => void;
}

function DeleteButtons({ shift, onDeleted }: DeleteButtonsProps) {
  const { t } = useTranslation();
  const { deleteRecords } = useRecordActions('shift');
  const remainingRotationIds = useRecords('shift')
    .filter(
      ({ rotationId, start }) =>
        rotationId !== null &&
        rotationId === shift.rotationId &&
        Date.parse(start) >= Date.parse(shift.start),
    )
    .map(({ id }) => id);
  return (
    <Stack gap="sm">
      <DeleteButton
        label={t('shifts.edit.delete')}
        question={t('shifts.edit.deleteQuestion')}
        consequence={formatShift(shift)}
        onDelete={() => deleteRecords([shift.id]).then(onDeleted)}
      />
      {remainingRotationIds.length > 1 && (
        <DeleteButton
          label={t('shifts.edit.deleteRest')}
          question={t('shifts.edit.deleteRestQuestion', {
            count: remainingRotationIds.length,
          })}
          consequence={t('shifts.edit.deleteRestMessage', {
            date: formatWeekdayDate(shift.start),
          })}
          onDelete={() => deleteRecords(remainingRotationIds).then(onDeleted)}
        />
      )}
    </Stack>
  );
}

export function ShiftEditScreen({ route }: ScreenProps<'ShiftEdit'>) {
  const { t } = useTranslation();
  const { crypto } = useServices();
  const { defaultJob } = useJobs();
  const today = useToday();
  const shifts = useRecords('shift');
  const { saveRecord } = useRecordActions('shift');
  const shift = useRecord('shift', route.params.shiftId);
  const [shiftId] = useState(() => route.params.shiftId ?? crypto.createId());
  const [defaultValues] = useState(() =>
    shift
      ? toShiftValues(shift)
      : suggestShiftValues(shifts, defaultJob, route.params.date ?? today),
  );
  const form = useForm({ resolver, defaultValues });
  const values = useFormValues(form);
  const { isDirty, dirtyFields } = form.formState;
  const leave = useDiscardGuard(isDirty);

  /** A new shift also takes the job's usual hours, unless the user has set them. */
  function applyJobDefaults(job: Job): void {
    const suggested = suggestShiftValues(shifts, job, values.startDate);
    const { startTime, endDate, endTime, breakMinutes } = dirtyFields;
    const hasOwnHours = startTime || endDate || endTime || breakMinutes;
    form.setValue('rate', suggested.rate || values.rate);
    if (!shift && !hasOwnHours) {
      form.setValue('startTime', suggested.startTime);
      form.setValue('endDate', suggested.endDate);
      form.setValue('endTime', suggested.endTime);
      form.setValue('breakMinutes', suggested.breakMinutes);
    }
  }

  const submit = createSubmitHandler(form, async (validValues) => {
    await saveRecord(shiftId, {
      ...readShift(validValues),
      rotationId: shift?.rotationId ?? null,
    });
    leave();
  });

  return (
    <FormScreen
      form={form}
      title={t(route.params.shiftId ? 'shifts.edit.title' : 'shifts.add')}
      onSubmit={submit}>
      <JobField onChange={applyJobDefaults} />
      <ShiftTimeFields values={values} />
      <RateAndBreakFields />
      <ShiftOutcome values={values} shiftId={shiftId} />
      <FormTextField
        form={form}
        name="note"
        label={t('shifts.fields.note')}
        placeholder={t('shifts.fields.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        minHeight={76}
      />
      {shift && <DeleteButtons shift={shift} onDeleted={() => leave()} />}
    </FormScreen>
  );
}
