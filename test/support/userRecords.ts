import { fireEvent, screen } from '@testing-library/react-native';

import type {
  RecordOf,
  UserRecordType,
} from '../../src/services/sync/recordTypes';
import { InMemoryServer } from '../inMemoryServer/InMemoryServer';
import { press } from './actions';
import { flushTasks } from './renderApp';

type UserRecords = { [Type in UserRecordType]?: RecordOf<Type>[] };

/** A server whose provider has `records`. */
export function createServerWith(records: UserRecords): InMemoryServer {
  const server = new InMemoryServer();
  const userId = server.provider.id;
  for (const type of Object.keys(records) as UserRecordType[]) {
    for (const record of records[type] ?? []) {
      const id = type === 'paySettings' ? userId : record.id;
      const { updatedAt } = record;
      server.database.publish(userId, type, id, { ...record, id }, updatedAt);
    }
  }
  return server;
}

/** The bodies of the edits of `type` that the server has received. */
export function listSavedBodies(server: InMemoryServer, type: UserRecordType) {
  return server.requests
    .filter(({ method, params }) => method === 'PUT' && params.type === type)
    .map(({ body }) => body);
}

/** Sets the date or time field with this label. */
export async function pickDate(label: string, value: string) {
  await press(new RegExp(`^${label},`));
  fireEvent.changeText(screen.getByTestId('date-picker'), value);
  await flushTasks();
}
