import type { MedicationSummary } from '../../services/api/generated';

export const STATUS_TONES = {
  draft: 'warning',
  edited: 'warning',
  verified: 'success',
  retired: 'secondary',
} as const;

export function getDisplayStatus({
  status,
  hasDraft,
}: Pick<MedicationSummary, 'status' | 'hasDraft'>): keyof typeof STATUS_TONES {
  return status === 'verified' && hasDraft ? 'edited' : status;
}
