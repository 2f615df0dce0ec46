import { screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';

import type { MedicationDetail } from '../../../src/services/api/generated';
import { createDoseRule, createMedication } from '../../factories/medications';
import { InMemoryServer } from '../../inMemoryServer/InMemoryServer';
import { answerDialog, press, typeText } from '../../support/actions';
import { renderApp } from '../../support/renderApp';

const rule = createDoseRule();
const verified = createMedication({ rules: [rule] });

async function openFormulary(overrides: Partial<MedicationDetail> = {}) {
  const detail: MedicationDetail = {
    id: verified.id,
    status: 'verified',
    revision: 2,
    latest: verified,
    verified,
    hasDraft: false,
    gaps: [],
    tenfoldChanges: [],
    ...overrides,
  };
  const server = new InMemoryServer();
  const writtenBodies: unknown[] = [];
  const recordWrite = ({ body }: { body: unknown }) => {
    writtenBodies.push(body);
    return detail;
  };
  server.route('GET /medications', () => [
    { ...detail.latest, ...detail, ruleCount: 1 },
  ]);
  server.route('GET /medications/:id', () => ({ ...detail }));
  server.route('POST /medications', recordWrite);
  server.route('PUT /medications/:id', recordWrite);
  server.route('POST /medications/:id/verify', recordWrite);
  await renderApp({ server, user: server.admin });
  await press(/^Admin console/);
  await press(/^Formulary/);
  return { server, detail, writtenBodies, recordWrite };
}

async function openRuleEditor() {
  await press(/^Epinephrine/);
  await press('Edit');
  await press(/^Bradycardia/);
}

test('a new medication in mcg is saved with its concentration in mg', async () => {
  const { writtenBodies } = await openFormulary();
  await press('Add a medication');
  await typeText('Generic name', 'Fentanyl');
  await press('mcg', 'checkbox');
  await typeText('Concentration', '50');
  await press('Add a dose');
  await typeText('Indication', 'Pain');
  await typeText('Route', 'IN');
  await typeText('Dose', '1,5');
  await press('Done');
  await press('Save draft');

  expect(writtenBodies).toMatchObject([
    { concentrationMgPerMl: 0.05, rules: [{ unit: 'mcg', dosePerKg: 1.5 }] },
  ]);
});

test('the editor previews the dose as it is typed', async () => {
  await openFormulary();
  await openRuleEditor();
  await typeText('Dose', '0.015');

  expect(screen.getByText('3.75 mL')).toBeVisible();
});

test('a swipe back is disabled while a dose is being edited', async () => {
  await openFormulary();
  await openRuleEditor();

  expect(
    screen.UNSAFE_getAllByType(ScreenStackItem).at(-1)?.props.gestureEnabled,
  ).toBe(false);
});

test('a malformed maximum is an error, not an absent maximum', async () => {
  await openFormulary();
  await openRuleEditor();
  await typeText('Maximum dose', '0.5 mg');
  await press('Done');

  expect(await screen.findByText('Enter one number, like 12.5.')).toBeVisible();
});

test('a stale save keeps the entries, which can replace the other version', async () => {
  const { server, detail, writtenBodies, recordWrite } = await openFormulary();
  await openRuleEditor();
  await typeText('Dose', '0.02');
  await press('Done');
  detail.revision = 3;
  server.failRoute('PUT /medications/:id', 409, 'stale_write');
  await press('Save draft');
  await screen.findByText('Another admin changed this');

  server.route('PUT /medications/:id', recordWrite);
  await press('Replace with mine');

  expect(writtenBodies).toMatchObject([
    { revision: 3, rules: [{ dosePerKg: 0.02 }] },
  ]);
});

describe('a draft with a tenfold change', () => {
  const draft = {
    hasDraft: true,
    latest: createMedication({
      id: verified.id,
      rules: [{ ...rule, dosePerKg: 0.1 }],
    }),
    tenfoldChanges: ['0.1 mg/kg instead of 0.01 mg/kg.'],
  };

  test('shows the verified dose beside the new one', async () => {
    await openFormulary(draft);
    await press(/^Epinephrine/);

    expect(await screen.findByText('0.1 mg/kg')).toBeVisible();
    expect(screen.getByText('Was: 0.01 mg/kg')).toBeVisible();
  });

  test('is verified only after the change is confirmed', async () => {
    const { writtenBodies } = await openFormulary(draft);
    await press(/^Epinephrine/);
    expect(
      await screen.findByRole('button', { name: 'Verify' }),
    ).toBeDisabled();

    await press(/I checked this/, 'switch');
    await press('Verify');
    await answerDialog('Verify');

    expect(writtenBodies).toEqual([
      { revision: 2, isTenfoldChangeConfirmed: true },
    ]);
  });
});
