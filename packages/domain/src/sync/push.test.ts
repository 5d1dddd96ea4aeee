import { aFlight, anAircraft, aRequirement, aTag } from '@rotorbook/dev/sample/builders';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { settlePush } from './push.service';

const NOON = Date.parse('2026-03-04T12:00:00Z');
const DAY = 86_400;
const at = (seconds) => new Date(NOON + seconds * 1000).toISOString();

const hawk = anAircraft();
const hoist = aTag();
const flight = aFlight({ aircraftId: hawk.id, tagIds: [hoist.id] });

const change = (kind, record, extra = {}) => ({
  changeId: crypto.randomUUID(),
  kind,
  record,
  ...extra,
});
const note = (notes, edited, extra) =>
  change('flight', { ...flight, notes, updatedAt: at(edited) }, extra);

/** A server that holds one tagged flight. Times are seconds after noon. */
function aServer() {
  const held = new Map();
  const history = [];
  function push(changes, { now = 0, sent = now, deviceId = undefined } = {}) {
    const context = {
      held: [...held.values()],
      history,
      recordCount: held.size,
      now: new Date(at(now)),
      timeZone: 'Pacific/Kiritimati',
      sessionId: 'session',
    };
    const { results, writes, settled } = settlePush(
      { sentAt: at(sent), deviceId, changes },
      context,
    );
    for (const write of writes) held.set(write.record.id, write);
    history.push(...settled);
    return results;
  }
  let clock = 0;
  const edit = (...edits) => {
    const now = ++clock;
    return push(
      edits.map(([kind, record]) => change(kind, { ...record, updatedAt: at(now) })),
      { now },
    );
  };
  push([change('flight', flight), change('aircraft', hawk), change('tag', hoist)], {
    deviceId: 'first',
  });
  return { push, edit, held, get: ({ id }) => held.get(id).record };
}

describe('last write wins', () => {
  it('by when an edit was made, not when it arrived', () => {
    const server = aServer();
    server.push([note('later', 60)], { now: 60, deviceId: 'phone' });
    const [result] = server.push([note('earlier', 0)], { now: DAY, deviceId: 'tablet' });
    expect(result).toMatchObject({ outcome: 'superseded', record: { notes: 'later' } });
  });

  it.each([-400 * DAY, 400 * DAY])('whatever a clock that is off by %i s says', (off) => {
    const server = aServer();
    server.push([note('wrong clock', off)], { now: 0, sent: off });
    expect(server.get(flight)).toMatchObject({ notes: 'wrong clock', updatedAt: at(0) });
    server.push([note('right clock', 1)], { now: 1 });
    expect(server.get(flight).notes).toBe('right clock');
  });

  it('and no edit is later than now', () => {
    const server = aServer();
    server.push([note('future', DAY)], { now: 5 });
    expect(server.get(flight).updatedAt).toBe(at(5));
  });

  it('for an edit made while the last was still on its way, with only the basic fields', () => {
    const server = aServer();
    server.push([note('first', 0)], { sent: 0, now: 12 });
    server.push([note('second', 5)], { now: 13 });
    expect(server.get(flight).notes).toBe('second');
  });

  it('for an edit of the current version, though the clock was corrected since', () => {
    const server = aServer();
    server.push([note('tablet', 0)], { deviceId: 'tablet' });
    server.push([note('phone', -3 * DAY, { basedOn: server.get(flight).updatedAt })], {
      now: 60,
      deviceId: 'phone',
    });
    expect(server.get(flight).notes).toBe('phone');
  });

  it('for a device’s own last edit, under any clock, delay, order and repetition', () => {
    const clock = fc.integer({ min: -9 * DAY, max: 9 * DAY });
    const arrivals = fc.array(fc.record({ index: fc.nat(4), sent: clock }), { minLength: 1 });
    const property = fc.property(fc.array(clock, { minLength: 5 }), arrivals, (times, arrived) => {
      const server = aServer();
      const edits = times.map((time, sequence) => note(`edit ${sequence}`, time, { sequence }));
      arrived.forEach(({ index, sent }, now) =>
        server.push([edits[index]], { now, sent, deviceId: 'phone' }),
      );
      expect(server.get(flight).notes).toBe(
        `edit ${Math.max(...arrived.map(({ index }) => index))}`,
      );
    });
    fc.assert(property, { seed: 4, numRuns: 300 });
  });

  it('between a delete and an edit', () => {
    const server = aServer();
    server.push([change('flight', { id: flight.id, deleted: true, updatedAt: at(10) })], {
      now: 10,
    });
    server.push([note('before', 5)], { now: 30, deviceId: 'tablet' });
    expect(server.get(flight).deleted).toBe(true);
    server.push([note('after', 20)], { now: 30, deviceId: 'tablet' });
    expect(server.get(flight)).toMatchObject({ deleted: false, notes: 'after' });
  });

  it('and an edit that a delete beat is still told when a third device withdraws its own', () => {
    const server = aServer();
    const basedOn = server.get(flight).updatedAt;
    const send = (deviceId, sequence, fields) => {
      const record = { id: flight.id, updatedAt: at(sequence), ...fields };
      server.push([change('flight', record, { basedOn, sequence })], { now: 60, deviceId });
    };
    send('phone', 30, { notes: 'Noted' });
    send('tablet', 40, { deleted: true });
    send('desktop', 10, { route: 'KOZR' });
    send('desktop', 20, { deleted: true });
    expect(server.held.get(flight.id).conflicts).toMatchObject([
      { lost: { deleted: false }, madeAt: at(30) },
    ]);
  });
});

describe('an unsent edit from 1.0.0 that meets a later whole record', () => {
  it.each([
    ['left alone', '', { record: { notes: 'Noted' }, conflicts: undefined }],
    ['changed', 'Old', { record: { notes: '' }, conflicts: [{ lost: { notes: 'Noted' } }] }],
  ])('is a conflict only over what that record changed: %s', (_, notes, stored) => {
    const server = aServer();
    server.held.set(flight.id, { kind: 'flight', record: { ...flight, updatedAt: at(0) } });
    const edit = { id: flight.id, notes: 'Noted', updatedAt: at(-60) };
    server.push([change('flight', edit, { basedOn: at(-DAY), seen: { notes } })]);
    expect(server.held.get(flight.id)).toMatchObject(stored);
  });
});

describe('aircraft and tags', () => {
  it('of one name become one, and flights and requirements follow, then and later', () => {
    const server = aServer();
    const [twin, twinTag] = [anAircraft({ designation: 'uh 60m' }), aTag({ name: ' hoist' })];
    const [first, second] = [1, 2].map(() =>
      aFlight({ aircraftId: twin.id, tagIds: [twinTag.id] }),
    );
    const requirement = aRequirement({
      aircraftIds: [twin.id, hawk.id],
      category: 'tag',
      tagId: twinTag.id,
    });

    const [merged] = server.edit(['aircraft', twin], ['tag', twinTag], ['flight', first]);
    server.edit(['flight', second], ['requirement', requirement]);

    expect(merged).toMatchObject({ mergedInto: hawk.id, record: { deleted: true } });
    for (const each of [first, second]) {
      expect(server.get(each)).toMatchObject({ aircraftId: hawk.id, tagIds: [hoist.id] });
    }
    expect(server.get(requirement)).toMatchObject({ aircraftIds: [hawk.id], tagId: hoist.id });
  });

  it('take a rename made before their merge was heard of, whatever the clock', () => {
    const server = aServer();
    const twin = aTag({ updatedAt: at(0) });
    server.push([change('tag', twin, { sequence: 1 })], { deviceId: 'phone' });
    const renamed = { ...twin, name: 'Winch', updatedAt: at(-DAY) };
    server.push([change('tag', renamed, { sequence: 2 })], { now: 60, deviceId: 'phone' });
    expect(server.get(twin)).toMatchObject({ name: 'Winch', deleted: false });
  });

  it('merge again when a merge is offered back', () => {
    const server = aServer();
    const winch = aTag({ name: 'Winch' });
    const tombstone = { ...hoist, deleted: true, updatedAt: at(-5) };
    server.push([
      change('tag', tombstone, { offeredBack: true, mergedInto: winch.id }),
      change('tag', winch, { offeredBack: true }),
    ]);
    expect(server.get(flight).tagIds).toEqual([winch.id]);
  });

  it('leave flights but not requirements when a tag is deleted, and outrank no edit by it', () => {
    const server = aServer();
    const requirement = aRequirement({ category: 'tag', tagId: hoist.id });
    server.edit(['requirement', requirement], ['tag', { ...hoist, deleted: true }]);
    expect([server.get(flight).tagIds, server.get(requirement).tagId]).toEqual([[], hoist.id]);
    server.push([note('made offline', -60)], { now: 9, deviceId: 'tablet' });
    expect(server.get(flight)).toMatchObject({ notes: 'made offline', tagIds: [] });
  });

  it('never leave hours without an aircraft', () => {
    const server = aServer();
    const lakota = anAircraft({ designation: 'UH-72A', deleted: true });
    server.edit(['aircraft', { ...hawk, deleted: true }], ['aircraft', lakota]);
    expect(server.get(hawk)).toMatchObject({ deleted: false, archived: true });
    expect(server.get(lakota).deleted).toBe(true);
    server.edit(['flight', aFlight({ aircraftId: lakota.id })]);
    expect(server.get(lakota).deleted).toBe(false);
  });

  it('stay unique and pointed to through any run of renames, deletes and flights', () => {
    const ids = [hawk.id, crypto.randomUUID(), crypto.randomUUID()];
    const id = fc.constantFrom(...ids);
    const step = fc.oneof(
      fc
        .record({ id, designation: fc.constantFrom('UH-60M', 'CH-47F'), deleted: fc.boolean() })
        .map((record) => ['aircraft', record]),
      id.map((aircraftId) => ['flight', aFlight({ aircraftId })]),
    );
    const property = fc.property(fc.array(fc.array(step, { maxLength: 4 })), (pushes) => {
      const server = aServer();
      for (const edits of pushes) server.edit(...edits);
      const live = [...server.held.values()]
        .map(({ record }) => record)
        .filter(({ deleted }) => !deleted);
      const names = live.flatMap(({ designation }) => designation ?? []);
      expect(new Set(names).size).toBe(names.length);
      for (const flown of live.flatMap(({ aircraftId }) => aircraftId ?? [])) {
        expect(server.get({ id: flown }).deleted).toBe(false);
      }
    });
    fc.assert(property, { seed: 9, numRuns: 300 });
  });
});

describe('a refusal', () => {
  const simulator = anAircraft({ designation: '2B60M' });

  it.each([
    [{ date: '2026-03-05' }, undefined],
    [{ date: '2026-03-06' }, 'The date cannot be in the future'],
    [{ aircraftId: simulator.id }, '2B60M is a simulator and takes only sim hours'],
    [{ aircraftId: crypto.randomUUID() }, 'Its aircraft is not in your logbook. Choose another'],
    [{ tagIds: [crypto.randomUUID()] }, 'One of its tags is not in your logbook. Choose another'],
  ])('says why (case %#)', (fields, message) => {
    const [, result] = aServer().edit(
      ['aircraft', simulator],
      ['flight', { ...flight, ...fields }],
    );
    expect(result.message).toBe(message);
  });

  it('comes past a limit, for new records only', () => {
    const server = aServer();
    const results = server.edit(
      ...Array.from({ length: 500 }, (_, n) => ['aircraft', anAircraft({ designation: `X${n}` })]),
    );
    expect(results.flatMap(({ message }) => message ?? [])).toEqual([
      'A logbook can hold up to 500 aircraft',
    ]);
    expect(server.edit(['aircraft', { ...hawk, archived: true }])[0].outcome).toBe('applied');
  });
});
