import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { string } from 'yup';

import {
  FormTextField,
  Header,
  Screen,
  ScrollBody,
  showToast,
} from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useAgencyActions } from '../../hooks/useAgencyAdmin';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { AdminOfflineBanner } from '../shared/AdminOfflineBanner';
import { createSubmitHandler } from '../shared/createSubmitHandler';
import { SubmitButton } from '../shared/SubmitButton';
import { agencySchema, MAX_AGENCY_TEXT_LENGTH } from './agencyFields';

const resolver = yupResolver(
  agencySchema.shape({ phone: string().trim().defined() }),
);

export function AgencyDetailsScreen() {
  const { t } = useTranslation();
  const { agency } = useAccount();
  const { updateAgency } = useAgencyActions();
  const form = useForm({
    resolver,
    defaultValues: {
      name: agency?.name ?? '',
      region: agency?.region ?? '',
      phone: agency?.medicalControlPhone ?? '',
    },
  });
  const { isDirty, dirtyFields } = form.formState;
  const leave = useDiscardGuard(isDirty);
  const submit = createSubmitHandler(
    form,
    async ({ name, region, phone }) => {
      // Only changed fields are sent, so another admin's change to the rest is kept.
      await updateAgency({
        ...(dirtyFields.name && { name }),
        ...(dirtyFields.region && { region }),
        ...(dirtyFields.phone && { medicalControlPhone: phone || null }),
      });
      showToast({ tone: 'success', title: t('agencyAdmin.details.saved') });
      leave();
    },
    { invalid_input: ['phone', t('agencyAdmin.details.phoneError')] },
  );
  return (
    <Screen
      header={<Header title={t('agencyAdmin.details.label')} />}
      footer={
        <SubmitButton form={form} label={t('common.save')} onPress={submit} />
      }>
      <ScrollBody>
        <AdminOfflineBanner />
        <FormTextField
          form={form}
          name="name"
          nextName="region"
          label={t('account.agency.name')}
          maxLength={MAX_AGENCY_TEXT_LENGTH}
        />
        <FormTextField
          form={form}
          name="region"
          nextName="phone"
          label={t('account.agency.region')}
          maxLength={MAX_AGENCY_TEXT_LENGTH}
        />
        <FormTextField
          form={form}
          name="phone"
          label={t('agencyAdmin.details.phone')}
          hint={t('agencyAdmin.details.phoneHint')}
          inputMode="tel"
        />
      </ScrollBody>
    </Screen>
  );
}
