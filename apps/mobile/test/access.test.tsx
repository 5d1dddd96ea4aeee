import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';

import { createServerBilling } from '@/services/serverBilling';

import { renderApp } from './support/renderApp';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'de-DE' }] }));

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
