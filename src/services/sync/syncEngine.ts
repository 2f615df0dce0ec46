import { createStore } from 'zustand/vanilla';

import type { ApiClient } from '../api/client';
import { getErrorStatus } from '../api/errors';
import { createSerialQueue } from '../storage/serialQueue';
import {
  applyChanges,
  pullChanges,
  type Replica,
  switchAgency,
} from './pullChanges';
import { pushEdits } from './pushEdits';
import type { RecordOf } from './recordTypes';

interface SyncState {
  isSyncing: boolean;
  /** The fraction received of a pull of several pages. */
  progress: number | null;
  /** Why the last sync failed. */
  error: unknown;
}

/** Runs one sync at a time, push before pull. */
export class SyncEngine {
  readonly state = createStore<SyncState>(() => ({
    isSyncing: false,
    progress: null,
    error: null,
  }));

  private readonly enqueue = createSerialQueue();
  private queuedSync: Promise<void> | undefined;
  private isStopped = false;

  constructor(
    private readonly client: ApiClient,
    private readonly replica: Replica,
  ) {}

  /** Resolves after a sync that starts after this call. A failure is reported in `state`. */
  sync(): Promise<void> {
    this.queuedSync ??= this.enqueue(() => {
      this.queuedSync = undefined;
      return this.runSync();
    });
    return this.queuedSync;
  }

  /** Stores the account that an API call returned, without waiting for a pull. */
  adoptAccount(account: RecordOf<'account'>): Promise<void> {
    return this.enqueue(async () => {
      await switchAgency(this.replica, account.agencyId);
      await applyChanges(this.replica.records, [
        { type: 'account', id: account.id, record: account },
      ]);
    });
  }

  stop(): void {
    this.isStopped = true;
  }

  private async runSync(): Promise<void> {
    if (this.isStopped) {
      return;
    }
    this.state.setState({ isSyncing: true });
    const error = await this.exchangeChanges().then(
      () => null,
      (cause: unknown) => cause,
    );
    this.state.setState({ isSyncing: false, progress: null, error });
  }

  private async exchangeChanges(): Promise<void> {
    const pull = () =>
      pullChanges(this.client, this.replica, (progress) =>
        this.state.setState({ progress }),
      );
    await this.replica.records.loadProtocols();
    try {
      await pushEdits(this.client, this.replica.records);
    } catch (error) {
      // While the server answers, a failed edit must not delay protocol updates.
      if (getErrorStatus(error) !== undefined) {
        await pull();
      }
      throw error;
    }
    await pull();
  }
}
