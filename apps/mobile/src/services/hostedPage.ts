import { openAuthSessionAsync } from 'expo-web-browser';

/** Where a store's page sends the pilot back to: one of the app's screens. */
export function returnAddress(screen: string): string {
  return `rotorbook://${screen}`;
}

/** Gives the parameters of the address that the page came back to; none if it was closed. */
export async function visitHostedPage(
  url: string,
  returnUrl: string,
): Promise<URLSearchParams | null> {
  // A session that shares no cookies also spares iOS's "wants to sign in" prompt.
  const result = await openAuthSessionAsync(url, returnUrl, { preferEphemeralSession: true });
  return result.type === 'success' ? new URL(result.url).searchParams : new URLSearchParams();
}
