import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  LoadingState,
  RowSeparator,
  useContentPadding,
} from '../../components';
import { ProtocolSearchRow } from '../../components/protocols/ProtocolSearchRow';
import { spacing } from '../../constants/metrics';
import { useProtocolSearch } from '../../hooks/useProtocolSearch';

const MAX_RESULT_COUNT = 100;

export function ProtocolSearchResults({ query }: { query: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const padding = useContentPadding();
  const { results, isIndexing } = useProtocolSearch(query, MAX_RESULT_COUNT);
  const listRef = useRef<FlashListRef<(typeof results)[number]>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlashList
      ref={listRef}
      data={results}
      keyExtractor={({ protocol }) => protocol.id}
      renderItem={({ item }) => (
        <ProtocolSearchRow
          result={item}
          onPress={(params) => navigation.navigate('ProtocolDetail', params)}
        />
      )}
      ItemSeparatorComponent={RowSeparator}
      ListEmptyComponent={
        isIndexing ? null : (
          <EmptyState
            icon={SearchX}
            {...t('protocols.list.noResults', { returnObjects: true })}
          />
        )
      }
      ListFooterComponent={
        isIndexing ? (
          <LoadingState message={t('protocols.list.indexing')} />
        ) : null
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...padding, paddingTop: spacing.sm }}
    />
  );
}
