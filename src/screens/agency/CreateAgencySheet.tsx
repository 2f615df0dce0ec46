import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, Sheet } from '../../components';
import type { AgencyCreation } from '../../services/api/generated';
import { createSubmitHandler } from '../shared/createSubmitHandler';
import { SubmitButton } from '../shared/SubmitButton';
import { agencySchema, MAX_AGENCY_TEXT_LENGTH } from './agencyFields';

const resolver = yupResolver(agencySchema);

interface Props {
  onSubmit: (values: AgencyCreation) => Promise<void>;
  onClose: () => void;
}

export function CreateAgencySheet({ onSubmit, onClose }: Props) {
  const { t } = useTranslation();
  const form = useForm({ resolver, defaultValues: { name: '', region: '' } });
  const submit = createSubmitHandler(form, onSubmit);
  return (
    <Sheet
      title={t('account.agency.create')}
      subtitle={t('account.agency.createDescription')}
      onClose={onClose}>
      <FormTextField
        form={form}
        name="name"
        nextName="region"
        label={t('account.agency.name')}
        autoCapitalize="words"
        maxLength={MAX_AGENCY_TEXT_LENGTH}
      />
      <FormTextField
        form={form}
        name="region"
        label={t('account.agency.region')}
        hint={t('account.agency.regionHint')}
        autoCapitalize="words"
        maxLength={MAX_AGENCY_TEXT_LENGTH}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <SubmitButton
        form={form}
        label={t('account.agency.createSubmit')}
        onPress={submit}
      />
    </Sheet>
  );
}
