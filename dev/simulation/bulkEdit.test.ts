import { groupSorties, idAfter, listFlights, planBulkEdit } from '@rotorbook/domain';
import { describe, expect, it } from 'vitest';

import { aFlight, anAircraft, aSortie, aTag } from '../sample/builders';
import { edits, ORDERS, serveTwoDevices } from './twoDevices';

const twoDevices = serveTwoDevices();

const [lima, mike] = ['UH-60L', 'UH-60M'].map((designation) => anAircraft({ designation }));
const [hoist, dust] = ['Hoist', 'Dust'].map((name) => aTag({ name }));
const flight = aFlight({ aircraftId: mike.id, tagIds: [hoist.id] });
const logbook = { aircraft: [lima, mike], tags: [hoist, dust], flights: [flight] };

/** What the bulk edit's sheet does, with every flight ticked. */
function changeAll({ logbook: { flights, aircraft }, save }, change) {
  const plan = planBulkEdit(listFlights(flights), change, aircraft);
  return save(plan.edits.map((fields) => ({ kind: 'flight', fields })));
}

describe.each(ORDERS)('a bulk edit, with %s reconnecting first', (first) => {
  const counted = { tagCounts: [{ tagId: hoist.id, mode: 'D', count: 3 }] };

  it.each([
    ['dutyPosition', 'IP', { tenths: { day: 40 } }, { dutyPosition: 'IP' }],
    [
      'dayLandings',
      2,
      { counts: { ...flight.counts, holds: 1 } },
      { counts: { dayLandings: 2, holds: 1 } },
    ],
    ['addTag', dust.id, counted, { tagIds: [hoist.id, dust.id] }],
    ['removeTag', hoist.id, { tagIds: [hoist.id, dust.id] }, { tagIds: [dust.id] }],
    ['aircraftId', lima.id, { notes: 'Noted' }, { aircraftId: lima.id }],
  ])('of %s keeps an earlier edit from another device', async (field, value, edit, changed) => {
    const { a, b, reconnect } = await twoDevices(logbook, first);
    await b.save(edits('flight', [flight], edit));
    await changeAll(a, { field, value });
    expect(await reconnect()).toMatchObject({
      flights: [{ ...edit, ...changed }],
      conflicts: [],
      refusals: [],
    });
  });

  it('of civil time tells of hours that were corrected apart, and gives them back', async () => {
    const { a, b, reconnect } = await twoDevices(logbook, first);
    await b.save(edits('flight', [flight], { tenths: { day: 10 } }));
    await changeAll(a, { field: 'crossCountry', extent: 'whole' });
    const { flights, conflicts } = await reconnect();
    expect(flights).toMatchObject([{ tenths: { day: 15 }, faaTenths: { crossCountry: 15 } }]);
    await a.review(conflicts, 'other');
    expect((await reconnect()).flights).toMatchObject([{ tenths: { day: 10 } }]);
  });

  it('of the aircraft takes along a part that was added apart', async () => {
    const parts = aSortie({ aircraftId: mike.id }, [{ dutyPosition: 'PI' }, {}]);
    const { a, b, reconnect } = await twoDevices({ ...logbook, flights: parts }, first);
    await b.save([{ kind: 'flight', fields: { ...parts[1], id: idAfter(parts[1].id) } }]);
    await changeAll(a, { field: 'aircraftId', value: lima.id });
    const moved = Array(3).fill({ aircraftId: lima.id });
    expect(groupSorties((await reconnect()).flights)).toMatchObject([moved]);
  });

  it('of 2,100 flights, and its Undo, leave what another device changed meanwhile', async () => {
    const flights = Array.from({ length: 2100 }, () => aFlight({ aircraftId: mike.id }));
    const { a, b, reconnect } = await twoDevices({ aircraft: [mike], flights }, first);
    const countOf = (book, mission) => book.flights.filter((it) => it.mission === mission).length;

    const { undo } = await changeAll(a, { field: 'mission', value: 'Combat' });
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
