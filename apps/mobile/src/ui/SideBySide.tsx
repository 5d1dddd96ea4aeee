import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { useHasColumns } from './usePane';

type SideBySideProps = { children: ReactNode };

/** Each child is a column where the screen has the room. Otherwise they stack. */
export function SideBySide({ children }: SideBySideProps) {
  const hasColumns = useHasColumns();
  return (
    <View style={hasColumns ? styles.across : styles.down}>
      {Children.map(children, (child) =>
        child ? <View style={[styles.down, hasColumns && styles.column]}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  down: { gap: space.sm },
  column: { flex: 1 },
});
