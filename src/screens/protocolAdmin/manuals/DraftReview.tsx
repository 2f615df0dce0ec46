import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Header, IconButton, Screen } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type {
  ManualDraft,
  ManualImportDetail,
} from '../../../services/api/generated';
import { DraftActionSheet } from './DraftActionSheet';
import { DraftFooter } from './DraftFooter';
import { DraftText } from './DraftText';
import { PageComparison } from './PageComparison';
import { RetitleSheet } from './RetitleSheet';
import { SplitPicker } from './SplitPicker';
import { useDraftActions } from './useDraftActions';

interface Props {
  manual: ManualImportDetail;
  draft: ManualDraft;
}

export function DraftReview({ manual, draft }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { index, isBusy, endReview, mergeDraftPair } = useDraftActions(
    manual,
    draft,
  );
  const [pageIndex, setPageIndex] = useState(0);
  const [mode, setMode] = useState<'review' | 'actions' | 'retitle' | 'split'>(
    'review',
  );
  const returnToReview = () => setMode('review');
  const page = draft.pages[pageIndex];
  if (!page) return null;

  return (
    <Screen
      header={
        <Header
          title={draft.title}
          subtitle={t('manuals.draft.position', {
            index: index + 1,
            total: manual.drafts.length,
            category: draft.category,
          })}
          actions={
            <IconButton
              icon={Ellipsis}
              accessibilityLabel={t('protocols.review.more')}
              isDisabled={!isOnline || isBusy || draft.status !== 'draft'}
              onPress={() => setMode('actions')}
            />
          }
        />
      }
      footer={
        mode === 'split' ? (
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={returnToReview}
          />
        ) : (
          <DraftFooter
            draft={draft}
            isLastPage={pageIndex === draft.pages.length - 1}
            isBusy={isBusy}
            onNextPage={() => setPageIndex(pageIndex + 1)}
            onVerify={() => endReview('verify')}
          />
        )
      }>
      <PageComparison draft={draft} page={page} onSelectPage={setPageIndex}>
        {mode === 'split' ? (
          <SplitPicker draft={draft} page={page} />
        ) : (
          <DraftText draft={draft} page={page} />
        )}
      </PageComparison>
      {mode === 'actions' && (
        <DraftActionSheet
          draft={draft}
          previous={manual.drafts[index - 1]}
          next={manual.drafts[index + 1]}
          onRetitle={() => setMode('retitle')}
          onSplit={() => setMode('split')}
          onMerge={mergeDraftPair}
          onDiscard={() => endReview('discard')}
          onClose={returnToReview}
        />
      )}
      {mode === 'retitle' && (
        <RetitleSheet draft={draft} onClose={returnToReview} />
      )}
    </Screen>
  );
}
