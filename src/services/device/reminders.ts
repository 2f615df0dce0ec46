import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

export interface Reminder {
  id: string;
  certificationId: string;
  /** Milliseconds since the epoch. iOS rejects a time in the past. */
  triggerTime: number;
  title: string;
  body: string;
}

export interface RemindersService {
  getPermission(): Promise<ReminderPermission>;
  /** Prompts if the system still allows it. */
  requestPermission(): Promise<ReminderPermission>;
  openSettings(): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Replaces the scheduled reminder that has the same `id`. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes scheduled and delivered reminders, for sign-out and account deletion. */
  cancelAll(): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (certificationId: string) => void): () => void;
}

const CHANNEL_ID = 'certifications';

// Without a handler, a reminder that is due while the app is open is discarded.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android needs the channel before the permission prompt. It is a no-op on iOS. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Certification reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

// Android 13 reports the status "denied" before the first prompt, so `canAskAgain` decides.
function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): ReminderPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

export const deviceReminders: RemindersService = {
  async getPermission() {
    return toPermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    await createChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  openSettings: () => Linking.openSettings(),

  async listScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  async schedule({ id, certificationId, triggerTime, title, body }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { certificationId } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: triggerTime,
        channelId: CHANNEL_ID,
      },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  subscribeToTaps(listener) {
    function handleResponse(
      response: Notifications.NotificationResponse | null,
    ): void {
      const certificationId =
        response?.notification.request.content.data?.certificationId;
      if (typeof certificationId === 'string') {
        Notifications.clearLastNotificationResponse();
        listener(certificationId);
      }
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription =
      Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
