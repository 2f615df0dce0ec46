import { registerRootComponent, requireOptionalNativeModule } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import type { NativeStore } from './src/services/billing/nativeStore';
import { StoreBilling } from './src/services/billing/storeBilling';
import { deviceClipboard } from './src/services/device/clipboard';
import { deviceDocuments } from './src/services/device/documents';
import { sdkServices } from './src/services/device/sdkServices';
import type { Services } from './src/services/services';

const baseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!baseUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');
}

const nativeStore = requireOptionalNativeModule<NativeStore>('StoreBilling');

const services: Services = {
  ...sdkServices,
  api: { baseUrl },
  clipboard: deviceClipboard,
  createBilling: (session) => new StoreBilling(nativeStore, session),
  documents: deviceDocuments,
};

registerRootComponent(() => createElement(App, { services }));
