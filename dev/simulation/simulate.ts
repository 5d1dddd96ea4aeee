import assert from 'node:assert/strict';

import { CallFailure } from '@rotorbook/client';
import { StorageFailure } from '@rotorbook/sync';

import { note } from './faults';
import type { FaultyDevice, Tab } from './faultyDevice';
import type { World } from './world';

const STEPS = 100;
const LONGEST_PAUSE_MS = 3 * 3_600_000;

async function sync(world: World, device: FaultyDevice, tab: Tab): Promise<void> {
  const { conditions } = world.network;
  conditions.meanwhile = async () => {
    if (world.random.chance(0.15)) await world.edit(device, world.random.pick(device.tabs));
  };
  await tab.app.sync().catch((error) => {
    assert(error instanceof CallFailure || error instanceof StorageFailure, error);
  });
  conditions.meanwhile = async () => undefined;
}

/** A device that calls its logbook complete shows every flight saved on it that nobody deleted. */
function assertNothingHidden({ journal, devices }: World, device: FaultyDevice): void {
  const removed = journal.filter(({ entry, discarded }) => entry.record.deleted || discarded);
  const saved = journal.filter(
    (edit) => devices[edit.device] === device && edit.entry.kind === 'flight',
  );
  for (const { app } of device.tabs.filter((tab) => tab.app.logbook.complete)) {
    const accounted = new Set(
      [...app.logbook.flights, ...removed.map(({ entry }) => entry.record)].map(({ id }) => id),
    );
    assert.deepEqual(
      saved.filter(({ entry }) => !accounted.has(entry.record.id)),
      [],
    );
  }
}

async function step(world: World, losesTime: boolean): Promise<void> {
  const { random, tally } = world;
  const device = random.pick(world.devices);
  const tab = random.pick(device.tabs);
  const actions: [weight: number, act: () => unknown][] = [
    [40, () => world.edit(device, tab)],
    [34, () => sync(world, device, tab)],
    [8, () => (tab.life.writesLeft = random.between(0, 6))],
    [5, () => (device.conditions.online = random.chance(0.6))],
    [5, () => device.setStorageFull(random.chance(0.35))],
    [4, () => world.reviewConflict(device, tab)],
    [2, () => world.discardRefused(tab)],
    [1, () => device.signOutAndIn()],
    [1, () => device.damageCache()],
    [losesTime ? 3 : 0, () => world.setClock(device)],
    [losesTime ? 4 : 0, () => world.deliverLateRequests()],
  ];
  world.passTime(LONGEST_PAUSE_MS);
  await random.pick(
    actions.flatMap(([weight, act]) => Array.from({ length: weight }, () => act)),
  )();

  if (!device.tabs.some(({ life }) => life.killed)) return;
  note(tally, 'kills between writes');
  await device.restart();
  assertNothingHidden(world, device);
}

/** With every fault gone, the pilot syncs each device and discards what is still refused. */
async function finishWithoutFaults(world: World): Promise<void> {
  world.network.conditions.faulty = false;
  for (const device of world.devices) {
    device.conditions.online = true;
    device.setStorageFull(false);
    for (const tab of device.tabs) {
      tab.life.writesLeft = Infinity;
      do {
        world.passTime(5000);
        await tab.app.sync();
        await world.discardRefused(tab);
      } while (tab.app.state.pending);
    }
  }
  await world.deliverLateRequests();
  for (const { app } of world.devices.flatMap(({ tabs }) => tabs)) await app.sync();
}

/**
 * Plays one run. Clocks are wrong by days in every run. With `losesTime` they are also reset
 * while edits wait, and pushes arrive hours after their sender gave up.
 */
export async function simulate(world: World, { losesTime }: { losesTime: boolean }): Promise<void> {
  world.network.conditions.holdsBack = losesTime;
  for (const device of world.devices) await world.setClock(device);
  for (let done = 0; done < STEPS; done++) await step(world, losesTime);
  await finishWithoutFaults(world);
}
