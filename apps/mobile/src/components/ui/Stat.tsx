import { View } from 'react-native';

import { Text } from './Text';

type StatProps = { label: string; value: string; note?: string; size?: 'regular' | 'small' };

/** A bold number under a small grey label. */
export function Stat({ label, value, note, size = 'regular' }: StatProps) {
  return (
    <View>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text variant={size === 'small' ? 'body' : 'number'} weight="bold" tabular>
        {value}
      </Text>
      {note ? (
        <Text variant="caption" tone="secondary">
          {note}
        </Text>
      ) : null}
    </View>
  );
}
