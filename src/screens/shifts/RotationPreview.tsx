import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, SectionHeading } from '../../components';
import type { JobColor } from '../../domain/pay/jobs';
import {
  countOverlapping,
  getPaidMinutes,
  type Interval,
  listDutyDays,
} from '../../domain/pay/shifts';
import { useRecords } from '../../hooks/useRecords';
import { formatShiftTotal } from './format';
import { MonthCalendar } from './MonthCalendar';

interface Props {
  /** The shifts that will be added. */
  intervals: readonly Interval[];
  breakMinutes: number;
  duplicateCount: number;
  firstDate: string;
  color: JobColor;
}

export function RotationPreview({
  intervals,
  breakMinutes,
  duplicateCount,
  firstDate,
  color,
}: Props) {
  const { t } = useTranslation();
  const [monthDate, setMonthDate] = useState(firstDate);
  const overlapCount = countOverlapping(intervals, useRecords('shift'));
  const dutyDays = new Set(intervals.flatMap(listDutyDays));
  const totalMinutes = intervals.reduce(
    (sum, interval) =>
      sum + Math.max(0, getPaidMinutes({ ...interval, breakMinutes })),
    0,
  );
  return (
    <>
      <SectionHeading
        title={`${t('shifts.rotation.preview')} · ${formatShiftTotal(intervals.length, totalMinutes)}`}
      />
      {duplicateCount > 0 && (
        <Banner
          title={t('shifts.rotation.duplicates', { count: duplicateCount })}
          message={t('shifts.rotation.duplicatesMessage')}
        />
      )}
      {overlapCount > 0 && (
        <Banner
          tone="warning"
          title={t('shifts.rotation.overlaps', { count: overlapCount })}
        />
      )}
      <MonthCalendar
        date={monthDate}
        getDayColors={(day) => (dutyDays.has(day) ? [color] : [])}
        onChangeMonth={setMonthDate}
      />
    </>
  );
}
