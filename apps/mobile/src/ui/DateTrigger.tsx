import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import {
  EARLIEST_DAY,
  formatDay,
  LATEST_DAY,
  localDay,
  partsOf,
  type Day,
} from '@rotorbook/domain';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { useTheme } from '@/theme';

import { Button } from './Button';
import type { DateTriggerProps } from './dateChoice';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';

/** Makes its children open the system's calendar. */
export function DateTrigger({
  label,
  value,
  onChange,
  min = EARLIEST_DAY,
  max = LATEST_DAY,
  children,
  style,
}: DateTriggerProps) {
  const { scheme, tones } = useTheme();
  // iOS reports each turn of its month and year wheels, so the day is taken only on Done.
  const [draft, setDraft] = useState<Date | null>(null);
  const bounds = { minimumDate: noonOn(min), maximumDate: noonOn(max) };

  const choose = (date: Date) => {
    setDraft(null);
    onChange(localDay(date));
  };

  const open = () => {
    const day = value || localDay(new Date());
    const start = noonOn(day < min ? min : day > max ? max : day);
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return setDraft(start);
    DateTimePickerAndroid.open({
      mode: 'date',
      value: start,
      ...bounds,
      onValueChange: (_, date) => choose(date),
    });
  };

  return (
    <>
      <Tappable
        aria-label={label}
        aria-valuetext={value ? formatDay(value) : undefined}
        onPress={open}
        style={style}
      >
        {children}
      </Tappable>
      {draft && (
        <Sheet
          title={label}
          onClose={() => setDraft(null)}
          footer={<Button label="Done" onPress={() => choose(draft)} />}
        >
          <DateTimePicker
            mode="date"
            display="inline"
            value={draft}
            {...bounds}
            themeVariant={scheme}
            accentColor={tones.action}
            onValueChange={(_, date) => setDraft(date)}
            style={styles.calendar}
          />
        </Sheet>
      )}
    </>
  );
}

// The pickers work in local time, where a clock change can skip midnight but never noon.
function noonOn(day: Day): Date {
  const { year, month, dayOfMonth } = partsOf(day);
  return new Date(year, month - 1, dayOfMonth, 12);
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
