import { currencyOffers, deletedSince, describeDifferences } from '@rotorbook/domain';
import { isOverDeletion, restoringEdits } from '@rotorbook/sync';
import { describe, expect, it } from 'vitest';

import { aFlight, anAircraft, aRequirement, aTag } from '../sample/builders';
import { ORDERS, serveTwoDevices } from './twoDevices';

const twoDevices = serveTwoDevices();

const hawk = anAircraft();
const [hoist, sling, dust] = ['Hoist', 'Sling', 'Dust'].map((name) => aTag({ name }));
const currency = aRequirement({ name: 'Hoist currency', category: 'tag', tagId: hoist.id });
const physical = aRequirement({ kind: 'readiness_item' });
const flight = aFlight({ aircraftId: hawk.id, tenths: { day: 13 }, tagIds: [hoist.id] });
const logbook = {
  aircraft: [hawk],
  tags: [hoist, sling, dust],
  requirements: [currency, physical],
  flights: [flight],
};

const edit = (kind, { id }, fields, more = {}) => [{ kind, fields: { id, ...fields }, ...more }];
const remove = (kind, record) => edit(kind, record, {}, { deleted: true });
const inWords = ({ kept, other }) =>
  describeDifferences(kept.kind, [kept.record, other.record], String);

describe('a form left open while another device corrects the record', () => {
  async function corrected() {
    const devices = await twoDevices(logbook);
    await devices.b.save(edit('flight', flight, { tenths: { day: 40 } }));
    await devices.reconnect();
    return devices;
  }

  it.each(['Noted', ''])('saves only what was typed in it: "%s"', async (notes) => {
    const { a, reconnect } = await corrected();
    await a.save(edit('flight', flight, { ...flight, notes }, { seen: flight }));
    expect(await reconnect()).toMatchObject({
      flights: [{ tenths: { day: 40 }, notes }],
      conflicts: [],
    });
  });

  it('tells of a value that it wrote over unseen', async () => {
    const { a, reconnect } = await corrected();
    await a.save(edit('flight', flight, { tenths: { day: 15 } }, { seen: flight }));
    expect((await reconnect()).conflicts.flatMap(inWords)).toEqual([
      { label: 'Hours', values: ['Day 1.5', 'Day 4.0'] },
    ]);
  });

  it('brings back a flight that was deleted meanwhile, and tells of that', async () => {
    const { a, b, reconnect } = await corrected();
    await b.save(remove('flight', flight));
    await reconnect();
    await a.save(edit('flight', flight, { ...flight, notes: 'Noted' }, { seen: flight }));
    const { flights, conflicts } = await reconnect();
    expect(flights).toMatchObject([{ tenths: { day: 40 }, notes: 'Noted' }]);
    expect(conflicts.map(isOverDeletion)).toEqual([true]);
  });

  it('takes back only its own change on Undo', async () => {
    const { a, b, reconnect } = await twoDevices(logbook);
    const { undo } = await a.save([
      { kind: 'profile', fields: { rank: 'CW2' } },
      ...edit('requirement', physical, { warnDays: 10 }),
    ]);
    await b.save([
      { kind: 'profile', fields: { birthMonth: 6 } },
      ...edit('requirement', physical, { dueDate: '2027-06-30' }),
    ]);
    await reconnect();
    await a.save(undo);
    expect(await reconnect()).toMatchObject({
      profile: { rank: '', birthMonth: 6 },
      requirements: [{ warnDays: physical.warnDays, dueDate: '2027-06-30' }, {}],
      conflicts: [],
    });
  });
});

describe.each(ORDERS)('edits made offline on A and then B, with %s reconnecting first', (first) => {
  it('keep a name and birth month beside a theme', async () => {
    const { a, b, reconnect } = await twoDevices({}, first);
    await a.save([{ kind: 'profile', fields: { displayName: 'Dana Okafor', birthMonth: 6 } }]);
    await b.save([{ kind: 'profile', fields: { theme: 'dark' } }]);
    expect(await reconnect()).toMatchObject({
      profile: { displayName: 'Dana Okafor', birthMonth: 6, theme: 'dark' },
      conflicts: [],
    });
  });

  it('keep a tag that was deleted and later renamed on its flights and its currency', async () => {
    const { a, b, reconnect } = await twoDevices(logbook, first);
    await a.save(remove('tag', hoist));
    await b.save(edit('tag', hoist, { name: 'Rescue hoist' }));
    const after = await reconnect();
    expect(after.tagsById.get(hoist.id).name).toBe('Rescue hoist');
    expect(after).toMatchObject({
      flights: [{ tagIds: [hoist.id] }],
      requirements: [{}, { tagId: hoist.id }],
    });
    expect(after.conflicts.map(isOverDeletion)).toEqual([true]);
  });

  async function addHawkWithCurrencies(app) {
    const aircraft = anAircraft();
    const offers = currencyOffers(aircraft, app.logbook, '2026-03-01');
    await app.save([
      { kind: 'aircraft', fields: aircraft },
      ...offers.map(({ requirement }) => ({ kind: 'requirement', fields: requirement })),
    ]);
    return { aircraft, names: offers.map(({ requirement }) => requirement.name).sort() };
  }

  it('make one aircraft and one of each currency that both added', async () => {
    const { a, b, reconnect } = await twoDevices({}, first);
    const { names } = await addHawkWithCurrencies(a);
    await addHawkWithCurrencies(b);
    const { aircraft, requirements, conflicts, deleted } = await reconnect();
    expect(names.length).toBeGreaterThan(1);
    expect(aircraft).toHaveLength(1);
    expect(requirements.map(({ name }) => name).sort()).toEqual(names);
    for (const { aircraftIds } of requirements) expect(aircraftIds).toEqual([aircraft[0].id]);
    expect([conflicts, deleted]).toEqual([[], []]);
  });

  it('hold one for review when a simulator meets day hours, and keep the flight editable', async () => {
    const { a, b, reconnect } = await twoDevices({ aircraft: [hawk] }, first);
    const flown = aFlight({ aircraftId: hawk.id });
    await a.save(edit('aircraft', hawk, { simulator: true }));
    await b.save([{ kind: 'flight', fields: flown }]);
    expect(await reconnect()).toMatchObject({
      refusals: [expect.stringContaining('simulator')],
      aircraft: [{ simulator: first === 'A' }],
      flights: { length: first === 'A' ? 0 : 1 },
    });
    expect(b.logbook.flights).toHaveLength(1);

    await a.save(edit('aircraft', hawk, { simulator: false }));
    await reconnect();
    await b.save(edit('flight', flown, { notes: 'Edited' }));
    expect(await reconnect()).toMatchObject({ refusals: [], flights: [{ notes: 'Edited' }] });
  });

  it('merge a flight’s tags as a set', async () => {
    const { a, b, reconnect } = await twoDevices(logbook, first);
    await a.save(edit('flight', flight, { tagIds: [sling.id] }));
    await b.save(edit('flight', flight, { tagIds: [hoist.id, dust.id] }));
    expect(await reconnect()).toMatchObject({
      flights: [{ tagIds: [sling.id, dust.id].sort() }],
      conflicts: [],
    });
  });

  it('never mix two sets of hours, and let the pilot take the other or undo that', async () => {
    const { a, b, reconnect } = await twoDevices(logbook, first);
    await a.save(edit('flight', flight, { tenths: { night: 20, nvg: 20 }, notes: 'From A' }));
    await b.save(edit('flight', flight, { tenths: { day: 5 } }));
    const { conflicts } = await reconnect();
    expect(conflicts.flatMap(inWords)).toEqual([
      { label: 'Hours', values: ['Day 0.5', 'Night 2.0\nNVG 2.0'] },
    ]);

    const { undo } = await a.review(conflicts, 'other');
    expect(await reconnect()).toMatchObject({
      flights: [{ tenths: { day: 0, night: 20, nvg: 20 }, notes: 'From A' }],
      conflicts: [],
    });
    await a.save(undo);
    expect((await reconnect()).flights).toMatchObject([{ tenths: { day: 5, night: 0 } }]);
  });

  it.each([
    ['delete', edit('flight', flight, { notes: 'Edited' }), remove('flight', flight), 0],
    ['edit', remove('flight', flight), edit('flight', flight, { notes: 'Edited' }), 1],
  ])('let a later %s win, and offer the other', async (_, earlier, later, left) => {
    const { a, b, reconnect } = await twoDevices(logbook, first);
    await a.save(earlier);
    await b.save(later);
    const { flights, conflicts } = await reconnect();
    expect(flights).toMatchObject(Array(left).fill({ notes: 'Edited' }));

    await b.review(conflicts, 'other');
    expect(await reconnect()).toMatchObject({
      flights: Array(1 - left).fill({ notes: 'Edited' }),
      conflicts: [],
    });
  });

  it('tell of the later edit when a reset clock makes it lose', async () => {
    const { a, b, reconnect } = await twoDevices(logbook, first);
    await a.save(edit('flight', flight, { notes: 'Earlier' }));
    b.clock.errorMs = -86_400_000;
    await b.save(edit('flight', flight, { notes: 'Later' }));
    b.clock.errorMs = 0;
    const { conflicts } = await reconnect();
    expect(conflicts.flatMap(inWords)).toEqual([{ label: 'Notes', values: ['Earlier', 'Later'] }]);

    await a.review(conflicts, 'kept');
    await reconnect();
    expect(b.logbook).toMatchObject({ flights: [{ notes: 'Earlier' }], conflicts: [] });
  });
});

describe('Recently deleted', () => {
  it('restores a flight with its aircraft, and a tag to its flights, on any device', async () => {
    const { a, b, reconnect } = await twoDevices(logbook);
    for (const [kind, record] of Object.entries({ tag: hoist, flight, aircraft: hawk })) {
      await a.save(remove(kind, record));
    }
    const items = deletedSince((await reconnect()).deleted, '2026-03-01');
    expect(items.map(({ records }) => records[0].kind)).toEqual(['aircraft', 'flight', 'tag']);
    expect(deletedSince(b.logbook.deleted, '2026-03-02')).toEqual([]);

    await b.save(restoringEdits(items[1].records, b.logbook));
    expect(await reconnect()).toMatchObject({
      aircraft: [{ archived: false }],
      flights: [{ tenths: { day: 13 }, tagIds: [] }],
    });
    await b.save(restoringEdits(items[2].records, b.logbook));
    expect(await reconnect()).toMatchObject({ flights: [{ tagIds: [hoist.id] }], deleted: [] });
  });

  it('joins a restored tag to one that has taken its name', async () => {
    const { a, reconnect } = await twoDevices(logbook);
    const namesake = aTag();
    await a.save(remove('tag', hoist));
    await a.save([{ kind: 'tag', fields: namesake }]);
    await a.save(restoringEdits((await reconnect()).deleted, a.logbook));
    expect(await reconnect()).toMatchObject({ flights: [{ tagIds: [namesake.id] }], deleted: [] });
  });
});
