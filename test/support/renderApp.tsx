import { act, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../src/App';
import type { RecordOf } from '../../src/services/sync/recordTypes';
import { createAuthStore } from '../../src/store/authStore';
import { InMemoryServer } from '../inMemoryServer/InMemoryServer';
import { createDevice, type Device } from './device';

interface Options {
  server?: InMemoryServer;
  device?: Device;
  /** Defaults to the server's provider; `null` starts signed out. */
  user?: RecordOf<'account'> | null;
}

/** Leaves `device` as it is after `user` has signed in, synced and closed the app. */
async function signInAndSync(
  server: InMemoryServer,
  device: Device,
  user: RecordOf<'account'>,
) {
  const authStore = createAuthStore(device);
  await authStore
    .getState()
    .startSession(server.database.createSession({ ...user }));
  const { session } = authStore.getState();
  await session?.syncEngine.sync();
  session?.syncEngine.stop();
}

/** Lets pending promises and zero-delay timers run. */
export function flushTasks(): Promise<void> {
  return act(() => new Promise<void>((resolve) => setTimeout(resolve)));
}

async function launchApp(device: Device) {
  render(<App services={device} />);
  await waitFor(() => expect(screen.getAllByRole('heading')).not.toEqual([]));
  await flushTasks();
}

export async function renderApp({
  server = new InMemoryServer(),
  device = createDevice(server),
  user = server.provider,
}: Options = {}) {
  if (user) {
    await signInAndSync(server, device, user);
  }
  await launchApp(device);
  return {
    server,
    device,
    /** Discards everything in memory and launches from the device's storage. */
    async restart() {
      await flushTasks();
      screen.unmount();
      await launchApp(device);
    },
    async setOnline(isOnline: boolean) {
      act(() => device.network.setOnline(isOnline));
      await flushTasks();
    },
    /** Sends the live update that prompts a sync. */
    async sync() {
      act(() => device.network.sockets.forEach((socket) => socket.onMessage()));
      await flushTasks();
    },
  };
}
