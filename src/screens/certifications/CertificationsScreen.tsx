import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Award from 'lucide-react-native/icons/award';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Button,
  EmptyState,
  FloatingButton,
  Header,
  IconSquare,
  ProgressBar,
  RecordRow,
  Row,
  RowSeparator,
  Screen,
  ScrollBody,
  Stack,
  Text,
  useContentPadding,
} from '../../components';
import { sortByExpiry } from '../../domain/certifications/expiry';
import { useRecords } from '../../hooks/useRecords';
import { usePullToSync } from '../../hooks/useSyncStatus';
import type { RecordOf } from '../../services/sync/recordTypes';
import { OwnRecordsGate, useSaveStatus } from '../shared/ownRecords';
import { formatCountedHours } from './CeProgressCard';
import { ReminderBanner } from './ReminderBanner';
import { useCycleLog } from './useCycleLog';
import { useExpiryStatus } from './useExpiryStatus';

interface RowProps {
  certification: RecordOf<'certification'>;
}

function CertificationRow({ certification }: RowProps) {
  const navigation = useNavigation();
  const status = useExpiryStatus(certification);
  const { countedHours, requiredHours } = useCycleLog(certification).progress;
  const hoursText =
    requiredHours > 0 ? formatCountedHours(countedHours, requiredHours) : '';
  const { id, name } = certification;
  return (
    <RecordRow
      title={name}
      subtitle={status.dateText}
      leading={<IconSquare icon={Award} />}
      accessibilityLabel={[name, status.label, status.dateText, hoursText]
        .filter(Boolean)
        .join(', ')}
      onPress={() =>
        navigation.navigate('CertificationDetail', { certificationId: id })
      }>
      <Row gap="sm" isWrapping style={styles.detail}>
        <Badge label={status.label} tone={status.tone} icon={status.icon} />
        {status.state === 'expiring' && (
          <Text variant="label" tone="warning">
            {status.countdown}
          </Text>
        )}
      </Row>
      {requiredHours > 0 && (
        <Row style={styles.detail}>
          <Stack isFlexible>
            <ProgressBar
              fraction={countedHours / requiredHours}
              tone={countedHours >= requiredHours ? 'success' : 'accentFill'}
              accessibilityLabel={hoursText}
            />
          </Stack>
          <Text variant="label" tone="secondary" isNumeric>
            {hoursText}
          </Text>
        </Row>
      )}
    </RecordRow>
  );
}

export function CertificationsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const certifications = sortByExpiry(useRecords('certification'));
  const padding = useContentPadding({ hasFloatingButton: true });
  const pullToSync = usePullToSync();
  const addCertification = () => navigation.navigate('CertificationEdit', {});

  return (
    <Screen
      header={
        <Header title={t('certifications.title')} subtitle={useSaveStatus()} />
      }>
      {certifications.length === 0 ? (
        <ScrollBody>
          <OwnRecordsGate>
            <EmptyState
              icon={Award}
              title={t('certifications.empty.title')}
              message={t('certifications.empty.message')}>
              <Button
                label={t('certifications.add')}
                onPress={addCertification}
              />
            </EmptyState>
          </OwnRecordsGate>
        </ScrollBody>
      ) : (
        <>
          <FlashList
            {...pullToSync}
            data={certifications}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <CertificationRow certification={item} />}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={padding}
            ItemSeparatorComponent={RowSeparator}
            ListHeaderComponent={<ReminderBanner />}
          />
          <FloatingButton
            accessibilityLabel={t('certifications.add')}
            onPress={addCertification}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  detail: { marginTop: 6 },
});
