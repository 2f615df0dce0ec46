import { InMemoryServer } from '../inMemoryServer/InMemoryServer';

export const DAY_MS = 24 * 60 * 60 * 1000;

/** A server whose provider's trial ended yesterday. */
export function createServerWithExpiredTrial(): InMemoryServer {
  const server = new InMemoryServer();
  server.database.updateAccount(server.provider, {
    trialEndsAt: new Date(Date.now() - DAY_MS).toISOString(),
  });
  return server;
}
