import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge, RecordRow } from '../../components';
import { formatShortVersionDate } from '../../localization/formatVerification';
import type { ProtocolSummary } from '../../services/api/generated';

const BADGE_TONES = {
  draft: 'warning',
  edited: 'warning',
  verified: 'success',
  retired: 'secondary',
} as const;

export function AdminProtocolRow({ protocol }: { protocol: ProtocolSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, title, category, status, hasPendingEdit } = protocol;
  const badge = hasPendingEdit ? 'edited' : status;
  const badgeLabel = t(`protocols.admin.status.${badge}`);
  const subtitle = protocol.verifiedAt
    ? `${category} · ${formatShortVersionDate(protocol)}`
    : category;
  return (
    <RecordRow
      title={title}
      subtitle={subtitle}
      trailing={<Badge tone={BADGE_TONES[badge]} label={badgeLabel} />}
      accessibilityLabel={`${title}, ${badgeLabel}, ${subtitle}`}
      onPress={() => navigation.navigate('AdminProtocol', { protocolId: id })}
    />
  );
}
