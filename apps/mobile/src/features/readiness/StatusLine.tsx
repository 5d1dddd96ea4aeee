import type { Status } from '@rotorbook/domain';
import { StyleSheet } from 'react-native';

import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { STATUS_ICONS } from '@/ui/statusIcons';
import { Text } from '@/ui/Text';

type StatusLineProps = { status: Status; label: string };

/** A status as icon and words, for where a badge's tint would crowd. */
export function StatusLine({ status, label }: StatusLineProps) {
  return (
    <Row gap="xxs" style={styles.line}>
      <Icon name={STATUS_ICONS[status]} size={14} tone={status} />
      <Text variant="badge" tone={status}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1 },
});
