import { useMutation } from '@tanstack/react-query';

import type { MaskedText } from '../domain/masking/placeholders';
import {
  applyGeneration,
  type NarrativeDraft,
} from '../domain/narratives/draft';
import { generateNarrative } from '../services/api/generated';
import { useSession } from '../store/contexts';
import { NARRATIVE_DRAFTS } from '../store/narrativeDrafts';
import type { UpdateDraft } from './useNarrativeDrafts';

/** Sends masked notes. The result is stored even after the screen has closed. */
export function useNarrativeGeneration(
  draft: NarrativeDraft,
  updateDraft: UpdateDraft,
) {
  const { client, storage } = useSession();
  const { store } = storage.getCollection(NARRATIVE_DRAFTS);
  return useMutation({
    async mutationFn({ text, placeholders }: MaskedText) {
      const { data } = await generateNarrative({
        client,
        body: { notes: text, format: draft.format },
      });
      // A draft that was deleted or edited during the request stays as it is.
      if (store.getState().itemsById.get(draft.id) === draft) {
        await updateDraft((current) =>
          applyGeneration(current, data, placeholders),
        );
      }
    },
  });
}
