import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  createStyles,
  DetailRow,
  Divider,
  Row,
  Stack,
  Text,
} from '../../components';
import { spacing } from '../../constants/metrics';
import type { Job } from '../../domain/pay/jobs';
import { type PayTotals, sumEntries } from '../../domain/pay/summary';
import type { ShiftEntry } from '../../hooks/useLedger';
import { formatDuration, formatMoney } from './format';
import { JobDot } from './JobDot';

function HoursTile({ label, minutes }: { label: string; minutes: number }) {
  const styles = useStyles();
  const duration = formatDuration(minutes);
  return (
    <View accessible aria-label={`${label}, ${duration}`} style={styles.tile}>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text variant="section" isNumeric>
        {duration}
      </Text>
    </View>
  );
}

interface Props {
  totals: PayTotals;
  entries: readonly ShiftEntry[];
  /** With more than one, the card also shows each job's share. */
  jobs: readonly Job[];
  note?: string;
}

export function PaySummaryCard({ totals, entries, jobs, note }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const gross = formatMoney(totals.grossCents);
  const getJobGross = (job: Job) =>
    sumEntries(entries.filter(({ shift }) => shift.jobId === job.id))
      .grossCents;

  return (
    <Card>
      <View accessible aria-label={`${t('shifts.pay.gross')}, ${gross}`}>
        <Text variant="overline" tone="secondary">
          {t('shifts.pay.gross')}
        </Text>
        <Text variant="display" isNumeric maxFontSizeMultiplier={1.4}>
          {gross}
        </Text>
      </View>
      <Row gap="sm" style={styles.tiles}>
        <HoursTile
          label={t('shifts.pay.regular')}
          minutes={totals.regularMinutes}
        />
        <HoursTile
          label={t('shifts.pay.overtime')}
          minutes={totals.overtimeMinutes}
        />
      </Row>
      <Stack gap="xs">
        <DetailRow
          label={t('shifts.pay.base')}
          value={formatMoney(totals.baseCents)}
        />
        <DetailRow
          label={t('shifts.pay.premium')}
          value={formatMoney(totals.premiumCents)}
        />
      </Stack>
      {jobs.length > 1 && (
        <>
          <Divider />
          <Stack gap="xs">
            {jobs.map((job) => (
              <Row key={String(job.id)} gap="sm">
                <JobDot color={job.color} />
                <Stack isFlexible>
                  <DetailRow
                    label={job.name}
                    value={formatMoney(getJobGross(job))}
                  />
                </Stack>
              </Row>
            ))}
          </Stack>
        </>
      )}
      <Text variant="caption" tone="secondary">
        {[t('shifts.pay.disclaimer'), note].filter(Boolean).join(' ')}
      </Text>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  tiles: { alignItems: 'stretch' },
  tile: {
    flex: 1,
    padding: spacing.md,
    borderRadius: 12,
    backgroundColor: colors.inset,
  },
}));
