import type { Services } from '../src/services/services';

/** Billing is a fake on every platform. */
export type PlatformServices = Omit<Services, 'createBilling'>;
