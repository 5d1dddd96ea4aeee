import { APP_VERSION_HEADER, UPDATE_REQUIRED } from '@rotorbook/domain';
import type { FastifyRequest } from 'fastify';

import { Refusal } from '../../refusal';

const byNumbers = new Intl.Collator('en', { numeric: true });

/** Only the app names a version, so other programs are never asked to update. */
export function refuseOldApp({ headers }: FastifyRequest, minVersion: string | null): void {
  const version = headers[APP_VERSION_HEADER];
  if (!minVersion || typeof version !== 'string') return;
  if (byNumbers.compare(version, minVersion) >= 0) return;
  throw new Refusal(
    426,
    UPDATE_REQUIRED,
    `Syncing needs Rotorbook ${minVersion} or later. What you log is kept on this device until then.`,
  );
}
