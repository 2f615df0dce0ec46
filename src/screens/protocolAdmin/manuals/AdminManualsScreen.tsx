import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  EmptyState,
  Header,
  RowSeparator,
  Screen,
  ScrollBody,
  useContentPadding,
} from '../../../components';
import { getErrorMessage } from '../../../hooks/errorMessages';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useManualImports } from '../../../hooks/useManualImports';
import { useManualUpload } from '../../../hooks/useManualUpload';
import { useWakeLock } from '../../../hooks/useWakeLock';
import { getErrorCode, getErrorStatus } from '../../../services/api/errors';
import { AdminOfflineBanner } from '../../shared/AdminOfflineBanner';
import { PendingQueryState } from '../../shared/PendingQueryState';
import { ManualImportRow } from './ManualImportRow';
import { describeProblem } from './manualText';
import { ProgressCard } from './ProgressCard';

function describeUploadError(error: Error): string {
  // A proxy's 413 has no error code.
  const code =
    getErrorStatus(error) === 413 ? 'too_large' : getErrorCode(error);
  return describeProblem(code) ?? getErrorMessage(error);
}

function UploadControls() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { progress, error, isPending, pickAndUpload, cancel } = useManualUpload(
    (importId) => navigation.navigate('ManualImport', { importId }),
  );
  useWakeLock(progress !== null);

  if (progress) {
    return (
      <>
        <ProgressCard
          title={t('manuals.uploading', {
            percent: Math.floor(progress.fraction * 100),
          })}
          message={progress.fileName}
          fraction={progress.fraction}
        />
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={cancel}
        />
      </>
    );
  }
  return (
    <>
      <AdminOfflineBanner />
      {error && isOnline && (
        <Banner
          tone="error"
          title={t('manuals.failed')}
          message={describeUploadError(error)}
        />
      )}
      <Button
        icon={FileUp}
        label={t('manuals.choose')}
        isBusy={isPending}
        isDisabled={!isOnline}
        onPress={pickAndUpload}
      />
    </>
  );
}

function ManualImportList() {
  const { t } = useTranslation();
  const query = useManualImports();
  const padding = useContentPadding();
  if (!query.data) return <PendingQueryState query={query} />;
  return query.data.length === 0 ? (
    <ScrollBody>
      <EmptyState
        icon={FileUp}
        {...t('manuals.empty', { returnObjects: true })}
      />
    </ScrollBody>
  ) : (
    <FlashList
      data={query.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ManualImportRow manual={item} />}
      ItemSeparatorComponent={RowSeparator}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
    />
  );
}

export function AdminManualsScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <Header title={t('manuals.title')} subtitle={t('manuals.limits')} />
      }
      footer={<UploadControls />}>
      <ManualImportList />
    </Screen>
  );
}
