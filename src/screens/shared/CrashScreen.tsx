import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '../../components';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title={t('common.crash.title')}
        message={t('common.crash.message')}>
        <Button label={t('common.retry')} onPress={resetErrorBoundary} />
        {navigation.canGoBack() && (
          <Button
            variant="secondary"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
