import { expoProgram, runTogether } from './launch/programs';
import { DEV_ORIGINS, DEV_PORTS } from './ports';
import { inProject } from './project';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './scratchDatabase';

await createDatabaseIfMissing(DEV_DATABASE_URL).catch((error: NodeJS.ErrnoException) => {
  const { host } = new URL(DEV_DATABASE_URL);
  const reason = error.message || error.code;
  console.error(`PostgreSQL at ${host} cannot be used (${reason}): start it, or set DATABASE_URL.`);
  process.exit(1);
});

await runTogether([
  {
    name: 'server',
    command: 'tsx watch --clear-screen=false dev/launch/serve.ts',
    cwd: inProject(),
  },
  expoProgram('apps/mobile', { EXPO_PUBLIC_API_URL: DEV_ORIGINS.api }),
  {
    name: 'console',
    command: `vite --host 127.0.0.1 --port ${DEV_PORTS.console} --strictPort --logLevel warn`,
    cwd: inProject('apps/console'),
    env: { VITE_API_URL: DEV_ORIGINS.api },
  },
]);
