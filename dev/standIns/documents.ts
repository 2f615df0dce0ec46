import type {
  DocumentKind,
  DocumentsService,
} from '../../src/services/device/documents';

const ACCEPTED_TYPES: Record<DocumentKind, string> = {
  pdf: 'application/pdf',
  image: 'image/*',
  csv: '.csv,text/csv,text/plain',
};

/** Opens a browser file input, which Playwright sees as a `filechooser` event. */
export const documentsStandIn: DocumentsService = {
  pick: (kinds) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = kinds.map((kind) => ACCEPTED_TYPES[kind]).join(',');
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                uri: URL.createObjectURL(file),
                name: file.name,
                size: file.size,
                mimeType: file.type || 'application/octet-stream',
              }
            : null,
        );
      });
      input.click();
    }),
};
