import type { ImportRow } from '@rotorbook/domain';
import { StyleSheet } from 'react-native';

import { space, useTheme } from '@/theme';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/Column';
import { Icon } from '@/ui/Icon';
import { Pill } from '@/ui/Pill';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

import { ROW_STATUS_LABELS } from '../importWords';

type ErrorCardProps = { row: ImportRow; place: string; onCorrect: () => void };

/** A row that could not be read, and why. */
export function ErrorCard({ row, place, onCorrect }: ErrorCardProps) {
  const { accents } = useTheme();
  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <Icon name="alert-circle" size={24} tone="red" />
        <Column gap="xxs" grow>
          <Row gap="xs" wrap>
            <Text weight="bold">{place}</Text>
            <Pill label={ROW_STATUS_LABELS.error} swatch={accents.red} />
          </Row>
          <Text variant="caption">{row.reason}</Text>
        </Column>
        {row.cells?.length ? (
          <Button
            label="Correct"
            aria-label={`Correct ${place}`}
            variant="secondary"
            size="small"
            onPress={onCorrect}
          />
        ) : null}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: space.sm } });
