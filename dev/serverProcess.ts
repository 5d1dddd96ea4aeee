import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import type { Settings } from '@rotorbook/server/config/config';

const cwd = fileURLToPath(new URL('../apps/server', import.meta.url));

export async function bundleServer(): Promise<void> {
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'scripts/build.ts'], { cwd });
}

/** Runs the bundle as production does: in a process of its own, from settings alone. */
export async function startServerProcess(settings: Settings) {
  const env = {
    ...settings,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    NODE_ENV: 'production',
  } as const;
  const child = spawn(process.execPath, ['dist/main.js'], { cwd, env });
  const exited = once(child, 'close');

  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }

  const listeningAt = () => /listening at (http:[^"]+)"/.exec(output)?.[1];
  let url;
  while (!(url = listeningAt())) {
    const hasEnded = await Promise.race([
      exited.then(() => true),
      once(child.stdout, 'data').then(() => false),
    ]);
    if (hasEnded) throw new Error(`The server exited with ${child.exitCode}: ${output}`);
  }

  return {
    url,
    output: () => output,
    /** Gives the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}
