import { useTranslation } from 'react-i18next';

import { Badge } from '../display/Badge';
import { Banner } from '../display/Banner';
import { Text } from '../display/Text';
import { Row, Stack } from '../layout/Stack';
import { CsvRowList } from './CsvRowList';
import type { CsvReport, RowChange, RowProblem } from './types';

interface ProblemProps {
  problem: RowProblem;
  tone: 'error' | 'warning';
}

function ProblemItem({ problem: { rowNumber, message }, tone }: ProblemProps) {
  const { t } = useTranslation();
  return (
    <Stack gap="none" accessible>
      <Text variant="label" tone={tone}>
        {t('csvImport.row', { rowNumber })}
      </Text>
      <Text>{message}</Text>
    </Stack>
  );
}

function ChangeItem({ change }: { change: RowChange }) {
  const { t } = useTranslation();
  return (
    <Row accessible>
      <Stack gap="none" isFlexible>
        <Text variant="bodyStrong">{change.title}</Text>
        <Text variant="caption" tone="secondary">
          {change.detail}
        </Text>
      </Stack>
      <Badge
        label={t(`csvImport.actions.${change.action}`)}
        tone={change.action === 'create' ? 'accent' : 'warning'}
      />
    </Row>
  );
}

export function CsvReportDetails({ report }: { report: CsvReport }) {
  const { t } = useTranslation();
  return (
    <>
      {report.ignoredHeaders.length > 0 && (
        <Banner
          tone="warning"
          title={t('csvImport.ignoredColumns')}
          message={report.ignoredHeaders.join(', ')}
        />
      )}
      <CsvRowList
        title={t('csvImport.errors')}
        items={report.errors}
        totalCount={report.errorCount}
        renderItem={(item) => <ProblemItem problem={item} tone="error" />}
      />
      <CsvRowList
        title={t('csvImport.warnings')}
        items={report.warnings}
        totalCount={report.warningCount}
        renderItem={(item) => <ProblemItem problem={item} tone="warning" />}
      />
      <CsvRowList
        title={t('csvImport.changes')}
        items={report.changes}
        totalCount={report.createdCount + report.updatedCount}
        renderItem={(item) => <ChangeItem change={item} />}
      />
    </>
  );
}
