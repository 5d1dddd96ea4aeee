import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

/** Ends a session and can do nothing else, so a device that has signed out may keep it. */
export const revocationKeyOf = (token: string) => bytesToHex(sha256(token));
