import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme';

type StepIntroProps = { title: string; message: string };

export function StepIntro({ title, message }: StepIntroProps) {
  return (
    <Column gap="xxs" style={styles.intro}>
      <Text variant="number" level={2}>
        {title}
      </Text>
      <Text tone="secondary">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ intro: { paddingVertical: space.xxs } });
