import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Screen, ScrollBody } from '../../components';
import type { ScreenProps } from '../shared/screenProps';
import { ResetCodeForm } from './ResetCodeForm';
import { ResetRequestForm } from './ResetRequestForm';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const [{ email, isCodeSent }, setRequest] = useState({
    email: route.params.email,
    isCodeSent: false,
  });
  return (
    <Screen header={<Header title={t('account.reset.title')} />}>
      <ScrollBody>
        {isCodeSent ? (
          <ResetCodeForm
            email={email}
            onStartOver={() => setRequest({ email, isCodeSent: false })}
          />
        ) : (
          <ResetRequestForm
            initialEmail={email}
            onSent={(sentEmail) =>
              setRequest({ email: sentEmail, isCodeSent: true })
            }
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
