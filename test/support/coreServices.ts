import { nodeCrypto } from '../fakes/crypto';
import { createFakeKeyValueStorage } from '../fakes/keyValueStorage';
import { createFakeNetwork } from '../fakes/network';
import { createFakeSecrets } from '../fakes/secrets';
import type { Router } from '../inMemoryServer/router';

/** The services that a session needs. They run without React Native. */
export function createCoreServices(server: Router) {
  const network = createFakeNetwork(server);
  return {
    api: { baseUrl: 'http://localhost', adapter: network.adapter },
    crypto: nodeCrypto,
    network,
    secrets: createFakeSecrets(),
    storage: createFakeKeyValueStorage(),
  };
}
