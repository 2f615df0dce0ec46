import { yupResolver } from '@hookform/resolvers/yup';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components';
import { useCeEntryActions } from '../../hooks/useCeEntryActions';
import { useCeEntries } from '../../hooks/useCeEntries';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRecord, useRecordActions } from '../../hooks/useRecords';
import { useReminderPermission } from '../../hooks/useReminderPermission';
import { useServices } from '../../store/contexts';
import { createSubmitHandler } from '../shared/createSubmitHandler';
import { DeleteButton } from '../shared/DeleteButton';
import { FormScreen } from '../shared/FormScreen';
import type { ScreenProps } from '../shared/screenProps';
import {
  certificationSchema,
  MAX_NAME_LENGTH,
  MAX_NUMBER_LENGTH,
  NEW_CERTIFICATION,
  readCertification,
  toCertificationValues,
} from './certificationForm';
import { CycleFields } from './CycleFields';
import { RequirementFields } from './RequirementFields';

const resolver = yupResolver(certificationSchema);

export function CertificationEditScreen({
  route,
}: ScreenProps<'CertificationEdit'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { crypto } = useServices();
  const { certificationId } = route.params;
  const [id] = useState(() => certificationId ?? crypto.createId());
  const certification = useRecord('certification', certificationId);
  const entries = useCeEntries(certificationId);
  const { saveRecord, deleteRecords } = useRecordActions('certification');
  const { deleteEntries } = useCeEntryActions();
  const { permission, requestPermission } = useReminderPermission();
  const storedFields = certification ?? NEW_CERTIFICATION;
  const defaultValues = toCertificationValues(storedFields);
  const form = useForm({ resolver, defaultValues });
  const leave = useDiscardGuard(form.formState.isDirty);

  const submit = createSubmitHandler(form, async (values) => {
    await saveRecord(id, { ...storedFields, ...readCertification(values) });
    leave();
    if (permission === 'undetermined') {
      void requestPermission();
    }
  });

  async function deleteCertification(): Promise<void> {
    await deleteEntries(entries);
    await deleteRecords([id]);
    // The certification's detail screen is below this one.
    leave(() => navigation.dispatch(StackActions.pop(2)));
  }

  return (
    <FormScreen
      form={form}
      title={t(
        certificationId ? 'certifications.edit.title' : 'certifications.add',
      )}
      onSubmit={submit}>
      <FormTextField
        form={form}
        name="name"
        nextName="issuer"
        label={t('certifications.fields.name')}
        placeholder={t('certifications.fields.namePlaceholder')}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      <FormTextField
        form={form}
        name="issuer"
        nextName="number"
        label={t('certifications.fields.issuer')}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      <FormTextField
        form={form}
        name="number"
        label={t('certifications.fields.number')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_NUMBER_LENGTH}
      />
      <CycleFields />
      <FormTextField
        form={form}
        name="reminderDays"
        label={t('certifications.fields.reminderDays')}
        suffix={t('certifications.fields.reminderUnit')}
        hint={t('certifications.fields.reminderHint')}
        keyboardType="number-pad"
      />
      <RequirementFields />
      {certification && (
        <DeleteButton
          label={t('certifications.edit.delete')}
          question={t('certifications.edit.deleteQuestion', {
            name: certification.name,
          })}
          consequence={t('certifications.edit.deleteMessage', {
            count: entries.length,
          })}
          onDelete={deleteCertification}
        />
      )}
    </FormScreen>
  );
}
