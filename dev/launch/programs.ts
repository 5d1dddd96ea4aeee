import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';

import { DEV_PORTS } from '../ports';
import { inProject } from '../project';

/** Expo's development server for the project in `folder`, on loopback and with no account. */
export function expoProgram(
  folder: string,
  env: Record<string, string> = {},
): ConcurrentlyCommandInput {
  return {
    name: 'app',
    command: `expo start --web --localhost --port ${DEV_PORTS.app}`,
    cwd: inProject(folder),
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      // Otherwise the screens would be bundled only after sign-in, which is a second long wait.
      EXPO_NO_METRO_LAZY: '1',
      BROWSER: 'none',
      ...env,
    },
  };
}

/** Runs programs side by side. Ctrl-C, or the end of any one, stops them all. */
export async function runTogether(programs: ConcurrentlyCommandInput[]): Promise<void> {
  const { result } = concurrently(programs, {
    killOthersOn: ['success', 'failure'],
    prefixColors: ['auto'],
  });
  await result.catch(() => (process.exitCode = 1));
}
