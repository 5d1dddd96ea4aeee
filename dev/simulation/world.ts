import assert from 'node:assert/strict';

import type { KindedRecord } from '@rotorbook/domain';
import { recordKey, StorageFailure } from '@rotorbook/sync';

import { recordsOfLogbook } from '../sample/logbookRecords';
import { seededRandom } from '../sample/random';
import type { Stack } from '../stack';
import { createNetwork, note, type Tally } from './faults';
import { createFaultyDevice, type FaultyDevice, type Tab } from './faultyDevice';
import type { SavedEdit } from './journal';
import { markOf, randomEdit } from './randomEdits';

const DAY_MS = 86_400_000;

/** The server must read `clock`, which only the simulation moves. */
type Setting = { stack: Stack; clock: { time: number }; tally: Tally };

export type World = Awaited<ReturnType<typeof createWorld>>;

/** One pilot with two phones and a browser, and a journal of every edit shown as saved. */
export async function createWorld({ stack, clock, tally }: Setting, seed: number) {
  const random = seededRandom(seed);
  const pilot = await stack.createPilot();
  const network = createNetwork(random, tally);
  const surroundings = { pilot, baseUrl: stack.url, network, random, trueTime: () => clock.time };
  const devices = await Promise.all(
    [1, 1, 2].map((tabs) => createFaultyDevice(surroundings, tabs)),
  );
  const journal: SavedEdit[] = [];
  let serial = 0;

  const journalled = (change: KindedRecord) =>
    journal.filter(
      ({ entry }) =>
        recordKey(entry) === recordKey(change) &&
        entry.record.updatedAt === change.record.updatedAt,
    );

  function loseTimeOf(changes: KindedRecord[]): void {
    for (const edit of changes.flatMap(journalled)) edit.timeUnknown = true;
  }

  const passTime = (mostMs: number) => (clock.time += random.between(1000, mostMs));

  async function edit(device: FaultyDevice, { app }: Tab): Promise<void> {
    passTime(5000);
    const moment = { random, logbook: app.logbook, today: device.now().toISOString().slice(0, 10) };
    const first = randomEdit({ ...moment, serial: ++serial });
    const second = randomEdit({ ...moment, serial: ++serial });
    const edits = second.kind !== first.kind && random.chance(0.2) ? [first, second] : [first];
    const shown = recordsOfLogbook(app.logbook, device.now());
    try {
      for (const entry of (await app.save(edits)).records) {
        const before = shown.find((each) => recordKey(each) === recordKey(entry));
        journal.push({
          entry,
          device: devices.indexOf(device),
          madeFrom: before && markOf(before),
        });
        note(tally, 'edits saved');
      }
    } catch (error) {
      assert(error instanceof StorageFailure, error as Error);
      note(tally, 'saves that said they failed');
    }
  }

  async function discardRefused({ app }: Tab): Promise<void> {
    for (const change of app.state.refused ?? []) {
      const before = await app.queuedChanges();
      await app.discardRefused(change).catch(() => undefined);
      const kept = new Set((await app.queuedChanges()).map(({ changeId }) => changeId));
      const refusals = before.filter(
        (each) => each.refusal && recordKey(each) === recordKey(change),
      );
      for (const gone of refusals.filter(({ changeId }) => !kept.has(changeId))) {
        for (const each of journalled(gone)) each.discarded = true;
        note(tally, 'refusals discarded');
      }
    }
  }

  async function setClock(device: FaultyDevice): Promise<void> {
    for (const { app } of device.tabs) loseTimeOf(await app.queuedChanges());
    device.conditions.clockErrorMs = random.chance(0.3)
      ? 0
      : random.between(-9 * DAY_MS, 9 * DAY_MS);
  }

  async function deliverLateRequests(): Promise<void> {
    for (const body of await network.deliverHeldBack()) loseTimeOf(JSON.parse(body).changes);
  }

  return {
    random,
    pilot,
    network,
    devices,
    journal,
    tally,
    passTime,
    edit,
    discardRefused,
    setClock,
    deliverLateRequests,
  };
}
