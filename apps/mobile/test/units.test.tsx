import { aLogbook, aRequirement } from '@rotorbook/dev/sample/builders';
import { shareReadiness } from '@rotorbook/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from './support/renderApp';

const unit = {
  unitId: 'a',
  unitName: 'A Company',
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
