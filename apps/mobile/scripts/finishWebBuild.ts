import { readFile, writeFile } from 'node:fs/promises';

import { generateSW } from 'workbox-build';

import config from '../app.config';

const BASE = config.experiments?.baseUrl;

/** The development server has no base path, so these links belong to the build alone. */
async function linkHomeScreenFiles(): Promise<void> {
  const links = [
    `<link rel="manifest" href="${BASE}/manifest.webmanifest">`,
    `<link rel="apple-touch-icon" href="${BASE}/apple-touch-icon.png">`,
  ];
  const page = await readFile('dist/index.html', 'utf8');
  await writeFile('dist/index.html', page.replace('</head>', `${links.join('')}</head>`));
}

/** Lets the app load with no network. It keeps the app's own files, never an answer of the API. */
async function writeServiceWorker(): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: 'dist',
    globPatterns: ['**/*.{html,js,css,ttf,woff2,png,ico,webmanifest}'],
    // Crash reports need the network anyway.
    globIgnores: ['**/sentry-*.js'],
    swDest: 'dist/sw.js',
    navigateFallback: 'index.html',
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: 8 * 2 ** 20,
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    skipWaiting: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

void linkHomeScreenFiles().then(writeServiceWorker);
