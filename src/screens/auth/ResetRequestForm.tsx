import { yupResolver } from '@hookform/resolvers/yup';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormTextField, Text } from '../../components';
import { useAuth } from '../../hooks/useAuth';
import { EMAIL_INPUT, emailRule } from '../shared/accountFields';
import { createSubmitHandler } from '../shared/createSubmitHandler';
import { SubmitButton } from '../shared/SubmitButton';

const resolver = yupResolver(object({ email: emailRule }));

interface Props {
  initialEmail: string;
  onSent: (email: string) => void;
}

export function ResetRequestForm({ initialEmail, onSent }: Props) {
  const { t } = useTranslation();
  const { requestResetCode } = useAuth();
  const form = useForm({ resolver, defaultValues: { email: initialEmail } });
  const submit = createSubmitHandler(
    form,
    ({ email }) => requestResetCode(email).then(() => onSent(email)),
    {
      invalid_input: ['email', t('account.errors.email')],
    },
  );
  return (
    <>
      <Text tone="secondary">{t('account.reset.intro')}</Text>
      <FormTextField
        form={form}
        name="email"
        label={t('account.email')}
        icon={Mail}
        returnKeyType="send"
        onSubmitEditing={submit}
        {...EMAIL_INPUT}
      />
      <SubmitButton
        form={form}
        label={t('account.reset.send')}
        onPress={submit}
      />
    </>
  );
}
