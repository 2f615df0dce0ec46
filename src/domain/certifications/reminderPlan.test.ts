import { runInTimeZone } from '../../../test/support/timeZone';
import { addDays } from '../calendarDate';
import { planReminders } from './reminderPlan';

const CERTIFICATION = { id: 'acls', expiresOn: '2027-03-31', reminderDays: 60 };
const NEW_YEAR = new Date('2027-01-01T00:00:00Z');

function planTimes(certification: typeof CERTIFICATION, now: Date) {
  return planReminders([certification], now).map(({ triggerTime }) =>
    new Date(triggerTime).toISOString(),
  );
}

runInTimeZone('America/Chicago');

it('reminds at 09:00 local time at the lead time and at 7 days', () => {
  expect(planTimes(CERTIFICATION, NEW_YEAR)).toEqual([
    '2027-01-30T15:00:00.000Z',
    '2027-03-24T14:00:00.000Z',
  ]);
});

it('omits a reminder in the past', () => {
  expect(planTimes(CERTIFICATION, new Date('2027-03-01T00:00:00Z'))).toEqual([
    '2027-03-24T14:00:00.000Z',
  ]);
});

it('reminds once when the lead time is 7 days', () => {
  const certification = { ...CERTIFICATION, reminderDays: 7 };
  expect(planTimes(certification, NEW_YEAR)).toHaveLength(1);
});

it('keeps the 64 soonest reminders', () => {
  const certifications = Array.from({ length: 70 }, (_, index) => ({
    id: String(index),
    expiresOn: addDays('2027-06-01', -index),
    reminderDays: 7,
  }));
  const reminders = planReminders(certifications, NEW_YEAR);
  expect(reminders.map(({ certification }) => certification)).toEqual(
    certifications.slice(6).reverse(),
  );
});
