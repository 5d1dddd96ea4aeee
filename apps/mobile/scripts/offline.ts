import { generateSW } from 'workbox-build';

// Adds the service worker that lets the web build load with no network. It keeps only the app's
// own files, never an answer of the API.
generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*.{html,js,css,ttf,woff2,png,ico}'],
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
}).then(({ warnings }) => {
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
});
