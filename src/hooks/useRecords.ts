import { useMemo } from 'react';
import { useStore } from 'zustand';

import { queueEdits, type RecordWrite } from '../services/sync/editQueue';
import type {
  FieldsOf,
  RecordOf,
  RecordType,
  UserRecordType,
} from '../services/sync/recordTypes';
import { useSession } from '../store/contexts';

/** The device's records of `type`, unordered. The array changes only when they do. */
export function useRecords<Type extends RecordType>(
  type: Type,
): readonly RecordOf<Type>[] {
  return useStore(useSession().records.state, (state) => state.records[type]);
}

export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | null | undefined,
): RecordOf<Type> | undefined {
  const records = useRecords(type);
  return useMemo(
    () => records.find((record) => record.id === id),
    [records, id],
  );
}

/** Protocols load after the first screen. Every other type is loaded before it. */
export function useAreProtocolsLoaded(): boolean {
  return useStore(
    useSession().records.state,
    (state) => state.areProtocolsLoaded,
  );
}

/** Each action resolves when the edit is stored on the device, then syncs it. */
export function useRecordActions<Type extends UserRecordType>(type: Type) {
  const { records, checkpoint, syncEngine } = useSession();
  return useMemo(() => {
    async function writeRecords(
      writes: readonly RecordWrite<Type>[],
    ): Promise<void> {
      await queueEdits(records, type, writes, checkpoint.getServerTimeMs());
      void syncEngine.sync();
    }
    return {
      writeRecords,
      saveRecord: (id: string, fields: FieldsOf<Type>) =>
        writeRecords([{ id, fields }]),
      deleteRecords: (ids: readonly string[]) =>
        writeRecords(ids.map((id) => ({ id, fields: null }))),
    };
  }, [records, checkpoint, syncEngine, type]);
}
