import { useMemo, useState } from 'react';

import { createDraft, type NarrativeDraft } from '../domain/narratives/draft';
import { useSession } from '../store/contexts';
import { NARRATIVE_DRAFTS } from '../store/narrativeDrafts';
import { showSaveError } from './errorMessages';
import { useRequiredCollection } from './useCollection';

/** The drafts on this device, the latest first. */
export function useNarrativeDrafts() {
  const { items, isLoaded, deleteItems } =
    useRequiredCollection(NARRATIVE_DRAFTS);
  const drafts = useMemo(
    () => [...items].sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1)),
    [items],
  );
  const deleteDraft = (id: string) => deleteItems([id]).catch(showSaveError);
  return { drafts, isLoaded, deleteDraft };
}

/** Resolves to false when the device could not store the change. */
export type UpdateDraft = (
  getNextDraft: (draft: NarrativeDraft) => NarrativeDraft,
) => Promise<boolean>;

/** Stores every change at once. A draft without text is held in memory only. */
export function useNarrativeDraft(id: string) {
  const { userId, storage } = useSession();
  const { store } = storage.getCollection(NARRATIVE_DRAFTS);
  const { itemsById, saveItem, deleteItems } =
    useRequiredCollection(NARRATIVE_DRAFTS);
  const { drafts } = useNarrativeDrafts();
  const [saveError, setSaveError] = useState<unknown>(null);
  const [blankDraft, setBlankDraft] = useState(() =>
    createDraft({
      id,
      userId,
      createdAt: new Date().toISOString(),
      format: drafts[0]?.format ?? 'soap',
    }),
  );

  const updateDraft: UpdateDraft = async (getNextDraft) => {
    const draft = getNextDraft(
      store.getState().itemsById.get(id) ?? blankDraft,
    );
    try {
      if (draft.notes === '' && draft.status === 'draft') {
        setBlankDraft(draft);
        await deleteItems([id]);
      } else {
        await saveItem(id, draft);
      }
      setSaveError(null);
      return true;
    } catch (error) {
      setSaveError(error);
      return false;
    }
  };

  return { draft: itemsById.get(id) ?? blankDraft, updateDraft, saveError };
}
