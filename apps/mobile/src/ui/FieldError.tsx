import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type FieldErrorProps = { message: string | undefined; id?: string };

export function FieldError({ message, id }: FieldErrorProps) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row id={id} role="alert" aria-live="polite" gap="xxs" align="flex-start">
      <View style={styles.icon}>
        <Icon name="alert-circle" size={16} tone="red" />
      </View>
      <Text variant="caption" tone="red" weight="medium">
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { paddingTop: 1 },
});
