import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PAGE_INSET, space } from '@/theme';

import { usePaneWidth } from './usePane';

type GridProps = {
  children: ReactNode;
  /** The most to put in a row. A narrow screen or large text gets fewer. */
  columns?: number;
  minCellWidth?: number;
};

export function Grid({ children, columns = 2, minCellWidth = 140 }: GridProps) {
  const { fontScale } = useWindowDimensions();
  const fitting = Math.floor((usePaneWidth() - 2 * PAGE_INSET) / (minCellWidth * fontScale));
  const width = `${100 / Math.max(1, Math.min(columns, fitting))}%` as const;
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) =>
        child ? <View style={[styles.cell, { width }]}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.sm / 2 },
  cell: { padding: space.sm / 2 },
});
