import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { memoryRoutes } from '@rotorbook/dev/memory/memoryRoutes';
import { aFlight, aLogbook, anAircraft, aRequirement } from '@rotorbook/dev/sample/builders';
import { localDay } from '@rotorbook/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { saveRecord } from '@/store/logbookActions';

import { changeAppState } from './support/appState';
import { renderApp, settle } from './support/renderApp';

const hawk = anAircraft();
const flight = aFlight({ aircraftId: hawk.id });
const logbook = aLogbook({ aircraft: [hawk], flights: [flight] });

const flightsOf = async (pilot) => (await pilot.api.reports.flightRecords()).flights;
const never = () => new Promise(() => undefined);

async function editFlight(fields) {
  await act(() => saveRecord('flight', { ...flight, ...fields }));
  await settle();
}

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle(500);
}

function editElsewhere(pilot, tailNumber) {
  const sentAt = new Date().toISOString();
  const record = { ...flight, tailNumber, updatedAt: sentAt };
  return pilot.api.sync.push({
    sentAt,
    changes: [{ changeId: tailNumber, kind: 'flight', record }],
  });
}

test('starts with no network, and sends its queue when the connection returns', async () => {
  const { network, restart, pilot } = await renderApp({ logbook });
  network.online = false;
  await editFlight({ tailNumber: '0820123' });
  NetInfo.addEventListener.mockClear();
  await restart();
  expect(screen.getByText(/0820123/)).toBeOnTheScreen();
  expect(screen.getByText('Offline – 1 change pending')).toBeOnTheScreen();

  const announce = (state) => NetInfo.addEventListener.mock.calls.forEach(([hear]) => hear(state));
  announce({ type: 'none', isConnected: false });
  network.online = true;
  act(() => announce({ type: 'cellular', isConnected: true }));
  await settle();
  expect(screen.queryByText(/Offline/)).toBeNull();
  expect(await flightsOf(pilot)).toMatchObject([{ tailNumber: '0820123' }]);
});

test('never lets NetInfo probe an outside address', () => {
  expect(NetInfo.configure).toHaveBeenCalledTimes(1);
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test('syncs on a pull to refresh, on a timer and on return, but not in the background', async () => {
  const { pilot } = await renderApp({ logbook });
  await editElsewhere(pilot, 'PULLED');
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await settle();
  expect(screen.getByText(/PULLED/)).toBeOnTheScreen();

  await editElsewhere(pilot, 'TIMED');
  await settle(30_000);
  expect(screen.getByText(/TIMED/)).toBeOnTheScreen();

  changeAppState('background');
  await editElsewhere(pilot, 'RETURNED');
  await settle(120_000);
  expect(screen.queryByText(/RETURNED/)).toBeNull();
  changeAppState('active');
  await settle();
  expect(screen.getByText(/RETURNED/)).toBeOnTheScreen();
});

test('shows progress on a slow call, offers a retry after 15 seconds, and retries itself', async () => {
  const { server, pilot } = await renderApp({ logbook });
  server.routes['POST /sync'] = jest.fn(server.routes['POST /sync']).mockImplementationOnce(never);
  await editFlight({ notes: 'Slow' });
  expect(screen.queryByText(/Syncing/)).toBeNull();
  await settle(14_000);
  expect(screen.getByText('Syncing 1 change…')).toBeOnTheScreen();
  await settle(1000);
  expect(screen.getByText('The server took too long to answer. Try again.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();

  await settle(15_000);
  expect(screen.queryByText(/Not synced/)).toBeNull();
  expect(await flightsOf(pilot)).toMatchObject([{ notes: 'Slow' }]);
});

test('shows a long first sync’s progress, and no status until it ends', async () => {
  const date = localDay(new Date());
  const flights = Array.from({ length: 2400 }, () => aFlight({ aircraftId: hawk.id, date }));
  const pull = memoryRoutes['GET /sync'];
  await renderApp({
    url: '/readiness',
    logbook: {
      aircraft: [hawk],
      requirements: [aRequirement({ aircraftIds: [hawk.id] })],
      flights,
    },
    routes: {
      'GET /sync': jest.fn(pull).mockImplementationOnce(pull).mockImplementationOnce(never),
    },
  });
  expect(screen.getByText('Loading your logbook – 83%')).toBeOnTheScreen();
  expect(screen.queryByText(/days left/)).toBeNull();

  await settle(15_000);
  await press('Retry');
  expect(screen.getAllByText('60 days left')).not.toEqual([]);
  expect(screen.queryByText(/Loading your logbook/)).toBeNull();
});

test('discards a refused change after asking', async () => {
  await renderApp({ logbook });
  await editFlight({ date: '2199-01-01', tailNumber: 'REFUSED' });
  await press('Review');
  expect(screen.getByText('The date cannot be in the future')).toBeOnTheScreen();
  await press('Discard');
  await press('Discard change');
  expect(screen.queryByText(/could not sync/)).toBeNull();
  expect(screen.getByText(/1320624/)).toBeOnTheScreen();
});

test('keeps the editor open with a message when the phone cannot store a flight', async () => {
  const { pathname } = await renderApp({ logbook, url: '/flight/new' });
  fireEvent.changeText(screen.getByLabelText('Day hours'), '2.5');
  const full = () => Promise.reject(new Error('database or disk is full'));
  await AsyncStorage.setItem.withImplementation(full, () => press('Save flight'));
  expect(screen.getByText(/Could not save on this device/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Day hours')).toHaveDisplayValue('2.5');
  expect(pathname()).toBe('/flight/new');
});

test('shows both values of a conflict, and takes the other with one tap', async () => {
  const { network, pilot } = await renderApp({ logbook });
  network.online = false;
  await editFlight({ tailNumber: 'EARLIER' });
  await editElsewhere(pilot, 'LATER');
  network.online = true;
  await press('Retry');
  await press('Review');
  expect(screen.getByLabelText('Now')).toHaveTextContent(/Tail number.*LATER/);
  expect(screen.getByLabelText('Other version')).toHaveTextContent(/Tail number.*EARLIER/);

  await press('Use this');
  expect(screen.queryByText(/conflict/i)).toBeNull();
  expect(await flightsOf(pilot)).toMatchObject([{ tailNumber: 'EARLIER' }]);
});

test('lists 30 days of deletions, and asks before restoring a flight that was logged again', async () => {
  const deleted = (days, dutyPosition) => {
    const updatedAt = new Date(Date.now() - days * 86_400_000).toISOString();
    return aFlight({ aircraftId: hawk.id, dutyPosition, deleted: true, updatedAt });
  };
  const { pilot } = await renderApp({
    url: '/recently-deleted',
    logbook: { aircraft: [hawk], flights: [flight, deleted(29, 'PC'), deleted(32, 'IP')] },
  });
  expect(screen.getByText('UH-60M · PC · 1.5 h')).toBeOnTheScreen();
  expect(screen.queryByText('UH-60M · IP · 1.5 h')).toBeNull();

  await press('Restore');
  expect(screen.getByText(/Both would count in your totals/)).toBeOnTheScreen();
  await press('Restore anyway');
  expect(screen.getByText('Nothing deleted lately')).toBeOnTheScreen();
  expect(await flightsOf(pilot)).toHaveLength(2);
});
