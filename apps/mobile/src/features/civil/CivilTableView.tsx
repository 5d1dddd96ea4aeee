import { formatHours, type CivilRow, type CivilTable } from '@rotorbook/domain';
import { useWindowDimensions, View } from 'react-native';

import { corners, PAGE_INSET, space, themed, TOUCH_TARGET } from '@/theme';
import { Caption } from '@/ui/Caption';
import { Card } from '@/ui/Card';
import { FoldAway } from '@/ui/FoldAway';
import { SectionHeading } from '@/ui/SectionHeading';
import { Text } from '@/ui/Text';
import { useHasColumns, usePaneWidth } from '@/ui/usePane';

import { Amount, FigureButton, FigureLines, MARK_WIDTH } from './FigureButton';

const LABEL_WIDTH = 170;
const CELL_WIDTH = 86;
const MOST_COLUMNS = 9;

type CivilTableViewProps = { table: CivilTable; noteLabel?: string };

const noteOf = ({ note }: CivilRow, noteLabel?: string) => note && `${noteLabel} ${note}`;
const totalOf = ({ cells }: CivilRow) => cells[0]?.value ?? 0;

/** A grid where there is room, and otherwise a card for each row with the largest one open. */
export function CivilTableView({ table, noteLabel }: CivilTableViewProps) {
  const hasRoom = useHasColumns();
  if (table.rows.length === 0) return null;
  if (hasRoom) return <CivilGrid table={table} noteLabel={noteLabel} />;

  const largest = table.rows
    .filter(({ isTotal }) => !isTotal)
    .reduce((most, row) => (totalOf(row) > totalOf(most) ? row : most));
  return (
    <>
      <SectionHeading title={table.title} />
      {table.rows.map((row) => (
        <FoldAway
          key={row.label}
          title={row.label}
          summary={[`${formatHours(totalOf(row))} h`, noteOf(row, noteLabel)]
            .filter(Boolean)
            .join(' · ')}
          startsOpen={row === largest}
        >
          <FigureLines cells={row.cells} of={row.label} />
        </FoldAway>
      ))}
    </>
  );
}

/** Columns that do not fit across go into a further band below, so nothing scrolls sideways. */
function CivilGrid({ table, noteLabel }: CivilTableViewProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const room = (usePaneWidth() - 2 * (PAGE_INSET + space.md)) / fontScale - LABEL_WIDTH;
  const fitting = Math.min(MOST_COLUMNS, Math.floor(room / CELL_WIDTH));
  const bandCount = Math.ceil(table.headings.length / fitting);
  const across = Math.ceil(table.headings.length / bandCount);
  const bands = Array.from({ length: bandCount }, (_, band) =>
    Array.from({ length: across }, (__, place) => band * across + place),
  );
  const label = [styles.label, { width: LABEL_WIDTH * fontScale }];

  return (
    <Card role="group" aria-label={table.title} title={table.title}>
      {bands.map((columns) => (
        <View key={columns[0]}>
          {/* Each figure's own label names its column and row. */}
          <View aria-hidden style={[styles.row, styles.headings]}>
            <View style={label} />
            {columns.map((column) => (
              <View key={column} style={styles.column}>
                <Text variant="badge" tone="secondary" align="right" style={styles.heading}>
                  {table.headings[column]}
                </Text>
              </View>
            ))}
          </View>
          {table.rows.map((row, place) => (
            <View key={row.label} style={[styles.row, place > 0 && styles.ruled]}>
              <View style={label}>
                <Text weight="semibold">{row.label}</Text>
                {columns[0] === 0 && <Caption>{noteOf(row, noteLabel)}</Caption>}
              </View>
              {columns.map((column) => {
                const cell = row.cells[column];
                return (
                  <View key={column} style={styles.column}>
                    {cell && (
                      <FigureButton cell={cell} of={row.label} style={styles.cell}>
                        <Amount cell={cell} />
                      </FigureButton>
                    )}
                  </View>
                );
              })}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const useStyles = themed(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  ruled: { borderTopWidth: 1, borderColor: colors.hairline },
  headings: { backgroundColor: colors.well, borderRadius: corners.badge },
  heading: { paddingVertical: space.xxs, paddingRight: MARK_WIDTH },
  label: { justifyContent: 'center', minHeight: TOUCH_TARGET, paddingVertical: space.xxs },
  column: { flex: 1 },
  cell: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    borderRadius: corners.badge,
  },
}));
