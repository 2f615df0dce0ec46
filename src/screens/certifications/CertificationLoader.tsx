import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Header, Screen } from '../../components';
import { useRecord } from '../../hooks/useRecords';
import type { RecordOf } from '../../services/sync/recordTypes';

interface Props {
  certificationId: string;
  children: (certification: RecordOf<'certification'>) => ReactElement;
}

/** A reminder or an open screen can refer to a certification that a sync has deleted. */
export function CertificationLoader({ certificationId, children }: Props) {
  const { t } = useTranslation();
  const certification = useRecord('certification', certificationId);
  return certification ? (
    children(certification)
  ) : (
    <Screen header={<Header title={t('certifications.title')} />}>
      <EmptyState
        icon={Award}
        title={t('certifications.missing.title')}
        message={t('certifications.missing.message')}
      />
    </Screen>
  );
}
