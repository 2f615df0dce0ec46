import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import {
  LoadingState,
  Screen,
  ScrollBody,
  SearchField,
} from '../../components';
import { GUTTER, spacing } from '../../constants/metrics';
import { useAreProtocolsLoaded, useRecords } from '../../hooks/useRecords';
import { usePullToSync } from '../../hooks/useSyncStatus';
import { AgencyDataState } from '../shared/AgencyDataState';
import { AgencyHeader } from '../shared/AgencyHeader';
import { MedicalControlButton } from '../shared/MedicalControlButton';
import { ProtocolCatalog } from './ProtocolCatalog';
import { ProtocolSearchResults } from './ProtocolSearchResults';

function NoProtocolsState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pullToSync = usePullToSync();
  return (
    <ScrollBody refreshControl={<RefreshControl {...pullToSync} />}>
      <AgencyDataState
        icon={BookOpen}
        noAgency={t('protocols.list.noAgency', { returnObjects: true })}
        empty={t('protocols.list.empty', { returnObjects: true })}
        adminAction={{
          label: t('protocols.list.add'),
          onPress: () => navigation.navigate('AdminProtocols'),
        }}
      />
    </ScrollBody>
  );
}

function ProtocolBrowser() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  return (
    <>
      <View style={styles.search}>
        <SearchField
          accessibilityLabel={t('protocols.list.search')}
          placeholder={t('protocols.list.placeholder')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {deferredQuery ? (
        <ProtocolSearchResults query={deferredQuery} />
      ) : (
        <ProtocolCatalog />
      )}
    </>
  );
}

export function ProtocolsScreen() {
  const { t } = useTranslation();
  const hasProtocols = useRecords('protocol').length > 0;
  const emptyState = useAreProtocolsLoaded() ? (
    <NoProtocolsState />
  ) : (
    <LoadingState />
  );
  return (
    <Screen
      header={
        <AgencyHeader
          title={t('common.tabs.Protocols')}
          actions={<MedicalControlButton isInHeader />}
        />
      }>
      {hasProtocols ? <ProtocolBrowser /> : emptyState}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: GUTTER,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
