export function prepareOfflineStart(): void {
  // A phone has the app's code installed.
}
