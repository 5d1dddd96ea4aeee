import { onForeground } from './foreground';

const UPDATE_CHECK_MS = 60 * 60_000;

async function keepAppFiles(onNewVersion: () => void): Promise<void> {
  const { serviceWorker } = navigator;
  let installed = serviceWorker.controller !== null;
  serviceWorker.addEventListener('controllerchange', () => {
    if (installed) onNewVersion();
    installed = true;
  });
  await serviceWorker.register(`${process.env.EXPO_BASE_URL}/sw.js`);
  const registration = await serviceWorker.ready;

  // The browser looks for a new version only on a navigation, and this page can stay open for weeks.
  const check = () => void registration.update().catch(() => undefined);
  onForeground(check);
  setInterval(check, UPDATE_CHECK_MS);
}

/** Has the browser keep the app's files and the logbook, so that both open with no network. */
export function prepareOfflineStart(onNewVersion: () => void): void {
  // Safari otherwise clears a site's storage, unsent flights included, after seven days away.
  navigator.storage?.persist?.().catch(() => undefined);
  // A private window may have no service workers. The app then needs the network to load.
  keepAppFiles(onNewVersion).catch(() => undefined);
}
