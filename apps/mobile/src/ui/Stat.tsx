import { StyleSheet, View } from 'react-native';

import { Caption } from './Caption';
import { Text } from './Text';

type StatProps = { label: string; value: string; note?: string; size?: 'regular' | 'small' };

/** A bold number under a small grey label. */
export function Stat({ label, value, note, size = 'regular' }: StatProps) {
  return (
    <View style={styles.stat}>
      <Caption>{label}</Caption>
      <Text variant={size === 'small' ? 'body' : 'number'} weight="bold" tabular>
        {value}
      </Text>
      <Caption>{note}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { maxWidth: '100%' },
});
