import { StorageError } from '../../src/services/storage/table';
import { discardEdit } from '../../src/services/sync/editQueue';
import { InMemoryServer } from '../inMemoryServer/InMemoryServer';
import { createSyncDevice, type SyncDevice } from './syncDevice';

const HOUR_MS = 60 * 60 * 1000;

let server: InMemoryServer;
let phone: SyncDevice;
let tablet: SyncDevice;
let nowMs: number;

beforeEach(async () => {
  nowMs = Date.parse('2027-01-11T12:00:00Z');
  jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 10));
  server = new InMemoryServer();
  phone = await createSyncDevice(server);
  tablet = await createSyncDevice(server);
});

afterEach(() => jest.restoreAllMocks());

async function getServerNotes() {
  await tablet.sync();
  return tablet.getNotes();
}

test('an edit made offline survives a restart and is then sent', async () => {
  await phone.writeShift('a', 'offline');
  await phone.restart();
  await phone.sync();
  expect(await getServerNotes()).toEqual(['offline']);
});

test('an edit survives a 401 and is sent after the next sign-in', async () => {
  await phone.writeShift('a', 'kept');
  server.database.userIdsByToken.delete(phone.getSession().authorization.token);
  await phone.sync();
  await phone.restart();
  await phone.sync();
  expect(await getServerNotes()).toEqual(['kept']);
});

test('an edit whose response was lost does not overwrite a later edit when it is sent again', async () => {
  await phone.writeShift('a', 'first');
  phone.network.isDroppingResponses = true;
  await phone.sync();
  await tablet.writeShift('a', 'second');
  await tablet.sync();
  phone.network.isDroppingResponses = false;
  await phone.sync();
  expect(phone.getNotes()).toEqual(['second']);
});

test('an acknowledgement does not clear an edit made while the request was in flight', async () => {
  await phone.writeShift('a', 'first');
  server.route('PUT /records/shift/a', async ({ body }) => {
    await phone.writeShift('a', 'second');
    return body;
  });
  await phone.sync();
  expect(phone.getState().edits).toMatchObject([
    { change: { record: { note: 'second' } } },
  ]);
});

test('a newer deletion wins over an older edit', async () => {
  await phone.writeShift('a', 'older');
  await tablet.writeShift('a', null);
  await tablet.sync();
  await phone.sync();
  expect(phone.getNotes()).toEqual([]);
});

test('a newer edit wins over an older deletion', async () => {
  await phone.writeShift('a', null);
  await tablet.writeShift('a', 'newer');
  await tablet.sync();
  await phone.sync();
  expect(phone.getNotes()).toEqual(['newer']);
});

test.each([
  ['slow', -HOUR_MS],
  ['fast', HOUR_MS],
])(
  'the later edit wins when one clock is an hour %s',
  async (_name, skewMs) => {
    async function runWithSkewedClock(action: () => Promise<void>) {
      nowMs += skewMs;
      server.database.clockOffsetMs = -skewMs;
      await action();
      nowMs -= skewMs;
      server.database.clockOffsetMs = 0;
      nowMs += 1000;
    }
    await runWithSkewedClock(phone.sync);
    await runWithSkewedClock(() => phone.writeShift('a', 'a from phone'));
    await tablet.writeShift('a', 'a from tablet');
    await tablet.writeShift('b', 'b from tablet');
    nowMs += 1000;
    await runWithSkewedClock(() => phone.writeShift('b', 'b from phone'));
    await tablet.sync();
    await runWithSkewedClock(phone.sync);
    expect(await getServerNotes()).toEqual(['a from tablet', 'b from phone']);
  },
);

test('an edit fails visibly when the device is full', async () => {
  phone.storage.isFull = true;
  await expect(phone.writeShift('a', 'unsaved')).rejects.toThrow(StorageError);
  expect(phone.getNotes()).toEqual([]);
});

describe('when the server refuses one edit', () => {
  beforeEach(async () => {
    await phone.writeShift('refused', 'original');
    await phone.sync();
    await phone.writeShift('refused', 'changed');
    await phone.writeShift('other', 'accepted');
  });

  test.each([422, 500])('with %i, the other edits are sent', async (status) => {
    server.failRoute('PUT /records/shift/refused', status, 'failure');
    await phone.sync();
    expect(await getServerNotes()).toEqual(['accepted', 'original']);
  });

  test('with 422, the edit stays on the device with its reason', async () => {
    server.failRoute('PUT /records/shift/refused', 422, 'invalid_input');
    await phone.sync();
    await phone.restart();
    expect(phone.getState().edits).toMatchObject([
      { change: { record: { note: 'changed' } }, rejection: 'invalid_input' },
    ]);
  });

  test('with 500, the pull does not overwrite the edit', async () => {
    server.failRoute('PUT /records/shift/refused', 500, 'failure');
    await phone.getSession().checkpoint.update({ cursor: null });
    await phone.sync();
    expect(phone.getNotes()).toEqual(['accepted', 'changed']);
  });

  test('discarding it restores the version of the server', async () => {
    server.failRoute('PUT /records/shift/refused', 422, 'invalid_input');
    await phone.sync();
    await discardEdit(phone.getSession().records, phone.getState().edits[0]!);
    expect(phone.getNotes()).toEqual(['accepted', 'original']);
  });
});
