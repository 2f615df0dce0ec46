import { useNavigation } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { getErrorMessage } from '../../hooks/errorMessages';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorCode } from '../../services/api/errors';

const EXPLAINED_CODES = [
  'model_failed',
  'model_not_configured',
  'quota_exceeded',
  'subscription_required',
] as const;

interface Props {
  error: Error | null;
  isTooShort: boolean;
}

/** Why the last request failed, or why the next one would. */
export function GenerationNotice({ error, isTooShort }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  if (isTooShort) {
    return <Banner tone="error" title={t('narratives.preview.tooShort')} />;
  }
  if (error) {
    const code = EXPLAINED_CODES.find((known) => known === getErrorCode(error));
    return (
      <Banner
        tone="error"
        title={t('narratives.errors.title')}
        message={code ? t(`narratives.errors.${code}`) : getErrorMessage(error)}
        onPress={
          code === 'subscription_required'
            ? () => navigation.navigate('Paywall')
            : undefined
        }
      />
    );
  }
  return isOnline ? null : (
    <Banner
      tone="secondary"
      icon={WifiOff}
      title={t('narratives.errors.offline')}
    />
  );
}
