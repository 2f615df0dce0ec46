import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useForm, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField } from '../../components';
import {
  DEFAULT_JOB_SETTINGS,
  findUnusedColor,
  type JobSettings,
} from '../../domain/pay/jobs';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useJobActions, useJobs } from '../../hooks/useJobs';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { createSubmitHandler } from '../shared/createSubmitHandler';
import { DeleteButton } from '../shared/DeleteButton';
import { FormScreen } from '../shared/FormScreen';
import type { ScreenProps } from '../shared/screenProps';
import { JobColorField } from './JobColorField';
import {
  jobSchema,
  type JobValues,
  MAX_JOB_NAME_LENGTH,
  readJobSettings,
  toJobValues,
} from './jobForm';
import { OvertimeFields, PayPeriodFields } from './PayRuleFields';
import { useRateChangeOffer } from './useRateChangeOffer';

const resolver = yupResolver(jobSchema);

function useJobForm(
  initialSettings: JobSettings,
  save: (settings: JobSettings) => Promise<void>,
) {
  const defaultValues = toJobValues(initialSettings, useToday());
  const form = useForm({ resolver, defaultValues });
  const leave = useDiscardGuard(form.formState.isDirty);
  const submit = createSubmitHandler(form, async (values) => {
    await save(readJobSettings(values));
    leave();
  });
  return { form, submit, leave };
}

function JobFields({ hasIdentity }: { hasIdentity: boolean }) {
  const { t } = useTranslation();
  const form = useFormContext<JobValues>();
  return (
    <>
      {hasIdentity && (
        <>
          <FormTextField
            form={form}
            name="name"
            nextName="rate"
            label={t('shifts.settings.name')}
            autoCapitalize="words"
            maxLength={MAX_JOB_NAME_LENGTH}
          />
          <JobColorField />
        </>
      )}
      <FormTextField
        form={form}
        name="rate"
        label={t('shifts.settings.rate')}
        hint={t('shifts.settings.rateHint')}
        suffix={t('shifts.fields.rateUnit')}
        keyboardType="decimal-pad"
      />
      <PayPeriodFields />
      <OvertimeFields />
    </>
  );
}

export function NewJobScreen() {
  const { t } = useTranslation();
  const color = findUnusedColor(useJobs().jobs);
  const { form, submit } = useJobForm(
    { ...DEFAULT_JOB_SETTINGS, color },
    useJobActions().addJob,
  );
  return (
    <FormScreen
      form={form}
      title={t('shifts.settings.newJob')}
      onSubmit={submit}>
      <JobFields hasIdentity />
    </FormScreen>
  );
}

export function PaySettingsScreen({ route }: ScreenProps<'PaySettings'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { jobId } = route.params;
  const { getJob, hasSeveralJobs } = useJobs();
  const { updateJob, deleteJobWithShifts } = useJobActions();
  const offerRateChange = useRateChangeOffer();
  const job = getJob(jobId);
  const jobShifts = useRecords('shift').filter(
    (shift) => shift.jobId === jobId,
  );
  const { form, submit, leave } = useJobForm(job, async (settings) => {
    await offerRateChange(job, settings.rate);
    await updateJob(jobId, settings);
  });

  return (
    <FormScreen
      form={form}
      title={t('shifts.settings.title')}
      subtitle={hasSeveralJobs ? job.name : undefined}
      onSubmit={submit}>
      <JobFields hasIdentity={hasSeveralJobs} />
      {!hasSeveralJobs && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('shifts.jobs.add')}
          onPress={() => navigation.navigate('NewJob')}
        />
      )}
      {jobId !== null && (
        <DeleteButton
          label={t('shifts.settings.delete')}
          question={t('shifts.settings.deleteQuestion', { job: job.name })}
          consequence={t('shifts.settings.deleteMessage', {
            count: jobShifts.length,
          })}
          onDelete={() => deleteJobWithShifts(jobId).then(() => leave())}
        />
      )}
    </FormScreen>
  );
}
