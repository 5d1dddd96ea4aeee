import 'react-native-gesture-handler/jestSetup';

import { aFlight, aLogbook, anAircraft, aTag } from '@rotorbook/dev/sample/builders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, Modal } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { showToast } from '@/store/toastStore';

import { fitBackButton } from './support/backButton';
import { renderApp, settle } from './support/renderApp';

const hawk = anAircraft();
const hoist = aTag();
const logbook = aLogbook({
  aircraft: [hawk],
  tags: [hoist],
  flights: [aFlight({ aircraftId: hawk.id, date: '2024-03-04', tagIds: [hoist.id] })],
});

const button = (name) => screen.getByRole('button', { name });

async function press(name) {
  fireEvent.press(button(name));
  await settle();
}

async function type(label, text) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
  await settle();
}

async function swipeFromEdge(translationX, velocityX = 0) {
  const swipe = [{ state: State.ACTIVE }, { state: State.END, translationX, velocityX }];
  act(() => fireGestureHandler(getByGestureTestId('edge-swipe'), swipe));
  await settle(500);
}

test('Android’s Back leaves a sheet and then its screen, and asks before it drops typing', async () => {
  const pressBack = fitBackButton();
  const { pathname } = await renderApp({ logbook, url: '/flight/new' });
  await type('Day hours', '1,5');
  await press('Other tail number');
  await type('Tail number', '08-201');

  await pressBack();
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  await pressBack();
  expect(screen.getByDisplayValue('08-201')).toBeOnTheScreen();
  await pressBack();
  await press('Discard');

  await pressBack();
  await press('Keep editing');
  expect(screen.getByLabelText('Day hours')).toHaveDisplayValue('1,5');
  await pressBack();
  await press('Discard');
  expect(pathname()).toBe('/');
  expect(screen.getAllByRole('button', { name: /hours,/ })).toHaveLength(1);
});

test('on an iPhone a swipe from the edge goes back, and asks if there are changes', async () => {
  const { pathname } = await renderApp({ logbook, url: '/flight/new' });
  await swipeFromEdge(60);
  expect(pathname()).toBe('/flight/new');
  await swipeFromEdge(60, 900);
  expect(pathname()).toBe('/');

  await press('Log flight');
  await type('Day hours', '2');
  await swipeFromEdge(250);
  await press('Keep editing');
  expect(screen.getByLabelText('Day hours')).toHaveDisplayValue('2');
});

test('two sheets close together, which native modals on iOS cannot', async () => {
  await renderApp({ logbook, url: '/aircraft-and-tags' });
  await press(/^Hoist/);
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await press('Delete');
  expect(dismiss).toHaveBeenCalled();
  expect(screen.getAllByRole('button', { name: /^(Close|Back)$/ })).toHaveLength(1);
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();

  await press('Delete tag');
  expect(button('New tag')).toBeOnTheScreen();
  expect(screen.getByText('Hoist deleted')).toBeOnTheScreen();
});

test('two taps that beat the next frame open one screen', async () => {
  const { pathname } = await renderApp({ logbook, url: '/last-done' });
  const row = button(/^Hoist/);
  await act(async () => {
    fireEvent.press(row);
    fireEvent.press(row);
  });
  expect(pathname()).toBe('/flights');
  await press('Back');
  expect(pathname()).toBe('/last-done');
});

test('a toast gives way to a new sheet, and lasts four seconds whatever closes', async () => {
  await renderApp({ logbook });
  act(() => showToast('Older'));
  await press('Filters');
  expect(screen.queryByText('Older')).toBeNull();

  act(() => showToast('Newer'));
  await settle(3000);
  await press('Close');
  expect(screen.getByText('Newer')).toBeOnTheScreen();
  await settle(1000);
  expect(screen.queryByText('Newer')).toBeNull();
});
