import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, IconSquare, RecordRow, Row, Text } from '../../components';
import { getCategoryIcon } from '../../components/protocols/categoryIcons';
import { spacing } from '../../constants/metrics';
import { hasUnreadUpdate } from '../../domain/protocols/readingHistory';
import { useAccount } from '../../hooks/useAccount';
import { useReadingHistory } from '../../hooks/useReadingHistory';
import { useRecord } from '../../hooks/useRecords';
import {
  formatShortVersionDate,
  formatVersionDate,
} from '../../localization/formatVerification';
import type { RecordOf } from '../../services/sync/recordTypes';

export function ProtocolRow({ protocol }: { protocol: RecordOf<'protocol'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { history, isLoaded } = useReadingHistory();
  const account = useRecord('account', useAccount().userId);
  const isUpdated =
    isLoaded &&
    !!account &&
    hasUnreadUpdate(history, protocol, account.createdAt);
  const labels = [
    protocol.title,
    t('protocols.verified'),
    formatVersionDate(protocol),
  ];
  return (
    <RecordRow
      title={protocol.title}
      leading={<IconSquare icon={getCategoryIcon(protocol.category)} />}
      trailing={false}
      accessibilityLabel={(isUpdated
        ? [...labels, t('protocols.updated')]
        : labels
      ).join(', ')}
      onPress={() =>
        navigation.navigate('ProtocolDetail', { protocolId: protocol.id })
      }>
      <Row isWrapping gap="none" style={styles.details}>
        <Badge
          tone="success"
          icon={ShieldCheck}
          label={t('protocols.verified')}
        />
        <Text variant="caption" tone="secondary">
          {formatShortVersionDate(protocol)}
        </Text>
        {isUpdated && <Badge tone="warning" label={t('protocols.updated')} />}
      </Row>
    </RecordRow>
  );
}

const styles = StyleSheet.create({
  details: { marginTop: 2, columnGap: spacing.sm, rowGap: spacing.xs },
});
