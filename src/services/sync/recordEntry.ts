import * as v from 'valibot';

import {
  vAccountChange,
  vAgencyChange,
  vCeEntryChange,
  vCertificationChange,
  vHospitalChange,
  vJobChange,
  vMedicationChange,
  vPaySettingsChange,
  vProtocolChange,
  vShiftChange,
} from '../api/generated/valibot.gen';
import type { Change, RecordType, UserChange } from './recordTypes';

export interface Edit {
  /** `record: null` is a deletion. */
  change: UserChange;
  updatedAt: string;
  /** The server's message, when it refused the edit. */
  rejection?: string;
}

/**
 * One stored value: the server's last known version and the unsent edit. A pull
 * replaces only `synced`, so it cannot overwrite an edit.
 */
export interface RecordEntry {
  synced: Change;
  edit?: Edit;
}

const CHANGE_SCHEMAS = {
  account: vAccountChange,
  agency: vAgencyChange,
  ceEntry: vCeEntryChange,
  certification: vCertificationChange,
  hospital: vHospitalChange,
  job: vJobChange,
  medication: vMedicationChange,
  paySettings: vPaySettingsChange,
  protocol: vProtocolChange,
  shift: vShiftChange,
} satisfies Record<RecordType, v.GenericSchema>;

const changeSchema = v.variant('type', Object.values(CHANGE_SCHEMAS));
const entryShape = v.object({
  synced: changeSchema,
  edit: v.optional(
    v.object({
      change: changeSchema,
      updatedAt: v.string(),
      rejection: v.optional(v.string()),
    }),
  ),
});

export const recordEntrySchema = v.custom<RecordEntry>((value) =>
  v.is(entryShape, value),
);

export function getEntryKey({ type, id }: Pick<Change, 'type' | 'id'>): string {
  return `${type}:${id}`;
}

export function getVisibleRecord({
  synced,
  edit,
}: RecordEntry): Change['record'] {
  return (edit?.change ?? synced).record;
}

export function isEmptyEntry({ synced, edit }: RecordEntry): boolean {
  return synced.record === null && edit === undefined;
}

/** An edit must outrank the version that it replaces, whatever the clock says. */
export function createEditStamp(
  entry: RecordEntry | undefined,
  serverTimeMs: number,
): string {
  const syncedRecord = entry?.synced.record;
  const previousStamps = [
    entry?.edit?.updatedAt,
    syncedRecord && 'updatedAt' in syncedRecord
      ? syncedRecord.updatedAt
      : undefined,
  ];
  const minimumTimes = previousStamps.map((stamp) =>
    stamp ? Date.parse(stamp) + 1 : 0,
  );
  return new Date(Math.max(serverTimeMs, ...minimumTimes)).toISOString();
}
