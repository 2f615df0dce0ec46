import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';

import { sdkServices } from '../src/services/device/sdkServices';
import { getApiBaseUrl } from './apiAddress';
import type { PlatformServices } from './platformServices';
import { expoGoStandIns } from './standIns/expoGo';

const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);

export const services: PlatformServices = {
  ...sdkServices,
  api: { baseUrl: getApiBaseUrl(hostname) },
  // Importing these adapters crashes Expo Go, which lacks their native code.
  ...(isRunningInExpoGo()
    ? expoGoStandIns
    : {
        clipboard: require('../src/services/device/clipboard').deviceClipboard,
        documents: require('../src/services/device/documents').deviceDocuments,
      }),
};
