import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ErrorState, LoadingState } from '../../components';
import { getErrorMessage } from '../../hooks/errorMessages';
import { useAccount } from '../../hooks/useAccount';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useSession } from '../../store/contexts';

interface Props {
  icon: LucideIcon;
  noAgency: { title: string; message: string };
  empty: { title: string; message: string };
  /** Offered to admins when the agency has no records of this kind. */
  adminAction: { label: string; onPress: () => void };
}

/** Explains an empty list of agency records: no agency, first sync, its failure, or none published. */
export function AgencyDataState({ icon, noAgency, empty, adminAction }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { syncEngine } = useSession();
  const { agencyId, isAdmin } = useAccount();
  const { hasSynced, isSyncing, isOffline, error, summary } = useSyncStatus();

  if (agencyId === null) {
    return (
      <EmptyState icon={icon} {...noAgency}>
        <Button
          label={t('common.noAgency.choose')}
          onPress={() => navigation.navigate('AgencyChoice')}
        />
      </EmptyState>
    );
  }
  if (hasSynced) {
    return (
      <EmptyState icon={icon} {...empty}>
        {isAdmin && <Button {...adminAction} />}
      </EmptyState>
    );
  }
  if (!isSyncing && (isOffline || error)) {
    return (
      <ErrorState
        message={
          isOffline ? t('common.errors.offline') : getErrorMessage(error)
        }
        onRetry={() => void syncEngine.sync()}
      />
    );
  }
  return <LoadingState message={summary} />;
}
