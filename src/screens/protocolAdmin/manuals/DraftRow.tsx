import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, RecordRow, Row } from '../../../components';
import { spacing } from '../../../constants/metrics';
import type { ManualDraftSummary } from '../../../services/api/generated';
import { formatPageRange } from './manualText';

interface Props {
  importId: string;
  draft: ManualDraftSummary;
}

export function DraftRow({ importId, draft }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: protocolId, title } = draft;
  const isDraft = draft.status === 'draft';
  const subtitle = `${formatPageRange(draft.pageNumbers)} · ${draft.category}`;
  const flagLabels = isDraft
    ? draft.flags.map((flag) => t(`manuals.flags.${flag}.label`))
    : [];
  return (
    <RecordRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={[title, subtitle, ...flagLabels].join(', ')}
      onPress={() =>
        isDraft
          ? navigation.navigate('ManualDraft', { importId, protocolId })
          : navigation.navigate('AdminProtocol', { protocolId })
      }>
      {flagLabels.length > 0 && (
        <Row gap="xs" isWrapping style={styles.flags}>
          {flagLabels.map((label) => (
            <Badge
              key={label}
              tone="warning"
              icon={TriangleAlert}
              label={label}
            />
          ))}
        </Row>
      )}
    </RecordRow>
  );
}

const styles = StyleSheet.create({ flags: { paddingTop: spacing.xs } });
