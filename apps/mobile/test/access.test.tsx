import AsyncStorage from '@react-native-async-storage/async-storage';
import { anAircraft } from '@rotorbook/dev/sample/builders';
import { signInLinkParameters } from '@rotorbook/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { createServerBilling } from '@/services/serverBilling';

import { fitBackButton } from './support/backButton';
import { renderApp } from './support/renderApp';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'de-DE' }],
  getCalendars: () => [{ timeZone: 'Europe/Berlin' }],
}));

const DAY = 86_400_000;
const keptToken = () => SecureStore.getItemAsync('rotorbook.token');

test('signing in keeps the token in the keychain and nowhere else', async () => {
  const { server, pilot } = await renderApp({ signedIn: false });
  fireEvent.changeText(screen.getByLabelText('E-mail'), pilot.email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  const code = await screen.findByLabelText('Code');
  expect(code).toHaveProp('autoComplete', 'one-time-code');
  fireEvent.changeText(code, server.codeFor(pilot.email));

  expect(await screen.findByText('No flights yet')).toBeOnTheScreen();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(await keptToken()).toEqual(expect.any(String));
  expect(JSON.stringify(stored)).not.toContain(await keptToken());
});

test('the code step outlasts the app being killed while the mail is read', async () => {
  const { server, pilot, restart } = await renderApp({ signedIn: false });
  fireEvent.changeText(screen.getByLabelText('E-mail'), pilot.email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await screen.findByLabelText('Code');
  await restart();

  fireEvent.changeText(screen.getByLabelText('Code'), server.codeFor(pilot.email));
  expect(await screen.findByText('No flights yet')).toBeOnTheScreen();
});

test('Android’s Back on the code step returns to the address', async () => {
  const pressBack = fitBackButton();
  const { pilot } = await renderApp({ signedIn: false });
  fireEvent.changeText(screen.getByLabelText('E-mail'), pilot.email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await screen.findByLabelText('Code');

  await pressBack();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(pilot.email);
});

test('a mailed link that the browser hands over signs in at a tap, and not before', async () => {
  const redeem = jest.fn();
  const { pilot } = await renderApp({ signedIn: false, routes: { 'POST /auth/link': redeem } });
  redeem.mockReturnValue({ ...(await pilot.api.account.read()), token: pilot.token });
  const link = { email: pilot.email, key: 'a7'.repeat(32) };
  const url = `rotorbook://sign-in?${signInLinkParameters(link)}`;
  act(() => Linking.addEventListener.mock.lastCall[1]({ url }));

  expect(screen.getByText('Finish signing in')).toBeOnTheScreen();
  expect(redeem).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  expect(await screen.findByText('No flights yet')).toBeOnTheScreen();
  expect(redeem.mock.lastCall[0].body).toEqual(link);
});

test('an account that was deleted elsewhere leaves the phone', async () => {
  const { pilot, restart } = await renderApp({ logbook: { aircraft: [anAircraft()] } });
  const ownKeys = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.includes(pilot.id));
  expect(await ownKeys()).not.toEqual([]);
  await pilot.api.account.remove();
  await restart();

  expect(await screen.findByText('This account was deleted')).toBeOnTheScreen();
  expect(await ownKeys()).toEqual([]);
  expect(await keptToken()).toBeNull();
});

test('a token that outlived an uninstall is dropped', async () => {
  const { restart } = await renderApp();
  await AsyncStorage.clear();
  await restart();

  expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  expect(await keptToken()).toBeNull();
});

test('offline the app opens on day 7, and on day 8 asks to connect whatever the clock is set to', async () => {
  const { network, restart } = await renderApp();
  const start = Date.now();
  const restartOnDay = (day) => {
    jest.setSystemTime(start + (day - 0.5) * DAY);
    return restart();
  };
  network.online = false;

  await restartOnDay(7);
  expect(screen.getByText('No flights yet')).toBeOnTheScreen();
  await restartOnDay(8);
  expect(screen.getByText('Connect to continue')).toBeOnTheScreen();
  await restartOnDay(2);
  expect(screen.getByText('Connect to continue')).toBeOnTheScreen();

  network.online = true;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('No flights yet')).toBeOnTheScreen();
});

test.each([
  [{ type: 'success', url: 'rotorbook://paywall?checkout=paid' }, 'paid'],
  [{ type: 'success', url: 'rotorbook://paywall?checkout=declined' }, 'declined'],
  [{ type: 'cancel' }, 'closed'],
  [{ type: 'dismiss' }, 'closed'],
])('checkout in the system’s browser that ends with %o is %s', async (result, outcome) => {
  const checkout = jest.fn(async () => ({ url: 'https://store.example/pay' }));
  openAuthSessionAsync.mockResolvedValue(result);

  const billing = createServerBilling({ billing: { checkout }, account: {} });

  expect(await billing.purchase('annual')).toBe(outcome);
  expect(checkout).toHaveBeenCalledWith({
    planId: 'annual',
    locale: 'de-DE',
    returnUrl: 'rotorbook://paywall',
  });
  expect(openAuthSessionAsync).toHaveBeenLastCalledWith(
    'https://store.example/pay',
    'rotorbook://paywall',
    expect.anything(),
  );
});
