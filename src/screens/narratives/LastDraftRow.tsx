import FilePen from 'lucide-react-native/icons/file-pen';
import { useTranslation } from 'react-i18next';

import { IconSquare, RecordRow, Text } from '../../components';
import { useNarrativeDrafts } from '../../hooks/useNarrativeDrafts';
import { formatCallTime, getExcerpt } from './draftText';
import { useOpenDraft } from './useOpenDraft';

export function LastDraftRow() {
  const { t } = useTranslation();
  const openDraft = useOpenDraft();
  const [lastDraft] = useNarrativeDrafts().drafts;
  if (!lastDraft) {
    return null;
  }
  return (
    <RecordRow
      leading={<IconSquare icon={FilePen} />}
      title={t('narratives.notes.continueDraft')}
      subtitle={formatCallTime(lastDraft.createdAt)}
      onPress={() => openDraft(lastDraft.id)}>
      <Text variant="caption" numberOfLines={1}>
        {getExcerpt(lastDraft)}
      </Text>
    </RecordRow>
  );
}
