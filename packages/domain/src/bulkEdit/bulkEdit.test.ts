import { aFlight, aLogbook, anAircraft, aSortie, aTag } from '@rotorbook/dev/sample/builders';
import { expect, it } from 'vitest';

import { countSorties, flightSchema } from '../flight';
import { filterFlights, listFlights } from '../search';
import { bulkChangeSchema, planBulkEdit } from '.';

const fleet = ['UH-60M', 'UH-60L', '2B60M'].map((designation) => anAircraft({ designation }));
const [mike, lima, trainer] = fleet;
const hoist = aTag();
const flights = [
  ...aSortie({ aircraftId: mike.id }, [
    { dutyPosition: 'PI', tenths: { day: 10 }, faaTenths: { pic: 4 } },
    { dutyPosition: 'PC', tenths: { night: 20 } },
  ]),
  aFlight({
    aircraftId: mike.id,
    faaTenths: { crossCountry: 15 },
    tagIds: [hoist.id],
    tagCounts: [{ tagId: hoist.id, mode: 'D', count: 3 }],
  }),
  aFlight({ aircraftId: trainer.id, tenths: { sim: 20 } }),
];

function edit(draft, filter = {}) {
  const found = filterFlights(listFlights(aLogbook({ flights }).flights), filter);
  const plan = planBulkEdit(found, bulkChangeSchema.parse(draft), fleet);
  const after = flights.map((flight) =>
    flightSchema.parse({ ...flight, ...plan.edits.find(({ id }) => id === flight.id) }),
  );
  return { ...plan, after };
}

it.each([
  ['crossCountry', { extent: 'whole' }, [10, 20, 15, null], 1],
  ['crossCountry', { extent: 'hours', value: '1:48' }, [10, 8, 15, null], 1],
  ['crossCountry', { extent: 'none' }, [null, null, null, null], 1],
  ['dual', { extent: 'whole' }, [10, 20, 15, 20], 3],
])('sets %s to %j', (field, amount, times, flightCount) => {
  const plan = edit({ field, ...amount });
  expect(plan.after.map(({ faaTenths }) => faaTenths[field])).toEqual(times);
  expect(plan.after[0].faaTenths.pic).toBe(4);
  expect(plan.flightCount).toBe(flightCount);
});

it('says why each other flight stays as it is', () => {
  const { unchanged } = edit({ field: 'crossCountry', extent: 'whole' });
  expect(unchanged).toContain('1 flight in a simulator');
  expect(unchanged).toContain('1 flight already set that way');
});

it('gives a sortie its landings once, and none in a light that was not flown', () => {
  const { after, unchanged } = edit({ field: 'nightLandings', value: '3' });
  expect(after.map(({ counts }) => counts.nightLandings)).toEqual([0, 3, 0, 0]);
  expect(unchanged).toBe('Not changed: 2 flights without night time.');
});

it('changes duty and mission only on the parts that the filter found', () => {
  const filter = { duties: ['PI'] };
  const { id } = flights[0];
  expect(edit({ field: 'dutyPosition', value: 'cp' }, filter).edits).toEqual([
    { id, dutyPosition: 'CP' },
  ]);
  expect(edit({ field: 'mission', value: 'c' }, filter).edits).toEqual([{ id, mission: 'Combat' }]);
});

it('moves a sortie whole, and no flown hours into a simulator', () => {
  const { after } = edit({ field: 'aircraftId', value: lima.id }, { duties: ['PI'] });
  expect(after.map(({ aircraftId }) => aircraftId)).toEqual([
    lima.id,
    lima.id,
    mike.id,
    trainer.id,
  ]);
  expect(countSorties(after)).toBe(3);
  expect(edit({ field: 'aircraftId', value: trainer.id }).edits).toEqual([]);
});

it('tags each flight once, keeps the counts that it has, and takes them off with the tag', () => {
  const sizes = (field) =>
    edit({ field, value: hoist.id }).after.map(
      (each) => `${each.tagIds.length} ${each.tagCounts.length}`,
    );
  expect(sizes('addTag')).toEqual(['1 0', '0 0', '1 1', '1 0']);
  expect(sizes('removeTag')).toEqual(['0 0', '0 0', '0 0', '0 0']);
});

it.each([
  [{ field: 'dual', extent: 'hours', value: '' }, 'Enter the hours'],
  [{ field: 'dual', extent: 'hours', value: '1.25' }, 'Hours go in tenths: try 1.3'],
  [{ field: 'dayLandings', value: '1.5' }, 'Enter a number of landings'],
  [{ field: 'dutyPosition', value: ' ' }, 'Choose a duty position'],
  [{ field: 'mission', value: '' }, 'Choose a mission'],
  [{ field: 'aircraftId', value: '' }, 'Choose an aircraft'],
])('refuses %j', (draft, message) => {
  expect(bulkChangeSchema.safeParse(draft).error.issues[0].message).toBe(message);
});
