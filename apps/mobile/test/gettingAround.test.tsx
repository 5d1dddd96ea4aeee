import { aFlight, aLogbook, anAircraft, aTag } from '@rotorbook/dev/sample/builders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, Keyboard } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

import { openTab } from '@/shell/openTab';
import { confirm } from '@/store/confirmStore';
import { closeOverlays } from '@/store/dialogStore';
import { showToast } from '@/store/toastStore';

import { fitBackButton } from './support/backButton';
import { renderApp, settle } from './support/renderApp';
import { inSheet, openSheets } from './support/sheet';

jest.mock('@/services/importFiles', () => ({
  pickImportFiles: async () => [new File(['Date'], 'flights.csv')],
}));

const hawk = anAircraft();
const hoist = aTag();
const logbook = aLogbook({
  aircraft: [hawk],
  tags: [hoist],
  flights: [aFlight({ aircraftId: hawk.id, date: '2024-03-04', tagIds: [hoist.id] })],
});

const button = (name, place = screen) => place.getByRole('button', { name });
const nativeScreens = () => screen.UNSAFE_getAllByType(ScreenStackItem);
const tapAt = (timestamp) => ({ nativeEvent: { pageX: 100, pageY: 200, timestamp } });

async function press(name, place = screen) {
  fireEvent.press(button(name, place));
  await settle();
}

async function type(label, text) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
  await settle();
}

/** Sends what iOS does at the end of a swipe back, which it cancels for a screen that asks to stay. */
async function swipeBack() {
  const { preventNativeDismiss, onNativeDismissCancelled, onDismissed } =
    nativeScreens().at(-1).props;
  const tell = preventNativeDismiss ? onNativeDismissCancelled : onDismissed;
  act(() => tell({ nativeEvent: { dismissCount: 1 } }));
  await settle();
}

/** The same for a sheet that is dragged down, or closed by Android's Back. */
async function dragSheetDown() {
  const { dismissible, onDidDismiss, onDismissAttempt } = openSheets().at(-1).props;
  act(() => void (dismissible ? onDidDismiss : onDismissAttempt)());
  await settle();
}

async function resize(width, height) {
  act(() => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }));
  await settle();
}

test('Android’s Back asks before it drops typing, and closes the question first', async () => {
  const pressBack = fitBackButton();
  const { pathname } = await renderApp({ logbook, url: '/flight/new' });
  await type('Day hours', '1,5');

  await pressBack();
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  await pressBack();
  expect(screen.getByLabelText('Day hours')).toHaveDisplayValue('1,5');
  await pressBack();
  await press('Discard');
  expect(pathname()).toBe('/');
  expect(screen.getAllByRole('button', { name: /hours,/ })).toHaveLength(1);
});

test('on an iPhone a swipe goes back, and asks if there are changes', async () => {
  const { pathname } = await renderApp({ logbook, url: '/flight/new' });
  await swipeBack();
  expect(pathname()).toBe('/');

  await press('Log flight');
  await type('Day hours', '2');
  await swipeBack();
  await press('Keep editing');
  expect(screen.getByLabelText('Day hours')).toHaveDisplayValue('2');
});

test('a sheet that is dragged down closes, and asks if there are changes', async () => {
  await renderApp({ logbook, url: '/aircraft-and-tags' });
  await press('New tag');
  await dragSheetDown();
  expect(openSheets()).toEqual([]);

  await press('New tag');
  await type(/name/i, 'Dust');
  await dragSheetDown();
  await press('Keep editing');
  expect(screen.getByDisplayValue('Dust')).toBeOnTheScreen();
  await dragSheetDown();
  await press('Discard');
  expect(openSheets()).toEqual([]);
});

test('sheets that are unmounted are also dismissed, which iOS does not do by itself', async () => {
  await renderApp({ logbook, url: '/aircraft-and-tags' });
  await press(/^Hoist/);
  await press(/^Delete/, inSheet());
  const sheets = openSheets().map((sheet) => sheet.instance);

  await press('Delete tag', inSheet());
  expect(sheets.map(({ dismiss }) => dismiss.mock.calls.length)).toEqual([1, 1]);
  expect(screen.getByText('Hoist deleted')).toBeOnTheScreen();
});

test('a double tap opens one screen, even when both taps come before the next frame', async () => {
  const { pathname } = await renderApp({ logbook, url: '/last-done' });
  const row = button(/^Hoist/);
  await act(async () => {
    fireEvent.press(row, tapAt(1000));
    fireEvent.press(row, tapAt(1150));
  });
  expect(pathname()).toBe('/flights');
  await press('Back');
  expect(pathname()).toBe('/last-done');
});

test('going to a tab from a screen closes that screen', async () => {
  const { pathname } = await renderApp({ logbook });
  const before = nativeScreens().length;
  await press('Log flight');
  act(() => openTab('/readiness'));
  await settle();
  expect(pathname()).toBe('/readiness');
  expect(nativeScreens()).toHaveLength(before);

  act(() => openTab('/profile'));
  await settle();
  expect(pathname()).toBe('/profile');
});

test('a tab that is left gives up the keyboard and screen readers, and Back returns to it', async () => {
  const pressBack = fitBackButton();
  const { pathname } = await renderApp({ logbook });
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  await settle(1000);
  expect(dismiss).toHaveBeenCalled();
  expect(screen.queryByLabelText('Search flights')).toBeNull();
  expect(screen.queryByRole('heading', { name: 'Reports' })).toBeNull();

  await pressBack();
  expect(pathname()).toBe('/');
});

test('within a screen’s steps, Android’s Back goes one step and an iPhone’s swipe is off', async () => {
  const pressBack = fitBackButton();
  const routes = { 'POST /imports/parse': () => new Promise(() => undefined) };
  const { pathname } = await renderApp({ logbook, url: '/import', routes });
  const swipes = () => nativeScreens().at(-1).props.gestureEnabled !== false;
  await press('Choose files');
  expect(screen.getByText('Reading…')).toBeOnTheScreen();
  expect(swipes()).toBe(false);

  await pressBack();
  await settle();
  expect([pathname(), swipes()]).toEqual(['/import', true]);
});

test.each(['/', '/flights'])('at %s, Android’s Back ends a selection and stays', async (url) => {
  const pressBack = fitBackButton();
  const { pathname } = await renderApp({ logbook, url });
  await press('Select flights');
  await pressBack();
  await settle();
  expect(button('Select flights')).toBeOnTheScreen();
  expect(pathname()).toBe(url);
});

test.each([
  ['a phone', 390, 0],
  ['a tablet', 744, 4],
])('turning %s keeps what was typed', async (_, width, tabsInView) => {
  await renderApp({ logbook, url: '/flight/new', width });
  await type('Day hours', '1,5');
  expect(screen.queryAllByRole('tab')).toHaveLength(0);

  await resize(1100, width);
  expect(screen.queryAllByRole('tab')).toHaveLength(tabsInView);
  expect(screen.getByLabelText('Day hours')).toHaveDisplayValue('1,5');
});

test('a toast gives way to a new sheet, and lasts four seconds whatever closes', async () => {
  await renderApp({ logbook });
  act(() => showToast('Older'));
  await press('Filters');
  expect(screen.queryByText('Older')).toBeNull();

  act(() => showToast('Newer'));
  expect(inSheet().getByText('Newer')).toBeOnTheScreen();
  await settle(3000);
  await press('Close');
  expect(screen.getByText('Newer')).toBeOnTheScreen();
  await settle(1000);
  expect(screen.queryByText('Newer')).toBeNull();
});

test('closing the overlays answers no to an open question', async () => {
  const answer = confirm({ title: 'Delete flight?', confirmLabel: 'Delete' });
  closeOverlays();
  await expect(answer).resolves.toBe(false);
});
