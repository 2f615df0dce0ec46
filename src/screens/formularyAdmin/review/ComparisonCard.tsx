import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Row, Stack, Text } from '../../../components';

interface Props {
  title: string;
  /** Undefined for something that the draft removes. */
  lines: string[] | undefined;
  /** Undefined for something that the draft adds. */
  baselineLines: string[] | undefined;
  children?: ReactNode;
}

const CHANGE_TONES = {
  added: 'success',
  changed: 'warning',
  removed: 'error',
} as const;

export function ComparisonCard({
  title,
  lines,
  baselineLines,
  children,
}: Props) {
  const { t } = useTranslation();
  const droppedLines =
    baselineLines?.filter((line) => !lines?.includes(line)) ?? [];
  const newLines = baselineLines
    ? lines?.filter((line) => !baselineLines.includes(line))
    : [];

  function getChange() {
    if (!lines || !baselineLines) {
      return lines ? 'added' : 'removed';
    }
    return droppedLines.length > 0 || newLines?.length ? 'changed' : null;
  }

  const change = getChange();
  return (
    <Card gap="sm">
      <Row>
        <Text variant="row" role="heading" style={{ flex: 1 }}>
          {title}
        </Text>
        {change && (
          <Badge
            label={t(`formulary.review.${change}`)}
            tone={CHANGE_TONES[change]}
          />
        )}
      </Row>
      <Stack gap="none">
        {lines?.map((line) => (
          <Text
            key={line}
            variant={newLines?.includes(line) ? 'bodyStrong' : 'body'}
            tone={newLines?.includes(line) ? 'warning' : 'text'}>
            {line}
          </Text>
        ))}
        {droppedLines.map((line) => (
          <Text key={line} tone="secondary">
            {t('formulary.review.was', { text: line })}
          </Text>
        ))}
      </Stack>
      {children}
    </Card>
  );
}
