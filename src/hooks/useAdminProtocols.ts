import { useQueryClient } from '@tanstack/react-query';

import {
  createProtocol,
  discardProtocolDraft,
  editProtocol,
  getProtocol,
  listProtocolHistory,
  listProtocols,
  type ProtocolDetail,
  type ProtocolText,
  retireProtocol,
  verifyProtocol,
} from '../services/api/generated';
import { useSession } from '../store/contexts';
import { useFocusedQuery } from './useFocusedQuery';

const ROOT_KEY = 'adminProtocols';

type Revision = Pick<ProtocolDetail, 'id' | 'revision'>;

export function useAdminProtocols() {
  const { client } = useSession();
  return useFocusedQuery([ROOT_KEY, 'list'], () => listProtocols({ client }));
}

export function useAdminProtocol(id: string) {
  const { client } = useSession();
  return useFocusedQuery([ROOT_KEY, 'detail', id], () =>
    getProtocol({ client, path: { protocol_id: id } }),
  );
}

export function useProtocolHistory(id: string) {
  const { client } = useSession();
  return useFocusedQuery([ROOT_KEY, 'history', id], () =>
    listProtocolHistory({ client, path: { protocol_id: id } }),
  );
}

/** An action on a `revision` that is no longer current rejects with `stale_write`. */
export function useProtocolActions() {
  const { client, syncEngine } = useSession();
  const queryClient = useQueryClient();

  async function cacheProtocol(
    request: Promise<{ data: ProtocolDetail }>,
  ): Promise<ProtocolDetail> {
    const { data } = await request;
    queryClient.setQueryData([ROOT_KEY, 'detail', data.id], data);
    return data;
  }

  async function changeStatus(
    sendRequest: typeof verifyProtocol | typeof retireProtocol,
    { id, revision }: Revision,
  ) {
    await cacheProtocol(
      sendRequest({ client, path: { protocol_id: id }, body: { revision } }),
    );
    void syncEngine.sync();
  }

  return {
    fetchProtocol: (id: string) =>
      cacheProtocol(getProtocol({ client, path: { protocol_id: id } })),
    createDraft: (text: ProtocolText) =>
      cacheProtocol(createProtocol({ client, body: text })),
    saveDraft: ({ id, revision }: Revision, text: ProtocolText) =>
      cacheProtocol(
        editProtocol({
          client,
          path: { protocol_id: id },
          body: { ...text, revision },
        }),
      ),
    discardDraft: ({ id, revision }: Revision) =>
      discardProtocolDraft({
        client,
        path: { protocol_id: id },
        query: { revision },
      }),
    verifyProtocol: (protocol: Revision) =>
      changeStatus(verifyProtocol, protocol),
    retireProtocol: (protocol: Revision) =>
      changeStatus(retireProtocol, protocol),
  };
}
