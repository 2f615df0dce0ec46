import { FlashList } from '@shopify/flash-list';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  FloatingButton,
  Header,
  LoadingState,
  RowSeparator,
  Screen,
  ScrollBody,
  useConfirm,
  useContentPadding,
} from '../../components';
import { useNarrativeDrafts } from '../../hooks/useNarrativeDrafts';
import { useServices } from '../../store/contexts';
import { DraftRow } from './DraftRow';
import { useOpenDraft } from './useOpenDraft';

export function NarrativeDraftsScreen() {
  const { t } = useTranslation();
  const { crypto } = useServices();
  const confirm = useConfirm();
  const openDraft = useOpenDraft();
  const padding = useContentPadding({ hasFloatingButton: true });
  const { drafts, isLoaded, deleteDraft } = useNarrativeDrafts();
  const openNewDraft = () => openDraft(crypto.createId());
  const header = (
    <Header
      title={t('narratives.drafts.title')}
      subtitle={t('narratives.drafts.subtitle')}
    />
  );

  async function confirmDeletion(draftId: string) {
    const isConfirmed = await confirm({
      title: t('narratives.drafts.deleteTitle'),
      message: t('narratives.drafts.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteDraft(draftId);
    }
  }

  if (drafts.length === 0) {
    return (
      <Screen header={header}>
        <ScrollBody>
          {isLoaded ? (
            <EmptyState
              icon={FileText}
              title={t('narratives.drafts.emptyTitle')}
              message={t('narratives.drafts.emptyMessage')}>
              <Button
                label={t('narratives.drafts.create')}
                onPress={openNewDraft}
              />
            </EmptyState>
          ) : (
            <LoadingState />
          )}
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <FlashList
        data={drafts}
        keyExtractor={(draft) => draft.id}
        contentContainerStyle={padding}
        ItemSeparatorComponent={RowSeparator}
        renderItem={({ item }) => (
          <DraftRow
            draft={item}
            onOpen={() => openDraft(item.id)}
            onDelete={() => confirmDeletion(item.id)}
          />
        )}
      />
      <FloatingButton
        accessibilityLabel={t('narratives.drafts.create')}
        onPress={openNewDraft}
      />
    </Screen>
  );
}
