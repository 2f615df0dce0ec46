import { screen } from '@testing-library/react-native';

import { createFixedRule, createMedication } from '../../factories/medications';
import { answerDialog, openTab, press, typeText } from '../../support/actions';
import {
  advanceClock,
  enterWeight,
  openDose,
  showDoseAt,
} from '../../support/dosing';

const epinephrine = createMedication();

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

describe('Given', () => {
  test('shows the running total', async () => {
    await showDoseAt('10', epinephrine);
    await press('Given');
    advanceClock(4);
    await press('Given');

    expect(await screen.findByText('Total 0.2 mg (2×)')).toBeVisible();
  });

  test('records a double tap once', async () => {
    await showDoseAt('10', epinephrine);
    advanceClock(0);
    await press('Given');
    await press('Given');

    expect(await screen.findByText('Total 0.1 mg')).toBeVisible();
  });

  test('can be undone', async () => {
    await showDoseAt('10', epinephrine);
    await press('Given');
    await press(/^Undo/);

    expect(await screen.findByText('Not given yet')).toBeVisible();
  });

  test('asks for the amount of a range', async () => {
    await showDoseAt('70', {
      rules: [createFixedRule(25, { upperDose: 50, unit: 'mcg' })],
    });
    await press('Given');
    await typeText('Another amount', '37,5');
    await press('Record');

    expect(await screen.findByText('Total 37.5 mcg')).toBeVisible();
  });

  test('starts again for a new patient, whose weight is asked for', async () => {
    await showDoseAt('10', epinephrine);
    await press('Given');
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
  await press('Given');
  await press('Back');
  await press('Back');
  await press('Log (1)');

  expect(screen.getByText('0.1 mg IV/IO')).toBeVisible();
});

test('the medication list shows the time since the last dose', async () => {
  const app = await showDoseAt('10', epinephrine);
  await press('Given');
  advanceClock(4);
  await app.restart();
  await openTab('Dosing');
  await press('Yes, use 10.0 kg');

  expect(await screen.findByText('Given 4 min ago')).toBeVisible();
});
