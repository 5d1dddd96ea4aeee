import { aFlight, anAircraft, aRequirement, aTag } from '@rotorbook/dev/sample/builders';
import { generateCareer } from '@rotorbook/dev/sample/career';
import { recordsOfLogbook } from '@rotorbook/dev/sample/logbookRecords';
import { startStack } from '@rotorbook/dev/stack';
import {
  broughtForwardSchema,
  importHash,
  MAX_LOGBOOK_RECORDS,
  MAX_NOTES_LENGTH,
  MAX_PUSH_CHANGES,
} from '@rotorbook/domain';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { edit, outcomesOf, pullAll, push } from './support/syncCalls';

let stack;
beforeAll(async () => void (stack = await startStack()));
afterAll(() => stack.stop());

const hawk = anAircraft();
const flightInHawk = (fields = {}) => aFlight({ aircraftId: hawk.id, ...fields });
const pilotWith = (logbook = {}) =>
  stack.createPilot({ logbook: { aircraft: [hawk], ...logbook } });

describe('push and pull', () => {
  it('gives back every field of every kind', async () => {
    const { api } = await stack.createPilot();
    const logbook = generateCareer({ seed: 11, flights: 120, today: '2025-06-30' });
    const entry = broughtForwardSchema.parse({
      ...flightInHawk({ aircraftId: logbook.aircraft[0].id }),
      asOf: '2010-01-31',
      tenths: { day: 123_456, night: 7891, nvg: 7001, sim: 3 },
      duties: [{ dutyPosition: 'PC', tenths: 99_999 }],
      combatTenths: 4567,
    });
    const minimum = aRequirement({
      kind: 'semiannual_min',
      minTenths: 9999,
      adjustments: [{ periodStart: '2024-04-01', minTenths: 7, reason: 'Waived' }],
    });
    const awkward = {
      ...logbook.flights[0],
      id: crypto.randomUUID(),
      notes: `'; -- ? $1 \\ "{}" 🚁\n서울`,
    };
    const sent = [
      ...recordsOfLogbook(logbook, new Date()),
      ...recordsOfLogbook(
        { broughtForward: [entry], requirements: [minimum], flights: [awkward] },
        new Date(),
      ),
    ];

    await push(
      api,
      sent.map(({ kind, record }) => edit(kind, record)),
    );

    const { records } = await pullAll(api);
    expect(records.size).toBe(sent.length);
    for (const { kind, record } of sent) {
      expect(records.get(record.id)).toEqual({
        kind,
        record: { ...record, updatedAt: expect.any(String) },
      });
    }
  });

  it('keeps a field that a change leaves out, and resets one that it sends as null', async () => {
    const hoist = aTag();
    const flight = flightInHawk({ notes: 'Kept', route: 'KOZR', tagIds: [hoist.id] });
    const { api } = await pilotWith({ tags: [hoist], flights: [flight] });
    await push(api, [
      edit('flight', { id: flight.id, mission: 'Service', route: null, tagIds: null }),
    ]);
    expect((await pullAll(api)).live('flight')).toEqual([
      { ...flight, mission: 'Service', route: '', tagIds: [], updatedAt: expect.any(String) },
    ]);
  });

  it('stores hours, their total and the import hash in their columns', async () => {
    const { id, api } = await pilotWith();
    const flight = flightInHawk({ tenths: { day: 1, night: 22, nvg: 18 } });
    await push(api, [edit('flight', flight, { tailNumber: '13-20624' })]);
    expect(await stack.context.db('flights').where({ user_id: id }).first()).toMatchObject({
      date: flight.date,
      tail_number: '1320624',
      nvg_hrs: '1.8',
      total_hrs: '2.3',
      import_hash: importHash(flight),
    });
  });

  it('gives out a stored flight that today’s rules would refuse, in a pull and an export', async () => {
    const flight = { ...flightInHawk(), notes: 'x'.repeat(MAX_NOTES_LENGTH + 1) };
    const { api } = await pilotWith({ flights: [flight] });
    expect((await pullAll(api)).live('flight')).toMatchObject([{ notes: flight.notes }]);
    expect((await api.reports.flightRecords()).flights).toMatchObject([{ notes: flight.notes }]);
  });

  it('answers each change alone, whatever is wrong with its neighbours', async () => {
    const { api } = await pilotWith();
    const { results } = await push(api, [
      edit('flight', flightInHawk(), { tenths: { day: 15, nvg: 5 } }),
      edit('flight', flightInHawk(), { notes: 'a\0b' }),
      edit('flight', flightInHawk(), { id: 'not a uuid' }),
      edit('constructor', flightInHawk()),
      { changeId: 'no record', kind: 'flight' },
      edit('flight', flightInHawk()),
    ]);
    expect(outcomesOf({ results })).toEqual([...Array(5).fill('refused'), 'applied']);
    expect(results[0].message).toBe('NVG cannot exceed night hours');
    expect((await pullAll(api)).live('flight')).toHaveLength(1);
  });

  it('names the field that a push lacks', async () => {
    const { api } = await stack.createPilot();
    await expect(api.sync.push({ changes: [] })).rejects.toThrow(/^sentAt: /);
  });

  it('applies a retry once, even after an edit on another device', async () => {
    const { api } = await pilotWith();
    const flight = flightInHawk();
    const lost = {
      sentAt: new Date().toISOString(),
      deviceId: 'phone',
      changes: [edit('flight', flight)],
    };
    await api.sync.push(lost);
    await push(api, [edit('flight', flight, { notes: 'Tablet' })], { deviceId: 'tablet' });
    const device = await pullAll(api);

    const { results } = await api.sync.push(lost);

    expect(results).toMatchObject([{ outcome: 'applied', record: { notes: 'Tablet' } }]);
    expect((await device.pullPage(api)).changes).toEqual([]);
  });

  it('moves stored flights and requirements to the survivor when a rename makes a twin', async () => {
    const [typo, hoist, winch] = [
      anAircraft({ designation: 'UH-60' }),
      aTag(),
      aTag({ name: 'Winch' }),
    ];
    const { api } = await pilotWith({
      aircraft: [hawk, typo],
      tags: [hoist, winch],
      requirements: [aRequirement({ aircraftIds: [typo.id], category: 'tag', tagId: winch.id })],
      flights: [aFlight({ aircraftId: typo.id, tagIds: [winch.id, hoist.id] })],
    });
    const device = await pullAll(api);

    await push(api, [edit('aircraft', typo, { designation: 'uh60m' })]);
    await push(api, [edit('tag', winch, { name: 'HOIST' })]);
    await push(api, [edit('flight', aFlight({ aircraftId: typo.id, tagIds: [winch.id] }))]);

    await device.catchUp(api);
    const moved = { aircraftId: hawk.id, tagIds: [hoist.id] };
    expect(device.live('flight')).toMatchObject([moved, moved]);
    expect(device.live('requirement')).toMatchObject([{ aircraftIds: [hawk.id], tagId: hoist.id }]);
    expect(device.records.get(winch.id)).toMatchObject({
      mergedInto: hoist.id,
      record: { deleted: true },
    });
  });

  it('takes a deleted tag off stored flights, and lets two tags swap names', async () => {
    const tags = ['Hoist', 'Sling', 'Fire'].map((name) => aTag({ name }));
    const flights = [flightInHawk({ tagIds: tags.map(({ id }) => id) })];
    const { api } = await pilotWith({ tags, flights });
    const device = await pullAll(api);

    await push(api, [
      edit('tag', tags[0], { name: 'Sling' }),
      edit('tag', tags[1], { name: 'Hoist' }),
      edit('tag', { id: tags[2].id, deleted: true }),
    ]);

    await device.catchUp(api);
    const names = device.live('flight')[0].tagIds.map((id) => device.records.get(id).record.name);
    expect(names).toEqual(['Sling', 'Hoist']);
  });

  it('keeps two users who send the same ids apart', async () => {
    const [first, second, third] = await Promise.all([1, 2, 3].map(() => stack.createPilot()));
    const hoist = aTag();
    const flight = flightInHawk({ tagIds: [hoist.id], notes: 'Mine' });
    const changes = [edit('aircraft', hawk), edit('tag', hoist), edit('flight', flight)];
    await push(first.api, changes);
    const before = await pullAll(first.api);

    await push(second.api, changes);
    await push(second.api, [
      edit('flight', flight, { notes: 'Theirs' }),
      edit('tag', hoist, { deleted: true }),
    ]);

    expect((await pullAll(first.api)).records).toEqual(before.records);
    expect((await pullAll(second.api)).live('flight')).toMatchObject([{ notes: 'Theirs' }]);
    expect(outcomesOf(await push(third.api, [edit('flight', flight)]))).toEqual(['refused']);
    expect(await third.api.sync.pull({ since: before.cursor })).toMatchObject({ changes: [] });
  });
});

describe('limits', () => {
  const flights = (length, notes) =>
    Array.from({ length }, () => edit('flight', flightInHawk(), { notes }));

  it('takes the largest push that a device can make', async () => {
    const { api } = await pilotWith();
    const reply = await push(api, flights(MAX_PUSH_CHANGES, '서'.repeat(MAX_NOTES_LENGTH)));
    expect(new Set(outcomesOf(reply))).toEqual(new Set(['applied']));
  });

  it('pauses bulk pushes past the hourly allowance, but not everyday ones', async () => {
    const { api } = await pilotWith();
    await push(api, flights(21, ''));
    await stack.context.db('rate_limits').update({ points: 200_000 });
    await expect(push(api, flights(21, ''))).rejects.toThrow('too many changes. Try again in');
    expect(outcomesOf(await push(api, flights(1, '')))).toEqual(['applied']);
  });

  it('takes no new record into a full logbook, by push or import, but still takes edits', async () => {
    const kept = flightInHawk();
    const { id, api } = await pilotWith({ flights: [kept] });
    const { db } = stack.context;
    await db('users')
      .where({ id })
      .increment('record_count', MAX_LOGBOOK_RECORDS - 3);

    const reply = await push(api, [...flights(2, ''), edit('flight', kept, { notes: 'Edited' })]);

    expect(outcomesOf(reply)).toEqual(['applied', 'refused', 'applied']);
    expect(reply.results[1].message).toContain('up to 200,000 records');
    const imported = [{ ...flightInHawk({ date: '2001-01-01' }), aircraft: hawk.designation }];
    await expect(
      api.imports.confirm({ batchId: crypto.randomUUID(), filename: 'old.csv', flights: imported }),
    ).rejects.toMatchObject({ code: 'logbook_full' });
    expect((await pullAll(api)).live('flight')).toHaveLength(2);
  });

  it('names the limit that a push is past', async () => {
    const { api } = await pilotWith();
    await expect(push(api, flights(501, ''))).rejects.toThrow('A push can hold up to 500 changes');
    const { results } = await push(api, flights(1, 'x'.repeat(MAX_NOTES_LENGTH + 1)));
    expect(results[0].message).toBe('Notes can be up to 4,000 characters');
  });
});
