import type {
  Reminder,
  ReminderPermission,
  RemindersService,
} from '../../src/services/device/reminders';

export interface FakeReminders extends RemindersService {
  scheduled: Map<string, Reminder>;
  permission: ReminderPermission;
  /** The user's answer to the permission prompt. */
  promptResult: ReminderPermission;
  /** Without a subscriber, the tap is held, as on a cold start. */
  tapReminder(certificationId: string): void;
}

export function createFakeReminders(): FakeReminders {
  let tapListener: ((certificationId: string) => void) | undefined;
  const pendingTaps: string[] = [];

  const fake: FakeReminders = {
    scheduled: new Map(),
    permission: 'undetermined',
    promptResult: 'granted',
    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === 'undetermined') {
        fake.permission = fake.promptResult;
      }
      return fake.permission;
    },
    openSettings: jest.fn(async () => {}),
    listScheduledIds: async () => [...fake.scheduled.keys()],
    async schedule(reminder) {
      fake.scheduled.set(reminder.id, reminder);
    },
    async cancel(id) {
      fake.scheduled.delete(id);
    },
    async cancelAll() {
      fake.scheduled.clear();
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      pendingTaps.splice(0).forEach((id) => listener(id));
      return () => {
        tapListener = undefined;
      };
    },
    tapReminder(certificationId) {
      if (tapListener) {
        tapListener(certificationId);
      } else {
        pendingTaps.push(certificationId);
      }
    },
  };
  return fake;
}
