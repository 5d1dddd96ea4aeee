import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_INSET, space, themed } from '@/theme';
import { FormScroll } from '@/ui/FormScroll';

import { usePageTitle } from './usePageTitle';

/** Keeps the button under a field above the keyboard too. */
const ROOM_FOR_BUTTON = 64;

type GateScreenProps = { title: string; maxWidth?: number; children: ReactNode };

/** The centred frame of the screens that stand before the tabs. */
export function GateScreen({ title, maxWidth = 420, children }: GateScreenProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  usePageTitle(title);
  return (
    <View role="main" style={[styles.screen, { paddingTop: top }]}>
      <FormScroll
        dockHeight={ROOM_FOR_BUTTON}
        contentContainerStyle={[styles.content, { paddingBottom: space.xl + bottom }]}
      >
        <View style={[styles.column, { maxWidth }]}>{children}</View>
      </FormScroll>
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: PAGE_INSET },
  column: { width: '100%', gap: space.md },
}));
