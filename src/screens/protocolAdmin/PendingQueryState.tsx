import type { UseQueryResult } from '@tanstack/react-query';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ErrorState,
  LoadingState,
  ScrollBody,
} from '../../components';
import { getErrorMessage } from '../../hooks/errorMessages';
import { getErrorStatus } from '../../services/api/errors';

/** Stands in for the data of `query` while it loads, or after it has failed. */
export function PendingQueryState({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation();
  if (!query.error || query.isFetching) return <LoadingState />;
  return (
    <ScrollBody>
      {getErrorStatus(query.error) === 404 ? (
        <EmptyState
          icon={FileX}
          {...t('protocols.admin.deleted', { returnObjects: true })}
        />
      ) : (
        <ErrorState
          message={getErrorMessage(query.error)}
          onRetry={() => void query.refetch()}
        />
      )}
    </ScrollBody>
  );
}
