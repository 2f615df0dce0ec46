import { FlashList } from '@shopify/flash-list';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Chip,
  ChipRow,
  EmptyState,
  RowSeparator,
  SearchField,
  Stack,
  useContentPadding,
} from '../../components';
import { spacing } from '../../constants/metrics';
import { filterBySearchQuery } from '../../domain/search/filterBySearchQuery';
import type { ProtocolSummary } from '../../services/api/generated';
import { AdminOfflineBanner } from '../shared/AdminOfflineBanner';
import { AdminProtocolRow } from './AdminProtocolRow';

const STATUSES = ['draft', 'verified', 'retired'] as const;

type Status = (typeof STATUSES)[number];

/** A protocol with a pending edit is listed both under its status and under the drafts. */
function filterByStatus(
  protocols: ProtocolSummary[],
  status: Status,
): ProtocolSummary[] {
  return protocols.filter(
    (protocol) =>
      protocol.status === status ||
      (status === 'draft' && protocol.hasPendingEdit),
  );
}

interface Props {
  protocols: ProtocolSummary[];
  onRefresh: () => Promise<unknown>;
}

export function AdminProtocolList({ protocols, onRefresh }: Props) {
  const { t } = useTranslation();
  const padding = useContentPadding({ hasFloatingButton: true });
  const [query, setQuery] = useState('');
  const [selectedStatus, setSelectedStatus] = useState<Status | null>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const matches = filterBySearchQuery(
    protocols,
    query,
    ({ title, category }) => `${title} ${category}`,
  );
  const status =
    selectedStatus ??
    STATUSES.find(
      (candidate) => filterByStatus(matches, candidate).length > 0,
    ) ??
    'verified';

  return (
    <FlashList
      data={filterByStatus(matches, status)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <AdminProtocolRow protocol={item} />}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={
        <Stack gap="sm" style={styles.header}>
          <AdminOfflineBanner />
          <SearchField
            accessibilityLabel={t('protocols.admin.search')}
            value={query}
            onChangeText={setQuery}
          />
          <ChipRow>
            {STATUSES.map((option) => (
              <Chip
                key={option}
                label={t(`protocols.admin.filters.${option}`, {
                  total: filterByStatus(matches, option).length,
                })}
                isSelected={option === status}
                onPress={() => setSelectedStatus(option)}
              />
            ))}
          </ChipRow>
        </Stack>
      }
      ListEmptyComponent={
        <EmptyState
          icon={Inbox}
          title={t(`protocols.admin.noMatches.${status}`)}
          message={t(
            query
              ? 'protocols.admin.noMatches.search'
              : 'protocols.admin.noMatches.status',
          )}
        />
      }
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().then(() => setIsRefreshing(false));
      }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={padding}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });
