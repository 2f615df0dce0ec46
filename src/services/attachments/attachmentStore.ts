import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type Attachment,
  getAttachmentUri,
  parseFileName,
  toFileName,
  toSharedFileName,
} from '../../domain/certifications/attachments';
import { getErrorStatus } from '../api/errors';
import type { FileTransfer } from '../api/fileTransfer';
import type { FilesService, UserPath } from '../device/files';
import { createSerialQueue } from '../storage/serialQueue';
import { StorageError } from '../storage/table';

/**
 * `pending` is the upload queue, and holds the only copy of its files. `cached`
 * holds files that the server has. `shared` holds the copy last given to
 * another app, under the user's name for it.
 */
type Directory = 'pending' | 'cached' | 'shared';

// Repeating the request cannot change these responses.
const REJECTION_STATUSES = [413, 422];

interface AttachmentState {
  pendingIds: readonly string[];
  /** Refused by the server. They stay pending, and the next session tries again. */
  rejectedIds: readonly string[];
}

export function createAttachmentState(): StoreApi<AttachmentState> {
  return createStore<AttachmentState>(() => ({
    pendingIds: [],
    rejectedIds: [],
  }));
}

/** The device's copies of one user's attachments. */
export class AttachmentStore {
  private readonly enqueue = createSerialQueue();

  constructor(
    private readonly files: FilesService,
    private readonly userId: string,
    readonly state: StoreApi<AttachmentState>,
  ) {}

  /** Reads the upload queue from the file system into `state`. */
  refreshPendingIds(): void {
    const pendingIds = this.listAttachments('pending').map(({ id }) => id);
    this.state.setState({ pendingIds });
  }

  async add(attachment: Attachment, sourceUri: string): Promise<void> {
    await this.files
      .copyIn(sourceUri, this.getPath('pending', attachment))
      .catch((cause: unknown) => {
        throw new StorageError(`Copying attachment ${attachment.id} failed`, {
          cause,
        });
      });
    this.refreshPendingIds();
  }

  remove(attachment: Attachment): void {
    this.files.delete(this.getPath('pending', attachment));
    this.files.delete(this.getPath('cached', attachment));
    this.refreshPendingIds();
  }

  /** Deletes the cached files of entries that were deleted on another device. */
  evictAllExcept(attachmentIds: ReadonlySet<string>): void {
    for (const attachment of this.listAttachments('cached')) {
      if (!attachmentIds.has(attachment.id)) {
        this.files.delete(this.getPath('cached', attachment));
      }
    }
  }

  /** Tries every pending file. Resolves to false when one has to be retried. */
  uploadPending(transfer: FileTransfer, signal: AbortSignal): Promise<boolean> {
    return this.enqueue(async () => {
      let isComplete = true;
      for (const attachment of this.listAttachments('pending')) {
        const { rejectedIds } = this.state.getState();
        if (signal.aborted || rejectedIds.includes(attachment.id)) {
          continue;
        }
        try {
          await this.upload(attachment, transfer, signal);
        } catch (error) {
          if (REJECTION_STATUSES.includes(getErrorStatus(error) ?? 0)) {
            this.state.setState({
              rejectedIds: [...rejectedIds, attachment.id],
            });
          } else {
            isComplete = false;
          }
        }
      }
      return isComplete;
    });
  }

  /** The URI of a copy on the device, which is downloaded if there is none. */
  async fetchUri(
    attachment: Attachment,
    transfer: FileTransfer,
  ): Promise<string> {
    const pendingPath = this.getPath('pending', attachment);
    const cachedPath = this.getPath('cached', attachment);
    if (this.files.exists(pendingPath)) {
      return this.files.getUri(pendingPath);
    }
    if (!this.files.exists(cachedPath)) {
      await transfer.download(getAttachmentUri(attachment), cachedPath);
    }
    return this.files.getUri(cachedPath);
  }

  async share(uri: string, name: string, mimeType: string): Promise<void> {
    for (const fileName of this.files.list(this.getDirectory('shared'))) {
      this.files.delete(this.getFile('shared', fileName));
    }
    const sharedPath = this.getFile('shared', toSharedFileName(name, mimeType));
    await this.files.copyIn(uri, sharedPath);
    await this.files.share(sharedPath, mimeType);
  }

  private async upload(
    attachment: Attachment,
    transfer: FileTransfer,
    signal: AbortSignal,
  ): Promise<void> {
    const pendingPath = this.getPath('pending', attachment);
    const sourceUri = this.files.getUri(pendingPath);
    await transfer.upload({
      method: 'PUT',
      path: getAttachmentUri(attachment),
      sourceUri,
      mimeType: attachment.mimeType,
      signal,
    });
    // The user can remove the attachment, or the account, during the upload.
    if (this.files.exists(pendingPath)) {
      await this.files.copyIn(sourceUri, this.getPath('cached', attachment));
      this.files.delete(pendingPath);
      this.refreshPendingIds();
    }
  }

  private listAttachments(directory: Directory): Attachment[] {
    return this.files
      .list(this.getDirectory(directory))
      .flatMap((fileName) => parseFileName(fileName) ?? []);
  }

  private getDirectory(directory: Directory): UserPath {
    return { userId: this.userId, path: `attachments/${directory}` };
  }

  private getFile(directory: Directory, fileName: string): UserPath {
    const { userId, path } = this.getDirectory(directory);
    return { userId, path: `${path}/${fileName}` };
  }

  private getPath(directory: Directory, attachment: Attachment): UserPath {
    return this.getFile(directory, toFileName(attachment));
  }
}
