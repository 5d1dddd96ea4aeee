import { View } from 'react-native';

import { corners, space, themed } from '@/theme';
import { Caption } from '@/ui/Caption';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

type SidesRow = { label: string; logbook: string; file: string; gap?: string };
type SidesTableProps = { rows: readonly SidesRow[] };

/** The logbook's word and the file's, side by side. */
export function SidesTable({ rows }: SidesTableProps) {
  const styles = useStyles();
  const hasGaps = rows.some(({ gap }) => gap);
  const headings = hasGaps ? ['Logbook', 'File', 'Out by'] : ['Logbook', 'File'];
  return (
    <View style={styles.well}>
      <Row gap="xs" aria-hidden>
        <View style={styles.cell} />
        {headings.map((heading) => (
          <Caption key={heading} align="right" style={styles.cell}>
            {heading}
          </Caption>
        ))}
      </Row>
      {rows.map(({ label, logbook, file, gap }) => (
        <Row
          key={label}
          gap="xs"
          align="flex-start"
          accessible
          role="group"
          aria-label={`${label}: logbook ${logbook}, file ${file}`}
        >
          <Text tone="secondary" style={styles.cell}>
            {label}
          </Text>
          {[logbook, file, gap].slice(0, headings.length).map((text, column) => (
            <Text
              key={column}
              align="right"
              weight={gap === '' ? 'regular' : 'bold'}
              tabular
              style={styles.cell}
            >
              {text}
            </Text>
          ))}
        </Row>
      ))}
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  well: {
    gap: space.xxs,
    padding: space.sm,
    borderRadius: corners.control,
    backgroundColor: colors.well,
  },
  cell: { flex: 1 },
}));
