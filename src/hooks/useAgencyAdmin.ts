import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  type AgencyUpdate,
  getAgency,
  listMembers,
  type Member,
  removeMember,
  rotateJoinCode,
  setMemberRole,
  updateAgency,
} from '../services/api/generated';
import { useSession } from '../store/contexts';

const QUERY_KEY = ['agencyAdmin'];

export function useAgencyDetail() {
  const { client } = useSession();
  return useQuery({
    queryKey: [...QUERY_KEY, 'detail'],
    queryFn: async () => (await getAgency({ client })).data,
  });
}

export function useMembers() {
  const { client } = useSession();
  return useQuery({
    queryKey: [...QUERY_KEY, 'members'],
    queryFn: async () => (await listMembers({ client })).data,
  });
}

export function useAgencyActions() {
  const { client, syncEngine } = useSession();
  const queryClient = useQueryClient();
  const { mutateAsync: send, isPending } = useMutation({
    mutationFn: (sendRequest: () => Promise<unknown>) => sendRequest(),
    onSuccess() {
      void syncEngine.sync();
      return queryClient.invalidateQueries({ queryKey: QUERY_KEY });
    },
  });
  return {
    isPending,
    updateAgency: (body: AgencyUpdate) =>
      send(() => updateAgency({ client, body })),
    rotateJoinCode: () => send(() => rotateJoinCode({ client })),
    setRole: ({ id }: Member, role: Member['role']) =>
      send(() =>
        setMemberRole({ client, path: { user_id: id }, body: { role } }),
      ),
    removeMember: ({ id }: Member) =>
      send(() => removeMember({ client, path: { user_id: id } })),
  };
}
