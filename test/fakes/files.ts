import { createFileIndex } from '../../dev/standIns/fileIndex';
import type {
  FilesService,
  TransferResponse,
} from '../../src/services/device/files';

export interface FakeTransfer {
  method: 'GET' | 'POST' | 'PUT';
  url: string;
  headers: Record<string, string>;
  body?: string;
}

type Transport = (transfer: FakeTransfer) => Promise<TransferResponse>;

const TEXT_URI_PREFIX = 'data:,';

/** A fake file is text, and its URI carries that text. */
export function createTextUri(content: string): string {
  return TEXT_URI_PREFIX + encodeURIComponent(content);
}

function readTextUri(uri: string): string {
  return decodeURIComponent(uri.slice(TEXT_URI_PREFIX.length));
}

export function createFakeFiles() {
  const index = createFileIndex<string>();
  const sharedFiles: { name: string; content?: string; mimeType: string }[] =
    [];
  let transport: Transport = ({ url }) =>
    Promise.reject(new Error(`No transport is set for ${url}`));

  const service: FilesService = {
    ...index.queries,
    getUri: (file) => createTextUri(index.read(file) ?? ''),
    copyIn: async (sourceUri, destination) =>
      index.write(destination, readTextUri(sourceUri)),
    async upload(sourceUri, { method, url, headers, onProgress }) {
      onProgress?.(1);
      return transport({ method, url, headers, body: readTextUri(sourceUri) });
    },
    async download(destination, { url, headers }) {
      const { status, body } = await transport({ method: 'GET', url, headers });
      if (status < 300) index.write(destination, body);
      return { status };
    },
    async share(file, mimeType) {
      sharedFiles.push({
        name: file.path,
        content: index.read(file),
        mimeType,
      });
    },
    async shareText(name, content, mimeType) {
      sharedFiles.push({ name, content, mimeType });
    },
  };

  return {
    ...service,
    sharedFiles,
    readText: index.read,
    /** Sets the function that answers uploads and downloads. */
    setTransport(nextTransport: Transport) {
      transport = nextTransport;
    },
  };
}
