import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import { promisify } from 'node:util';

import type { Settings } from '@rotorbook/server/config/config';

import { inProject } from './project';

const BUNDLE_FOLDER = inProject('apps/server/dist');

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

export async function bundleServer(folder = BUNDLE_FOLDER): Promise<void> {
  const cwd = inProject('apps/server');
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'scripts/build.ts', folder], {
    cwd,
  });
}

/** Runs what `npm start` runs: the production build, in its own process, on settings alone. */
export async function startBuiltServer(
  settings: Settings,
  { quiet = false, folder = BUNDLE_FOLDER } = {},
) {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const server = spawn(process.execPath, [`${folder}/main.js`], {
    cwd: inProject(),
    env: {
      ...process.env,
      ...settings,
      APP_FOLDER: '',
      CONSOLE_FOLDER: '',
      HOST: '',
      PORT: String(port),
      PUBLIC_URL: url,
    },
  });
  const exited = once(server, 'close');

  let output = '';
  for (const stream of [server.stdout, server.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => {
      output += text;
      if (!quiet) process.stderr.write(text);
    });
  }

  while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
    if (await Promise.race([exited, pause(50)])) {
      throw new Error(`The server did not start. Has \`npm run build\` run?\n${output}`);
    }
  }

  return {
    url,
    pid: Number(server.pid),
    output: () => output,
    exitCode: () => server.exitCode,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      server.kill(signal);
      await exited;
    },
  };
}
