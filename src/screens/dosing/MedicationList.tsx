import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import History from 'lucide-react-native/icons/history';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  EmptyState,
  Row,
  RowSeparator,
  SearchField,
  Stack,
  useContentPadding,
} from '../../components';
import { spacing } from '../../constants/metrics';
import { summarizeMedication } from '../../domain/callLog/callLog';
import type { Medication } from '../../domain/dosing/formulary';
import { searchMedications } from '../../domain/dosing/medicationList';
import { useCallLog } from '../../hooks/useCallLog';
import { usePullToSync } from '../../hooks/useSyncStatus';
import { CallLogSheet } from './CallLogSheet';
import { MedicationRow } from './MedicationRow';

interface Props {
  medications: readonly Medication[];
}

export function MedicationList({ medications }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const padding = useContentPadding();
  const pullToSync = usePullToSync();
  const { openLog, nowMs } = useCallLog();
  const [query, setQuery] = useState('');
  const [isLogOpen, setIsLogOpen] = useState(false);
  const matches = useMemo(
    () => searchMedications(medications, query),
    [medications, query],
  );

  function openMedication(medicationId: string) {
    navigation.navigate('MedicationDoses', { medicationId });
    setQuery('');
  }

  const header = (
    <Stack gap="sm" style={styles.header}>
      <SearchField
        accessibilityLabel={t('dosing.list.search')}
        value={query}
        onChangeText={setQuery}
      />
      {query === '' && (
        <Row gap="sm" isWrapping>
          <Button
            variant="tinted"
            icon={ClipboardList}
            label={t('dosing.sheet.title')}
            onPress={() => navigation.navigate('PatientSheet')}
            style={styles.shortcut}
          />
          {openLog && (
            <Button
              variant="tinted"
              icon={History}
              label={t('dosing.given.logButton', {
                count: openLog.entries.length,
              })}
              onPress={() => setIsLogOpen(true)}
              style={styles.shortcut}
            />
          )}
        </Row>
      )}
    </Stack>
  );

  return (
    <>
      <FlashList
        {...pullToSync}
        data={matches}
        keyExtractor={(medication) => medication.id}
        renderItem={({ item }) => (
          <MedicationRow
            medication={item}
            givenSummary={summarizeMedication(openLog, item.name)}
            nowMs={nowMs}
            onPress={() => openMedication(item.id)}
          />
        )}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('dosing.list.noMatchTitle')}
            message={t('dosing.list.noMatchMessage', { query })}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ ...padding, paddingTop: 1 }}
      />
      {isLogOpen && openLog && (
        <CallLogSheet
          log={openLog}
          nowMs={nowMs}
          onClose={() => setIsLogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  shortcut: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
