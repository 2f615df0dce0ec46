import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Text } from '../../components';
import { spacing } from '../../constants/metrics';
import { diffTexts } from '../../domain/protocols/textDiff';
import { i18n } from '../../localization/i18n';
import type { OriginalPage, ProtocolText } from '../../services/api/generated';
import { DiffLine } from './DiffLine';

export type Content = ProtocolText & { originalPages: OriginalPage[] };

function serializeFields({ title, category, originalPages }: Content): string {
  const pageNumbers = originalPages
    .map(({ pageNumber }) => pageNumber)
    .join(', ');
  return [
    i18n.t('protocols.diff.title', { title }),
    i18n.t('protocols.diff.category', { category }),
    pageNumbers && i18n.t('protocols.diff.pages', { pageNumbers }),
  ].join('\n');
}

interface Props {
  before: Content;
  after: Content;
}

export function ProtocolDiff({ before, after }: Props) {
  const { t } = useTranslation();
  const rows = useMemo(
    () => [
      ...diffTexts(serializeFields(before), serializeFields(after)).filter(
        ({ kind }) => kind === 'added' || kind === 'removed',
      ),
      ...diffTexts(before.bodyMd, after.bodyMd),
    ],
    [before, after],
  );
  return (
    <Card gap="none" style={styles.card}>
      {rows.map((row, index) => (
        <DiffLine key={index} row={row} />
      ))}
      {rows.length === 0 && (
        <Text tone="secondary" isCentered style={styles.empty}>
          {t('protocols.diff.none')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  empty: { padding: spacing.lg },
});
