import { yupResolver } from '@hookform/resolvers/yup';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, showToast } from '../../components';
import {
  listCycles,
  suggestNextCycle,
} from '../../domain/certifications/cycles';
import { showSaveError } from '../../hooks/errorMessages';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRecordActions } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../localization/formatDate';
import type { RecordOf } from '../../services/sync/recordTypes';
import { createSubmitHandler } from '../shared/createSubmitHandler';
import { FormScreen } from '../shared/FormScreen';
import type { ScreenProps } from '../shared/screenProps';
import { cycleSchema } from './certificationForm';
import { CertificationLoader } from './CertificationLoader';
import { CycleFields } from './CycleFields';

const resolver = yupResolver(cycleSchema);

interface Props {
  certification: RecordOf<'certification'>;
}

function RenewalForm({ certification }: Props) {
  const { t } = useTranslation();
  const { saveRecord } = useRecordActions('certification');
  const defaultValues = suggestNextCycle(certification, useToday());
  const form = useForm({ resolver, defaultValues });
  const leave = useDiscardGuard(form.formState.isDirty);

  const submit = createSubmitHandler(form, async ({ issuedOn, expiresOn }) => {
    if (expiresOn <= certification.expiresOn) {
      const date = formatDate(certification.expiresOn);
      form.setError('expiresOn', {
        message: t('certifications.renewal.expiryNotLater', { date }),
      });
      return;
    }
    await saveRecord(certification.id, {
      ...certification,
      issuedOn: issuedOn || null,
      expiresOn,
      previousCycles: listCycles(certification),
    });
    leave();
    showToast({
      tone: 'success',
      title: t('certifications.renewal.done'),
      action: {
        label: t('common.undo'),
        onPress: () =>
          saveRecord(certification.id, certification).catch(showSaveError),
      },
    });
  });

  return (
    <FormScreen
      form={form}
      title={t('certifications.renewal.title')}
      subtitle={certification.name}
      submitLabel={t('certifications.renewal.submit')}
      onSubmit={submit}>
      <Banner
        icon={RefreshCw}
        title={t('certifications.renewal.bannerTitle')}
        message={t('certifications.renewal.bannerMessage')}
      />
      <CycleFields />
    </FormScreen>
  );
}

export function CertificationRenewalScreen({
  route,
}: ScreenProps<'CertificationRenewal'>) {
  return (
    <CertificationLoader certificationId={route.params.certificationId}>
      {(certification) => <RenewalForm certification={certification} />}
    </CertificationLoader>
  );
}
