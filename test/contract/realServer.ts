import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Starts the dev server on a temporary database. */
export async function startRealServer() {
  const port = await findFreePort();
  const baseUrl = `http://127.0.0.1:${port}`;
  const child = spawn(
    'server/.venv/bin/python',
    ['-m', 'dev.server.temporary'],
    {
      env: { ...process.env, PORT: String(port), PYTHONPATH: 'server' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  while (!(await fetch(`${baseUrl}/health`).catch(() => null))?.ok) {
    if (child.exitCode !== null) {
      throw new Error(`The server exited with code ${child.exitCode}`);
    }
    await sleep(200);
  }
  return {
    api: { baseUrl },
    async stop() {
      child.kill('SIGINT');
      await once(child, 'exit');
    },
  };
}
