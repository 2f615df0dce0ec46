import { FlashList } from '@shopify/flash-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Chip,
  ChipRow,
  EmptyState,
  ProgressBar,
  RowSeparator,
  Stack,
  Text,
  useContentPadding,
} from '../../../components';
import { spacing } from '../../../constants/metrics';
import type { ManualImportDetail } from '../../../services/api/generated';
import { AdminOfflineBanner } from '../../shared/AdminOfflineBanner';
import { DraftRow } from './DraftRow';

const FILTERS = ['draft', 'flagged', 'verified'] as const;

export function DraftList({ manual }: { manual: ManualImportDetail }) {
  const { t } = useTranslation();
  const padding = useContentPadding();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('draft');
  const pending = manual.drafts.filter(({ status }) => status === 'draft');
  const verified = manual.drafts.filter(({ status }) => status === 'verified');
  const draftsByFilter = {
    draft: pending,
    flagged: pending.filter(({ flags }) => flags.length > 0),
    verified,
  };
  const total = pending.length + verified.length;
  const progress = t('manuals.verifiedCount', {
    verified: verified.length,
    total,
  });

  return (
    <FlashList
      data={draftsByFilter[filter]}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <DraftRow importId={manual.id} draft={item} />}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={
        <Stack gap="sm" style={styles.header}>
          <AdminOfflineBanner />
          <Text variant="row" isNumeric>
            {progress}
          </Text>
          <ProgressBar
            tone="success"
            fraction={verified.length / Math.max(total, 1)}
            accessibilityLabel={progress}
          />
          <ChipRow>
            {FILTERS.map((option) => (
              <Chip
                key={option}
                label={t(`manuals.filters.${option}`, {
                  total: draftsByFilter[option].length,
                })}
                isSelected={option === filter}
                onPress={() => setFilter(option)}
              />
            ))}
          </ChipRow>
        </Stack>
      }
      ListEmptyComponent={
        <EmptyState
          icon={ListChecks}
          {...t(`manuals.noMatches.${filter}`, { returnObjects: true })}
        />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });
