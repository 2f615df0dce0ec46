import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Badge,
  IconButton,
  Row,
  Text,
  Touchable,
  useCardStyles,
} from '../../components';
import { spacing } from '../../constants/metrics';
import type { NarrativeDraft } from '../../domain/narratives/draft';
import { formatCallTime, getExcerpt } from './draftText';

const STATUS_TONES = {
  draft: 'secondary',
  generated: 'accent',
  edited: 'success',
} as const;

interface Props {
  draft: NarrativeDraft;
  onOpen: () => void;
  onDelete: () => void;
}

export function DraftRow({ draft, onOpen, onDelete }: Props) {
  const { t } = useTranslation();
  const time = formatCallTime(draft.createdAt);
  const excerpt = getExcerpt(draft);
  const status = t(`narratives.drafts.status.${draft.status}`);
  return (
    <Row gap="none" style={[useCardStyles().card, styles.card]}>
      <Touchable
        accessibilityLabel={`${excerpt}, ${time}, ${status}`}
        onPress={() => onOpen()}
        style={styles.content}>
        <Text variant="row" numberOfLines={2}>
          {excerpt}
        </Text>
        <Row gap="sm" isWrapping>
          <Badge label={status} tone={STATUS_TONES[draft.status]} />
          <Text variant="caption" tone="secondary" isNumeric>
            {time} · {t(`narratives.formats.${draft.format}`)}
          </Text>
        </Row>
      </Touchable>
      <IconButton
        icon={Trash}
        tone="secondary"
        accessibilityLabel={t('narratives.drafts.delete', { time })}
        onPress={onDelete}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingRight: spacing.xs, borderRadius: 12 },
  content: {
    flex: 1,
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
  },
});
