import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { type Job, type JobSettings, listJobs } from '../domain/pay/jobs';
import { useServices, useSession } from '../store/contexts';
import { useRecord, useRecordActions, useRecords } from './useRecords';

/** The main job first. Every job has a name, and every shift's job is listed. */
export function useJobs() {
  const { t } = useTranslation();
  const mainJobSettings = useRecord('paySettings', useSession().userId);
  const addedJobs = useRecords('job');
  const shifts = useRecords('shift');
  return useMemo(() => {
    const [storedMainJob, ...otherJobs] = listJobs(
      mainJobSettings,
      addedJobs,
      shifts,
    );
    const mainJob: Job = {
      ...storedMainJob,
      name: storedMainJob.name || t('shifts.jobs.main'),
    };
    const jobs = [
      mainJob,
      ...otherJobs.map((job) => ({
        ...job,
        name: job.name || t('shifts.jobs.removed'),
      })),
    ];
    const workedJobIds = new Set(shifts.map((shift) => shift.jobId));
    const workedJobs = jobs.filter((job) => workedJobIds.has(job.id));
    return {
      jobs,
      /** The jobs that have shifts. */
      workedJobs,
      defaultJob: workedJobs[0] ?? mainJob,
      hasSeveralJobs: jobs.length > 1,
      getJob: (id: string | null) =>
        jobs.find((job) => job.id === id) ?? mainJob,
    };
  }, [mainJobSettings, addedJobs, shifts, t]);
}

export function useJobActions() {
  const { userId } = useSession();
  const { crypto } = useServices();
  const shifts = useRecords('shift');
  const mainJobActions = useRecordActions('paySettings');
  const jobActions = useRecordActions('job');
  const shiftActions = useRecordActions('shift');
  return {
    addJob: (settings: JobSettings) =>
      jobActions.saveRecord(crypto.createId(), settings),
    updateJob: (id: string | null, settings: JobSettings) =>
      id === null
        ? mainJobActions.saveRecord(userId, settings)
        : jobActions.saveRecord(id, settings),
    async deleteJobWithShifts(id: string) {
      await shiftActions.deleteRecords(
        shifts.filter((shift) => shift.jobId === id).map((shift) => shift.id),
      );
      await jobActions.deleteRecords([id]);
    },
  };
}
