import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import Award from 'lucide-react-native/icons/award';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';

import { Banner, ProgressBar } from '../../components';
import { useAccessText } from '../../hooks/useAccessText';
import { useExpiringCertifications } from '../../hooks/useExpiringCertifications';
import { useSyncProblems } from '../../hooks/useSyncProblems';
import { useSyncStatus } from '../../hooks/useSyncStatus';

function SyncBanners() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { progress, summary } = useSyncStatus();
  const { rejectedEdits, damagedCount } = useSyncProblems();
  const openSyncStatus = () => navigation.navigate('SyncStatus');
  return (
    <>
      {progress !== null && (
        <Banner icon={CloudDownload} title={summary}>
          <ProgressBar fraction={progress} accessibilityLabel={summary} />
        </Banner>
      )}
      {rejectedEdits.length > 0 && (
        <Banner
          tone="error"
          title={t('settings.sync.rejected', { count: rejectedEdits.length })}
          onPress={openSyncStatus}
        />
      )}
      {damagedCount > 0 && (
        <Banner
          tone="warning"
          title={t('settings.sync.damaged', { count: damagedCount })}
          onPress={openSyncStatus}
        />
      )}
    </>
  );
}

function CertificationBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [first, ...others] = useExpiringCertifications();
  if (!first) {
    return null;
  }
  const isExpired = first.daysLeft < 0;
  return (
    <Banner
      icon={Award}
      tone={isExpired ? 'error' : 'warning'}
      title={t(
        isExpired
          ? 'home.certifications.expired'
          : 'home.certifications.expiring',
        { name: first.name, date: dayjs(first.expiresOn).format('MMM\u00A0D') },
      )}
      message={
        others.length > 0
          ? t('home.certifications.more', { count: others.length })
          : undefined
      }
      onPress={() => navigation.navigate('Certifications')}
    />
  );
}

function AccessBanner() {
  const navigation = useNavigation();
  const { state, headline, detail } = useAccessText();
  if (state === 'active') {
    return null;
  }
  const isTrial = state === 'trial';
  return (
    <Banner
      icon={Hourglass}
      tone={isTrial ? 'accent' : 'warning'}
      title={headline}
      message={isTrial ? undefined : detail}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}

export function HomeBanners() {
  return (
    <>
      <SyncBanners />
      <CertificationBanner />
      <AccessBanner />
    </>
  );
}
