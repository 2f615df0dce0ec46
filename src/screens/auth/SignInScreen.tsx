import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  Banner,
  Button,
  ErrorState,
  FormTextField,
  Screen,
  Stack,
} from '../../components';
import { useAuth } from '../../hooks/useAuth';
import {
  EMAIL_INPUT,
  emailRule,
  PASSWORD_INPUT,
  passwordRule,
} from '../shared/accountFields';
import { createSubmitHandler } from '../shared/createSubmitHandler';
import { SubmitButton } from '../shared/SubmitButton';
import { AuthLayout } from './AuthLayout';

const resolver = yupResolver(
  object({ email: emailRule, password: passwordRule }),
);

export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { signIn, signOutReason, restoreError, restoreSession } = useAuth();
  const form = useForm({
    resolver,
    defaultValues: { email: '', password: '' },
  });
  const submit = createSubmitHandler(form, signIn, {
    invalid_credentials: ['password', t('account.errors.invalid_credentials')],
    invalid_input: ['email', t('account.errors.email')],
  });

  if (restoreError) {
    return (
      <Screen>
        <ErrorState
          message={t('account.signIn.restoreFailed')}
          onRetry={() => void restoreSession()}
        />
      </Screen>
    );
  }
  return (
    <AuthLayout>
      {signOutReason && signOutReason !== 'requested' && (
        <Banner
          title={t(`account.signIn.${signOutReason}.title`)}
          message={t(`account.signIn.${signOutReason}.message`)}
        />
      )}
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
        icon={Lock}
        returnKeyType="go"
        onSubmitEditing={submit}
        {...PASSWORD_INPUT}
      />
      <Stack gap="sm">
        <SubmitButton
          form={form}
          label={t('account.signIn.title')}
          onPress={submit}
        />
        <Stack gap="none">
          <Button
            variant="link"
            label={t('account.signIn.forgotPassword')}
            onPress={() =>
              navigation.navigate('ResetPassword', {
                email: form.getValues('email'),
              })
            }
          />
          <Button
            variant="link"
            label={t('account.signIn.switchForm')}
            onPress={() => navigation.navigate('SignUp')}
          />
        </Stack>
      </Stack>
    </AuthLayout>
  );
}
