import assert from 'node:assert/strict';

import { changedParts, fieldsOfParts, pickFields, type KindedRecord } from '@rotorbook/domain';
import {
  lastByRecord,
  recordKey,
  StorageFailure,
  type Edit,
  type OpenConflict,
  type Saved,
} from '@rotorbook/sync';

import { aTag } from '../sample/builders';
import { recordsOfLogbook } from '../sample/logbookRecords';
import { seededRandom } from '../sample/random';
import type { Stack } from '../stack';
import { createNetwork, note, type Tally } from './faults';
import { createFaultyDevice, type FaultyDevice, type Tab } from './faultyDevice';
import type { SavedEdit } from './journal';
import { randomEdits, STEADY_TAGS } from './randomEdits';

const DAY_MS = 86_400_000;

/** The server must read `clock`, which only the simulation moves. */
type Setting = { stack: Stack; clock: { time: number }; tally: Tally };

export type World = Awaited<ReturnType<typeof createWorld>>;

/** One pilot with two phones and a browser, and a journal of every edit shown as saved. */
export async function createWorld({ stack, clock, tally }: Setting, seed: number) {
  const random = seededRandom(seed);
  const tags = STEADY_TAGS.map((name) => aTag({ id: random.uuid(), name }));
  const pilot = await stack.createPilot({ logbook: { tags } });
  const network = createNetwork(random, tally);
  const surroundings = { pilot, baseUrl: stack.url, network, random, trueTime: () => clock.time };
  const devices = await Promise.all(
    [1, 1, 2].map((tabs) => createFaultyDevice(surroundings, tabs)),
  );
  const journal: SavedEdit[] = [];
  const reviewed: OpenConflict[] = [];
  let serial = 0;

  const journalled = (change: KindedRecord) =>
    journal.filter(
      ({ entry }) =>
        recordKey(entry) === recordKey(change) &&
        entry.record.updatedAt === change.record.updatedAt,
    );

  function loseTimeOf(changes: readonly KindedRecord[]): void {
    for (const edit of changes.flatMap(journalled)) edit.timeUnknown = true;
  }

  const passTime = (mostMs: number) => (clock.time += random.between(1000, mostMs));

  /** Notes each edit as the pilot made it: what was on the screen, with the fields that they typed. */
  async function journalSave(
    device: FaultyDevice,
    tab: Tab,
    edits: Edit[],
    save: () => Promise<Saved>,
  ) {
    const { logbook } = tab.app;
    const shown = lastByRecord([...recordsOfLogbook(logbook, device.now()), ...logbook.deleted]);
    passTime(5000);
    try {
      const { records } = await save();
      const updatedAt = device.now().toISOString();
      records.forEach(({ kind, record }, place) => {
        const { fields = {}, mergedInto } = edits[place] ?? edits[0] ?? {};
        const before = shown.get(recordKey({ kind, record }))?.record;
        const typed = pickFields(record, [...Object.keys(fields), 'deleted']);
        const made = {
          ...(before ?? record),
          ...typed,
          ...pickFields(fields, ['tagIds']),
          updatedAt,
        };
        // Another tab may have made the same edit already, and then nothing is queued.
        if (record.updatedAt !== updatedAt) return;
        const entry = { kind, record: made } as KindedRecord;
        journal.push({
          entry,
          before,
          device: devices.indexOf(device),
          merged: Boolean(mergedInto),
        });
        note(tally, 'edits saved');
      });
    } catch (error) {
      assert(error instanceof StorageFailure, error as Error);
      note(tally, 'saves that said they failed');
    }
  }

  function edit(device: FaultyDevice, tab: Tab): Promise<void> {
    const next = () => randomEdits({ random, logbook: tab.app.logbook, serial: ++serial });
    const first = next();
    const second = random.chance(0.2) ? next() : [];
    const sharesKind = second.some(({ kind }) => first.some((other) => other.kind === kind));
    const edits = sharesKind ? first : [...first, ...second];
    return journalSave(device, tab, edits, () => tab.app.save(edits));
  }

  async function reviewConflict(device: FaultyDevice, tab: Tab): Promise<void> {
    if (tab.app.logbook.conflicts.length === 0) return;
    const conflict = random.pick(tab.app.logbook.conflicts);
    const { kept, other } = conflict;
    const choice = random.pick(['kept', 'other'] as const);
    const fields = pickFields(
      other.record,
      fieldsOfParts(changedParts(kept.kind, kept.record, other.record)),
    );
    const edits = [{ kind: kept.kind, fields, mergedInto: other.mergedInto }];
    reviewed.push(conflict);
    note(tally, 'conflicts reviewed');
    await journalSave(device, tab, edits, () => tab.app.review([conflict], choice));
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
    reviewed,
    refused: () => [...network.refused.values()].flatMap(journalled),
    tally,
    passTime,
    edit,
    reviewConflict,
    discardRefused,
    setClock,
    deliverLateRequests,
  };
}
