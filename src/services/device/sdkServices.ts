import type { Services } from '../services';
import { deviceCrypto } from './crypto';
import { deviceDatePicker } from './datePicker';
import { deviceFiles } from './files';
import { deviceKeyValueStorage } from './keyValueStorage';
import { deviceLinks } from './links';
import { deviceLocation } from './location';
import { deviceMap } from './map';
import { deviceNetwork } from './network';
import { deviceReminders } from './reminders';
import { deviceSecrets } from './secrets';
import { deviceWakeLock } from './wakeLock';

/** The device services whose native code is part of the Expo SDK. */
export const sdkServices = {
  crypto: deviceCrypto,
  datePicker: deviceDatePicker,
  files: deviceFiles,
  links: deviceLinks,
  location: deviceLocation,
  map: deviceMap,
  network: deviceNetwork,
  reminders: deviceReminders,
  secrets: deviceSecrets,
  storage: deviceKeyValueStorage,
  wakeLock: deviceWakeLock,
} satisfies Partial<Services>;
