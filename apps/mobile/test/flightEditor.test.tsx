import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker from '@react-native-community/datetimepicker';
import { aFlight, aLogbook, anAircraft, aRequirement, aTag } from '@rotorbook/dev/sample/builders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { Dimensions, Keyboard } from 'react-native';

import { deleteRecord, saveRecord } from '@/store/logbookActions';
import { useLogbook } from '@/store/logbookStore';

import { renderApp, settle } from './support/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

const hawk = anAircraft();
const last = aFlight({ aircraftId: hawk.id, date: '2026-02-20' });
const logbook = aLogbook({
  aircraft: [hawk],
  requirements: [aRequirement({ aircraftIds: [hawk.id] })],
  flights: [last],
});

const flights = () => useLogbook.getState().flights;
const button = (name) => screen.getByRole('button', { name });

async function press(name) {
  fireEvent.press(button(name));
  await settle(500);
}

async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

async function openEditor(now = new Date(2026, 2, 4, 18, 30)) {
  jest.useFakeTimers({ now });
  const app = await renderApp({ logbook });
  await press('Log flight');
  await type('Day hours', '1,5');
  return app;
}

test('a double tap saves once, with the number that is still being typed', async () => {
  const { pathname } = await openEditor();
  expect(screen.getByLabelText('Day hours')).toHaveProp('inputMode', 'decimal');
  expect(screen.getByText('Renews UH-60M currency to 3 May')).toBeOnTheScreen();

  fireEvent(screen.getByLabelText('Day hours'), 'submitEditing');
  await settle();
  expect(flights()).toHaveLength(1);

  fireEvent.press(button('Save flight'));
  await press('Save flight');
  expect(flights()).toMatchObject([{ date: '2026-03-04', tenths: { day: 15 } }, { id: last.id }]);
  expect(notificationAsync).toHaveBeenLastCalledWith('success');
  expect(pathname()).toBe('/');
});

test('a refused save puts the keyboard away and promises no renewal until it is put right', async () => {
  await openEditor();
  await type('NVG hours', '0.5');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  await press('Save flight');

  expect(screen.getByText('NVG cannot exceed night hours')).toBeOnTheScreen();
  expect(screen.queryByText(/^Renews/)).toBeNull();
  expect(dismiss).toHaveBeenCalled();
  expect(notificationAsync).toHaveBeenLastCalledWith('error');

  await type('Night hours', '1');
  expect(screen.queryByText('NVG cannot exceed night hours')).toBeNull();
  expect(screen.getByText(/^Renews/)).toBeOnTheScreen();
});

test('the system calendar stops at today and gives the day that it shows', async () => {
  await openEditor();
  await press('Flight date');
  const calendar = screen.UNSAFE_getByType(DateTimePicker);
  expect(calendar.props.maximumDate.getDate()).toBe(4);
  act(() => calendar.props.onValueChange({}, new Date(2026, 1, 27, 23, 59)));
  await press('Done');
  await press('Save flight');
  expect(flights()[0].date).toBe('2026-02-27');
});

test('a flight begun before midnight keeps its day', async () => {
  await openEditor(new Date(2026, 2, 4, 23, 59));
  await settle(120_000);
  expect(screen.getByRole('radio', { name: 'Yesterday' })).toBeChecked();
  await press('Save flight');
  expect(flights()[0].date).toBe('2026-03-04');
});

test('an edit keeps a tag that has not reached this device yet', async () => {
  const { network } = await renderApp({ logbook });
  network.online = false;
  const tagIds = [aTag().id];
  await act(() => saveRecord('flight', { ...last, tagIds }));
  await press(/^20 Feb 2026/);
  await type('Day hours', '2');
  await press('Save flight');
  expect(flights()[0]).toMatchObject({ tenths: { day: 20 }, tagIds });
});

test('a save that the device cannot store says so, and can be tried again', async () => {
  await openEditor();
  const setItem = jest.mocked(AsyncStorage.setItem);
  const store = setItem.getMockImplementation();
  setItem.mockRejectedValue(new Error('database or disk is full'));
  await press('Save flight');
  setItem.mockImplementation(store);
  expect(screen.getByText(/storage/)).toBeOnTheScreen();
  expect(flights()).toHaveLength(1);

  await press('Save flight');
  expect(flights()).toHaveLength(2);
});

test('a change that arrives meanwhile leaves the form as it was typed', async () => {
  await openEditor();
  await act(() => saveRecord('flight', { ...last, dutyPosition: 'IP' }));
  await press('Save flight');
  expect(flights()[0]).toMatchObject({ dutyPosition: 'PC', tenths: { day: 15 } });
});

test('a missed decimal point is pointed out', async () => {
  await openEditor();
  await type('Day hours', '15');
  expect(screen.getByText('A long flight: check the decimal point')).toBeOnTheScreen();
});

test.each([
  ['closes its untouched editor', '1.5', '/'],
  ['leaves an editor with changes open', '2.5', `/flight/${last.id}`],
])('a flight deleted elsewhere %s', async (_, hours, path) => {
  const { pathname } = await renderApp({ logbook, url: `/flight/${last.id}` });
  await type('Day hours', hours);
  await act(() => deleteRecord('flight', last.id));
  await settle();
  expect(pathname()).toBe(path);
});

test('a blank role time shows what the duty gives, and steps down from it to none', async () => {
  await openEditor();
  await press(/^More details/);
  const box = (role) => screen.getByLabelText(`${role} hours`);
  expect(box('PIC')).toHaveProp('placeholder', '1.5');
  expect(box('SIC')).toHaveProp('placeholder', '0.0');

  await type('SIC hours', '1.3');
  expect(box('PIC')).toHaveProp('placeholder', '0.2');
  await press('Decrease PIC');
  expect(box('PIC')).toHaveDisplayValue('0.1');
  await press('Decrease PIC');
  await press('Save flight');
  expect(flights()[0].faaTenths).toMatchObject({ pic: 0, sic: 13, instructor: null });
});

test('night landings that came with a repeat are asked about once it is flown by day', async () => {
  const counts = { ...last.counts, nightLandings: 3 };
  const byNight = aFlight({ aircraftId: hawk.id, date: last.date, tenths: { night: 12 }, counts });
  await renderApp({ logbook: { ...logbook, flights: [byNight] } });
  await press('Repeat last');
  await type('Night hours', '');
  await type('Day hours', '2');
  await press('Save flight');
  expect(screen.getByText(/3 night landings but no night hours/)).toBeOnTheScreen();
  await press('Keep editing');
  expect(flights()).toHaveLength(1);
});

test('with large text, yesterday shows as a date and the next leg can still be added', async () => {
  await openEditor(new Date(2026, 2, 4, 23, 59));
  act(() => Dimensions.set({ window: { width: 375, height: 667, scale: 2, fontScale: 2 } }));
  await settle(120_000);
  expect(screen.queryByRole('radio', { name: 'Yesterday' })).toBeNull();
  expect(screen.getByText('4 Mar 2026')).toBeOnTheScreen();

  await press('Save and add next leg');
  expect(flights()[0].date).toBe('2026-03-04');
  expect(screen.getByText('Next leg')).toBeOnTheScreen();
});
