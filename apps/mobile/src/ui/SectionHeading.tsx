import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { space } from '@/theme';

import type { Action } from './action';
import { Caption } from './Caption';
import { Text } from './Text';
import { TextLink } from './TextLink';

type SectionHeadingProps = {
  title: string;
  /** Grey words at the far end, such as a total. */
  note?: string;
  action?: Action;
  style?: StyleProp<ViewStyle>;
};

export function SectionHeading({ title, note, action, style }: SectionHeadingProps) {
  return (
    <View style={[styles.heading, style]}>
      <Text variant="heading" level={2}>
        {title}
      </Text>
      <Caption>{note}</Caption>
      {action && <TextLink {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingTop: space.xs,
  },
});
