import { addDays, toLocalInstant } from '../calendarDate';

const FINAL_REMINDER_DAYS = 7;
const REMINDER_TIME = '09:00';
// iOS keeps only the 64 soonest pending notifications of an app.
const MAX_REMINDER_COUNT = 64;

interface Remindable {
  id: string;
  expiresOn: string;
  reminderDays: number;
}

export interface PlannedReminder<Certification> {
  /** Stable across runs, so that scheduling it again replaces it. */
  id: string;
  certification: Certification;
  daysLeft: number;
  triggerTime: number;
}

/** The future reminders, soonest first: at each lead time and at 7 days. */
export function planReminders<Certification extends Remindable>(
  certifications: readonly Certification[],
  now: Date,
): PlannedReminder<Certification>[] {
  return certifications
    .flatMap((certification) =>
      [...new Set([certification.reminderDays, FINAL_REMINDER_DAYS])].map(
        (daysLeft) => ({
          id: `${certification.id}:${daysLeft}`,
          certification,
          daysLeft,
          triggerTime: toLocalInstant(
            addDays(certification.expiresOn, -daysLeft),
            REMINDER_TIME,
          ).getTime(),
        }),
      ),
    )
    .filter((reminder) => reminder.triggerTime > now.getTime())
    .sort((left, right) => left.triggerTime - right.triggerTime)
    .slice(0, MAX_REMINDER_COUNT);
}
