import type { Logbook } from '@rotorbook/domain';

import { createMemoryServer, MEMORY_URL } from '../memory/memoryServer';
import { createMemoryStorage } from '../memory/memoryStorage';
import { startApp, type DeviceOptions } from './device';

/** A pilot on the in-memory API and one device. Each `open` starts the app afresh on it. */
export function memoryDevice(logbook: Partial<Logbook>, megabytes?: number) {
  const server = createMemoryServer();
  const pilot = server.createPilot({ logbook });
  const storage = createMemoryStorage({ megabytes });
  const open = (options: Partial<DeviceOptions> = {}) =>
    startApp({ pilot, storage, baseUrl: MEMORY_URL, fetch: server.fetch, ...options });
  return { server, pilot, storage, open };
}
