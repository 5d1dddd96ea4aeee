import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 300;

type TapShieldProps = {
  /** The shield goes up for a moment whenever this changes, or appears. */
  screenKey: string | undefined;
};

/** Keeps the second half of a double tap from pressing something on the screen that it opened. */
export function TapShield({ screenKey }: TapShieldProps) {
  const [settledKey, setSettledKey] = useState<string>();

  useEffect(() => {
    if (settledKey === screenKey) return;
    const timer = setTimeout(() => setSettledKey(screenKey), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [screenKey, settledKey]);

  return settledKey === screenKey ? null : (
    <View collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
