import { createStore } from 'zustand/vanilla';

import { memoizeSuccess } from '../storage/memoizeSuccess';
import { createSerialQueue } from '../storage/serialQueue';
import type { Table } from '../storage/table';
import {
  type Edit,
  getEntryKey,
  getVisibleRecord,
  isEmptyEntry,
  type RecordEntry,
} from './recordEntry';
import {
  EMPTY_RECORD_LISTS,
  type RecordLists,
  type RecordType,
} from './recordTypes';

interface RecordState {
  records: RecordLists;
  edits: readonly Edit[];
  areProtocolsLoaded: boolean;
}

/** Protocols have their own table, so that startup does not wait for them. */
interface RecordTables {
  protocols: Table<RecordEntry>;
  others: Table<RecordEntry>;
}

type EntryUpdate = (entries: ReadonlyMap<string, RecordEntry>) => RecordEntry[];

/** The device's copy of the synced records. Memory changes only after storage has. */
export class RecordStore {
  readonly state = createStore<RecordState>(() => ({
    records: EMPTY_RECORD_LISTS,
    edits: [],
    areProtocolsLoaded: false,
  }));

  private readonly entries = new Map<string, RecordEntry>();
  private readonly enqueue = createSerialQueue();

  constructor(private readonly tables: RecordTables) {}

  async loadEssentials(): Promise<void> {
    this.publish([...(await this.tables.others.readAll()).values()]);
  }

  readonly loadProtocols = memoizeSuccess(async () => {
    this.publish([...(await this.tables.protocols.readAll()).values()]);
    this.state.setState({ areProtocolsLoaded: true });
  });

  /** Stores the entries that `update` returns. No other update runs in between. */
  update(update: EntryUpdate): Promise<void> {
    return this.enqueue(async () => {
      const changedEntries = update(this.entries);
      const isProtocol = (entry: RecordEntry) =>
        entry.synced.type === 'protocol';
      await this.write(
        this.tables.others,
        changedEntries.filter((entry) => !isProtocol(entry)),
      );
      await this.write(
        this.tables.protocols,
        changedEntries.filter(isProtocol),
      );
    });
  }

  private async write(
    table: Table<RecordEntry>,
    entries: RecordEntry[],
  ): Promise<void> {
    await table.remove(
      entries.filter(isEmptyEntry).map((entry) => getEntryKey(entry.synced)),
    );
    await table.write(
      entries
        .filter((entry) => !isEmptyEntry(entry))
        .map((entry) => [getEntryKey(entry.synced), entry]),
    );
    this.publish(entries);
  }

  /** Rebuilds only the lists of the changed types, so the others keep their identity. */
  private publish(changedEntries: RecordEntry[]): void {
    if (changedEntries.length === 0) {
      return;
    }
    const changedLists: Partial<Record<RecordType, unknown[]>> = {};
    for (const entry of changedEntries) {
      changedLists[entry.synced.type] = [];
      if (isEmptyEntry(entry)) {
        this.entries.delete(getEntryKey(entry.synced));
      } else {
        this.entries.set(getEntryKey(entry.synced), entry);
      }
    }
    const edits: Edit[] = [];
    for (const entry of this.entries.values()) {
      const record = getVisibleRecord(entry);
      if (record) {
        changedLists[entry.synced.type]?.push(record);
      }
      if (entry.edit) {
        edits.push(entry.edit);
      }
    }
    this.state.setState(({ records }) => ({
      records: { ...records, ...changedLists } as RecordLists,
      edits,
    }));
  }
}
