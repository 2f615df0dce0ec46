import type {
  FilesService,
  TransferResponse,
  UploadRequest,
} from '../../src/services/device/files';
import { createFileIndex } from './fileIndex';

/** Object URLs by path. A page reload empties it. */
const objectUrls = createFileIndex<string>();

function saveAs(fileName: string, url: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

// fetch reports no upload progress.
function sendBlob(
  blob: Blob,
  { url, method, headers, signal, onProgress }: UploadRequest,
): Promise<TransferResponse> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    Object.entries(headers).forEach(([name, value]) =>
      request.setRequestHeader(name, value),
    );
    request.upload.onprogress = ({ loaded, total }) =>
      onProgress?.(total > 0 ? loaded / total : 0);
    request.onload = () =>
      resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = () =>
      reject(new Error(`${method} ${url} received no response`));
    signal?.addEventListener('abort', () => request.abort());
    request.send(blob);
  });
}

export const filesStandIn: FilesService = {
  ...objectUrls.queries,

  getUri: (file) => objectUrls.read(file) ?? '',

  copyIn: async (sourceUri, destination) =>
    objectUrls.write(destination, sourceUri),

  upload: async (sourceUri, request) =>
    sendBlob(await (await fetch(sourceUri)).blob(), request),

  async download(destination, { url, headers, signal }) {
    const response = await fetch(url, { headers, signal });
    if (response.ok) {
      objectUrls.write(destination, URL.createObjectURL(await response.blob()));
    }
    return { status: response.status };
  },

  share: async (file) => saveAs(file.path, filesStandIn.getUri(file)),

  shareText: async (fileName, text, mimeType) =>
    saveAs(fileName, URL.createObjectURL(new Blob([text], { type: mimeType }))),
};
