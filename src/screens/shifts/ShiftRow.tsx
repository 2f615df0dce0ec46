import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, createStyles, RecordRow, Row, Text } from '../../components';
import { spacing } from '../../constants/metrics';
import type { Job } from '../../domain/pay/jobs';
import type { ShiftEntry } from '../../hooks/useLedger';
import { formatDuration, formatShift, formatTimeRange } from './format';
import { JobDot } from './JobDot';

interface Props {
  entry: ShiftEntry;
  /** Omitted for a user with one job. */
  job: Job | undefined;
}

export function ShiftRow({ entry, job }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { shift, hasOverlap } = entry;
  const start = dayjs(shift.start);
  const duration = formatDuration(entry.paidMinutes);
  const details = [duration, shift.note].filter(Boolean).join(' · ');
  return (
    <RecordRow
      title={formatTimeRange(shift)}
      accessibilityLabel={[
        formatShift(shift),
        details,
        job?.name,
        hasOverlap && t('shifts.overlap'),
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('ShiftEdit', { shiftId: shift.id })}
      leading={
        <View style={styles.date}>
          <Text variant="overline" tone="secondary">
            {start.format('ddd')}
          </Text>
          <Text variant="section" isNumeric>
            {start.date()}
          </Text>
        </View>
      }>
      <Text variant="caption" tone="secondary" numberOfLines={1}>
        {details}
      </Text>
      {job && (
        <Row style={styles.job}>
          <JobDot color={job.color} />
          <Text
            variant="caption"
            tone="secondary"
            numberOfLines={1}
            style={styles.jobName}>
            {job.name}
          </Text>
        </Row>
      )}
      {hasOverlap && (
        <Row style={styles.overlap}>
          <Badge
            tone="warning"
            icon={TriangleAlert}
            label={t('shifts.overlap')}
          />
        </Row>
      )}
    </RecordRow>
  );
}

const useStyles = createStyles((colors) => ({
  date: {
    minWidth: 48,
    padding: spacing.xs,
    paddingTop: 6,
    borderRadius: 12,
    alignItems: 'center',
    backgroundColor: colors.inset,
  },
  job: { gap: 6 },
  jobName: { flex: 1 },
  overlap: { marginTop: 2 },
}));
