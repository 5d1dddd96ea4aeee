import { router } from 'expo-router';
import { useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themed } from '@/theme';
import { SlideIn } from '@/ui/SlideIn';
import { PaneWidthContext } from '@/ui/usePane';

import { EdgeSwipe } from './EdgeSwipe';
import { shieldLastTap } from './layers/lastTap';
import { Pane } from './Pane';
import { ScreenOpenContext, usePaneLayout } from './usePaneLayout';

type PanesProps = { tabs: ReactNode; screens: { key: string; screen: ReactNode }[] };

/**
 * Tasks cover the tabs on a phone and stand beside them in a wide window. The tree is the same
 * either way, so turning a tablet loses nothing that was typed.
 */
export function Panes({ tabs, screens }: PanesProps) {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const { wide, contentWidth, screenWidth } = usePaneLayout();
  const topKey = screens.at(-1)?.key;
  const screenOpen = topKey !== undefined;
  const yielded = wide && screenOpen ? screenWidth : 0;
  useLayoutEffect(() => shieldLastTap(), [topKey]);

  return (
    <View style={[styles.panes, { marginLeft: left, marginRight: right }]}>
      <Pane
        kind="tabs"
        onTop={!screenOpen}
        covered={screenOpen && !wide}
        style={{ left: 0, right: yielded }}
      >
        <ScreenOpenContext value={screenOpen}>
          <PaneWidthContext value={contentWidth - yielded}>{tabs}</PaneWidthContext>
        </ScreenOpenContext>
      </Pane>
      <PaneWidthContext value={screenWidth}>
        {screens.map(({ key, screen }) => (
          <Pane
            key={key}
            kind="stack"
            role="main"
            onTop={key === topKey}
            covered={key !== topKey}
            style={[styles.stacked, wide && styles.beside, { width: screenWidth }]}
          >
            <EdgeSwipe enabled={!wide} onBack={router.back}>
              <View style={styles.page}>
                <SlideIn style={styles.screen}>{screen}</SlideIn>
              </View>
            </EdgeSwipe>
          </Pane>
        ))}
      </PaneWidthContext>
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  panes: { flex: 1, overflow: 'hidden' },
  stacked: { right: 0 },
  beside: { borderLeftWidth: 1, borderColor: colors.hairline },
  page: { flex: 1, backgroundColor: colors.page },
  screen: { flex: 1 },
}));
