import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  discardManualImport,
  type DraftRetitle,
  type DraftSplit,
  getManualDraft,
  getManualImport,
  listManualImports,
  type ManualDraftSummary,
  type ManualImportState,
  mergeManualDrafts,
  retitleManualDraft,
  splitManualDraft,
} from '../services/api/generated';
import { useSession } from '../store/contexts';
import { useProtocolActions } from './useAdminProtocols';
import { useFocusedQuery } from './useFocusedQuery';

const MANUALS_KEY = 'manuals';
const POLL_INTERVAL_MS = 1000;

type Revision = Pick<ManualDraftSummary, 'id' | 'revision'>;

function isProcessing({ status }: ManualImportState): boolean {
  return status === 'processing';
}

function usePolling(
  refetch: UseQueryResult['refetch'],
  isEnabled: boolean,
): void {
  useEffect(() => {
    if (!isEnabled) return;
    const timer = setInterval(
      () => void refetch({ cancelRefetch: false }),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [refetch, isEnabled]);
}

export function useManualImports() {
  const { client } = useSession();
  const query = useFocusedQuery([MANUALS_KEY, 'imports'], () =>
    listManualImports({ client }),
  );
  usePolling(query.refetch, !!query.data?.some(isProcessing));
  return query;
}

export function useManualImport(importId: string) {
  const { client } = useSession();
  const query = useFocusedQuery([MANUALS_KEY, 'import', importId], () =>
    getManualImport({ client, path: { import_id: importId } }),
  );
  usePolling(query.refetch, !!query.data && isProcessing(query.data));
  return query;
}

export function useManualDraft(protocolId: string) {
  const { client } = useSession();
  return useFocusedQuery([MANUALS_KEY, 'draft', protocolId], () =>
    getManualDraft({ client, path: { protocol_id: protocolId } }),
  );
}

/** An action on a `revision` that is no longer current rejects with `stale_write`. */
export function useManualActions() {
  const { client } = useSession();
  const queryClient = useQueryClient();
  const protocolActions = useProtocolActions();

  const reload = () =>
    queryClient.invalidateQueries({ queryKey: [MANUALS_KEY] });

  async function reloadAfter(request: Promise<unknown>): Promise<void> {
    await request;
    await reload();
  }

  return {
    discardImport: (importId: string) =>
      discardManualImport({ client, path: { import_id: importId } }),
    verifyDraft: protocolActions.verifyProtocol,
    discardDraft: protocolActions.discardDraft,
    reload,
    retitleDraft: (
      { id, revision }: Revision,
      text: Omit<DraftRetitle, 'revision'>,
    ) =>
      reloadAfter(
        retitleManualDraft({
          client,
          path: { protocol_id: id },
          body: { ...text, revision },
        }),
      ),
    splitDraft: (
      { id, revision }: Revision,
      split: Omit<DraftSplit, 'revision'>,
    ) =>
      reloadAfter(
        splitManualDraft({
          client,
          path: { protocol_id: id },
          body: { ...split, revision },
        }),
      ),
    mergeDrafts: ({ id, revision }: Revision, following: Revision) =>
      mergeManualDrafts({
        client,
        path: { protocol_id: id },
        body: {
          revision,
          followingId: following.id,
          followingRevision: following.revision,
        },
      }),
  };
}
