import { useQueryClient } from '@tanstack/react-query';

import {
  createMedication,
  discardMedicationDraft,
  editMedication,
  getFormularyTemplate,
  getMedication,
  listMedications,
  type MedicationDetail,
  type MedicationInput,
  retireMedication,
  verifyMedication,
} from '../services/api/generated';
import { useSession } from '../store/contexts';
import { useCsvImport } from './useCsvImport';
import { useFocusedQuery } from './useFocusedQuery';

const ROOT_KEY = 'adminMedications';

export type MedicationRevision = Pick<MedicationDetail, 'id' | 'revision'>;

export function useAdminMedications() {
  const { client } = useSession();
  return useFocusedQuery([ROOT_KEY], () => listMedications({ client }));
}

export function useAdminMedication(id: string) {
  const { client } = useSession();
  return useFocusedQuery([ROOT_KEY, id], () =>
    getMedication({ client, path: { medication_id: id } }),
  );
}

/** An action on a `revision` that is no longer current rejects with `stale_write`. */
export function useMedicationActions() {
  const { client, syncEngine } = useSession();
  const queryClient = useQueryClient();
  const getOptions = (id: string) => ({ client, path: { medication_id: id } });

  async function cacheDetail(request: Promise<{ data: MedicationDetail }>) {
    const { data } = await request;
    queryClient.setQueryData([ROOT_KEY, data.id], data);
    return data;
  }

  return {
    fetchDetail: (id: string) => cacheDetail(getMedication(getOptions(id))),
    createDraft: (body: MedicationInput) =>
      cacheDetail(createMedication({ client, body })),
    saveDraft: (
      { id, revision }: MedicationRevision,
      content: MedicationInput,
    ) =>
      cacheDetail(
        editMedication({ ...getOptions(id), body: { ...content, revision } }),
      ),
    discardDraft: ({ id, revision }: MedicationRevision) =>
      discardMedicationDraft({ ...getOptions(id), query: { revision } }),
    async verifyDraft(
      { id, revision }: MedicationRevision,
      isTenfoldChangeConfirmed: boolean,
    ) {
      const body = { revision, isTenfoldChangeConfirmed };
      await cacheDetail(verifyMedication({ ...getOptions(id), body }));
      void syncEngine.sync();
    },
    async retireMedication({ id, revision }: MedicationRevision) {
      await cacheDetail(
        retireMedication({ ...getOptions(id), body: { revision } }),
      );
      void syncEngine.sync();
    },
  };
}

export function useFormularyImport(onImported: () => void) {
  return useCsvImport({
    path: '/medications/import',
    getTemplate: getFormularyTemplate,
    onImported,
  });
}
