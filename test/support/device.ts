import type { Services } from '../../src/services/services';
import { FakeBilling } from '../../dev/standIns/FakeBilling';
import { createFakeClipboard } from '../fakes/clipboard';
import { createFakeDatePicker } from '../fakes/datePicker';
import { createFakeDocuments } from '../fakes/documents';
import { createFakeFiles } from '../fakes/files';
import { createFakeLocation } from '../fakes/location';
import { createFakeMap } from '../fakes/map';
import { createFakeReminders } from '../fakes/reminders';
import { createFakeWakeLock } from '../fakes/wakeLock';
import type { InMemoryServer } from '../inMemoryServer/InMemoryServer';
import { createCoreServices } from './coreServices';

export type Device = ReturnType<typeof createDevice>;

/** A phone whose every service is a fake. */
export function createDevice(server: InMemoryServer) {
  const coreServices = createCoreServices(server);
  const files = createFakeFiles();
  files.setTransport(coreServices.network.transferFile);
  const billing = new FakeBilling();
  const services = {
    ...coreServices,
    createBilling: billing.createBilling,
    clipboard: createFakeClipboard(),
    datePicker: createFakeDatePicker(),
    documents: createFakeDocuments(),
    files,
    links: {
      open: jest.fn(async (_url: string) => {}),
      shareMessage: jest.fn(async (_message: string) => {}),
    },
    location: createFakeLocation(),
    map: createFakeMap(),
    reminders: createFakeReminders(),
    wakeLock: createFakeWakeLock(),
  } satisfies Services;
  return { ...services, billing };
}
