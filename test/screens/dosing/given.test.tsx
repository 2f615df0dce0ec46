import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFixedRule, createMedication } from '../../factories/medications';
import { answerDialog, openTab, press, typeText } from '../../support/actions';
import {
  advanceClock,
  enterWeight,
  openDose,
  openDosing,
  pressKeys,
  showDoseAt,
} from '../../support/dosing';
import { flushTasks } from '../../support/renderApp';

const epinephrine = createMedication();

const findEnabledButton = (name: string | RegExp) =>
  screen.findByRole('button', { name, disabled: false });

async function pressGiven() {
  await findEnabledButton('Given');
  await press('Given');
}

async function pressTwice(name: string | RegExp) {
  const button = await findEnabledButton(name);
  fireEvent.press(button);
  await act(async () => undefined);
  fireEvent.press(button);
  await flushTasks();
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

describe('Given', () => {
  test('shows the running total', async () => {
    await showDoseAt('10', epinephrine);
    await pressGiven();
    advanceClock(4);
    await pressGiven();

    expect(await screen.findByText('Total 0.2 mg (2×)')).toBeVisible();
  });

  test('records a double tap once', async () => {
    await showDoseAt('10', epinephrine);
    await pressTwice('Given');

    expect(await screen.findByText('Total 0.1 mg')).toBeVisible();
  });

  test('can be undone', async () => {
    await showDoseAt('10', epinephrine);
    await pressGiven();
    await press(/^Undo/);

    expect(await screen.findByText('Not given yet')).toBeVisible();
  });

  test('is undone once by a double tap', async () => {
    await showDoseAt('10', epinephrine);
    await pressGiven();
    await pressGiven();
    await screen.findByText('Total 0.2 mg (2×)');
    await pressTwice(/^Undo/);

    expect(await screen.findByText('Total 0.1 mg')).toBeVisible();
  });

  test('ignores the second tap of a double tap on Next', async () => {
    await showDoseAt('10', epinephrine);
    await press(/^Change weight/);
    await pressKeys('20');
    fireEvent.press(screen.getByRole('button', { name: 'Next' }));

    expect(screen.getByRole('button', { name: 'Given' })).toBeDisabled();
  });

  test('asks for the amount of a range', async () => {
    await showDoseAt('70', {
      rules: [createFixedRule(25, { upperDose: 50, unit: 'mcg' })],
    });
    await pressGiven();
    await typeText('Another amount', '37,5');
    await press('Record');

    expect(await screen.findByText('Total 37.5 mcg')).toBeVisible();
  });

  test('starts again for a new patient, whose weight is asked for', async () => {
    await showDoseAt('10', epinephrine);
    await pressGiven();
    await screen.findByText('Total 0.1 mg');
    await press('New patient');
    await answerDialog('New patient');
    await enterWeight('20');
    await openDose();

    expect(screen.getByText('Not given yet')).toBeVisible();
  });
});

test('the call log lists a given dose', async () => {
  await showDoseAt('10', epinephrine);
  await pressGiven();
  await press('Back');
  await press('Back');
  await press('Log (1)');

  expect(screen.getByText('0.1 mg IV/IO')).toBeVisible();
});

test('the medication list shows the time since the last dose', async () => {
  const app = await showDoseAt('10', epinephrine);
  await pressGiven();
  advanceClock(4);
  await app.restart();
  await openTab('Dosing');
  await press('Yes, use 10.0 kg');

  expect(await screen.findByText('Given 4 min ago')).toBeVisible();
});

describe('a call log with no weight, after 30 idle minutes', () => {
  beforeEach(async () => {
    await openDosing({ rules: [createFixedRule(1)] });
    await press('No weight');
    await openDose();
    await pressGiven();
    advanceClock(30);
    await press('Back');
  });

  test('is kept for the same patient', async () => {
    await press('Yes, same patient');
    await press(/^Bradycardia/);

    expect(screen.getByText('Total 1 mg')).toBeVisible();
  });

  test('is closed for a new patient', async () => {
    await press('New patient');
    await press('No weight');
    await openDose();

    expect(screen.getByText('Not given yet')).toBeVisible();
  });
});

test('the weight cannot be changed until an idle patient is confirmed', async () => {
  await showDoseAt('10', epinephrine);
  await pressGiven();
  advanceClock(30);
  await press('Back');

  expect(screen.getByText('Same patient?')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Change weight/ })).toBeNull();
});

test('a call log that cannot be read is reported beside the dose', async () => {
  const app = await openDosing(epinephrine);
  const readSecret = app.device.secrets.get;
  app.device.secrets.get = (key) =>
    key === 'credentials'
      ? readSecret(key)
      : Promise.reject(new Error('The keystore is unavailable'));
  await app.restart();
  await openTab('Dosing');
  await enterWeight('10');
  await openDose();

  expect(screen.getByText('1.00 mL')).toBeVisible();
  expect(screen.getByText('Call log unavailable')).toBeVisible();
});
