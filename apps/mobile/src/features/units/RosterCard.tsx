import { StyleSheet } from 'react-native';

import { space } from '@/theme';
import { Caption } from '@/ui/Caption';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/Column';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

import { RosterBadge } from './RosterBadge';
import type { RosterLine } from './rosterLines';

type RosterCardProps = { line: RosterLine; onPress: () => void };

export function RosterCard({ line: { aviator, status, badge, detail }, onPress }: RosterCardProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Column gap="xxs">
        <Row justify="space-between" wrap>
          <Text weight="bold">{aviator.name}</Text>
          <RosterBadge status={status} label={badge} />
        </Row>
        <Caption>{detail}</Caption>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: space.xs, paddingVertical: space.sm },
});
