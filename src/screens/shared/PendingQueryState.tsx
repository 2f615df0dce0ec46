import type { UseQueryResult } from '@tanstack/react-query';
import FileX from 'lucide-react-native/icons/file-x';

import {
  EmptyState,
  ErrorState,
  LoadingState,
  ScrollBody,
} from '../../components';
import { getErrorMessage } from '../../hooks/errorMessages';
import { getErrorStatus } from '../../services/api/errors';

interface Props {
  query: UseQueryResult;
  /** Shown for a 404. */
  notFound?: { title: string; message: string };
}

/** Stands in for the data of `query` while it loads, or after it has failed. */
export function PendingQueryState({ query, notFound }: Props) {
  if (!query.error || query.isFetching) {
    return <LoadingState />;
  }
  return (
    <ScrollBody>
      {notFound && getErrorStatus(query.error) === 404 ? (
        <EmptyState icon={FileX} {...notFound} />
      ) : (
        <ErrorState
          message={getErrorMessage(query.error)}
          onRetry={() => void query.refetch()}
        />
      )}
    </ScrollBody>
  );
}
