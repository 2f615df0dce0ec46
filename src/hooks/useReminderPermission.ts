import { createStore, useStore } from 'zustand';

import type { ReminderPermission } from '../services/device/reminders';
import { useServices } from '../store/contexts';
import { defineSessionState } from '../store/sessionState';

interface ReminderState {
  /** Null until the system has answered. */
  permission: ReminderPermission | null;
  /** Whether the last attempt to schedule reminders failed. */
  hasFailed: boolean;
}

export const useReminderStore = defineSessionState(() =>
  createStore<ReminderState>(() => ({ permission: null, hasFailed: false })),
);

export function useReminderPermission() {
  const { reminders } = useServices();
  const store = useReminderStore();
  return {
    ...useStore(store),
    openSettings: reminders.openSettings,
    requestPermission: () =>
      reminders.requestPermission().then(
        (permission) => store.setState({ permission }),
        () => store.setState({ hasFailed: true }),
      ),
  };
}
