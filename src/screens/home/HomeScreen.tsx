import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import {
  Screen,
  ScrollBody,
  SearchField,
  useAndroidBack,
} from '../../components';
import { spacing } from '../../constants/metrics';
import { usePullToSync } from '../../hooks/useSyncStatus';
import { AgencyHeader } from '../shared/AgencyHeader';
import { MedicalControlButton } from '../shared/MedicalControlButton';
import { HomeBanners } from './HomeBanners';
import { HomeTiles } from './HomeTiles';
import { SearchResults } from './SearchResults';
import { SyncLine } from './SyncLine';
import { useIsFocused } from '@react-navigation/native';

export function HomeScreen() {
  const { t } = useTranslation();
  const pullToSync = usePullToSync();
  const [query, setQuery] = useState('');
  const searchedQuery = useDeferredValue(query.trim());
  useAndroidBack(() => setQuery(''), useIsFocused() && query !== '');
  return (
    <Screen
      header={
        <AgencyHeader
          title={t('common.appName')}
          actions={<MedicalControlButton isInHeader />}
        />
      }>
      <ScrollBody
        keyboardDismissMode="on-drag"
        refreshControl={<RefreshControl {...pullToSync} />}
        contentContainerStyle={{ gap: spacing.md }}>
        <SearchField
          accessibilityLabel={t('home.search.label')}
          placeholder={t('home.search.placeholder')}
          value={query}
          onChangeText={setQuery}
        />
        {searchedQuery === '' ? (
          <>
            <SyncLine />
            <HomeBanners />
            <HomeTiles />
          </>
        ) : (
          <SearchResults query={searchedQuery} />
        )}
      </ScrollBody>
    </Screen>
  );
}
