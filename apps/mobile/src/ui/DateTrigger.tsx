import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { EARLIEST_DAY, formatDay, LATEST_DAY, type Day } from '@rotorbook/domain';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { useToday } from '@/store/useToday';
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
  const today = useToday();
  // iOS reports each turn of its month and year wheels, so the day is taken only on Done.
  const [draft, setDraft] = useState<Date | null>(null);
  const calendar = { timeZoneName: 'UTC', minimumDate: noonOn(min), maximumDate: noonOn(max) };

  const choose = (date: Date) => {
    setDraft(null);
    onChange(date.toISOString().slice(0, 10));
  };

  const open = () => {
    const day = value || today;
    const start = noonOn(day < min ? min : day > max ? max : day);
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return setDraft(start);
    DateTimePickerAndroid.open({
      mode: 'date',
      value: start,
      ...calendar,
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
            {...calendar}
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

// The pickers are run in UTC. After a journey they would use the new zone, and Hermes the old.
const noonOn = (day: Day) => new Date(`${day}T12:00:00Z`);

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
