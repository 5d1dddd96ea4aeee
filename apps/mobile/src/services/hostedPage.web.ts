import { openBrowserAsync } from 'expo-web-browser';

/** A store's page is always opened from the screen that it should come back to. */
export function returnAddress(): string {
  return window.location.origin + window.location.pathname;
}

/** The page takes over this tab, since browsers block a pop-up that follows a network call. */
export async function visitHostedPage(url: string): Promise<null> {
  await openBrowserAsync(url, { windowName: '_self' });
  return null;
}
