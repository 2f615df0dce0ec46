import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  FormTextField,
  Header,
  Screen,
  ScrollBody,
  showToast,
  Text,
} from '../../components';
import { useChangePassword } from '../../hooks/useAccountActions';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import {
  NEW_PASSWORD_INPUT,
  newPasswordRule,
  PASSWORD_INPUT,
  passwordRule,
} from '../shared/accountFields';
import { createSubmitHandler } from '../shared/createSubmitHandler';
import { SubmitButton } from '../shared/SubmitButton';

const resolver = yupResolver(
  object({ currentPassword: passwordRule, newPassword: newPasswordRule }),
);

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const changePassword = useChangePassword();
  const form = useForm({
    resolver,
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const leave = useDiscardGuard(form.formState.isDirty);
  const submit = createSubmitHandler(
    form,
    async (values) => {
      await changePassword(values);
      showToast({ tone: 'success', title: t('account.changePassword.done') });
      leave();
    },
    {
      incorrect_password: [
        'currentPassword',
        t('account.errors.incorrect_password'),
      ],
    },
  );
  return (
    <Screen
      header={<Header title={t('account.changePassword.title')} />}
      footer={
        <SubmitButton form={form} label={t('common.save')} onPress={submit} />
      }>
      <ScrollBody>
        <Text tone="secondary">{t('account.changePassword.note')}</Text>
        <FormTextField
          form={form}
          name="currentPassword"
          nextName="newPassword"
          label={t('account.changePassword.current')}
          {...PASSWORD_INPUT}
        />
        <FormTextField
          form={form}
          name="newPassword"
          label={t('account.newPassword')}
          hint={t('account.passwordHint')}
          returnKeyType="done"
          onSubmitEditing={submit}
          {...NEW_PASSWORD_INPUT}
        />
      </ScrollBody>
    </Screen>
  );
}
