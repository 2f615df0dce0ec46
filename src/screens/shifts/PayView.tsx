import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Chip,
  ChipRow,
  SectionHeading,
  Text,
} from '../../components';
import { toDayNumber } from '../../domain/calendarDate';
import {
  getPaySchedule,
  getPeriod,
  haveSamePayPeriods,
  listSpanningOvertimePeriods,
} from '../../domain/pay/periods';
import {
  selectPeriodEntries,
  sumEntries,
  summarizePeriod,
} from '../../domain/pay/summary';
import { useJobs } from '../../hooks/useJobs';
import type { ShiftEntry } from '../../hooks/useLedger';
import { useToday } from '../../hooks/useToday';
import { formatPeriod } from './format';
import { OvertimePeriodCard } from './OvertimePeriodCard';
import { Pager } from './Pager';
import { PayChart } from './PayChart';
import { PaySummaryCard } from './PaySummaryCard';
import { ShiftList } from './ShiftList';

const CHART_PERIOD_COUNT = 6;

/** The chart turns by whole pages, so a tapped bar stays under the finger. */
function listChartOffsets(selectedOffset: number): number[] {
  const pageIndex = Math.ceil(selectedOffset / CHART_PERIOD_COUNT);
  const firstOffset = (pageIndex - 1) * CHART_PERIOD_COUNT + 1;
  return Array.from(
    { length: CHART_PERIOD_COUNT },
    (_, index) => firstOffset + index,
  );
}

export function PayView({ ledger }: { ledger: readonly ShiftEntry[] }) {
  const { t } = useTranslation();
  const { workedJobs, defaultJob } = useJobs();
  const today = toDayNumber(useToday());
  // `undefined` selects all jobs; `null` is the main job's id.
  const [selectedJobId, setSelectedJobId] = useState<string | null>();
  const [periodOffset, setPeriodOffset] = useState(0);

  const selectedJob = workedJobs.find((job) => job.id === selectedJobId);
  const shownJobs = selectedJob ? [selectedJob] : workedJobs;
  const shownLedger = selectedJob
    ? ledger.filter(({ shift }) => shift.jobId === selectedJob.id)
    : ledger;
  const leadingJob = selectedJob ?? defaultJob;
  const schedule = getPaySchedule(leadingJob);
  const period = getPeriod(schedule, today, periodOffset);
  const entries = selectPeriodEntries(shownLedger, period);
  const totals = sumEntries(entries);

  const renderJobChip = (id: string | null | undefined, label: string) => (
    <Chip
      key={String(id)}
      label={label}
      isSelected={id === selectedJob?.id}
      onPress={() => {
        setSelectedJobId(id);
        setPeriodOffset(0);
      }}
    />
  );

  const header = (
    <>
      {workedJobs.length > 1 && (
        <ChipRow>
          {renderJobChip(undefined, t('shifts.pay.allJobs'))}
          {workedJobs.map((job) => renderJobChip(job.id, job.name))}
        </ChipRow>
      )}
      <Pager
        title={formatPeriod(period)}
        subtitle={t(
          periodOffset === 0
            ? 'shifts.pay.currentPeriod'
            : 'shifts.settings.payPeriod',
        )}
        previousLabel={t('shifts.pay.previousPeriod')}
        nextLabel={t('shifts.pay.nextPeriod')}
        onStep={(step) => setPeriodOffset(periodOffset + step)}
      />
      {totals.overlapCount > 0 && (
        <Banner
          tone="warning"
          title={t('shifts.pay.overlaps', { count: totals.overlapCount })}
          message={t('shifts.pay.overlapsMessage')}
        />
      )}
      <PaySummaryCard
        totals={totals}
        entries={entries}
        jobs={shownJobs}
        note={
          shownJobs.every((job) => haveSamePayPeriods(job, leadingJob))
            ? undefined
            : t('shifts.pay.mixedPeriods', { job: leadingJob.name })
        }
      />
      {shownJobs.length === 1 &&
        listSpanningOvertimePeriods(leadingJob, period).map((otPeriod) => (
          <OvertimePeriodCard
            key={otPeriod.firstDay}
            period={otPeriod}
            totals={summarizePeriod(shownLedger, otPeriod)}
            thresholdHours={leadingJob.otThresholdHours}
          />
        ))}
      <PayChart
        bars={listChartOffsets(periodOffset).map((offset) => {
          const barPeriod = getPeriod(schedule, today, offset);
          return {
            period: barPeriod,
            totals: summarizePeriod(shownLedger, barPeriod),
            isSelected: offset === periodOffset,
            onPress: () => setPeriodOffset(offset),
          };
        })}
      />
      {periodOffset !== 0 && (
        <Button
          variant="tinted"
          isCompact
          label={t('shifts.pay.backToCurrent')}
          onPress={() => setPeriodOffset(0)}
        />
      )}
      <SectionHeading title={t('shifts.pay.periodShifts')} />
    </>
  );

  return (
    <ShiftList
      entries={entries}
      header={header}
      emptyState={
        <Text tone="secondary" isCentered>
          {t('shifts.pay.noShifts')}
        </Text>
      }
    />
  );
}
