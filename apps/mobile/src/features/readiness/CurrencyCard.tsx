import { formatLastFlown, type CurrencyGroup } from '@rotorbook/domain';
import { StyleSheet, View } from 'react-native';

import { useToday } from '@/store/useToday';
import { space } from '@/theme';
import { Caption } from '@/ui/Caption';
import { RowGroup } from '@/ui/RowGroup';
import { Spread } from '@/ui/Spread';
import { Text } from '@/ui/Text';

import { RuleRow } from './RuleRow';

type CurrencyCardProps = { group: CurrencyGroup };

export function CurrencyCard({ group: { title, lastFlownOn, items } }: CurrencyCardProps) {
  const today = useToday();
  return (
    <View role="group" aria-label={title}>
      <RowGroup>
        <Spread style={styles.heading}>
          <Text variant="heading" level={3}>
            {title}
          </Text>
          <Caption>
            {items[0]?.standing !== 'loading' && formatLastFlown(lastFlownOn, today)}
          </Caption>
        </Spread>
        {items.map((item) => (
          <RuleRow key={item.rule.id} item={item} />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
