import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { PAGE_INSET, space, TOUCH_TARGET } from '@/theme';
import { Caption } from '@/ui/Caption';
import { Column } from '@/ui/Column';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

import { useCloseScreen } from './useCloseScreen';
import { usePageTitle } from './usePageTitle';
import { useScreenBack } from './useScreenBack';

export type StackHeaderProps = {
  title: string;
  subtitle?: string;
  /** A cross suits a form, and an arrow a screen that is only read. */
  leave?: 'close' | 'back';
  /** Replaces closing the screen, as for a step back within it. */
  onLeave?: () => void;
  /** Round icon buttons after the title. */
  actions?: ReactNode;
};

export function StackHeader({
  title,
  subtitle,
  leave = 'close',
  onLeave,
  actions,
}: StackHeaderProps) {
  const close = useCloseScreen();
  const focused = useIsFocused();
  const [actionsWidth, setActionsWidth] = useState<number>(TOUCH_TARGET);
  usePageTitle(title, focused);
  // The navigator closes a screen on Android's Back, but knows nothing of Escape or of steps.
  useScreenBack(Platform.OS === 'web' || onLeave !== undefined, onLeave ?? close);
  useSwipeBack(onLeave === undefined);
  return (
    <Row style={styles.header}>
      <Row style={[styles.side, styles.leave, { flexBasis: actionsWidth }]}>
        <IconButton
          icon={leave === 'close' ? 'close' : 'chevron-back'}
          label={leave === 'close' ? 'Close' : 'Back'}
          onPress={onLeave ?? close}
        />
      </Row>
      <Column gap="none" style={styles.words}>
        <Text
          variant="heading"
          level={1}
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Text>
        <Caption align="center" numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {subtitle}
        </Caption>
      </Column>
      <Row justify="flex-end" style={styles.side}>
        <Row
          onLayout={({ nativeEvent }) => setActionsWidth(nativeEvent.layout.width)}
          style={styles.actions}
        >
          {actions}
        </Row>
      </Row>
    </Row>
  );
}

/** An iPhone's swipe closes the whole screen, which would skip the steps within it. */
function useSwipeBack(allowed: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (allowed || Platform.OS !== 'ios') return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [allowed, navigation]);
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: PAGE_INSET, paddingTop: space.sm, paddingBottom: space.xs },
  side: { flexGrow: 1 },
  // It mirrors the actions to keep the title central, and gives way first to a long one.
  leave: { flexShrink: 1000, minWidth: TOUCH_TARGET },
  actions: { minWidth: TOUCH_TARGET },
  words: { flexShrink: 1 },
});
