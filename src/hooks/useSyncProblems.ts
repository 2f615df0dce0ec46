import { useStore } from 'zustand';

import { discardEdit } from '../services/sync/editQueue';
import type { Edit } from '../services/sync/recordEntry';
import { useSession } from '../store/contexts';
import { showSaveError } from './errorMessages';

export function useSyncProblems() {
  const { records, storage } = useSession();
  const edits = useStore(records.state, (state) => state.edits);
  const rejectedEdits = edits.filter((edit) => edit.rejection !== undefined);
  return {
    rejectedEdits,
    unsentCount: edits.length - rejectedEdits.length,
    damagedCount: useStore(storage.damagedCount),
    discardEdit: (edit: Edit) =>
      discardEdit(records, edit).catch(showSaveError),
  };
}
