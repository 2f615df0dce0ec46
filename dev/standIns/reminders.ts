import type { RemindersService } from '../../src/services/device/reminders';

const scheduledIds = new Set<string>();

/** Tracks what is scheduled and delivers nothing: a browser cannot schedule notifications. */
export const remindersStandIn: RemindersService = {
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  openSettings: async () => {},
  listScheduledIds: async () => [...scheduledIds],
  async schedule({ id }) {
    scheduledIds.add(id);
  },
  async cancel(id) {
    scheduledIds.delete(id);
  },
  async cancelAll() {
    scheduledIds.clear();
  },
  subscribeToTaps: () => () => {},
};
