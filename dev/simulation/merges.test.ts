import { broughtForwardSchema, planMerge, summarizeCareer } from '@rotorbook/domain';
import { mergeEdits } from '@rotorbook/sync';
import { describe, expect, it } from 'vitest';

import { aFlight, anAircraft, aRequirement, aTag } from '../sample/builders';
import { edits, ORDERS, serveTwoDevices } from './twoDevices';

const twoDevices = serveTwoDevices();

const fleet = ['UH-60L', 'UH-60M', 'UH-60V'].map((designation) => anAircraft({ designation }));
const [lima, mike, victor] = fleet;
const entryOf = ({ id }, asOf, day) =>
  broughtForwardSchema.parse({ ...aFlight({ aircraftId: id }), asOf, tenths: { day } });
const entries = [
  entryOf(lima, '2018-12-31', 500),
  entryOf(mike, '2019-12-31', 1000),
  entryOf(victor, '2020-12-31', 2000),
];
// Only the first aircraft's entry is too early to hold its flight.
const flights = fleet.map(({ id }) => aFlight({ aircraftId: id, date: '2019-06-01' }));
const logbook = {
  aircraft: fleet,
  requirements: fleet.map(({ id }) => aRequirement({ aircraftIds: [id] })),
  broughtForward: entries,
  flights,
};
const TODAY = '2026-03-01';
const SEPARATE = [515, 1000, 2000];

function merge(app, from, into, kind = 'aircraft') {
  return app.save(mergeEdits(kind, planMerge(app.logbook, kind, from, into), crypto.randomUUID()));
}

/** Each aircraft's career total. */
const hoursIn = (book) =>
  fleet.map(({ id }) => {
    const own = (records) => records.filter(({ aircraftId }) => aircraftId === id);
    const alone = { ...book, flights: own(book.flights), broughtForward: own(book.broughtForward) };
    return summarizeCareer(alone, TODAY).totals.day;
  });
const currenciesIn = ({ requirements }) =>
  fleet.map(({ id }) => requirements.filter(({ aircraftIds }) => aircraftIds.includes(id)).length);
const NOTHING_TO_TELL = { conflicts: [], deleted: [], refusals: [] };

describe.each(ORDERS)('a merge of aircraft, with %s reconnecting first', (first) => {
  it('takes along a flight that was logged later in the merged aircraft', async () => {
    const { a, b, reconnect } = await twoDevices(logbook, first);
    await merge(a, lima, mike);
    await b.save([{ kind: 'flight', fields: aFlight({ aircraftId: lima.id }) }]);
    const merged = await reconnect();
    expect(hoursIn(merged)).toEqual([0, 1530, 2000]);
    expect(currenciesIn(merged)).toEqual([0, 1, 1]);
    expect(merged).toMatchObject(NOTHING_TO_TELL);
  });

  it.each([true, false])('is undone whole, keeping another edit (synced: %s)', async (synced) => {
    const { a, b, reconnect } = await twoDevices(logbook, first);
    const { undo } = await merge(a, lima, mike);
    if (synced) await reconnect();
    await a.save(undo);
    await b.save(edits('flight', [flights[0]], { tenths: { day: 20 } }));
    const undone = await reconnect();
    expect(hoursIn(undone)).toEqual([520, 1000, 2000]);
    expect(currenciesIn(undone)).toEqual([1, 1, 1]);
    expect(undone).toMatchObject(NOTHING_TO_TELL);
  });

  it.each([
    ['both have', entries],
    ['the one that went has', [entryOf(lima, '2019-12-31', 500)]],
    ['the one that stayed has', [entries[1]]],
  ])('stands against a later edit until parted, where %s an entry', async (_, broughtForward) => {
    const { a, b, reconnect } = await twoDevices({ ...logbook, broughtForward }, first);
    const separate = hoursIn(a.logbook);
    const joined = [0, separate[0] + separate[1], separate[2]];
    await merge(a, lima, mike);
    await b.save(edits('aircraft', [lima], { designation: 'UH-60A' }));
    const merged = await reconnect();
    expect([hoursIn(merged), merged.conflicts.length]).toEqual([joined, 1]);

    const { undo } = await b.review(merged.conflicts, 'other');
    expect(hoursIn(b.logbook)).toEqual(separate);
    const parted = await reconnect();
    expect([hoursIn(parted), currenciesIn(parted)]).toEqual([separate, [1, 1, 1]]);
    expect(parted).toMatchObject(NOTHING_TO_TELL);
    expect(parted.aircraft[0].designation).toBe('UH-60A');

    await b.save(undo);
    expect(hoursIn(await reconnect())).toEqual(joined);
  });

  it('is parted along with a later merge that took in its hours', async () => {
    const { a, b, reconnect } = await twoDevices(logbook, first);
    await merge(a, lima, mike);
    await merge(a, mike, victor);
    await b.save(edits('aircraft', [lima], { designation: 'UH-60A' }));
    const merged = await reconnect();
    expect(hoursIn(merged)).toEqual([0, 0, 3515]);
    await b.review(merged.conflicts, 'other');
    expect(hoursIn(await reconnect())).toEqual(SEPARATE);
  });

  it('stands when a later merge that took in its hours is undone', async () => {
    const { a, reconnect } = await twoDevices(logbook, first);
    const [earlier, later] = [await merge(a, lima, mike), await merge(a, victor, mike)];
    await a.save(later.undo);
    expect(hoursIn(await reconnect())).toEqual([0, 1515, 2000]);
    await a.save(earlier.undo);
    expect(hoursIn(await reconnect())).toEqual(SEPARATE);
  });

  it('is undone whole after both devices made it', async () => {
    const { a, b, reconnect } = await twoDevices(logbook, first);
    const { undo } = await merge(a, lima, mike);
    await merge(b, lima, mike);
    await reconnect();
    await a.save(undo);
    expect(hoursIn(await reconnect())).toEqual(SEPARATE);
  });

  it('is parted to take a correction of the hours that it joined', async () => {
    const { a, b, reconnect } = await twoDevices(logbook, first);
    await merge(a, lima, mike);
    await b.save(edits('brought_forward', [entries[1]], { tenths: { day: 1100 } }));
    await b.review((await reconnect()).conflicts, 'other');
    const parted = await reconnect();
    expect(hoursIn(parted)).toEqual([515, 1100, 2000]);
    expect(parted).toMatchObject(NOTHING_TO_TELL);
  });

  it('leaves the hours as they were when the server refuses it', async () => {
    const { a, b, reconnect } = await twoDevices({ ...logbook, flights: [flights[0]] }, 'B');
    await b.save(edits('aircraft', [mike], { simulator: true }));
    await merge(a, lima, mike);
    const refused = await reconnect();
    expect([hoursIn(refused), refused.refusals.length]).toEqual([SEPARATE, 1]);
  });

  it.each([
    ['the same way', [lima, mike], [0, 1515, 2000], 0],
    ['the opposite way', [mike, lima], [1515, 0, 2000], 1],
    ['into a third', [lima, victor], [0, 1000, 2515], 1],
    ['a third into the same', [victor, mike], [515, 3000, 0], 1],
    ['the one that stayed into a third', [mike, victor], [515, 0, 3000], 1],
  ])('keeps every hour once when another device merges %s', async (_, pair, hours, told) => {
    const { a, b, reconnect } = await twoDevices(logbook, first);
    await merge(a, lima, mike);
    await merge(b, ...pair);
    const merged = await reconnect();
    expect([hoursIn(merged), merged.conflicts.length]).toEqual([hours, told]);

    await a.review(merged.conflicts, 'other');
    expect(summarizeCareer(await reconnect(), TODAY).totals.day).toBe(3515);
  });
});

describe.each(ORDERS)('a merge of tags, with %s reconnecting first', (first) => {
  const [winch, hoist, rescue] = ['Winch', 'Hoist', 'Rescue'].map((name) => aTag({ name }));
  const tagged = ({ id }) => ({ tagIds: [id], tagCounts: [{ tagId: id, mode: 'D', count: 3 }] });
  const open = (flight) =>
    twoDevices({ aircraft: [lima], tags: [winch, hoist, rescue], flights: [flight] }, first);

  it('keeps the counts that another device logged under the old one', async () => {
    const { a, b, reconnect } = await open(flights[0]);
    await merge(a, winch, hoist, 'tag');
    await b.save(edits('flight', [flights[0]], tagged(winch)));
    expect(await reconnect()).toMatchObject({ flights: [tagged(hoist)], conflicts: [] });
  });

  it.each([
    ['delete', { deleted: true }, { tagIds: [] }],
    ['merge', { mergedInto: rescue.id }, tagged(rescue)],
  ])('gives way to the other device’s %s if the pilot takes that', async (_, other, flight) => {
    const { a, b, reconnect } = await open({ ...flights[0], ...tagged(winch) });
    await b.save(edits('tag', [winch], {}, other));
    await merge(a, winch, hoist, 'tag');
    await a.review((await reconnect()).conflicts, 'other');
    expect(await reconnect()).toMatchObject({ flights: [flight], conflicts: [] });
  });
});
