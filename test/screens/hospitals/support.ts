import { screen } from '@testing-library/react-native';

import type { HospitalRecord } from '../../../src/services/api/generated';
import type { FakeLocation } from '../../fakes/location';
import { InMemoryServer } from '../../inMemoryServer/InMemoryServer';
import { openTab } from '../../support/actions';
import { createDevice } from '../../support/device';
import { flushTasks, renderApp } from '../../support/renderApp';

interface Options {
  location?: Partial<FakeLocation>;
  hasMapsKey?: boolean;
}

export const SEARCH_FIELD = 'City, ZIP code or hospital';

export async function openFinder(
  hospitals: HospitalRecord[],
  { location, hasMapsKey = true }: Options = {},
) {
  const server = new InMemoryServer();
  server.publish('hospital', ...hospitals);
  const device = createDevice(server);
  Object.assign(device.location, location);
  device.map.isConfigured = hasMapsKey;
  const app = await renderApp({ server, device });
  await openTab('Hospitals');
  await flushTasks();
  return app;
}

/** The accessibility labels of the listed hospitals, in order. */
export async function findListedHospitals(): Promise<string[]> {
  const rows = await screen.findAllByRole('button', { name: /straight-line/ });
  return rows.map((row) => row.props.accessibilityLabel);
}
