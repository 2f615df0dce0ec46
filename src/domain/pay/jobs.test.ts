import { DEFAULT_JOB_SETTINGS, getFireThresholdHours, listJobs } from './jobs';

it('gives a user without settings a main job with the defaults', () => {
  expect(listJobs(undefined, [], [])).toMatchObject([
    { id: null, otThresholdHours: 40, otMultiplier: 1.5, periodStartDay: 0 },
  ]);
});

it('restores the deleted job of a remaining shift once', () => {
  const addedJob = { ...DEFAULT_JOB_SETTINGS, id: 'added' };
  const shifts = [null, 'added', 'deleted', 'deleted'].map((jobId) => ({
    jobId,
  }));
  const jobIds = listJobs(undefined, [addedJob], shifts).map((job) => job.id);
  expect(jobIds).toEqual([null, 'added', 'deleted']);
});

it.each([
  [7, 53],
  [14, 106],
  [24, 182],
  [27, 204],
  [28, 212],
])('allows a %i-day fire period %i hours', (dayCount, expectedHours) => {
  expect(getFireThresholdHours(dayCount)).toBe(expectedHours);
});
