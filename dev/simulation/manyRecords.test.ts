import { broughtForwardSchema, deletedSince, groupSorties, idAfter } from '@rotorbook/domain';
import { isOverDeletion, restoringEdits } from '@rotorbook/sync';
import { describe, expect, it } from 'vitest';

import { aFlight, anAircraft, aRequirement, aSortie, aTag } from '../sample/builders';
import { ORDERS, serveTwoDevices } from './twoDevices';

const twoDevices = serveTwoDevices();

const [lima, mike] = ['UH-60L', 'UH-60M'].map((designation) => anAircraft({ designation }));

const edits = (kind, records, fields, more = {}) =>
  records.map(({ id }) => ({ kind, fields: { id, ...fields }, ...more }));

describe.each(ORDERS)('a sortie, with %s reconnecting first', (first) => {
  const parts = aSortie({ aircraftId: mike.id }, [{ dutyPosition: 'PI' }, { dutyPosition: 'PC' }]);
  const logbook = { aircraft: [mike], flights: parts };
  const deletion = edits('flight', parts, {}, { deleted: true });

  it('stays whole when one device redates it and the other corrects a part', async () => {
    const { a, b, reconnect } = await twoDevices(logbook, first);
    await a.save(edits('flight', parts, { date: '2025-01-14' }));
    await b.save(edits('flight', [parts[1]], { tenths: { day: 7 } }));
    expect(a.state.pending).toBe(1);
    const { flights, conflicts } = await reconnect();
    expect(groupSorties(flights)).toMatchObject([[{ date: '2025-01-14' }, { tenths: { day: 7 } }]]);
    expect(conflicts).toEqual([]);
  });

  it('comes back whole when one part is edited after its delete', async () => {
    const { a, b, reconnect } = await twoDevices(logbook, first);
    await a.save(deletion);
    await b.save(edits('flight', [parts[0]], { notes: 'Edited' }));
    expect(groupSorties((await reconnect()).flights)).toMatchObject([[{ notes: 'Edited' }, {}]]);
  });

  it('goes whole when it is deleted after an edit, and is restored as one', async () => {
    const { a, b, reconnect } = await twoDevices(logbook, first);
    await a.save(edits('flight', [parts[0]], { notes: 'Edited' }));
    await b.save(deletion);
    const { flights, deleted, conflicts } = await reconnect();
    expect([flights, conflicts.map(isOverDeletion)]).toEqual([[], [true, true]]);

    const [item] = deletedSince(deleted, '');
    await a.save(restoringEdits(item.records, a.logbook));
    expect(await reconnect()).toMatchObject({ flights: [{}, { notes: 'Edited' }], conflicts: [] });
  });

  it('gains no hours when both devices split the same flight', async () => {
    const whole = aFlight({ aircraftId: mike.id, tenths: { day: 20 } });
    const { a, b, reconnect } = await twoDevices({ aircraft: [mike], flights: [whole] }, first);
    const halves = [whole, { id: idAfter(whole.id) }];
    const { id, ...fields } = { ...whole, sortieId: whole.id, tenths: { day: 10 } };
    for (const app of [a, b]) await app.save(edits('flight', halves, fields));
    const half = { sortieId: id, tenths: { day: 10 } };
    expect(await reconnect()).toMatchObject({ flights: [half, half], conflicts: [] });
  });
});

describe.each(ORDERS)('a merge, with %s reconnecting first', (first) => {
  const sideOf = (aircraft, day) => ({
    aircraft,
    currency: aRequirement({ aircraftIds: [aircraft.id] }),
    flight: aFlight({ aircraftId: aircraft.id }),
    entry: broughtForwardSchema.parse({
      ...aFlight({ aircraftId: aircraft.id }),
      asOf: '2019-12-31',
      tenths: { day },
    }),
  });
  const [ofLima, ofMike] = [sideOf(lima, 500), sideOf(mike, 1000)];
  const logbook = {
    aircraft: [lima, mike],
    requirements: [ofLima.currency, ofMike.currency],
    broughtForward: [ofLima.entry, ofMike.entry],
    flights: [ofLima.flight, ofMike.flight],
  };
  const merge = (from, into) => [
    ...edits('requirement', [from.currency], {}, { mergedInto: into.currency.id }),
    ...edits('brought_forward', [into.entry], { tenths: { day: 1500 } }),
    ...edits('brought_forward', [from.entry], {}, { mergedInto: into.entry.id }),
    ...edits('aircraft', [from.aircraft], {}, { mergedInto: into.aircraft.id }),
  ];
  const allIn = ({ id }, flights = 2) => ({
    aircraft: [{ id }],
    requirements: [{ aircraftIds: [id] }],
    broughtForward: [{ aircraftId: id, tenths: { day: 1500 } }],
    flights: Array(flights).fill({ aircraftId: id }),
    deleted: [],
    refusals: [],
  });
  const aircraftOf = (records) =>
    records.flatMap((record) => record.aircraftIds ?? record.aircraftId).sort();
  const both = [lima.id, mike.id].sort();

  it('takes along a flight that was logged later in the merged aircraft', async () => {
    const { a, b, reconnect } = await twoDevices(logbook, first);
    await a.save(merge(ofLima, ofMike));
    await b.save([{ kind: 'flight', fields: aFlight({ aircraftId: lima.id }) }]);
    expect(await reconnect()).toMatchObject({ ...allIn(mike, 3), conflicts: [] });
  });

  it('is undone whole after it has synced, keeping an edit from elsewhere', async () => {
    const { a, b, reconnect } = await twoDevices(logbook, first);
    const { undo } = await a.save(merge(ofLima, ofMike));
    await reconnect();
    await a.save(undo);
    await b.save(edits('flight', [ofLima.flight], { notes: 'Edited' }));
    const { flights, requirements, broughtForward, conflicts } = await reconnect();
    expect([flights, requirements, broughtForward].map(aircraftOf)).toEqual([both, both, both]);
    expect(broughtForward.map(({ tenths }) => tenths.day).sort()).toEqual([1000, 500]);
    expect([flights.find(({ notes }) => notes).aircraftId, conflicts]).toEqual([lima.id, []]);
  });

  it('stands against a later rename, and the pilot can part the two with their currencies', async () => {
    const { a, b, reconnect } = await twoDevices(logbook, first);
    await a.save(merge(ofLima, ofMike));
    await b.save(edits('aircraft', [lima], { designation: 'UH-60V' }));
    const merged = await reconnect();
    expect(merged).toMatchObject({ ...allIn(mike), conflicts: { length: 1 } });

    await b.review(merged.conflicts, 'other');
    const { aircraft, flights, requirements } = await reconnect();
    expect(aircraft).toMatchObject([{ designation: 'UH-60M' }, { designation: 'UH-60V' }]);
    expect([flights, requirements].map(aircraftOf)).toEqual([both, both]);
  });

  it('goes the later way when two devices merge in opposite ways', async () => {
    const { a, b, reconnect } = await twoDevices(logbook, first);
    await a.save(merge(ofLima, ofMike));
    await b.save(merge(ofMike, ofLima));
    const merged = await reconnect();
    expect(merged).toMatchObject(allIn(lima));
    expect(merged.conflicts[0].kept).toMatchObject({
      record: { id: mike.id },
      mergedInto: lima.id,
    });
  });

  it('of tags keeps the counts that another device logged under the old one', async () => {
    const [winch, hoist] = ['Winch', 'Hoist'].map((name) => aTag({ name }));
    const { a, b, reconnect } = await twoDevices(
      { aircraft: [mike], tags: [winch, hoist], flights: [ofMike.flight] },
      first,
    );
    const tagged = ({ id }) => ({ tagIds: [id], tagCounts: [{ tagId: id, mode: 'D', count: 3 }] });
    await a.save(edits('tag', [winch], {}, { mergedInto: hoist.id }));
    await b.save(edits('flight', [ofMike.flight], tagged(winch)));
    expect(await reconnect()).toMatchObject({ flights: [tagged(hoist)], conflicts: [] });
  });
});

describe.each(ORDERS)('an edit of 2,100 flights, with %s reconnecting first', (first) => {
  it('and its Undo leave what another device changed meanwhile', async () => {
    const flights = Array.from({ length: 2100 }, () => aFlight({ aircraftId: mike.id }));
    const { a, b, reconnect } = await twoDevices({ aircraft: [mike], flights }, first);
    const countOf = (logbook, mission) =>
      logbook.flights.filter((it) => it.mission === mission).length;

    const { undo } = await a.save(edits('flight', flights, { mission: 'Combat' }));
    await b.save([
      ...edits('flight', [flights[0]], { tenths: { day: 40 } }),
      ...edits('flight', [flights[1]], { mission: 'Service' }),
    ]);
    const edited = await reconnect();
    expect([countOf(edited, 'Combat'), edited.conflicts.length]).toEqual([2099, 1]);

    await b.save(edits('flight', [flights[2]], {}, { deleted: true }));
    await reconnect();
    await a.save(undo);
    const undone = await reconnect();
    expect([countOf(undone, 'Training'), countOf(undone, 'Service')]).toEqual([2098, 1]);
    expect(undone.flights.find(({ id }) => id === flights[0].id).tenths.day).toBe(40);
  });
});
