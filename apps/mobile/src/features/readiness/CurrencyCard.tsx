import { formatLastFlown, type CurrencyGroup } from '@rotorbook/domain';
import { StyleSheet, View } from 'react-native';

import { useToday } from '@/store/useToday';
import { space } from '@/theme';
import { Caption } from '@/ui/Caption';
import { RowGroup } from '@/ui/RowGroup';
import { SpaceBetween } from '@/ui/SpaceBetween';
import { Text } from '@/ui/Text';

import { RequirementRow } from './RequirementRow';

type CurrencyCardProps = { group: CurrencyGroup };

export function CurrencyCard({ group: { title, lastFlownOn, items } }: CurrencyCardProps) {
  const today = useToday();
  return (
    <View role="group" aria-label={title}>
      <RowGroup>
        <SpaceBetween style={styles.heading}>
          <Text variant="heading" level={3}>
            {title}
          </Text>
          <Caption>
            {items[0]?.standing !== 'loading' && formatLastFlown(lastFlownOn, today)}
          </Caption>
        </SpaceBetween>
        {items.map((item) => (
          <RequirementRow key={item.requirement.id} item={item} />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
