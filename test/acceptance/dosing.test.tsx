import { screen } from '@testing-library/react-native';

import { createMedication } from '../factories/medications';
import { enterWeight, openDose, openDosing } from '../support/dosing';

beforeEach(() => openDosing(createMedication()));

test('acceptance check 1: caps the dose at the maximum', async () => {
  await enterWeight('60');
  await openDose();

  expect(screen.getByLabelText('Dose, 0.5 mg')).toHaveTextContent(/0\.5 mg/);
  expect(screen.getByText('5.00 mL')).toBeVisible();
  expect(screen.getByText('Max dose applied')).toBeVisible();
});

test('acceptance check 2: converts a weight in pounds', async () => {
  await enterWeight('22', 'lb');
  await openDose();

  expect(screen.getByText('10.0 kg')).toBeVisible();
  expect(screen.getByText('0.1 mg')).toBeVisible();
  expect(screen.getByText('1.00 mL')).toBeVisible();
  expect(screen.queryByText('Max dose applied')).toBeNull();
});

test('acceptance check 3: rejects a weight out of range', async () => {
  await enterWeight('400');

  expect(screen.getByRole('alert')).toHaveTextContent(/0\.5 to 300 kg/);
  expect(screen.queryByText(/mg/)).toBeNull();
});
