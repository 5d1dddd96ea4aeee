export function restartApp(): void {
  window.location.assign(`${process.env.EXPO_BASE_URL ?? ''}/`);
}
