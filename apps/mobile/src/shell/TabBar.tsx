import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useContext } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReadiness } from '@/store/useReadiness';
import { space, themed } from '@/theme';
import { BrandMark } from '@/ui/BrandMark';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

import { TabButton } from './TabButton';
import { TABS, TABS_ROUTE } from './tabs';
import { ScreenOpenContext, usePaneLayout } from './usePaneLayout';

/** A bar at the foot of a phone, a rail on a tablet and a sidebar on a desktop. */
export function TabBar({ state, navigation }: Pick<BottomTabBarProps, 'state' | 'navigation'>) {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const { wide, shape, railWidth } = usePaneLayout();
  const screenOpen = useContext(ScreenOpenContext);
  const { red, amber } = useReadiness().counts;
  const attention = { count: red + amber, status: red > 0 ? 'red' : 'amber' } as const;

  const open = (name: string) => {
    // A tab that is left stays mounted, and its search box would keep the keyboard.
    Keyboard.dismiss();
    const route = state.routes.find((each) => each.name === name);
    // By way of the stack, so that a screen with unsaved changes can ask before it closes.
    if (screenOpen) return navigation.navigate(TABS_ROUTE, { screen: name, params: route?.params });
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    navigation.navigate(name, route?.params);
  };

  return (
    <View
      role="navigation"
      style={
        wide
          ? [styles.side, { width: railWidth, paddingTop: insets.top + space.lg }]
          : [styles.foot, { paddingBottom: insets.bottom }]
      }
    >
      {wide && (
        <Row gap="sm" justify={shape === 'rail' ? 'center' : undefined} style={styles.brand}>
          <BrandMark size={36} />
          {shape === 'sidebar' && (
            <Text variant="heading" maxFontSizeMultiplier={1.2}>
              Rotorbook
            </Text>
          )}
        </Row>
      )}
      <View role="tablist" style={styles[shape]}>
        {TABS.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            shape={shape}
            selected={state.routes[state.index]?.name === tab.name}
            attention={tab.name === 'readiness' ? attention : undefined}
            onPress={() => open(tab.name)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  foot: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.hairline },
  side: {
    gap: space.lg,
    backgroundColor: colors.card,
    borderRightWidth: 1,
    borderColor: colors.hairline,
  },
  brand: { paddingHorizontal: space.lg },
  bar: { flexDirection: 'row' },
  rail: { gap: space.xxs, paddingHorizontal: 5 },
  sidebar: { gap: space.xxs, paddingHorizontal: space.sm },
}));
