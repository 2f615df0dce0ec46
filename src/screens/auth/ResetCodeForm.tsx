import { yupResolver } from '@hookform/resolvers/yup';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Banner, Button, FormTextField } from '../../components';
import { useAuth } from '../../hooks/useAuth';
import { i18n } from '../../localization/i18n';
import { NEW_PASSWORD_INPUT, newPasswordRule } from '../shared/accountFields';
import { createSubmitHandler } from '../shared/createSubmitHandler';
import { SubmitButton } from '../shared/SubmitButton';

const resolver = yupResolver(
  object({
    code: string()
      .transform((code: string) => code.replace(/[\s-]/g, ''))
      .defined()
      .matches(/^\d{6}$/, i18n.t('account.errors.code')),
    newPassword: newPasswordRule,
  }),
);

interface Props {
  email: string;
  onStartOver: () => void;
}

export function ResetCodeForm({ email, onStartOver }: Props) {
  const { t } = useTranslation();
  const { resetPassword } = useAuth();
  const form = useForm({
    resolver,
    defaultValues: { code: '', newPassword: '' },
  });
  const submit = createSubmitHandler(
    form,
    (values) => resetPassword({ email, ...values }),
    {
      invalid_code: ['code', t('account.errors.invalid_code')],
    },
  );
  return (
    <>
      <Banner
        icon={Mail}
        title={t('account.reset.sentTitle')}
        message={t('account.reset.sentMessage', { email })}
      />
      <FormTextField
        form={form}
        name="code"
        nextName="newPassword"
        label={t('account.reset.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <FormTextField
        form={form}
        name="newPassword"
        label={t('account.newPassword')}
        hint={t('account.passwordHint')}
        returnKeyType="go"
        onSubmitEditing={submit}
        {...NEW_PASSWORD_INPUT}
      />
      <SubmitButton
        form={form}
        label={t('account.reset.submit')}
        onPress={submit}
      />
      <Button
        variant="link"
        label={t('account.reset.startOver')}
        onPress={onStartOver}
      />
    </>
  );
}
