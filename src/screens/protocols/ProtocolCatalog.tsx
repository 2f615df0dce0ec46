import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Chip,
  ChipRow,
  RowSeparator,
  SectionHeading,
  Text,
  useContentPadding,
} from '../../components';
import { GUTTER, spacing } from '../../constants/metrics';
import { groupByCategory } from '../../domain/protocols/categories';
import { useReadingHistory } from '../../hooks/useReadingHistory';
import { useRecords } from '../../hooks/useRecords';
import { usePullToSync, useSyncStatus } from '../../hooks/useSyncStatus';
import type { RecordOf } from '../../services/sync/recordTypes';
import { ProtocolRow } from './ProtocolRow';

/** An item without a protocol is the heading of a group. */
interface Item {
  key: string;
  heading: string;
  protocol?: RecordOf<'protocol'>;
}

function createItems(
  groupKey: string,
  heading: string,
  protocols: RecordOf<'protocol'>[],
): Item[] {
  const rows = protocols.map((protocol) => ({
    key: `${groupKey}/${protocol.id}`,
    heading,
    protocol,
  }));
  return rows.length === 0 ? [] : [{ key: groupKey, heading }, ...rows];
}

function SyncSummary({ count }: { count: number }) {
  const { t } = useTranslation();
  const { summary } = useSyncStatus();
  return (
    <Text variant="caption" tone="secondary" style={styles.summary}>
      {t('protocols.list.count', { count, sync: summary })}
    </Text>
  );
}

export function ProtocolCatalog() {
  const { t } = useTranslation();
  const protocols = useRecords('protocol');
  const { history } = useReadingHistory();
  const pullToSync = usePullToSync();
  const padding = useContentPadding();
  const [selectedCategory, setSelectedCategory] = useState<string | null>(null);
  const groups = useMemo(() => groupByCategory(protocols), [protocols]);
  const selectedGroup = groups.find(
    ({ category }) => category === selectedCategory,
  );

  const items = useMemo(() => {
    const categoryItems = (selectedGroup ? [selectedGroup] : groups).flatMap(
      (group) =>
        createItems(
          `category/${group.category}`,
          group.category,
          group.protocols,
        ),
    );
    if (selectedGroup) return categoryItems;
    const findProtocols = (ids: string[]) =>
      ids.flatMap(
        (id) => protocols.find((protocol) => protocol.id === id) ?? [],
      );
    const recentIds = history.recentIds.filter(
      (id) => !history.favoriteIds.includes(id),
    );
    return [
      ...createItems(
        'favorites',
        t('protocols.list.favorites'),
        findProtocols(history.favoriteIds),
      ),
      ...createItems(
        'recent',
        t('protocols.list.recent'),
        findProtocols(recentIds),
      ),
      ...categoryItems,
    ];
  }, [groups, selectedGroup, protocols, history, t]);

  return (
    <>
      <View style={styles.filters}>
        <ChipRow>
          <Chip
            label={t('protocols.list.all')}
            isSelected={!selectedGroup}
            onPress={() => setSelectedCategory(null)}
          />
          {groups.map(({ category }) => (
            <Chip
              key={category}
              label={category}
              isSelected={category === selectedCategory}
              onPress={() =>
                setSelectedCategory(
                  category === selectedCategory ? null : category,
                )
              }
            />
          ))}
        </ChipRow>
      </View>
      <FlashList
        // Another category starts at its top.
        key={selectedGroup?.category}
        {...pullToSync}
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ protocol }) => (protocol ? 'protocol' : 'heading')}
        renderItem={({ item }) =>
          item.protocol ? (
            <ProtocolRow protocol={item.protocol} />
          ) : (
            <SectionHeading title={item.heading} />
          )
        }
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={<SyncSummary count={protocols.length} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ ...padding, paddingTop: 0 }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: GUTTER, paddingVertical: spacing.xs },
  summary: { padding: spacing.xs },
});
