import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  Header,
  IconButton,
  Screen,
  ScrollBody,
  useConfirm,
} from '../../../components';
import { showSaveError } from '../../../hooks/errorMessages';
import { useIsOnline } from '../../../hooks/useIsOnline';
import {
  useManualActions,
  useManualImport,
} from '../../../hooks/useManualImports';
import type { ManualImportDetail } from '../../../services/api/generated';
import { AdminOfflineBanner } from '../../shared/AdminOfflineBanner';
import type { ScreenProps } from '../../shared/screenProps';
import { PendingQueryState } from '../../shared/PendingQueryState';
import { DraftList } from './DraftList';
import { describeProblem, describeProgress } from './manualText';
import { ProgressCard } from './ProgressCard';

function DiscardButton({ importId }: { importId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const { discardImport } = useManualActions();
  const { action, label, ...question } = t('manuals.discardImport', {
    returnObjects: true,
  });

  async function confirmAndDiscard() {
    if (
      await confirm({ ...question, confirmLabel: label, isDestructive: true })
    ) {
      await discardImport(importId);
      if (navigation.isFocused()) navigation.goBack();
    }
  }

  return (
    <IconButton
      icon={Trash}
      accessibilityLabel={action}
      isDisabled={!isOnline}
      onPress={() => void confirmAndDiscard().catch(showSaveError)}
    />
  );
}

function ImportContent({ manual }: { manual: ManualImportDetail }) {
  const { t } = useTranslation();
  if (manual.status === 'finished') return <DraftList manual={manual} />;
  return (
    <ScrollBody>
      <AdminOfflineBanner />
      {manual.status === 'processing' ? (
        <ProgressCard
          title={describeProgress(manual)}
          message={t('manuals.keepsRunning')}
          fraction={manual.processedPageCount / manual.pageCount}
        />
      ) : (
        <EmptyState
          icon={FileX}
          title={t('manuals.failed')}
          message={
            describeProblem(manual.failureCode) ??
            t('manuals.problems.processing_failed')
          }
        />
      )}
    </ScrollBody>
  );
}

export function ManualImportScreen({ route }: ScreenProps<'ManualImport'>) {
  const { t } = useTranslation();
  const query = useManualImport(route.params.importId);
  const manual = query.data;
  return (
    <Screen
      header={
        <Header
          title={t('manuals.importTitle')}
          subtitle={manual?.fileName}
          actions={manual && <DiscardButton importId={manual.id} />}
        />
      }>
      {manual ? (
        <ImportContent manual={manual} />
      ) : (
        <PendingQueryState query={query} />
      )}
    </Screen>
  );
}
