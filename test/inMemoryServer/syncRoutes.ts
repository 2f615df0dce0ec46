import type { SyncPage } from '../../src/services/api/generated';
import type {
  UserChange,
  UserRecordType,
} from '../../src/services/sync/recordTypes';
import type { Database } from './database';
import { HttpError, type Request, type Router } from './router';

const PAGE_SIZE = 100;

export function addSyncRoutes(router: Router, database: Database): void {
  router.route('GET /sync', (request): SyncPage => {
    const { id: userId, agencyId } = database.authenticate(request);
    const [cursorAgencyId, cursorRevision] = (request.query.since ?? '').split(
      '@',
    );
    const revision =
      cursorAgencyId === String(agencyId) ? Number(cursorRevision) : 0;
    const unseenRows = [...database.changes.values()]
      .filter(
        (row) =>
          [userId, agencyId].includes(row.scopeId) && row.revision > revision,
      )
      .sort((left, right) => left.revision - right.revision);
    const rows = unseenRows.slice(0, PAGE_SIZE);
    return {
      changes: rows.map((row) => row.change),
      cursor: `${agencyId}@${rows.at(-1)?.revision ?? revision}`,
      hasMore: unseenRows.length > rows.length,
      remainingCount: unseenRows.length - rows.length,
      agencyId,
      serverTime: database.getTime().toISOString(),
    };
  });

  /** Applies an edit unless a newer one is stored, and returns the winner. */
  function writeRecord(request: Request, fields: object | null, stamp: string) {
    const userId = database.authenticate(request).id;
    const { type, id } = request.params as { type: UserRecordType; id: string };
    const updatedAt = new Date(
      Math.min(Date.parse(stamp), database.getTime().getTime()),
    ).toISOString();
    const storedRow = database.changes.get(`${userId}:${type}:${id}`);
    if (storedRow?.updatedAt && storedRow.updatedAt >= updatedAt) {
      return storedRow.change.record;
    }
    const record = (fields && {
      ...fields,
      id,
      updatedAt,
    }) as UserChange['record'];
    database.publish(userId, type, id, record, updatedAt);
    return record;
  }

  router.route('PUT /records/:type/:id', (request) => {
    const fields = request.body as { updatedAt: string };
    const winner = writeRecord(request, fields, fields.updatedAt);
    if (!winner) {
      throw new HttpError(410, 'record_deleted');
    }
    return winner;
  });

  router.route('DELETE /records/:type/:id', (request) => ({
    record: writeRecord(request, null, request.query.updatedAt ?? ''),
  }));
}
