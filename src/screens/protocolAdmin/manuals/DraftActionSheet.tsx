import type { LucideIcon } from 'lucide-react-native';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash from 'lucide-react-native/icons/trash';
import Type from 'lucide-react-native/icons/type';
import { useTranslation } from 'react-i18next';

import { SettingsRow, Sheet, Stack } from '../../../components';
import type {
  ManualDraft,
  ManualDraftSummary,
} from '../../../services/api/generated';

interface Props {
  draft: ManualDraft;
  previous: ManualDraftSummary | undefined;
  next: ManualDraftSummary | undefined;
  onRetitle: () => void;
  onSplit: () => void;
  onMerge: (first: ManualDraftSummary, following: ManualDraftSummary) => void;
  onDiscard: () => void;
  onClose: () => void;
}

export function DraftActionSheet({
  draft,
  previous,
  next,
  onMerge,
  onClose,
  ...props
}: Props) {
  const { t } = useTranslation();
  const isDivisible =
    draft.pages.length > 1 ||
    draft.pages.some(({ blocks }) => blocks.length > 1);

  const renderRow = (
    icon: LucideIcon,
    label: string,
    action: () => void,
    description?: string,
  ) => (
    <SettingsRow
      icon={icon}
      label={label}
      description={description}
      isDestructive={icon === Trash}
      onPress={() => {
        onClose();
        action();
      }}
    />
  );

  return (
    <Sheet title={t('protocols.review.more')} onClose={onClose}>
      <Stack gap="none">
        {renderRow(Type, t('manuals.draft.rename'), props.onRetitle)}
        {isDivisible &&
          renderRow(Scissors, t('manuals.draft.split'), props.onSplit)}
        {previous?.status === 'draft' &&
          renderRow(
            ArrowUpToLine,
            t('manuals.draft.mergePrevious'),
            () => onMerge(previous, draft),
            previous.title,
          )}
        {next?.status === 'draft' &&
          renderRow(
            ArrowDownToLine,
            t('manuals.draft.mergeNext'),
            () => onMerge(draft, next),
            next.title,
          )}
        {renderRow(Trash, t('protocols.review.discard'), props.onDiscard)}
      </Stack>
    </Sheet>
  );
}
