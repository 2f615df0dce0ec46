import type { Medication } from '../../src/domain/dosing/formulary';
import { createMedication } from '../factories/medications';
import { InMemoryServer } from '../inMemoryServer/InMemoryServer';
import { openTab, press } from './actions';
import { renderApp } from './renderApp';

export async function openDosing(...medications: Partial<Medication>[]) {
  const server = new InMemoryServer();
  server.publish('medication', ...medications.map(createMedication));
  const app = await renderApp({ server });
  await openTab('Dosing');
  return app;
}

export async function pressKeys(text: string) {
  for (const key of text) {
    await press(key === '.' ? 'Decimal point' : key);
  }
}

export async function enterWeight(text: string, unit: 'kg' | 'lb' = 'kg') {
  await press(unit, 'radio');
  await pressKeys(text);
  await press('Next');
}

/** Opens the default rule of the default medication. */
export async function openDose() {
  await press(/^Epinephrine 0.1 mg\/mL/);
  await press(/^Bradycardia/);
}

export function advanceClock(minuteCount: number) {
  const laterMs = Date.now() + minuteCount * 60_000;
  jest.spyOn(Date, 'now').mockReturnValue(laterMs);
}

export async function showDoseAt(
  weight: string,
  ...medications: Partial<Medication>[]
) {
  const app = await openDosing(...medications);
  await enterWeight(weight);
  await openDose();
  return app;
}
