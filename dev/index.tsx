import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { BillingPanel } from './BillingPanel';
import type { PlatformServices } from './platformServices';
import { FakeBilling } from './standIns/FakeBilling';

// Each module imports packages that crash on the other platform.
const platformServices: PlatformServices =
  Platform.OS === 'web'
    ? require('./browserServices').services
    : require('./phoneServices').services;

const billing = new FakeBilling();
const services = { ...platformServices, createBilling: billing.createBilling };

registerRootComponent(() => (
  <>
    <App services={services} />
    <BillingPanel billing={billing} />
  </>
));
