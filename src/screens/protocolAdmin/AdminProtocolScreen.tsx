import { useTranslation } from 'react-i18next';

import { Header, Screen } from '../../components';
import { useAdminProtocol } from '../../hooks/useAdminProtocols';
import { getErrorStatus } from '../../services/api/errors';
import { PendingQueryState } from '../shared/PendingQueryState';
import type { ScreenProps } from '../shared/screenProps';
import { ProtocolReview } from './ProtocolReview';

export function AdminProtocolScreen({ route }: ScreenProps<'AdminProtocol'>) {
  const { t } = useTranslation();
  const query = useAdminProtocol(route.params.protocolId);
  return query.data && getErrorStatus(query.error) !== 404 ? (
    <ProtocolReview protocol={query.data} refetch={query.refetch} />
  ) : (
    <Screen header={<Header title={t('protocols.detail.title')} />}>
      <PendingQueryState
        query={query}
        notFound={t('protocols.admin.deleted', { returnObjects: true })}
      />
    </Screen>
  );
}
