import { HttpError, type Router } from './router';

/** Returns the uploaded bodies by path. */
export function addAttachmentRoutes(router: Router): Map<string, unknown> {
  const uploads = new Map<string, unknown>();
  router.route('PUT /attachments/:id', ({ path, body }) => {
    uploads.set(path, body);
  });
  router.route('GET /attachments/:id', ({ path }) => {
    if (!uploads.has(path)) {
      throw new HttpError(404, 'not_found');
    }
    return uploads.get(path);
  });
  return uploads;
}
