import { screen } from '@testing-library/react-native';

import {
  createDoseRule,
  createFixedRule,
  createMedication,
} from '../../factories/medications';
import { createProtocol } from '../../factories/protocols';
import { openTab, press, typeText } from '../../support/actions';
import {
  advanceClock,
  enterWeight,
  openDose,
  openDosing,
  pressKeys,
  showDoseAt,
} from '../../support/dosing';

const epinephrine = createMedication();
const childRule = createDoseRule({
  population: 'Pediatric',
  maxWeightKg: 40,
  isMaxWeightInclusive: false,
});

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

  test('is discarded when its tab is left before Next', async () => {
    await openDosing(epinephrine);
    await pressKeys('12');
    await openTab('Home');
    await openTab('Dosing');

    expect(screen.getByLabelText('Patient weight')).toHaveDisplayValue('');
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

test('a protocol shows its linked doses at the patient’s weight', async () => {
  const protocol = createProtocol();
  const app = await openDosing({
    rules: [
      createDoseRule({ protocolId: protocol.id }),
      createDoseRule({ route: 'ET' }),
    ],
  });
  app.server.publish('protocol', protocol);
  await app.sync();
  await enterWeight('10');
  await openTab('Protocols');
  await press(/^Seizures/);

  expect(
    await screen.findByRole('button', { name: /^Epinephrine/ }),
  ).toHaveTextContent(/IV\/IO0\.1 mg1\.00 mL/);
});
