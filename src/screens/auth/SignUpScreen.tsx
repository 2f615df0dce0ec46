import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button, FormTextField, Stack, Text } from '../../components';
import { useAuth } from '../../hooks/useAuth';
import {
  EMAIL_INPUT,
  emailRule,
  NEW_PASSWORD_INPUT,
  newPasswordRule,
} from '../shared/accountFields';
import { createSubmitHandler } from '../shared/createSubmitHandler';
import { SubmitButton } from '../shared/SubmitButton';
import { AuthLayout } from './AuthLayout';

const resolver = yupResolver(
  object({ email: emailRule, password: newPasswordRule }),
);

export function SignUpScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { signUp } = useAuth();
  const form = useForm({
    resolver,
    defaultValues: { email: '', password: '' },
  });
  const submit = createSubmitHandler(form, signUp, {
    email_taken: ['email', t('account.errors.email_taken')],
    invalid_input: ['email', t('account.errors.email')],
  });
  return (
    <AuthLayout>
      <Text tone="secondary" isCentered>
        {t('account.signUp.trial')}
      </Text>
      <FormTextField
        form={form}
        name="email"
        nextName="password"
        label={t('account.email')}
        icon={Mail}
        {...EMAIL_INPUT}
      />
      <FormTextField
        form={form}
        name="password"
        label={t('account.password')}
        hint={t('account.passwordHint')}
        icon={Lock}
        returnKeyType="go"
        onSubmitEditing={submit}
        {...NEW_PASSWORD_INPUT}
      />
      <Stack gap="sm">
        <SubmitButton
          form={form}
          label={t('account.signUp.title')}
          onPress={submit}
        />
        <Button
          variant="link"
          label={t('account.signUp.switchForm')}
          onPress={navigation.goBack}
        />
      </Stack>
    </AuthLayout>
  );
}
