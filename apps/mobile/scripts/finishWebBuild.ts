import { readdir, readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';

import { generateSW } from 'workbox-build';

import config from '../app.config';

const BASE = config.experiments?.baseUrl;
const SCRIPTS = '_expo/static/js/web';
const INSTALLED_PAGE = 'installed.html';

async function writePages(): Promise<void> {
  // The development server has no base path, so these links belong to the build alone.
  const links = [
    `<link rel="manifest" href="${BASE}/manifest.webmanifest">`,
    `<link rel="apple-touch-icon" href="${BASE}/apple-touch-icon.png">`,
  ];
  const exported = await readFile('dist/index.html', 'utf8');
  const page = exported.replace('</head>', `${links.join('')}</head>`);
  await writeFile('dist/index.html', page);

  // Only a pilot who has signed in has the service worker, so its page asks for the screens at once.
  const routes = (await readdir(`dist/${SCRIPTS}`)).find((name) => /^Routes-.*\.js$/.test(name));
  if (!routes) throw new Error('The build has no script for the routes.');
  const script = `<script src="${BASE}/${SCRIPTS}/${routes}" defer></script>`;
  const entry = page.lastIndexOf('<script');
  await writeFile(`dist/${INSTALLED_PAGE}`, page.slice(0, entry) + script + page.slice(entry));
}

/** Lets the app load with no network. It keeps the app's own files, never an answer of the API. */
async function writeServiceWorker(): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: 'dist',
    globPatterns: ['**/*.{html,js,css,ttf,woff2,png,ico,webmanifest}'],
    // Crash reports need the network anyway.
    globIgnores: ['**/sentry-*.js'],
    swDest: 'dist/sw.js',
    navigateFallback: INSTALLED_PAGE,
    directoryIndex: INSTALLED_PAGE,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: 8 * 2 ** 20,
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    skipWaiting: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

/** The server sends these as they are. It has no time to compress so tightly for each request. */
async function compressScripts(): Promise<void> {
  const names = (await readdir(`dist/${SCRIPTS}`)).filter((name) => name.endsWith('.js'));
  const compress = async (file: string) =>
    writeFile(`${file}.br`, await promisify(brotliCompress)(await readFile(file)));
  await Promise.all(names.map((name) => compress(`dist/${SCRIPTS}/${name}`)));
}

void Promise.all([writePages().then(writeServiceWorker), compressScripts()]);
