import { StyleSheet } from 'react-native';

import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme';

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
