import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { space } from '@/theme';

import { liveRegionFor } from './screenReader';

type RowProps = ViewProps & {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the room left in its parent. */
  grow?: boolean;
};

export function Row({
  gap = 'xs',
  align = 'center',
  justify,
  wrap,
  grow,
  style,
  ...rest
}: RowProps) {
  const layout = {
    gap: gap === 'none' ? 0 : space[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return (
    <View
      {...rest}
      {...liveRegionFor(rest)}
      style={[styles.row, layout, wrap && styles.wrap, grow && styles.grow, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
