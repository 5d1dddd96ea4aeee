import { deletedSince, groupSorties, idAfter } from '@rotorbook/domain';
import { isOverDeletion, restoringEdits } from '@rotorbook/sync';
import { describe, expect, it } from 'vitest';

import { aFlight, anAircraft, aSortie } from '../sample/builders';
import { edits, ORDERS, serveTwoDevices } from './twoDevices';

const twoDevices = serveTwoDevices();

const [lima, mike] = ['UH-60L', 'UH-60M'].map((designation) => anAircraft({ designation }));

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

  const moved = { date: '2025-01-14', tailNumber: '1320999', aircraftId: lima.id };
  const third = { ...parts[1], id: idAfter(parts[1].id), dutyPosition: 'IP' };

  it('takes along a part that was added while another device moved it, and on Undo', async () => {
    const { a, b, reconnect } = await twoDevices({ ...logbook, aircraft: [lima, mike] }, first);
    const { undo } = await a.save(edits('flight', parts, moved));
    await b.save([{ kind: 'flight', fields: third }]);
    expect(await reconnect()).toMatchObject({ flights: [moved, moved, moved], conflicts: [] });

    await a.save(undo);
    const back = { date: third.date, tailNumber: third.tailNumber, aircraftId: mike.id };
    expect(await reconnect()).toMatchObject({ flights: [back, back, back], conflicts: [] });
  });

  it('is one when a flight is split on one device and redated on both', async () => {
    const whole = aFlight({ aircraftId: mike.id, tenths: { day: 20 } });
    const { a, b, reconnect } = await twoDevices({ aircraft: [mike], flights: [whole] }, first);
    const { id, ...half } = {
      ...whole,
      date: '2025-01-13',
      sortieId: whole.id,
      tenths: { day: 10 },
    };
    await a.save(edits('flight', [whole, { id: idAfter(id) }], half));
    await b.save(edits('flight', [whole], { date: '2025-01-14' }));
    const { flights, conflicts } = await reconnect();
    expect(groupSorties(flights)).toMatchObject([[{ date: '2025-01-14' }, {}]]);

    await a.review(conflicts, 'other');
    expect(groupSorties((await reconnect()).flights)).toMatchObject([[{ date: half.date }, {}]]);
  });

  it('lets a plain client move one part out of it', async () => {
    const { a, reconnect, pilot, stack } = await twoDevices(logbook, first);
    await a.save(edits('flight', [parts[0]], { notes: 'Edited' }));
    const sentAt = stack.context.now().toISOString();
    const record = { id: parts[1].id, updatedAt: sentAt, date: moved.date };
    await pilot.api.sync.push({ sentAt, changes: [{ changeId: '1', kind: 'flight', record }] });
    expect(groupSorties((await reconnect()).flights)).toHaveLength(2);
  });
});
