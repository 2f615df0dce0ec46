import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  Divider,
  EmptyState,
  ErrorState,
  Header,
  IconButton,
  IconSquare,
  LoadingState,
  Row,
  Screen,
  ScrollBody,
  Stack,
  Text,
} from '../../components';
import { CsvCounts } from '../../components/csvImport/CsvCounts';
import { CsvReportDetails } from '../../components/csvImport/CsvReportDetails';
import type { CsvReport } from '../../components/csvImport/types';
import type { CsvImport } from '../../hooks/useCsvImport';
import { AdminOfflineBanner } from './AdminOfflineBanner';

interface Props {
  title: string;
  /** Shown until a file is chosen. */
  introduction: { title: string; message: string };
  csvImport: CsvImport<CsvReport>;
  /** Import options, shown between the counts and the rows. */
  children?: ReactNode;
}

function ImportButton({ csvImport }: Pick<Props, 'csvImport'>) {
  const { t } = useTranslation();
  const { report, isChecking, importErrorMessage } = csvImport;
  const count = report ? report.createdCount + report.updatedCount : 0;
  return (
    <>
      {!!importErrorMessage && (
        <Banner
          tone="error"
          title={t('csvImport.importFailed')}
          message={importErrorMessage}
        />
      )}
      <Button
        label={
          count > 0
            ? t('csvImport.import', { count })
            : t('csvImport.nothingToImport')
        }
        isBusy={isChecking || csvImport.isImporting}
        isDisabled={count === 0}
        onPress={csvImport.confirmImport}
      />
    </>
  );
}

function FileChoice({ csvImport, introduction }: Omit<Props, 'title'>) {
  const { t } = useTranslation();
  const { fileErrorMessage } = csvImport;
  const content = fileErrorMessage
    ? {
        icon: FileX,
        title: t('csvImport.unreadable'),
        message: fileErrorMessage,
      }
    : { icon: FileSpreadsheet, ...introduction };
  return (
    <EmptyState {...content}>
      <Button
        icon={FolderOpen}
        label={t(
          fileErrorMessage
            ? 'csvImport.chooseOtherFile'
            : 'csvImport.chooseFile',
        )}
        onPress={csvImport.chooseFile}
      />
      <Button
        variant="secondary"
        icon={Download}
        label={t('csvImport.getTemplate')}
        onPress={csvImport.shareTemplate}
      />
    </EmptyState>
  );
}

function Body({ csvImport, introduction, children }: Omit<Props, 'title'>) {
  const { t } = useTranslation();
  const { fileName, report, fileErrorMessage, requestErrorMessage } = csvImport;
  if (fileName === undefined || fileErrorMessage) {
    return <FileChoice csvImport={csvImport} introduction={introduction} />;
  }
  if (requestErrorMessage) {
    return (
      <ErrorState message={requestErrorMessage} onRetry={csvImport.retry} />
    );
  }
  if (!report) {
    return <LoadingState message={t('csvImport.checking', { fileName })} />;
  }
  return (
    <>
      <Card>
        <Row>
          <IconSquare icon={FileSpreadsheet} />
          <Stack gap="none" isFlexible>
            <Text variant="row" numberOfLines={2}>
              {fileName}
            </Text>
            <Text variant="caption" tone="secondary">
              {t('csvImport.nothingSaved')}
            </Text>
          </Stack>
          <IconButton
            icon={FolderOpen}
            tone="accent"
            accessibilityLabel={t('csvImport.chooseOtherFile')}
            onPress={csvImport.chooseFile}
          />
        </Row>
        <Divider />
        <CsvCounts report={report} />
      </Card>
      {children}
      <CsvReportDetails report={report} />
    </>
  );
}

/** The steps of a CSV import: choose a file, review its preview, confirm. */
export function CsvImportScreen({ title, ...bodyProps }: Props) {
  const { csvImport } = bodyProps;
  return (
    <Screen
      header={<Header title={title} />}
      footer={csvImport.report && <ImportButton csvImport={csvImport} />}>
      <ScrollBody>
        <AdminOfflineBanner />
        <Body {...bodyProps} />
      </ScrollBody>
    </Screen>
  );
}
