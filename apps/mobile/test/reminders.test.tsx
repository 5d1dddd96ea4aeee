import { aFlight, aLogbook, anAircraft, aRequirement } from '@rotorbook/dev/sample/builders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { syncNow } from '@/store/logbookActions';

import {
  dismissAllNotificationsAsync,
  phone,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from './support/notifications';
import { renderApp, settle } from './support/renderApp';

const hawk = anAircraft();
const currency = aRequirement({ aircraftIds: [hawk.id] });
const flown = (date) => aFlight({ date, aircraftId: hawk.id });
const logbookWith = (...requirements) =>
  aLogbook({
    profile: { birthMonth: 3 },
    aircraft: [hawk],
    flights: [flown('2026-01-01')],
    requirements,
  });

const morning = (day) => new Date(`${day}T08:00:00`);
const scheduled = () =>
  [...phone.scheduled.values()]
    .map(({ trigger, content }) => [trigger.date, content.title])
    .sort(([a], [b]) => a - b);

async function press(name) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
  await settle(500);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-01-10T12:00:00') });
  jest.clearAllMocks();
  phone.reset();
});

test('permission is asked at the first saved requirement, and reminders come in the local morning', async () => {
  await renderApp({ logbook: logbookWith(), url: '/requirement/new/aircraft_currency' });
  expect(requestPermissionsAsync).not.toHaveBeenCalled();

  await press('Save currency');
  expect(scheduled()).toEqual([
    [morning('2026-01-31'), 'UH-60M currency: 30 days left'],
    [morning('2026-03-02'), 'UH-60M currency: last day'],
  ]);
  const [{ handleNotification }] = setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('a refusal changes nothing else, is not asked again, and shows in Profile', async () => {
  phone.answer = { status: 'denied', granted: false, canAskAgain: false };
  const { restart } = await renderApp({
    logbook: logbookWith(),
    url: '/requirement/new/aircraft_currency',
  });
  await press('Save currency');
  await restart('/requirement/new/flight_physical');
  await press('Save item');
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(scheduled()).toEqual([]);

  await restart('/readiness');
  expect(await screen.findByText('51 days left')).toBeOnTheScreen();
  await restart('/profile');
  await press(/Allow notifications in Settings/);
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a flight from another device moves the dates, and a met minimum has none', async () => {
  phone.allow();
  const minimum = aRequirement({ kind: 'semiannual_min', minTenths: 30, createdOn: '2026-01-01' });
  const { pilot } = await renderApp({ logbook: logbookWith(currency, minimum) });
  expect(scheduled()).toContainEqual([morning('2026-03-31'), 'Total hours: last day']);

  const changes = [{ changeId: 'other', kind: 'flight', record: flown('2026-01-09') }];
  await pilot.api.sync.push({ sentAt: new Date().toISOString(), changes });
  await act(syncNow);
  await settle();
  expect(scheduled().map(([date]) => date)).toEqual(['2026-02-08', '2026-03-10'].map(morning));
});

test('a morning that has passed is not scheduled', async () => {
  phone.allow();
  await renderApp({
    logbook: logbookWith(aRequirement({ kind: 'readiness_item', dueDate: '2026-02-09' })),
  });
  expect(scheduled()).toEqual([[morning('2026-02-09'), 'Flight physical: last day']]);
});

test('a tap opens the item, once, whether the app was open or closed', async () => {
  phone.allow();
  const { restart } = await renderApp({ logbook: logbookWith(currency) });
  const [request] = phone.scheduled.values();
  const detail = () => screen.queryByRole('heading', { name: 'UH-60M currency' });

  act(() => phone.tap(request));
  await settle();
  expect(detail()).toBeOnTheScreen();
  await restart();
  expect(detail()).toBeNull();

  phone.listeners.clear();
  phone.tap(request);
  await restart();
  expect(detail()).toBeOnTheScreen();
});

test('Android 13, which says "denied" before it has asked, gets its channel and then the prompt', async () => {
  phone.permission = { status: 'denied', granted: false, canAskAgain: true };
  await renderApp({ logbook: logbookWith(currency), url: '/profile' });
  const android = jest.replaceProperty(Platform, 'OS', 'android');
  await press(/^Notifications/).finally(() => android.restore());

  const [channelMade] = setNotificationChannelAsync.mock.invocationCallOrder;
  expect(channelMade).toBeLessThan(requestPermissionsAsync.mock.invocationCallOrder[0]);
  const [channelId] = setNotificationChannelAsync.mock.lastCall;
  expect([...phone.scheduled.values()]).toMatchObject(Array(2).fill({ trigger: { channelId } }));
});

test('signing out removes them', async () => {
  phone.allow();
  await renderApp({ logbook: logbookWith(currency), url: '/profile' });
  expect(scheduled()).toHaveLength(2);

  await press('Sign out');
  await press('Sign out');
  expect(scheduled()).toEqual([]);
  expect(dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('so does being signed out from another device', async () => {
  phone.allow();
  const { pilot } = await renderApp({ logbook: logbookWith(currency) });
  expect(scheduled()).toHaveLength(2);

  await pilot.api.account.signOutEverywhere();
  await act(() => syncNow().catch(() => undefined));
  await settle();
  expect(screen.getByText('Your session has ended')).toBeOnTheScreen();
  expect(scheduled()).toEqual([]);
});
