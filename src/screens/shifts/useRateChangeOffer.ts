import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components';
import type { Job } from '../../domain/pay/jobs';
import { useRecordActions, useRecords } from '../../hooks/useRecords';

/**
 * Returns the action that offers a job's new rate to its upcoming shifts. A
 * shift at any other rate, such as a holiday rate, keeps it.
 */
export function useRateChangeOffer() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const shifts = useRecords('shift');
  const { writeRecords } = useRecordActions('shift');

  return async (job: Job, newRate: number | null): Promise<void> => {
    const upcomingShifts = shifts.filter(
      ({ jobId, rate, start }) =>
        jobId === job.id && rate === job.rate && Date.parse(start) > Date.now(),
    );
    if (newRate === null || newRate === job.rate || !upcomingShifts.length) {
      return;
    }
    const isConfirmed = await confirm({
      title: t('shifts.settings.rateChangeQuestion'),
      message: t('shifts.settings.rateChangeMessage', {
        count: upcomingShifts.length,
      }),
      confirmLabel: t('shifts.settings.rateChangeConfirm'),
      cancelLabel: t('shifts.settings.rateChangeCancel'),
    });
    if (isConfirmed) {
      await writeRecords(
        upcomingShifts.map((shift) => ({
          id: shift.id,
          fields: { ...shift, rate: newRate },
        })),
      );
    }
  };
}
