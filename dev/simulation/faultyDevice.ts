import { emptyFolder, foldersOf } from '@rotorbook/sync';

import { createMemoryStorage } from '../memory/memoryStorage';
import type { Random } from '../sample/random';
import { startApp, type DeviceOptions } from './device';
import { killableStorage, type Network } from './faults';

type Surroundings = Pick<DeviceOptions, 'pilot' | 'baseUrl'> & {
  network: Network;
  random: Random;
  trueTime: () => number;
};

export type FaultyDevice = Awaited<ReturnType<typeof createFaultyDevice>>;
export type Tab = FaultyDevice['tabs'][number];

/** A phone, or with two tabs a browser. Its tabs hear nothing from each other, as when asleep. */
export async function createFaultyDevice(surroundings: Surroundings, tabCount: number) {
  const { pilot, baseUrl, network, random, trueTime } = surroundings;
  const disk = createMemoryStorage();
  const roomyLimit = disk.usage.limit;
  const { cache } = foldersOf(disk, pilot.id);
  const conditions = { online: true, clockErrorMs: 0 };
  const now = () => new Date(trueTime() + conditions.clockErrorMs);

  async function openTab() {
    const { storage, life } = killableStorage(disk);
    const app = await startApp({
      pilot,
      baseUrl,
      storage,
      now,
      newId: random.uuid,
      async fetch(url, init) {
        if (life.killed || !conditions.online) throw new TypeError('Network request failed');
        return network.fetch(url, init);
      },
    });
    return { app, life };
  }

  const tabs = await Promise.all(Array.from({ length: tabCount }, openTab));

  async function restart(whileClosed?: () => Promise<unknown>): Promise<void> {
    for (const { app } of tabs) await app.close();
    await whileClosed?.();
    for (const index of tabs.keys()) tabs[index] = await openTab();
  }

  return {
    tabs,
    conditions,
    now,
    restart,
    signOutAndIn: () => restart(() => emptyFolder(cache)),
    damageCache: () =>
      restart(async () => {
        const keys = await cache.keys();
        const key = random.pick(['index', ...keys]);
        if (keys.includes(key)) await cache.set(key, '{"vers');
      }),
    setStorageFull(full: boolean): void {
      disk.usage.limit = full ? disk.usage.bytes + random.between(0, 1500) : roomyLimit;
    },
  };
}
