import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';

export function AdminOfflineBanner() {
  const { t } = useTranslation();
  return useIsOnline() ? null : (
    <Banner
      tone="warning"
      icon={WifiOff}
      title={t('agencyAdmin.offline.title')}
      message={t('agencyAdmin.offline.message')}
    />
  );
}
