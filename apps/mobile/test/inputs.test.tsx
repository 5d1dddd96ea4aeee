import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { DialogHost } from '@/shell/layers/DialogHost';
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
  const lateOnThe9th = new Date(2026, 2, 9, 23, 59);

  async function openCalendar() {
    const onChange = jest.fn();
    await renderAsync(
      <DateField label="Due" value="2026-03-04" max="2026-03-31" onChange={onChange} />,
      { wrapper: DialogHost },
    );
    fireEvent.press(screen.getByRole('button', { name: 'Due' }));
    return onChange;
  }

  test('on iOS takes the local day once Done is pressed', async () => {
    const onChange = await openCalendar();
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, lateOnThe9th);
    expect(onChange).not.toHaveBeenCalled();

    fireEvent.press(await screen.findByRole('button', { name: 'Done' }));
    expect(onChange).toHaveBeenCalledWith('2026-03-09');
  });

  test('on Android opens the system’s dialog on the day', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
    const onChange = await openCalendar().finally(() => platform.restore());

    const [{ value, maximumDate, onValueChange }] = open.mock.lastCall;
    expect([value.getDate(), maximumDate.getDate()]).toEqual([4, 31]);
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
