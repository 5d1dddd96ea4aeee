import { aFlight, aLogbook, aRequirement, aTag } from '@rotorbook/dev/sample/builders';
import { expect, test } from 'vitest';

import { requirementsNeedingTag, tagFormSchema, tagUsage } from '.';

const hoist = aTag();
const dust = aTag({ name: 'Dust landing' });

test('a name is taken whatever its case and outer spaces', () => {
  const schema = tagFormSchema([hoist]);
  expect(schema.safeParse({ name: ' HOIST ' }).error?.issues).toMatchObject([
    { path: ['name'], message: 'You already have Hoist' },
  ]);
  expect(schema.parse({ name: 'Hoist, night' }).name).toBe('Hoist, night');
});

test('last done is the latest flight that carries the tag', () => {
  const flights = [
    aFlight({ date: '2025-01-10', tagIds: [hoist.id] }),
    aFlight({ date: '2025-02-20', tagIds: [hoist.id, crypto.randomUUID()] }),
    aFlight({ date: '2025-03-01' }),
  ];
  expect(tagUsage(aLogbook({ tags: [dust, hoist], flights }))).toEqual([
    { tag: hoist, flightCount: 2, lastDoneOn: '2025-02-20' },
    { tag: dust, flightCount: 0, lastDoneOn: null },
  ]);
});

test('a requirement depends on the tag that it counts', () => {
  const requirements = [hoist, dust].map((tag) => aRequirement({ category: 'tag', tagId: tag.id }));
  expect(requirementsNeedingTag([...requirements, aRequirement()], hoist.id)).toEqual([
    requirements[0],
  ]);
});
