import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, FormTextField } from '../../components';
import { NO_ATTACHMENT } from '../../domain/certifications/attachments';
import { getCycle, isBeforeCycle } from '../../domain/certifications/cycles';
import { useCeEntryActions } from '../../hooks/useCeEntryActions';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRecord } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../localization/formatDate';
import type { RecordOf } from '../../services/sync/recordTypes';
import { useServices } from '../../store/contexts';
import { createSubmitHandler } from '../shared/createSubmitHandler';
import { DateFields } from '../shared/DateFields';
import { DeleteButton } from '../shared/DeleteButton';
import { FormScreen } from '../shared/FormScreen';
import { readNumber } from '../shared/numberField';
import type { ScreenProps } from '../shared/screenProps';
import { useFormValues } from '../shared/useFormValues';
import { AttachmentField } from './AttachmentField';
import { CategoryField } from './CategoryField';
import { createCeEntrySchema, MAX_COURSE_LENGTH } from './ceEntryForm';
import { CertificationLoader } from './CertificationLoader';

interface Props {
  certification: RecordOf<'certification'>;
  cycleIndex: number;
  entryId?: string;
}

function CeEntryForm({ certification, cycleIndex, entryId }: Props) {
  const { t } = useTranslation();
  const { crypto } = useServices();
  const today = useToday();
  const [id] = useState(() => entryId ?? crypto.createId());
  const entry = useRecord('ceEntry', entryId);
  const { saveEntry, deleteEntries } = useCeEntryActions();
  const { requirements } = certification;
  const form = useForm({
    resolver: yupResolver(createCeEntrySchema(requirements.length > 0)),
    defaultValues: {
      course: entry?.course ?? '',
      hours: String(entry?.hours ?? ''),
      category: entry?.category ?? '',
      date: entry?.date ?? today,
      keepsAttachment: true,
      newFile: null,
    },
  });
  const { date, keepsAttachment, newFile } = useFormValues(form);
  const leave = useDiscardGuard(form.formState.isDirty);
  const cycle = getCycle(certification, cycleIndex);
  const savedAttachment = entry && keepsAttachment ? entry : NO_ATTACHMENT;

  const submit = createSubmitHandler(form, async (values) => {
    const fields = {
      ...savedAttachment,
      certificationId: certification.id,
      cycleIndex,
      course: values.course,
      hours: readNumber(values.hours),
      category: values.category,
      date: values.date,
    };
    await saveEntry(id, fields, values.newFile);
    leave();
  });

  return (
    <FormScreen
      form={form}
      title={t(entryId ? 'certifications.log.edit' : 'certifications.log.add')}
      subtitle={certification.name}
      onSubmit={submit}>
      <FormTextField
        form={form}
        name="course"
        nextName="hours"
        label={t('certifications.log.course')}
        maxLength={MAX_COURSE_LENGTH}
      />
      <FormTextField
        form={form}
        name="hours"
        label={t('certifications.log.hours')}
        suffix="h"
        keyboardType="decimal-pad"
      />
      <CategoryField requirements={requirements} />
      <DateFields
        fields={[{ name: 'date', label: t('certifications.log.date') }]}
      />
      {cycle.issuedOn !== null && isBeforeCycle(date, cycle) && (
        <Banner
          tone="warning"
          title={t('certifications.log.beforeCycle')}
          message={t('certifications.log.beforeCycleMessage', {
            date: formatDate(cycle.issuedOn),
          })}
        />
      )}
      <AttachmentField
        saved={savedAttachment}
        newFile={newFile}
        onPick={(file) => form.setValue('newFile', file, { shouldDirty: true })}
        onRemove={() => {
          form.setValue('newFile', null);
          form.setValue('keepsAttachment', false, { shouldDirty: true });
        }}
      />
      {entry && (
        <DeleteButton
          label={t('certifications.log.delete')}
          question={t('certifications.log.deleteQuestion')}
          consequence={entry.course}
          onDelete={() => deleteEntries([entry]).then(() => leave())}
        />
      )}
    </FormScreen>
  );
}

export function CeEntryEditScreen({ route }: ScreenProps<'CeEntryEdit'>) {
  const { certificationId, ...formProps } = route.params;
  return (
    <CertificationLoader certificationId={certificationId}>
      {(certification) => (
        <CeEntryForm certification={certification} {...formProps} />
      )}
    </CertificationLoader>
  );
}
