/** Has the browser keep the app's files, so that it loads with no network. */
export function prepareOfflineStart(): void {
  // A private window may have no service workers. The app then needs the network to load.
  navigator.serviceWorker?.register(`${process.env.EXPO_BASE_URL}/sw.js`).catch(() => undefined);
}
