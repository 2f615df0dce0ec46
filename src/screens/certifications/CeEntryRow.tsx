import { useNavigation } from '@react-navigation/native';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';

import { Badge, Icon, RecordRow, Row } from '../../components';
import { type Cycle, isBeforeCycle } from '../../domain/certifications/cycles';
import { formatDate } from '../../localization/formatDate';
import type { RecordOf } from '../../services/sync/recordTypes';

interface Props {
  entry: RecordOf<'ceEntry'>;
  cycle: Cycle;
}

export function CeEntryRow({ entry, cycle }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, certificationId, cycleIndex, course } = entry;
  const hasAttachment = entry.attachmentUri !== null;
  const isCounted = !isBeforeCycle(entry.date, cycle);
  const hours = t('certifications.progress.hours', { hours: entry.hours });
  const subtitle = [
    formatDate(entry.date),
    entry.category,
    !isCounted && t('certifications.log.beforeCycle'),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <RecordRow
      title={course}
      subtitle={subtitle}
      accessibilityLabel={[
        course,
        hours,
        subtitle,
        hasAttachment && t('certifications.log.hasAttachment'),
      ]
        .filter(Boolean)
        .join(', ')}
      trailing={
        <Row gap="sm">
          {hasAttachment && (
            <Icon icon={Paperclip} size={16} tone="secondary" />
          )}
          <Badge label={hours} tone={isCounted ? 'accent' : 'secondary'} />
        </Row>
      }
      onPress={() =>
        navigation.navigate('CeEntryEdit', {
          certificationId,
          cycleIndex,
          entryId: id,
        })
      }
    />
  );
}
