import { createHash } from 'node:crypto';

/** Stands in for a token or an address wherever the database has only to recognise it. */
export function digestOf(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}
