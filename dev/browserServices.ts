import { deviceCrypto } from '../src/services/device/crypto';
import { deviceKeyValueStorage } from '../src/services/device/keyValueStorage';
import { deviceNetwork } from '../src/services/device/network';
import { getApiBaseUrl } from './apiAddress';
import type { PlatformServices } from './platformServices';
import { clipboardStandIn } from './standIns/clipboard';
import { datePickerStandIn } from './standIns/datePicker';
import { documentsStandIn } from './standIns/documents';
import { filesStandIn } from './standIns/files';
import { locationStandIn } from './standIns/location';
import { mapStandIn } from './standIns/map';
import { remindersStandIn } from './standIns/reminders';

export const services: PlatformServices = {
  api: { baseUrl: getApiBaseUrl(window.location.hostname) },
  crypto: deviceCrypto,
  storage: deviceKeyValueStorage,

  clipboard: clipboardStandIn,
  datePicker: datePickerStandIn,
  documents: documentsStandIn,
  files: filesStandIn,
  links: {
    open: async (url) => window.open(url, '_blank', 'noopener'),
    shareMessage: (message) => navigator.clipboard.writeText(message),
  },
  location: locationStandIn,
  map: mapStandIn,
  network: {
    ...deviceNetwork,
    // In Chromium, NetInfo does not listen to these events.
    subscribe(listener) {
      const subscription = new AbortController();
      const reportState = () => listener(navigator.onLine);
      window.addEventListener('online', reportState, subscription);
      window.addEventListener('offline', reportState, subscription);
      reportState();
      return () => subscription.abort();
    },
  },
  reminders: remindersStandIn,
  secrets: {
    get: async (key) => localStorage.getItem(`secret.${key}`),
    set: async (key, value) => localStorage.setItem(`secret.${key}`, value),
    delete: async (key) => localStorage.removeItem(`secret.${key}`),
  },
  wakeLock: { acquire: async () => {}, release: async () => {} },
};
