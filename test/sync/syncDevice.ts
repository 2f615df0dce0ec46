import {
  closeUserSession,
  openUserSession,
  type UserSession,
} from '../../src/services/session/userSession';
import { queueEdits } from '../../src/services/sync/editQueue';
import type { FieldsOf } from '../../src/services/sync/recordTypes';
import type { InMemoryServer } from '../inMemoryServer/InMemoryServer';
import { createCoreServices } from '../support/coreServices';

export function createShiftWithNote(note: string): FieldsOf<'shift'> {
  return {
    start: '2027-01-04T15:00:00Z',
    end: '2027-01-05T03:00:00Z',
    breakMinutes: 0,
    rate: 30,
    note,
    jobId: null,
    rotationId: null,
  };
}

export type SyncDevice = Awaited<ReturnType<typeof createSyncDevice>>;

/** A phone of the server's provider, without a user interface. */
export async function createSyncDevice(server: InMemoryServer) {
  const services = createCoreServices(server);
  const openSession = () =>
    openUserSession(services, server.provider.id, {
      token: server.database.createSession(server.provider).token,
      onUnauthorized() {},
    });
  let session: UserSession = await openSession();

  return {
    ...services,
    openSession,
    getSession: () => session,
    getState: () => session.records.state.getState(),
    getNotes: () =>
      session.records.state
        .getState()
        .records.shift.map(({ note }) => note)
        .sort(),
    sync: () => session.syncEngine.sync(),
    /** A `note` of null deletes the shift. */
    writeShift: (id: string, note: string | null) =>
      queueEdits(
        session.records,
        'shift',
        [{ id, fields: note === null ? null : createShiftWithNote(note) }],
        session.checkpoint.getServerTimeMs(),
      ),
    /** Kills the app, so that requests in flight can no longer write, and starts it again. */
    async restart() {
      await closeUserSession(session);
      session = await openSession();
      await session.records.loadProtocols();
    },
  };
}
