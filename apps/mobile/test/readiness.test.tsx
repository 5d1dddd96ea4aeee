import AsyncStorage from '@react-native-async-storage/async-storage';
import { aFlight, aLogbook, anAircraft, aRequirement } from '@rotorbook/dev/sample/builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { changeAppState } from './support/appState';
import { renderApp, settle } from './support/renderApp';

const hawk = anAircraft();
const currency = aRequirement({ aircraftIds: [hawk.id] });
const logbook = aLogbook({
  aircraft: [hawk],
  requirements: [currency],
  flights: [aFlight({ date: '2026-01-01', aircraftId: hawk.id })],
});

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-01-28T12:00:00') }));

test('an app that slept through the start of a warning shows no stale green on its return', async () => {
  await renderApp({ logbook, url: '/readiness' });
  expect(await screen.findByText('1 good')).toBeOnTheScreen();

  jest.setSystemTime(new Date('2026-02-02T12:00:00'));
  changeAppState('active');
  expect(screen.getByText('1 due soon')).toBeOnTheScreen();
  await settle();
});

test('a save that storage refuses says so, keeps the form, and can be tried again', async () => {
  await renderApp({ logbook, url: `/requirement/${currency.id}/edit` });
  fireEvent.changeText(await screen.findByLabelText('Window'), '90');
  const save = () => fireEvent.press(screen.getByRole('button', { name: 'Save currency' }));

  const write = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockRejectedValue(new Error('database or disk is full'));
  save();
  await settle();
  AsyncStorage.setItem.mockImplementation(write);
  expect(screen.getByText(/storage/)).toBeOnTheScreen();
  expect(screen.getByText('63 days left')).toBeOnTheScreen();

  save();
  expect(await screen.findByText('UH-60M currency saved')).toBeOnTheScreen();
});
