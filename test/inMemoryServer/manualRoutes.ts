import { randomUUID } from 'node:crypto';

import type {
  ManualDraft,
  ManualDraftPage,
  ManualImportState,
} from '../../src/services/api/generated';
import type { InMemoryServer } from './InMemoryServer';
import { HttpError, type Request } from './router';

export function createManualPage(
  pageNumber: number,
  overrides: Partial<ManualDraftPage> = {},
): ManualDraftPage {
  return {
    fileId: randomUUID(),
    pageNumber,
    width: 1391,
    height: 1800,
    blocks: [`Text of page ${pageNumber}`],
    flags: [],
    ...overrides,
  };
}

export function createManualDraft(
  title: string,
  ...pages: ManualDraftPage[]
): ManualDraft {
  return {
    id: randomUUID(),
    title,
    category: 'Airway',
    status: 'draft',
    revision: 1,
    editedBodyMd: null,
    pages,
    pageNumbers: pages.map(({ pageNumber }) => pageNumber),
    flags: pages.flatMap(({ flags }) => flags),
  };
}

/** Serves one import of `drafts`. Changing the result simulates the worker. */
export function addManualRoutes(
  server: InMemoryServer,
  drafts: ManualDraft[],
): ManualImportState {
  const manual: ManualImportState = {
    id: randomUUID(),
    fileName: 'County manual.pdf',
    status: 'finished',
    failureCode: null,
    pageCount: 4,
    processedPageCount: 4,
    createdAt: '2026-03-04T12:00:00Z',
  };

  function findDraft({ params }: Request): ManualDraft {
    const draft = drafts.find(({ id }) => id === params.id);
    if (!draft) throw new HttpError(404, 'not_found');
    return draft;
  }

  function reviseDraft(request: Request, changes: object = {}) {
    const draft = findDraft(request);
    return Object.assign(draft, changes, { revision: draft.revision + 1 });
  }

  server.route('POST /manual-imports', () => manual);
  server.route('GET /manual-imports', () => [
    { ...manual, draftCount: drafts.length, verifiedCount: 0 },
  ]);
  server.route('GET /manual-imports/:id', () => ({ ...manual, drafts }));
  server.route('DELETE /manual-imports/:id', () => {});
  server.route('GET /manual-pages/:id', () => 'image');
  server.route('GET /manual-drafts/:id', findDraft);
  server.route('PATCH /manual-drafts/:id', (request) =>
    reviseDraft(request, request.body as object),
  );
  server.route('POST /manual-drafts/:id/merge', reviseDraft);
  server.route('POST /manual-drafts/:id/split', reviseDraft);
  server.route('POST /protocols/:id/verify', (request) =>
    reviseDraft(request, { status: 'verified' }),
  );
  server.route('DELETE /protocols/:id/draft', (request) => {
    drafts.splice(drafts.indexOf(findDraft(request)), 1);
  });
  return manual;
}
