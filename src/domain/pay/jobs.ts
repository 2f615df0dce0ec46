export const JOB_COLORS = [
  'teal',
  'amber',
  'violet',
  'rose',
  'green',
  'blue',
] as const;

export type JobColor = (typeof JOB_COLORS)[number];

export interface PayRules {
  otThresholdHours: number;
  otMultiplier: number;
  /** 0 is Sunday. Starts the pay period and the 7-day overtime period. */
  periodStartDay: number;
  payPeriodWeeks: number;
  /** A date in the first week of any two-week pay period. */
  payPeriodAnchor: string | null;
  otPeriodDays: number;
  /** The first day of any overtime period longer than 7 days. */
  otPeriodAnchor: string | null;
}

export interface JobSettings extends PayRules {
  name: string;
  color: JobColor;
  rate: number | null;
}

export interface Job extends JobSettings {
  /** Null for the main job, which every user has. */
  id: string | null;
}

export const DEFAULT_JOB_SETTINGS: JobSettings = {
  name: '',
  color: 'teal',
  rate: null,
  otThresholdHours: 40,
  otMultiplier: 1.5,
  periodStartDay: 0,
  payPeriodWeeks: 1,
  payPeriodAnchor: null,
  otPeriodDays: 7,
  otPeriodAnchor: null,
};

/**
 * The main job, then the added jobs by name. A shift can outlive its job when
 * two devices edit offline. Its job is restored with the default settings,
 * because merging it into another job would invent overtime.
 */
export function listJobs(
  mainJobSettings: JobSettings | undefined,
  addedJobs: readonly Job[],
  shifts: readonly { jobId: string | null }[],
): [Job, ...Job[]] {
  const knownIds = new Set([null, ...addedJobs.map((job) => job.id)]);
  const missingIds = new Set(
    shifts.map((shift) => shift.jobId).filter((id) => !knownIds.has(id)),
  );
  return [
    { ...(mainJobSettings ?? DEFAULT_JOB_SETTINGS), id: null },
    ...[...addedJobs].sort((left, right) =>
      left.name.localeCompare(right.name),
    ),
    ...[...missingIds].map((id) => ({ ...DEFAULT_JOB_SETTINGS, id })),
  ];
}

export function findUnusedColor(jobs: readonly Job[]): JobColor {
  const usedColors = new Set(jobs.map((job) => job.color));
  return JOB_COLORS.find((color) => !usedColors.has(color)) ?? JOB_COLORS[0];
}

/** The FLSA 7(k) maximum for fire protection: 212 hours in 28 days, prorated (29 CFR 553.230). */
export function getFireThresholdHours(otPeriodDays: number): number {
  return Math.round((212 * otPeriodDays) / 28);
}
