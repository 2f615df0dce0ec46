import {
  createEditStamp,
  type Edit,
  getEntryKey,
  type RecordEntry,
} from './recordEntry';
import type { RecordStore } from './recordStore';
import type { FieldsOf, UserChange, UserRecordType } from './recordTypes';

export interface RecordWrite<Type extends UserRecordType> {
  id: string;
  /** `null` deletes the record. */
  fields: FieldsOf<Type> | null;
}

export function queueEdits<Type extends UserRecordType>(
  records: RecordStore,
  type: Type,
  writes: readonly RecordWrite<Type>[],
  serverTimeMs: number,
): Promise<void> {
  return records.update((entries) =>
    writes.map(({ id, fields }) => {
      const entry = entries.get(getEntryKey({ type, id }));
      const updatedAt = createEditStamp(entry, serverTimeMs);
      const change = {
        type,
        id,
        record: fields && { ...fields, id, updatedAt },
      } as UserChange;
      return {
        synced: entry?.synced ?? { ...change, record: null },
        edit: { change, updatedAt },
      };
    }),
  );
}

/** Applies `update` to the entry of `edit`, and tells it whether a newer edit has replaced `edit`. */
function updateEntry(
  records: RecordStore,
  edit: Edit,
  update: (entry: RecordEntry, isSuperseded: boolean) => RecordEntry,
): Promise<void> {
  return records.update((entries) => {
    const entry = entries.get(getEntryKey(edit.change));
    return entry
      ? [update(entry, entry.edit?.updatedAt !== edit.updatedAt)]
      : [];
  });
}

export function acknowledgeEdit(
  records: RecordStore,
  edit: Edit,
  winner: UserChange,
): Promise<void> {
  return updateEntry(records, edit, (entry, isSuperseded) => ({
    synced: winner,
    edit: isSuperseded ? entry.edit : undefined,
  }));
}

export function rejectEdit(
  records: RecordStore,
  edit: Edit,
  rejection: string,
): Promise<void> {
  return updateEntry(records, edit, (entry, isSuperseded) =>
    isSuperseded ? entry : { ...entry, edit: { ...edit, rejection } },
  );
}

/** Returns the record to the server's version. */
export function discardEdit(records: RecordStore, edit: Edit): Promise<void> {
  return updateEntry(records, edit, (entry, isSuperseded) =>
    isSuperseded ? entry : { synced: entry.synced },
  );
}
