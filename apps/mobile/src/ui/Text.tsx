import { use } from 'react';
import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';

import { fontFamily, themed, typeScale, type Tone } from '@/theme';

import { noBreakHyphens } from './noBreakHyphens';
import { InControlContext } from './screenReader';

export type TextProps = NativeTextProps & {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  weight?: 'regular' | 'medium' | 'semibold' | 'bold';
  align?: 'center' | 'right';
  /** Digits of one width. `figure` and `number` always have them. */
  tabular?: boolean;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
};

export function Text({
  variant = 'body',
  tone = 'primary',
  weight,
  align,
  tabular,
  level,
  style,
  children,
  ...rest
}: TextProps) {
  const tones = useTones();
  // TalkBack says a group's label in place of any words in it that it cannot stop on. And React
  // Native maps `aria-live` only on a view.
  const forTalkBack = Platform.OS === 'android' && {
    screenReaderFocusable: !use(InControlContext),
    accessibilityLiveRegion: 'aria-live' in rest ? ('polite' as const) : undefined,
  };
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...forTalkBack}
      {...rest}
      style={[
        styles[variant],
        tones[tone],
        weight && styles[weight],
        align && styles[align],
        tabular && styles.tabular,
        style,
      ]}
    >
      {noBreakHyphens(children)}
    </NativeText>
  );
}

const useTones = themed(({ tones }) => ({
  primary: { color: tones.primary },
  secondary: { color: tones.secondary },
  action: { color: tones.action },
  onAction: { color: tones.onAction },
  green: { color: tones.green },
  amber: { color: tones.amber },
  red: { color: tones.red },
  grey: { color: tones.grey },
}));

// Text gives way in a row, so that a long name wraps and pushes nothing off the screen.
const base = { fontFamily, flexShrink: 1, minWidth: 0 };

const styles = StyleSheet.create({
  figure: {
    ...base,
    ...typeScale.figure,
    fontWeight: '800',
    letterSpacing: -0.8,
    fontVariant: ['tabular-nums'],
  },
  title: { ...base, ...typeScale.title, fontWeight: '800', letterSpacing: -0.5 },
  number: {
    ...base,
    ...typeScale.number,
    fontWeight: '700',
    letterSpacing: -0.3,
    fontVariant: ['tabular-nums'],
  },
  heading: { ...base, ...typeScale.heading, fontWeight: '700', letterSpacing: -0.2 },
  body: { ...base, ...typeScale.body },
  caption: { ...base, ...typeScale.caption },
  badge: { ...base, ...typeScale.badge, fontWeight: '600' },
  regular: { fontWeight: '400' },
  medium: { fontWeight: '500' },
  semibold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
