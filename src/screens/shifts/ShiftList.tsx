import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RowSeparator, Stack, useContentPadding } from '../../components';
import { spacing } from '../../constants/metrics';
import { useJobs } from '../../hooks/useJobs';
import type { ShiftEntry } from '../../hooks/useLedger';
import { usePullToSync } from '../../hooks/useSyncStatus';
import { ShiftRow } from './ShiftRow';

interface Props {
  entries: readonly ShiftEntry[];
  header: ReactNode;
  emptyState?: ReactElement;
  /** Rows below `entries`, under their own heading. */
  furtherSection?: { heading: ReactNode; entries: readonly ShiftEntry[] };
}

/** The scrolling body of each view of the Shifts screen. */
export function ShiftList({
  entries,
  header,
  emptyState,
  furtherSection,
}: Props) {
  const { getJob, hasSeveralJobs } = useJobs();
  const renderRow = (entry: ShiftEntry, key?: string) => (
    <ShiftRow
      key={key}
      entry={entry}
      job={hasSeveralJobs ? getJob(entry.shift.jobId) : undefined}
    />
  );
  return (
    <FlashList
      {...usePullToSync()}
      data={entries}
      keyExtractor={(entry) => entry.shift.id}
      renderItem={({ item }) => renderRow(item)}
      // Paging replaces every row, so there is no position to maintain.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={useContentPadding({ hasFloatingButton: true })}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={<Stack style={styles.header}>{header}</Stack>}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        furtherSection?.entries.length ? (
          <Stack gap="sm" style={styles.footer}>
            {furtherSection.heading}
            {furtherSection.entries.map((entry) =>
              renderRow(entry, entry.shift.id),
            )}
          </Stack>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.md },
});
