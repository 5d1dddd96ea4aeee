import type { KindedRecord, PushReply } from '@rotorbook/domain';
import type { KeyValueStorage } from '@rotorbook/sync';

import type { Random } from '../sample/random';
import type { Fetch } from './device';

/** How often each thing happened. */
export type Tally = Record<string, number>;

export function note(tally: Tally, event: string): void {
  tally[event] = (tally[event] ?? 0) + 1;
}

/** One run of the app's view of `disk`. When `writesLeft` runs out the app has been killed. */
export function killableStorage(disk: KeyValueStorage) {
  const life = { writesLeft: Infinity, killed: false };
  async function access<Result>(writes: number, work: () => Promise<Result>): Promise<Result> {
    life.writesLeft -= writes;
    life.killed ||= life.writesLeft < 0;
    if (life.killed) throw new Error('The app was killed');
    return work();
  }
  const storage: KeyValueStorage = {
    keys: () => access(0, disk.keys),
    get: (key) => access(0, () => disk.get(key)),
    set: (key, value) => access(1, () => disk.set(key, value)),
    remove: (key) => access(1, () => disk.remove(key)),
  };
  return { storage, life };
}

export type Network = ReturnType<typeof createNetwork>;

/** Drops requests, loses replies, and holds some pushes back to arrive after the sender gave up. */
export function createNetwork(random: Random, tally: Tally) {
  const heldBack: { url: string; init: RequestInit }[] = [];
  const refused = new Map<string, KindedRecord>();
  const conditions = {
    faulty: true,
    holdsBack: false,
    /** Runs while a reply is on its way. */
    meanwhile: async (): Promise<void> => undefined,
  };

  function failSometimes(event: string, probability: number, before?: () => void): void {
    if (!conditions.faulty || !random.chance(probability)) return;
    before?.();
    note(tally, event);
    throw new TypeError('Network request failed');
  }

  const send: Fetch = async (url, { signal, ...init }) => {
    failSometimes('dropped requests', 0.12);
    if (conditions.holdsBack && init.method === 'POST') {
      failSometimes('late requests', 0.12, () => heldBack.push({ url, init }));
    }
    const response = await fetch(url, init);
    const body = await response.text();
    if (!response.ok) note(tally, 'server errors');
    const { results = [] }: Partial<PushReply> = JSON.parse(body);
    results.forEach(({ changeId, outcome }, place) => {
      if (outcome !== 'refused') refused.delete(changeId);
      else refused.set(changeId, JSON.parse(String(init.body)).changes[place]);
    });
    await conditions.meanwhile();
    failSometimes('lost replies', 0.12);
    return new Response(body, { status: response.status });
  };

  return {
    conditions,
    refused,
    fetch: send,
    /** Gives the bodies that it delivered. */
    async deliverHeldBack(): Promise<string[]> {
      const requests = heldBack.splice(0);
      for (const { url, init } of requests) await (await fetch(url, init)).text();
      return requests.map(({ init }) => String(init.body));
    },
  };
}
