import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { planReminders } from '../domain/certifications/reminderPlan';
import { formatDate } from '../localization/formatDate';
import { i18n } from '../localization/i18n';
import type { Reminder, RemindersService } from '../services/device/reminders';
import { createSerialQueue } from '../services/storage/serialQueue';
import type { RecordOf } from '../services/sync/recordTypes';
import { useServices } from '../store/contexts';
import { useRecords } from './useRecords';
import { useReminderStore } from './useReminderPermission';

function createReminders(
  certifications: readonly RecordOf<'certification'>[],
): Reminder[] {
  return planReminders(certifications, new Date(Date.now())).map(
    ({ id, certification, daysLeft, triggerTime }) => ({
      id,
      certificationId: certification.id,
      triggerTime,
      title: i18n.t('certifications.reminders.title', {
        name: certification.name,
        count: daysLeft,
      }),
      body: i18n.t('certifications.reminders.body', {
        date: formatDate(certification.expiresOn),
      }),
    }),
  );
}

/** Stops at `signal`, so that nothing is scheduled after a sign-out has cancelled everything. */
async function replaceScheduled(
  service: RemindersService,
  reminders: readonly Reminder[],
  signal: AbortSignal,
): Promise<void> {
  const plannedIds = new Set(reminders.map(({ id }) => id));
  for (const id of await service.listScheduledIds()) {
    if (!signal.aborted && !plannedIds.has(id)) {
      await service.cancel(id);
    }
  }
  for (const reminder of reminders) {
    if (!signal.aborted) {
      await service.schedule(reminder);
    }
  }
}

/**
 * Keeps the scheduled reminders equal to the plan after every edit and sync, and
 * on foreground, since the permission and the time zone change outside the app.
 */
export function useReminderReconciliation(
  onOpen: (certificationId: string) => void,
): void {
  const { reminders: service } = useServices();
  const certifications = useRecords('certification');
  const store = useReminderStore();
  const isGranted = useStore(store, (state) => state.permission === 'granted');
  const [enqueue] = useState(createSerialQueue);

  useEffect(() => service.subscribeToTaps(onOpen), [service, onOpen]);

  useEffect(() => {
    const controller = new AbortController();
    function reconcile(): void {
      enqueue(async () => {
        const permission = await service.getPermission();
        store.setState({ permission });
        if (permission === 'granted') {
          const reminders = createReminders(certifications);
          await replaceScheduled(service, reminders, controller.signal);
        }
      }).then(
        () => store.setState({ hasFailed: false }),
        () => store.setState({ hasFailed: true }),
      );
    }
    reconcile();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        reconcile();
      }
    });
    return () => {
      controller.abort();
      subscription.remove();
    };
  }, [service, store, enqueue, certifications, isGranted]);
}
