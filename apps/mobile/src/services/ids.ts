import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues, randomUUID } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

/** A record's id. */
export function newId(): string {
  return randomUUID();
}

/** A queued change's id. nanoid's own source of randomness is a global that Hermes lacks. */
export const newChangeId: () => string = customRandom(urlAlphabet, 21, (size) =>
  getRandomValues(new Uint8Array(size)),
);

/** Ends a session and can do nothing else, so a device that has signed out may keep it. */
export function revocationKeyOf(token: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, token);
}
