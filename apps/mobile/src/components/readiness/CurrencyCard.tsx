import { formatLastFlown, type CurrencyGroup } from '@rotorbook/domain';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/ui/Caption';
import { RowGroup } from '@/components/ui/RowGroup';
import { Spread } from '@/components/ui/Spread';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { space } from '@/theme';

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
