import { daySchema, EARLIEST_DAY, LATEST_DAY } from '@rotorbook/domain';
import { useState, type CSSProperties } from 'react';
import { StyleSheet, View } from 'react-native';

import { fontFamily, space, useTheme } from '@/theme';

import type { DateTriggerProps } from './dateChoice';

/**
 * Lays the browser's date input, unseen, over its children. A click opens the calendar, and the
 * keyboard brings the input into view to type in.
 */
export function DateTrigger({
  label,
  value,
  onChange,
  min = EARLIEST_DAY,
  max = LATEST_DAY,
  children,
  style,
}: DateTriggerProps) {
  const { colors } = useTheme();
  const [typing, setTyping] = useState(false);
  // On the way to 2026, a typed year passes through 0002, 0020 and 0202.
  const [unfinished, setUnfinished] = useState<string | null>(null);

  const change = (text: string) => {
    const isDay = daySchema.safeParse(text).success;
    setUnfinished(isDay ? null : text);
    if (isDay) onChange(text);
  };

  const leave = () => {
    setTyping(false);
    setUnfinished(null);
  };

  return (
    <View style={[style, typing && styles.typing]}>
      {children}
      <input
        type="date"
        aria-label={label}
        required
        value={unfinished ?? value ?? ''}
        min={min}
        max={max}
        onChange={(event) => change(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        onKeyUp={() => setTyping(true)}
        onBlur={leave}
        style={{ ...cover, opacity: typing ? 1 : 0, color: colors.text, background: colors.card }}
      />
    </View>
  );
}

const cover: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  padding: `0 ${space.sm}px`,
  border: 0,
  borderRadius: 'inherit',
  fontFamily,
  fontSize: 16,
  cursor: 'pointer',
  outlineOffset: 0,
};

const styles = StyleSheet.create({
  typing: { minWidth: 156 },
});
