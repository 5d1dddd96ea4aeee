import { View } from 'react-native';

import { corners, space, themed, TOUCH_TARGET, type StatusColor } from '@/theme';
import { CountDot } from '@/ui/CountDot';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

import type { Tab } from './tabs';
import type { TabBarShape } from './usePaneLayout';

type TabButtonProps = {
  tab: Tab;
  shape: TabBarShape;
  selected: boolean;
  attention?: { count: number; status: StatusColor };
  onPress: () => void;
};

export function TabButton({ tab, shape, selected, attention, onPress }: TabButtonProps) {
  const styles = useStyles();
  const tone = selected ? 'action' : 'secondary';
  const count = attention?.count ?? 0;
  const inSidebar = shape === 'sidebar';
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      aria-label={count > 0 ? `${tab.label}, ${count} needing attention` : tab.label}
      onPress={onPress}
      style={[styles.tab, styles[shape], selected && shape !== 'bar' && styles.selected]}
    >
      <View>
        <Icon
          name={selected ? tab.selectedIcon : tab.icon}
          size={inSidebar ? 20 : 24}
          tone={tone}
        />
        {!inSidebar && <CountDot count={count} tone={attention?.status} style={styles.onIcon} />}
      </View>
      <Text
        variant={inSidebar ? 'body' : 'badge'}
        weight="semibold"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {tab.label}
      </Text>
      {inSidebar && <CountDot count={count} tone={attention?.status} style={styles.atEnd} />}
    </Tappable>
  );
}

const useStyles = themed(({ colors }) => ({
  tab: {
    alignItems: 'center',
    gap: 2,
    minHeight: TOUCH_TARGET,
    borderRadius: corners.control,
    outlineOffset: -2,
  },
  bar: { flex: 1, paddingVertical: space.xs },
  rail: { paddingVertical: 10 },
  sidebar: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.sm },
  selected: { backgroundColor: colors.actionTint },
  onIcon: { position: 'absolute', top: -5, left: 16 },
  atEnd: { marginLeft: 'auto' },
}));
