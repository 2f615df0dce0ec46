import { getErrorStatus } from '../api/errors';
import type { FileTransfer } from '../api/fileTransfer';
import type { FilesService, UserPath } from '../device/files';

const DIRECTORY = 'originalPages';
const EXTENSION = '.webp';
const PARALLEL_DOWNLOAD_COUNT = 3;

/** One user's copies of manual page images. An image never changes under its id. */
export class PageImageCache {
  private readonly downloads = new Map<string, Promise<void>>();
  private readonly retainCounts = new Map<string, number>();
  private controller = new AbortController();

  constructor(
    private readonly files: FilesService,
    private readonly transfer: FileTransfer,
    private readonly userId: string,
  ) {}

  findUri(fileId: string): string | undefined {
    const file = this.getFile(fileId);
    return this.files.exists(file) ? this.files.getUri(file) : undefined;
  }

  /** Downloads the image unless it is on the device. */
  async loadUri(fileId: string): Promise<string> {
    if (!this.findUri(fileId)) await this.download(fileId);
    return this.files.getUri(this.getFile(fileId));
  }

  /** Keeps an image that is on screen, such as a draft's, until the result is called. */
  retain(fileId: string): () => void {
    const addCount = (change: number) =>
      void this.retainCounts.set(
        fileId,
        (this.retainCounts.get(fileId) ?? 0) + change,
      );
    addCount(1);
    return () => addCount(-1);
  }

  /**
   * Deletes the images outside `fileIds` and downloads the missing ones. Rejects
   * when the server is unreachable; a later call continues from there.
   */
  async reconcile(
    fileIds: ReadonlySet<string>,
    signal: AbortSignal,
  ): Promise<void> {
    const storedIds = new Set(
      this.files
        .list({ userId: this.userId, path: DIRECTORY })
        .map((name) => name.replace(EXTENSION, '')),
    );
    for (const fileId of storedIds) {
      if (!fileIds.has(fileId) && !this.retainCounts.get(fileId)) {
        this.files.delete(this.getFile(fileId));
      }
    }
    const queue = [...fileIds].filter((fileId) => !storedIds.has(fileId));
    await Promise.all(
      Array.from({ length: PARALLEL_DOWNLOAD_COUNT }, () =>
        this.drainQueue(queue, signal),
      ),
    );
  }

  /** After this, no download recreates the directory of a user who has signed out. */
  cancelDownloads(): void {
    this.controller.abort();
    this.controller = new AbortController();
  }

  private async drainQueue(queue: string[], signal: AbortSignal) {
    for (let id = queue.pop(); id && !signal.aborted; id = queue.pop()) {
      await this.loadUri(id).catch((error: unknown) => {
        // The protocol was retired after the last sync.
        if (getErrorStatus(error) !== 404) throw error;
      });
    }
  }

  private getFile(fileId: string): UserPath {
    return { userId: this.userId, path: `${DIRECTORY}/${fileId}${EXTENSION}` };
  }

  private download(fileId: string): Promise<void> {
    const pendingDownload = this.downloads.get(fileId);
    if (pendingDownload) return pendingDownload;
    const download = this.transfer
      .download(
        `/manual-pages/${fileId}`,
        this.getFile(fileId),
        this.controller.signal,
      )
      .finally(() => this.downloads.delete(fileId));
    this.downloads.set(fileId, download);
    return download;
  }
}
