import type {
  ProtocolDetail,
  ProtocolEdit,
  ProtocolText,
} from '../../src/services/api/generated';
import type { RecordOf } from '../../src/services/sync/recordTypes';
import { createDraftProtocol, createProtocol } from '../factories/protocols';
import type { InMemoryServer } from './InMemoryServer';
import { HttpError, type Request } from './router';

/** Adds the admin's protocol routes. Changing the returned map simulates another admin. */
export function addProtocolRoutes(
  server: InMemoryServer,
  ...initialProtocols: RecordOf<'protocol'>[]
): Map<string, ProtocolDetail> {
  const protocols = new Map<string, ProtocolDetail>();
  const versions: RecordOf<'protocol'>[] = [];

  function storeProtocol(record: RecordOf<'protocol'>, revision = 1) {
    const protocol = { ...record, revision, pendingEdit: null };
    protocols.set(record.id, protocol);
    if (record.status === 'verified') {
      versions.unshift(record);
      server.publish('protocol', record);
    }
    return protocol;
  }

  function findProtocol({ params, query, body }: Request): ProtocolDetail {
    const protocol = protocols.get(params.id ?? '');
    if (!protocol) throw new HttpError(404, 'not_found');
    const revision =
      (body as Partial<ProtocolEdit> | undefined)?.revision ?? query.revision;
    if (revision !== undefined && Number(revision) !== protocol.revision) {
      throw new HttpError(409, 'stale_write');
    }
    return protocol;
  }

  function updateProtocol(
    protocol: ProtocolDetail,
    changes: Partial<ProtocolDetail>,
  ) {
    return Object.assign(protocol, changes, {
      revision: protocol.revision + 1,
    });
  }

  initialProtocols.forEach((record) => storeProtocol(record));

  server.route('GET /protocols', () =>
    [...protocols.values()].map((protocol) => ({
      ...protocol,
      hasPendingEdit: !!protocol.pendingEdit,
    })),
  );
  server.route('POST /protocols', ({ body }) =>
    storeProtocol(createDraftProtocol(body as ProtocolText)),
  );
  server.route('GET /protocols/:id', findProtocol);
  server.route('GET /protocols/:id/history', ({ params }) =>
    versions.filter(({ id }) => id === params.id),
  );
  server.route('PUT /protocols/:id', (request) => {
    const protocol = findProtocol(request);
    const { title, category, bodyMd } = request.body as ProtocolEdit;
    const content = {
      title,
      category,
      bodyMd,
      originalPages: protocol.originalPages,
    };
    return updateProtocol(
      protocol,
      protocol.status === 'draft' ? content : { pendingEdit: content },
    );
  });
  server.route('DELETE /protocols/:id/draft', (request) => {
    const protocol = findProtocol(request);
    if (protocol.status === 'draft') protocols.delete(protocol.id);
    else updateProtocol(protocol, { pendingEdit: null });
  });
  server.route('POST /protocols/:id/verify', (request) => {
    const protocol = findProtocol(request);
    const { title, category, bodyMd } = protocol.pendingEdit ?? protocol;
    const { id, version, revision } = protocol;
    return storeProtocol(
      createProtocol({ id, title, category, bodyMd, version: version + 1 }),
      revision + 1,
    );
  });
  server.route('POST /protocols/:id/retire', (request) => {
    const protocol = findProtocol(request);
    server.unpublish('protocol', protocol.id);
    return updateProtocol(protocol, { status: 'retired' });
  });
  return protocols;
}
