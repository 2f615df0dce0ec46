import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { Badge, IconSquare, RecordRow, Row } from '../../../components';
import type { Tone } from '../../../constants/palettes';
import { i18n } from '../../../localization/i18n';
import type { ManualImportSummary } from '../../../services/api/generated';
import { describeProgress } from './manualText';

function getBadge(manual: ManualImportSummary): { tone: Tone; label: string } {
  if (manual.status === 'processing') {
    return { tone: 'accent', label: describeProgress(manual) };
  }
  if (manual.status === 'failed') {
    return { tone: 'error', label: i18n.t('manuals.failed') };
  }
  return manual.draftCount > 0
    ? {
        tone: 'warning',
        label: i18n.t('manuals.toReview', { count: manual.draftCount }),
      }
    : { tone: 'success', label: i18n.t('manuals.allReviewed') };
}

export function ManualImportRow({ manual }: { manual: ManualImportSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const badge = getBadge(manual);
  const pageCount = t('manuals.pageCount', { count: manual.pageCount });
  const subtitle = `${pageCount} · ${dayjs(manual.createdAt).format('MMM D, YYYY')}`;
  return (
    <RecordRow
      title={manual.fileName}
      subtitle={subtitle}
      leading={<IconSquare icon={FileText} />}
      accessibilityLabel={`${manual.fileName}, ${badge.label}, ${subtitle}`}
      onPress={() =>
        navigation.navigate('ManualImport', { importId: manual.id })
      }>
      <Row>
        <Badge {...badge} />
      </Row>
    </RecordRow>
  );
}
