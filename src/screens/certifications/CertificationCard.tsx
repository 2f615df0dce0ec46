import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  DetailRow,
  Divider,
  IconSquare,
  Row,
  Stack,
  Text,
} from '../../components';
import { getLocalDate } from '../../domain/calendarDate';
import { planReminders } from '../../domain/certifications/reminderPlan';
import { useNow } from '../../hooks/useNow';
import { useReminderPermission } from '../../hooks/useReminderPermission';
import { formatDate } from '../../localization/formatDate';
import type { RecordOf } from '../../services/sync/recordTypes';
import { useExpiryStatus } from './useExpiryStatus';

interface Props {
  certification: RecordOf<'certification'>;
}

export function CertificationCard({ certification }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useExpiryStatus(certification);
  const { permission } = useReminderPermission();
  const [nextReminder] = planReminders([certification], new Date(useNow()));
  const { id, number, issuedOn, expiresOn } = certification;
  return (
    <Card>
      <Row accessible>
        <IconSquare icon={status.icon} tone={status.tone} size={48} />
        <Stack gap="none" isFlexible>
          <Text variant="overline" tone={status.tone}>
            {status.label}
          </Text>
          <Text variant="title">{status.countdown}</Text>
        </Stack>
      </Row>
      <Divider />
      <Stack gap="xs">
        {!!number && (
          <DetailRow label={t('certifications.fields.number')} value={number} />
        )}
        {issuedOn !== null && (
          <DetailRow
            label={t('certifications.fields.issuedOn')}
            value={formatDate(issuedOn)}
          />
        )}
        <DetailRow
          label={t('certifications.validThrough')}
          value={formatDate(expiresOn)}
        />
        {permission === 'granted' && nextReminder && (
          <DetailRow
            label={t('certifications.reminders.next')}
            value={formatDate(getLocalDate(new Date(nextReminder.triggerTime)))}
          />
        )}
      </Stack>
      <Button
        variant={status.state === 'valid' ? 'secondary' : 'tinted'}
        isCompact
        icon={RefreshCw}
        label={t('certifications.renewal.action')}
        onPress={() =>
          navigation.navigate('CertificationRenewal', { certificationId: id })
        }
      />
    </Card>
  );
}
