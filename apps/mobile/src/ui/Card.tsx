import type { ReactNode } from 'react';
import { View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';

import { corners, elevation, space, themed } from '@/theme';

import type { Action } from './action';
import { SectionHeading } from './SectionHeading';
import { Tappable } from './Tappable';

type CardProps = AccessibilityProps & {
  children?: ReactNode;
  title?: string;
  note?: string;
  action?: Action;
  /** Makes the whole card one button. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, title, note, action, onPress, style, ...rest }: CardProps) {
  const styles = useStyles();
  const content = (
    <>
      {title ? (
        <SectionHeading title={title} note={note} action={action} style={styles.heading} />
      ) : null}
      {children}
    </>
  );
  return onPress ? (
    <Tappable {...rest} onPress={onPress} style={[styles.card, style]}>
      {content}
    </Tappable>
  ) : (
    <View {...rest} style={[styles.card, style]}>
      {content}
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  card: {
    gap: space.sm,
    padding: space.md,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: corners.card,
    boxShadow: elevation.card,
  },
  heading: { paddingTop: 0 },
}));
