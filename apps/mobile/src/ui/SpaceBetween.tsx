import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/theme';

/** Words at either end of a line, which stack like lines of text when they do not fit. */
export function SpaceBetween({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.spread, style]} />;
}

const styles = StyleSheet.create({
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.xs,
  },
});
