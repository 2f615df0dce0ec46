import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import FileUp from 'lucide-react-native/icons/file-up';
import Hospital from 'lucide-react-native/icons/hospital';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  EmptyState,
  FloatingButton,
  Header,
  RowSeparator,
  Screen,
  ScrollBody,
  SearchField,
  Stack,
  useContentPadding,
} from '../../components';
import { spacing } from '../../constants/metrics';
import { useHospitalsByName } from '../../hooks/useHospitalsByName';
import { useRecords } from '../../hooks/useRecords';
import { useServerNow } from '../../hooks/useServerNow';
import { AdminOfflineBanner } from '../shared/AdminOfflineBanner';
import { HospitalRow } from '../shared/HospitalRow';

function ImportButton({ variant }: { variant: 'primary' | 'tinted' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant={variant}
      isCompact={variant === 'tinted'}
      icon={FileUp}
      label={t('hospitals.admin.import')}
      onPress={() => navigation.navigate('HospitalImport')}
    />
  );
}

function HospitalList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const hospitals = useHospitalsByName(query);
  const nowMs = useServerNow();
  return (
    <FlashList
      data={hospitals}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <HospitalRow
          hospital={item}
          nowMs={nowMs}
          onPress={() =>
            navigation.navigate('HospitalEditor', { hospitalId: item.id })
          }
        />
      )}
      ListHeaderComponent={
        <Stack style={styles.listHeader}>
          <AdminOfflineBanner />
          <SearchField
            accessibilityLabel={t('hospitals.admin.search')}
            value={query}
            onChangeText={setQuery}
          />
          {query === '' && <ImportButton variant="tinted" />}
        </Stack>
      }
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title={t('hospitals.search.noResults')}
          message={t('hospitals.admin.noResultsMessage')}
        />
      }
      ItemSeparatorComponent={RowSeparator}
      contentContainerStyle={useContentPadding({ hasFloatingButton: true })}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

export function AdminHospitalsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useRecords('hospital').length;
  const addHospital = () => navigation.navigate('HospitalEditor', {});
  return (
    <Screen
      header={
        <Header
          title={t('hospitals.admin.title')}
          subtitle={t('hospitals.admin.count', { count })}
        />
      }>
      {count > 0 ? (
        <>
          <HospitalList />
          <FloatingButton
            accessibilityLabel={t('hospitals.admin.add')}
            onPress={addHospital}
          />
        </>
      ) : (
        <ScrollBody>
          <AdminOfflineBanner />
          <EmptyState
            icon={Hospital}
            title={t('hospitals.empty.title')}
            message={t('hospitals.admin.emptyMessage')}>
            <ImportButton variant="primary" />
            <Button
              variant="secondary"
              label={t('hospitals.admin.add')}
              onPress={addHospital}
            />
          </EmptyState>
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: spacing.md },
});
