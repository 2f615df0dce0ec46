import { screen } from '@testing-library/react-native';

import {
  createDoseRule,
  createFixedRule,
  createMedication,
} from '../../factories/medications';
import { answerDialog, openTab, press, typeText } from '../../support/actions';
import {
  enterWeight,
  openDose,
  openDosing,
  pressKeys,
} from '../../support/dosing';

const epinephrine = createMedication();
const childRule = createDoseRule({
  population: 'Pediatric',
  maxWeightKg: 40,
  isMaxWeightInclusive: false,
});

function advanceClock(minuteCount: number) {
  const laterMs = Date.now() + minuteCount * 60_000;
  jest.spyOn(Date, 'now').mockReturnValue(laterMs);
}

async function showDoseAt(
  weight: string,
  ...medications: Parameters<typeof openDosing>
) {
  const app = await openDosing(...medications);
  await enterWeight(weight);
  await openDose();
  return app;
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

describe('the weight', () => {
  test('with two decimal points is an error', async () => {
    await openDosing(epinephrine);
    await enterWeight('1.2.5');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter one number/);
  });

  test('when changed, recalculates the open dose', async () => {
    await showDoseAt('10', epinephrine);
    await press(/^Change weight/);
    await enterWeight('20');

    expect(screen.getByText('2.00 mL')).toBeVisible();
  });

  test('when half retyped, does not bring back the old dose', async () => {
    await showDoseAt('10', epinephrine);
    await press(/^Change weight/);
    await pressKeys('2');
    await press('Back');

    expect(screen.queryByText('1.00 mL')).toBeNull();
  });

  test('must be confirmed after 30 idle minutes', async () => {
    await openDosing(epinephrine);
    await enterWeight('10');
    advanceClock(30);
    await press(/^Epinephrine/);
    expect(screen.queryByText('1.00 mL')).toBeNull();

    await press('Yes, use 10.0 kg');

    expect(screen.getByText('1.00 mL')).toBeVisible();
  });

  test('needs no confirmation while it is in use', async () => {
    await openDosing(epinephrine);
    await enterWeight('10');
    advanceClock(20);
    await press(/^Epinephrine/);
    advanceClock(20);
    await press(/^Bradycardia/);

    expect(screen.getByText('1.00 mL')).toBeVisible();
  });

  test('survives a restart in airplane mode, once confirmed', async () => {
    const app = await openDosing(epinephrine);
    await enterWeight('10');
    await app.setOnline(false);
    await app.restart();
    await openTab('Dosing');
    await press('Yes, use 10.0 kg');
    await openDose();

    expect(screen.getByText('1.00 mL')).toBeVisible();
  });

  test('can be skipped for a fixed dose, which names its population', async () => {
    await openDosing({ rules: [createFixedRule(1)] });
    await press('No weight');
    await openDose();

    expect(screen.getByText('10.00 mL')).toBeVisible();
    expect(screen.getByText('Adult')).toBeVisible();
  });

  test('is asked for by a fixed dose with a band', async () => {
    await openDosing({ rules: [createFixedRule(1, { minWeightKg: 40 })] });
    await press('No weight');
    await openDose();

    expect(screen.getByLabelText('Patient weight')).toBeVisible();
    expect(screen.queryByText('10.00 mL')).toBeNull();
  });
});

describe('a weight outside the band', () => {
  test('is not offered the dose', async () => {
    await openDosing({ rules: [childRule] });
    await enterWeight('40');
    await press(/^Epinephrine/);

    expect(screen.getByText(/Under 40 kg/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Bradycardia/ })).toBeNull();
  });

  test('replaces an open result and names the band', async () => {
    await showDoseAt('10', { rules: [childRule] });
    await press(/^Change weight/);
    await enterWeight('50');

    expect(screen.getByText('No dose for 50.0 kg')).toBeVisible();
    expect(screen.getByText(/Under 40 kg/)).toBeVisible();
  });
});

describe('the result', () => {
  test('of an adult dose points a child’s weight to the pediatric dose', async () => {
    await openDosing({ rules: [createFixedRule(1), childRule] });
    await enterWeight('10');
    await press(/^Epinephrine/);
    await press(/^Bradycardia.*Adult/);
    await press(/See the dose for 10.0 kg/);

    expect(screen.getByText('1.00 mL')).toBeVisible();
  });

  test('repeats the vial of a drug stocked in two concentrations', async () => {
    await showDoseAt('10', epinephrine, { concentrationMgPerMl: 1 });

    expect(screen.getByText('Check the vial: 0.1 mg/mL')).toBeVisible();
  });

  test('gives a volume under 0.1 mL to two significant digits', async () => {
    await showDoseAt('1.45', { rules: [createDoseRule({ dosePerKg: 0.001 })] });

    expect(screen.getByText('Too small to measure reliably')).toBeVisible();
    expect(screen.getByText('The volume is 0.015 mL.')).toBeVisible();
  });

  test('keeps the screen awake until it is left', async () => {
    const { device } = await showDoseAt('10', epinephrine);
    expect(device.wakeLock.heldTags.size).toBe(1);

    await press('Back');

    expect(device.wakeLock.heldTags.size).toBe(0);
  });

  test('disappears when a sync removes its rule', async () => {
    const app = await showDoseAt('10', epinephrine);
    const rules = [createDoseRule({ indication: 'Cardiac arrest' })];
    app.server.publish(
      'medication',
      createMedication({ id: epinephrine.id, rules }),
    );
    await app.sync();

    expect(await screen.findByText('The formulary has changed')).toBeVisible();
  });
});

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

test('a medication is found by its brand name', async () => {
  await openDosing(epinephrine, { name: 'Midazolam' });
  await press('No weight');
  await typeText('Drug, brand or indication', 'versed');

  expect(screen.getByText('Midazolam')).toBeVisible();
  expect(screen.queryByText('Epinephrine')).toBeNull();
});

test('the patient sheet lists the doses for the weight by indication', async () => {
  const adultRule = createFixedRule(5, {
    indication: 'Agitation',
    minWeightKg: 40,
  });
  await openDosing(epinephrine, { name: 'Midazolam', rules: [adultRule] });
  await enterWeight('10');
  await press('Patient sheet');

  expect(screen.getByRole('heading', { name: 'Bradycardia' })).toBeVisible();
  expect(screen.getByText('1.00 mL')).toBeVisible();
  expect(screen.queryByText(/Midazolam/)).toBeNull();
});

test('the call log lists a given dose', async () => {
  await showDoseAt('10', epinephrine);
  await press('Given');
  await press('Back');
  await press('Back');
  await press('Log (1)');

  expect(screen.getByText('0.1 mg IV/IO')).toBeVisible();
});

test('a medication found on Home opens its indications', async () => {
  await openDosing(epinephrine);
  await openTab('Home');
  await typeText(/^Search/, 'adrenalin');
  await press(/^Epinephrine/);

  expect(screen.getByText('0.01 mg/kg')).toBeVisible();
});
