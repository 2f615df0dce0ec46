import { randomUUID } from 'node:crypto';

import {
  type ApiClient,
  type ApiConfig,
  createApiClient,
} from '../../src/services/api/client';
import * as api from '../../src/services/api/generated';
import { InMemoryServer, PASSWORD } from '../inMemoryServer/InMemoryServer';
import { createCoreServices } from '../support/coreServices';
import { createShiftWithNote } from '../sync/syncDevice';
import { startRealServer } from './realServer';

const EARLIER = '2026-01-01T10:00:00Z';
const LATER = '2026-01-01T11:00:00Z';
const SERVER_START_TIMEOUT_MS = 180_000;

const startInMemoryServer = async () => ({
  api: createCoreServices(new InMemoryServer()).api,
  async stop() {},
});

describe.each([
  ['in-memory', startInMemoryServer],
  ['real', startRealServer],
])('the %s server', (_name, startServer) => {
  let server: { api: ApiConfig; stop(): Promise<void> };
  let client: ApiClient;
  let email: string;
  let path: { type: 'shift'; id: string };

  async function signUp(address = `${randomUUID()}@jumpbag.example`) {
    const { data } = await api.signUp({
      client: createApiClient(server.api),
      body: { email: address, password: PASSWORD },
    });
    return createApiClient(server.api, {
      token: data.token,
      onUnauthorized() {},
    });
  }

  const putShift = (note: string, updatedAt: string) =>
    api.putRecord({
      client,
      path,
      body: { ...createShiftWithNote(note), updatedAt },
    });
  const pullPage = async (since?: string) =>
    (await api.pullChanges({ client, query: { since } })).data;

  beforeAll(async () => {
    server = await startServer();
  }, SERVER_START_TIMEOUT_MS);

  afterAll(() => server.stop());

  beforeEach(async () => {
    email = `${randomUUID()}@jumpbag.example`;
    client = await signUp(email);
    path = { type: 'shift', id: randomUUID() };
  });

  test('ignores the case and outer spaces of an e-mail', async () => {
    const { data } = await api.logIn({
      client,
      body: { email: ` ${email.toUpperCase()} `, password: PASSWORD },
    });
    expect(data.user).toMatchObject({
      email,
      agencyId: null,
      role: 'provider',
    });
  });

  test('refuses a wrong password', async () => {
    await expect(
      api.logIn({ client, body: { email, password: 'incorrect' } }),
    ).rejects.toMatchObject({ status: 401, code: 'invalid_credentials' });
  });

  test('refuses a second account for an e-mail', async () => {
    await expect(signUp(email)).rejects.toMatchObject({
      status: 409,
      code: 'email_taken',
    });
  });

  test('refuses a token after sign-out', async () => {
    await api.logOut({ client });
    await expect(pullPage()).rejects.toMatchObject({
      status: 401,
      code: 'unauthorized',
    });
  });

  test('tells a device that its account was deleted', async () => {
    await api.deleteAccount({ client });
    await expect(pullPage()).rejects.toMatchObject({
      status: 401,
      code: 'account_deleted',
    });
  });

  test('lets a provider join a new agency by its code', async () => {
    const { data: agency } = await api.createAgency({
      client: await signUp(),
      body: { name: 'Ridge Fire', region: 'Oregon' },
    });
    const { data } = await api.chooseAgency({
      client,
      body: { joinCode: agency.joinCode },
    });
    expect(data).toMatchObject({ agencyId: agency.id, role: 'provider' });
  });

  test('does not list a new agency', async () => {
    await api.createAgency({
      client,
      body: { name: 'Ridge Fire', region: 'Oregon' },
    });
    expect(
      (await api.searchAgencies({ client, query: { query: 'Ridge' } })).data,
    ).toEqual([]);
  });

  test('sends only the changes after a cursor', async () => {
    const { cursor } = await pullPage();
    await putShift('new', EARLIER);
    expect(await pullPage(cursor)).toMatchObject({
      changes: [{ ...path, record: { note: 'new' } }],
      hasMore: false,
    });
  });

  test('sends a deletion as a null record', async () => {
    await putShift('new', EARLIER);
    const { cursor } = await pullPage();
    await api.deleteRecord({ client, path, query: { updatedAt: LATER } });
    expect((await pullPage(cursor)).changes).toEqual([
      { ...path, record: null },
    ]);
  });

  test('returns the newer record to an older edit', async () => {
    await putShift('newer', LATER);
    expect((await putShift('older', EARLIER)).data).toMatchObject({
      note: 'newer',
    });
  });

  test('refuses an edit that is older than the deletion', async () => {
    await api.deleteRecord({ client, path, query: { updatedAt: LATER } });
    await expect(putShift('older', EARLIER)).rejects.toMatchObject({
      status: 410,
      code: 'record_deleted',
    });
  });

  test('clamps a stamp from the future', async () => {
    const { data } = await putShift('future', '2099-01-01T00:00:00Z');
    expect(Date.parse(data.updatedAt)).toBeLessThanOrEqual(Date.now());
  });

  test('keeps a record from other users', async () => {
    await putShift('private', EARLIER);
    client = await signUp();
    expect((await pullPage()).changes.map(({ type }) => type)).toEqual([
      'account',
    ]);
  });

  test('gives the no-match reply to a user without an agency', async () => {
    const { data } = await api.askAssistant({
      client,
      body: { question: 'aspirin dose' },
    });
    expect(data).toMatchObject({
      text: 'No matching protocol found; consult medical control.',
      citations: [],
    });
  });

  test('returns a narrative that holds the notes', async () => {
    const { data } = await api.generateNarrative({
      client,
      body: { notes: 'Gave aspirin 324 mg by mouth' },
    });
    expect(data.narrative).toContain('aspirin 324 mg');
  });

  test('starts a new account on its trial', async () => {
    expect((await api.getEntitlement({ client })).data).toMatchObject({
      state: 'trial',
      productId: null,
    });
  });
});
