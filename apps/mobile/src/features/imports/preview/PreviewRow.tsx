import { StyleSheet, View } from 'react-native';

import { space, useTheme } from '@/theme';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/Column';
import { Icon } from '@/ui/Icon';
import { Pill } from '@/ui/Pill';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

import { ROW_STATUS_LABELS } from '../importWords';
import { RowFlight } from './RowFlight';
import { RowRemarks } from './RowRemarks';
import type { ChosenRow, RowChoices } from './useRowChoices';

type PreviewRowProps = Pick<RowChoices, 'tick' | 'setAtNight'> & {
  row: ChosenRow;
  /** Given when there are several files. */
  file?: string;
};

export function PreviewRow({ row, file, tick, setAtNight }: PreviewRowProps) {
  const { accents } = useTheme();
  return (
    <View style={styles.row}>
      <Card style={styles.card}>
        {row.flight ? (
          <>
            <RowFlight
              flight={row.flight}
              status={row.status}
              ticked={row.ticked}
              onToggle={() => tick([row], !row.ticked)}
            />
            <RowRemarks row={row} onAtNight={(atNight) => setAtNight(row, atNight)} />
          </>
        ) : (
          <Row gap="sm" style={styles.error}>
            <Icon name="alert-circle" size={24} tone="red" />
            <Column gap="xxs" grow>
              <Row gap="xs" wrap>
                <Text weight="bold">{file ? `${row.place} of ${file}` : row.place}</Text>
                <Pill label={ROW_STATUS_LABELS.error} swatch={accents.red} />
              </Row>
              <Text variant="caption">{row.reason}</Text>
            </Column>
          </Row>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.xs },
  card: { padding: 0, gap: 0 },
  error: { padding: space.sm },
});
