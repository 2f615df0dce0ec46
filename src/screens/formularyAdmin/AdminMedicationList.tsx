import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  RecordRow,
  RowSeparator,
  SearchField,
  SectionHeading,
  Stack,
  Text,
  useContentPadding,
} from '../../components';
import { joinDetails } from '../../components/dosing/doseText';
import { spacing } from '../../constants/metrics';
import {
  formatConcentration,
  formatVial,
} from '../../domain/dosing/formatDose';
import { filterBySearchQuery } from '../../domain/search/filterBySearchQuery';
import type { MedicationSummary } from '../../services/api/generated';
import { AdminOfflineBanner } from '../shared/AdminOfflineBanner';
import { getDisplayStatus, STATUS_TONES } from './status';

function AdminMedicationRow({ medication }: { medication: MedicationSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = getDisplayStatus(medication);
  const statusLabel = t(`formulary.status.${status}`);
  const doseCount = t('formulary.doseCount', { count: medication.ruleCount });
  return (
    <RecordRow
      title={medication.name}
      subtitle={joinDetails(formatConcentration(medication), doseCount)}
      trailing={<Badge label={statusLabel} tone={STATUS_TONES[status]} />}
      accessibilityLabel={`${formatVial(medication)}, ${statusLabel}, ${doseCount}`}
      onPress={() =>
        navigation.navigate('AdminMedication', { medicationId: medication.id })
      }
    />
  );
}

export function AdminMedicationList({
  medications,
}: {
  medications: MedicationSummary[];
}) {
  const { t } = useTranslation();
  const padding = useContentPadding({ hasFloatingButton: true });
  const [query, setQuery] = useState('');

  // A string is a section heading.
  const items = useMemo((): (string | MedicationSummary)[] => {
    const matches = filterBySearchQuery(medications, query, formatVial);
    const drafts = matches.filter(({ hasDraft }) => hasDraft);
    const others = matches.filter(({ hasDraft }) => !hasDraft);
    return [
      ...(drafts.length > 0 ? [t('formulary.toVerify'), ...drafts] : []),
      ...(others.length > 0 ? [t('formulary.others'), ...others] : []),
    ];
  }, [medications, query, t]);

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionHeading title={item} />
        ) : (
          <AdminMedicationRow medication={item} />
        )
      }
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={
        <Stack style={{ paddingBottom: spacing.sm }}>
          <AdminOfflineBanner />
          <SearchField
            accessibilityLabel={t('formulary.search')}
            value={query}
            onChangeText={setQuery}
          />
        </Stack>
      }
      ListEmptyComponent={
        <Text tone="secondary" isCentered style={{ padding: spacing.xl }}>
          {t('formulary.noMatch')}
        </Text>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={padding}
    />
  );
}
