import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import type { Table } from '../storage/table';

const CHECKPOINT_KEY = 'checkpoint';

export const checkpointSchema = v.object({
  cursor: v.nullable(v.string()),
  /** The agency whose records are on the device. */
  agencyId: v.nullable(v.string()),
  /** When a pull last completed, on the device's clock. */
  lastSyncedAtMs: v.nullable(v.number()),
  /** Server time minus device time. */
  clockOffsetMs: v.number(),
});

export type Checkpoint = v.InferOutput<typeof checkpointSchema>;

/** How far the device's copy has followed the server. */
export class CheckpointStore {
  readonly state = createStore<Checkpoint>(() => ({
    cursor: null,
    agencyId: null,
    lastSyncedAtMs: null,
    clockOffsetMs: 0,
  }));

  constructor(private readonly table: Table<Checkpoint>) {}

  async load(): Promise<void> {
    this.state.setState((await this.table.readAll()).get(CHECKPOINT_KEY) ?? {});
  }

  async update(changes: Partial<Checkpoint>): Promise<void> {
    this.state.setState(changes);
    await this.table.write([[CHECKPOINT_KEY, this.state.getState()]]);
  }

  /**
   * The server read its clock between the request and the response. The offset
   * moves only as far as that interval requires, so a slow response cannot skew it.
   */
  estimateClockOffset(serverTime: string, sentAtMs: number): number {
    const minOffsetMs = Date.parse(serverTime) - Date.now();
    const maxOffsetMs = Date.parse(serverTime) - sentAtMs;
    const { clockOffsetMs } = this.state.getState();
    return Math.min(Math.max(clockOffsetMs, minOffsetMs), maxOffsetMs);
  }

  getServerTimeMs(): number {
    return Date.now() + this.state.getState().clockOffsetMs;
  }
}
