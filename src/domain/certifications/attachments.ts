const MAX_ATTACHMENT_BYTES = 20 * 1024 * 1024;

/** The media types that the server accepts, with their file extensions. */
const EXTENSIONS = new Map([
  ['application/pdf', 'pdf'],
  ['image/bmp', 'bmp'],
  ['image/gif', 'gif'],
  ['image/heic', 'heic'],
  ['image/heif', 'heif'],
  ['image/jpeg', 'jpg'],
  ['image/png', 'png'],
  ['image/tiff', 'tiff'],
  ['image/webp', 'webp'],
]);
const URI_PATTERN = /^\/attachments\/([\da-f-]{36})$/;

export interface Attachment {
  id: string;
  mimeType: string;
}

export interface AttachmentFields {
  attachmentUri: string | null;
  attachmentName: string;
  attachmentType: string;
}

export const NO_ATTACHMENT: AttachmentFields = {
  attachmentUri: null,
  attachmentName: '',
  attachmentType: '',
};

export function findFileError(file: {
  mimeType: string;
  size: number;
}): 'unsupported' | 'empty' | 'tooLarge' | null {
  if (!EXTENSIONS.has(file.mimeType)) {
    return 'unsupported';
  }
  if (file.size === 0) {
    return 'empty';
  }
  return file.size > MAX_ATTACHMENT_BYTES ? 'tooLarge' : null;
}

export function getAttachmentUri({ id }: Attachment): string {
  return `/attachments/${id}`;
}

/** Any other URI is ignored, so a record cannot direct a request or a file path elsewhere. */
export function parseAttachment(fields: AttachmentFields): Attachment | null {
  const id = URI_PATTERN.exec(fields.attachmentUri ?? '')?.[1];
  const mimeType = fields.attachmentType;
  return id && EXTENSIONS.has(mimeType) ? { id, mimeType } : null;
}

export function toFileName({ id, mimeType }: Attachment): string {
  return `${id}.${EXTENSIONS.get(mimeType)}`;
}

export function parseFileName(fileName: string): Attachment | null {
  const [id, extension] = fileName.split('.');
  const mimeType = [...EXTENSIONS].find(([, item]) => item === extension)?.[0];
  return id && mimeType ? { id, mimeType } : null;
}

/** The user's name for the file, reduced to characters that are safe in a path. */
export function toSharedFileName(name: string, mimeType: string): string {
  const stem = name
    .replace(/\.[a-z]{3,4}$/i, '')
    .replace(/[^\w -]+/g, '_')
    .slice(0, 100);
  return `${stem || 'attachment'}.${EXTENSIONS.get(mimeType)}`;
}
