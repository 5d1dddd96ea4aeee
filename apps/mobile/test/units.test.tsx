import { aLogbook, aRequirement, aTag } from '@rotorbook/dev/sample/builders';
import { newSetSchema, shareReadiness } from '@rotorbook/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from './support/renderApp';

const unit = {
  unitId: 'a',
  unitName: 'A Company',
  sets: [],
  managers: [{ name: 'MAJ Erin Marsh', email: 'marsh@rotorbook.test' }],
};
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('an invitation says what is shared, and can be accepted once the signal is back', async () => {
  const membership = { ...unit, role: 'aviator', status: 'invited' };
  const accept = jest.fn(() => Object.assign(membership, { status: 'active' }));
  const { network } = await renderApp({
    url: '/profile',
    routes: { 'GET /units': () => ({ memberships: [membership] }), 'POST /units/a/accept': accept },
  });

  await press(/A Company/);
  expect(screen.getByText('Managed by MAJ Erin Marsh (marsh@rotorbook.test)')).toBeOnTheScreen();
  expect(screen.getByText('Your requirements and their status')).toBeOnTheScreen();

  network.online = false;
  await press('Accept');
  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();

  network.online = true;
  await press('Accept');
  expect(await screen.findByText('Aviator · sharing status and totals')).toBeOnTheScreen();
  expect(accept.mock.calls).toMatchObject([[{ body: { role: 'aviator' } }]]);
});

test('a manager does not see a long-silent aviator as good', async () => {
  const logbook = aLogbook({ requirements: [aRequirement({ kind: 'readiness_item' })] });
  const silent = {
    userId: 'g',
    name: 'CW3 Tom Gallagher',
    daysSinceSync: 19,
    ...shareReadiness(logbook, '2026-01-15'),
  };
  await renderApp({
    url: '/profile',
    routes: {
      'GET /units': () => ({ memberships: [{ ...unit, role: 'manager', status: 'active' }] }),
      'GET /units/a/roster': () => ({ recentTenths: 0, aviators: [silent] }),
    },
  });

  await press(/A Company/);
  const card = await screen.findByRole('button', { name: /Gallagher/ });
  expect(card).toHaveTextContent(/Unconfirmed.*Last sync: 19 days ago/);
});

test('a set says what it counts, and one tap accepts it and retires the pilot’s own match', async () => {
  const own = aRequirement({ kind: 'readiness_item' });
  const { requirements } = newSetSchema.parse({
    name: 'FAC 1',
    requirements: [
      { kind: 'readiness_item', name: 'Flight physical', repeatMonths: 12 },
      { kind: 'semiannual_min', name: 'NVG hours', category: 'nvg', minTenths: 90 },
    ],
  });
  const set = { id: 's', name: 'FAC 1', standing: 'not_accepted', news: [] };
  const accept = jest.fn(() => Object.assign(set, { standing: 'accepted' }));
  await renderApp({
    url: '/unit/set/s',
    logbook: aLogbook({ requirements: [own] }),
    routes: {
      'GET /units': () => ({
        memberships: [{ ...unit, role: 'aviator', status: 'active', sets: [set] }],
      }),
      'GET /units/a/requirement-sets/s': () => ({
        ...set,
        version: 3,
        acceptedVersion: 0,
        requirements: requirements.map((each) => ({ ...each, id: each.name, since: 1 })),
      }),
      'POST /units/a/requirement-sets/s/accept': accept,
    },
  });

  expect(await screen.findByText('Log 9.0 NVG hours each semiannual period.')).toBeOnTheScreen();
  await press('Accept requirements');
  expect(await screen.findByText('FAC 1 is under Readiness')).toBeOnTheScreen();
  expect(accept.mock.calls).toMatchObject([[{ body: { version: 3, retire: [own.id] } }]]);
});

test('a tag that an issued requirement counts can be added back in one tap', async () => {
  const issuedBy = {
    unitId: crypto.randomUUID(),
    unitName: 'A Company',
    setId: crypto.randomUUID(),
    tag: 'Hoist',
  };
  const renamed = aTag({ name: 'Winch' });
  const requirements = [
    aRequirement({ name: 'Hoist', category: 'tag', tagId: renamed.id, issuedBy }),
  ];
  await renderApp({ url: '/readiness', logbook: aLogbook({ tags: [renamed], requirements }) });
  await press('Add back');
  expect(await screen.findAllByText('No qualifying flight')).not.toHaveLength(0);
});
