import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { FormTextField, Sheet } from '../../components';
import { i18n } from '../../localization/i18n';
import { createSubmitHandler } from '../shared/createSubmitHandler';
import { SubmitButton } from '../shared/SubmitButton';

const resolver = yupResolver(
  object({ joinCode: string().trim().required(i18n.t('common.required')) }),
);

interface Props {
  onSubmit: (values: { joinCode: string }) => Promise<void>;
  onClose: () => void;
}

export function JoinCodeSheet({ onSubmit, onClose }: Props) {
  const { t } = useTranslation();
  const form = useForm({ resolver, defaultValues: { joinCode: '' } });
  const submit = createSubmitHandler(form, onSubmit, {
    invalid_join_code: ['joinCode', t('account.errors.invalid_join_code')],
  });
  return (
    <Sheet
      title={t('account.agency.join')}
      subtitle={t('account.agency.joinDescription')}
      onClose={onClose}>
      <FormTextField
        form={form}
        name="joinCode"
        label={t('account.agency.joinCode')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={40}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <SubmitButton
        form={form}
        label={t('account.agency.joinSubmit')}
        onPress={submit}
      />
    </Sheet>
  );
}
