import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components';
import { type CallLogEntry, formatEntry } from '../../domain/callLog/callLog';
import { useCallLog } from '../../hooks/useCallLog';
import { useTapGuard } from './useTapGuard';

const IMMEDIATE_UNDO_WINDOW_MS = 60_000;

/** Asks first for an older entry, whose time could not be recorded again. */
export function useUndoDose() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { undoDose } = useCallLog();
  const { isBlocked, blockTaps } = useTapGuard();

  async function requestUndo(entry: CallLogEntry) {
    const isConfirmed =
      Date.now() - entry.givenAtMs < IMMEDIATE_UNDO_WINDOW_MS ||
      (await confirm({
        title: t('dosing.given.removeTitle'),
        message: formatEntry(entry),
        confirmLabel: t('dosing.given.remove'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      // The previous dose takes this one's position under the finger.
      blockTaps();
      await undoDose(entry.id);
    }
  }

  return { requestUndo, isUndoBlocked: isBlocked };
}
