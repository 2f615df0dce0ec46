import type { ApiClient } from '../api/client';
import { ApiError, getErrorCode, getErrorStatus } from '../api/errors';
import { deleteRecord, putRecord } from '../api/generated';
import { acknowledgeEdit, rejectEdit } from './editQueue';
import type { Edit } from './recordEntry';
import type { RecordStore } from './recordStore';
import type { UserChange } from './recordTypes';

const CONCURRENT_REQUEST_COUNT = 6;
// Sending the same edit again cannot succeed after one of these.
const REJECTION_STATUSES = [409, 413, 422];

async function sendEdit(
  client: ApiClient,
  { change, updatedAt }: Edit,
): Promise<UserChange['record']> {
  const path = { type: change.type, id: change.id };
  if (change.record === null) {
    const { data } = await deleteRecord({ client, path, query: { updatedAt } });
    return data.record;
  }
  try {
    return (await putRecord({ client, path, body: change.record })).data;
  } catch (error) {
    if (getErrorCode(error) === 'record_deleted') {
      return null;
    }
    throw error;
  }
}

async function pushEdit(
  client: ApiClient,
  records: RecordStore,
  edit: Edit,
): Promise<void> {
  try {
    const record = await sendEdit(client, edit);
    await acknowledgeEdit(records, edit, {
      ...edit.change,
      record,
    } as UserChange);
  } catch (error) {
    if (!(
      error instanceof ApiError &&
      REJECTION_STATUSES.includes(error.status ?? 0)
    )) {
      throw error;
    }
    await rejectEdit(records, edit, error.message);
  }
}

/** A 500 may be particular to one edit; any other failure applies to all of them. */
function isEditSpecific(error: unknown): boolean {
  return getErrorStatus(error) === 500;
}

/** Sends the queued edits. An edit that fails stays queued, and its error is thrown. */
export async function pushEdits(
  client: ApiClient,
  records: RecordStore,
): Promise<void> {
  const unsentEdits = records.state
    .getState()
    .edits.filter((edit) => edit.rejection === undefined);
  const errors: unknown[] = [];

  async function sendRemainingEdits(): Promise<void> {
    let edit = unsentEdits.shift();
    while (edit && errors.every(isEditSpecific)) {
      await pushEdit(client, records, edit).catch((error: unknown) =>
        errors.push(error),
      );
      edit = unsentEdits.shift();
    }
  }

  await Promise.all(
    Array.from({ length: CONCURRENT_REQUEST_COUNT }, sendRemainingEdits),
  );
  if (errors.length > 0) {
    throw errors.at(-1);
  }
}
