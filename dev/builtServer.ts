import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';

import type { Settings } from '@rotorbook/server/config/config';

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Runs what `npm start` runs: the production build, in its own process, on settings alone. */
export async function startBuiltServer(settings: Settings) {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const server = spawn(process.execPath, ['apps/server/dist/main.js'], {
    cwd: new URL('..', import.meta.url),
    env: {
      ...process.env,
      ...settings,
      APP_FOLDER: '',
      CONSOLE_FOLDER: '',
      PORT: String(port),
      PUBLIC_URL: url,
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exited = once(server, 'exit');

  while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
    if (server.exitCode !== null) throw new Error('The server did not start. Run `npm run build`.');
    await pause(50);
  }

  return {
    url,
    pid: Number(server.pid),
    async stop() {
      server.kill();
      await exited;
    },
  };
}
