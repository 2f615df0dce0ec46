import { useTranslation } from 'react-i18next';

import { Header, Screen } from '../../../components';
import {
  useManualDraft,
  useManualImport,
} from '../../../hooks/useManualImports';
import { getErrorStatus } from '../../../services/api/errors';
import type { ScreenProps } from '../../shared/screenProps';
import { PendingQueryState } from '../../shared/PendingQueryState';
import { DraftReview } from './DraftReview';

export function ManualDraftScreen({ route }: ScreenProps<'ManualDraft'>) {
  const { t } = useTranslation();
  const importQuery = useManualImport(route.params.importId);
  const draftQuery = useManualDraft(route.params.protocolId);
  const [manual, draft] = [importQuery.data, draftQuery.data];
  if (manual && draft && getErrorStatus(draftQuery.error) !== 404) {
    // A new revision is reviewed from its first page.
    const key = `${draft.id}:${draft.revision}`;
    return <DraftReview key={key} manual={manual} draft={draft} />;
  }
  return (
    <Screen header={<Header title={t('manuals.draft.title')} />}>
      <PendingQueryState
        query={manual ? draftQuery : importQuery}
        notFound={t('protocols.admin.deleted', { returnObjects: true })}
      />
    </Screen>
  );
}
