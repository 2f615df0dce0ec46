import type {
  FilesService,
  TransferResponse,
  UploadRequest,
  UserPath,
} from '../device/files';
import type { Authorization } from './client';
import { ApiError, createResponseError } from './errors';

export interface Upload extends Pick<
  UploadRequest,
  'method' | 'onProgress' | 'signal'
> {
  /** With its query string, such as `/manual-imports?fileName=a.pdf`. */
  path: string;
  sourceUri: string;
  mimeType: string;
}

/**
 * Authenticated calls whose body is a file. They reject with an ApiError, and
 * have the platform's idle timeout instead of the API client's deadline.
 */
export interface FileTransfer {
  /** Resolves to the route's JSON response. */
  upload<Response>(upload: Upload): Promise<Response>;
  download(
    path: string,
    destination: UserPath,
    signal?: AbortSignal,
  ): Promise<void>;
}

function parseBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

export function createFileTransfer(
  files: FilesService,
  baseUrl: string,
  { token, onUnauthorized }: Authorization,
): FileTransfer {
  const headers = { Authorization: `Bearer ${token}` };

  async function readResponse(
    transfer: Promise<Partial<TransferResponse> & { status: number }>,
  ): Promise<unknown> {
    const { status, body = '' } = await transfer.catch((cause: unknown) => {
      throw new ApiError('offline', `The transfer failed: ${String(cause)}`);
    });
    if (status < 300) return parseBody(body);
    const error = createResponseError(status, parseBody(body));
    // A download has no error body, and only the body tells whether the
    // account was deleted. The next sync reports that 401 instead.
    if (status === 401 && body) onUnauthorized(error);
    throw error;
  }

  return {
    async upload<Response>({ path, sourceUri, mimeType, ...request }: Upload) {
      return (await readResponse(
        files.upload(sourceUri, {
          ...request,
          url: baseUrl + path,
          headers: { ...headers, 'Content-Type': mimeType },
        }),
      )) as Response;
    },

    async download(path, destination, signal) {
      await readResponse(
        files.download(destination, { url: baseUrl + path, headers, signal }),
      );
    },
  };
}
