export function restartApp(): void {
  // Expo's development server ignores the base path.
  const base = process.env.NODE_ENV === 'development' ? '' : process.env.EXPO_BASE_URL;
  window.location.assign(`${base ?? ''}/`);
}
