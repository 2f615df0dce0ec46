import { createProtocol } from '../factories/protocols';
import { InMemoryServer } from '../inMemoryServer/InMemoryServer';
import { createSyncDevice, type SyncDevice } from './syncDevice';

const PROTOCOL_COUNT = 250;

let server: InMemoryServer;
let phone: SyncDevice;

const getProtocols = () => phone.getState().records.protocol;
const findProtocolKey = () =>
  [...phone.storage.values.keys()].find((key) => key.includes(':protocol:'))!;

beforeEach(async () => {
  server = new InMemoryServer();
  server.publish(
    'protocol',
    ...Array.from({ length: PROTOCOL_COUNT }, () => createProtocol()),
  );
  phone = await createSyncDevice(server);
});

test('a pull of several pages reports its progress', async () => {
  const fractions = new Set<number | null>();
  phone
    .getSession()
    .syncEngine.state.subscribe(({ progress }) => fractions.add(progress));
  await phone.sync();
  expect([...fractions]).toEqual([null, 100 / 252, 200 / 252]);
});

test('a retired protocol leaves storage', async () => {
  await phone.sync();
  server.unpublish('protocol', getProtocols()[0]!.id);
  await phone.sync();
  await phone.restart();
  expect(getProtocols()).toHaveLength(PROTOCOL_COUNT - 1);
});

test.each([1, 2, 3, 4, 5, 6, 7])(
  'a pull that is killed at write %i completes after a restart',
  async (failingWrite) => {
    const { multiSet } = phone.storage;
    let writeCount = 0;
    const spy = jest
      .spyOn(phone.storage, 'multiSet')
      .mockImplementation((entries) => {
        writeCount += 1;
        return writeCount >= failingWrite
          ? Promise.reject(new Error('killed'))
          : multiSet(entries);
      });
    await phone.sync();
    spy.mockRestore();
    await phone.restart();
    await phone.sync();
    expect(getProtocols()).toHaveLength(PROTOCOL_COUNT);
  },
);

test('a full device fails the sync, which completes once there is space', async () => {
  phone.storage.isFull = true;
  await phone.sync();
  expect(phone.getSession().syncEngine.state.getState().error).not.toBeNull();
  phone.storage.isFull = false;
  await phone.sync();
  await phone.restart();
  expect(getProtocols()).toHaveLength(PROTOCOL_COUNT);
});

describe.each([
  ['truncated', '{"synced":{"type":"prot'],
  ['of another shape', '{"synced":{"type":"protocol","id":"1","record":{}}}'],
])('a stored record that is %s', (_name, storedText) => {
  beforeEach(async () => {
    await phone.sync();
    phone.storage.values.set(findProtocolKey(), storedText);
    await phone.restart();
  });

  test('leaves the other records readable', () => {
    expect(getProtocols()).toHaveLength(PROTOCOL_COUNT - 1);
  });

  test('is reported', () => {
    expect(phone.getSession().storage.damagedCount.getState()).toBe(1);
  });

  test('is downloaded again', async () => {
    await phone.sync();
    expect(getProtocols()).toHaveLength(PROTOCOL_COUNT);
  });
});

test('an agency change on the server removes the old records', async () => {
  await phone.sync();
  const agency = server.database.addAgency('Ridge Fire', 'Oregon', false);
  server.database.updateAccount(server.provider, { agencyId: agency.id });
  await phone.sync();
  await phone.restart();
  expect(phone.getState().records).toMatchObject({
    protocol: [],
    agency: [{ name: 'Ridge Fire' }],
  });
});

test('an agency change on the device removes the old records before any sync', async () => {
  await phone.sync();
  await phone
    .getSession()
    .syncEngine.adoptAccount({ ...server.provider, agencyId: null });
  expect(getProtocols()).toEqual([]);
});

test('returning to an agency before any sync downloads its records again', async () => {
  await phone.sync();
  await phone
    .getSession()
    .syncEngine.adoptAccount({ ...server.provider, agencyId: null });
  await phone.getSession().syncEngine.adoptAccount(server.provider);
  await phone.sync();
  expect(getProtocols()).toHaveLength(PROTOCOL_COUNT);
});
