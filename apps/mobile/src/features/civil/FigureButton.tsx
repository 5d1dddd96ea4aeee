import { formatCivil, INCOMPLETE_MARK, type CivilCell } from '@rotorbook/domain';
import { StyleSheet, View } from 'react-native';

import { space, themed, TOUCH_TARGET } from '@/theme';
import { Tappable, type TappableProps } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

import { copyFigure, figureTitle, openFigure, type Figure } from './FigureSheet';

type FigureButtonProps = Figure & Pick<TappableProps, 'style' | 'children'> & { spoken?: string };

/** A tap opens the figure, and a long press copies it at once. */
export function FigureButton({ cell, of, spoken, ...rest }: FigureButtonProps) {
  const amount = formatCivil({ ...cell, incomplete: false });
  const words = [
    `${figureTitle({ cell, of })}: ${amount}`,
    cell.incomplete && 'incomplete',
    spoken,
  ];
  return (
    <Tappable
      {...rest}
      aria-label={words.filter(Boolean).join(', ')}
      onPress={() => openFigure({ cell, of })}
      onLongPress={() => copyFigure(cell)}
    />
  );
}

/** The mark of an incomplete figure has a place of its own, so that the digits line up. */
export function Amount({ cell }: { cell: CivilCell }) {
  const isZero = cell.value === 0;
  return (
    <View style={styles.amount}>
      <Text tabular weight={isZero ? 'regular' : 'bold'} tone={isZero ? 'secondary' : 'primary'}>
        {formatCivil({ ...cell, incomplete: false })}
      </Text>
      <Text tone="secondary" style={styles.mark}>
        {cell.incomplete && INCOMPLETE_MARK}
      </Text>
    </View>
  );
}

type FigureLinesProps = { cells: readonly (CivilCell | null)[]; of?: string };

/** A card's figures, one to a line. */
export function FigureLines({ cells, of }: FigureLinesProps) {
  const { lines, line } = useStyles();
  return (
    <View style={lines}>
      {cells.map(
        (cell) =>
          cell && (
            <FigureButton key={cell.label} cell={cell} of={of} style={line}>
              <Text>{cell.label}</Text>
              <Amount cell={cell} />
            </FigureButton>
          ),
      )}
    </View>
  );
}

export const MARK_WIDTH = 10;

const styles = StyleSheet.create({
  amount: { flexDirection: 'row', flexShrink: 0 },
  mark: { minWidth: MARK_WIDTH },
});

const useStyles = themed(({ colors }) => ({
  lines: { marginHorizontal: -space.md, marginBottom: -space.sm },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    paddingLeft: space.md,
    paddingRight: space.md - MARK_WIDTH / 2,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    outlineOffset: -3,
  },
}));
