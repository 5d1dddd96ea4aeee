import { aFlight, aLogbook, anAircraft } from '@rotorbook/dev/sample/builders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { saveRecord } from '@/store/logbookActions';

import { renderApp, settle } from './support/renderApp';

const hawk = anAircraft();
const flight = aFlight({ date: '2024-03-04', aircraftId: hawk.id });
const logbook = aLogbook({ aircraft: [hawk], flights: [flight] });

const row = () => screen.getByRole('button', { name: /^4 Mar 2024, UH-60M, 1.5 hours/ });
const askRowTo = (actionName) =>
  fireEvent(row(), 'accessibilityAction', { nativeEvent: { actionName } });

test('a screen reader can repeat a flight, and then meets only the editor', async () => {
  const { pathname } = await renderApp({ logbook });
  expect(screen.queryByRole('button', { name: 'Repeat' })).toBeNull();
  askRowTo('Repeat');
  await settle();

  expect(pathname()).toBe('/flight/new');
  expect(screen.getByLabelText('Day hours')).toHaveDisplayValue('1.5');
  expect(screen.queryByRole('tab')).toBeNull();
});

test('a screen reader can delete a flight', async () => {
  await renderApp({ logbook });
  askRowTo('Delete');
  fireEvent.press(await screen.findByRole('button', { name: 'Delete flight' }));
  await settle();
  expect(screen.getByText('No flights yet')).toBeOnTheScreen();
});

test('on a tablet the list stays in use beside the flight', async () => {
  await renderApp({ logbook, width: 820 });
  fireEvent.press(row());
  await settle();
  expect(screen.getByLabelText('Day hours')).toBeOnTheScreen();
  expect(row()).toBeOnTheScreen();
});

test('pulling down brings in a flight from another device', async () => {
  const { pilot } = await renderApp({ logbook });
  const record = aFlight({ date: '2024-04-09', aircraftId: hawk.id });
  await pilot.api.sync.push({
    sentAt: new Date().toISOString(),
    changes: [{ changeId: 'other-device', kind: 'flight', record }],
  });
  expect(screen.queryByText('April 2024')).toBeNull();

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await settle();
  expect(screen.getByText('April 2024')).toBeOnTheScreen();
});

test('a flight whose change the server refused is marked', async () => {
  const refuseAll = ({ body }) => ({
    cursor: body.since,
    reset: false,
    results: body.changes.map(({ changeId }) => ({ changeId, outcome: 'refused', message: 'No' })),
  });
  await renderApp({ logbook, routes: { 'POST /sync': refuseAll } });
  await act(() => saveRecord('flight', { ...flight, notes: 'Edited' }));
  await settle(2000);
  expect(row()).toHaveTextContent(/Not synced/);
});
