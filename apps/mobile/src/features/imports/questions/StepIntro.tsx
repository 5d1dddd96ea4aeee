import { StyleSheet } from 'react-native';

import { space } from '@/theme';
import { Column } from '@/ui/Column';
import { Text } from '@/ui/Text';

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
