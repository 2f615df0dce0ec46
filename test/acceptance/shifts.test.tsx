import { screen } from '@testing-library/react-native';

import { toLocalInstant } from '../../src/domain/calendarDate';
import { createShift, getDateFromToday } from '../factories/shifts';
import { press, typeText } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { createServerWith, pickDate } from '../support/userRecords';

it('acceptance check 4: pays five 10-hour shifts as 40 regular and 10 overtime hours', async () => {
  const daysSinceSunday = new Date().getDay();
  const shift = [1, 2, 3, 4, 5].map((weekday) =>
    createShift(getDateFromToday(weekday - daysSinceSunday), 10, { rate: 30 }),
  );
  await renderApp({ server: createServerWith({ shift }) });

  await press(/^Shifts/);
  await press('Pay', 'radio');

  expect(screen.getByLabelText('Regular, 40 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Overtime, 10 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Estimated gross, $1,650.00')).toBeOnTheScreen();
});

it('acceptance check 10: shows a certification that expires in 30 days as expiring and schedules a reminder', async () => {
  const { device } = await renderApp();

  await press(/^Certifications/);
  await press('Add certification');
  await typeText('Name', 'ACLS');
  await pickDate('Expires', getDateFromToday(30));
  await press('Save');

  expect(
    await screen.findByRole('button', { name: /^ACLS, Expiring/ }),
  ).toBeOnTheScreen();
  expect([...device.reminders.scheduled.values()]).toMatchObject([
    {
      title: 'ACLS expires in 7 days',
      triggerTime: toLocalInstant(getDateFromToday(23), '09:00').getTime(),
    },
  ]);
});
