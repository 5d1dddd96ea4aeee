import { build } from 'esbuild';

import manifest from '../package.json' with { type: 'json' };

// An earlier build's chunks stay: a server that is still running may yet load one for a job.
await build({
  entryPoints: [
    'src/main.ts',
    'src/workers/worker.ts',
    'src/workers/watchdog.js',
    'src/cli/grantLifetime.ts',
  ],
  entryNames: '[name]',
  outdir: process.argv[2] ?? 'dist',
  bundle: true,
  splitting: true,
  sourcemap: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  // Our own packages are TypeScript source, so they go in. The others load from node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@rotorbook/')),
});
