import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  DetailRow,
  Divider,
  Header,
  IconSquare,
  ProgressBar,
  Row,
  Screen,
  ScrollBody,
  Text,
} from '../../components';
import { getErrorMessage } from '../../hooks/errorMessages';
import { useRecords } from '../../hooks/useRecords';
import { useSyncProblems } from '../../hooks/useSyncProblems';
import { usePullToSync, useSyncStatus } from '../../hooks/useSyncStatus';
import { RejectedEditCard } from './RejectedEditCard';

export function SyncStatusScreen() {
  const { t } = useTranslation();
  const { summary, isOffline, progress, error } = useSyncStatus();
  const { refreshing, onRefresh } = usePullToSync();
  const { rejectedEdits, unsentCount, damagedCount } = useSyncProblems();
  const protocolCount = useRecords('protocol').length;
  const medicationCount = useRecords('medication').length;
  const hospitalCount = useRecords('hospital').length;
  return (
    <Screen
      header={<Header title={t('settings.sync.title')} />}
      footer={
        <Button
          label={t('settings.sync.now')}
          isBusy={refreshing}
          onPress={onRefresh}
        />
      }>
      <ScrollBody>
        {!!error && (
          <Banner
            tone="warning"
            title={t('settings.sync.failed')}
            message={getErrorMessage(error)}
          />
        )}
        {damagedCount > 0 && (
          <Banner
            tone="warning"
            title={t('settings.sync.damaged', { count: damagedCount })}
            message={t('settings.sync.damagedMessage')}
          />
        )}
        <Card>
          <Row>
            <IconSquare
              icon={isOffline ? CloudOff : CloudCheck}
              tone={isOffline ? 'warning' : 'success'}
            />
            <Text variant="row" style={{ flex: 1 }}>
              {summary}
            </Text>
          </Row>
          {progress !== null && (
            <ProgressBar fraction={progress} accessibilityLabel={summary} />
          )}
          <Divider />
          <DetailRow
            label={t('settings.sync.protocols')}
            value={String(protocolCount)}
          />
          <DetailRow
            label={t('settings.sync.medications')}
            value={String(medicationCount)}
          />
          <DetailRow
            label={t('settings.sync.hospitals')}
            value={String(hospitalCount)}
          />
          <DetailRow
            label={t('settings.sync.unsent')}
            value={String(unsentCount)}
          />
        </Card>
        {rejectedEdits.map((edit) => (
          <RejectedEditCard
            key={`${edit.change.type}:${edit.change.id}`}
            edit={edit}
          />
        ))}
      </ScrollBody>
    </Screen>
  );
}
