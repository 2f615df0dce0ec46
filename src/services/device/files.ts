import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { getTemporaryDirectory, reserveTemporaryFile } from './temporaryFiles';

/**
 * A file or directory in one user's storage. Persist `path`, never a URI: the
 * iOS container path changes between installs.
 */
export interface UserPath {
  userId: string;
  /** Relative, with `/` separators, such as `attachments/<id>.pdf`. */
  path: string;
}

interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal?: AbortSignal;
}

export interface UploadRequest extends TransferRequest {
  method: 'POST' | 'PUT';
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface TransferResponse {
  status: number;
  body: string;
}

/** Transfers resolve for any HTTP status and reject when no response arrives. */
export interface FilesService {
  /** The URI for an `Image` source or for `upload`. */
  getUri(file: UserPath): string;
  exists(file: UserPath): boolean;
  /** The names of the entries of `directory`; empty when it is missing. */
  list(directory: UserPath): string[];
  copyIn(sourceUri: string, destination: UserPath): Promise<void>;
  /** Sends the file at `sourceUri` as the raw request body. */
  upload(sourceUri: string, request: UploadRequest): Promise<TransferResponse>;
  /** Writes `destination` only after a complete 2xx response. */
  download(
    destination: UserPath,
    request: TransferRequest,
  ): Promise<Pick<TransferResponse, 'status'>>;
  /** Opens the system sheet that previews, saves or sends the file. */
  share(file: UserPath, mimeType: string): Promise<void>;
  shareText(fileName: string, text: string, mimeType: string): Promise<void>;
  /** Does nothing when `file` is missing. */
  delete(file: UserPath): void;
  /** Also deletes the copies of picked documents and shared text. */
  deleteAll(userId: string): void;
}

// expo-file-system reports a non-2xx download only in the error message.
const DOWNLOAD_STATUS_PATTERN = /response has status:? (\d{3})/;

function getUserDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'users', userId);
}

function getFile({ userId, path }: UserPath): File {
  return new File(getUserDirectory(userId), path);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** `write` fills a temporary file, so a failure leaves no partial `destination`. */
async function writeAtomically(
  destination: UserPath,
  write: (temporaryFile: File) => Promise<unknown>,
): Promise<void> {
  const temporaryFile = reserveTemporaryFile('content');
  const temporaryDirectory = temporaryFile.parentDirectory;
  try {
    await write(temporaryFile);
    const file = getFile(destination);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await temporaryFile.move(file, { overwrite: true });
  } finally {
    deleteIfExists(temporaryDirectory);
  }
}

export const deviceFiles: FilesService = {
  getUri: (file) => getFile(file).uri,

  exists: (file) => getFile(file).exists,

  list({ userId, path }) {
    const directory = new Directory(getUserDirectory(userId), path);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  copyIn: (sourceUri, destination) =>
    writeAtomically(destination, (file) => new File(sourceUri).copy(file)),

  upload: (sourceUri, { url, method, headers, signal, onProgress }) =>
    new File(sourceUri).upload(url, {
      httpMethod: method,
      headers,
      signal,
      // An iOS background session waits for connectivity instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress?.(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),

  async download(destination, { url, headers, signal }) {
    try {
      await writeAtomically(destination, (file) =>
        File.downloadFileAsync(url, file, { headers, signal }),
      );
      return { status: 200 };
    } catch (error) {
      const status = DOWNLOAD_STATUS_PATTERN.exec(String(error))?.[1];
      if (status === undefined) throw error;
      return { status: Number(status) };
    }
  },

  share: (file, mimeType) => shareAsync(getFile(file).uri, { mimeType }),

  async shareText(fileName, text, mimeType) {
    const file = reserveTemporaryFile(fileName);
    file.create();
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  delete: (file) => deleteIfExists(getFile(file)),

  deleteAll(userId) {
    deleteIfExists(getUserDirectory(userId));
    deleteIfExists(getTemporaryDirectory());
  },
};
