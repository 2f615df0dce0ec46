import {
  createHospital,
  deleteHospital,
  type Diversion,
  editHospital,
  endDiversion,
  type HospitalFields,
  type HospitalRecord,
  startDiversion,
} from '../services/api/generated';
import { useSession } from '../store/contexts';

/** Each write sends the revision of `hospital` and rejects with 409 if that is stale. */
export function useHospitalAdmin() {
  const { client, syncEngine, records } = useSession();

  async function syncAfter<Data>(request: Promise<{ data: Data }>) {
    const { data } = await request;
    void syncEngine.sync();
    return data;
  }

  return {
    createHospital: (body: HospitalFields) =>
      syncAfter(createHospital({ client, body })),

    editHospital: ({ id, revision }: HospitalRecord, fields: HospitalFields) =>
      syncAfter(
        editHospital({
          client,
          path: { hospital_id: id },
          body: { ...fields, revision },
        }),
      ),

    deleteHospital: ({ id, revision }: HospitalRecord) =>
      syncAfter(
        deleteHospital({
          client,
          path: { hospital_id: id },
          query: { revision },
        }),
      ),

    startDiversion: (
      { id, revision }: HospitalRecord,
      diversion: Omit<Diversion, 'revision'>,
    ) =>
      syncAfter(
        startDiversion({
          client,
          path: { hospital_id: id },
          body: { ...diversion, revision },
        }),
      ),

    endDiversion: ({ id, revision }: HospitalRecord) =>
      syncAfter(
        endDiversion({
          client,
          path: { hospital_id: id },
          query: { revision },
        }),
      ),

    /** Resolves to undefined when the hospital has been deleted. */
    async fetchLatestHospital(id: string) {
      await syncEngine.sync();
      const { hospital } = records.state.getState().records;
      return hospital.find((record) => record.id === id);
    },
  };
}
