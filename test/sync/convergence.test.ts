import fc from 'fast-check';

import { InMemoryServer } from '../inMemoryServer/InMemoryServer';
import { createSyncDevice, type SyncDevice } from './syncDevice';

const ACTIONS = {
  sync: (device: SyncDevice) => device.sync(),
  startSync: (device: SyncDevice) => void device.sync(),
  restart: (device: SyncDevice) => device.restart(),
  disconnect: (device: SyncDevice) => device.network.setOnline(false),
  dropResponses: (device: SyncDevice) =>
    Object.assign(device.network, { isDroppingResponses: true }),
  reconnect(device: SyncDevice) {
    device.network.setOnline(true);
    device.network.isDroppingResponses = false;
  },
};

const stepArbitrary = fc.record({
  deviceIndex: fc.constantFrom(0, 1),
  action: fc.constantFrom(
    'edit',
    'edit',
    'edit',
    'delete',
    ...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[]),
  ),
  shiftId: fc.constantFrom('a', 'b', 'c'),
});

afterEach(() => jest.restoreAllMocks());

test('two devices converge on the last edit of each record', async () => {
  let nowMs = Date.parse('2027-01-11T12:00:00Z');
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);

  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
      async (steps) => {
        const server = new InMemoryServer();
        const devices = [
          await createSyncDevice(server),
          await createSyncDevice(server),
        ] as const;
        const expectedNotes = new Map<string, string | null>();

        for (const [
          index,
          { deviceIndex, action, shiftId },
        ] of steps.entries()) {
          const device = devices[deviceIndex];
          if (action === 'edit' || action === 'delete') {
            nowMs += 1000;
            const note = action === 'edit' ? `edit ${index}` : null;
            await device.writeShift(shiftId, note);
            expectedNotes.set(shiftId, note);
          } else {
            await ACTIONS[action](device);
          }
        }
        for (const device of [...devices, ...devices]) {
          ACTIONS.reconnect(device);
          await device.sync();
        }

        const expected = [...expectedNotes.values()].filter(Boolean).sort();
        expect(devices.map((device) => device.getNotes())).toEqual([
          expected,
          expected,
        ]);
        expect(devices.flatMap((device) => device.getState().edits)).toEqual(
          [],
        );
      },
    ),
    { seed: 2027, numRuns: 300 },
  );
});
