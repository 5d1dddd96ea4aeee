import { getRandomValues, randomUUID } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

/** A record's id. */
export function newId(): string {
  return randomUUID();
}

/** A queued change's id. nanoid's own source of randomness is a global that Hermes lacks. */
export const newChangeId: () => string = customRandom(urlAlphabet, 21, (size) =>
  getRandomValues(new Uint8Array(size)),
);
