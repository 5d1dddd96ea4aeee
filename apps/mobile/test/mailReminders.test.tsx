import { aLogbook, anAircraft } from '@rotorbook/dev/sample/builders';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { offerReminders } from '@/store/reminderStore';

import { renderApp, settle } from './support/renderApp';

const OFFER = 'Get reminders by e-mail?';
const logbook = aLogbook({ aircraft: [anAircraft()] });

async function press(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle(500);
}

beforeEach(() => jest.useFakeTimers());

test('a declined offer is not made again, and Profile can still turn reminders on', async () => {
  const { pilot, restart } = await renderApp({ logbook, url: '/readiness' });
  expect(screen.queryByText(OFFER)).toBeNull();
  await act(offerReminders);
  await press('button', 'No thanks');
  expect(await pilot.api.mailReminders.read()).toEqual({ enabled: false });

  await restart('/readiness');
  await act(offerReminders);
  await settle();
  expect(screen.queryByText(OFFER)).toBeNull();

  await restart('/profile');
  await press('switch', /E-mail reminders/);
  expect(await pilot.api.mailReminders.read()).toEqual({ enabled: true });
});

test('with no signal Profile shows no switch, since it cannot know its position', async () => {
  const { network, restart } = await renderApp({ logbook });
  network.online = false;
  await restart('/profile');
  await settle(10_000);
  expect(screen.queryByRole('switch', { name: /E-mail reminders/ })).toBeNull();

  network.online = true;
  await press('button', /E-mail reminders/);
  expect(screen.getByRole('switch', { name: /E-mail reminders/ })).not.toBeChecked();
});
