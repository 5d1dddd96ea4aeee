import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { DateField } from '@/ui/DateField';
import { HoursStepper } from '@/ui/HoursStepper';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => undefined),
}));

describe('the date field', () => {
  const lateOnThe9th = new Date('2026-03-09T23:59:00Z');
  const inUtc = {
    timeZoneName: 'UTC',
    value: new Date('2026-03-04T12:00:00Z'),
    maximumDate: new Date('2026-03-31T12:00:00Z'),
  };

  async function openCalendar() {
    const onChange = jest.fn();
    await renderAsync(
      <DateField label="Due" value="2026-03-04" max="2026-03-31" onChange={onChange} />,
    );
    fireEvent.press(screen.getByRole('button', { name: 'Due' }));
    return onChange;
  }

  test('on iOS runs in UTC, and takes the day once Done is pressed', async () => {
    const onChange = await openCalendar();
    const picker = screen.UNSAFE_getByType(DateTimePicker);
    expect(picker.props).toMatchObject(inUtc);
    fireEvent(picker, 'valueChange', {}, lateOnThe9th);
    expect(onChange).not.toHaveBeenCalled();

    fireEvent.press(await screen.findByRole('button', { name: 'Done' }));
    expect(onChange).toHaveBeenCalledWith('2026-03-09');
  });

  test('on Android opens the system’s dialog on the day', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
    const onChange = await openCalendar().finally(() => platform.restore());

    const [{ onValueChange, ...options }] = open.mock.lastCall;
    expect(options).toMatchObject(inUtc);
    onValueChange({}, lateOnThe9th);
    expect(onChange).toHaveBeenCalledWith('2026-03-09');
  });
});

test.each([
  ['', 'press', 'Increase', '0.1'],
  ['1:30', 'press', 'Increase', '1.6'],
  ['1,2', 'longPress', 'Increase', '2.2'],
  ['23.5', 'longPress', 'Increase', '24.0'],
  ['0.4', 'longPress', 'Decrease', ''],
])('the hours stepper at %j, on a %s of %s, gives %j', async (value, touch, way, expected) => {
  const onChangeText = jest.fn();
  await renderAsync(<HoursStepper label="Day" value={value} onChangeText={onChangeText} />);
  fireEvent(screen.getByRole('button', { name: `${way} Day` }), touch);
  expect(onChangeText).toHaveBeenCalledWith(expected);
  expect(selectionAsync).toHaveBeenCalled();
});

test.each([
  ['android', true],
  ['ios', undefined],
])('on %s a centred box has multiline %s, which lets a drag scroll the page', async (os, wraps) => {
  const platform = jest.replaceProperty(Platform, 'OS', os);
  await renderAsync(<HoursStepper label="Day" value="" onChangeText={jest.fn()} />);
  platform.restore();
  expect(screen.getByLabelText('Day hours').props.multiline).toBe(wraps);
});
