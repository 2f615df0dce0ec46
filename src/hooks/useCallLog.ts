import {
  type CallLog,
  findOpenLog,
  getLastDoseTime,
  type GivenDose,
} from '../domain/callLog/callLog';
import { CALL_LOGS } from '../store/callLogs';
import { useServices, useSession } from '../store/contexts';
import { showSaveError } from './errorMessages';
import { useCollection } from './useCollection';
import { useNow } from './useNow';

/** The doses given with this device. A failed write shows a toast. */
export function useCallLog() {
  const { crypto } = useServices();
  const { store, load } = useSession().storage.getCollection(CALL_LOGS);
  const { items, isLoaded, saveItem, deleteItems } = useCollection(CALL_LOGS);
  const nowMs = useNow(10_000);

  const deleteLog = (logId: string) =>
    deleteItems([logId]).catch(showSaveError);

  /** Reads the store, because `items` is stale between two quick taps. */
  async function updateLog(
    getNextLog: (logs: CallLog[]) => CallLog | undefined,
  ) {
    try {
      await load();
    } catch (error) {
      showSaveError(error);
      return;
    }
    const log = getNextLog([...store.getState().itemsById.values()]);
    if (log?.entries.length === 0) {
      await deleteLog(log.id);
    } else if (log) {
      await saveItem(log.id, log).catch(showSaveError);
    }
  }

  /** Opens a log when none is open. Resolves to the id for `undoDose`. */
  async function recordDose(dose: GivenDose): Promise<string> {
    const entry = { ...dose, id: crypto.createId(), givenAtMs: Date.now() };
    await updateLog((logs) => {
      const log = findOpenLog(logs, entry.givenAtMs);
      return {
        id: log?.id ?? crypto.createId(),
        isClosed: false,
        entries: [...(log?.entries ?? []), entry],
      };
    });
    return entry.id;
  }

  function undoDose(entryId: string): Promise<void> {
    return updateLog((logs) => {
      const log = logs.find(({ entries }) =>
        entries.some(({ id }) => id === entryId),
      );
      return (
        log && {
          ...log,
          entries: log.entries.filter(({ id }) => id !== entryId),
        }
      );
    });
  }

  function closeLog(): Promise<void> {
    return updateLog((logs) => {
      const log = findOpenLog(logs, Date.now());
      return log && { ...log, isClosed: true };
    });
  }

  return {
    /** False while the log loads, and after it has failed to. */
    isLoaded,
    /** Open and closed logs, the latest first. */
    logs: [...items].sort((a, b) => getLastDoseTime(b) - getLastDoseTime(a)),
    openLog: findOpenLog(items, nowMs),
    nowMs,
    recordDose,
    undoDose,
    closeLog,
    deleteLog,
  };
}
