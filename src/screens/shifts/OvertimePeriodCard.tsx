import { useTranslation } from 'react-i18next';

import { Card, DetailRow, ProgressBar, Text } from '../../components';
import type { Period } from '../../domain/pay/periods';
import type { PayTotals } from '../../domain/pay/summary';
import { formatDuration, formatMoney, formatPeriod } from './format';

interface Props {
  period: Period;
  totals: PayTotals;
  thresholdHours: number;
}

/** The totals of an overtime period that spans several pay periods. */
export function OvertimePeriodCard({ period, totals, thresholdHours }: Props) {
  const { t } = useTranslation();
  const workedMinutes = totals.regularMinutes + totals.overtimeMinutes;
  const thresholdMinutes = Math.round(thresholdHours * 60);
  const hoursWorked = t('shifts.pay.hoursWorked', {
    worked: formatDuration(workedMinutes),
    threshold: formatDuration(thresholdMinutes),
  });
  return (
    <Card gap="sm">
      <Text variant="overline" tone="secondary" role="heading">
        {t('shifts.pay.overtimePeriod', { dates: formatPeriod(period) })}
      </Text>
      <Text variant="section" isNumeric>
        {hoursWorked}
      </Text>
      <ProgressBar
        fraction={workedMinutes / thresholdMinutes}
        accessibilityLabel={t('shifts.pay.hoursToward')}
      />
      <DetailRow
        label={t('shifts.pay.periodGross')}
        value={formatMoney(totals.grossCents)}
      />
    </Card>
  );
}
