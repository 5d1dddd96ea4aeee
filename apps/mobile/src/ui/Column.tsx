import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { space } from '@/theme';

import { liveRegionFor } from './screenReader';

type ColumnProps = ViewProps & {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  /** Takes the room left in its parent. */
  grow?: boolean;
};

export function Column({ gap = 'sm', align, grow, style, ...rest }: ColumnProps) {
  const layout = { gap: gap === 'none' ? 0 : space[gap], alignItems: align };
  return <View {...rest} {...liveRegionFor(rest)} style={[layout, grow && styles.grow, style]} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
});
