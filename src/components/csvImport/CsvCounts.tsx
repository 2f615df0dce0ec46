import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../display/Text';
import { Row, Stack } from '../layout/Stack';
import type { CsvReport } from './types';

export function CsvCounts({ report }: { report: CsvReport }) {
  const { t } = useTranslation();
  const counts = [
    { name: 'created', value: report.createdCount, tone: 'accent' },
    { name: 'updated', value: report.updatedCount, tone: 'accent' },
    { name: 'unchanged', value: report.unchangedCount, tone: 'text' },
    { name: 'errors', value: report.errorCount, tone: 'error' },
  ] as const;
  return (
    <Row gap="sm" isWrapping>
      {counts.map(({ name, value, tone }) => (
        <Stack key={name} gap="none" accessible style={styles.count}>
          <Text variant="title" tone={value > 0 ? tone : 'secondary'} isNumeric>
            {value}
          </Text>
          <Text variant="caption" tone="secondary">
            {t(`csvImport.counts.${name}`)}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1, alignItems: 'center' },
});
